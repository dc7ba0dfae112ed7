import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { strToU8, unzipSync } from 'fflate';
import { readPdf } from '../../../testing/readPdf.js';
import { readIndex } from '../../../testing/readZip.js';
import { capturedDocument, composeKey, groupKey, planEntry } from '../index.js';
import { createArchive } from './archive.js';
import { createMerger } from './merge.js';
import { bundleFileName, documentFileName } from './names.js';
import { createZipWriter, joinBytes, packFile } from './zipWriter.js';

const date = new Date(2027, 0, 6, 9, 30);
const seeded = { seed: 4, numRuns: 200 };

const documentOf = ({ number = 48213, series, model, ...fields } = {}) => ({
  ...capturedDocument({ accessKey: composeKey({ number, series, model }), source: 'manual' }),
  issuerName: 'Metalúrgica Exemplo Ltda',
  verdict: 'authorized',
  pdfKind: 'full',
  hasXml: true,
  xmlCheck: 'verified',
  ...fields,
});

const company = { name: 'Padaria', cnpj: '11444777000161' };
const [PDF, XML] = ['%PDF', '<a/>'].map(text => strToU8(text));
const files = { pdf: packFile(PDF, false), xml: packFile(XML, true) };

async function zipOf(documents, { failures, events, ...options } = {}) {
  const archive = createArchive({ authority: 'production', date, ...options });
  const chunks = documents.flatMap(document =>
    archive.add(planEntry(document, { now: +date, failures }), company, { ...files, events }),
  );
  return unzipSync(joinBytes([...chunks, ...(await archive.end())]));
}

describe('file names', () => {
  test.each([
    [{}, 'production', 'NF-e 48213 Metalurgica Exemplo.pdf'],
    [{}, 'sandbox', 'NF-e 48213 Metalurgica Exemplo (sandbox).pdf'],
    [
      { model: '67', issuerName: "D'Ávila & Filhos S/A" },
      'production',
      'CT-e OS 48213 DAvila Filhos.pdf',
    ],
    [
      { issuerName: null, pdfKind: 'summary' },
      'production',
      'NF-e 48213 11222333000181 (resumo).pdf',
    ],
    [
      { verdict: 'cancelled' },
      'homologation',
      'NF-e 48213 Metalurgica Exemplo (cancelada, homologacao).pdf',
    ],
  ])('a document with %j in %s is named %s', (fields, authority, name) => {
    expect(documentFileName(documentOf(fields), 'pdf', authority)).toBe(name);
  });

  test('no party can put a path, a quote or a long text in a name', () => {
    const anyName = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ maxLength: 300, size: 'max' }),
    );
    fc.assert(
      fc.property(anyName, name => {
        expect(documentFileName(documentOf({ issuerName: name }), 'pdf', 'production')).toMatch(
          /^NF-e 48213 [A-Za-z0-9 ]{1,40}\.pdf$/,
        );
        expect(bundleFileName({ name, cnpj: '1' }, '2027-01', 'zip', 'production')).toMatch(
          /^Documentos [A-Za-z0-9 ]{1,40} 2027-01\.zip$/,
        );
      }),
      seeded,
    );
  });
});

