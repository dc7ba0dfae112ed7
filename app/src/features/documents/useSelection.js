import { useFocusEffect } from '@react-navigation/native';
import { LIMITS } from '@taxdocs/core';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { notify } from '../../components';

const NONE = new Set();

/** The chosen ones among `documents`. One that leaves the list leaves the selection too. */
export function useSelection(documents) {
  const [keys, setKeys] = useState(NONE);
  const selected = useMemo(
    () => (keys.size ? documents.filter(document => keys.has(document.accessKey)) : []),
    [documents, keys],
  );
  const active = selected.length > 0;

  // Read through a ref, so that `toggle` stays the same and only the touched card draws again.
  const latest = useRef(selected);
  useLayoutEffect(() => {
    latest.current = selected;
  });
  const toggle = useCallback(accessKey => {
    const next = new Set(latest.current.map(document => document.accessKey));
    if (!next.delete(accessKey)) next.add(accessKey);
    if (next.size > LIMITS.batch) notify.error({ code: 'batch_too_large' });
    else setKeys(next);
  }, []);

  const clear = useCallback(() => setKeys(NONE), []);

  function selectAll() {
    if (documents.length > LIMITS.batch) notify.error({ code: 'batch_too_large' });
    setKeys(new Set(documents.slice(0, LIMITS.batch).map(document => document.accessKey)));
  }

  useFocusEffect(
    useCallback(() => {
      if (!active || Platform.OS !== 'android') return undefined;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        clear();
        return true;
      });
      return () => back.remove();
    }, [active, clear]),
  );

  return { keys, selected, active, toggle, clear, selectAll };
}
