import { assignPlan } from '../../accounts/plans/index.js';
import { withExistingDatabase } from './database.js';

export async function setPlan(settings, { email, plan }) {
  await withExistingDatabase(settings, db => assignPlan(db, email, plan));
  console.log(`${email} now has the plan "${plan}".`);
}
