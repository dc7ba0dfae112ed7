import { PDFDocument } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { composeKey, readPageText } from '#core';
import { photographBarcodes } from '../../../../testing/barcodePictures.js';
import { imageOf, inFours, pdfOf } from '../../../../testing/samplePdfs.js';
import { sampleXmlBytes } from '../../../../testing/sampleXml.js';
import { printSummary, printXml } from '../printing/index.js';
import { createReader } from './index.js';

const reader = createReader();
afterAll(reader.close);

const OWN = composeKey({ number: 1501 });
const OTHER = composeKey({ number: 2702 });
const CITED = composeKey({ number: 3903 });
const MISTYPED = OWN.slice(0, 43) + ((Number(OWN[43]) + 1) % 10);
const RECEIPT = composeKey({ number: 77, model: '65' });

const TITLE = ['DANFE', 'Documento Auxiliar da Nota Fiscal Eletrônica', 'Nº 000.001.501 Série 1'];
const danfe = (key, ...more) => ({
  lines: [...TITLE, 'CHAVE DE ACESSO', inFours(key), 'Consulta de autenticidade', ...more],
});
const SLIP = { lines: ['Recibo do Pagador', 'Ficha de Compensação', `Chave de acesso ${OWN}`] };

const read = async (...pages) => reader.extractKeys(await pdfOf(...pages));
const keysIn = async (...pages) => (await read(...pages)).map(found => found.accessKey);
const pagesIn = async (...pages) =>
  (await read(...pages)).map(found => [found.accessKey, found.pages]);
const codeFor = pending => pending.then(JSON.stringify, refusal => refusal.code);

describe('the keys of a PDF', () => {
  test.each(['55', '65', '57', '67', '59'])(
    'our own form of model %s gives its key and all its pages',
    async model => {
      const accessKey = composeKey({ model, number: 8123, issuerCnpj: '12ABC34501DE35' });
      const pdf = await printXml(sampleXmlBytes(accessKey, { items: 120, citedKeys: [CITED] }));
      const pages = (await PDFDocument.load(pdf)).getPageIndices();
      expect(await reader.extractKeys(pdf)).toMatchObject([{ accessKey, pages, ownForm: true }]);
    },
  );

  test.each([
    ['bare', OWN],
    ['with dots', inFours(OWN).replaceAll(' ', '.')],
    ['with its XML prefix', `NFe${OWN}`],
    ['letter by letter', [...OWN].join(' ')],
    [
      'field by field',
      OWN.replace(/(..)(....)(.{14})(..)(...)(.{9})(.{9})(.)/, '$1-$2-$3-$4-$5-$6-$7-$8'),
    ],
    ['over two lines', inFours(OWN).replace(/^(.{29}) /, '$1\n')],
    ['before a year', `${inFours(OWN)} 2027`],
  ])('a key printed %s is read', async (_, printed) => {
    expect(await keysIn({ lines: [...TITLE, 'Chave de acesso', ...printed.split('\n')] })).toEqual([
      OWN,
    ]);
  });

  test('a key is found where labels and values are drawn apart', async () => {
    const lines = [
      ...TITLE,
      'CHAVE DE ACESSO',
      '0 - Entrada',
      '05/01/2027',
      inFours(OWN),
      `Pedido ${CITED}`,
    ];
    expect(await keysIn({ lines })).toEqual([OWN]);
  });

  test.each([
    [[`NF-e referenciada: ${CITED}`]],
    [['Devolução da nota de chave de acesso', inFours(CITED)]],
    [['INFORMAÇÕES COMPLEMENTARES', 'Chave de acesso:', inFours(CITED)]],
  ])('a key cited as %j is left out, even when the form’s own is missing', async citation => {
    expect(await keysIn(danfe(OWN, ...citation))).toEqual([OWN]);
    expect(await keysIn({ lines: [...TITLE, ...citation], barcodes: [OWN] })).toEqual([OWN]);
    expect(await codeFor(read({ lines: [...TITLE, ...citation] }))).toBe('no_key');
  });

  test('the barcode decides between two keys that both look like the form’s own', async () => {
    const page = danfe(CITED, 'CHAVE DE ACESSO', inFours(OWN));
    expect(await keysIn({ ...page, barcodes: [OWN] })).toEqual([OWN]);
  });

  test('a wrong check digit is refused, and no cited key takes its place', async () => {
    expect(await codeFor(read(danfe(MISTYPED, CITED)))).toBe('invalid_check_digit');
  });

  test('a manifest is refused by name, and the notes that it lists are not imported', async () => {
    const manifest = composeKey({ model: '58', number: 5 });
    const first = {
      lines: ['Documento Auxiliar de Manifesto Eletrônico', 'Chave de acesso', manifest, CITED],
    };
    const second = { lines: ['Documentos do manifesto, por município de descarga', OTHER, OWN] };
    await expect(read(first, second)).rejects.toMatchObject({
      code: 'unsupported_model',
      details: { name: 'MDF-e' },
    });
  });

  test('a bank slip alone gives no key, though it cites one', async () => {
    expect(await codeFor(read(SLIP))).toBe('no_key');
  });

  test('a slip under a form does not hide it, and a slip that names a DANFE is still a slip', async () => {
    const [, ...slip] = SLIP.lines.toReversed();
    expect(
      await keysIn({ lines: ['DANFE Simplificado', 'CHAVE DE ACESSO', OWN, ...slip] }),
    ).toEqual([OWN]);
    expect(await codeFor(read({ lines: [...slip, 'DANFE 1501', OWN] }))).toBe('no_key');
  });

  test('a QR code gives the key where the text has none, with its date and total', async () => {
    const qr = `https://example.com/qrcode?p=${RECEIPT}|3|1|05|60.90|||c2lnbmF0dXJl`;
    const lines = ['Documento Auxiliar da Nota Fiscal de Consumidor Eletrônica'];
    expect(await read({ lines, qr })).toEqual([
      { accessKey: RECEIPT, pages: [0], ownForm: true, issueDate: '2027-01-05', totalCents: 6090 },
    ]);
  });

  test('any text gives an answer', () => {
    const piece = fc.oneof(
      fc.string(),
      fc.constantFrom(OWN, inFours(OWN), ...TITLE, '\r\n', '1 ', 'NFe'),
    );
    const property = fc.property(fc.array(piece, { maxLength: 40 }), pieces => {
      for (const key of readPageText(pieces.join('')).keys) expect(key).toHaveLength(44);
    });
    fc.assert(property, { seed: 44, numRuns: 300 });
  });
});

