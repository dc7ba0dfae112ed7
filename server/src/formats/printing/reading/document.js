import { Refusal } from '#core';
import { child, parseXml } from '../../xml/tree.js';
import { authorityMoment, joined, moment, named } from '../values.js';
import { readCoupon } from './coupon.js';
import { readInvoice } from './invoice.js';
import { NOBODY, readParty, texts } from './nodes.js';
import { readTransport } from './transport.js';

const READERS = new Map([
  ['infNFe', readInvoice],
  ['infCte', readTransport],
  ['infCFe', readCoupon],
]);

const CONTINGENCIES = {
  2: 'FORMULÁRIO DE SEGURANÇA (FS)',
  4: 'EPEC',
  5: 'FORMULÁRIO DE SEGURANÇA (FS-DA)',
  6: 'SVC-AN',
  7: 'SVC-RS',
  8: 'SVC-SP',
  9: 'OFF-LINE',
};

const AUTHORIZED = ['100', '120', '150'];
const EPEC_REGISTERED = ['124', '136'];
const DENIED = ['110', '301', '302', '303'];

/** The most bytes that a QR holds at level M. */
const QR_CAPACITY = 2331;

/** The document's own element, under whatever wrappers, with its parent and grandparent. */
function locate(node, parent, wrapper) {
  if (READERS.has(node.name) && child(node, 'ide')) return { info: node, parent, wrapper };
  for (const each of node.children) {
    const found = locate(each, node, parent);
    if (found) return found;
  }
  return null;
}

/** The XML's own protocol, if it is for this key, else the one that a consultation gave. */
function readAuthorization(wrapper, key, marks) {
  if (marks.check === 'mismatch') return { isMismatch: true };
  const own =
    wrapper?.children
      .map(each => texts(each, 'infProt'))
      .find(each => (each.chNFe ?? each.chCTe) === key && each.nProt) ?? {};
  const held = { protocol: own.nProt, authorizedAt: moment(own.dhRecbto) };
  if (AUTHORIZED.includes(own.cStat)) return held;
  if (marks.protocol) {
    return { protocol: marks.protocol, authorizedAt: authorityMoment(marks.authorizedAt) };
  }
  if (EPEC_REGISTERED.includes(own.cStat)) return { ...held, isEpecProtocol: true };
  return { isDenied: DENIED.includes(own.cStat) };
}

/** The plain object that a form is drawn from. Amounts stay decimal strings throughout. */
export function readDocument(xml, marks) {
  const { info, parent, wrapper } = locate(parseXml(xml)) ?? {};
  const key = /[0-9]{6}[0-9A-Z]{38}$/.exec(info?.attributes.Id?.trim().toUpperCase())?.[0];
  if (!key || info.attributes.chCanc) throw new Refusal('xml_without_form');
  const ide = texts(info, 'ide');
  const model = {
    infNFe: ide.mod === '65' ? '65' : '55',
    infCte: ide.mod === '67' ? '67' : '57',
    infCFe: '59',
  }[info.name];
  if (ide.mod && ide.mod !== model) throw new Refusal('xml_without_form');
  const content = READERS.get(info.name)(info, parent, key);
  if (Buffer.byteLength(content.qr ?? '') > QR_CAPACITY) throw new Refusal('xml_unprintable');
  return {
    key,
    model,
    series: ide.serie ?? '',
    issuer: readParty(child(info, 'emit')) ?? NOBODY,
    isTest: ide.tpAmb === '2',
    emissionType: ide.tpEmis,
    contingency: CONTINGENCIES[Number(ide.tpEmis)],
    contingencyNote: joined(
      '. ',
      named('Entrada em contingência', moment(ide.dhCont)),
      named('Justificativa', ide.xJust),
    ),
    ...readAuthorization(wrapper, key, marks),
    ...content,
  };
}
