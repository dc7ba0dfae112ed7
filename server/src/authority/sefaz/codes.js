// What each cStat means to us. NF-e and CT-e reuse numbers, so each has its own table.
// A code that no table lists is a plain refusal.

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, step) => first + step);

const table = meanings =>
  new Map(Object.entries(meanings).flatMap(([meaning, codes]) => codes.map(c => [c, meaning])));

const EVERYWHERE = { unreachable: [108, 109, 999], certificate_refused: range(280, 286) };

const VERDICTS = {
  authorized: [100, 120, 150],
  cancelled: [101, 151, 155],
  denied: [110, 301, 302, 303],
  // Only the contingency notice (EPEC) exists so far.
  undecided: [124],
};

const LOTS = { ...EVERYWHERE, empty: [137], found: [138], past_the_end: [589] };

const MEANINGS = {
  nfe: {
    consult: table({
      ...EVERYWHERE,
      ...VERDICTS,
      not_found: [217, 561, 562, 613],
      too_old: [526],
      blocked: [656],
    }),
    distribution: table({
      ...LOTS,
      empty: [137, 217],
      not_a_party: [640],
      cancelled: [653],
      denied: [654],
      blocked: [656],
    }),
    event: table({ ...EVERYWHERE, registered: [135, 136, 155], duplicate: [573], blocked: [656] }),
  },
  cte: {
    consult: table({
      ...EVERYWHERE,
      ...VERDICTS,
      not_found: [216, 217, 600],
      too_old: [731],
      blocked: [678],
    }),
    distribution: table({ ...LOTS, blocked: [656, 678] }),
    event: table({ ...EVERYWHERE, registered: [134, 135, 136], duplicate: [631], blocked: [678] }),
  },
};

export const meaningOf = (family, purpose, cStat) =>
  MEANINGS[family][purpose].get(Number(cStat)) ?? 'refused';
