import { Refusal } from '#core';
import { isoTime } from '../../base/clock.js';
import { hashOf, newToken } from '../../base/tokens.js';
import { presentUser, USER_FIELDS } from './users.js';

const TOKEN_MS = 15 * 60_000;
const DAY_MS = 24 * 3_600_000;
const IDLE_MS = 60 * DAY_MS;
/** A session is remembered this long past its end, so that its device can still hear of a removal. */
const REMEMBERED_MS = 730 * DAY_MS;

// A refresh token is "<session secret>.<own secret>", so a retired one still names its session.
const secretOf = refreshToken => refreshToken.split('.')[0];

async function issueTokens({ db, clock }, secret, generation) {
  const tokens = { token: newToken(), refreshToken: `${secret}.${newToken()}` };
  await db
    .insertInto('sessionTokens')
    .values({
      sessionId: hashOf(secret),
      generation,
      tokenHash: hashOf(tokens.token),
      refreshHash: hashOf(tokens.refreshToken),
      tokenExpiresAt: isoTime(clock, TOKEN_MS),
    })
    .execute();
  return tokens;
}

/** Signs the user in on one more device: `{ token, refreshToken, user }`. */
export async function openSession({ db, clock }, user) {
  const secret = newToken();
  await db
    .deleteFrom('sessions')
    .where('expiresAt', '<=', isoTime(clock, -REMEMBERED_MS))
    .execute();
  await db
    .insertInto('sessions')
    .values({ id: hashOf(secret), userId: user.id, expiresAt: isoTime(clock, IDLE_MS) })
    .execute();
  return { ...(await issueTokens({ db, clock }, secret, 0)), user: presentUser(user) };
}

export async function userOfToken({ db, clock }, token = '') {
  const user = await db
    .selectFrom('sessionTokens')
    .innerJoin('sessions', 'sessions.id', 'sessionTokens.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(USER_FIELDS.map(name => `users.${name}`))
    .where('tokenHash', '=', hashOf(token))
    .where('endReason', 'is', null)
    .where('tokenExpiresAt', '>', isoTime(clock))
    .executeTakeFirst();
  if (!user) throw new Refusal('unauthenticated');
  return user;
}

async function whyEnded(db, id) {
  const session = await db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return new Refusal(
    session?.endReason ?? 'unauthenticated',
    JSON.parse(session?.endDetails ?? '{}'),
  );
}

/**
 * A refresh token stays good until one that it led to is used, because a reply can be lost and two
 * tabs can ask at once. Presenting it after that means that it was copied, and ends the session.
 * A refusal is returned, not thrown, so that this ending is committed.
 */
async function rotate({ db, clock }, refreshToken) {
  const secret = secretOf(refreshToken);
  const id = hashOf(secret);
  const { numUpdatedRows: isLive } = await db
    .updateTable('sessions')
    .set({ expiresAt: isoTime(clock, IDLE_MS) })
    .where('id', '=', id)
    .where('expiresAt', '>', isoTime(clock))
    .where('endReason', 'is', null)
    .executeTakeFirst();
  if (!isLive) return whyEnded(db, id);

  const presented = await db
    .selectFrom('sessionTokens')
    .select('generation')
    .where('refreshHash', '=', hashOf(refreshToken))
    .executeTakeFirst();
  if (!presented) {
    await expireSessions(db, { id });
    return new Refusal('unauthenticated');
  }
  await db
    .deleteFrom('sessionTokens')
    .where('sessionId', '=', id)
    .where('generation', '<', presented.generation)
    .execute();
  return issueTokens({ db, clock }, secret, presented.generation + 1);
}

export async function refreshSession({ db, clock }, refreshToken) {
  const outcome = await db.transaction().execute(db => rotate({ db, clock }, refreshToken));
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

export const closeSession = (db, refreshToken) =>
  db
    .deleteFrom('sessions')
    .where('id', '=', hashOf(secretOf(refreshToken)))
    .execute();

/** Makes the sessions that `match` ask for the password. Their devices keep their documents. */
export const expireSessions = (db, match) =>
  db
    .updateTable('sessions')
    .set({ endReason: 'unauthenticated' })
    .where(eb => eb.and(match))
    .where('endReason', 'is', null)
    .execute();

/**
 * Tells each of the user's devices, also one whose session had ended already, to give up its
 * documents: its next refresh is refused with `endReason` and the `details`.
 */
export const endSessions = (db, userId, endReason, details = {}) =>
  db
    .updateTable('sessions')
    .set({
      endReason,
      endDetails: JSON.stringify(details),
      // Such a session outlives its user, and holds nothing of them.
      userId: endReason === 'account_deleted' ? null : userId,
    })
    .where('userId', '=', userId)
    .execute();

/** A subquery for the users with a session that was opened or renewed in the last `ms`. */
export const usersSeenWithin = ({ db, clock }, ms) =>
  db
    .selectFrom('sessions')
    .select('userId')
    .where('userId', 'is not', null)
    .where('expiresAt', '>', isoTime(clock, IDLE_MS - ms));
