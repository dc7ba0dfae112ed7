import { z } from 'zod';
import { Refusal } from '#core';
import { companiesOf } from '../../accounts/companies/records.js';
import { adminsOf, membershipsOf, membersOf } from '../../accounts/members/memberships.js';
import { hashOf } from '../../base/tokens.js';

// An act that cannot be undone is described first, with a `confirmation` that stands for the
// description. Sent back with the act, it makes the server refuse unless the description still holds.

/** In the query, since a proxy may drop the body of a DELETE, and the safeguard with it. */
export const confirmationQuery = z.object({ confirmation: z.string().optional() });

const sealed = facts => ({ ...facts, confirmation: hashOf(JSON.stringify(facts)).slice(0, 32) });

export function requireAsShown(description, { confirmation }) {
  if (confirmation && confirmation !== description.confirmation)
    throw new Refusal('confirmation_outdated');
}

/** Whether a member's account goes when they lose these companies: they asked, and have no other. */
const isErasedWith = async (db, { userId, deletionRequestedAt }, companyIds) =>
  Boolean(deletionRequestedAt) &&
  (await membershipsOf(db, userId)).every(({ companyId }) => companyIds.includes(companyId));

async function withOtherMembers(db, user, companies) {
  const ids = companies.map(company => company.id);
  const described = [];
  for (const { id, name, cnpj } of companies) {
    const members = [];
    for (const member of await membersOf(db, id)) {
      if (member.userId === user.id) continue;
      members.push({ email: member.email, accountErased: await isErasedWith(db, member, ids) });
    }
    described.push({ id, name, cnpj, members });
  }
  return described;
}

/** The companies that go with the account, which are those with no other admin, and who loses them. */
export async function describeAccountDeletion(db, user) {
  const doomed = [];
  for (const company of await companiesOf(db, user.id)) {
    if (company.role === 'admin' && (await adminsOf(db, company.id)).length === 1)
      doomed.push(company);
  }
  return sealed({ soleAdminOf: await withOtherMembers(db, user, doomed) });
}

export const describeCompanyDeletion = async (db, user, company) =>
  sealed((await withOtherMembers(db, user, [company]))[0]);

export const describeRemoval = async (db, companyId, member) =>
  sealed({ role: member.role, erasedOnRemoval: await isErasedWith(db, member, [companyId]) });
