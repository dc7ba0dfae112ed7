import { hasFlag } from '../documents/standing.js';
import { EVENT_CODES, EVENT_KINDS } from '../events/codes.js';
import { eventsReleasingXml, isEventOnItsWay } from '../events/rules.js';

function isXmlReleased({ manifestation, events = [] }) {
  const isAsking = event => isEventOnItsWay(event) && EVENT_KINDS.get(event.code)?.releasesXml;
  return (manifestation !== 'none' && manifestation !== 'unknown') || events.some(isAsking);
}

function stepForInvoice(document, now) {
  const codes = eventsReleasingXml(document, now);
  if (codes.length) return codes.includes(EVENT_CODES.aware) ? 'aware' : 'conclude';
  return isXmlReleased(document) ? 'coming' : 'import';
}

/**
 * The one thing that brings a document nearer to its full form and XML, or null when it has both or
 * nothing can: consult, aware, conclude (a conclusive event), receive (turn on the feed), import, or
 * coming (the authority has been asked already).
 */
export function nextStepOf(document, company, now = Date.now()) {
  const { model, verdict, pdfKind, hasXml } = document;
  if (pdfKind === 'full' || document.deletedAt || verdict === 'denied') return null;
  if (hasFlag(document, 'other_recipient')) return null;
  if (!verdict && model !== '59') return 'consult';
  if (hasXml) return pdfKind ? 'import' : null;
  if (verdict !== 'authorized' || document.notServed || model === '65') return 'import';
  if (model === '55') return stepForInvoice(document, now);
  if (company.receiveAutomatically) return 'coming';
  return company.role === 'admin' ? 'receive' : 'import';
}
