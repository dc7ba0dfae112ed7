import { failure } from '@taxdocs/core';
import { errorFields, isNotice, NO_ERROR } from '../../store/operations';
import { operationsEnded } from '../../store/slices/outbox';
import { FRESH } from './outboxFile';
import { pullAll } from './pull';
import { isSessionProblem } from './requests';
import { restUntil } from './send';

const isRefused = ({ state }) => state === 'rejected' || state === 'refused';

/** Notes why the operations end, for whoever follows their outcomes, and gives them back. */
function ending({ dispatch }, operations) {
  const outcomeOf = each =>
    isRefused(each) ? failure(each.errorCode, each.errorDetails) : failure('operation_discarded');
  const unfulfilled = operations.filter(({ state }) => state !== 'too_late' && state !== 'done');
  dispatch(
    operationsEnded(Object.fromEntries(unfulfilled.map(each => [each.id, outcomeOf(each)]))),
  );
  return operations;
}

/**
 * The operation is never sent again. Gives "discarded" if the server cannot have it, "discarding"
 * if it has to be asked, and "too_late" if the operation has ended already.
 */
export async function discard(context, id) {
  let result = 'too_late';
  await context.outbox.change(id, operation => {
    if (isNotice(operation)) return undefined;
    // Without its capture, the later work on a document has nothing to apply to.
    const dependents = context.outbox.operations().filter(other => other.dependsOn === id);
    const staysHere = operation.untried || operation.settled;
    result = staysHere ? 'discarded' : 'discarding';
    if (staysHere) return { remove: ending(context, [...dependents, operation]) };
    const fields = { state: 'discarding', attempts: 0, notBefore: 0, ...NO_ERROR };
    return { fields, remove: ending(context, dependents) };
  });
  return result;
}

/** Asks the server to cancel a discarded operation. The wish is kept until it has answered. */
export async function sendWish(context, operation) {
  const { outbox, requests, documentsOf, now } = context;
  const { id, companyId, accessKey } = operation;
  const record = decide =>
    outbox.change(id, each => each.state === 'discarding' && { evenIfFull: true, ...decide(each) });
  if (!(await record(() => ({})))) return true;

  const documentId = (await documentsOf(companyId)).collection().byKey.get(accessKey)?.id;
  let cancelled;
  try {
    cancelled = await requests.cancel(operation, documentId);
  } catch (error) {
    if (isSessionProblem(error) || error.status === undefined) throw error;
    const attempts = operation.attempts + 1;
    const notBefore = restUntil(now(), attempts, error);
    await record(() => ({ fields: { ...errorFields(error), attempts, notBefore } }));
    return false;
  }
  // What the user is told must agree with the documents that they see.
  await pullAll(context, companyId).catch(() => {});
  await record(current =>
    cancelled
      ? { remove: ending(context, [current]) }
      : { fields: { state: 'too_late', settled: true, ...NO_ERROR } },
  );
  return true;
}

/** Removes an operation whose ending the user has seen. */
export const dismiss = (context, id) =>
  context.outbox.change(id, operation => {
    const hasEnded = isNotice(operation) || (operation.settled && !operation.makesDocument);
    return hasEnded && { remove: ending(context, [operation]) };
  });

function retried(operation, changes) {
  const { state, settled, round = 0 } = operation;
  if (state === 'waiting' || state === 'too_late') return undefined;
  if (state === 'discarding') return { notBefore: 0 };
  if (!settled) return { state: 'queued', attempts: 0, notBefore: 0 };
  return { ...FRESH, round: round + 1, eventId: null, outcome: null, ...changes };
}

/** Sends an operation again at the user's word. One that has ended may go with `changes`. */
export const retry = ({ outbox }, id, changes) =>
  outbox.change(id, operation => {
    const fields = retried(operation, changes);
    // A new round that the disk did not keep could not be discarded truthfully.
    return fields && { fields, evenIfFull: !operation.settled };
  });
