import { randomUUID } from 'node:crypto';
import { Refusal } from '#core';
import { lockUser } from '../users/users.js';
import { isoTime } from '../../base/clock.js';
import { addMembership } from '../members/memberships.js';
import { planOfUser } from '../plans/index.js';

/** The user's companies, each with their `role` in it. */
export const companiesOf = (db, userId) =>
  db
    .selectFrom('memberships')
    .innerJoin('companies', 'companies.id', 'memberships.companyId')
    .selectAll('companies')
    .select('role')
    .where('userId', '=', userId)
    .orderBy('companies.createdAt')
    .execute();

/** The company with the user's `role` in it. To anyone else it does not exist. */
export async function companyForMember(db, userId, companyId) {
  const company = await db
    .selectFrom('memberships')
    .innerJoin('companies', 'companies.id', 'memberships.companyId')
    .selectAll('companies')
    .select('memberships.role')
    .where('memberships.userId', '=', userId)
    .where('memberships.companyId', '=', companyId)
    .executeTakeFirst();
  if (!company) throw new Refusal('not_found');
  return company;
}

export async function correctCompany(db, company, { name = company.name, uf = company.uf }) {
  await db.updateTable('companies').set({ name, uf }).where('id', '=', company.id).execute();
  return { ...company, name, uf };
}

/** Adds a company with the user as its admin. Call it inside a transaction. */
export async function createCompany(call, user, { name, cnpj, uf }) {
  const { db, clock } = call;
  const { companies: limit } = planOfUser(call, await lockUser(db, user.id));
  const administered = (await companiesOf(db, user.id)).filter(({ role }) => role === 'admin');
  const same = administered.find(company => company.cnpj === cnpj);
  if (same) throw new Refusal('company_exists', { id: same.id });
  if (limit !== null && administered.length >= limit) throw new Refusal('company_limit', { limit });

  const company = await db
    .insertInto('companies')
    .values({ id: randomUUID(), name, cnpj, uf, createdAt: isoTime(clock) })
    .returningAll()
    .executeTakeFirstOrThrow();
  await addMembership(db, { userId: user.id, companyId: company.id, role: 'admin' });
  return { ...company, role: 'admin' };
}
