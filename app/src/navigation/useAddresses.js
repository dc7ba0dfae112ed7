import { useEffect, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { followAddresses, screenChanged } from '../platform/history';
import { placeOf, sessionChanged } from '../store/slices/session';
import { addressOf, destinationOf, linkingFor } from './linking';

const selectReached = ({ session }) => (session.companyId ? session.destination : null);

/** The library opens an address by itself, unless that takes a sign-in or another company. */
function follow({ dispatch, getState }, address) {
  const { session } = getState();
  const destination = destinationOf(address);
  if (!destination) return;
  const { companyId = session.companyId, allBranches } = destination;
  const isHere =
    session.companyId && placeOf({ ...session, companyId, allBranches }) === placeOf(session);
  dispatch(sessionChanged(isHere ? { companyId } : { destination }));
}

/** Leads to the session's `destination` once its company is open. Gives the container's props. */
export function useAddresses(navigation) {
  const store = useStore();
  const reached = useSelector(selectReached);
  const [ready, setReady] = useState(false);

  useEffect(
    () =>
      followAddresses({
        onAddress: address => follow(store, address),
        addressOnScreen: () =>
          navigation.isReady()
            ? addressOf(navigation.getRootState(), store.getState().session)
            : undefined,
      }),
    [navigation, store],
  );

  useEffect(() => {
    if (!ready || !reached) return;
    // A copy, since the store freezes what it holds.
    if (reached.routes)
      navigation.resetRoot({ routes: JSON.parse(JSON.stringify(reached.routes)) });
    store.dispatch(sessionChanged({ destination: null }));
  }, [navigation, reached, ready, store]);

  return {
    linking: useMemo(() => linkingFor(store), [store]),
    onStateChange: screenChanged,
    onReady() {
      // With its company open from the start, the first address is on the screen already.
      if (selectReached(store.getState())) store.dispatch(sessionChanged({ destination: null }));
      setReady(true);
      screenChanged();
    },
  };
}
