import { isCnpj } from '#core';
import { abuseGuard } from '../limits.js';
import { ENVIRONMENT, outcome } from '../reasons.js';
import { deliver, findDocument, keyRejection, noteInterest } from '../registry.js';
import { DAY, stamp } from '../time.js';
import { elementsOf, hasShape, NAMESPACES, valueAt } from '../xml.js';
import * as events from './events.js';

// NT 2020.001 v1.60.
const AWARENESS = '210210';
const UNKNOWN_OPERATION = '210220';
const NOT_PERFORMED = '210240';
const TYPES = {
  [AWARENESS]: { name: 'Ciencia da Operacao', shape: '', days: 10, releases: true },
  210200: { name: 'Confirmacao da Operacao', shape: '', days: 90, releases: true },
  [UNKNOWN_OPERATION]: { name: 'Desconhecimento da Operacao', shape: 'xJust?', days: 90 },
  [NOT_PERFORMED]: { name: 'Operacao nao Realizada', shape: 'xJust?', days: 90, releases: true },
};
const CORRECTION_DAYS = 30;
const LOT_SIZE = 20;
const NATIONAL = '91';
const SHAPE = 'cOrgao tpAmb CNPJ chNFe dhEvento tpEvento nSeqEvento verEvento detEvento';

export const releasesXml = (memory, cnpj, key) =>
  events.eventsOf(memory, cnpj, key).some(({ type }) => TYPES[type].releases);

function formRejection(event) {
  const type = TYPES[event.type];
  const justification = valueAt(event.detail, 'xJust');
  if (!type) return 491;
  if (event.version !== '1.00') return 492;
  const isValidDetail =
    event.detail.getAttribute('versao') === '1.00' &&
    hasShape(event.detail, `descEvento ${type.shape}`) &&
    valueAt(event.detail, 'descEvento') === type.name &&
    (justification === null || events.isJustification(justification));
  if (!isValidDetail) return 493;
  if (event.environment !== '2') return 252;
  if (event.organ !== NATIONAL) return 250;
  if (!isCnpj(event.author)) return 489;
  if (event.id !== events.expectedId(event, 2)) return 572;
  if (event.type === NOT_PERFORMED && justification === null) return 595;
  return keyRejection(event.key, 'nfe', ['55']);
}

function historyRejection({ memory, now }, event) {
  const earlier = events.eventsOf(memory, event.author, event.key);
  if (events.sameEvent(memory, event)) return 573;
  const next = earlier.filter(({ type }) => type === event.type).length + 1;
  if (event.sequence > Math.min(next, event.type === AWARENESS ? 1 : 2)) return 594;
  if (event.time > now + events.CLOCK_TOLERANCE) return 578;
  const isConcluded = earlier.some(({ type }) => type !== AWARENESS);
  return event.type === AWARENESS && isConcluded ? 655 : undefined;
}

function documentRejection({ memory, now }, event, document) {
  if (document.recipient !== event.author) return 575;
  if (document.cancelledAt || document.denied) {
    if (event.type === AWARENESS) return 650;
    if (event.type === UNKNOWN_OPERATION) return 651;
  }
  if (document.invented) return undefined;
  if (event.time < document.issuedAt - events.CLOCK_TOLERANCE) return 577;
  if (event.time < document.authorizedAt - events.CLOCK_TOLERANCE) return 579;
  const first = events.eventsOf(memory, event.author, event.key).find(e => e.type !== AWARENESS);
  const isLate =
    now > document.authorizedAt + TYPES[event.type].days * DAY ||
    now > first?.at + CORRECTION_DAYS * DAY;
  return isLate ? 596 : undefined;
}

function judge(request, event) {
  const guard = abuseGuard(request, request.holder, 'manifestation');
  if (guard.isBlocked()) return { cStat: 656 };
  const malformed = formRejection(event) ?? events.signatureRejection(event, request.now);
  const document = malformed ? null : findDocument(request, event.key, event.author);
  const rejection =
    malformed ??
    historyRejection(request, event) ??
    (document && documentRejection(request, event, document));
  if (rejection) {
    const isAbuse = guard.overuses(`${event.id}/${rejection}`, events.REPEATED_REJECTIONS);
    return { cStat: isAbuse ? 656 : rejection };
  }
  return accept(request, event, document);
}

/** Registers a manifestation that has passed every rule. */
export function accept(request, event, document) {
  const nProt = events.register(request, event);
  if (!document) return { cStat: 136, nProt };
  noteInterest(request, event.author, document);
  if (TYPES[event.type].releases && !document.cancelledAt && !document.denied) {
    deliver(request, event.author, document, 'full');
  }
  return { cStat: 135, nProt };
}

function reply({ payload, now }, cStat, results = []) {
  const retEvento = results.map(({ event, cStat, nProt }) => ({
    $: { versao: '1.00' },
    infEvento: {
      ...ENVIRONMENT,
      cOrgao: NATIONAL,
      ...outcome('nfe', cStat),
      chNFe: event.key,
      tpEvento: event.type,
      xEvento: TYPES[event.type]?.name,
      nSeqEvento: event.sequence,
      dhRegEvento: stamp(now),
      nProt,
    },
  }));
  const retEnvEvento = {
    $: { xmlns: NAMESPACES.nfe, versao: '1.00' },
    idLote: /^\d{1,15}$/.exec(valueAt(payload, 'idLote'))?.[0] ?? 0,
    ...ENVIRONMENT,
    cOrgao: NATIONAL,
    ...outcome('nfe', cStat),
    retEvento,
  };
  return { cStat: results[0]?.cStat ?? cStat, content: { retEnvEvento } };
}

function readLot(payload) {
  if (!hasShape(payload, 'idLote evento+') || !/^\d{1,15}$/.test(valueAt(payload, 'idLote'))) {
    return null;
  }
  const lot = elementsOf(payload)
    .slice(1)
    .map(node => node.getAttribute('versao') === '1.00' && events.readEvent(node, SHAPE, 'chNFe'));
  return lot.length <= LOT_SIZE && lot.every(Boolean) ? lot : null;
}

function answerEach(request, decide) {
  const results = readLot(request.payload)?.map(event => ({ event, ...decide(event) }));
  return results ? reply(request, 128, results) : reply(request, 225);
}

const WHOLE_LOT = [108, 109, 225, 280, 281, 282, 284, 286, 402, 404, 588, 656, 999];

export const manifestation = {
  answer: request => answerEach(request, event => judge(request, event)),
  refuse: (request, cStat) =>
    WHOLE_LOT.includes(cStat) ? reply(request, cStat) : answerEach(request, () => ({ cStat })),
};
