import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { composeKey } from '#core';
import { signUpWithCompany, succeeded } from '../../../../testing/apiClient.js';
import {
  corpusManifest,
  describeWithOutsideFiles,
  readOutside,
} from '../../../../testing/outsideFiles.js';
import { readPdf } from '../../../../testing/readPdf.js';
import { pdfOf } from '../../../../testing/samplePdfs.js';
import { sampleXml, sampleXmlBytes } from '../../../../testing/sampleXml.js';
import { startTestServer } from '../../../../testing/server.js';
import {
  distributionOf,
  eventXml,
  lotOf,
  mailOf,
  withoutDeclaration,
} from '../../../../testing/untidyXml.js';
import { receiveItem } from '../../authority/consultation/verdicts.js';
import { changeDocument, findDocument } from '../records/records.js';
import { printXml } from '../../formats/printing/index.js';
import { attachXml, refreshContent } from './attach.js';
import { readFile } from './store.js';

let server, account;
beforeAll(async () => (server = await startTestServer()));
beforeEach(async () => (account = await signUpWithCompany(server.url)));
afterAll(() => server.close());

const KEY = composeKey({ number: 1 });
const upload = (bytes, fields) =>
  account.api.upload(`/companies/${account.company.id}/files`, bytes, fields);
const importAll = async (...file) => (await succeeded(upload(...file))).results;
const documentOf = ({ id }) => succeeded(account.api.get(`/documents/${id}`));
const imported = async bytes => documentOf((await importAll(bytes))[0]);

/** Runs a step of the authority's on the document's row, and gives the bytes that are then printed. */
const asAuthority = step =>
  server.services.db.transaction().execute(async db => {
    await step(db, await findDocument(db, account.company.id, KEY));
    return readFile(db, (await findDocument(db, account.company.id, KEY)).xmlFileId);
  });

test.each(['55', '65', '57', '67', '59'])(
  'an XML of model %s fills its document and sets no status',
  async model => {
    const accessKey = composeKey({ model, number: 7 });
    const document = await imported(sampleXmlBytes(accessKey, { items: 2 }));
    expect(document).toMatchObject({
      accessKey,
      source: 'xml',
      status: 'pending',
      protocol: null,
      issuerName: 'Metalúrgica Exemplo Ltda',
      issueDate: '2027-01-05',
      totalCents: 24690,
      recipientCnpj: '11444777000161',
      xmlCheck: 'unverified',
    });
    expect(document.details.parties[0]).toMatchObject({ role: 'issuer', taxId: '11222333000181' });
  },
);

test('an XML joins the document that was scanned, and a second copy overwrites nothing', async () => {
  const { id } = await account.capture(KEY, 'barcode');
  const first = sampleXmlBytes(KEY);
  expect(await importAll(first)).toMatchObject([{ ok: true, id, created: false }]);
  expect(await imported(sampleXmlBytes(KEY, { issuerName: 'Outra' }))).toMatchObject({
    source: 'barcode',
    issuerName: 'Metalúrgica Exemplo Ltda',
  });
  expect(await asAuthority(() => {})).toEqual(first);
});

test('the copy with a protocol is preferred to a bare one', async () => {
  await importAll(sampleXmlBytes(KEY, { protocol: null }));
  await importAll(sampleXmlBytes(KEY));
  expect(await asAuthority(() => {})).toEqual(sampleXmlBytes(KEY));
});

test('an event makes a pending document, joins its timeline once, and sets no status', async () => {
  await importAll(eventXml(KEY));
  expect(await imported(`${eventXml(KEY)}\n`)).toMatchObject({
    status: 'pending',
    events: [
      { code: '110111', state: 'accepted', origin: 'imported', justification: 'Pedido desfeito' },
    ],
  });
});

test('an event that the authority refused is not shown as registered', async () => {
  const { events } = await imported(eventXml(KEY, { cStat: '501' }));
  expect(events).toMatchObject([{ state: 'rejected' }]);
});

test('a lot gives each of its documents', async () => {
  const keys = [1, 2, 3].map(number => composeKey({ number }));
  const results = await importAll(
    `<lote>${keys.map(key => withoutDeclaration(sampleXml(key))).join('')}</lote>`,
  );
  expect(results.map(result => result.accessKey)).toEqual(keys);
});

test('a PDF is kept with each of its documents that the user chose, and gives way to the XML', async () => {
  const keys = [1, 2, 3].map(number => composeKey({ model: '59', number }));
  const pdf = await pdfOf(...(await Promise.all(keys.map(key => printXml(sampleXmlBytes(key))))));
  const results = await importAll(pdf, { accessKeys: keys.slice(1).join(',') });
  expect(results.map(result => result.accessKey)).toEqual(keys.slice(1));
  expect(await documentOf(results[0])).toMatchObject({ source: 'pdf', pdfKind: 'imported' });

  const { pages } = await readPdf(
    await succeeded(account.api.get(`/documents/${results[0].id}/pdf`)),
  );
  expect(pages).toHaveLength(1);
  expect(pages[0].text.replaceAll(' ', '')).toContain(keys[1]);
  expect(await imported(sampleXmlBytes(keys[1]))).toMatchObject({ pdfKind: 'full' });
});

