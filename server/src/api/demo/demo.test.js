import { readScan } from '#core';
import { apiClient, succeeded } from '../../../../testing/apiClient.js';
import { scanPdf } from '../../../../testing/readPdf.js';
import { startTestServer } from '../../../../testing/server.js';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

async function tryDemo() {
  const { token, companyId } = await succeeded(server.api.post('/demo'));
  const api = apiClient(server.url, token);
  await server.services.jobs.idle();
  const [company] = (await succeeded(api.get('/companies'))).items;
  return {
    api,
    company,
    documents: (await succeeded(api.get(`/companies/${companyId}/documents`))).items,
  };
}

test('each demo is a company of its own, with a certificate and documents that the sandbox has answered for', async () => {
  const [first, second] = await Promise.all([tryDemo(), tryDemo()]);
  expect(first.company.cnpj).not.toBe(second.company.cnpj);
  for (const { company, documents } of [first, second]) {
    expect(company.certificate.subjectCnpj).toBe(company.cnpj);
    expect(documents[0]).toMatchObject({ manifestation: 'aware', pdfKind: 'full' });
    expect(documents.map(document => document.status)).toEqual([
      'authorized',
      'authorized',
      'authorized',
      'pending',
      'authorized',
      'authorized',
      'cancelled',
    ]);
  }
});

test('every sample scans as its key, printed or pictured, and is new to a demo', async () => {
  const { items } = await succeeded(server.api.get('/demo/samples'));
  const { barcodes, qrCodes } = await scanPdf(await succeeded(server.api.get('/demo/samples.pdf')));
  const scans = [...barcodes, ...qrCodes].map(readScan);
  expect(scans.map(scan => scan.key).sort()).toEqual(items.map(item => item.accessKey).sort());
  expect(scans.flatMap(scan => scan.cautions)).toEqual([]);

  const { api, company } = await tryDemo();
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
