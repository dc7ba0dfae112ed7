import { Refusal } from '@taxdocs/core';
import { kindOf } from '../../store/kinds';
import { errorFields, NO_ERROR, refusedAs } from '../../store/operations';
import { draftCaptures } from '../drafts';
import { BACKOFF_MS, MAX_ATTEMPTS } from './order';
import { closeAnswered, pullAll } from './pull';
import { isSessionProblem } from './requests';

export const restUntil = (now, attempts, { retryAfterMs = 0 }) => {
  const backoff = BACKOFF_MS[Math.min(Math.max(attempts, 1), BACKOFF_MS.length) - 1];
  return now + Math.min(Math.max(backoff, retryAfterMs), BACKOFF_MS.at(-1));
};

/** `counts` is false when the API was known to be out of service as the attempt began. */
function afterFailure(before, error, { now, counts }) {
  const isBusy = error.status === 408 || error.status === 429;
  if (error.status >= 400 && error.status < 500 && !isBusy) {
    // Only after a lone attempt does a refusal show that the server never acted on it.
    return { ...refusedAs(error), attempts: before.attempts + 1, settled: before.untried };
  }
  // A busy server has not refused anything, so asking for patience uses up no attempt.
  const attempts = before.attempts + Number(counts && !isBusy);
  if (attempts >= MAX_ATTEMPTS) return { ...refusedAs(error, 'failed'), attempts };
  return {
    ...errorFields(error),
    attempts,
    notBefore: restUntil(now, isBusy ? 0 : attempts, error),
  };
}

async function documentIdFor(context, copy, operation) {
  if (!operation.accessKey || kindOf(operation).captures) return undefined;
  const heldId = () => copy.collection().byKey.get(operation.accessKey)?.id;
  // Another tab may have sent the capture since our last pull.
  if (!heldId()) await pullAll(context, operation.companyId);
  if (!heldId()) throw new Refusal('not_found');
  return heldId();
}

/** `{ reply, adopted }`, where `adopted` says that the company held the captured key already. */
async function request(context, copy, operation, watch) {
  const { requests, files } = context;
  // A file that the server has read is not uploaded again for the sake of a lost reply.
  const earlier = operation.file && !operation.untried && (await requests.earlierReply(operation));
  if (earlier) return { reply: earlier };
  const documentId = await documentIdFor(context, copy, operation);
  const file = operation.file && (await files.open(operation.file.path, operation.file));
  const { epoch } = copy.head();
  try {
    return { reply: await requests.send(operation, { documentId, epoch, file, ...watch }) };
  } catch (error) {
    if (error.code !== 'already_imported' || !kindOf(operation).captures) throw error;
    return { reply: error.details.document, adopted: true };
  }
}

/** Whoever deleted a capture that had not left their device did not mean a colleague's document. */
const misdirected = (operations, capture, adopted) =>
  operations
    .filter(({ dependsOn, kind }) => dependsOn === capture.id && kind === 'delete')
    .filter(({ payload }) => payload.deleted && payload.seen !== adopted.createdAt)
    .map(each => [each, { ...refusedAs(new Refusal('captured_elsewhere')), settled: true }]);

/** Records how an attempt went, unless the user has discarded the operation meanwhile. */
const record = ({ outbox }, id, decide) =>
  // Sending must go on with a full disk, since that is what empties the outbox.
  outbox.change(id, now => now.state === 'queued' && { evenIfFull: true, ...decide(now) });

async function afterSuccess(context, copy, operation, { reply, adopted }) {
  const { id, companyId } = operation;
  // The documents first, so that there is no moment when the device holds neither.
  if (reply.accessKey && reply.seq) await context.receive([reply]);
  // Any other reply, or the document in the company that it moved to, leaves our copy behind.
  if (!reply.seq || reply.companyId !== companyId)
    await pullAll(context, companyId).catch(() => {});

  const update = adopted ? misdirected(context.outbox.operations(), operation, reply) : [];
  // These must outlast a restart, or the deletion would go after all.
  if (update.length) await record(context, id, () => ({ update, evenIfFull: false }));
  const fields = kindOf(operation).settle?.(reply, operation);
  await record(context, id, current =>
    fields ? { fields: { ...NO_ERROR, ...fields } } : { remove: [current] },
  );
  await closeAnswered(context, companyId, copy);
}

/** Makes one attempt and records how it went. Gives false if it failed. */
export async function sendOperation(context, operation, { counts, ...watch }) {
  const { documentsOf, now } = context;
  const copy = await documentsOf(operation.companyId);
  // From here on the server may have it, whatever we hear, and Discard has to ask.
  const isOurs = ({ revision, untried }) =>
    revision === operation.revision && untried === operation.untried;
  const leaves = await context.outbox.change(
    operation.id,
    current =>
      isOurs(current) && { evenIfFull: true, fields: current.untried && { untried: false } },
  );
  if (!leaves) return true;

  let result;
  try {
    result = await request(context, copy, operation, watch);
  } catch (error) {
    if (watch.signal.aborted) return true;
    if (isSessionProblem(error) || error.status === undefined) throw error;
    const fields = afterFailure(operation, error, { now: now(), counts });
    await record(context, operation.id, () => ({ fields }));
    return false;
  }
  await afterSuccess(context, copy, operation, result);
  return true;
}

/** Does an operation that needs no server. What it adds is saved in one write with its ending. */
export async function workOnDevice(context, operation, watch) {
  const { files, readPicture, getState, documentsOf, report, now } = context;
  const { id, companyId } = operation;
  if (!(await record(context, id, () => ({})))) return;
  await documentsOf(companyId);
  const tools = {
    ...watch,
    readPicture,
    draftCaptures: captures => draftCaptures(getState(), companyId, captures),
  };
  try {
    const file = await files.open(operation.file.path, operation.file);
    await record(context, id, await kindOf(operation).work(file, operation, tools));
  } catch (error) {
    if (watch.signal.aborted) return;
    if (error.status === undefined) report(error);
    const known = error.status === undefined ? new Refusal('internal') : error;
    const fields = afterFailure({ ...operation, untried: true }, known, {
      now: now(),
      counts: true,
    });
    await record(context, id, () => ({ fields }));
  }
}
