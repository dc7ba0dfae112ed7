import fc from 'fast-check';
import { barWidths, photographBarcodes, seededRandom } from '../../../testing/barcodePictures.js';
import { composeKey, readBarcodes } from '../index.js';
import { spell, SYMBOL_WIDTHS } from './code128.js';

const KEY = composeKey({ number: 48151623 });
const LETTERED_KEY = composeKey({ number: 42, issuerCnpj: '12ABC34501DE35' });

const read = async (codes, faults) => readBarcodes(await photographBarcodes(codes, faults));

const withChecksum = values => [
  ...values,
  values.reduce((sum, value, i) => sum + value * Math.max(i, 1), 0) % 103,
];

describe('the still reader', () => {
  test.each([0, 7, 33, 45, 90, 128, 180, 251, 300])(
    'reads a key turned by %i degrees',
    async angle => {
      expect(await read([KEY], { angle })).toEqual([KEY]);
    },
  );

  test.each([
    ['at 1.1 pixels a module', { scale: 1.1, angle: 1 }],
    ['from very close', { scale: 7, blur: 0.5, noise: 15 }],
    ['out of focus', { blur: 0.8 }],
    ['in steep perspective', { keystone: 0.35, lean: 0.25, angle: 20 }],
    ['half in deep shade', { shadow: 0.85, noise: 10, blur: 0.3 }],
    ['on bowed paper', { bow: 25, ripple: 0.8 }],
    ['printed with too much ink', { inkGain: 0.5, blur: 0.3 }],
    ['printed with too little ink', { inkGain: -0.5, blur: 0.3 }],
    ['with short bars', { barHeight: 14, angle: 12 }],
    ['with a border in its quiet zone', { quiet: 2.5 }],
  ])('reads a key %s', async (_, faults) => {
    expect(await read([KEY], faults)).toEqual([KEY]);
  });

  test.each([
    LETTERED_KEY,
    'Lower and UPPER case',
    'TAB\tAND\rRETURN',
    'a\tb\tc shifted',
    '1234567',
  ])('reads every code set in %j', async text =>
    expect(await read([text], { angle: 10 })).toEqual([text]),
  );

  test.each([
    ['side by side', {}],
    ['one above the other', { stacked: true, barHeight: 25 }],
  ])('reads both halves of a CF-e printed %s', async (_, layout) => {
    const halves = composeKey({ model: '59', series: 900004019, number: 24 }).match(/.{22}/g);
    expect((await read(halves, { angle: 184, ...layout })).sort()).toEqual([...halves].sort());
  });

  test('reads a barcode that was cropped to its bars', async () => {
    const row = barWidths(KEY).flatMap((width, i) => Array(3 * width).fill(i % 2 ? 255 : 0));
    const data = Uint8Array.from(Array(40).fill(row).flat());
    expect(await readBarcodes({ data, width: row.length, height: 40 })).toEqual([KEY]);
  });

  test('gives nothing for a barcode with a wrong checksum or without its end', async () => {
    const widths = barWidths(KEY);
    const altered = widths.toSpliced(30, 6, ...SYMBOL_WIDTHS[77]);
    expect(await read([altered])).toEqual([]);
    expect(await read([widths.slice(0, -13)])).toEqual([]);
  });

  test('does not trust a text that only one band of the bars gives', async () => {
    const rowOf = widths => [
      ...Array(40).fill(255),
      ...widths.flatMap((width, i) => Array(2 * width).fill(i % 2 ? 255 : 0)),
      ...Array(40).fill(255),
    ];
    const [good, bad] = [barWidths(KEY), barWidths(KEY).toSpliced(30, 6, ...SYMBOL_WIDTHS[77])].map(
      rowOf,
    );
    const withGoodRows = count => {
      const rows = Array.from({ length: 193 }, (_, y) => (y < count ? good : bad));
      return readBarcodes({ data: Uint8Array.from(rows.flat()), width: good.length, height: 193 });
    };
    expect(await withGoodRows(21)).toEqual([]);
    expect(await withGoodRows(96)).toEqual([KEY]);
  });

  test('never gives a wrong text, however poor the picture', async () => {
    const random = seededRandom(7);
    let reads = 0;
    for (let number = 1; number <= 25; number++) {
      const key = composeKey({ number, code: Math.floor(random() * 1e8) });
      const faults = { scale: 0.8 + random(), blur: 0.5 + random() * 0.7, angle: random() * 360 };
      const texts = await read([key], { ...faults, noise: 30, seed: number });
      expect(texts.filter(text => text !== key)).toEqual([]);
      reads += texts.length;
    }
    expect(reads).toBeGreaterThan(0);
  });

  test('answers for any size and any bytes', async () => {
    const size = fc.oneof(fc.integer({ min: -1, max: 4 }), fc.integer({ min: 5, max: 400 }));
    const stripes = fc.uint8Array({ minLength: 1, maxLength: 300, size: 'max' });
    const property = fc.asyncProperty(
      size,
      size,
      stripes,
      fc.nat(3),
      async (width, height, pattern, slant) => {
        const data = new Uint8Array(Math.max(0, width * height)).map(
          (_, i) =>
            pattern[((i % width) + ((slant * Math.floor(i / width)) >> 1)) % pattern.length],
        );
        expect(await readBarcodes({ data, width, height })).toEqual([]);
        expect(await readBarcodes({ data: pattern, width, height })).toEqual([]);
      },
    );
    await fc.assert(property, { seed: 128, numRuns: 100 });
  });
});

describe('a long search', () => {
  const realNow = Date.now;
  beforeEach(() => {
    let now = 0;
    Date.now = () => (now += 10);
  });
  afterEach(() => (Date.now = realNow));

  test('reports rising progress and lets timers run', async () => {
    const picture = await photographBarcodes([KEY], { scale: 4, angle: 30 });
    const shares = [];
    let timerRan = false;
    setTimeout(() => (timerRan = true));
    await readBarcodes(picture, { onProgress: share => shares.push(share) });
    expect(timerRan).toBe(true);
    expect(shares.length).toBeGreaterThan(3);
    expect(shares).toEqual(shares.toSorted((a, b) => a - b));
    expect([shares[0] >= 0, shares.at(-1)]).toEqual([true, 1]);
  });

  test('stops when it is aborted', async () => {
    const picture = await photographBarcodes([KEY], { scale: 4, angle: 30 });
    const stop = new AbortController();
    const options = { signal: stop.signal, onProgress: () => stop.abort() };
    expect(await readBarcodes(picture, options)).toEqual([]);
  });
});

describe('spelling symbols', () => {
  test('drops function characters', () => {
    expect(spell(withChecksum([105, 102, 12, 34, 100, 33, 100, 34]))).toBe('1234AB');
  });

  test('refuses a wrong checksum', () => {
    expect(spell([105, 12, 34, 0])).toBeNull();
  });
});
