import { brasiliaDay } from '@taxdocs/core';
import { useEffect, useState } from 'react';

const LOOK_EVERY_MS = 60_000;

/** A time that moves on when Brasília's day does, since deadlines and due dates go by that day. */
export function useToday() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const look = () =>
      setNow(last => (brasiliaDay(last) === brasiliaDay(Date.now()) ? last : Date.now()));
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
