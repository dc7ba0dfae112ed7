// The reply codes (cStat) that stand in stored files as well as in the authority's replies.

export const VERDICT_CODES = {
  authorized: [100, 120, 150],
  cancelled: [101, 151, 155],
  denied: [110, 301, 302, 303],
};

/** The verdict that a protocol's code gives, or undefined. */
export const verdictOfCode = cStat =>
  Object.keys(VERDICT_CODES).find(verdict => VERDICT_CODES[verdict].includes(Number(cStat)));

/** An event's results. `unlinked` is registered, though the authority does not hold the document. */
export const EVENT_RESULT_CODES = { registered: [134, 135, 155], unlinked: [136] };

/** Whether an event stands, or a cancellation from before events existed (2013). */
export const isRegisteredCode = cStat =>
  [...Object.values(EVENT_RESULT_CODES), VERDICT_CODES.cancelled].flat().includes(Number(cStat));
