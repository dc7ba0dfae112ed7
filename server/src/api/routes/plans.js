import { brasiliaDay } from '#core';
import { openInvitations } from '../../accounts/members/invitations.js';
import { membershipsOf, membersOf } from '../../accounts/members/memberships.js';
import { planOfCompany } from '../../accounts/plans/index.js';

async function capturedThisMonth({ db, clock }, companyId) {
  const month = brasiliaDay(clock.now()).slice(0, 7);
  const { count } = await db
    .selectFrom('documents')
    .select(eb => eb.fn.countAll().as('count'))
    .where('companyId', '=', companyId)
    .where('createdAt', '>=', `${month}-01T03:00:00.000Z`)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}

export const planRoutes = [
  {
    method: 'get',
    path: '/companies/:companyId/plan',
    access: 'member',
    summary: "The company's plan, its limits and how much of each is used",
    async handle(call) {
      const { db, company, user } = call;
      const { name, ...limits } = await planOfCompany(call, company.id);
      const seats = [await membersOf(db, company.id), await openInvitations(call, company.id)];
      const usage = {
        companies: (await membershipsOf(db, user.id)).filter(({ role }) => role === 'admin').length,
        members: seats.flat().length,
        documentsPerMonth: await capturedThisMonth(call, company.id),
      };
      return { name, limits, usage };
    },
  },
];
