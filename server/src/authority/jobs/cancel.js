import { changeDocument } from '../../documents/records/records.js';
import { lockCompany } from '../../accounts/members/memberships.js';
import { showProgress } from './answers.js';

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

  // An event that has left may be registered whether or not we heard back.
  if (job.tries > 0 && (kind === 'event' || job.lease)) return false;
  if (kind === 'event') {
    await db.deleteFrom('events').where('id', '=', job.subject).execute();
    await changeDocument(db, document);
  }
  await db.deleteFrom('jobs').where('id', '=', job.id).execute();
  await showProgress(db, document.id);
  return true;
}
