import { useEffect, useState } from 'react';
import { api } from '../../api/client';

const EVERY_MS = 1500;

/** While the server reads an uploaded file, its `{ pagesRead, pageCount }`, where it has several pages. */
export function useReadingProgress({ companyId, file: { name } }, isBeingRead) {
  const [progress, setProgress] = useState(null);
  useEffect(() => {
    if (!isBeingRead) return undefined;
    const stop = new AbortController();
    let timer = setTimeout(ask, EVERY_MS);
    async function ask() {
      // The upload itself tells of any failure, and another server may be the one that reads.
      const reply = await api
        .get(`/companies/${companyId}/readings`, { signal: stop.signal })
        .catch(() => null);
      if (stop.signal.aborted) return;
      const reading = reply?.data.items?.find(each => each.file === name && each.pageCount > 1);
      if (reading) setProgress(reading);
      timer = setTimeout(ask, EVERY_MS);
    }
    return () => {
      stop.abort();
      clearTimeout(timer);
      setProgress(null);
    };
  }, [companyId, name, isBeingRead]);
  return progress;
}
