import { checkKey, isVoid, keyFields, Refusal } from '#core';
import { isoTime } from '../../base/clock.js';
import { captureDocument, changeDocument, findDocument } from '../../documents/records/records.js';
import { attachXml, refreshContent } from '../../documents/files/attach.js';

// Only what is in this file sets a status, and only from the authority's own words.

export const isVerdict = meaning =>
  isVoid(meaning) || ['authorized', 'not_found'].includes(meaning);

/** A verdict never goes back: lots arrive late, and authorizers forget old documents. */
function prevailing(known, told) {
  if (isVoid(known)) return known;
  return known === 'authorized' && told === 'not_found' ? known : told;
}

export async function recordVerdict({ db, clock }, document, told, answer = {}) {
  const verdict = prevailing(document.verdict, told);
  const { protocol, authorizedAt, digest, message = null } = answer;
  const changed = await changeDocument(db, document, {
    status: verdict,
    verdict,
    authorityCode: verdict === 'not_found' ? 'unknown_to_authority' : null,
    ...(verdict === told && { verdictAt: isoTime(clock), authorityMessage: message }),
    protocol: protocol ?? document.protocol,
    authorizedAt: authorizedAt ?? document.authorizedAt,
    authorityDigest: digest ?? document.authorityDigest,
  });
  const mustCompare = changed.xmlFileId && changed.authorityDigest !== document.authorityDigest;
  return mustCompare ? refreshContent(db, changed) : changed;
}

/** Shows `error`, keeping the last verdict and its time. */
export const recordFailure = ({ db }, document, code, message) =>
  changeDocument(db, document, { status: 'error', authorityCode: code, authorityMessage: message });

/** Keeps an XML that came from the authority. Gives nothing if it is of a kind we do not hold. */
export async function keepXml(step, bytes, { digest } = {}) {
  // What the sandbox invents has no digest, and must not displace an imported file.
  const origin = step.settings.AUTHORITY === 'sandbox' && !digest ? 'sandbox' : 'authority';
  try {
    const kept = await attachXml(step, {
      companyId: step.company.id,
      bytes,
      origin,
      source: 'feed',
    });
    return kept.document;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    step.log.warn({ code: error.code }, 'an XML from the authority was left out');
    return undefined;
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
const announcesDocument = ({ kind, accessKey, bytes, cancels }, company) =>
  kind !== 'event' || ((bytes || cancels) && keyFields(accessKey).issuerCnpj !== company.cnpj);

/** Files one distributed item, under a new document if nobody has captured its key. */
export async function receiveItem(step, item) {
  const { db, company } = step;
  const { accessKey } = item;
  if (!accessKey || !checkKey(accessKey).ok) return;
  let document = await findDocument(db, company.id, accessKey);
  if (!document) {
    if (!announcesDocument(item, company)) return;
    ({ document } = await captureDocument(step, {
      companyId: company.id,
      accessKey,
      source: 'feed',
    }));
  }
  const verdict = item.cancels ? 'cancelled' : item.verdict;
  if (isVerdict(verdict)) document = await recordVerdict(step, document, verdict, item);
  if (item.facts) await changeDocument(db, document, summaryFields(document, item));
  if (item.bytes) await keepXml(step, item.bytes, item);
}
