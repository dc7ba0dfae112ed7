import { PDFDocument, PDFName, StandardFonts } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { composeKey } from '#core';
import { inFours, pdfOf } from '../../../../../testing/samplePdfs.js';
import { sampleXmlBytes } from '../../../../../testing/sampleXml.js';
import { printXml } from '../../printing/index.js';
import { readPageText } from '../pageText.js';
import { withPdf } from '../pdfium.js';
import { readPdf } from '../readPdf.js';
import { skimPdf } from './index.js';

const [key, otherKey] = [composeKey({ number: 71 }), composeKey({ number: 72 })];
const formOf = accessKey => [
  'Documento Auxiliar da Nota Fiscal Eletrônica',
  'CHAVE DE ACESSO',
  inFours(accessKey),
  'Consulta de autenticidade',
];

/** One page that draws `content` in the font /F, which is Helvetica unless `font` says otherwise. */
async function pageOf(content, font = () => ({})) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const stream = text => context.register(context.flateStream(text));
  const { node } = pdf.addPage();
  const helvetica = { Type: 'Font', Subtype: 'Type1', BaseFont: StandardFonts.Helvetica };
  node.set(
    PDFName.of('Resources'),
    context.obj({ Font: { F: { ...helvetica, ...font(stream) } } }),
  );
  node.set(PDFName.of('Contents'), stream(`BT /F 10 Tf 12 TL 30 800 Td ${content} ET`));
  return pdf.save();
}

test('a printed DANFE is understood as PDFium understands it', async () => {
  const bytes = await printXml(sampleXmlBytes(key, { items: 3 }));
  const page = readPageText(skimPdf(bytes, 1)(0));
  expect(page).toMatchObject({ keys: [key], evident: true });
  expect(page).toEqual(readPageText(await withPdf(bytes, pdf => pdf.textOf(0))));
});

test('escapes, kerning, word gaps and line breaks are read', async () => {
  const bytes = await pageOf(
    "[(Eletr\\364) 20 (nica) -400 <4e46>] TJ 90 0 Td (\\(um\\) (dois)) Tj (segunda linha) '",
  );
  expect(skimPdf(bytes, 1)(0).trim()).toBe('Eletrônica NF (um) (dois)\nsegunda linha');
});

test("codes mean what the font's Unicode map says", async () => {
  const map = `1 beginbfchar <01> <00e7> endbfchar
    2 beginbfrange <10> <19> <0030> <20> <21> [<0041> <00660069>] endbfrange`;
  const bytes = await pageOf('<011219202110> Tj', stream => ({ ToUnicode: stream(map) }));
  expect(skimPdf(bytes, 1)(0).trim()).toBe('ç29Afi0');
});

test.each([
  ['a rearranged font', '(1234 5678) Tj', () => ({ Encoding: { Differences: [49, 'two'] } })],
  ['text placed letter by letter', '(r) Tj 4 0 Td (e) Tj 5 0 Td (f) Tj'],
  ['an inline image', '(some words) Tj BI /W 1 /H 1 ID x EI'],
  ['a stream that inflates to megabytes', `(some words) Tj ${' '.repeat(2e6)}`],
])('%s is left to PDFium', async (_, content, font = undefined) => {
  expect(skimPdf(await pageOf(content, font), 1)(0)).toBeNull();
});

test('a page that was changed by an appended update gives its new text', async () => {
  const pdf = await PDFDocument.load(await pdfOf({ lines: ['first edition'] }), {
    forIncrementalUpdate: true,
  });
  pdf.getPage(0).drawText('second edition');
  expect(skimPdf(await pdf.save(), 1)(0)).toContain('second edition');
});

test('skimmed and unusual pages in one file all give their keys', async () => {
  const unusual = await pageOf(
    formOf(otherKey)
      .map(line => `(${line}) '`)
      .join(' '),
    () => ({ Encoding: { BaseEncoding: 'WinAnsiEncoding' } }),
  );
  const documents = await readPdf(await pdfOf(unusual, { lines: formOf(key) }), () => true);
  expect(documents).toMatchObject([
    { accessKey: otherKey, pages: [0] },
    { accessKey: key, pages: [1] },
  ]);
});

test('a damaged file gives its own key or none, and never an exception', async () => {
  const whole = await pdfOf({ lines: formOf(key) });
  const damage = fc.property(fc.nat(whole.length - 1), fc.nat(255), (at, byte) => {
    const { keys } = readPageText(skimPdf(whole.with(at, byte), 1)(0) ?? '');
    expect([[], [key]]).toContainEqual(keys);
  });
  fc.assert(damage, { seed: 1, numRuns: 500 });
});