test('a ZIP reports on each file, and a bad one does not stop the rest', async () => {
  const good = Array.from({ length: 60 }, (_, n) => [
    `mês/${n + 1}.xml`,
    sampleXmlBytes(composeKey({ number: n + 1 })),
  ]);
  const results = await importAll(
    zipSync({
      'cut.xml': sampleXmlBytes(KEY).subarray(0, 500),
      '__MACOSX/._1.xml': Buffer.from('x'),
      'in.zip': zipSync({ 'deep.zip': zipSync({}) }),
      ...Object.fromEntries(good),
    }),
  );
  expect(results.filter(result => result.ok)).toHaveLength(60);
  expect(results.filter(result => !result.ok)).toMatchObject([
    { file: 'cut.xml', code: 'xml_broken' },
    { file: 'in.zip/deep.zip', code: 'zip_nested' },
  ]);
});

test.each([
  ['xml_has_dtd', '<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>'],
  ['xml_too_deep', '<a>'.repeat(65) + '</a>'.repeat(65)],
  ['xml_too_large', `<a>${' '.repeat(10 * 1024 * 1024)}</a>`],
  ['xml_summary_only', `<resNFe><chNFe>${KEY}</chNFe></resNFe>`],
  ['xml_several_documents', sampleXml(KEY).replace(/<infNFe.*<\/infNFe>/s, '$&$&')],
  [
    'invalid_check_digit',
    sampleXml(KEY).replaceAll(KEY, KEY.slice(0, 43) + ((Number(KEY[43]) + 1) % 10)),
  ],
  ['unsupported_model', `<MDFe><infMDFe><infNFe><chNFe>${KEY}</chNFe></infNFe></infMDFe></MDFe>`],
  ['xml_too_many_events', eventXml(KEY).repeat(101)],
  ['file_empty', ''],
  ['no_key', '<order><number>1</number></order>'],
])('an XML is refused with %s, and nothing is imported', async (code, xml) => {
  expect(await importAll(xml)).toMatchObject([{ ok: false, code }]);
  expect(
    (await succeeded(account.api.get(`/companies/${account.company.id}/documents`))).items,
  ).toEqual([]);
});

test('a ZIP past a limit, or cut short, is refused whole', async () => {
  const entries = count =>
    Object.fromEntries(Array.from({ length: count }, (_, n) => [`${n}.xml`, Buffer.from('<a/>')]));
  const swollen = Buffer.from(zipSync(entries(1)));
  swollen.writeUInt32LE(251 * 1024 * 1024, swollen.indexOf('PK\x01\x02') + 24);
  expect((await upload(zipSync(entries(5001), { level: 0 }))).body.code).toBe('zip_too_many');
  expect((await upload(swollen)).body.code).toBe('zip_too_large');
  expect((await upload(zipSync(entries(3)).subarray(0, 100))).body.code).toBe('zip_broken');
});

test('the archives of one upload share its limits', async () => {
  const folders = count =>
    zipSync(
      Object.fromEntries(Array.from({ length: count }, (_, n) => [`${n}/`, Buffer.alloc(0)])),
    );
  const inner = zipSync({ 'a.xml': sampleXmlBytes(KEY) });
  const files = { 'a.zip': inner, 'b.zip': folders(4995), 'c.zip': folders(2) };
  expect(await importAll(zipSync(files))).toMatchObject([
    { ok: true, file: 'a.zip/a.xml' },
    { file: 'b.zip', code: 'no_key' },
    { file: 'c.zip', code: 'zip_too_many' },
  ]);
});

test('an email with nothing attached says so', async () => {
  expect(await importAll(mailOf({}), { name: 'a.eml' })).toMatchObject([
    { ok: false, code: 'mail_empty', file: 'a.eml' },
  ]);
});

