import { Refusal } from '@taxdocs/core';
import { outboxChanged } from '../../store/slices/outbox';
import { pullCompany } from './pull';

/** The waits after the first four attempts; the fifth is the last. */
export const BACKOFF_MS = [30_000, 120_000, 600_000, 600_000];
export const MAX_ATTEMPTS = BACKOFF_MS.length + 1;

export const goesToAuthority = ({ kind }) => kind === 'consult' || kind === 'event';

/** The session is what is wrong, and not the operation. */
export const isSessionProblem = error => error.status === 401 || error.code === 'scope_outdated';

/**
 * For each operation that must wait its turn, the first unsent one on the same document. Nothing
 * holds up other documents, and a rejected operation holds up nothing unless it is the capture.
 */
export function obstaclesOf(operations) {
  const firsts = new Map();
  const obstacles = new Map();
  for (const operation of operations) {
    const { id, companyId, accessKey, kind, state } = operation;
    if (state === 'waiting' || (state === 'rejected' && kind !== 'create_doc')) continue;
    const document = companyId + accessKey;
    if (firsts.has(document)) obstacles.set(id, firsts.get(document));
    else firsts.set(document, operation);
  }
  return obstacles;
}

/** The oldest operation that may go now. */
export function nextDue(operations, now) {
  const obstacles = obstaclesOf(operations);
  // A wait longer than any of ours means that the clock was set back.
  const rested = ({ notBefore }) => notBefore <= now || notBefore > now + BACKOFF_MS.at(-1);
  return operations.find(
    each => each.state === 'queued' && !obstacles.has(each.id) && rested(each),
  );
}

const describe = ({ code, message, details }) => ({
  lastError: message,
  errorCode: code,
  errorDetails: details,
});

export const rejection = error => ({ ...describe(error), state: 'rejected' });

function afterFailure(operation, error, now) {
  const attempts = operation.attempts + 1;
  const retryLater = [408, 429].includes(error.status);
  if (error.status >= 400 && error.status < 500 && !retryLater)
    return { ...rejection(error), attempts };
  // A busy server has not refused anything, so asking for patience uses up no attempt.
  if (retryLater) return { ...describe(error), notBefore: now + BACKOFF_MS[0] };
  if (attempts >= MAX_ATTEMPTS) return { ...describe(error), attempts, state: 'failed' };
  return { ...describe(error), attempts, notBefore: now + BACKOFF_MS[attempts - 1] };
}

async function afterSuccess({ outbox, now }, file, operation, reply) {
  const waiting = { state: 'waiting', handedOverAt: now(), lastError: null, errorCode: null };
  if (operation.kind === 'event')
    return outbox.update(operation.id, { ...waiting, eventId: reply.id });
  // The document first, so that there is no moment when the device holds neither.
  await file.receive([reply]);
  return operation.kind === 'consult'
    ? outbox.update(operation.id, waiting)
    : outbox.remove([operation.id]);
}

async function request(context, file, operation) {
  const { requests, outbox } = context;
  if (operation.kind === 'create_doc') return requests.send(operation, null, file.head().epoch);

  const heldId = () => file.collection().byKey.get(operation.accessKey)?.id;
  // Another tab may have sent the capture since our last pull.
  if (!heldId()) await pullCompany(context, operation.companyId);
  const documentId = heldId();
  if (!documentId) throw new Refusal('not_found');
  // From here on the server may have it, whatever we hear, and Discard has to ask.
  if (goesToAuthority(operation) && operation.documentId !== documentId) {
    await outbox.update(operation.id, { documentId });
  }
  return requests.send(operation, documentId, file.head().epoch);
}

/** Makes one attempt, and records how it went. Throws when the next one would fare no better. */
export async function sendOperation(context, operation) {
  const { outbox, documentsOf, dispatch, now } = context;
  const file = await documentsOf(operation.companyId);
  dispatch(outboxChanged({ sendingId: operation.id }));
  let reply;
  try {
    reply = await request(context, file, operation);
  } catch (error) {
    if (isSessionProblem(error) || error.status === undefined) throw error;
    await outbox.update(operation.id, afterFailure(operation, error, now()));
    if (error.code === 'unreachable' || error.status === 429) throw error;
    return;
  } finally {
    dispatch(outboxChanged({ sendingId: null }));
  }
  await afterSuccess(context, file, operation, reply);
}
