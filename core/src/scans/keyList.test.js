import fc from 'fast-check';
import { scanProperties } from '../../../testing/scanFuzz.js';
import { composeKey, groupKey, readKeyList, readScan } from '../index.js';

const [a, b] = [1, 2].map(number => composeKey({ number }));
const mistyped = a.slice(0, 43) + ((Number(a[43]) + 1) % 10);

test.each(Object.entries(scanProperties))('%s', (_, property) => {
  fc.assert(property, { seed: 16, numRuns: 150 });
});

test('a list names its bad lines, also among the cells of one', () => {
  const list = readKeyList(['Chaves:', `${a};${mistyped}`, '', '3,52701E+43', b].join('\r\n'));
  expect(list).toMatchObject({
    scans: [{ key: a }, { key: b }],
    refused: [
      { line: 2, text: mistyped, code: 'invalid_check_digit' },
      { line: 4, lookalike: 'rounded_key' },
    ],
    skipped: [1],
  });
});

test('a key that a narrow screen wrapped is one key', () => {
  expect(readKeyList(groupKey(a).replace(/^(.{29}) /, '$1\n'))).toMatchObject({
    scans: [{ key: a }],
    refused: [],
  });
});

test('a message with one wrong digit says so, and gives what it holds', () => {
  for (const text of [mistyped, groupKey(mistyped)]) {
    expect(readScan(`Bom dia, segue a chave ${text} da nota 12`)).toMatchObject({
      code: 'invalid_check_digit',
      characters: mistyped,
    });
  }
});

test('a mistyped key that happens to pass as a bank slip is still a mistyped key', () => {
  expect(readScan('35198711222333000181550010005682171114280511')).toEqual({
    ok: false,
    code: 'invalid_check_digit',
  });
});
