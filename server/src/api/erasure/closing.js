import { Refusal } from '#core';
import { companyForMember } from '../../accounts/companies/records.js';
import {
  lockCompany,
  membershipsOf,
  membersOf,
  removeMembership,
  requireReplaceable,
} from '../../accounts/members/memberships.js';
import { endSessions } from '../../accounts/users/sessions.js';
import { lockUser } from '../../accounts/users/users.js';
import { removeCertificates } from '../../authority/certificates/store.js';
import { isoTime } from '../../base/clock.js';
import {
  describeAccountDeletion,
  describeCompanyDeletion,
  describeRemoval,
  requireAsShown,
} from './confirmation.js';

// The first step of an erasure, in one short transaction: nobody can reach the company or the user
// afterwards, and its row is marked. Each act gives `{ companies, users }` for the eraser to finish.

/** The address is free for a new account at once. */
async function closeUser({ db, clock }, user, details) {
  await endSessions(db, user.id, 'account_deleted', details);
  await db.deleteFrom('memberships').where('userId', '=', user.id).execute();
  await db
    .deleteFrom('invitations')
    .where(eb => eb.or({ email: user.email, invitedBy: user.id }))
    .execute();
  return db
    .updateTable('users')
    .set({
      erasedAt: isoTime(clock),
      erasedEmail: user.email,
      email: `erased-${user.id}`,
      resetHash: null,
      verifyHash: null,
    })
    .where('id', '=', user.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Tells those who have lost a company, and closes whoever asked for that and has none left. */
async function dismiss(call, userIds, cause) {
  const closed = [];
  for (const userId of userIds) {
    const user = await lockUser(call.db, userId);
    if (!user) continue;
    const hasOthers = (await membershipsOf(call.db, userId)).length > 0;
    if (user.deletionRequestedAt && !hasOthers) closed.push(await closeUser(call, user));
    else await endSessions(call.db, userId, 'access_removed', { cause, hasOthers });
  }
  return closed;
}

/** With no certificate and no jobs, nothing more goes to the authority in a company's name. */
async function closeCompanies(call, companies, by) {
  const { db, clock } = call;
  const others = new Set();
  for (const { id: companyId } of companies) {
    for (const { userId } of await membersOf(db, companyId)) others.add(userId);
    for (const table of ['invitations', 'memberships', 'jobs'])
      await db.deleteFrom(table).where('companyId', '=', companyId).execute();
    await removeCertificates(db, { companyId });
    await db
      .updateTable('companies')
      .set({ erasedAt: isoTime(clock), receiveAutomatically: 0 })
      .where('id', '=', companyId)
      .execute();
  }
  others.delete(by.id);
  return { companies, users: await dismiss(call, others, 'company_deleted') };
}

/** `details` go to the user's devices with the news. */
export async function closeAccount(call, userId, shown, details) {
  const { db } = call;
  // Two admins who leave at once must not each count on the other.
  for (const { companyId } of await membershipsOf(db, userId)) await lockCompany(db, companyId);
  const user = await lockUser(db, userId);
  if (!user) return { companies: [], users: [] };
  const description = await describeAccountDeletion(db, user);
  requireAsShown(description, shown);
  const { companies, users } = await closeCompanies(call, description.soleAdminOf, user);
  return { companies, users: [...users, await closeUser(call, user, details)] };
}

export async function closeCompany(call, shown) {
  const { db, user } = call;
  await lockCompany(db, call.company.id);
  const company = await companyForMember(db, user.id, call.company.id);
  if (company.role !== 'admin') throw new Refusal('admin_only');
  requireAsShown(await describeCompanyDeletion(db, user, company), shown);
  return closeCompanies(call, [company], user);
}

export async function removeMember(call, userId, shown) {
  const { db, company } = call;
  await requireReplaceable(db, company.id, userId);
  await lockUser(db, userId);
  const member = (await membersOf(db, company.id)).find(each => each.userId === userId);
  requireAsShown(await describeRemoval(db, company.id, member), shown);
  await removeMembership(db, company.id, userId);
  return { companies: [], users: await dismiss(call, [userId], 'removed') };
}
