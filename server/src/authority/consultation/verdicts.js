import { checkKey, hasFlag, isVoid, keyFields, Refusal } from '#core';
import { isoTime } from '../../base/clock.js';
import { captureDocument, changeDocument, findDocument } from '../../documents/records/records.js';
import { attachXml, refreshContent } from '../../documents/files/attach.js';
import { mailAfterStep } from '../notices/mail.js';
import { linkEvents } from './declarations.js';

// Only what is in this file sets a status, and only from the authority's own words.

export const isVerdict = meaning =>
  isVoid(meaning) || ['authorized', 'not_found'].includes(meaning);

/** A verdict never goes back: lots arrive late, and authorizers forget old documents. */
function prevailing(known, told) {
  if (isVoid(known)) return known;
  return known === 'authorized' && told === 'not_found' ? known : told;
}

/** What an answer that `told` a verdict writes on the document. */
export function verdictFields(clock, document, told, answer) {
  const verdict = prevailing(document.verdict, told);
  const { protocol, authorizedAt, cancelledAt, digest, message = null } = answer;
  return {
    status: verdict,
    verdict,
    authorityCode: verdict === 'not_found' ? 'unknown_to_authority' : null,
    ...(verdict === told && { verdictAt: isoTime(clock), authorityMessage: message }),
    protocol: protocol ?? document.protocol,
    authorizedAt: authorizedAt ?? document.authorizedAt,
    cancelledAt: document.cancelledAt ?? cancelledAt ?? null,
    authorityDigest: digest ?? document.authorityDigest,
  };
}

/** `more` are other fields that the same answer gives. */
export async function recordVerdict(step, document, told, answer, more) {
  const { db, clock } = step;
  const fields = verdictFields(clock, document, told, answer);
  const changed = await changeDocument(db, document, { ...more, ...fields });
  const isNews = fields.verdict !== document.verdict && !document.deletedAt;
  if (isNews && hasFlag(changed, 'cancelled_after_arrival'))
    mailAfterStep(step, 'cancellation', changed);
  const mustCompare =
    changed.xmlFileId &&
    (changed.authorityDigest !== document.authorityDigest ||
      changed.protocol !== document.protocol);
  return mustCompare ? refreshContent(db, changed) : changed;
}

/** Shows `error`, keeping the last verdict and its time. */
export const recordFailure = ({ db }, document, code, message) =>
  changeDocument(db, document, { status: 'error', authorityCode: code, authorityMessage: message });

export const clearFailure = (db, document) =>
  changeDocument(db, document, {
    status: document.verdict ?? 'pending',
    authorityCode: document.verdict === 'not_found' ? 'unknown_to_authority' : null,
    authorityMessage: null,
  });

/** Keeps an XML that came from the authority. False if it could not be read. */
export async function keepXml(step, bytes, { digest } = {}) {
  // What the sandbox invents has no digest, and must not displace an imported file.
  const origin = step.settings.AUTHORITY === 'sandbox' && !digest ? 'sandbox' : 'authority';
  try {
    await attachXml(step, {
      companyId: step.company.id,
      bytes,
      origin,
      source: 'feed',
    });
    return true;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    step.log.warn({ code: error.code }, 'an XML from the authority could not be read');
    return false;
  }
}

function summaryFields(document, { facts, digest }) {
  const overrules = digest && document.xmlCheck !== 'verified';
  const fields = Object.entries(facts).filter(
    ([name, value]) => value !== null && (overrules || document[name] === null),
  );
  return Object.fromEntries(fields);
}

/**
 * The feed also tells of road passages, and of what customers declare on the company's own sales.
 * Neither is a document that it received.
 */
const announcesDocument = ({ kind, accessKey, bytes, verdict }, company) =>
  kind !== 'event' || ((bytes || verdict) && keyFields(accessKey).issuerCnpj !== company.cnpj);

/**
 * Files one distributed item, under a new document if nobody has captured its key. False if it
 * could not be read, and must be kept as it came.
 */
export async function receiveItem(step, item) {
  const { db, clock, company } = step;
  const { accessKey, kind } = item;
  if (!accessKey || !checkKey(accessKey).ok) return false;
  let document = await findDocument(db, company.id, accessKey);
  if (!document) {
    if (!announcesDocument(item, company)) return true;
    const capture = { companyId: company.id, accessKey, source: 'feed' };
    ({ document } = await captureDocument(step, capture));
  }
  const summary = item.facts && {
    ...summaryFields(document, item),
    summarizedAt: isoTime(clock),
  };
  if (isVerdict(item.verdict))
    document = await recordVerdict(step, document, item.verdict, item, summary);
  else if (summary) document = await changeDocument(db, document, summary);
  if (kind !== 'event') await linkEvents(db, document);
  return !item.bytes || keepXml(step, item.bytes, item);
}
