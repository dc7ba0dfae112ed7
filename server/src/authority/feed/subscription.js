import { Refusal } from '#core';
import { isoTime } from '../../base/clock.js';
import { requireCertificate } from '../certificates/store.js';
import { liftOrder } from '../events/standingOrder.js';
import { requestJob } from '../jobs/answers.js';
import { distributionScope } from '../jobs/scopes.js';
import { mailAfterStep } from '../notices/mail.js';
import { FAMILIES } from '../sefaz/services.js';
import { changeFeed, FEED_NAMES, feedOf, feedsOf, HEALTHY } from './health.js';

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
    .where('erasedAt', 'is', null)
    .where('acceptedAt', 'is not', null)
    .executeTakeFirst();
  return Boolean(holder);
}

const setReceiving = (db, company, receiveAutomatically, feedNotice = null) =>
  db
    .updateTable('companies')
    .set({ receiveAutomatically, feedNotice })
    .where('id', '=', company.id)
    .execute();

/** Turns the feed on, or resumes a family that was stopped. */
export async function startFeed(call, company) {
  const { db, clock } = call;
  await requireCertificate(call, company);
  if (await isHeldElsewhere(db, company)) throw new Refusal('feed_held_elsewhere');
  await setReceiving(db, company, 1);
  for (const family of FAMILIES) {
    const feed = await feedOf({ ...call, company }, family);
    if (feed.stoppedAt || !company.receiveAutomatically) {
      await changeFeed(db, feed, { ...HEALTHY, startedAt: isoTime(clock), stoppedAt: null });
    }
    const lane = distributionScope(call, company, family);
    await requestJob(call, { kind: 'feed', companyId: company.id, subject: family, lane });
  }
}

/** Its jobs end at their next turn, so that a lot which is on its way is still filed. */
export async function stopFeed(db, company) {
  await setReceiving(db, company, 0);
  await liftOrder(db, company);
  await db
    .updateTable('feeds')
    .set({ ...HEALTHY, stoppedAt: null })
    .where('companyId', '=', company.id)
    .execute();
}

/** From inside a job: stops these families and tells the admins why. `problem` is an error code. */
export async function suspendFeed(step, families, problem) {
  const { db, clock, company } = step;
  if (!company.receiveAutomatically) return;
  for (const family of families) {
    const stopped = { problem, down: 1, stoppedAt: isoTime(clock) };
    await changeFeed(db, await feedOf(step, family), stopped);
  }
  const stopped = (await feedsOf(db, company.id)).filter(feed => feed.stoppedAt);
  if (stopped.length === FAMILIES.length) await setReceiving(db, company, 0, problem);
  const name = families.map(family => FEED_NAMES[family]).join(' / ');
  mailAfterStep(step, 'feedStopped', { name, problem });
}
