import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { cleanCnpj, isCnpj, STATES } from '#core';
import { isoTime } from '../clock.js';

const present = ({ changeSeq, ...company }) => ({
  ...company,
  consultAfterCapture: Boolean(company.consultAfterCapture),
  receiveAutomatically: Boolean(company.receiveAutomatically),
});

export const companyRoutes = [
  {
    method: 'get',
    path: '/companies',
    access: 'user',
    summary: "The user's companies",
    async handle({ db, user }) {
      const rows = await db
        .selectFrom('memberships')
        .innerJoin('companies', 'companies.id', 'memberships.companyId')
        .selectAll('companies')
        .select('role')
        .where('userId', '=', user.id)
        .execute();
      return { items: rows.map(present) };
    },
  },
  {
    method: 'post',
    path: '/companies',
    access: 'user',
    summary: 'Add a company, as its admin',
    status: 201,
    body: z.object({
      name: z.string().trim().min(1).max(120),
      cnpj: z.string().transform(cleanCnpj).refine(isCnpj, 'invalid_cnpj'),
      uf: z.enum(STATES),
    }),
    async handle({ db, clock, user, body }) {
      const company = await db
        .insertInto('companies')
        .values({ id: randomUUID(), ...body, createdAt: isoTime(clock) })
        .returningAll()
        .executeTakeFirstOrThrow();
      await db
        .insertInto('memberships')
        .values({ userId: user.id, companyId: company.id, role: 'admin' })
        .execute();
      return present({ ...company, role: 'admin' });
    },
  },
];
