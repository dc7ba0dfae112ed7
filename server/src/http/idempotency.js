import { Refusal } from '#core';
import { isoTime } from '../clock.js';
import { loggable } from './errorHandler.js';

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

/**
 * Runs a write once for each Idempotency-Key. The key is claimed and its reply kept in the write's
 * own transaction, so a repeat either sees the reply or finds that nothing happened.
 */
export async function onceOnly({ db, clock, user, company, request, response }, write) {
  const key = request.get('idempotency-key');
  if (!key || !user) return write();
  if (key.length > 200)
    throw new Refusal('invalid_request', { reason: 'Idempotency-Key is over 200 characters' });

  const target = `${request.method} ${request.path}`;
  const mine = eb => eb.and({ userId: user.id, key });
  const claimed = await db
    .insertInto('idempotentReplies')
    .values({
      userId: user.id,
      key,
      companyId: company?.id,
      request: target,
      status: 0,
      body: 'null',
      createdAt: isoTime(clock),
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();

  if (!claimed) {
    const earlier = await db
      .selectFrom('idempotentReplies')
      .selectAll()
      .where(mine)
      .executeTakeFirstOrThrow();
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
