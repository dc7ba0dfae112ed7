// Properties of the readers of keys and scans, for a quick test and a long benchmark alike.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import {
  checkKey,
  composeKey,
  createScanStream,
  groupKey,
  MODELS,
  pickKeys,
  printedFacts,
  readKeyList,
  readPageText,
  readScan,
} from '#core';
import { suggestFromText } from '#core/digits/index.js';

const ISSUERS = ['11222333000181', '08723218000186', '24118896000176', '12ABC34501DE35'];

const keyOf = model =>
  fc
    .record({
      model,
      uf: fc.constantFrom('SP', 'RS', 'AM'),
      issuerCnpj: fc.constantFrom(...ISSUERS),
      series: fc.nat(999),
      number: fc.nat(999_999),
      code: fc.nat(99_999_999),
    })
    .map(composeKey);
const key = keyOf(fc.constantFrom(...MODELS));

const written = key.chain(each =>
  fc
    .constantFrom(
      each,
      groupKey(each),
      groupKey(each).replaceAll(' ', '.'),
      `NFe${each}`,
      `"${each}"`,
      `Nota: ${each};`,
      `https://example.com/qr?p=${each}|2|1|1|AB`,
    )
    .map(text => ({ key: each, text })),
);

const mistyped = fc
  .tuple(key, fc.integer({ min: 22, max: 43 }), fc.integer({ min: 1, max: 9 }))
  .map(([each, at, by]) => each.slice(0, at) + ((Number(each[at]) + by) % 10) + each.slice(at + 1))
  .filter(text => !checkKey(text).ok);

const piece = fc.oneof(
  written.map(({ text }) => text),
  mistyped,
  key.chain(each => fc.nat(43).map(at => each.slice(at))),
  fc.string({ unit: 'binary', maxLength: 12 }),
  fc.constantFrom(
    ' ',
    '\n',
    '\r\n',
    '|',
    '%25',
    '.',
    '-',
    'CHAVE DE ACESSO',
    'DANFE',
    'VALOR TOTAL: ',
    'RECEBEMOS DE ',
    '1'.repeat(500),
    '1234 '.repeat(200),
  ),
);
const jumble = fc.array(piece, { maxLength: 12 }).map(pieces => pieces.join(''));

/** A key that comes out must be valid, and must have gone in with its characters in that order. */
function assertIsIn(text, found) {
  assert(checkKey(found).ok, `${found} is no key`);
  const plain = text
    .normalize('NFKC')
    .replace(/%(?:25)*([0-7][0-9a-f])/gi, (_, hex) =>
      String.fromCharCode(Number.parseInt(hex, 16)),
    );
  assert(
    plain
      .toUpperCase()
      .replace(/[^\dA-Z]/g, '')
      .includes(found),
    `${found} was made up`,
  );
}

const line = fc.oneof(
  written,
  mistyped
    .chain(text => fc.constantFrom(text, `Segue a nota ${groupKey(text)}, ok?`))
    .map(text => ({ text, code: 'invalid_check_digit' })),
  keyOf(fc.constant('58')).map(text => ({ text, code: 'unsupported_model' })),
  key.map(each => ({ text: each.slice(0, 43), code: 'invalid_length' })),
  fc.constantFrom('Chaves de janeiro', 'Obrigado!').map(text => ({ text, isWords: true })),
);

const sighting = fc.tuple(
  fc.nat(3),
  fc.constantFrom([0], [1], [0, 1], [1, 0]),
  fc.integer({ min: 1, max: 12 }),
);

export const scanProperties = {
  'any text gives only keys that it holds': fc.property(jumble, text => {
    const scan = readScan(text);
    const page = readPageText(text);
    const keys = [
      ...(scan.keys ?? (scan.ok ? [scan.key] : [])),
      ...readKeyList(text).scans.map(each => each.key),
      ...(pickKeys([text]).scans ?? []).map(each => each.key),
      ...page.keys.filter(each => checkKey(each).ok),
      ...suggestFromText(text)
        .filter(each => each.confirmable)
        .map(each => each.characters),
    ];
    for (const found of keys) assertIsIn(text, found);
    printedFacts(text, { model: '55', issueMonth: '2027-01' });
  }),

  'every line of a list is saved, repeated, refused by name or only words': fc.property(
    fc.array(line, { maxLength: 12 }),
    fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
    (lines, lineBreak) => {
      const { scans, repeats, refused, skipped } = readKeyList(
        [...lines, ...lines.slice(0, 1)].map(each => each.text).join(lineBreak),
      );
      const given = [...lines, ...lines.slice(0, 1)];
      const keys = given.filter(each => each.key).map(each => each.key);
      assert.deepEqual(
        scans.map(each => each.key),
        [...new Set(keys)],
      );
      assert.equal(scans.length + repeats, keys.length);
      assert.deepEqual(
        refused.map(each => each.code),
        given.filter(each => each.code).map(each => each.code),
      );
      assert.equal(skipped.length, given.filter(each => each.isWords).length);
    },
  ),

  'coupons shown one after another, whole or in part, give no key but theirs': fc.property(
    fc.array(keyOf(fc.constant('59')), { minLength: 4, maxLength: 4 }),
    fc.array(sighting, { maxLength: 8 }),
    (coupons, sightings) => {
      const stream = createScanStream();
      let now = 0;
      for (const [which, halves, frames] of sightings) {
        // Changing the paper takes a moment, and nothing is read meanwhile.
        now += 500;
        for (let frame = 0; frame < frames; frame++, now += 100) {
          for (const half of halves) {
            const told = stream.see(coupons[which].substr(22 * half, 22), now);
            if (told?.ok) assert(coupons.includes(told.key), `${told.key} was never shown`);
          }
        }
      }
    },
  ),
};
