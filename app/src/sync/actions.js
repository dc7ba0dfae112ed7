import { checkCertificate, checkConsult, checkEvent, failure, Refusal } from '@taxdocs/core';
import { isNotice, isStuck } from '../store/operations';
import { selectCollection, selectDocument } from '../store/slices/documents';
import {
  filesKept,
  selectOnline,
  selectOperation,
  selectOperationsFor,
} from '../store/slices/outbox';
import { documentAt, draftCaptures, draftOn, placesOf } from './drafts';

// Each thunk resolves once its work is on disk, and rejects with storage_failed if it is not.
// Targets are keys of the current company, or documents of any company of the user's.

function workspaceOf(sync) {
  if (!sync.workspace()) throw new Refusal('unauthenticated');
  return sync.workspace();
}

/**
 * Saves the operations that `draft(state)` gives, all or none, and starts sending them. The copies
 * of the companies are read first. Gives the operations.
 */
export const enqueue = (companyIds, draft) => async (_dispatch, getState, sync) => {
  const workspace = workspaceOf(sync);
  if (!companyIds.every(Boolean)) throw new Refusal('unauthenticated');
  await Promise.all([...new Set(companyIds)].map(workspace.open));
  const added = await workspace.add(() => draft(getState()));
  sync.wake();
  return added;
};

/** Enqueues what `draft(state, { companyId, accessKey })` gives for each target. */
export const enqueueFor = (targets, draft) => (dispatch, getState) => {
  const places = placesOf(getState(), targets);
  const companyIds = places.map(place => place.companyId);
  return dispatch(enqueue(companyIds, state => places.flatMap(place => draft(state, place))));
};

/** Enqueues drafts that each carry a `picked` file, which is kept on the device until it is sent. */
export const enqueueFiles = drafts => async (dispatch, _getState, sync) => {
  const workspace = workspaceOf(sync);
  const kept = [];
  dispatch(filesKept(drafts.length));
  try {
    for (const { picked, ...draft } of drafts)
      kept.push({ ...draft, ...(await workspace.keep(draft.companyId, picked)) });
    const companyIds = kept.map(draft => draft.companyId);
    return await dispatch(enqueue(companyIds, () => kept));
  } catch (error) {
    await Promise.allSettled(kept.map(workspace.eraseFile));
    throw error;
  } finally {
    if (sync.workspace() === workspace) dispatch(filesKept(-drafts.length));
  }
};

/** No browser decodes a TIFF, so the server reads it. */
const isReadOnDevice = ({ name, type }) =>
  (type.startsWith('image/') || /\.(jpe?g|png|webp|gif|bmp|hei[cf])$/i.test(name)) &&
  !(type === 'image/tiff' || /\.tiff?$/i.test(name));

/** Imports picked or dropped files into the company that is open as they are picked. */
export const importFiles = (files, companyId) => (dispatch, getState) =>
  dispatch(
    enqueueFiles(
      files.map(picked => ({
        kind: isReadOnDevice(picked) ? 'picture' : 'file',
        companyId: companyId ?? getState().session.companyId,
        picked,
      })),
    ),
  );

/** `{ saved, alreadyHeld }`, both as keys. */
export const saveCaptures = (captures, companyId) => async (dispatch, getState) => {
  const company = companyId ?? getState().session.companyId;
  let drafted;
  await dispatch(
    enqueue([company], state => (drafted = draftCaptures(state, company, captures)).drafts),
  );
  const keys = created =>
    drafted.results.filter(each => each.created === created).map(each => each.accessKey);
  return { saved: keys(true), alreadyHeld: keys(false) };
};

const mark = (targets, kind, isNeeded, payloadOf) =>
  enqueueFor(targets, (state, place) => {
    const document = documentAt(state, place);
    return document && isNeeded(document) ? draftOn(document, kind, payloadOf(state, place)) : [];
  });

export const setBookmarked = (targets, bookmarked) =>
  mark(
    targets,
    'bookmark',
    document => document.bookmarked !== bookmarked,
    () => ({ bookmarked }),
  );