describe('the pages of each document', () => {
  test('bank slips and other documents are not among them', async () => {
    expect(await pagesIn(SLIP, danfe(OWN), danfe(OWN), SLIP, danfe(OTHER))).toEqual([
      [OWN, [1, 2]],
      [OTHER, [4]],
    ]);
  });

  test('a second sheet without the key is, and a page of terms after it is not', async () => {
    const prose = { lines: ['Condições gerais de venda e de garantia dos produtos'] };
    expect(await pagesIn(danfe(OWN, 'Folha 1/2'), prose, prose)).toEqual([[OWN, [0, 1]]]);
  });

  test('a form that lacks its later sheets does not swallow the documents after it', async () => {
    const pages = [danfe(OWN, 'Folha 1/3'), danfe(OTHER, 'Folha 1/2'), danfe(OTHER, 'Folha 2/2')];
    expect(await pagesIn(...pages)).toEqual([
      [OWN, [0]],
      [OTHER, [1, 2]],
    ]);
  });

  test('a till receipt runs from its title to its key', async () => {
    const title = { lines: ['Documento Auxiliar da Nota Fiscal de Consumidor Eletrônica'] };
    const end = {
      lines: ['Consulte pela Chave de Acesso em', 'www.example.com/nfce', inFours(RECEIPT)],
    };
    expect(await read(danfe(OWN), title, end)).toMatchObject([
      { pages: [0] },
      { accessKey: RECEIPT, pages: [1, 2], ownForm: true },
    ]);
  });

  test('scanned pages are read beside pages of text', async () => {
    const photo = await photographBarcodes([OTHER], { angle: 8, blur: 0.6, shadow: 0.5 });
    const jpeg = await imageOf(photo).jpeg().toBuffer();
    expect(await read({ jpeg }, {}, danfe(OWN))).toMatchObject([
      { accessKey: OTHER, pages: [0], ownForm: true },
      { accessKey: OWN, pages: [2], ownForm: true },
    ]);
  });

  test('a correction letter, a bare barcode and our summary are not the document’s form', async () => {
    const letter = { lines: ['Carta de Correção Eletrônica', 'Chave de acesso', OWN] };
    const summary = await printSummary({ accessKey: OWN, status: 'authorized' });
    for (const page of [letter, { barcodes: [OWN] }, summary]) {
      expect(await read(page)).toMatchObject([{ accessKey: OWN, ownForm: false }]);
    }
    expect(await read(letter, danfe(OWN))).toMatchObject([{ pages: [1], ownForm: true }]);
  });
});

describe('what a form prints beside its key', () => {
  const STUB =
    'RECEBEMOS DE Alimentos Ltda. OS PRODUTOS. EMISSÃO: 17/01/2027 VALOR TOTAL: R$ 3.251,92';
  const factsIn = async (...lines) => {
    const [{ issuerName, issueDate, totalCents }] = await read(danfe(OWN, ...lines));
    return [issuerName, issueDate, totalCents];
  };

  test('its issuer, date and total are taken', async () => {
    expect(await factsIn(STUB)).toEqual(['Alimentos Ltda.', '2027-01-17', 325192]);
  });

  test.each([
    ['two totals that differ', ['V. TOTAL DA NOTA', '10,00', 'VALOR TOTAL: 11,00']],
    ['a row of labels over a row of values', ['VALOR DO IPI VALOR TOTAL DA NOTA', '0,00 15,00']],
    ['labels drawn before their values', ['VALOR DO IPI', 'VALOR TOTAL DA NOTA', '0,00', '15,00']],
    ['a date outside the key’s month', ['DATA DA EMISSÃO', '17/02/2027']],
  ])('%s give a blank', async (_, lines) => {
    expect(await factsIn(...lines)).toEqual([undefined, undefined, undefined]);
  });
});

