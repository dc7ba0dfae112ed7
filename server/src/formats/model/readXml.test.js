import fc from 'fast-check';
import { checkKey, composeKey, MODELS, Refusal } from '#core';
import { sampleXml } from '../../../../testing/sampleXml.js';
import { digestsOf } from './digest.js';
import { readXml, splitLot } from './readXml.js';

const seeded = { seed: 20270106, numRuns: 600 };
const samples = MODELS.map(model =>
  sampleXml(composeKey({ model, number: 5 }), { items: 2, reform: true }),
);

/** Whatever is accepted must be safe to store, and to check against a digest later. */
function expectAnAnswer(bytes) {
  try {
    const xml = readXml(bytes);
    if (xml.kind === 'lot') return splitLot(bytes).forEach(expectAnAnswer);
    expect(checkKey(xml.accessKey).ok).toBe(true);
    if (xml.kind !== 'document') return;
    expect(xml.fields.totalCents === null || Number.isSafeInteger(xml.fields.totalCents)).toBe(
      true,
    );
    expect(digestsOf(bytes)).toHaveLength(2);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

const EDITS = [
  () => '',
  element => element + element,
  (_, name) => `<${name}/>`,
  (_, name) => `<${name}><![CDATA[]]><?note?><!-- --></${name}>`,
  (_, name) => `<${name}>-1e999</${name}>`,
  (element, name) => `<${name}>${element}</${name}>`,
  (element, name) => `<x:${name}>${element}</x:${name}>`,
];

/** Rewrites the element that opens at or after `position`. */
function edited(xml, [position, edit]) {
  const start = position % xml.length;
  return xml.slice(0, start) + xml.slice(start).replace(/<(\w+)[ >].*?<\/\1>/s, edit);
}

test('a document with elements dropped, doubled or mangled is read or refused, never a crash', () => {
  const edits = fc.array(fc.tuple(fc.nat(), fc.constantFrom(...EDITS)), { maxLength: 6 });
  fc.assert(
    fc.property(fc.constantFrom(...samples), edits, (xml, changes) =>
      expectAnAnswer(Buffer.from(changes.reduce(edited, xml))),
    ),
    seeded,
  );
});

test('a document with bytes overwritten is read or refused, never a crash', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...samples),
      fc.nat(),
      fc.uint8Array({ maxLength: 4 }),
      (xml, position, noise) => {
        const bytes = Buffer.from(xml);
        bytes.set(noise, position % (bytes.length - 4));
        expectAnAnswer(bytes);
      },
    ),
    seeded,
  );
});

test('a document that is cut short anywhere is refused', () => {
  fc.assert(
    fc.property(fc.constantFrom(...samples), fc.nat(), (xml, position) => {
      expect(() => readXml(Buffer.from(xml.slice(0, position % xml.trimEnd().length)))).toThrow(
        /damaged or incomplete/,
      );
    }),
    seeded,
  );
});
