import { composeKey } from '#core';
import { signUp } from '../../../../testing/apiClient.js';
import {
  corpusManifest,
  describeWithOutsideFiles,
  readOutside,
} from '../../../../testing/outsideFiles.js';
import { inFours, pdfOf } from '../../../../testing/samplePdfs.js';
import { startTestServer } from '../../../../testing/server.js';
import { pictureOfPdf, tornForm } from '../../../../testing/tornForms.js';
import { createReader } from './index.js';

const KEYS = [composeKey({ number: 2 }), composeKey({ number: 1, model: '57' })];
const ROUTE = '/documents/extract-key';

let server;
let api;
beforeAll(async () => {
  server = await startTestServer();
  ({ api } = await signUp(server.url));
});
afterAll(() => server.close());

describe('POST /documents/extract-key', () => {
  test('gives the keys in page order', async () => {
    const pdf = await pdfOf(...KEYS.map(key => ({ barcodes: [key] })));
    expect(await api.upload(ROUTE, pdf)).toMatchObject({
      status: 200,
      body: { accessKey: KEYS[0], accessKeys: KEYS },
    });
  });

  test('says when there is none', async () => {
    expect(await api.upload(ROUTE, await pdfOf({}))).toMatchObject({
      status: 422,
      body: { code: 'no_key', message: 'No access key found in this file' },
    });
  });

  test('needs a signed-in user', async () => {
    expect((await server.api.upload(ROUTE, await pdfOf({}))).status).toBe(401);
  });
});

describe('printed digits', () => {
  const note = composeKey({ number: 48213 });
  const freight = composeKey({ model: '57', number: 911 });
  const suggested = async image => (await api.upload(ROUTE, await image.jpeg().toBuffer())).body;

  test('a torn form that lies on its side is only suggested, with its picture', async () => {
    const photo = (await tornForm(note)).rotate(97, { background: '#555' });
    const bytes = await photo.jpeg().toBuffer();
    expect(await api.upload(ROUTE, bytes)).toMatchObject({
      status: 422,
      body: { code: 'no_key', suggestedKeys: [note] },
    });
  });

  test('the notes that a DACTE lists are not suggested, even when its own key is gone', async () => {
    const citedKeys = [note, composeKey({ number: 7 })];
    expect((await suggested(await tornForm(freight, { citedKeys }))).suggestedKeys).toEqual([
      freight,
    ]);
    const blotted = await tornForm(freight, { citedKeys, blotKey: true });
    expect(await suggested(blotted)).not.toHaveProperty('suggestedKeys');
  });

  test('a wrong digit is left as it is, and a scanned stack names the page', async () => {
    const mistyped = note.slice(0, 43) + ((Number(note[43]) + 1) % 10);
    const scanOf = async lines => ({
      jpeg: await (await pictureOfPdf(await pdfOf({ lines }))).jpeg().toBuffer(),
    });
    const pdf = await pdfOf(
      { barcodes: [KEYS[0]] },
      await scanOf(['Chave de acesso', inFours(mistyped)]),
      await scanOf(['Chave de acesso', ...inFours(note).split(/(?<=^.{29}) /)]),
    );
    const crop = expect.stringMatching(/^data:image\/jpeg/);
    expect((await server.services.reader.read(pdf)).unread).toMatchObject([
      { pages: [1], suggestions: [{ characters: mistyped, confirmable: false, crop }] },
      { pages: [2], suggestions: [{ characters: note, confirmable: true, crop }] },
    ]);
  });
});

describe('the reader’s turns', () => {
  test('a short file overtakes another owner’s long one, whose progress only its owner sees', async () => {
    const { reader } = server.services;
    const pages = await pdfOf(
      ...Array(4).fill({ lines: ['DANFE', 'A form whose key box was left empty by its printer'] }),
    );
    const long = reader.read(pages, { owner: 'a', name: 'stack.pdf' });
    await reader.read(await pdfOf({ barcodes: [KEYS[0]] }), { owner: 'b' });
    expect(reader.progressOf('a')).toEqual([
      { file: 'stack.pdf', pagesRead: expect.any(Number), pageCount: 4 },
    ]);
    expect(reader.progressOf('b')).toEqual([]);
    expect(await reader.read(pages, { owner: 'a' })).toBe(await long);
    expect(reader.progressOf('a')).toEqual([]);
  });

  test('a page that takes too long refuses its file', async () => {
    const reader = createReader({ turnMs: 1 });
    await expect(reader.read(await pdfOf({}))).rejects.toMatchObject({ code: 'reading_timeout' });
    await reader.close();
  });
});

describeWithOutsideFiles('public PDFs and pictures', () => {
  const files = corpusManifest().filter(({ file }) => !file.startsWith('xml/'));

  test.each(files)('$file: $expect', async ({ file, expect: outcome, keys, note }) => {
    const { body } = await api.upload(ROUTE, readOutside('corpus', file));
    const allowed = { import: [keys], refuse: [note?.match(/Refusal: (\w+)/)?.[1]] };
    expect(allowed[outcome] ?? [keys, 'no_key']).toContainEqual(body.accessKeys ?? body.code);
    expect(keys).toEqual(expect.arrayContaining(body.suggestedKeys ?? []));
    if (outcome === 'printed_digits_only') expect(body.suggestedKeys).not.toHaveLength(0);
  });

  // Model-labelled, from each page's text.
  test.each([
    ['nfe-01', 'Empresa Lucro Presumido Ltda', '2020-01-01', 195000],
    ['nfe-05', 'Contribuinte A', undefined, 16474681],
    ['nfe-07', undefined, undefined, undefined],
    ['nfe-22', 'FARIAS E KLEIN LTDA.', '2014-06-05', 1001],
    ['nfe-23', 'Alimentos Ltda.', '2018-08-17', 325192],
    ['cte-01', undefined, undefined, 4700],
    ['cte-07', undefined, '2018-10-31', undefined],
  ])('%s prints %s, %s and %s', async (name, issuerName, issueDate, totalCents) => {
    const found = await server.services.reader.extractKeys(readOutside(`corpus/pdf/${name}.pdf`));
    expect(found).toMatchObject([{ issuerName, issueDate, totalCents }]);
  });

  test.each([
    ['img-dark-barcode.png', undefined],
    ['pdf-simplified-danfe-with-slip-on-same-page.pdf', undefined],
    ['img-iphone.heic', 'image_heic'],
  ])('%s gives its key, or is refused by name', async (name, code) => {
    const { body } = await api.upload(ROUTE, readOutside('corpus/untidy', name));
    expect(body.code ?? body.accessKey).toBe(
      code ?? '35261111222333000181550010000005011123456781',
    );
  });
});
