import fc from 'fast-check';
import { capturedDocument, composeKey } from '../index.js';
import {
  arrivalsLackedBy,
  branchesToOffer,
  checkedItems,
  checkOf,
  checksLackedBy,
  formatQuantity,
  gtinOf,
  itemsForCode,
  listDeliveries,
  objectionTo,
  readQuantity,
  reviewDelivery,
  tickersOf,
  trueTime,
  withArrival,
  withCheck,
  withMove,
} from './index.js';

const SEEDED = { seed: 15, numRuns: 150 };
const minute = n => new Date(Date.UTC(2027, 0, 10, 9, n)).toISOString();
const applied = (rule, document, changes) =>
  changes.reduce((each, change) => ({ ...each, ...rule(each, change) }), document);

const note = (number, fields, model = '55') => ({
  ...capturedDocument({ accessKey: composeKey({ number, model }), source: 'barcode' }),
  verdict: 'authorized',
  totalCents: 100,
  ...fields,
});

describe('a typed quantity', () => {
  test.each([
    ['2', 2],
    ['2,5', 2.5],
    ['2.5', 2.5],
    [' ,25 ', 0.25],
    ['0.500', 0.5],
    ['1,500', 1.5],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['1.000.000', 1_000_000],
  ])('%s is %d', (typed, quantity) => expect(readQuantity(typed)).toEqual({ ok: true, quantity }));

  test.each(['', '0', '-1', 'dois', '1,2,3', '1e3', '0,00001', '.'])('"%s" is refused', typed =>
    expect(readQuantity(typed).code).toBe('quantity_invalid'),
  );

  test('that could be a thousand times off is asked about', () =>
    expect(readQuantity('1.500')).toMatchObject({ ok: false, whole: '1500', decimal: '1,5' }));

  test('is shown without the noise of binary fractions', () =>
    expect([0.3 - 0.1, 1234.5, 20].map(formatQuantity)).toEqual(['0,2', '1.234,5', '20']));
});

describe("a product's code", () => {
  const items = [
    { code: 'A', gtin: '7891000100103' },
    { code: 'B', gtin: '7891000100103' },
    { code: 'C', gtin: null, taxedGtin: '036000291452' },
  ];

  test.each([
    ['7891000100103', [1, 2]],
    ['17891000100100', [1, 2]],
    [']C1010789100010010310LOTE7', [1, 2]],
    ['0036000291452', [3]],
    ['C', [3]],
    ['7891000100104', []],
    ['4006381333931', []],
  ])('%s names the items %j', (code, numbers) =>
    expect(itemsForCode(items, code)).toEqual(numbers),
  );

  test('of zeros is no GTIN', () => expect(gtinOf('00000000')).toBeNull());
});

describe("a device's time", () => {
  const now = Date.parse(minute(30));
  const read = times => trueTime(times, now, { issueMonth: '2027-01' });

  test.each([
    ['a right clock', { at: minute(1), sentAt: minute(29) }, minute(1), false],
    ['a clock an hour ahead', { at: minute(61), sentAt: minute(90) }, minute(1), true],
    [
      'a clock put right since',
      { at: '2001-01-01T00:00:00Z', sentAt: minute(30) },
      minute(30),
      true,
    ],
    [
      'a clock gone wrong since',
      { at: minute(1), sentAt: '2001-01-01T00:00:00Z' },
      minute(1),
      false,
    ],
  ])('by %s', (_, times, at, clockWasOff) => expect(read(times)).toEqual({ at, clockWasOff }));
});

