import { Refusal } from '#core';
import { isoTime } from '../../base/clock.js';
import { hashOf, newToken } from '../../base/tokens.js';
import { confirmationMessage, languageOf } from '../mail/messages.js';
import { addressLimit, countAttempt } from './attempts.js';

// An address is verified once it has followed a link that only its mailbox was given.

const LINK_MS = 7 * 24 * 3_600_000;

/** Gives the user's new row. Notices are then written in the language of this request. */
export const markVerified = ({ db, clock, request }, user) =>
  db
    .updateTable('users')
    .set({ verifiedAt: user.verifiedAt ?? isoTime(clock), language: languageOf(request) })
    .where('id', '=', user.id)
    .returningAll()
    .executeTakeFirstOrThrow();

/** Replaces any earlier link, and gives the message that carries the new one. */
export async function newConfirmation({ db, clock, mailer, request }, user) {
  const token = newToken();
  await db
    .updateTable('users')
    .set({ verifyHash: hashOf(token), verifyExpiresAt: isoTime(clock, LINK_MS) })
    .where('id', '=', user.id)
    .execute();
  const link = mailer.link(`/panel/confirm/${token}`);
  return { to: user.email, ...confirmationMessage[languageOf(request)]({ link }) };
}

/** `mailed` is false unless SMTP took the message. */
export async function resendConfirmation(call) {
  const { mailer, user } = call;
  // Anyone can sign up with any address, so this must not be a way to flood a mailbox.
  await countAttempt(call, [[`confirmation of ${user.email}`, 5], addressLimit(call, 'link')]);
  return { mailed: await mailer.send(await newConfirmation(call, user)) };
}

/** The link signs nobody in, so it may be followed again: a mail filter often gets there first. */
export async function confirmAddress(call, token) {
  const user = await call.db
    .selectFrom('users')
    .selectAll()
    .where('verifyHash', '=', hashOf(token))
    .where('verifyExpiresAt', '>', isoTime(call.clock))
    .executeTakeFirst();
  if (!user) throw new Refusal('link_expired');
  const { email, verifiedAt } = await markVerified(call, user);
  return { email, verifiedAt };
}
