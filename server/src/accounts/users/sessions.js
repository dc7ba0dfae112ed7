import { Refusal } from '#core';
import { isoTime } from '../../base/clock.js';
import { hashOf, newToken } from '../../base/tokens.js';
import { presentUser, USER_FIELDS } from './users.js';

const TOKEN_MS = 15 * 60_000;
const IDLE_MS = 60 * 24 * 3_600_000;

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
  await db.deleteFrom('sessions').where('expiresAt', '<=', isoTime(clock)).execute();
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
    .where('tokenExpiresAt', '>', isoTime(clock))
    .executeTakeFirst();
  if (!user) throw new Refusal('unauthenticated');
  return user;
}

/**
 * A refresh token stays good until one that it led to is used, because a reply can be lost and two
 * tabs can ask at once. Presenting it after that means that it was copied, and ends the session.
 * A refusal is returned, not thrown, so that this ending is committed.
 */
async function rotate({ db, clock }, refreshToken) {
  const secret = secretOf(refreshToken);
  const session = await db
    .updateTable('sessions')
    .set({ expiresAt: isoTime(clock, IDLE_MS) })
    .where('id', '=', hashOf(secret))
    .where('expiresAt', '>', isoTime(clock))
    .returningAll()
    .executeTakeFirst();
  if (!session?.userId) return new Refusal(session?.endReason ?? 'unauthenticated');

  const presented = await db
    .selectFrom('sessionTokens')
    .select('generation')
    .where('refreshHash', '=', hashOf(refreshToken))
    .executeTakeFirst();
  if (!presented) {
    await closeSession(db, refreshToken);
    return new Refusal('unauthenticated');
  }
  await db
    .deleteFrom('sessionTokens')
    .where('sessionId', '=', session.id)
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

/** Signs the user out everywhere. Each device's next refresh is refused with `endReason`. */
export const endSessions = (db, userId, endReason) =>
  db
    .updateTable('sessions')
    .set({ userId: null, endReason })
    .where('userId', '=', userId)
    .execute();
