import { EVENT_CODES, EVENT_KINDS } from '../events/codes.js';
import { brasiliaDay } from '../events/prerequisites.js';

// What is known against a document is worked out here and nowhere else. The server stores the facts
// that these tests read, and sends them with the document, so a device reaches the same answer.

const DAY_MS = 86_400_000;
const NEAR_DAYS = 10;
const DEADLINE_DAYS = EVENT_KINDS.get(EVENT_CODES.confirmed).days;

/** An adjustment, return, credit or debit note (finNFe 3 to 6), or the issuer's own entry (tpNF 0). */
export const NOT_PURCHASES = ['adjustment', 'return', 'credit', 'debit', 'entry'];

export const isVoid = verdict => verdict === 'cancelled' || verdict === 'denied';

let lastWindow = {};

/** The times of authorization, `from` inclusive and `before` exclusive, whose deadline is near. */
export function nearDeadlineWindow(now) {
  if (!(now >= lastWindow.midnight && now < lastWindow.midnight + DAY_MS)) {
    const midnight = Date.parse(`${brasiliaDay(now)}T00:00:00-03:00`);
    const daysAgo = days => new Date(midnight - days * DAY_MS).toISOString();
    const [from, before] = [DEADLINE_DAYS, DEADLINE_DAYS - NEAR_DAYS - 1].map(daysAgo);
    lastWindow = { midnight, from, before };
  }
  return lastWindow;
}

/** Whole days until the last one for a conclusive manifestation, which is 0. */
export const daysToManifest = ({ authorizedAt }, now) =>
  DEADLINE_DAYS -
  (Date.parse(brasiliaDay(now)) - Date.parse(brasiliaDay(Date.parse(authorizedAt)))) / DAY_MS;

const isForAnother = ({ notAParty, addressedElsewhere }) => notAParty || addressedElsewhere;

/** Only its recipient can manifest a note, so another CNPJ's is never the company's to conclude. */
const awaitsConclusion = document =>
  document.model === '55' &&
  document.verdict === 'authorized' &&
  (document.manifestation === 'none' || document.manifestation === 'aware') &&
  !document.concludedElsewhere &&
  !isForAnother(document);

function isDeadlineNear(document, now) {
  const { from, before } = nearDeadlineWindow(now);
  const { authorizedAt } = document;
  return awaitsConclusion(document) && authorizedAt >= from && authorizedAt < before;
}

/** Worst first. A `quiet` flag is for filters and the detail, and stays off cards and forms. */
const RULES = {
  cancelled_by_file: {
    weight: 'red',
    holds: ({ cancelledByFile, verdict }) => cancelledByFile && !isVoid(verdict),
  },
  cancelled_after_arrival: {
    weight: 'red',
    holds: ({ verdict, arrivedAt, manifestation }) =>
      verdict === 'cancelled' && (arrivedAt || manifestation === 'confirmed'),
  },
  differs: { weight: 'red', holds: ({ xmlCheck }) => xmlCheck === 'mismatch' },
  other_recipient: { weight: 'red', holds: isForAnother },
  deadline_near: { weight: 'amber', holds: isDeadlineNear },
  not_arrived: {
    weight: 'amber',
    quiet: true,
    holds: document =>
      awaitsConclusion(document) &&
      !document.arrivedAt &&
      !NOT_PURCHASES.includes(document.purpose),
  },
  no_xml: {
    weight: 'amber',
    quiet: true,
    holds: ({ hasXml, xmlFileId, verdict }) =>
      !hasXml && !xmlFileId && !isVoid(verdict) && verdict !== 'not_found',
  },
  corrected: { weight: 'blue', holds: ({ correctedAt }) => correctedAt },
  not_a_purchase: { weight: 'blue', holds: ({ purpose }) => NOT_PURCHASES.includes(purpose) },
};

export const FLAGS = Object.keys(RULES);

export const weightOf = flag => RULES[flag].weight;

export const RED_FLAGS = FLAGS.filter(flag => RULES[flag].weight === 'red');

/** `document` is the API's or the server's row, and `now` is in milliseconds. */
export const hasFlag = (document, flag, now) => Boolean(RULES[flag].holds(document, now));

export const flagsOf = (document, now) => FLAGS.filter(flag => hasFlag(document, flag, now));

/**
 * Everything to be said against a document, worst first, as `{ code, weight, quiet }`: a verdict of
 * cancelled or denied, which outlasts a later status of error, and then its flags.
 */
export function standingOf(document, now) {
  const voided = isVoid(document.verdict) ? [{ code: document.verdict, weight: 'red' }] : [];
  const flags = flagsOf(document, now).map(code => ({ ...RULES[code], code }));
  return [...voided, ...flags].map(({ code, weight, quiet = false }) => ({ code, weight, quiet }));
}

const UNSUMMED_FLAGS = [...RED_FLAGS, 'not_a_purchase'];

/** Why a sum leaves the document out (cancelled, denied, a red flag or not_a_purchase), or null. */
export function leftOutOfSums(document) {
  if (isVoid(document.verdict)) return document.verdict;
  return UNSUMMED_FLAGS.find(flag => hasFlag(document, flag)) ?? null;
}

/** Cancelled, denied or red-flagged: goods that should not be taken without a second look. */
export const isRed = document =>
  isVoid(document.verdict) || RED_FLAGS.some(flag => hasFlag(document, flag));
