import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { idOf } from '../identity';

const NONE = new Set();

/** The chosen ones among `all`. They stay chosen while a search or a filter keeps them `hidden`. */
export function useSelection({ all, matches }) {
  const [ids, setIds] = useState(NONE);
  const selected = useMemo(
    () => (ids.size ? all.filter(each => ids.has(idOf(each))) : []),
    [all, ids],
  );
  const listed = useMemo(
    () => (ids.size ? matches.filter(each => ids.has(idOf(each))) : []),
    [matches, ids],
  );
  const active = selected.length > 0;

  /** Chooses the documents or, if they are all chosen, lets them go; `chosen` says which instead. */
  const toggle = useCallback((documents, chosen) => {
    const touched = documents.map(idOf);
    setIds(held => {
      if (chosen ?? !touched.every(id => held.has(id))) return new Set([...held, ...touched]);
      const next = new Set(held);
      for (const id of touched) next.delete(id);
      return next;
    });
  }, []);

  const clear = useCallback(() => setIds(NONE), []);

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

  return {
    ids,
    active,
    // In the list's order, which a shared PDF keeps.
    selected: listed.length === selected.length ? listed : selected,
    hidden: selected.length - listed.length,
    coversList: listed.length > 0 && listed.length === matches.length,
    toggle,
    clear,
  };
}
