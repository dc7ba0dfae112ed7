import { PDFDocument } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { strFromU8, strToU8 } from 'fflate';
import { readIndex, readZip } from '../../../testing/readZip.js';
import {
  capturedDocument,
  composeKey,
  groupKey,
  isPrintable,
  nextStepOf,
  parseCents,
  planBundle,
  sumDocuments,
} from '../index.js';
import { assembleBundle } from './assemble.js';

const now = Date.parse('2027-01-20T15:00:00Z');
const COMPANIES = [
  { name: 'Matriz', cnpj: '11444777000161', role: 'admin' },
  { name: 'Filial', cnpj: '11444777000242', role: 'operator' },
];

function documentOf(number, { model = '55', held = null, ...facts }) {
  const captured = capturedDocument({ accessKey: composeKey({ model, number }), source: 'manual' });
  const document = { ...captured, hasXml: held === 'full' || held === 'undrawable', ...facts };
  const kind = held === 'full' || held === 'imported' ? held : 'summary';
  return { ...document, pdfKind: isPrintable(document) ? kind : null };
}

const rarely = (value, otherwise = null) => fc.constantFrom(otherwise, otherwise, otherwise, value);

const selections = fc
  .array(
    fc.record({
      model: fc.constantFrom('55', '55', '65', '57', '67', '59'),
      verdict: fc.constantFrom(
        null,
        'authorized',
        'authorized',
        'cancelled',
        'denied',
        'not_found',
      ),
      held: fc.constantFrom(null, 'full', 'full', 'imported', 'undrawable'),
      totalCents: fc.option(fc.nat(99_999_999)),
      cancelledByFile: rarely(true),
      addressedElsewhere: rarely(true),
      xmlCheck: rarely('mismatch', 'verified'),
      purpose: rarely('return'),
      branch: rarely(1, 0),
      trouble: rarely('pdf').chain(trouble =>
        trouble ? fc.constantFrom('pdf', 'xml', 'cut') : fc.constant(null),
      ),
    }),
    { minLength: 1, maxLength: 12 },
  )
  .map(all => all.map((facts, i) => documentOf(i + 1, facts)));

/** A PDF is told apart by its width, which is 100 plus the document's number. */
async function load({ number, trouble }, part) {
  if (trouble === part) throw new Error('offline');
  if (part === 'xml') return strToU8(`<n>${number}</n>`);
  if (trouble === 'cut') return strToU8('%PDF-1.7');
  const pdf = await PDFDocument.create();
  pdf.addPage([100 + number, 100]);
  return pdf.save({ useObjectStreams: false });
}

const assemble = (documents, extension) =>
  assembleBundle(documents, extension, {
    authority: 'production',
    now,
    day: '2027-01-20',
    companyOf: ({ branch }) => COMPANIES[branch],
    load,
  });