describe('every page is accounted for', () => {
  const manifest = composeKey({ model: '58', number: 5 });
  const PAGES = {
    own: danfe(OWN),
    other: danfe(OTHER),
    mistyped: danfe(MISTYPED),
    manifest: {
      lines: ['Documento Auxiliar de Manifesto Eletrônico', 'Chave de acesso', manifest],
    },
    keyless: { lines: TITLE },
    slip: SLIP,
    blank: {},
  };

  test('by what it is', async () => {
    const { own, mistyped, keyless, slip, blank } = PAGES;
    const result = await reader.read(
      await pdfOf(own, slip, mistyped, PAGES.manifest, blank, keyless),
    );
    expect(result).toMatchObject({
      documents: [{ accessKey: OWN, pages: [0] }],
      unread: [
        {
          pages: [2],
          code: 'invalid_check_digit',
          suggestions: [{ characters: MISTYPED, confirmable: false }],
        },
        { pages: [3], code: 'unsupported_model', details: { name: 'MDF-e' } },
        { pages: [5], code: 'page_no_key' },
      ],
      skipped: [
        { pages: [1], code: 'slip' },
        { pages: [4], code: 'blank' },
      ],
    });
  });

  test('once, in any order', async () => {
    const stack = fc.array(fc.constantFrom(...Object.keys(PAGES)), { minLength: 1, maxLength: 6 });
    const property = fc.asyncProperty(stack, async names => {
      const { documents, unread, skipped } = await reader.read(
        await pdfOf(...names.map(name => PAGES[name])),
      );
      const namesIn = list => list.flatMap(entry => entry.pages).map(index => names[index]);
      const counted = [...documents, ...unread, ...skipped].flatMap(entry => entry.pages);
      expect(counted.sort()).toEqual([...names.keys()]);
      expect(namesIn(documents).sort()).toEqual(
        names.filter(name => /own|other/.test(name)).sort(),
      );
      expect(namesIn(skipped).filter(name => !/slip|blank/.test(name))).toEqual([]);
    });
    await fc.assert(property, { seed: 14, numRuns: 12 });
  });
});

describe('a PDF that cannot be read', () => {
  test('a locked one says so, and one that only forbids changes is read', async () => {
    const locked = async passwords => {
      const pdf = await PDFDocument.load(await pdfOf(danfe(OWN)));
      pdf.encrypt(passwords);
      return reader.extractKeys(await pdf.save());
    };
    expect(await codeFor(locked({ userPassword: 'segredo' }))).toBe('pdf_locked');
    expect(await locked({ ownerPassword: 'segredo' })).toMatchObject([{ accessKey: OWN }]);
  });

  test('a cut one is broken', async () => {
    expect(await codeFor(reader.extractKeys((await pdfOf(danfe(OWN))).subarray(0, 400)))).toBe(
      'pdf_broken',
    );
  });

  test('200 pages are read, and 201 refused', async () => {
    const [found] = await read(...Array(200).fill(danfe(OWN)));
    expect(found.pages).toHaveLength(200);
    expect(await codeFor(read(...Array(201).fill({})))).toBe('pdf_too_long');
  });

  test('one that unpacks past the memory cap is refused, and the next file is read', async () => {
    const pdf = await PDFDocument.create();
    const contents = pdf.context.register(pdf.context.flateStream(new Uint8Array(140e6).fill(32)));
    pdf.addPage().node.addContentStream(contents);
    expect(await codeFor(reader.extractKeys(await pdf.save()))).toBe('reading_too_heavy');
    expect(await keysIn(danfe(OWN))).toEqual([OWN]);
  });

  test('damage anywhere gives the right key or a named refusal', async () => {
    const pdf = await printXml(sampleXmlBytes(OWN));
    const damage = fc.array(fc.tuple(fc.nat(pdf.length - 1), fc.nat(255)), {
      minLength: 1,
      maxLength: 4,
    });
    const property = fc.asyncProperty(damage, async changes => {
      const bytes = Uint8Array.from(pdf);
      for (const [at, byte] of changes) bytes[at] = byte;
      const answer = await reader.extractKeys(bytes).then(
        ([found]) => found.accessKey,
        error => error.code,
      );
      expect([OWN, 'no_key', 'pdf_broken', 'invalid_check_digit', 'unsupported_file']).toContain(
        answer,
      );
    });
    await fc.assert(property, { seed: 3, numRuns: 15 });
  });
});
