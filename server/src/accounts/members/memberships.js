import { Refusal } from '#core';

/** Holds off other changes to the company's members until the transaction ends. */
export const lockCompany = (db, id) =>
  db
    .updateTable('companies')
    .set(eb => ({ name: eb.ref('name') }))
    .where('id', '=', id)
    .execute();

export const membershipsOf = (db, userId) =>
  db
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('companyId')
    .execute();

export const membersOf = (db, companyId) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'email', 'role', 'deletionRequestedAt'])
    .where('companyId', '=', companyId)
    .orderBy('email')
    .execute();

export const adminsOf = async (db, companyId) =>
  (await membersOf(db, companyId)).filter(member => member.role === 'admin');

export const addMembership = (db, membership) =>
  db
    .insertInto('memberships')
    .values(membership)
    .onConflict(conflict => conflict.doNothing())
    .execute();

/** Refuses unless the user is a member, and the company has an admin once they become `newRole`. */
export async function requireReplaceable(db, companyId, userId, newRole = null) {
  await lockCompany(db, companyId);
  const members = await membersOf(db, companyId);
  if (!members.some(member => member.userId === userId)) throw new Refusal('not_found');
  const roles = members.map(member => (member.userId === userId ? newRole : member.role));
  if (!roles.includes('admin')) throw new Refusal('last_admin');
}

/** A former admin may have kept the links that they made, which would let them back in. */
const withdrawInvitationsBy = (db, companyId, invitedBy) =>
  db
    .deleteFrom('invitations')
    .where(eb => eb.and({ companyId, invitedBy }))
    .execute();

export async function changeRole(db, companyId, userId, role) {
  await db
    .updateTable('memberships')
    .set({ role })
    .where(eb => eb.and({ companyId, userId }))
    .execute();
  if (role !== 'admin') await withdrawInvitationsBy(db, companyId, userId);
}

export async function removeMembership(db, companyId, userId) {
  await db
    .deleteFrom('memberships')
    .where(eb => eb.and({ companyId, userId }))
    .execute();
  await withdrawInvitationsBy(db, companyId, userId);
}
