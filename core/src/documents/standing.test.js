import { flagsOf, isRed, leftOutOfSums, standingLabel, standingOf } from './index.js';

const NOW = Date.parse('2027-01-10T12:00:00-03:00');

const routine = {
  model: '55',
  verdict: 'authorized',
  authorizedAt: '2027-01-08T12:00:00.000Z',
  arrivedAt: '2027-01-09T12:00:00.000Z',
  manifestation: 'none',
  hasXml: true,
  xmlCheck: 'verified',
  purpose: null,
};

const flags = facts => flagsOf({ ...routine, ...facts }, NOW);

test.each([
  [{}, []],
  [{ cancelledByFile: true }, ['cancelled_by_file']],
  [{ cancelledByFile: true, verdict: 'cancelled' }, ['cancelled_after_arrival']],
  [{ verdict: 'cancelled', arrivedAt: null }, []],
  [
    { verdict: 'cancelled', arrivedAt: null, manifestation: 'confirmed' },
    ['cancelled_after_arrival'],
  ],
  [{ xmlCheck: 'mismatch' }, ['differs']],
  [{ notAParty: true, arrivedAt: null }, ['other_recipient']],
  [{ addressedElsewhere: true }, ['other_recipient']],
  [{ arrivedAt: null, manifestation: 'aware' }, ['not_arrived']],
  [{ arrivedAt: null, manifestation: 'unknown' }, []],
  [{ arrivedAt: null, model: '57' }, []],
  [{ arrivedAt: null, purpose: 'return' }, ['not_a_purchase']],
  [{ hasXml: false, verdict: null }, ['no_xml']],
  [{ hasXml: false, verdict: 'not_found' }, []],
  [{ correctedAt: '2027-01-09T12:00:00.000Z', hasXml: false }, ['no_xml', 'corrected']],
])('%j has the flags %j', (facts, expected) => {
  expect(flags(facts)).toEqual(expected);
});

test.each([
  ['2026-10-12T02:59:59.000Z', null],
  ['2026-10-12T03:00:00.000Z', 'Last day to manifest'],
  ['2026-10-13T12:00:00.000Z', '1 day to manifest'],
  ['2026-10-23T02:59:59.000Z', '10 days to manifest'],
  ['2026-10-23T03:00:00.000Z', null],
  [null, null],
])("a note authorized at %s counts its 90 days by Brasília's calendar", (authorizedAt, label) => {
  const document = { ...routine, authorizedAt };
  const [flag] = flagsOf(document, NOW);
  expect(flag ? standingLabel(flag, { document, now: NOW }) : null).toBe(label);
});

test('a cancellation leads the standing even while the status is error', () => {
  const document = { ...routine, status: 'error', verdict: 'cancelled', purpose: 'return' };
  expect(standingOf(document, NOW).map(({ code, weight }) => `${code} ${weight}`)).toEqual([
    'cancelled red',
    'cancelled_after_arrival red',
    'not_a_purchase blue',
  ]);
});

test.each([
  [{}, null, false],
  [{ verdict: 'denied' }, 'denied', true],
  [{ xmlCheck: 'mismatch', purpose: 'return' }, 'differs', true],
  [{ purpose: 'entry' }, 'not_a_purchase', false],
])('sums leave out %j for %s', (facts, reason, red) => {
  const document = { ...routine, ...facts };
  expect([leftOutOfSums(document), isRed(document)]).toEqual([reason, red]);
});

test('Portuguese agrees with the model', () => {
  const label = model => standingLabel('cancelled', { document: { model }, language: 'pt' });
  expect(['55', '65', '57', '59'].map(label)).toEqual([
    'Cancelada',
    'Cancelada',
    'Cancelado',
    'Cancelado',
  ]);
});
