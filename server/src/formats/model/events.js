import { CANCELLATION_CODES, isRegisteredCode, verdictOfCode } from '#core';
import { child, descendant, outermost } from '../xml/tree.js';
import { isContent } from './document.js';
import { couponTime, instantOf, plainText, texts } from './nodes.js';

const [CANCELLATION] = CANCELLATION_CODES;

// Until 2013 a cancellation was a request of its own ("infCanc"), and not an event.
const isEventPart = ({ name }) => name === 'infEvento' || name === 'infCanc';

/** Where a file tells a document's state without the event that brought it about. */
const STATES = new Set(['infProt', 'retConsSitNFe', 'retConsSitCTe']);

const keyOf = fields => fields.chNFe || fields.chCTe || fields.chMDFe;

function reasonOf(detail) {
  const stated = ['xJust', 'xCorrecao', 'xObs'].map(name => descendant(detail, name));
  const corrections = outermost(detail, node => node.name === 'infCorrecao')
    .map(node => texts(node))
    .map(each => `${each.campoAlterado}: ${each.valorAlterado}`);
  const text = stated.filter(Boolean).map(plainText).find(Boolean) ?? corrections.join('; ');
  return text.slice(0, 10_000) || null;
}

function readPart(node) {
  const fields = texts(node);
  const code = node.name === 'infCanc' ? CANCELLATION : fields.tpEvento?.slice(0, 6);
  const sequence = Number(fields.nSeqEvento?.slice(0, 3)) >>> 0 || 1;
  return { node, fields, key: keyOf(fields), code, sequence };
}

const identityOf = ({ key, code, sequence }) => `${key} ${code} ${sequence}`;

/** The element that holds an event with its answer, such as "procEventoNFe". */
function holderOf({ node }) {
  const holder = node.parent?.parent;
  return /^proc(Evento|Canc)/.test(holder?.name) ? holder : node.parent;
}

function told(part, { cStat, xMotivo, nProt, dhRegEvento, dhRecbto } = {}) {
  return {
    code: part.code,
    sequence: part.sequence,
    justification: reasonOf(part.node),
    registered: isRegisteredCode(cStat),
    message: xMotivo?.slice(0, 255) || null,
    protocol: nProt?.slice(0, 20) || null,
    at: instantOf(dhRegEvento || dhRecbto || part.fields.dhEvento),
  };
}

/** Each request with its answer, and each answer that came alone. Wrappers vary, so none is assumed. */
function registrations(root) {
  const parts = outermost(root, node => isEventPart(node) || isContent(node))
    .filter(isEventPart)
    .map(readPart);
  const answers = parts.filter(part => part.fields.cStat);
  const byIdentity = new Map(answers.map(part => [identityOf(part), part]));
  const unnamed = new Map(
    answers.filter(part => !part.key || !part.code).map(part => [part.node.parent?.parent, part]),
  );
  const requests = parts.filter(part => !part.fields.cStat && part.key && part.code);
  const asked = new Set(requests.map(identityOf));
  const alone = answers.filter(part => part.key && part.code && !asked.has(identityOf(part)));
  return [...requests, ...alone].map(part => {
    const answer = byIdentity.get(identityOf(part)) ?? unnamed.get(part.node.parent?.parent);
    return { key: part.key, holder: holderOf(part), event: told(part, answer?.fields) };
  });
}

function cancellingStates(node, found = []) {
  const fields = STATES.has(node.name) && texts(node);
  if (fields && keyOf(fields) && verdictOfCode(fields.cStat) === 'cancelled') {
    const event = told({ node, fields, code: CANCELLATION, sequence: 1 }, fields);
    found.push({ key: keyOf(fields), holder: node.name === 'infProt' ? node.parent : node, event });
  } else if (!isContent(node)) for (const each of node.children) cancellingStates(each, found);
  return found;
}

/** A SAT device cancels a coupon with another one, and no authority answers it. */
const couponCancellations = root =>
  outermost(root, isContent)
    .filter(content => content.attributes.chCanc)
    .map(content => ({
      key: content.attributes.chCanc,
      holder: content.parent,
      event: {
        code: CANCELLATION,
        sequence: 1,
        registered: true,
        at: instantOf(couponTime(texts(child(content, 'ide')))),
      },
    }));

/** Every event in a tree, as `{ key, event, holder }`: `holder` is the element that tells it. */
export const eventsIn = root => [
  ...registrations(root),
  ...couponCancellations(root),
  ...cancellingStates(root),
];