describe('the ZIP for accounting', () => {
  test('its index opens in Brazilian Excel, with keys and protocols kept as text', async () => {
    const document = documentOf({
      totalCents: 1248090,
      issueDate: '2027-01-05',
      protocol: '135270000012345',
      arrivedAt: '2027-01-06T01:30:00.000Z',
      arrivedBy: 'ana@example.com',
    });
    const zip = await zipOf([document]);
    expect([...zip['Indice.csv'].slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(Buffer.from(zip['Indice.csv']).toString()).toMatch(
      /^\ufeffTipo;Número;.*\r\nNF-e;48213;/,
    );
    const [row] = readIndex(zip);
    expect(row).toMatchObject({
      Emissão: '05/01/2027',
      'Valor (R$)': '12.480,90',
      Protocolo: '1352 7000 0012 345',
      'Chave de acesso': groupKey(document.accessKey),
      Ambiente: 'Produção',
      Chegada: '05/01/2027 22:30',
      'Recebido por': 'ana@example.com',
    });
    expect(zip[row['Arquivo PDF']]).toEqual(PDF);
    expect(zip[row['Arquivo XML']]).toEqual(XML);
  });

  test('its index tells a file that is missing from one that was left out, and why', async () => {
    const rows = readIndex(
      await zipOf(
        [
          documentOf({ number: 1, hasXml: false, pdfKind: 'summary' }),
          documentOf({ number: 2, verdict: null, pdfKind: null }),
          documentOf({ number: 3, verdict: null, status: 'error', pdfKind: null }),
          documentOf({ number: 4, status: 'error' }),
        ],
        { failures: { xml: new Error('offline') } },
      ),
    );
    expect(rows.map(row => [row.Situação, row.PDF.split(',')[0], row.XML])).toEqual([
      ['Autorizado', 'Resumo', 'FALTA'],
      ['Não consultado', 'FALTA', 'NÃO INCLUÍDO'],
      ['Falha na consulta', 'FALTA', 'NÃO INCLUÍDO'],
      ['Autorizado', 'Completo', 'NÃO INCLUÍDO'],
    ]);
    expect(rows[3].Observação).toContain('Falha na última consulta');
  });

  test("an issuer's name stays one cell of text, and is never a formula", async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.string({ unit: fc.constantFrom(...'=+-@;"\r\n\tãa '), minLength: 1 }),
        async issuerName => {
          const [row, ...more] = readIndex(await zipOf([documentOf({ issuerName })]));
          expect(more).toEqual([]);
          expect(row.Emitente).toBe(
            /^[=+\-@\t\r]/.test(issuerName) ? `'${issuerName}` : issuerName,
          );
        },
      ),
      seeded,
    );
  });

  test('two documents that would share a name both get in', async () => {
    const zip = await zipOf([
      documentOf({ series: 1 }),
      documentOf({ series: 2, issuerName: 'METALURGICA EXEMPLO' }),
    ]);
    expect(Object.keys(zip).filter(path => path.endsWith('.pdf'))).toEqual([
      'PDF/NF-e 48213 Metalurgica Exemplo.pdf',
      'PDF/NF-e 48213 METALURGICA EXEMPLO 2.pdf',
    ]);
  });

  test('outside production every file and row says so', async () => {
    const zip = await zipOf([documentOf()], { events: [files.xml], authority: 'sandbox' });
    expect(Object.keys(zip).map(path => path.includes('(sandbox)'))).toEqual([
      true,
      true,
      true,
      true,
    ]);
    expect(readIndex(zip)[0].Ambiente).toBe('SANDBOX, sem valor fiscal');
  });
});

describe('the ZIP writer', () => {
  test('any bytes come back as they went in', () => {
    const entry = fc.tuple(fc.uint8Array({ maxLength: 3000, size: 'max' }), fc.boolean());
    fc.assert(
      fc.property(fc.array(entry, { maxLength: 4 }), entries => {
        const zip = createZipWriter(date);
        const chunks = entries.flatMap(([bytes, compress], i) =>
          zip.add(`ç${i}`, packFile(bytes, compress)),
        );
        const read = unzipSync(joinBytes([...chunks, ...zip.end()]));
        expect(entries.map((_, i) => String(read[`ç${i}`]))).toEqual(
          entries.map(([bytes]) => String(bytes)),
        );
      }),
      { ...seeded, numRuns: 40 },
    );
  });

  test('more than 65,535 entries are all listed', () => {
    const zip = createZipWriter(date);
    const chunks = [];
    for (let i = 0; i < 65_540; i++)
      chunks.push(...zip.add(`f${i}`, packFile(Uint8Array.of(i), false)));
    const read = unzipSync(joinBytes([...chunks, ...zip.end()]));
    expect(Object.keys(read)).toHaveLength(65_540);
    expect([...read.f65539]).toEqual([3]);
  });
});

describe('merging', () => {
  async function pdfWith(...texts) {
    const pdf = await PDFDocument.create();
    for (const text of texts) pdf.addPage().drawText(text, { x: 50, y: 500 });
    return pdf.save();
  }

  test('pages keep their order, each document gets a bookmark, and a damaged one is refused', async () => {
    const merger = await createMerger('Documentos');
    await merger.add('First', await pdfWith('one', 'two'));
    await expect(merger.add('Cut', strToU8('%PDF-1.7\n1 0 obj <<'))).rejects.toMatchObject({
      code: 'pdf_damaged',
    });
    await merger.add('Second', await pdfWith('three'));
    const bytes = await merger.end();

    expect((await readPdf(bytes)).pages.map(page => page.text)).toEqual(['one', 'two', 'three']);
    const outline = (await PDFDocument.load(bytes)).catalog.lookup(PDFName.of('Outlines'));
    const titleOf = end => outline.lookup(PDFName.of(end)).get(PDFName.of('Title')).decodeText();
    expect(['First', 'Last'].map(titleOf)).toEqual(['First', 'Second']);
  });
});
