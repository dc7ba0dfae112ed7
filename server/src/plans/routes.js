import { isoTime } from '../clock.js';
import { openInvitations } from '../members/invitations.js';
import { membershipsOf, membersOf } from '../members/memberships.js';
import { planOfCompany } from './index.js';

const BRASILIA_OFFSET_MS = -3 * 3_600_000;

async function capturedThisMonth({ db, clock }, companyId) {
  const month = isoTime(clock, BRASILIA_OFFSET_MS).slice(0, 7);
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
