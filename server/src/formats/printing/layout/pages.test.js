import fc from 'fast-check';
import { composeKey } from '#core';
import { sampleXmlBytes } from '../../../../../testing/sampleXml.js';
import { CANCELLED, standingWith } from '../../../../../testing/marks.js';
import { Canvas } from '../drawing/Canvas.js';
import { printable, widthOf, wrap } from '../drawing/text.js';
import { printXml } from '../index.js';

const SEED = { seed: 2027 };

/** Prints, and gives the box of every line of text and every code, page by page. */
async function boxesOf(model, options, marks = {}) {
  const { text: drawText, pattern: drawPattern, frame: drawFrame } = Canvas.prototype;
  const pages = new Map();
  const note = (page, box) => pages.get(page)?.push(box) ?? pages.set(page, [box]);
  Canvas.prototype.text = function (text, x, y, style) {
    const width = widthOf(text, style.size, style.bold);
    const left = x - width * ({ center: 0.5, right: 1 }[style.align] ?? 0);
    const [top, bottom] = [y - style.size * 0.8, y + style.size * 0.2];
    note(this, { text, left, right: left + width, top, bottom });
    drawText.call(this, text, x, y, style);
  };
  Canvas.prototype.pattern = function (pattern, left, top, width, height) {
    note(this, { text: '', left, right: left + width, top, bottom: top + height });
    drawPattern.call(this, pattern, left, top, width, height);
  };
  Canvas.prototype.frame = function (left, top, width, height) {
    (this.frames ??= []).push({ left, top, right: left + width, bottom: top + height });
    drawFrame.call(this, left, top, width, height);
  };
  try {
    await printXml(
      sampleXmlBytes(composeKey({ model, number: 1, ...options.keyFields }), options),
      marks,
    );
  } finally {
    Object.assign(Canvas.prototype, { text: drawText, pattern: drawPattern, frame: drawFrame });
  }
  return pages;
}

function faultsOf(pages) {
  const faults = [];
  for (const [page, boxes] of pages) {
    const sorted = [...boxes].sort((a, b) => a.top - b.top);
    sorted.forEach((box, i) => {
      const margin = Math.min(box.left, box.top, page.width - box.right, page.height - box.bottom);
      if (!(margin >= 6)) faults.push(`"${box.text}" leaves the page`);
      for (let j = i + 1; sorted[j]?.top < box.bottom; j++) {
        const other = sorted[j];
        const overlaps = other.left < box.right && box.left < other.right;
        if (overlaps) faults.push(`"${box.text}" overprints "${other.text}"`);
      }
    });
  }
  return faults;
}

const wordsOf = pages => [...pages.values()].flatMap(boxes => boxes.map(box => box.text)).join(' ');

/** Boxes for free text or a stamp keep their height when they are empty. */
const ROOMY = /^(USO EXCLUSIVO DO EMISSOR|RESERVADO AO FISCO|INFORMAÇÕES COMPLEMENTARES)/;

function squeezedBoxes(pages) {
  const holds = (frame, box) =>
    frame.left <= box.left &&
    frame.right >= box.right &&
    frame.top <= box.top + 1 &&
    frame.bottom >= box.bottom;
  return [...pages].flatMap(([page, boxes]) =>
    boxes
      .filter(box => ROOMY.test(box.text))
      .filter(box => page.frames.some(frame => holds(frame, box) && frame.bottom - frame.top < 35))
      .map(box => box.text),
  );
}

const ITEMS = { options: items => ({ items }), row: /P(\d{5})/g };
const CHARGES = { options: items => ({ items }), row: /Parcela (\d+)/g };
const CITED = {
  options: count => ({
    citedKeys: Array.from({ length: count }, (_, i) => composeKey({ series: 7, number: i + 1 })),
  }),
  row: /\b7 \/ (\d+)/g,
};

