// Core's flags as conditions on a row of `documents`; a property test holds the two together.
// Each has a partial index, which serves only a query that repeats its condition to the letter.
// So these are frozen with this migration: a later one that changes a flag brings its own
// conditions and makes those indexes again, and the list's filters then import that one's.

const NOT_VOID = `coalesce("verdict", '') not in ('cancelled', 'denied')`;
const NOT_PURCHASES = `('adjustment', 'return', 'credit', 'debit', 'entry')`;
const AWAITS_CONCLUSION = `"model" = '55' and "verdict" = 'authorized'
  and "manifestation" in ('none', 'aware') and "notAParty" = 0 and "addressedElsewhere" = 0
  and "concludedElsewhere" = 0`;

/** `deadline_near` also needs its window of `authorizedAt`, which moves with the clock. */
export const FLAG_CONDITIONS = {
  cancelled_by_file: `"cancelledByFile" = 1 and ${NOT_VOID}`,
  cancelled_after_arrival: `"verdict" = 'cancelled'
    and ("arrivedAt" is not null or "manifestation" = 'confirmed')`,
  differs: `"xmlCheck" = 'mismatch'`,
  other_recipient: `"notAParty" + "addressedElsewhere" > 0`,
  deadline_near: AWAITS_CONCLUSION,
  not_arrived: `${AWAITS_CONCLUSION} and "arrivedAt" is null
    and coalesce("purpose", '') not in ${NOT_PURCHASES}`,
  no_xml: `"xmlFileId" is null
    and coalesce("verdict", '') not in ('cancelled', 'denied', 'not_found')`,
  corrected: `"correctedAt" is not null`,
  not_a_purchase: `"purpose" in ${NOT_PURCHASES}`,
};
