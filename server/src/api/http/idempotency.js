import { subtle } from 'node:crypto';
import { Refusal } from '#core';
import { companyForMember } from '../../accounts/companies/records.js';
import { isoTime } from '../../base/clock.js';
import { loggable } from '../../base/loggable.js';

/** Long enough for a phone that lost a reply to come back from a holiday. */
const KEPT_MS = 60 * 24 * 3600 * 1000;
const PRUNE_EVERY_MS = 3600 * 1000;

export const pruneReplies = ({ db, clock }) =>
  db.deleteFrom('idempotentReplies').where('createdAt', '<', isoTime(clock, -KEPT_MS)).execute();

/** Gives the function that stops it. */
export function keepPruningReplies(services) {
  const warn = error => services.log.warn({ error: loggable(error) }, 'pruning failed');
  const timer = setInterval(() => pruneReplies(services).catch(warn), PRUNE_EVERY_MS).unref();
  return () => clearInterval(timer);
}

const RETIRED = 'retired';
const UNFINISHED = 0;

const rowOf = (user, key) => eb => eb.and({ userId: user.id, key });

const findKey = ({ db, user }, key) =>
  db.selectFrom('idempotentReplies').selectAll().where(rowOf(user, key)).executeTakeFirst();

/** False if the key was taken. On PostgreSQL it first waits for a write that is using the key. */
async function claim({ db, clock, user, company }, key, request, fingerprint) {
  if (key.length > 200)
    throw new Refusal('invalid_request', { reason: 'Idempotency-Key is over 200 characters' });
  const claimed = await db
    .insertInto('idempotentReplies')
    .values({
      userId: user.id,
      key,
      companyId: company?.id,
      request,
      fingerprint,
      status: UNFINISHED,
      body: 'null',
      createdAt: isoTime(clock),
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  return Boolean(claimed);
}

/** Makes sure that a request still on its way with this key does nothing. False if it was taken. */
export const retireKey = (call, key) => claim(call, key, RETIRED);

/** True if no write with this key has been accepted, or ever will be. It can be asked again. */
export const cancelKey = async (call, key) =>
  (await retireKey(call, key)) || (await findKey(call, key))?.request === RETIRED;

const targetOf = request => `${request.method} ${request.path}`;

/** Whether this very write has been served, and so will only get its reply again. */
export async function isRepeat(db, user, request) {
  const key = request.get('idempotency-key');
  return Boolean(key) && (await findKey({ db, user }, key))?.request === targetOf(request);
}

/** The order of fields makes no difference, and no password may be guessed from what is stored. */
function canonical(name, value) {
  if (/password/i.test(name)) return undefined;
  const isObject = value?.constructor === Object || (value && !Object.getPrototypeOf(value));
  return isObject ? Object.fromEntries(Object.entries(value).sort(byName)) : value;
}

const byName = ([a], [b]) => (a < b ? -1 : 1);

const digestOf = async bytes =>
  Buffer.from(await subtle.digest('SHA-256', bytes)).toString('base64url');

/** What a request's Idempotency-Key is bound to, or undefined if it has none. */
export async function fingerprintOf(request) {
  if (!request.get('idempotency-key')) return undefined;
  const file = request.file && (await digestOf(request.file.buffer));
  return digestOf(Buffer.from(JSON.stringify([request.body ?? {}, file], canonical)));
}

/** The row of an earlier write with this key, or undefined if the key is now this write's. */
async function earlierUse(call, key) {
  const { request, fingerprint } = call;
  if (await claim(call, key, targetOf(request), fingerprint)) return undefined;
  const earlier = await findKey(call, key);
  if (!earlier) return earlierUse(call, key);
  if (earlier.request === RETIRED) throw new Refusal('operation_discarded');
  if (earlier.request !== targetOf(request) || (earlier.fingerprint ?? fingerprint) !== fingerprint)
    throw new Refusal('invalid_request', {
      reason: 'Idempotency-Key was used for another request',
    });
  return earlier;
}

function replay({ response }, { status, body }) {
  response.status(status);
  return JSON.parse(body) ?? undefined;
}

async function keepReply({ db, user, response }, key, reply) {
  // A refusal does not use up its key, even one that is answered after a commit.
  if (response.statusCode >= 400) {
    await db.deleteFrom('idempotentReplies').where(rowOf(user, key)).execute();
    return reply;
  }
  await db
    .updateTable('idempotentReplies')
    .set({ status: response.statusCode, body: JSON.stringify(reply ?? null) })
    .where(rowOf(user, key))
    .where('status', '=', UNFINISHED)
    .execute();
  return reply;
}

/**
 * Runs a write once for each Idempotency-Key. The key is claimed and its reply kept in the write's
 * own transaction, so a repeat either sees the reply or finds that nothing happened.
 */
export async function onceOnly(call, write) {
  const key = call.request.get('idempotency-key');
  if (!key || !call.user) return write();
  const earlier = await earlierUse(call, key);
  return earlier ? replay(call, earlier) : keepReply(call, key, await write());
}

/** The long writes that this process is busy with, as "<user> <key>". */
const running = new Set();

function refuseIfRunning(user, key) {
  if (running.has(`${user.id} ${key}`)) throw new Refusal('operation_running');
}

/**
 * The same for a write of many transactions, which must itself be safe to repeat: one that was cut
 * short runs again. A refusal, which it may give only before it has written, frees the key.
 */
export async function untilFinished(call, write) {
  const { db, user, request } = call;
  const key = request.get('idempotency-key');
  if (!key) return write();
  refuseIfRunning(user, key);
  running.add(`${user.id} ${key}`);
  try {
    const earlier = await earlierUse(call, key);
    if (earlier && earlier.status !== UNFINISHED) return replay(call, earlier);
    const reply = await write().catch(async error => {
      if (error instanceof Refusal && !earlier)
        await db.deleteFrom('idempotentReplies').where(rowOf(user, key)).execute();
      throw error;
    });
    return await keepReply(call, key, reply);
  } finally {
    running.delete(`${user.id} ${key}`);
  }
}

/** `{ served, reply }`: whether the user's write with this key has finished, and what it answered. */
export async function servedReply(call, key) {
  refuseIfRunning(call.user, key);
  const earlier = await findKey(call, key);
  // A reply that names no company may be about several, which the user may have left since.
  if (!earlier?.companyId || earlier.status === UNFINISHED) return { served: false };
  await companyForMember(call.db, call.user.id, earlier.companyId);
  return { served: true, reply: JSON.parse(earlier.body) };
}
