import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { NO_FILTERS, readAddress } from '../listAddress';

/** A browser allows only so many changes of address a second, so the search follows the typing. */
const PAUSE_MS = 250;

/** Like `setParams`, but Back returns to the parameters as they were. */
const pushParams = (routeKey, changes) => state => {
  const params = { ...state.routes.find(route => route.key === routeKey).params, ...changes };
  return CommonActions.reset({
    ...state,
    routes: state.routes.map(route => (route.key === routeKey ? { ...route, params } : route)),
    history: [...state.history, { type: 'route', key: routeKey, params }],
  });
};

/**
 * What the list shows, which lives in its address. `q` is the search as typed, and `settledQ` the
 * same once the typing has paused. `change` alters the address, and `visit` adds to Back's history.
 */
export function useListView() {
  const navigation = useNavigation();
  const { key, name, params = {} } = useRoute();
  const { q: settledQ = '', accessKey, ...rest } = params;
  const [q, type] = useState(settledQ);
  const [followed, setFollowed] = useState(settledQ);
  const [written, setWritten] = useState(null);
  if (followed !== settledQ) {
    setFollowed(settledQ);
    // Back or a link replaces what is typed. The echo of our own typing must not.
    if (settledQ !== written) type(settledQ);
    setWritten(null);
  }

  useEffect(() => {
    if (q === settledQ) return undefined;
    const timer = setTimeout(() => {
      setWritten(q);
      navigation.setParams({ q: q || undefined });
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [navigation, q, settledQ]);

  // Opening a document changes the parameters, and must not filter and sort the list again.
  const asText = JSON.stringify(readAddress(rest));
  const address = useMemo(() => JSON.parse(asText), [asText]);
  const visit = useCallback(
    changes => navigation.dispatch(pushParams(key, changes)),
    [navigation, key],
  );

  const sortBy = useCallback(sort => navigation.setParams({ sort }), [navigation]);
  const showOnly = useCallback(
    filters => {
      type('');
      navigation.setParams({ ...NO_FILTERS, q: undefined, ...filters });
    },
    [navigation, type],
  );

  return {
    ...address,
    q,
    settledQ,
    accessKey,
    bookmarkedOnly: name === 'Bookmarks',
    type,
    visit,
    change: navigation.setParams,
    sortBy,
    /** Drops the search and every filter but the given ones. */
    showOnly,
  };
}
