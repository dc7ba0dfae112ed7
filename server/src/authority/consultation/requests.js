import { checkConsult, EVENT_KINDS, isVoid, Refusal } from '#core';
import { lockCompany } from '../../accounts/members/memberships.js';
import { holdsOriginal } from '../../documents/files/choose.js';
import { passed, requireCertificate } from '../certificates/store.js';
import { priorityOf, requestJob, showProgress } from '../jobs/answers.js';
import { enqueue } from '../jobs/queue.js';
import { consultScope, distributionScope } from '../jobs/scopes.js';
import { authorizersToAsk } from '../sefaz/addresses.js';
import { familyOf } from '../sefaz/services.js';
import { unlinkedEventsOf } from './declarations.js';

const jobAbout = ({ id, companyId }) => ({ companyId, documentId: id, subject: id });

const consultationOf = (services, company, document) => ({
  ...jobAbout(document),
  kind: 'consult',
  lane: consultScope(
    services,
    company,
    familyOf(document.model),
    authorizersToAsk(document.accessKey)[0],
  ),
});

/** Queues a consultation in the caller's transaction and gives the document's row. */
export async function requestConsult(call, company, document, priority = priorityOf(call)) {
  passed(checkConsult(document));
  await lockCompany(call.db, company.id);
  await requireCertificate(call, company);
  await requestJob(call, { ...consultationOf(call, company, document), priority });
  return showProgress(call.db, document.id);
}

/** From inside a job whose answer has put the document's status in doubt. */
export const consultNext = (step, document) =>
  enqueue(step, { ...consultationOf(step, step.company, document), priority: step.job.priority });

/** For a consultation that nobody asked for, which fails nothing for want of a certificate. */
export const consultIfPossible = (call, company, document) =>
  requestConsult(call, company, document, 0).catch(error => {
    if (error instanceof Refusal) return document;
    throw error;
  });

/** "Consult after capture". */
export const afterCapture = async (call, company, document) =>
  company.consultAfterCapture ? consultIfPossible(call, company, document) : document;

/** Whether a manifestation has, or may have, made the authority release the XML (NT 2014.002). */
const isXmlReleased = ({ manifestation, concludedElsewhere }) =>
  concludedElsewhere ||
  [...EVENT_KINDS.values()].some(
    ({ effect, releasesXml }) => releasesXml && effect.manifestation === manifestation,
  );

/** Whether one of the hour's few fetches could bring anything that the company lacks. */
export async function lacksContent(db, document) {
  const { model, verdict, notAParty, notServed, summarizedAt, xmlFileId } = document;
  if (model !== '55' || notAParty || notServed || isVoid(verdict)) return false;
  if ((await unlinkedEventsOf(db, document)).length) return true;
  // One look shows whether other software has had it released. With no digest, a file is left be.
  const isWorthALook = !summarizedAt && (!xmlFileId || document.authorityDigest);
  return Boolean(isXmlReleased(document) || isWorthALook) && !(await holdsOriginal(db, document));
}

/** From inside a job: queues the fetch of the document's summary or XML, as urgent as that job. */
export async function requestContent(step, document) {
  const { db, company, job } = step;
  if (!(await lacksContent(db, document))) return;
  await enqueue(step, {
    ...jobAbout(document),
    kind: 'fetch',
    lane: distributionScope(step, company, 'nfe'),
    priority: job.priority,
    // A look that someone asked for starts the retries afresh, and never uses them up.
    tries: 0,
  });
}