test('the files put in are those saved, already held and refused by name', async () => {
  const numbers = fc.integer({ min: 1, max: 6 });
  const several = fc.array(numbers, { minLength: 2, maxLength: 3 });
  const leaf = fc.oneof(
    numbers.map(number => ({ numbers: [number], pack: ([xml]) => xml })),
    several.map(each => ({ numbers: each, pack: lotOf })),
    several.map(each => ({ numbers: each, pack: distributionOf })),
    fc
      .constantFrom('', 'texto', '<a/>', sampleXml(KEY).slice(0, 900), 'PK\x03\x04')
      .map(junk => ({ junk })),
  );
  const holder = content =>
    fc.record({
      wrap: fc.constantFrom(zipSync, mailOf),
      files: fc.array(content, { minLength: 1, maxLength: 3 }),
    });
  let series = 0;

  /** The bytes of a file, after noting in `expected` what each document or file in it must give. */
  function build({ junk, numbers: own, pack, wrap, files }, path, expected) {
    if (wrap) {
      const inside = (file, n) => [`f${n}`, build(file, [...path, `f${n}`], expected)];
      return wrap(Object.fromEntries(files.map(inside)));
    }
    const file = path.join('/');
    const keys = (own ?? []).map(number => composeKey({ series, number }));
    if (!own) expected.push({ file, ok: false, message: expect.any(String) });
    for (const accessKey of keys) {
      const created = !expected.some(each => each.accessKey === accessKey);
      expected.push({ file, ok: true, accessKey, created });
    }
    return Buffer.from(junk ?? pack(keys.map(key => sampleXml(key))));
  }

  await fc.assert(
    fc.asyncProperty(holder(fc.oneof(leaf, holder(leaf))), async tree => {
      series++;
      const expected = [];
      expect(await importAll(build(tree, [], expected))).toMatchObject(expected);
      const saved = await server.services.db
        .selectFrom('documents')
        .select('accessKey')
        .where(eb => eb.and({ companyId: account.company.id, series }))
        .execute();
      expect(saved).toHaveLength(expected.filter(each => each.created).length);
    }),
    { seed: 20270110, numRuns: 25 },
  );
});

describe("against the authority's digest", () => {
  const genuine = sampleXml(KEY);
  // The sample is already canonical, but for the namespace that its content inherits.
  const signed = /<infNFe.*<\/infNFe>/s
    .exec(genuine)[0]
    .replace(
      /<infNFe[^>]*>/,
      `<infNFe xmlns="http://www.portalfiscal.inf.br/nfe" Id="NFe${KEY}" versao="4.00">`,
    );
  const authorityDigest = createHash('sha1').update(signed).digest('base64');
  const consult = () =>
    asAuthority(async (db, row) =>
      refreshContent(db, await changeDocument(db, row, { authorityDigest })),
    );

  test.each([
    ['as issued', genuine],
    ['indented', genuine.replaceAll('><', '>\r\n  <')],
    ['in UTF-16', Buffer.from(`\ufeff${withoutDeclaration(genuine)}`, 'utf16le')],
    ['with prefixes', genuine.replace(/<(\/?)(\w)/g, '<$1n:$2').replaceAll(' xmlns=', ' xmlns:n=')],
  ])('the genuine file, %s, is verified', async (_, xml) => {
    const [result] = await importAll(xml);
    await consult();
    expect((await documentOf(result)).xmlCheck).toBe('verified');
  });

  test.each(['before', 'after'])(
    "a forged file imported %s the authority's summary leaves its issuer and total",
    async order => {
      const facts = { issuerName: 'Emitente Real', totalCents: 12345 };
      const summary = { accessKey: KEY, verdict: 'authorized', digest: authorityDigest, facts };
      const receiveSummary = () =>
        server.services.db
          .transaction()
          .execute(db =>
            receiveItem({ ...server.services, db, company: account.company }, summary),
          );
      if (order === 'after') await receiveSummary();
      const [result] = await importAll(sampleXml(KEY, { issuerName: 'Falsa', itemCents: 99 }));
      if (order === 'before') await receiveSummary();
      expect(await documentOf(result)).toMatchObject({ ...facts, xmlCheck: 'mismatch' });
    },
  );

  test("an altered file is flagged, and gives way to the authority's copy", async () => {
    const [result] = await importAll(genuine.replace('<vNF>123.45', '<vNF>923.45'));
    await consult();
    expect((await documentOf(result)).xmlCheck).toBe('mismatch');

    const bytes = Buffer.from(genuine);
    const printed = await asAuthority(db =>
      attachXml(
        { ...server.services, db },
        { companyId: account.company.id, bytes, origin: 'authority' },
      ),
    );
    expect(printed).toEqual(bytes);
    expect(await documentOf(result)).toMatchObject({
      xmlCheck: 'verified',
      totalCents: 12345,
      details: { importedCopyDiffers: true },
    });
  });
});

describeWithOutsideFiles('public XML files', () => {
  const files = corpusManifest().filter(entry => entry.file.startsWith('xml/'));
  const expecting = kind => files.filter(entry => entry.expect === kind);

  test.each(expecting('import'))(
    '$file is imported',
    async ({ file, keys, issuerName, totalCents }) => {
      expect(await imported(readOutside('corpus', file))).toMatchObject({
        accessKey: keys[0],
        issuerName,
        totalCents,
      });
    },
  );

  test.each(expecting('event'))(
    '$file joins the document that it names',
    async ({ file, keys, citedKeys = keys }) => {
      expect(await imported(readOutside('corpus', file))).toMatchObject({
        accessKey: citedKeys[0],
        status: 'pending',
        events: [{ state: 'accepted' }],
      });
    },
  );

  test.each(expecting('refuse'))('$file is refused', async ({ file, note }) => {
    expect(await importAll(readOutside('corpus', file))).toMatchObject([
      { ok: false, code: /Refusal: (\w+)/.exec(note)[1] },
    ]);
  });
});
