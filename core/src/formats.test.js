import fc from 'fast-check';
import {
  foldForSearch,
  formatCents,
  formatDay,
  formatMoney,
  formatTaxId,
  groupKey,
  parseCents,
} from './formats.js';

test.each([
  [0, 'R$ 0,00'],
  [5, 'R$ 0,05'],
  [123456, 'R$ 1.234,56'],
  [-100000000, 'R$ -1.000.000,00'],
])('%i cents are written %s', (cents, text) => expect(formatMoney(cents)).toBe(text));

test.each([
  ['1500.00', 150000],
  ['37,15', 3715],
  [' 19.9\n', 1990],
  ['1.005', 100],
  ['12', 1200],
  ['', null],
  ['-1.00', null],
  ['1e3', null],
  [undefined, null],
])('the decimal %j is %j cents', (text, cents) => expect(parseCents(text)).toBe(cents));

test('any amount survives being written and read back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 999_999_999_999_999 }), cents => {
      expect(parseCents(formatCents(cents).replaceAll('.', ''))).toBe(cents);
    }),
    { seed: 1 },
  );
});

test.each([
  ['11222333000181', '11.222.333/0001-81'],
  ['12ABC34501DE35', '12.ABC.345/01DE-35'],
  ['00000000000191', '00.000.000/0001-91'],
  ['52998224725', '529.982.247-25'],
  ['00052998224725', '529.982.247-25'],
])('the tax id %s is written %s', (id, text) => expect(formatTaxId(id)).toBe(text));

test('a key is grouped in fours with no space at its end', () => {
  expect(groupKey('35270112')).toBe('3527 0112');
  expect(groupKey('352701')).toBe('3527 01');
});

test('a day keeps its own time zone, and a month has no day', () => {
  expect(formatDay('2027-01-05T23:59:00-03:00')).toBe('05/01/2027');
  expect(formatDay('2027-01')).toBe('01/2027');
});

test('searching ignores case, accents and punctuation', () => {
  expect(foldForSearch('Açúcar São-João S/A')).toBe('acucarsaojoaosa');
});
