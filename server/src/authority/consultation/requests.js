import { checkConsult, cnpjRoot, EVENT_KINDS, isVoid, Refusal } from '#core';
import { passed, requireCertificate } from '../certificates/store.js';
import { priorityOf, requestJob, showProgress } from '../jobs/answers.js';
import { opaqueName } from '../jobs/pacing.js';
import { enqueue } from '../jobs/queue.js';
import { lockCompany } from '../../accounts/members/memberships.js';
import { authorizersToAsk } from '../sefaz/addresses.js';
import { familyOf } from '../sefaz/services.js';

/** Consultations are counted by certificate, which a head office shares with its branches. */
export const consultScope = (services, company, { model }, ...more) =>
  opaqueName(services, cnpjRoot(company.cnpj), 'consult', familyOf(model), ...more);

export const distributionScope = (services, company, family, ...more) =>
  opaqueName(services, company.cnpj, 'distribution', family, ...more);

/** Queues a consultation in the caller's transaction and gives the document's row. */
export async function requestConsult(call, company, document, priority = priorityOf(call)) {
  passed(checkConsult(document));
  await lockCompany(call.db, company.id);
  await requireCertificate(call, company);
  await requestJob(call, {
    kind: 'consult',
    companyId: company.id,
    documentId: document.id,
    subject: document.id,
    lane: consultScope(call, company, document, authorizersToAsk(document.accessKey)[0]),
    priority,
  });
  return showProgress(call.db, document.id);
}

/** "Consult after capture". A capture never fails for want of a certificate. */
export async function afterCapture(call, company, document) {
  if (!company.consultAfterCapture) return document;
  return requestConsult(call, company, document, 0).catch(error => {
    if (error instanceof Refusal) return document;
    throw error;
  });
}

/** Whether a manifestation has made the authority release the NF-e's XML (NT 2014.002). */
export const isXmlReleased = ({ manifestation }) =>
  [...EVENT_KINDS.values()].some(
    ({ effect, releasesXml }) => releasesXml && effect.manifestation === manifestation,
  );

/** Whether one of the hour's few fetches could bring anything that the company lacks. */
export async function lacksContent(db, document) {
  const { model, verdict, xmlCheck, issuerName, notAParty } = document;
  if (model !== '55' || notAParty || xmlCheck === 'verified') return false;
  if (isVoid(verdict)) return false;
  const served = await db
    .selectFrom('documentFiles')
    .select('fileId')
    .where(eb => eb.and({ documentId: document.id, kind: 'xml' }))
    .where('origin', '<>', 'imported')
    .executeTakeFirst();
  return !served && (isXmlReleased(document) || !issuerName || xmlCheck === 'mismatch');
}

/** From inside a job: queues the fetch of the document's summary or XML, as urgent as that job. */
export async function requestContent(step, document) {
  const { db, company, job } = step;
  if (!(await lacksContent(db, document))) return;
  await enqueue(step, {
    kind: 'fetch',
    companyId: company.id,
    documentId: document.id,
    subject: document.id,
    lane: distributionScope(step, company, 'nfe'),
    priority: job.priority,
  });
}
