import { lockCompany } from '../accounts/members/memberships.js';
import { isoTime } from '../base/clock.js';
import { findDocument } from '../documents/records/records.js';
import { clearFailure } from './consultation/verdicts.js';
import { requestCatchUp } from './events/standingOrder.js';
import { HEALTHY } from './feed/health.js';
import { isHeldElsewhere, startFeed } from './feed/subscription.js';

const CERTIFICATE_PROBLEMS = [
  'certificate_missing',
  'certificate_lapsed',
  'certificate_refused',
  'feed_certificate_expired',
];

const isCertificateProblem = column => eb => eb(column, 'in', CERTIFICATE_PROBLEMS);

async function resumeJobs(call, company) {
  const { db, clock } = call;
  await lockCompany(db, company.id);
  // Pacing still holds back whatever must wait.
  await db
    .updateTable('jobs')
    .set({ runAt: isoTime(clock), refusals: 0 })
    .where('companyId', '=', company.id)
    .where(eb => eb('resting', '=', 0).or('documentId', 'is', null))
    .execute();
  await db
    .updateTable('feeds')
    .set({ ...HEALTHY, startedAt: isoTime(clock) })
    .where('companyId', '=', company.id)
    .where(isCertificateProblem('problem'))
    .execute();
  // Release 1.0.0 turned a feed off when its certificate failed.
  const wasTurnedOff = CERTIFICATE_PROBLEMS.includes(company.feedNotice);
  if (wasTurnedOff && !(await isHeldElsewhere(db, company))) await startFeed(call, company);
  if (company.awareAutomatically) await requestCatchUp(call, company);
}

/** After a new certificate: resumes what waited for one, and clears what blamed the old one. */
export async function resumeWithCertificate(call, company) {
  const { db, turns, jobs } = call;
  await db.transaction().execute(db => resumeJobs({ ...call, db }, company));
  jobs.wake();
  const failed = await db
    .selectFrom('documents')
    .select('accessKey')
    .where('companyId', '=', company.id)
    .where(isCertificateProblem('authorityCode'))
    .execute();
  await turns.writeEach(company.id, failed, async (db, { accessKey }) => {
    await lockCompany(db, company.id);
    const document = await findDocument(db, company.id, accessKey);
    if (CERTIFICATE_PROBLEMS.includes(document?.authorityCode)) await clearFailure(db, document);
  });
}
