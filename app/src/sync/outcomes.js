import { createSelector } from '@reduxjs/toolkit';
import { failure, SUCCESS } from '@taxdocs/core';
import { kindOf } from '../store/kinds';
import { errorOf } from '../store/operations';
import { selectCollection } from '../store/slices/documents';
import { selectOperation, selectOperations } from '../store/slices/outbox';
import { obstaclesOf } from './engine/order';

export const selectObstacles = createSelector([selectOperations], obstaclesOf);

/** The outcome of an operation that has left the outbox, or that the server has had all along. */
function outcomeOnServer(document, operation) {
  const { answer } = kindOf(operation);
  if (!answer) return SUCCESS;
  return document ? answer(document, operation) : failure('answer_lost');
}

function outcomeOf(state, queued) {
  const document = selectCollection(state, queued.companyId).byKey.get(queued.accessKey);
  const operation = selectOperation(state, queued.id);
  if (!operation || operation.state === 'too_late') {
    const outcome = state.outbox.endings[queued.id] ?? outcomeOnServer(document, queued);
    return outcome ?? { pending: true, waitingUntil: document.waitingUntil };
  }
  const cause = selectObstacles(state).get(queued.id) ?? operation;
  const error = errorOf(cause);
  if (['failed', 'rejected', 'refused'].includes(cause.state))
    return failure(error.code, error.details ?? {});
  const until = operation.state === 'waiting' ? document?.waitingUntil : error && cause.notBefore;
  return { pending: true, waitingUntil: until ? new Date(until).toISOString() : null, error };
}

/**
 * What has come of each item that queueConsults or queueEvents gave. It has `companyId`,
 * `accessKey` and `operationId`, and either `{ ok, code, message, details }` or, until its answer
 * is in, `{ pending: true, waitingUntil, error }`. The result is the same while nothing changes.
 */
export const selectOutcomes = createSelector(
  [
    state => state.documents.collections,
    selectOperations,
    state => state.outbox.endings,
    (_, queued) => queued,
  ],
  (collections, operations, endings, queued) => {
    const state = { documents: { collections }, outbox: { operations, endings } };
    return queued.map(({ operation, ...item }) =>
      operation ? { ...item, ...outcomeOf(state, operation) } : item,
    );
  },
);

/** The same, once every answer is in. */
export const awaitOutcomes = queued => (_dispatch, _getState, sync) =>
  sync.until(state => {
    const outcomes = selectOutcomes(state, queued);
    return !outcomes.some(outcome => outcome.pending) && outcomes;
  });
