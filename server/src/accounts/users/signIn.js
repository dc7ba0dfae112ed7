import { Refusal } from '#core';
import { countAttempt, passwordLimits, refundAttempt } from './attempts.js';
import { openSession } from './sessions.js';
import { findUser, lockUser, passwordMatches } from './users.js';

/** The user with this email and password. The attempt is counted first, so a burst gains nothing. */
export async function checkCredentials(call, { email, password }) {
  const limits = passwordLimits(call, email);
  await countAttempt(call, limits);
  const user = await findUser(call.db, email);
  if (!(await passwordMatches(user, password))) throw new Refusal('wrong_credentials');
  await refundAttempt(call.db, limits);
  return user;
}

/** Opens a session, unless a reset or a deletion came while the password was being checked. */
export async function admit(call, user) {
  const current = await lockUser(call.db, user.id);
  if (current?.passwordHash !== user.passwordHash) throw new Refusal('wrong_credentials');
  return openSession(call, current);
}
