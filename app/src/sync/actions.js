import { createSelector } from '@reduxjs/toolkit';
import {
  checkCertificate,
  checkConsult,
  checkEvent,
  consultOutcome,
  eventOutcome,
  failure,
  Refusal,
} from '@taxdocs/core';
import { selectAnyDocument, selectCollection, selectDocument } from '../store/slices/documents';
import { selectOperations, selectOperationsFor } from '../store/slices/outbox';
import { obstaclesOf } from './engine/send';

// Each thunk resolves once its work is on disk, and rejects with storage_failed if it is not.

/** Saves the operations that `draft(state)` gives for the current company, and starts sending. */
const enqueue = draft => async (_dispatch, getState, sync) => {
  const workspace = sync.workspace();
  const { companyId } = getState().session;
  if (!workspace || !companyId) throw new Refusal('unauthenticated');
  await workspace.open(companyId);
  const added = await workspace.add(() => {
    // The user may have moved to another company while the disk was being read.
    const state = { ...getState(), session: { ...getState().session, companyId } };
    return draft(state).map(operation => ({ ...operation, companyId }));
  });
  sync.wake();
  return added;
};

const distinct = keys => [...new Set(keys)];

/** `{ saved, alreadyHeld }`, both as keys. */
export const saveCaptures = captures => async dispatch => {
  const byKey = new Map(captures.map(capture => [capture.accessKey, capture]));
  const added = await dispatch(
    enqueue(state =>
      [...byKey.values()]
        .filter(({ accessKey }) => !selectDocument(state, accessKey))
        .map(({ accessKey, source, issueDate, totalCents }) => ({
          kind: 'create_doc',
          accessKey,
          payload: { source, issueDate, totalCents },
        })),
    ),
  );
  const saved = new Set(added.map(operation => operation.accessKey));
  return { saved: [...saved], alreadyHeld: [...byKey.keys()].filter(key => !saved.has(key)) };
};

const mark = (keys, kind, payload, isNeeded) =>
  enqueue(state =>
    distinct(keys)
      .map(key => selectAnyDocument(state, key))
      .filter(document => document && isNeeded(document))
      .map(({ accessKey }) => ({ kind, accessKey, payload })),
  );

export const setBookmarked = (keys, bookmarked) =>
  mark(keys, 'bookmark', { bookmarked }, document => document.bookmarked !== bookmarked);

export const deleteDocuments = keys =>
  mark(keys, 'delete', { deleted: true }, document => !document.deletedAt);

export const undoDelete = keys =>
  mark(keys, 'delete', { deleted: false }, document => document.deletedAt);

const isUnderWay = ({ kind, state }) =>
  kind === 'consult' && (state === 'queued' || state === 'waiting');

/** Queues what the rules allow: `{ accessKey, operationId }` or `{ accessKey, code }` for each key. */
const askAuthority = (keys, kind, check) => async dispatch => {
  const results = new Map(keys.map(key => [key, null]));
  const note = operation =>
    results.set(operation.accessKey, { operationId: operation.id, operation });

  function draft(state, accessKey) {
    const { companies, companyId } = state.session;
    const document = selectDocument(state, accessKey);
    const verdict = document ? check(document) : { ok: false, code: 'not_found' };
    const certificate = checkCertificate(companies.find(({ id }) => id === companyId));
    const refusal = [verdict, certificate].find(result => !result.ok);
    // Sefaz blocks a CNPJ that repeats its questions, so a second tap joins the first.
    const earlier = kind === 'consult' && selectOperationsFor(state, accessKey).find(isUnderWay);
    if (refusal) results.set(accessKey, failure(refusal.code, refusal));
    else if (earlier) note(earlier);
    return refusal || earlier ? [] : [{ kind, accessKey, payload: verdict.payload ?? {} }];
  }

  const added = await dispatch(enqueue(state => distinct(keys).flatMap(key => draft(state, key))));
  added.forEach(note);
  return [...results].map(([accessKey, result]) => ({ accessKey, ...result }));
};

export const queueConsults = keys => askAuthority(keys, 'consult', checkConsult);

export const queueEvents = (keys, event) =>
  askAuthority(keys, 'event', document => {
    const result = checkEvent(document, event);
    return { ...result, payload: { code: event.code, justification: result.justification } };
  });

export const selectObstacles = createSelector([selectOperations], obstaclesOf);

/** How a queued operation ended, or undefined while it has not. */
function outcomeOf(state, { id, companyId, accessKey, kind, payload }) {
  const unfinished = selectOperations(state).find(operation => operation.id === id);
  if (unfinished) {
    const { state: stage, errorCode, errorDetails } = selectObstacles(state).get(id) ?? unfinished;
    return stage === 'failed' || stage === 'rejected'
      ? failure(errorCode, errorDetails)
      : undefined;
  }
  const document = selectCollection(state, companyId).byKey.get(accessKey);
  if (!document || state.outbox.discarded.includes(id)) return failure('operation_discarded');
  if (kind === 'consult') return consultOutcome(document);
  const event = document.events.findLast(each => each.code === payload.code);
  return event ? eventOutcome(event) : failure('operation_discarded');
}

/** `[{ accessKey, ok, code, message, details }]`, once every answer is in. */
export const awaitOutcomes = queued => (_dispatch, _getState, sync) =>
  sync.until(state => {
    const outcomes = queued.map(({ accessKey, operation, ...refusal }) => {
      const outcome = operation ? outcomeOf(state, operation) : refusal;
      return outcome && { accessKey, ...outcome };
    });
    return outcomes.every(Boolean) && outcomes;
  });

export const retryOperations = ids => async (_dispatch, _getState, sync) => {
  await Promise.all(ids.map(sync.workspace().retry));
  sync.wake();
};

/** Gives "discarded", or "already_sent" when the server had acted on it. */
export const discardOperation = id => async (_dispatch, _getState, sync) => {
  const result = await sync.workspace().discard(id);
  sync.wake();
  return result ?? 'already_sent';
};
