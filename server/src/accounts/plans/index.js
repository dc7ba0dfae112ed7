import { cleanEmail, Refusal } from '#core';
import { PLANS } from '../../base/plans.js';

export { PLANS };

const NAMES = Object.keys(PLANS);

const planNamed = name => ({ name, ...PLANS[name] });

export const planOfUser = ({ settings }, user) => planNamed(user.plan ?? settings.DEFAULT_PLAN);

/** Plans belong to accounts. A company has the largest plan among its admins. */
export async function planOfCompany(call, companyId) {
  const admins = await call.db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('plan')
    .where(eb => eb.and({ companyId, role: 'admin' }))
    .execute();
  const held = admins.map(admin => planOfUser(call, admin).name);
  return planNamed(NAMES.findLast(name => held.includes(name)));
}

export async function assignPlan(db, email, plan) {
  if (!NAMES.includes(plan)) throw new Refusal('unknown_plan', { plans: NAMES.join(', ') });
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ plan })
    .where('email', '=', cleanEmail(email))
    .executeTakeFirst();
  if (!numUpdatedRows) throw new Refusal('unknown_account');
  return planNamed(plan);
}
