import { EVENT_CODES, EVENT_KINDS, Refusal, whyNotOffered } from '#core';
import { isoTime } from '../../base/clock.js';
import { documentById, requestJob } from '../jobs/answers.js';
import { DAY } from '../jobs/pacing.js';
import { conclude, inStep } from '../jobs/step.js';
import { queueEvent, withEvents } from './requests.js';

// "Register awareness automatically": an admin's order to declare awareness of what the feed brings.

const AWARE = EVENT_CODES.aware;
const AT_A_TIME = 10;

/** The order does not insist on what the authority refused, only on what never reached it. */
const wasJudged = ({ code, authorityCode }) =>
  code === AWARE && !/^(certificate_|authority_unreachable)/.test(authorityCode);

/** From inside a job: queues awareness of an NF-e that the feed announced, if the order stands. */
export async function obeyOrder(step, held) {
  const { db, clock, company } = step;
  if (!company.awareAutomatically || held.verdict !== 'authorized' || held.deletedAt) return;
  const document = await withEvents(db, held);
  if (whyNotOffered(document, AWARE, clock.now()) || document.events.some(wasJudged)) return;
  await queueEvent(step, company, document, {
    code: AWARE,
    origin: 'standing_order',
    createdBy: company.awarenessOrderedBy,
  });
}

export const requestCatchUp = (call, { id }) =>
  requestJob(call, { kind: 'awareness', companyId: id, subject: id, lane: `awareness/${id}` });

/** The job that applies the order to notes which the feed brought earlier and are still in time. */
export async function catchUpOnAwareness(services, job) {
  const { db, clock, turns } = services;
  const notes = await db
    .selectFrom('documents')
    .select('id')
    .where(eb => eb.and({ companyId: job.companyId, source: 'feed', manifestation: 'none' }))
    .where('summarizedAt', 'is not', null)
    .where('authorizedAt', '>=', isoTime(clock, -(EVENT_KINDS.get(AWARE).days + 1) * DAY))
    .execute();
  while (notes.length && !services.jobs.stopping.aborted) {
    const some = notes.splice(0, AT_A_TIME);
    await turns.take(job.companyId, () =>
      inStep(services, job, async step => {
        for (const { id } of some) await obeyOrder(step, await documentById(step.db, id));
      }),
    );
  }
  await inStep(services, job, step => conclude(step, notes.length ? { at: clock.now() } : null));
}

const setOrder = (db, company, awareAutomatically, awarenessOrderedBy) =>
  db
    .updateTable('companies')
    .set({ awareAutomatically, awarenessOrderedBy })
    .where('id', '=', company.id)
    .execute();

export async function giveOrder(call, company) {
  if (!company.receiveAutomatically) throw new Refusal('feed_off');
  await setOrder(call.db, company, 1, call.user.id);
  await requestCatchUp(call, company);
}

export const liftOrder = (db, company) => setOrder(db, company, 0, null);
