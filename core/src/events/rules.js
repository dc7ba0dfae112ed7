import { EVENT_CODES, EVENT_KINDS } from './codes.js';
import { checkJustification } from './justification.js';
import { brasiliaDay } from './prerequisites.js';

const DAY_MS = 86_400_000;

export const isEventOnItsWay = ({ state }) => state === 'queued' || state === 'sending';

/** Registered under a key that the authority does not hold (136), so it declares nothing yet. */
export const isEventUnlinked = ({ authorityCode }) => authorityCode === 'event_unlinked';

/** Left for the authority with no answer back, so it may be registered. */
export const isEventInDoubt = ({ authorityCode }) => authorityCode === 'event_outcome_unknown';

/** The last day for the event as an ISO date, or null until the authorization time is known. */
export const eventDeadline = ({ authorizedAt }, code) =>
  authorizedAt ? brasiliaDay(Date.parse(authorizedAt) + EVENT_KINDS.get(code).days * DAY_MS) : null;

const isConclusive = code => EVENT_KINDS.get(code)?.conclusive;

function modelObstacle({ model, manifestation, disputed }, code) {
  if (code === EVENT_CODES.disagreement) {
    if (model !== '57' && model !== '67') return 'disagreement_cte_only';
    return disputed ? 'event_already_registered' : null;
  }
  if (model !== '55') return 'manifestation_nfe_only';
  if (manifestation !== 'none' && manifestation !== 'aware') return 'manifestation_concluded';
  return code === EVENT_CODES.aware && manifestation === 'aware'
    ? 'event_already_registered'
    : null;
}

/** Why the event may not be sent, as an error code, or null. */
function obstacleTo(document, code) {
  if (!EVENT_KINDS.has(code)) return 'event_unknown';
  const obstacle = modelObstacle(document, code);
  if (obstacle) return obstacle;
  const settling = (document.events ?? []).filter(e => e.code === code || isConclusive(e.code));
  if (settling.some(isEventOnItsWay)) return 'event_on_its_way';
  if (settling.some(isEventUnlinked)) return 'event_already_registered';
  const isVoided = ['cancelled', 'denied'].includes(document.verdict ?? document.status);
  return isVoided ? 'event_on_void_document' : null;
}

/** Refusals that the same event would only meet again. */
const LASTING_REFUSALS = [
  'event_registered_elsewhere',
  'event_too_late',
  'event_not_tomador',
  'event_document_replaced',
  'event_on_void_document',
];

/** A missed deadline is missed for every event that has no longer. */
const rulesOut = ({ code: refused, authorityCode }, code) =>
  authorityCode === 'event_too_late'
    ? EVENT_KINDS.get(code).days <= EVENT_KINDS.get(refused).days
    : LASTING_REFUSALS.includes(authorityCode) && refused === code;

/** Why sending the event would be in vain, as an error code, or null. */
function futilityOf(document, code, now) {
  if (document.notAParty || document.addressedElsewhere) return 'event_for_another';
  if (document.notServed === 'own_issue') return 'event_on_own_issue';
  if (document.concludedElsewhere) return 'event_concluded_elsewhere';
  const refusal = document.events?.find(event => rulesOut(event, code));
  if (refusal) return refusal.authorityCode;
  // The longer deadlines have changed before, so they are shown and the authority judges them.
  const lastDay = code === EVENT_CODES.aware && eventDeadline(document, code);
  return lastDay && lastDay < brasiliaDay(now) ? 'event_too_late' : null;
}

/** Why the event is not offered on the document, as an error code, or null. */
export const whyNotOffered = (document, code, now = Date.now()) =>
  obstacleTo(document, code) ?? futilityOf(document, code, now);

/** The codes of the events that can still work on the document. */
export const offeredEvents = (document, now = Date.now()) =>
  [...EVENT_KINDS.keys()].filter(code => !whyNotOffered(document, code, now));

/** The offered events that make the authority release an NF-e's XML, the least binding first. */
export const eventsReleasingXml = (document, now = Date.now()) =>
  document.manifestation === 'none' && !document.notServed
    ? offeredEvents(document, now)
        .filter(code => EVENT_KINDS.get(code).releasesXml)
        .sort((a, b) => EVENT_KINDS.get(a).days - EVENT_KINDS.get(b).days)
    : [];

function checked(obstacle, { code, justification }) {
  if (obstacle) return { ok: false, code: obstacle };
  return EVENT_KINDS.get(code).justified
    ? checkJustification(justification)
    : { ok: true, justification: null };
}

/** For a person's choice: `{ ok: true, justification }`, with the text or null, or `{ ok, code }`. */
export const checkEvent = (document, event, now = Date.now()) =>
  checked(whyNotOffered(document, event.code, now), event);

/** The same for the API, which leaves to the authority what is only likely to be refused. */
export const checkEventRequest = (document, event) =>
  checked(obstacleTo(document, event.code), event);
