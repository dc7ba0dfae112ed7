import { X509Certificate } from 'node:crypto';
import { SignedXml } from 'xml-crypto';
import { cnpjRoot } from '#core';
import { hasExpired, holderOf } from '../certificates.js';
import { ALGORITHMS, protocolNumber } from '../protocols.js';
import { MINUTE } from '../time.js';
import { at, findAll, hasShape, NAMESPACES, valueAt } from '../xml.js';

export const CLOCK_TOLERANCE = 5 * MINUTE;
export const REPEATED_REJECTIONS = 20;

const EVENT_TIME = /^20\d\d-\d\d-\d\dT\d\d:\d\d:\d\d[+-](0\d|1[0-2]):00$/;

/** The fields that NF-e and CT-e events share, or null when they break the schema. */
export function readEvent(event, shape, keyName) {
  const info = at(event, 'infEvento');
  const time = valueAt(info, 'dhEvento');
  const sequence = valueAt(info, 'nSeqEvento');
  const isValid =
    hasShape(event, 'infEvento Signature') &&
    hasShape(info, shape) &&
    EVENT_TIME.test(time) &&
    /^[1-9]\d{0,2}$/.test(sequence) &&
    /^\d{6}$/.test(valueAt(info, 'tpEvento')) &&
    /^[A-Z0-9]{44}$/.test(valueAt(info, keyName));
  if (!isValid) return null;
  return {
    node: event,
    id: info.getAttribute('Id'),
    organ: valueAt(info, 'cOrgao'),
    environment: valueAt(info, 'tpAmb'),
    author: valueAt(info, 'CNPJ'),
    key: valueAt(info, keyName),
    time: Date.parse(time),
    type: valueAt(info, 'tpEvento'),
    sequence: Number(sequence),
    version: valueAt(info, 'verEvento'),
    detail: at(info, 'detEvento'),
  };
}

export const expectedId = ({ type, key, sequence }, width) =>
  `ID${type}${key}${String(sequence).padStart(width, '0')}`;

export const isJustification = text => /^[!-ÿ][ -ÿ]{13,253}[!-ÿ]$/.test(text ?? '');

function signerOf(signature) {
  try {
    const [leaf] = findAll(signature, 'X509Certificate');
    return new X509Certificate(Buffer.from(leaf.textContent, 'base64'));
  } catch {
    return null;
  }
}

function isIntact(node, signature, signer) {
  const checker = new SignedXml({ publicCert: signer.toString() });
  try {
    checker.loadSignature(signature.toString());
    // An event is signed on its own, outside the namespaces of the envelope.
    return checker.checkSignature(node.toString());
  } catch {
    return false;
  }
}

/** The rejection that an event's signature earns, or undefined. */
export function signatureRejection({ node, id, author }, now) {
  const signature = at(node, 'Signature');
  const algorithms = findAll(signature, '*').flatMap(each => each.getAttribute('Algorithm') || []);
  const isStandard =
    signature.namespaceURI === NAMESPACES.signature &&
    algorithms.join() === ALGORITHMS.join() &&
    at(signature, 'SignedInfo/Reference')?.getAttribute('URI') === `#${id}` &&
    hasShape(at(signature, 'KeyInfo/X509Data'), 'X509Certificate');
  if (!isStandard) return 298;
  const signer = signerOf(signature);
  if (!signer) return 290;
  if (hasExpired(signer, now)) return 291;
  if (!holderOf(signer)) return 292;
  if (!isIntact(node, signature, signer)) return 297;
  return cnpjRoot(holderOf(signer)) === cnpjRoot(author) ? undefined : 213;
}

export const eventsOf = (memory, author, key) => memory.get(author, `events/${key}`) ?? [];

export const sameEvent = (memory, { author, key, type, sequence }) =>
  eventsOf(memory, author, key).find(each => each.type === type && each.sequence === sequence);

/** Records an event and gives its protocol number. */
export function register({ memory, now }, { id, organ, author, key, type, sequence }) {
  const nProt = protocolNumber(organ, now, author + id);
  const events = [...eventsOf(memory, author, key), { type, sequence, nProt, at: now }];
  memory.set(author, `events/${key}`, events);
  return nProt;
}
