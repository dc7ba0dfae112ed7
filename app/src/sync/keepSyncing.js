import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { onAnnouncement } from '../platform/tabs';
import { selectOperations, selectPendingCount } from '../store/slices/outbox';

const POLL_MS = 2000;
const EAGER_POLL_MS = 250;
/** The authority usually answers within this; after it, the usual pace will do. */
const EAGER_FOR_MS = 5000;

/** How long until the next exchange, or null to sleep until something happens. */
function pause(state) {
  const justAsked = ({ handedOverAt }) => Date.now() - handedOverAt < EAGER_FOR_MS;
  if (selectOperations(state).some(justAsked)) return EAGER_POLL_MS;
  return AppState.currentState === 'background' && !selectPendingCount(state) ? null : POLL_MS;
}

/** Drives the engine from timers, the network and other tabs. Gives the function that stops it. */
export function keepSyncing(store, sync) {
  let timer;
  let stopped = false;

  async function run() {
    clearTimeout(timer);
    const again = await sync.run();
    const wait = again ? 0 : pause(store.getState());
    clearTimeout(timer);
    if (!stopped && wait !== null) timer = setTimeout(run, wait);
  }

  // NetInfo only says when to look. Whether we are online is for our own API to answer.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const appState = AppState.addEventListener('change', run);
  const subscriptions = [
    () => appState.remove(),
    NetInfo.addEventListener(run),
    sync.onWake(run),
    onAnnouncement(sync.reload),
  ];
  run();

  return () => {
    stopped = true;
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
