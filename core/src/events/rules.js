import { EVENT_CODES, EVENT_KINDS } from './codes.js';
import { checkJustification } from './justification.js';
import { brasiliaDay } from './prerequisites.js';

const DAY_MS = 86_400_000;

export const isEventOnItsWay = ({ state }) => state === 'queued' || state === 'sending';

function manifestationObstacle({ model, manifestation }, code, waiting) {
  if (model !== '55') return 'manifestation_nfe_only';
  if (manifestation !== 'none' && manifestation !== 'aware') return 'manifestation_concluded';
  if (code === EVENT_CODES.aware && manifestation === 'aware') return 'event_already_registered';
  const settles = other => other === code || EVENT_KINDS.get(other)?.conclusive;
  return waiting.some(settles) ? 'event_on_its_way' : null;
}

function disagreementObstacle({ model, disputed }, code, waiting) {
  if (model !== '57' && model !== '67') return 'disagreement_cte_only';
  if (disputed) return 'event_already_registered';
  return waiting.includes(code) ? 'event_on_its_way' : null;
}

/** Why the event cannot be asked for, as an error code, or null. Deadlines are the authority's call. */
function obstacleTo(document, code) {
  if (!EVENT_KINDS.has(code)) return 'event_unknown';
  const waiting = (document.events ?? []).filter(isEventOnItsWay).map(event => event.code);
  const obstacle = code === EVENT_CODES.disagreement ? disagreementObstacle : manifestationObstacle;
  const voided = ['cancelled', 'denied'].includes(document.verdict ?? document.status);
  return obstacle(document, code, waiting) ?? (voided ? 'event_on_void_document' : null);
}

/** The codes of the events that the document can still take. */
export const offeredEvents = document =>
  [...EVENT_KINDS.keys()].filter(code => !obstacleTo(document, code));

/** `{ ok: true, justification }` with the text to send or null, or `{ ok: false, code }`. */
export function checkEvent(document, { code, justification }) {
  const obstacle = obstacleTo(document, code);
  if (obstacle) return { ok: false, code: obstacle };
  return EVENT_KINDS.get(code).justified
    ? checkJustification(justification)
    : { ok: true, justification: null };
}

/** The last day for the event as an ISO date, or null until the authorization time is known. */
export const eventDeadline = ({ authorizedAt }, code) =>
  authorizedAt ? brasiliaDay(Date.parse(authorizedAt) + EVENT_KINDS.get(code).days * DAY_MS) : null;

/** Whether the authority or the XML says that the document is somebody else's. */
export function isAddressedElsewhere({ model, recipientCnpj, notAParty, details }, { cnpj }) {
  if (!recipientCnpj) return Boolean(notAParty);
  // A CT-e rightly reaches the company whose goods it carries, whoever pays the freight.
  const isFreightParty = model === '57' && details?.parties.some(party => party.taxId === cnpj);
  return recipientCnpj !== cnpj && !isFreightParty;
}
