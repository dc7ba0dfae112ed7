import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { onAnnouncement, withSpareConnection } from '../platform/tabs';
import { isUnderWay } from '../store/operations';
import { selectScope } from '../store/scope';
import { selectFollowedCompanies } from '../store/slices/documents';
import { selectOnline, selectOperations, selectServerFault } from '../store/slices/outbox';
import { nextRestEnd } from './engine/order';
import { otherTabWrote } from './keptList';
import { SHORT_WAIT_SECONDS, WAIT_SECONDS } from './pace';

/** Between pulls, when a request cannot be held: offline, or with no connection to spare. */
const POLL_MS = 2000;
const FAILING_POLL_MS = [5000, 30_000];
/** Between held requests, so that a colleague's large import comes in a few large pages. */
const GATHER_MS = 100;

/** Resolves after `ms`, or never if that is Infinity, but in any case when the signal aborts. */
const pause = (ms, signal) =>
  new Promise(resolve => {
    if (signal.aborted) return resolve();
    const timer = Number.isFinite(ms) && setTimeout(end, ms);
    function end() {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    }
    signal.addEventListener('abort', end);
  });

function pollInterval(state) {
  const fault = selectServerFault(state);
  const [least, most] = FAILING_POLL_MS;
  return fault ? Math.min(Math.max(fault.retryAfterMs ?? 0, least), most) : POLL_MS;
}

const isAsleep = state =>
  !selectFollowedCompanies(state).length ||
  state.session.expired ||
  (AppState.currentState === 'background' && !selectOperations(state).some(isUnderWay));

/** Pulls, and then holds a request for changes for as long as that works, until the signal aborts. */
async function keepPulling({ getState }, sync, signal) {
  let wait = WAIT_SECONDS;
  async function keepListening(mayGoOn = () => true) {
    while (!signal.aborted && mayGoOn()) {
      const since = Date.now();
      if (!(await sync.listen({ wait, signal }))) {
        if (Date.now() - since > SHORT_WAIT_SECONDS * 1000) wait = SHORT_WAIT_SECONDS;
        return;
      }
      sync.send();
      await pause(GATHER_MS, signal);
    }
  }
  while (!signal.aborted) {
    const upToDate = await sync.pull();
    sync.send();
    if (signal.aborted || isAsleep(getState())) return;
    const since = Date.now();
    if (upToDate) await withSpareConnection(keepListening);
    await pause(pollInterval(getState()) - (Date.now() - since), signal);
  }
}

/** The pulling starts again whenever this changes. */
const situationOf = state =>
  [
    selectScope(state),
    selectFollowedCompanies(state),
    isAsleep(state),
    selectOnline(state) && !selectServerFault(state),
  ].join();

/**
 * Drives the engine from timers, the network and other tabs, with one loop that pulls and one that
 * sends. Gives the function that stops it.
 */
export function keepSyncing(store, sync) {
  let pulling;
  let alarm;
  let situation;
  let operations;

  function restartPulling() {
    situation = situationOf(store.getState());
    pulling?.abort();
    pulling = new AbortController();
    keepPulling(store, sync, pulling.signal);
  }

  function send() {
    operations = selectOperations(store.getState());
    clearTimeout(alarm);
    const rest = nextRestEnd(operations, Date.now());
    if (Number.isFinite(rest)) alarm = setTimeout(send, rest);
    sync.send();
  }

  function follow() {
    if (situationOf(store.getState()) !== situation) restartPulling();
    if (selectOperations(store.getState()) !== operations) send();
  }

  // NetInfo only says when to look. Whether we are online is for our own API to answer.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const appState = AppState.addEventListener('change', restartPulling);
  const subscriptions = [
    () => appState.remove(),
    NetInfo.addEventListener(restartPulling),
    store.subscribe(follow),
    sync.onWake(send),
    onAnnouncement(sync.reload),
    onAnnouncement(() => store.dispatch(otherTabWrote())),
  ];
  follow();

  return () => {
    pulling.abort();
    clearTimeout(alarm);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
