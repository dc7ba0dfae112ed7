import { isRegisteredCode, parseCents, Refusal, verdictOfCode } from '#core';
import { child, outermost, parseXml } from '../xml/tree.js';
import { readCoupon } from './coupon.js';
import { readInvoice } from './invoice.js';
import { dayOf, NOBODY, readParty, texts } from './nodes.js';
import { readTransport } from './transport.js';

const READERS = new Map([
  ['infNFe', readInvoice],
  ['infCte', readTransport],
  ['infCFe', readCoupon],
]);

const EPEC_ONLY = '124';

/** The signed part of a document. A CT-e's "infNFe" is a citation, and has no "ide". */
export const isContent = node => READERS.has(node.name) && Boolean(child(node, 'ide'));

/** The signed part of each document in a tree. A coupon that cancels another is an event. */
export const contentsOf = root =>
  outermost(root, isContent).filter(content => !content.attributes.chCanc);

export const keyIn = (text = '') =>
  text
    .trim()
    .toUpperCase()
    .replace(/^[A-Z]+/, '');

/** The protocol that the file itself gives for this key. */
function readAuthorization(scope, key) {
  const found = outermost(scope, node => node.name === 'infProt' || READERS.has(node.name))
    .map(node => texts(node))
    .find(each => (each.chNFe ?? each.chCTe) === key && each.nProt);
  if (!found) return null;
  // In a protocol's place, a registered event is the contingency notice (EPEC).
  const isNotice = found.cStat === EPEC_ONLY || isRegisteredCode(found.cStat);
  const verdict = verdictOfCode(found.cStat) ?? (isNotice ? 'undecided' : null);
  return { protocol: found.nProt, at: found.dhRecbto, verdict };
}

/**
 * The document whose signed part is `info`, with its protocol from anywhere in `scope`. Amounts are
 * cents or exact decimal strings, times are ISO with the file's own offset, and groups of taxes
 * keep the layout's field names.
 */
export function modelOf(info, scope) {
  const key = /[0-9]{6}[0-9A-Z]{38}$/.exec(keyIn(info.attributes.Id))?.[0];
  const ide = texts(info, 'ide');
  const model = {
    infNFe: ide.mod === '65' ? '65' : '55',
    infCte: ide.mod === '67' ? '67' : '57',
    infCFe: '59',
  }[info.name];
  if (!key || (ide.mod && ide.mod !== model)) throw new Refusal('xml_without_form');
  const own = READERS.get(info.name)(info, key);
  return {
    key,
    model,
    series: ide.serie ?? '',
    nature: ide.natOp ?? '',
    purpose: 'normal',
    issuer: readParty(child(info, 'emit')) ?? NOBODY,
    issueDate: dayOf(own.issuedAt),
    totalCents: parseCents(own.total),
    isTest: ide.tpAmb === '2',
    emissionType: ide.tpEmis,
    contingencyAt: ide.dhCont,
    contingencyReason: ide.xJust,
    authorization: readAuthorization(scope, key),
    ...own,
  };
}

/** The model of an XML that holds one document. */
export function readDocument(bytes) {
  const root = parseXml(bytes);
  const [info] = contentsOf(root);
  if (!info) throw new Refusal('xml_without_form');
  return modelOf(info, root);
}