test('for any selection, the plan, the files in the ZIP and its index agree', async () => {
  const property = fc.asyncProperty(selections, async documents => {
    const { file, plan } = await assemble(documents, 'zip');
    const { tally, entries } = plan;
    if (documents.every(({ trouble }) => trouble !== 'pdf' && trouble !== 'xml')) {
      expect(plan).toEqual(planBundle(documents, { now }));
    }
    expect(tally.totalCents).toBe(sumDocuments(documents).totalCents);
    expect(Boolean(file)).toBe(tally.noPdf + tally.noXml < 2 * documents.length);
    if (!file) return;

    const zip = readZip(file.bytes);
    const rows = readIndex(zip);
    const paths = Object.keys(zip);
    const count = pattern => paths.filter(path => pattern.test(path)).length;
    expect([count(/\.pdf$/), count(/resumo/), count(/\.xml$/)]).toEqual([
      tally.full + tally.imported + tally.summary,
      tally.summary,
      tally.xml,
    ]);
    const cents = rows.map(row => parseCents(row['Valor (R$)'].replaceAll('.', '')) ?? 0);
    expect(cents.reduce((sum, each) => sum + each)).toBe(tally.totalCents);
    expect(rows).toHaveLength(entries.length);
    entries.forEach(({ document, pdf, xml, leftOut }, i) => {
      const row = rows[i];
      expect(row['Chave de acesso']).toBe(groupKey(document.accessKey));
      expect(row.Empresa).toBe(COMPANIES[document.branch].name);
      const said = { full: /^Completo/, imported: /^Importado/, summary: /^Resumo/ }[pdf.kind];
      expect(row.PDF).toMatch(said ?? (pdf.failure ? /NÃO INCLUÍDO/ : /FALTA/));
      expect(row['Arquivo PDF'] in zip).toBe(Boolean(pdf.kind));
      const held = zip[row['Arquivo XML']];
      expect(held && strFromU8(held)).toBe(xml.kind ? `<n>${document.number}</n>` : undefined);
      for (const path of [row['Arquivo PDF'], row['Arquivo XML']].filter(Boolean)) {
        expect(/(PDF|XML)\/[^/]+$/.test(path)).toBe(!leftOut);
      }
    });
  });
  await fc.assert(property, { seed: 17, numRuns: 60 });
});

test('a tally counts each mark, the worst first', () => {
  const facts = [{ purpose: 'return' }, { verdict: 'cancelled' }, { verdict: 'cancelled' }];
  expect(planBundle(facts.map((each, i) => documentOf(i + 1, each))).tally.marks).toEqual([
    { code: 'cancelled', weight: 'red', count: 2 },
    { code: 'not_a_purchase', weight: 'blue', count: 1 },
  ]);
});

test('for any selection, the merged PDF has the pages that its plan counts, in order', async () => {
  const property = fc.asyncProperty(selections, async documents => {
    const { file, plan } = await assemble(documents, 'pdf');
    const pages = file ? (await PDFDocument.load(file.bytes)).getPages() : [];
    const numbers = pages.map(page => page.getWidth() - 100);
    const numbersOf = some => some.map(document => document.number);
    const sound = documents.filter(each => each.pdfKind && !['pdf', 'cut'].includes(each.trouble));
    expect(numbers).toEqual(numbersOf(sound));
    const planned = plan.entries.filter(({ pdf }) => pdf.kind).map(entry => entry.document);
    expect(numbers).toEqual(numbersOf(planned));
    expect(plan.tally.summary).toBe(sound.filter(each => each.pdfKind === 'summary').length);
  });
  await fc.assert(property, { seed: 17, numRuns: 40 });
});

const recent = { verdict: 'authorized', authorizedAt: '2027-01-15T12:00:00.000Z' };

test.each([
  ['a bare key', {}, 'consult'],
  ['a recent NF-e', recent, 'aware'],
  ['an NF-e past 10 days', { ...recent, authorizedAt: '2027-01-05T12:00:00.000Z' }, 'conclude'],
  ['an NF-e that was made aware', { ...recent, manifestation: 'aware' }, 'coming'],
  ['an NF-e declared unknown', { ...recent, manifestation: 'unknown' }, 'import'],
  ['an NF-e for another CNPJ', { ...recent, notAParty: true }, null],
  ['a cancelled NF-e', { ...recent, verdict: 'cancelled' }, 'import'],
  ['a denied NF-e', { verdict: 'denied' }, null],
  ['a CT-e', { ...recent, model: '57' }, 'receive'],
  ['an NFC-e', { ...recent, model: '65' }, 'import'],
  ['a CF-e', { model: '59' }, 'import'],
  ['an XML that does not print', { ...recent, held: 'undrawable' }, 'import'],
  ['a full form', { ...recent, held: 'full' }, null],
])('the next step for %s', (_, facts, step) => {
  expect(nextStepOf(documentOf(1, facts), COMPANIES[0], now)).toBe(step);
});
