import { eraseKeptFile, eraseKeptFolder, openKeptFile } from '../../platform/keptFiles';
import { listeners } from '../../store/listeners';
import {
  deviceDataErased,
  selectDocument,
  selectOnline,
  syncNow,
} from '../../store/slices/documents';
import { saveCaptures } from '../../sync/actions';
import { BACKOFF_MS } from '../../sync/engine/send';
import { extractKeys, sendFile } from './api/files';
import { imports, pathOf, selectImports } from './imports';
import { selectPlace } from '../../sync/keptList';
import { readPicture } from './readPicture';
import { captureOf } from './tray';

/** A ZIP may hold thousands; beyond these, an outcome only counts them. */
const LISTED_KEYS = 5;
const LISTED_FAILURES = 50;

const importsDue = () => ({ type: 'imports/due' });

function outcomeOf(results) {
  const failures = results.filter(result => !result.ok);
  const keys = [...new Set(results.filter(result => result.ok).map(result => result.accessKey))];
  const added = results.filter(result => result.created).length;
  return {
    added,
    held: keys.length - added,
    failed: failures.length,
    keys: keys.slice(0, LISTED_KEYS),
    failures: failures.slice(0, LISTED_FAILURES),
  };
}

async function findCaptures(job, file, onProgress) {
  if (job.kind === 'pdf') return (await extractKeys(file)).map(accessKey => ({ accessKey }));
  return (await readPicture(file, { onProgress })).map(scan => captureOf(scan, 'image'));
}

/** Takes a file one step on, and gives what changes in its job. */
async function advance(job, place, { dispatch, getState }) {
  const { companyId } = getState().session;
  const file = await openKeptFile(pathOf(place, job), job);
  let { chosen } = job;
  if (!chosen && job.kind !== 'other') {
    const showProgress = progress =>
      dispatch(imports.show(place, { ...job, state: 'working', progress }));
    chosen = await findCaptures(job, file, showProgress);
    if (chosen.length > 1) return { state: 'choosing', found: chosen };
  }
  // The user moved to another company or account meanwhile. The file waits for their return.
  if (selectPlace(getState()) !== place) return { state: 'waiting', chosen };

  const keys = chosen?.map(capture => capture.accessKey);
  if (job.kind === 'picture') {
    const { saved } = await dispatch(saveCaptures(chosen));
    const results = keys.map(accessKey => ({
      ok: true,
      accessKey,
      created: saved.includes(accessKey),
    }));
    return { state: 'done', outcome: outcomeOf(results) };
  }
  const results = await sendFile(companyId, file, keys);
  if (results.length === 1 && !results[0].ok) return { state: 'failed', error: results[0] };
  const outcome = outcomeOf(results);
  // The last file waits for its documents to arrive, so that they can be opened at once.
  const isLast = !selectImports(getState()).some(other => other.state === 'waiting');
  const arriving = dispatch(syncNow());
  if (isLast && !outcome.keys.every(key => selectDocument(getState(), key)?.id)) await arriving;
  return { state: 'done', outcome };
}

/** Only a verdict on the file itself ends its job. After any other failure the file is kept. */
function afterFailure({ attempts }, { status, code = 'internal', details }) {
  const error = { code, details };
  if (status >= 400 && status < 500 && ![401, 408, 409, 429].includes(status))
    return { state: 'failed', error };
  const wait = BACKOFF_MS[Math.min(attempts, BACKOFF_MS.length - 1)];
  return { state: 'waiting', error, attempts: attempts + 1, retryAt: Date.now() + wait };
}

const isReachable = state => selectOnline(state) && !state.session.expired;

const selectWaiting = state =>
  selectImports(state).filter(
    job => job.state === 'waiting' && (job.kind === 'picture' || isReachable(state)),
  );

async function importWaiting(store) {
  const { dispatch, getState } = store;
  for (;;) {
    const job = selectWaiting(getState()).find(({ retryAt }) => !(retryAt > Date.now()));
    if (!job) return;
    const place = selectPlace(getState());
    dispatch(imports.show(place, { ...job, state: 'working' }));
    const changes = await advance(job, place, store).catch(error => afterFailure(job, error));
    // The account was deleted meanwhile.
    if (!getState().imports[place]?.[job.id]) continue;
    // Should this write fail, the file is imported again after a restart, which changes nothing.
    const next = { ...job, error: null, ...changes };
    const written = await dispatch(imports.put(place, next)).then(
      () => true,
      () => false,
    );
    if (written && (next.state === 'done' || next.state === 'failed'))
      await eraseKeptFile(pathOf(place, job));
  }
}

let running = false;
let alarm;

listeners.startListening({
  predicate: (action, state, before) =>
    state.imports !== before.imports ||
    isReachable(state) !== isReachable(before) ||
    action.type === importsDue().type,
  async effect(_, store) {
    if (running) return;
    running = true;
    clearTimeout(alarm);
    await importWaiting(store).finally(() => (running = false));
    const times = selectWaiting(store.getState()).map(job => job.retryAt ?? 0);
    if (times.length)
      alarm = setTimeout(() => store.dispatch(importsDue()), Math.min(...times) - Date.now());
  },
});

// A connection that comes back is worth a try at once, whatever the wait.
listeners.startListening({
  predicate: (_, state, before) => isReachable(state) && !isReachable(before),
  effect(_, { dispatch, getState }) {
    for (const job of selectWaiting(getState()))
      dispatch(imports.show(selectPlace(getState()), { ...job, retryAt: 0 }));
  },
});

listeners.startListening({
  actionCreator: deviceDataErased,
  effect: ({ payload }) => payload.everything && eraseKeptFolder(payload.scope),
});
