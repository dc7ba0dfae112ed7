import {
  cnpjRoot,
  EVENT_CODES,
  FLAGS,
  formatCents,
  missingNotes,
  objectionTo,
  readScan,
} from '#core';
import { apiClient, succeeded } from '../../../../testing/apiClient.js';
import { readPdf, scanPdf } from '../../../../testing/readPdf.js';
import { startTestServer } from '../../../../testing/server.js';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

async function tryDemo() {
  const { token } = await succeeded(server.api.post('/demo'));
  const api = apiClient(server.url, token);
  const { items: companies } = await succeeded(api.get('/companies'));
  const documents = [];
  for (const { id } of companies) {
    documents.push(...(await succeeded(api.get(`/companies/${id}/documents?limit=200`))).items);
  }
  const read = ({ id }, what = '') => succeeded(api.get(`/documents/${id}${what}`));
  async function ask(document, what, body) {
    await succeeded(api.post(`/documents/${document.id}/${what}`, body));
    await server.services.jobs.idle();
    return read(document);
  }
  const flagged = flag => documents.find(({ flags }) => flags.includes(flag));
  return { api, companies, company: companies[0], documents, read, ask, flagged };
}

let demo;
beforeAll(async () => (demo = await tryDemo()));

test('a demo has two branches of its own, three months of documents and every flag', async () => {
  const { companies, documents } = demo;
  const [root, sameRoot] = companies.map(({ cnpj }) => cnpjRoot(cnpj));
  expect(sameRoot).toBe(root);
  expect(companies.map(({ certificate }) => cnpjRoot(certificate.subjectCnpj))).toEqual([
    root,
    root,
  ]);
  expect(documents.length).toBeGreaterThan(200);
  expect(new Set(documents.flatMap(({ flags }) => flags))).toEqual(new Set(FLAGS));
  const times = documents.flatMap(each => [each.createdAt, each.arrivedAt, each.cancelledAt]);
  const ages = times.filter(Boolean).map(time => (Date.now() - Date.parse(time)) / 86_400_000);
  expect(Math.min(...ages)).toBeGreaterThan(-0.01);
  expect(Math.max(...ages)).toBeGreaterThan(85);

  const { settings } = server.services;
  settings.DEFAULT_PLAN = 'basic';
  const other = await tryDemo().finally(() => (settings.DEFAULT_PLAN = 'standard'));
  expect(other.company.cnpj).not.toBe(demo.company.cnpj);
  expect(other.documents).toHaveLength(documents.length);
});

test('each kind of document is as the sandbox and its own files say', async () => {
  const { api, documents, read, ask } = demo;
  const kindOf = each => [each.model, each.status, each.manifestation, each.flags].join();
  const FACTS = [
    'status',
    'protocol',
    'authorizedAt',
    'cancelledAt',
    'totalCents',
    'issueDate',
    'flags',
  ];
  const factsOf = document => [
    document.number,
    document.events.length,
    ...FACTS.map(name => document[name]),
  ];
  for (const document of new Map(documents.map(each => [kindOf(each), each])).values()) {
    if (document.status === 'pending' || document.flags.includes('cancelled_by_file')) continue;
    expect(factsOf(await ask(document, 'consult'))).toEqual(factsOf(document));
    if (!document.hasXml || document.flags.includes('differs')) continue;
    const { text } = await readPdf(await read(document, '/pdf'));
    expect(text).toContain(formatCents(document.totalCents));
    const [item] = (await read(document, '/content')).items;
    if (!item) continue;
    const list = `/companies/${document.companyId}/documents?q=${item.orderNumber} ${item.code}`;
    expect((await succeeded(api.get(list))).items.map(({ id }) => id)).toContain(document.id);
  }
});

test('what a flag offers does settle it', async () => {
  const { api, companies, ask, flagged } = demo;
  const confirm = document => ask(document, 'events', { code: EVENT_CODES.confirmed });
  expect((await ask(flagged('cancelled_by_file'), 'consult')).flags).toEqual([
    'cancelled_after_arrival',
  ]);
  expect((await confirm(flagged('deadline_near'))).flags).toEqual([]);
  const summary = demo.documents.find(each => each.verdict && each.flags.includes('no_xml'));
  expect(await confirm(summary)).toMatchObject({ flags: [], totalCents: summary.totalCents });
  expect((await confirm(flagged('differs'))).flags).toEqual([]);
  const move = { companyId: companies[1].id };
  const moved = await succeeded(api.post(`/documents/${flagged('other_recipient').id}/move`, move));
  expect((await ask(moved, 'consult')).flags).toEqual(['not_arrived']);
});

test('the printed load has a cancelled note, and lacks one that its CT-e cites', async () => {
  const { barcodes } = await scanPdf(await succeeded(server.api.get('/demo/load.pdf')));
  const documentOf = key =>
    demo.documents.find(each => each.accessKey === key && each.companyId === demo.company.id);
  const objections = barcodes.map(key => objectionTo(documentOf(key))?.code);
  expect(objections.sort()).toEqual(['cancelled', ...Array(4).fill(undefined)]);
  expect(missingNotes(barcodes, documentOf)).toHaveLength(1);
});

test('every sample scans as its key, printed or pictured, and is new to a demo', async () => {
  const { items } = await succeeded(server.api.get('/demo/samples'));
  const { barcodes, qrCodes } = await scanPdf(await succeeded(server.api.get('/demo/samples.pdf')));
  const scans = [...barcodes, ...qrCodes].map(readScan);
  expect(scans.map(scan => scan.key).sort()).toEqual(items.map(item => item.accessKey).sort());
  expect(scans.flatMap(scan => scan.cautions)).toEqual([]);

  const { api, company } = demo;
  for (const { accessKey, picture } of items) {
    const png = Buffer.from(picture.split(',')[1], 'base64');
    expect(await succeeded(api.upload('/documents/extract-key', png))).toMatchObject({ accessKey });
    await succeeded(
      api.post(`/companies/${company.id}/documents`, { accessKey, source: 'barcode' }),
    );
  }
});

test.each([
  [{ AUTHORITY: 'production' }, 'sandbox_only'],
  [{ SIGN_UP: 'closed' }, 'sign_up_closed'],
])('with %j there is no demo', async (change, code) => {
  const { settings } = server.services;
  const before = { ...settings };
  Object.assign(settings, change);
  const reply = await server.api.post('/demo').finally(() => Object.assign(settings, before));
  expect(reply.body.code).toBe(code);
});