test.each([
  ['DANFE', 'items', '55', ITEMS],
  ['DANFE NFC-e', 'items', '65', ITEMS],
  ['CF-e extract', 'items', '59', ITEMS],
  ['DACTE', 'cited notes', '57', CITED],
  ['DACTE OS', 'charges', '67', CHARGES],
])(
  'a %s of 1 to 200 %s has each once, no empty page and no squeezed box',
  async (_, __, model, { options, row }) => {
    const isRoll = model === '65' || model === '59';
    // A roll's last sheet may rightly hold only the totals and the QR, and the OS's only its taxes.
    const content = { 55: row, 57: row, 67: /Parcela|SITUAÇÃO TRIBUTÁRIA/ }[model] ?? /\d/;
    for (let count = 1; count <= 200; count++) {
      const marks = count % 2 ? {} : { authority: 'sandbox', check: 'unverified' };
      const pages = await boxesOf(model, options(count), marks);
      const numbers = [...wordsOf(pages).matchAll(row)].map(([, number]) => Number(number));
      expect(numbers).toEqual(Array.from({ length: count }, (_, i) => i + 1));
      expect([...faultsOf(pages), ...squeezedBoxes(pages)]).toEqual([]);
      const [first, ...later] = pages.values();
      const heading = new Set(first.map(box => box.text));
      for (const boxes of later) {
        const own = boxes.filter(({ text }) => !heading.has(text) && !/FOLHA|Folha/.test(text));
        expect(own.map(box => box.text).join(' ')).toMatch(new RegExp(content.source));
        if (isRoll) expect(own.length).toBeGreaterThan(1);
      }
    }
  },
);

test('whatever a document holds, nothing is dropped, overprinted or off the page', async () => {
  const name = fc.string({ unit: fc.constantFrom(...'WMãi .@'), maxLength: 60, size: 'max' });
  const documents = fc.record({
    model: fc.constantFrom('55', '55', '65', '57', '67', '59'),
    keyFields: fc.record({
      issueMonth: fc.constantFrom('2025-03', '2027-01'),
      issuerCnpj: fc.constantFrom('11222333000181', '12ABC34501DE35'),
      emissionType: fc.constantFrom('1', '5', '9'),
    }),
    items: fc.integer({ min: 1, max: 90 }),
    itemCents: fc.integer({ min: 1, max: 2_000_000_000 }),
    instalments: fc.constantFrom(0, 1, 120),
    reform: fc.boolean(),
    simplified: fc.boolean(),
    mode: fc.constantFrom('01', '02', '03', '04', '05', '06'),
    issuerName: name,
    recipientName: name,
    code: name,
    noteWords: fc.nat(1500),
    itemWords: fc.oneof(fc.nat(60), fc.constant(2500)),
    separator: fc.constantFrom(' ', '\n', ';'),
    marks: fc.record({
      authority: fc.constantFrom('production', 'sandbox', 'homologation'),
      standing: fc.constantFrom(
        [],
        CANCELLED,
        standingWith({ verdict: 'cancelled', notAParty: true, purpose: 'return' }),
      ),
      check: fc.constantFrom('verified', 'unverified', 'mismatch'),
    }),
  });
  const property = fc.asyncProperty(documents, async ({ model, marks, code, ...options }) => {
    const words = (letter, length) => Array.from({ length }, (_, i) => `${letter}${i}${letter}`);
    const [notes, itemNote] = [words('n', options.noteWords), words('t', options.itemWords)];
    const item = n => ({ name: `i${n}i`, ...(n === 1 && { code, note: itemNote.join(' ') }) });
    const pages = await boxesOf(
      model,
      { ...options, item, notes: notes.join(options.separator) },
      marks,
    );
    const text = wordsOf(pages);
    const found = pattern => text.match(pattern) ?? [];
    expect(faultsOf(pages)).toEqual([]);
    expect(found(/n\d+n/g)).toEqual(notes);
    if (model === '57' || model === '67') {
      expect(found(/Parcela \d+/g)).toHaveLength(options.items);
    } else {
      expect(found(/i\d+i/g)).toHaveLength(options.items);
      expect(found(/t\d+t/g)).toEqual(itemNote);
    }
  });
  await fc.assert(property, { ...SEED, numRuns: 150 });
});

test('wrapping keeps every character, on lines that fit', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.lorem({ maxCount: 40 }));
  const property = fc.property(text, fc.integer({ min: 9, max: 200 }), (given, width) => {
    const lines = wrap(given, width, 8);
    expect(lines.join('').replace(/\s/g, '')).toBe(printable(given).replace(/\s/g, ''));
    for (const line of lines) expect(widthOf(line, 8)).toBeLessThanOrEqual(width + 0.001);
    expect(printable(printable(given))).toBe(printable(given));
  });
  fc.assert(property, { ...SEED, numRuns: 500 });
});
