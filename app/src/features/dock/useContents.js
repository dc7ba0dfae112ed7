import { hasGoods } from '@taxdocs/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectOnline } from '../../store/slices/outbox';
import { loadContents } from './contents';

/** A note's items, as `Awaiting` takes a query. They load again as the connection returns. */
export function useContents(document) {
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});
  const subject = hasGoods(document) ? `${document.id} ${document.xmlVersion}` : null;
  const { data, error } = result.subject === subject ? result : {};
  const isNeeded = Boolean(subject) && !data;
  const load = useEffectEvent(() => dispatch(loadContents(document)));

  useEffect(() => {
    if (!isNeeded) return;
    let current = true;
    load().then(
      loaded => current && setResult({ subject, data: loaded }),
      failure => current && setResult({ subject, error: failure }),
    );
    return () => {
      current = false;
    };
  }, [subject, isNeeded, online, attempt]);

  function refetch() {
    setResult({});
    setAttempt(attempt + 1);
  }

  return { data, error, refetch };
}
