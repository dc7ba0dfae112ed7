import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { Refusal } from '#core';
import { isoTime } from '../clock.js';

const TOKEN_MS = 15 * 60_000;

const hashOf = token => createHash('sha256').update(token).digest('hex');
const newToken = () => randomBytes(32).toString('base64url');

export async function openSession({ db, clock }, user) {
  const tokens = { token: newToken(), refreshToken: newToken() };
  await db
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      userId: user.id,
      tokenHash: hashOf(tokens.token),
      tokenExpiresAt: isoTime(clock, TOKEN_MS),
      refreshHash: hashOf(tokens.refreshToken),
    })
    .execute();
  return { ...tokens, user: { id: user.id, email: user.email, createdAt: user.createdAt } };
}

export async function userOfToken({ db, clock }, token = '') {
  const user = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.email', 'users.createdAt'])
    .where('tokenHash', '=', hashOf(token))
    .where('tokenExpiresAt', '>', isoTime(clock))
    .executeTakeFirst();
  if (!user) throw new Refusal('unauthenticated');
  return user;
}
