import { changeDocument } from '../../documents/records/records.js';
import { lockCompany } from '../../accounts/members/memberships.js';
import { showProgress } from './answers.js';

export async function withdrawEvent(db, document, id) {
  await db.deleteFrom('events').where('id', '=', id).execute();
  await changeDocument(db, document);
}

/** An event that has left may be registered whether or not we heard back. */
async function mayTakeEffect(db, { kind, subject, tries, lease }) {
  if (kind !== 'event') return tries > 0 && lease;
  const event = await db
    .selectFrom('events')
    .select('inDoubt')
    .where('id', '=', subject)
    .executeTakeFirst();
  return event?.inDoubt;
}

/**
 * Withdraws the job that the request with this Idempotency-Key queued. False if it has been sent;
 * true also if the request never arrived.
 */
export async function cancelRequest(call, { kind, operationId, neverArrived }) {
  const { db, company, document } = call;
  await lockCompany(db, company.id);
  const job = await db
    .selectFrom('jobs')
    .selectAll()
    .where(eb => eb.and({ documentId: document.id, kind, operationId }))
    .executeTakeFirst();
  if (!job) return neverArrived;

  if (await mayTakeEffect(db, job)) return false;
  if (kind === 'event') await withdrawEvent(db, document, job.subject);
  await db.deleteFrom('jobs').where('id', '=', job.id).execute();
  await showProgress(db, document.id);
  return true;
}
