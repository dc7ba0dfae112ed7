export const EVENT_CODES = {
  confirmed: '210200',
  aware: '210210',
  unknown: '210220',
  not_performed: '210240',
  disagreement: '610110',
};

/**
 * What a recipient may register, in the order it is offered. `effect` is what acceptance writes on
 * the document, and `days` the deadline from authorization (NT 2020.001 v1.60; CT-e manual 6.5).
 */
export const EVENT_KINDS = new Map([
  [
    EVENT_CODES.confirmed,
    { effect: { manifestation: 'confirmed' }, days: 90, conclusive: true, releasesXml: true },
  ],
  [EVENT_CODES.aware, { effect: { manifestation: 'aware' }, days: 10, releasesXml: true }],
  [EVENT_CODES.unknown, { effect: { manifestation: 'unknown' }, days: 90, conclusive: true }],
  [
    EVENT_CODES.not_performed,
    {
      effect: { manifestation: 'not_performed' },
      days: 90,
      conclusive: true,
      releasesXml: true,
      justified: true,
    },
  ],
  [EVENT_CODES.disagreement, { effect: { disputed: true }, days: 45, justified: true }],
]);

/** The issuer's events that void a document: cancellation, and an NFC-e's replacement. */
export const CANCELLATION_CODES = ['110111', '110112'];
