import { useEffect, useEffectEvent, useState } from 'react';
import { useMarks } from './useMarks';

/** The second tap of a double tap must land here, and not on whatever the next screen has there. */
const DOUBLE_TAP_MS = 500;

/** Deletes the document at once, and calls `leave` a moment later. `leaving` is true until then. */
export function useDeleteAndLeave(accessKey, leave) {
  const { remove } = useMarks();
  const [deleting, setDeleting] = useState(null);
  const leaving = deleting?.accessKey === accessKey;
  const isSaved = leaving && deleting.isSaved;
  const finish = useEffectEvent(() => {
    leave();
    setDeleting(null);
  });
  useEffect(() => {
    if (!isSaved) return undefined;
    const timer = setTimeout(finish, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isSaved]);

  async function start() {
    setDeleting({ accessKey });
    setDeleting((await remove([accessKey])) ? { accessKey, isSaved: true } : null);
  }
  return { leaving, remove: leaving ? () => {} : start };
}
