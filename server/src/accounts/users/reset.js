import { setTimeout as delay } from 'node:timers/promises';
import { Refusal } from '#core';
import { isoTime } from '../../base/clock.js';
import { languageOf, resetMessage } from '../mail/messages.js';
import { addressLimit, clearAttempts, countAttempt, passwordLimits } from './attempts.js';
import { expireSessions, openSession } from './sessions.js';
import { hashOf, newToken } from '../../base/tokens.js';
import { inTransaction } from '../../base/db/transaction.js';
import { hashPassword } from './users.js';
import { markVerified } from './verification.js';

const LINK_MS = 3_600_000;
const REPLY_AFTER_MS = 250;

async function mailLink({ db, clock, mailer, request }, email) {
  const token = newToken();
  const user = await db
    .updateTable('users')
    .set({ resetHash: hashOf(token), resetExpiresAt: isoTime(clock, LINK_MS) })
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirst();
  if (!user) return;
  const link = mailer.link(`/panel/reset/${token}`);
  await mailer.send({ to: email, ...resetMessage[languageOf(request)]({ link }) });
}

/** Answers alike, and after the same time, whether or not the email has an account. */
export async function askForReset(call, email) {
  await countAttempt(call, [[`reset of ${email}`, 5], addressLimit(call, 'reset')]);
  const pause = delay(REPLY_AFTER_MS);
  call.mailer.inBackground(() => mailLink(call, email));
  await pause;
}

const liveLink =
  ({ clock }, token) =>
  eb =>
    eb('resetHash', '=', hashOf(token)).and('resetExpiresAt', '>', isoTime(clock));

/** Whose link it is, so that a spent one is refused before a password is typed. */
export async function describeReset(call, token) {
  const user = await call.db
    .selectFrom('users')
    .select('email')
    .where(liveLink(call, token))
    .executeTakeFirst();
  if (!user) throw new Refusal('link_expired');
  return user;
}

/** Sets the password, signs every device out, and signs this one in. */
export async function completeReset(call, { token, password }) {
  await countAttempt(call, [addressLimit(call, 'link')]);
  const passwordHash = await hashPassword(password);
  return inTransaction(call, async call => {
    const user = await call.db
      .updateTable('users')
      .set({ passwordHash, resetHash: null, resetExpiresAt: null })
      .where(liveLink(call, token))
      .returningAll()
      .executeTakeFirst();
    if (!user) throw new Refusal('link_expired');
    await expireSessions(call.db, { userId: user.id });
    const [fromHere, fromAnywhere] = passwordLimits(call, user.email);
    await clearAttempts(call.db, [fromHere, fromAnywhere]);
    return openSession(call, await markVerified(call, user));
  });
}
