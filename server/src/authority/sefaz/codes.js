import { EVENT_RESULT_CODES, VERDICT_CODES } from '#core';

// What each cStat means to us. NF-e and CT-e reuse numbers, so each has its own table.
// A code that no table lists is a plain refusal.

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, step) => first + step);

const table = meanings =>
  new Map(Object.entries(meanings).flatMap(([meaning, codes]) => codes.map(c => [c, meaning])));

/** An unclassified fault, which may have struck after the request took effect. */
export const UNCLASSIFIED = 999;

/** A lot was processed. Each event's own result is inside it. */
export const LOT_PROCESSED = 128;

const EVERYWHERE = {
  // 286 and 296: Sefaz could not reach a revocation list (NT 2020.001, 6.3.4 and 6.3.6).
  unreachable: [108, 109, 286, 296, UNCLASSIFIED],
  certificate_refused: [...range(280, 285), ...range(290, 295)],
};

// With 124 only the contingency notice (EPEC) exists so far.
const VERDICTS = { ...EVERYWHERE, ...VERDICT_CODES, undecided: [124] };
const LOTS = { ...EVERYWHERE, empty: [137], found: [138], past_the_end: [589] };
const RESULTS = { ...EVERYWHERE, ...EVENT_RESULT_CODES };

const MEANINGS = {
  nfe: {
    consult: table({
      ...VERDICTS,
      not_found: [217, 561, 562, 613],
      too_old: [526],
      blocked: [656],
    }),
    distribution: table({
      ...LOTS,
      empty: [137, 217],
      too_old: [632],
      not_a_party: [640],
      own_issue: [641],
      cancelled: [653],
      denied: [654],
      blocked: [656],
    }),
    event: table({
      ...RESULTS,
      duplicate: [573],
      not_a_party: [575],
      too_late: [596],
      void: [650, 651],
      concluded: [655],
      blocked: [656],
    }),
  },
  cte: {
    consult: table({ ...VERDICTS, not_found: [216, 217, 600], too_old: [731], blocked: [678] }),
    distribution: table({ ...LOTS, blocked: [656, 678] }),
    event: table({
      ...RESULTS,
      not_found: [216, 217, 600],
      void: [205, 218],
      duplicate: [631],
      replaced: [664],
      blocked: [678],
      not_tomador: [755],
      too_late: [787],
    }),
  },
};

export const meaningOf = (family, purpose, cStat) =>
  MEANINGS[family][purpose].get(Number(cStat)) ?? 'refused';
