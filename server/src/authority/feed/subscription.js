import { Refusal } from '#core';
import { requireCertificate } from '../certificates/store.js';
import { distributionScope } from '../consultation/requests.js';
import { requestJob } from '../jobs/answers.js';
import { adminsOf } from '../../accounts/members/memberships.js';
import { feedStoppedMessage } from './messages.js';

const FAMILIES = ['nfe', 'cte'];

/** A CNPJ has one sequence at the authority, so its place in it outlives any one account. */
const cursorId = (services, company, family) => distributionScope(services, company, family, 'nsu');

export async function readCursor(step, family) {
  const row = await step.db
    .selectFrom('feedCursors')
    .select('nsu')
    .where('id', '=', cursorId(step, step.company, family))
    .executeTakeFirst();
  return row?.nsu ?? 0;
}

export const saveCursor = (step, family, nsu) =>
  step.db
    .insertInto('feedCursors')
    .values({ id: cursorId(step, step.company, family), nsu })
    .onConflict(conflict => conflict.column('id').doUpdateSet({ nsu }))
    .execute();

/** For when the last company with this CNPJ is deleted. */
export const forgetCursors = (services, company) =>
  services.db
    .deleteFrom('feedCursors')
    .where(
      'id',
      'in',
      FAMILIES.map(family => cursorId(services, company, family)),
    )
    .execute();

/** Only an account whose certificate the authority has accepted can keep another from the feed. */
export async function isHeldElsewhere(db, company) {
  const holder = await db
    .selectFrom('companies')
    .innerJoin('certificates', 'certificates.companyId', 'companies.id')
    .select('companies.id')
    .where(eb => eb.and({ cnpj: company.cnpj, receiveAutomatically: 1 }))
    .where('companies.id', '<>', company.id)
    .where('acceptedAt', 'is not', null)
    .executeTakeFirst();
  return Boolean(holder);
}

const setReceiving = (db, company, fields) =>
  db.updateTable('companies').set(fields).where('id', '=', company.id).execute();

export async function startFeed(call, company) {
  await requireCertificate(call, company);
  if (await isHeldElsewhere(call.db, company)) throw new Refusal('feed_held_elsewhere');
  await setReceiving(call.db, company, { receiveAutomatically: 1, feedNotice: null });
  for (const family of FAMILIES) {
    const lane = distributionScope(call, company, family);
    await requestJob(call, { kind: 'feed', companyId: company.id, subject: family, lane });
  }
}

/** Its jobs end at their next turn, so that a lot which is on its way is still filed. */
export const stopFeed = (db, company, feedNotice = null) =>
  setReceiving(db, company, { receiveAutomatically: 0, feedNotice });

/** From inside a job: turns the feed off, and tells the admins why. `notice` is an error code. */
export async function suspendFeed({ db, company, mailer, afterCommit }, notice) {
  if (!company.receiveAutomatically) return;
  await stopFeed(db, company, notice);
  for (const { email } of await adminsOf(db, company.id)) {
    const message = { to: email, companyId: company.id, ...feedStoppedMessage(company, notice) };
    afterCommit.push(() => mailer.inBackground(() => mailer.send(message)));
  }
}