describe('merging', () => {
  const person = fc.constantFrom('ana', 'bia');
  const arrivals = fc.uniqueArray(
    fc.record({
      at: fc.nat(50).map(minute),
      by: person,
      deliveryId: fc.constantFrom(undefined, 'a', 'b'),
    }),
    { selector: each => each.at, maxLength: 6 },
  );
  const changes = fc.array(
    fc.record({
      at: fc.nat(50).map(minute),
      by: person,
      right: fc.array(fc.integer({ min: 1, max: 9 })),
      unticked: fc.array(fc.integer({ min: 1, max: 9 }), { maxLength: 2 }),
      remarks: fc.array(fc.record({ id: fc.uuid(), item: fc.integer({ min: 1, max: 9 }) }), {
        maxLength: 1,
      }),
    }),
    { maxLength: 6 },
  );
  const arrivalOf = ({ arrivedAt, arrivedBy, dock }) => [
    arrivedAt,
    arrivedBy,
    new Set(dock?.deliveries),
  ];

  test('arrivals end the same in any order, and can be sent again after a restore', () =>
    fc.assert(
      fc.property(arrivals, fc.nat(6), (all, kept) => {
        const held = applied(withArrival, {}, all);
        expect(arrivalOf(applied(withArrival, {}, all.toReversed()))).toEqual(arrivalOf(held));
        const restored = applied(withArrival, {}, all.slice(0, kept));
        const mended = applied(withArrival, restored, arrivalsLackedBy(restored, held));
        expect(arrivalOf(mended)).toEqual(arrivalOf(held));
        expect(arrivalsLackedBy(mended, held)).toEqual([]);
      }),
      SEEDED,
    ));

  test('a check that was lost comes back whole', () =>
    fc.assert(
      fc.property(changes, all => {
        const held = applied(withCheck, {}, all);
        const mended = applied(withCheck, {}, checksLackedBy(undefined, held));
        expect(tickersOf(checkOf(mended))).toEqual(tickersOf(checkOf(held)));
        expect(checkOf(mended).remarks).toEqual(checkOf(held).remarks);
        expect(checksLackedBy(mended, held)).toEqual([]);
      }),
      SEEDED,
    ));

  test("a tick never hides a colleague's remark", () => {
    const document = applied(withCheck, {}, [
      { at: minute(1), by: 'ana', remarks: [{ id: 'r', item: 2 }] },
      { at: minute(2), by: 'bia', right: [1, 2] },
      { at: minute(3), by: 'bia', unticked: [1, 2] },
    ]);
    expect([...checkedItems(checkOf(document))]).toEqual([2]);
  });
});

describe('a load', () => {
  const santos = { id: 's', cnpj: '45723174000382' };
  const branches = copy => [{ company: santos, copy }];

  test.each([
    [{}, undefined],
    [{ verdict: null }, undefined],
    [{ verdict: 'cancelled', status: 'error' }, 'cancelled'],
    [{ cancelledByFile: true }, 'cancelled_by_file'],
    [{ xmlCheck: 'mismatch' }, 'differs'],
    [{ verdict: 'not_found' }, 'not_found'],
    [{ manifestation: 'unknown' }, 'unknown'],
  ])('with %j meets the objection %s', (fields, code) =>
    expect(objectionTo(note(1, fields))?.code).toBe(code),
  );

  test("learns from a branch's copy whose note it is, and that it is cancelled", () => {
    const stray = note(1, { verdict: null });
    const fed = note(1, { source: 'feed' });
    expect(objectionTo(stray, branches(fed))).toEqual({ code: 'other_recipient', branch: santos });
    expect(objectionTo(stray, branches(note(1)))).toBeNull();
    expect(objectionTo(stray, branches({ ...fed, verdict: 'cancelled' })).code).toBe('cancelled');
    expect(objectionTo(note(1, { recipientCnpj: 'ours' }), branches(fed))).toBeNull();
  });

  test('offers Move only where the note may belong', () => {
    const offered = fields => branchesToOffer(note(1, fields), branches());
    expect(offered({ addressedElsewhere: true, recipientCnpj: santos.cnpj })).toEqual([santos]);
    expect(offered({ addressedElsewhere: true, recipientCnpj: '11444777000161' })).toEqual([]);
    expect(offered({ notAParty: true })).toEqual([santos]);
    expect(offered({})).toEqual([]);
  });

  test('puts each document in one group, and sums only what is sound', () => {
    const cited = [1, 7, 8].map(number => composeKey({ number }));
    const earlier = note(8, { arrivedAt: minute(0) });
    const load = [
      note(1),
      note(2, { verdict: 'cancelled' }),
      note(3, { arrivedAt: minute(0) }),
      note(4, { verdict: null, totalCents: null }),
      note(5, withMove({}, { at: minute(9), companyId: 's' })),
      note(6, { details: { citedKeys: [...cited, composeKey({ number: 9, model: '57' })] } }, '57'),
    ].map((each, i) => applied(withArrival, each, [{ at: minute(i + 1), deliveryId: 'd' }]));
    const [delivery] = listDeliveries([...load, earlier]);
    const review = reviewDelivery(delivery, {
      documentOf: key => [...load, earlier].find(each => each.accessKey === key),
      branchesFor: () => [],
    });

    const numbers = group => review[group].map(({ document }) => document.number);
    expect(['inOrder', 'problems', 'repeats', 'unverified', 'moved'].map(numbers)).toEqual([
      [1, 6],
      [2],
      [3],
      [4],
      [5],
    ]);
    expect(review.missing.map(each => each.accessKey)).toEqual([cited[1]]);
    expect(review).toMatchObject({ count: 5, totalCents: 300, leftOut: 1, unpriced: 1 });
  });
});
