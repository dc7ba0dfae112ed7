import fc from 'fast-check';
import { composeKey, createScanStream, pickKeys, readScan } from '../index.js';

const [a, b] = [1, 2].map(number => composeKey({ number }));
const coupon = composeKey({ model: '59', series: 900004019, number: 24 });
const PIX = '00020126360014br.gov.bcb.pix0114+551199999999952040000530398658026304ABCD';
const halvesOf = key => [key.slice(0, 22), key.slice(22)];

const summaryOf = ({ key, suggestions, lookalike, code }) =>
  key ?? (suggestions ? `ask ${suggestions[0].characters}` : (lookalike ?? code));

/** Plays scenes of `[texts in view, milliseconds]` at ten frames a second; gives what was told. */
function play(...scenes) {
  const stream = createScanStream();
  const told = [];
  let now = 0;
  for (const [texts, duration] of scenes) {
    for (const end = now + duration; now < end; now += 100) {
      told.push(...[texts].flat().map(text => stream.see(text, now)));
    }
  }
  return told.filter(Boolean).map(scan => (scan.quiet ? scan : summaryOf(scan)));
}

test('a sheet that lingers is told once, even when poor light hides it for a while', () => {
  expect(play([a, 60_000], [[], 2500], [a, 5000])).toEqual([a]);
});

test('two sheets that take turns in view are told once each', () => {
  const turns = Array.from({ length: 40 }, (_, turn) => [turn % 2 ? b : a, turn < 2 ? 300 : 1500]);
  expect(play(...turns)).toEqual([a, b]);
});

test('a sheet that comes back is told again', () => {
  expect(play([a, 1000], [[], 3500], [a, 1000])).toEqual([a, a]);
  expect(play([a, 1500], [b, 1500], [a, 1000])).toEqual([a, b, a]);
});

test('a new key is told on its first frame, whatever came before', () => {
  const sight = fc.oneof(
    fc.nat(30).map(number => composeKey({ number })),
    fc.constantFrom(PIX, '123456', ...halvesOf(coupon)),
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(sight, fc.nat(2000))), sightings => {
      const stream = createScanStream();
      const known = new Set();
      let now = 0;
      for (const [text, pause] of sightings) {
        const told = stream.see(text, (now += pause));
        if (text.length === 44 && !known.has(text)) expect(told.key).toBe(text);
        known.add(text);
      }
    }),
    { seed: 3 },
  );
});

test('a poor frame before the key is passed over in silence', () => {
  const misread = a.slice(0, 43) + ((Number(a[43]) + 1) % 10);
  const luckyMisread = composeKey({ number: 1, issuerCnpj: '11222333000100' });
  expect(play(['123456', 500], [misread, 100], [luckyMisread, 100], [a, 500])).toEqual([a]);
  expect(play([misread, 5000], [luckyMisread, 200])).toEqual(['invalid_check_digit', luckyMisread]);
});

test('a Pix code is named once, but not when it shares the sheet with a key', () => {
  expect(play([a, 1000], [PIX, 9000], [b, 100])).toEqual([a, 'pix_code', b]);
  expect(play([[PIX, a], 9000])).toEqual([a]);
});

test('a QR code adds its total to the barcode beside it without a second buzz', () => {
  const qr = `${coupon}|20270105195048|1.50||c2ln`;
  expect(play([coupon, 300], [[coupon, qr], 3000])).toEqual([
    coupon,
    expect.objectContaining({ quiet: true, totalCents: 150 }),
  ]);
});

test('the halves of a CF-e are joined when seen together, and asked about when seen in turn', () => {
  const [head, tail] = halvesOf(coupon);
  expect(play([[head, tail], 9000])).toEqual([coupon]);
  expect(play([tail, 1000], [[], 2000], [head, 2000])).toEqual(['partial_key', `ask ${coupon}`]);
  const turns = Array.from({ length: 20 }, (_, turn) => [turn % 2 ? head : tail, 200]);
  expect(play(...turns)).toEqual([coupon]);
});

test('a stray first half that fits the next coupon’s second is not taken for its partner', () => {
  const [stray, tail, head] = [
    '3526120872321800018659',
    '0006478650022226543210',
    '3526122411889600017659',
  ];
  expect(readScan(stray + tail).ok).toBe(true);
  expect(play([stray, 1000], [[tail, head], 2000])).toEqual(['partial_key', head + tail]);
  expect(play([stray, 1000], [tail, 1000], [head, 1000])).toEqual([
    'partial_key',
    `ask ${stray}${tail}`,
    `ask ${head}${tail}`,
  ]);
  expect(play([[stray, tail, head], 3000]).filter(told => /^\d/.test(told))).toEqual([]);
  expect(pickKeys([stray, tail, head])).toMatchObject({ code: 'unconfirmed_halves' });
});

test('a half of one coupon is never joined to a half of the next', () => {
  for (let number = 1; number < 60; number++) {
    for (const issuerCnpj of ['11222333000181', '08723218000186']) {
      const next = composeKey({ model: '59', issuerCnpj, number });
      const told = play([halvesOf(coupon), 1000], [halvesOf(next).reverse(), 1000]);
      expect(told).toEqual([coupon, next]);
    }
  }
});

test('a handheld scanner gets an answer every time', () => {
  const stream = createScanStream();
  const texts = [a, a, '123', ...halvesOf(coupon).reverse()];
  const answers = texts.map((text, at) => stream.enter(text, at * 500));
  expect(answers.map(summaryOf)).toEqual([a, a, 'invalid_length', 'partial_key', `ask ${coupon}`]);
});

test('a forgotten key is news again', () => {
  const stream = createScanStream();
  stream.see(a, 0);
  stream.forget(a);
  expect(stream.see(a, 100).key).toBe(a);
});
