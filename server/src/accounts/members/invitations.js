import { randomUUID } from 'node:crypto';
import { FORMS, Refusal } from '#core';
import { addressLimit, countAttempt } from '../users/attempts.js';
import { admit, checkCredentials } from '../users/signIn.js';
import { hashOf, newToken } from '../../base/tokens.js';
import { inTransaction } from '../../base/db/transaction.js';
import { createUser, findUser, hashPassword } from '../users/users.js';
import { markVerified } from '../users/verification.js';
import { isoTime } from '../../base/clock.js';
import { invitationMessage, languageOf } from '../mail/messages.js';
import { planOfCompany } from '../plans/index.js';
import { addMembership, lockCompany, membersOf } from './memberships.js';

const LINK_MS = 7 * 24 * 3_600_000;
const TOKEN_LENGTH = newToken().length;
const SHOWN = ['id', 'email', 'role', 'expiresAt'];

export const openInvitations = ({ db, clock }, companyId) =>
  db
    .selectFrom('invitations')
    .select(SHOWN)
    .where('companyId', '=', companyId)
    .where('expiresAt', '>', isoTime(clock))
    .orderBy('email')
    .execute();

async function recordInvitation(call, { email, role }, { token, proof }) {
  const { db, clock, company, user } = call;
  await lockCompany(db, company.id);
  await db
    .deleteFrom('invitations')
    .where('companyId', '=', company.id)
    .where(eb => eb('email', '=', email).or('expiresAt', '<=', isoTime(clock)))
    .execute();

  const members = await membersOf(db, company.id);
  if (members.some(member => member.email === email)) throw new Refusal('already_member');
  const seats = members.length + (await openInvitations(call, company.id)).length;
  const { members: limit } = await planOfCompany(call, company.id);
  if (limit !== null && seats >= limit) throw new Refusal('member_limit', { limit });

  return db
    .insertInto('invitations')
    .values({
      id: randomUUID(),
      companyId: company.id,
      invitedBy: user.id,
      email,
      role,
      tokenHash: hashOf(token),
      proofHash: hashOf(proof),
      expiresAt: isoTime(clock, LINK_MS),
    })
    .returning(SHOWN)
    .executeTakeFirstOrThrow();
}

/** Replaces any earlier invitation to that email. `mailed` is false unless SMTP took the message. */
export async function invite(call, fields) {
  const { mailer, company, user, request } = call;
  // Anyone can become an admin, so this must not be a way to flood a mailbox.
  await countAttempt(call, [
    [`invitation of ${fields.email} by ${user.id}`, 5],
    addressLimit(call, 'invitation'),
  ]);
  const secrets = { token: newToken(), proof: newToken() };
  const invitation = await inTransaction(call, call => recordInvitation(call, fields, secrets));
  const link = mailer.link(`/panel/invitation/${secrets.token}`);
  // The admin sees `link` too, so only the part that the mail adds shows whose address it is.
  const mailedLink = `${link}_${secrets.proof}`;
  const mailed = await mailer.send({
    to: invitation.email,
    companyId: company.id,
    ...invitationMessage[languageOf(request)]({ link: mailedLink, company: company.name }),
  });
  return { ...invitation, link, mailed };
}

async function findInvitation({ db, clock }, presented) {
  const [token, proof] = [presented.slice(0, TOKEN_LENGTH), presented.slice(TOKEN_LENGTH + 1)];
  const invitation = await db
    .selectFrom('invitations')
    .innerJoin('companies', 'companies.id', 'invitations.companyId')
    .select(['invitations.id', 'companyId', 'name', 'cnpj', 'email', 'role', 'proofHash'])
    .where('tokenHash', '=', hashOf(token))
    .where('expiresAt', '>', isoTime(clock))
    .executeTakeFirst();
  if (!invitation) throw new Refusal('link_expired');
  return { ...invitation, cameByMail: invitation.proofHash === hashOf(proof) };
}

export async function describeInvitation(call, token) {
  const { email, role, name, cnpj } = await findInvitation(call, token);
  const hasAccount = Boolean(await findUser(call.db, email));
  return { email, role, company: { name, cnpj }, hasAccount };
}

async function hashNewPassword(password) {
  const code = FORMS.newPassword.password.problem(password);
  if (code) throw new Refusal(code);
  return hashPassword(password);
}

/** The admin sees the link too, so it never opens an existing account without its password. */
export async function acceptInvitation(call, { token, password }) {
  const { id, email, role, companyId, cameByMail } = await findInvitation(call, token);
  const known =
    (await findUser(call.db, email)) && (await checkCredentials(call, { email, password }));
  const passwordHash = !known && (await hashNewPassword(password));

  return inTransaction(call, async call => {
    await lockCompany(call.db, companyId);
    const { numDeletedRows } = await call.db
      .deleteFrom('invitations')
      .where('id', '=', id)
      .executeTakeFirst();
    if (!numDeletedRows) throw new Refusal('link_expired');
    const user = known ?? (await createUser(call, { email, passwordHash }));
    if (cameByMail) await markVerified(call, user);
    const session = await admit(call, user);
    await addMembership(call.db, { userId: user.id, companyId, role });
    return { ...session, companyId };
  });
}
