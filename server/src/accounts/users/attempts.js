import { ipKeyGenerator } from 'express-rate-limit';
import { Refusal } from '#core';
import { isoTime } from '../../base/clock.js';
import { hashOf } from '../../base/tokens.js';

// Counts are rows, so they hold across processes and restarts. A limit is `[name, most allowed]`.

const WINDOW_MS = 15 * 60_000;

/** One IPv4 address, or one IPv6 subnet. */
const addressOf = request => ipKeyGenerator(request.ip ?? '');

/** Generous, since a whole office may share an address. */
export const addressLimit = ({ request, settings }, action) => [
  `${action} from ${addressOf(request)}`,
  settings.ATTEMPTS_PER_ADDRESS,
];

/** The wider limit on the email alone holds when addresses are forged or many. */
export const passwordLimits = (call, email) => [
  [`password of ${email} from ${addressOf(call.request)}`, 10],
  [`password of ${email}`, 50],
  addressLimit(call, 'password'),
];

/** Counts one attempt. A refused one counts for nothing, so it uses up nobody else's share. */
export const countAttempt = ({ db, clock, response }, limits) =>
  db.transaction().execute(async db => {
    await db.deleteFrom('attempts').where('resetsAt', '<=', isoTime(clock)).execute();
    for (const [name, most] of limits) {
      const { count, resetsAt } = await db
        .insertInto('attempts')
        .values({ key: hashOf(name), count: 1, resetsAt: isoTime(clock, WINDOW_MS) })
        .onConflict(conflict =>
          conflict.column('key').doUpdateSet(eb => ({ count: eb('attempts.count', '+', 1) })),
        )
        .returningAll()
        .executeTakeFirstOrThrow();
      if (count > most) {
        response.set('Retry-After', Math.ceil((Date.parse(resetsAt) - clock.now()) / 1000));
        throw new Refusal('rate_limited');
      }
    }
  });

/** Takes back an attempt that turned out well. */
export async function refundAttempt(db, limits) {
  for (const [name] of limits) {
    await db
      .updateTable('attempts')
      .set(eb => ({ count: eb('count', '-', 1) }))
      .where('key', '=', hashOf(name))
      .execute();
  }
}

export const clearAttempts = (db, limits) =>
  db
    .deleteFrom('attempts')
    .where(
      'key',
      'in',
      limits.map(([name]) => hashOf(name)),
    )
    .execute();
