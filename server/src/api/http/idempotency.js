import { Refusal } from '#core';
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

/** False if the key was taken. On PostgreSQL it first waits for a write that is using the key. */
async function claim({ db, clock, user, company }, key, request) {
  const claimed = await db
    .insertInto('idempotentReplies')
    .values({
      userId: user.id,
      key,
      companyId: company?.id,
      request,
      status: 0,
      body: 'null',
      createdAt: isoTime(clock),
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  return Boolean(claimed);
}

/** Makes sure that a request still on its way with this key does nothing. False if it has been served. */
export const retireKey = (call, key) => claim(call, key, RETIRED);

const targetOf = request => `${request.method} ${request.path}`;

/** Whether this very write has been served, and so will only get its reply again. */
export async function isRepeat(db, user, request) {
  const key = request.get('idempotency-key');
  if (!key) return false;
  const earlier = await db
    .selectFrom('idempotentReplies')
    .select('key')
    .where(eb => eb.and({ userId: user.id, key, request: targetOf(request) }))
    .executeTakeFirst();
  return Boolean(earlier);
}

/**
 * Runs a write once for each Idempotency-Key. The key is claimed and its reply kept in the write's
 * own transaction, so a repeat either sees the reply or finds that nothing happened.
 */
export async function onceOnly({ db, clock, user, company, request, response }, write) {
  const key = request.get('idempotency-key');
  if (!key || !user) return write();
  if (key.length > 200)
    throw new Refusal('invalid_request', { reason: 'Idempotency-Key is over 200 characters' });

  const target = targetOf(request);
  const mine = eb => eb.and({ userId: user.id, key });

  if (!(await claim({ db, clock, user, company }, key, target))) {
    const earlier = await db
      .selectFrom('idempotentReplies')
      .selectAll()
      .where(mine)
      .executeTakeFirstOrThrow();
    if (earlier.request === RETIRED) throw new Refusal('operation_discarded');
    if (earlier.request !== target)
      throw new Refusal('invalid_request', {
        reason: 'Idempotency-Key was used for another request',
      });
    response.status(earlier.status);
    return JSON.parse(earlier.body) ?? undefined;
  }

  const reply = await write();
  await db
    .updateTable('idempotentReplies')
    .set({ status: response.statusCode, body: JSON.stringify(reply ?? null) })
    .where(mine)
    .execute();
  return reply;
}