/** `seen` names the server's capture of that key, if the device knows of one. */
export const deleteDocuments = targets =>
  mark(
    targets,
    'delete',
    document => !document.deletedAt,
    (state, { companyId, accessKey }) => ({
      deleted: true,
      seen: selectCollection(state, companyId).byKey.get(accessKey)?.createdAt,
    }),
  );

export const undoDelete = targets =>
  mark(
    targets,
    'delete',
    document => document.deletedAt,
    () => ({ deleted: false }),
  );

/** `changes` alter an operation that has ended before it goes again: a file's payload, say. */
export const retryOperations = (ids, changes) => async (_dispatch, _getState, sync) => {
  await Promise.all(ids.map(id => workspaceOf(sync).retry(id, changes)));
  sync.wake();
};

/** Removes operations whose ending the user has seen. Any that still has work to do stays. */
export const dismissOperations = ids => async (_dispatch, _getState, sync) => {
  await Promise.all(ids.map(workspaceOf(sync).dismiss));
};

/**
 * The operation is never sent again. Gives "discarded", "too_late" when the server had acted on it,
 * or "discarding" when the server has yet to say which.
 */
export const discardOperation = id => async (_dispatch, _getState, sync) => {
  const result = await workspaceOf(sync).discard(id);
  sync.wake();
  return result;
};

/** How a "discarding" operation ends. It gives "discarding" as soon as that cannot be known yet. */
export const awaitDiscard = id => (_dispatch, _getState, sync) =>
  sync.until(state => {
    const operation = selectOperation(state, id);
    if (!operation) return state.outbox.endings[id] ? 'discarded' : 'discarding';
    if (isNotice(operation)) return 'too_late';
    const isStalled = operation.lastError || !selectOnline(state) || state.session.expired;
    return isStalled && 'discarding';
  });

function refusalOf(state, { companyId, accessKey }, check) {
  const document = selectDocument(state, accessKey, companyId);
  const company = state.session.companies.find(({ id }) => id === companyId);
  const checks = [document ? check(document) : { code: 'not_found' }, checkCertificate(company)];
  return checks.find(result => !result.ok);
}

/**
 * Queues what the rules allow. Gives `{ companyId, accessKey }` for each target, with its
 * `operation`, or with the `code` that says why it has none. `join` may give an earlier operation.
 */
const askAuthority = (targets, kind, check, join) => async dispatch => {
  const results = new Map();
  const note = ({ companyId, accessKey }, result) =>
    results.set(companyId + accessKey, { companyId, accessKey, ...result });
  const noteOperation = operation => note(operation, { operationId: operation.id, operation });
  const stuck = [];

  function draft(state, place) {
    const refusal = refusalOf(state, place, check);
    const earlier =
      !refusal && join?.(selectOperationsFor(state, place.accessKey, place.companyId));
    note(place, refusal && failure(refusal.code, refusal));
    if (earlier) noteOperation(earlier);
    if (earlier && (isStuck(earlier) || earlier.lastError)) stuck.push(earlier.id);
    if (refusal || earlier) return [];
    const document = documentAt(state, place);
    return draftOn(document, kind, check(document).payload);
  }

  (await dispatch(enqueueFor(targets, draft))).forEach(noteOperation);
  await dispatch(retryOperations(stuck));
  return [...results.values()];
};

// Sefaz blocks a CNPJ that repeats its questions, so a second tap joins the first, or revives it.
const earlierConsult = operations =>
  operations.find(
    ({ kind, state }) => kind === 'consult' && state !== 'discarding' && state !== 'too_late',
  );

/** The server puts a batch behind the consultations that someone is waiting for. */
export const queueConsults = targets =>
  askAuthority(
    targets,
    'consult',
    document => ({ ...checkConsult(document), payload: targets.length > 1 ? { bulk: true } : {} }),
    earlierConsult,
  );

export const queueEvents = (targets, event) =>
  askAuthority(targets, 'event', document => {
    const result = checkEvent(document, event);
    return { ...result, payload: { code: event.code, justification: result.justification } };
  });

export { awaitOutcomes, selectObstacles, selectOutcomes } from './outcomes';
