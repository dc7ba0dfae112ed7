import { randomUUID } from 'node:crypto';
import { PDFDocument } from '@cantoo/pdf-lib';
import { succeeded } from '../../../../testing/apiClient.js';
import { passTime, useAuthority } from '../../../../testing/authority.js';
import { joinCompany } from '../../../../testing/members.js';
import { readPdf, scanPdf } from '../../../../testing/readPdf.js';
import { sampleXml, sampleXmlBytes } from '../../../../testing/sampleXml.js';
import {
  correctionLetter,
  exportOf,
  importFile,
  newKey,
  replaceXml,
  rowOf,
} from '../../../../testing/sharing.js';
import { tableContents } from '../../../../testing/traces.js';
import { examine } from '../../formats/model/signature.js';
import { printXml } from '../../formats/printing/index.js';

const world = useAuthority();

const importAndConsult = async (account, bytes) =>
  account.consult(await importFile(account, bytes));
const fetchPdf = ({ api }, { id }) => api.get(`/documents/${id}/pdf`);
const textOf = async reply => (await readPdf((await reply).body)).text;

describe("a document's PDF", () => {
  let account;
  beforeAll(async () => (account = await world.open()));

  test('is refused for a bare key and after a denial, each with its reason', async () => {
    const denied = await account.consult(await account.capture(newKey({ number: 7403 })));
    expect(await fetchPdf(account, await account.capture(newKey()))).toMatchObject({
      status: 409,
      body: { message: 'Available after authorization' },
    });
    expect(await fetchPdf(account, denied)).toMatchObject({
      status: 409,
      body: { code: 'pdf_denied' },
    });
  });

  test('is a summary, then the imported pages, then the full form, under a new version each time', async () => {
    const key = newKey();
    const document = await account.consult(await account.capture(key));
    const issuersPdf = await printXml(sampleXmlBytes(key, { issuerName: 'Papel do Emitente' }));
    const versions = new Set();
    async function current() {
      const reply = await fetchPdf(account, document);
      expect(reply.headers.get('file-version')).toBe((await account.read(document)).pdfVersion);
      versions.add(reply.headers.get('file-version'));
      const pdf = await scanPdf(reply.body);
      expect(pdf.barcodes).toEqual([key]);
      return pdf.text;
    }

    expect(await current()).toMatch(new RegExp(`não é um DANFE.*${document.protocol}`));
    await importFile(account, issuersPdf);
    const imported = await current();
    expect(imported).toContain('Papel do Emitente');
    expect(imported).toMatch(/não verificado/i);
    await importFile(account, sampleXmlBytes(key, { issuerName: 'Dados do XML' }));
    expect(await current()).toContain('Dados do XML');
    expect(versions.size).toBe(3);
  });

  test("holds only that document's pages of an imported PDF", async () => {
    const keys = [newKey(), newKey()];
    const both = await PDFDocument.create();
    for (const key of keys) {
      const one = await PDFDocument.load(await printXml(sampleXmlBytes(key)));
      both.addPage((await both.copyPages(one, [0]))[0]);
    }
    const { results } = await succeeded(
      account.api.upload(`/companies/${account.company.id}/files`, await both.save()),
    );
    const reply = await fetchPdf(account, await account.consult(results[1]));
    expect((await scanPdf(reply.body)).barcodes).toEqual([keys[1]]);
  });

  test('is verified only when the digest matches, and is marked and renamed once cancelled', async () => {
    const key = newKey();
    const options = { recipientCnpj: account.company.cnpj, items: 60 };
    const [digest] = examine(sampleXmlBytes(key, options)).digests;
    const xml = sampleXml(key, { ...options, digest });
    await world.sandbox.load(xml, { authorizedAt: world.clock.now() });
    const document = await importAndConsult(account, xml);
    const before = await fetchPdf(account, document);
    expect(before.headers.get('content-type')).toBe('application/pdf');
    expect(before.headers.get('content-disposition')).toContain(
      `"NF-e ${document.number} Metalurgica Exemplo (sandbox).pdf"`,
    );
    expect(await textOf(before)).not.toMatch(/não verificado|cancelad/i);

    await world.sandbox.cancel(key);
    await passTime(world.server, 2 * 3600_000);
    await account.consult(document);
    const after = await fetchPdf(account, document);
    expect(after.headers.get('file-version')).not.toBe(before.headers.get('file-version'));
    expect(after.headers.get('content-disposition')).toContain('(cancelada, sandbox)');
    const { pages } = await readPdf(after.body);
    expect(pages.length).toBeGreaterThan(1);
    for (const page of pages) expect(page.text).toMatch(/CANCELAD/);
  });

  test('of a CF-e is there at once, and says that it is not verified', async () => {
    const coupon = await importFile(account, sampleXmlBytes(newKey({ model: '59' })));
    expect(await textOf(fetchPdf(account, coupon))).toMatch(/não verificado/i);
  });

  test('is the summary, and is called one, when the XML cannot be drawn', async () => {
    const options = { recipientCnpj: account.company.cnpj };
    const long = sampleXmlBytes(newKey(), { ...options, issuerName: 'Nome comprido '.repeat(330) });
    const damaged = await importAndConsult(account, sampleXmlBytes(newKey(), options));
    await replaceXml(world.server.services.db, account, damaged, Buffer.from('<nfeProc/>'));
    const known = await importAndConsult(account, long);
    expect(known).toMatchObject({ pdfKind: 'summary', hasXml: true });

    expect(rowOf(await exportOf(account), damaged.accessKey).PDF).toMatch(/^Resumo/);
    for (const document of [known, damaged]) {
      const reply = await fetchPdf(account, document);
      expect(reply.headers.get('content-disposition')).toContain('(resumo, sandbox)');
      expect(await textOf(reply)).toContain('não é um DANFE');
      const pdfVersion = reply.headers.get('file-version');
      expect(await account.read(document)).toMatchObject({ pdfKind: 'summary', pdfVersion });
    }
  });

  test('is followed by its latest correction letter, whichever kind it is', async () => {
    const key = newKey();
    const document = await account.consult(await account.capture(key));
    await importFile(account, correctionLetter(key, 'Transportadora trocada', 2));
    await importFile(account, correctionLetter(key, 'Peso bruto corrigido', 1));
    const xml = sampleXmlBytes(key, { recipientCnpj: account.company.cnpj });
    for (const next of [await printXml(xml), xml, null]) {
      const { pages, text } = await readPdf((await fetchPdf(account, document)).body);
      expect(pages.map(page => page.text)).toEqual([
        expect.stringContaining('Veja a carta ao final'),
        expect.stringMatching(
          /CARTA DE CORREÇÃO ELETRÔNICA.*Transportadora trocada.*não verificado/,
        ),
      ]);
      expect(text).not.toContain('Peso bruto corrigido');
      if (next) await importFile(account, next);
    }
  });
});

test('the XML comes back byte for byte, before authorization too, or is said to be missing', async () => {
  const account = await world.open({ certificate: false });
  const latin = Buffer.from(sampleXml(newKey()).replace(/UTF-8/i, 'ISO-8859-1'), 'latin1');
  const reply = await account.api.get(`/documents/${(await importFile(account, latin)).id}/xml`);
  expect(reply.body.equals(latin)).toBe(true);
  expect(reply.headers.get('content-type')).toBe('application/xml');

  const bare = await account.capture(newKey());
  expect((await account.api.get(`/documents/${bare.id}/xml`)).body.code).toBe('xml_unavailable');
});

describe('a link', () => {
  let account;
  beforeAll(async () => (account = await world.open()));
  const authorized = async () => account.consult(await account.capture(newKey()));
  const linkTo = ({ id }, body, { api } = account) =>
    succeeded(api.post(`/documents/${id}/links`, body, { 'idempotency-key': randomUUID() }));
  const open = ({ url }, headers) => fetch(url, { headers });
  const statusOf = async link => (await open(link)).status;

  test('opens the current PDF with no account, shows a cancellation, and is stored nowhere', async () => {
    const document = await authorized();
    const link = await linkTo(document);
    expect(link).toMatchObject({
      reach: 'computer',
      expiresAt: new Date(world.clock.now() + 7 * 86_400_000).toISOString(),
    });
    const read = async () =>
      (await readPdf(Buffer.from(await (await open(link)).arrayBuffer()))).text;
    expect(Object.fromEntries((await open(link)).headers)).toMatchObject({
      'content-type': 'application/pdf',
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': expect.stringContaining('noindex'),
    });
    expect(await read()).not.toMatch(/CANCELAD/);
    await world.sandbox.cancel(document.accessKey);
    await passTime(world.server, 2 * 3600_000);
    await account.consult(document);
    expect(await read()).toMatch(/CANCELADA/);

    const { items } = await succeeded(account.api.get(`/documents/${document.id}/links`));
    expect(items).toMatchObject([{ id: link.id, createdByEmail: account.user.email }]);
    const stored = JSON.stringify([items, await tableContents(world.server.services.db)]);
    expect(stored).not.toContain(link.url.split('/').pop());
  });

  test('ends with its time, a revocation, its document or its maker, and stays ended', async () => {
    const document = await authorized();
    const path = `/documents/${document.id}`;
    const operator = await joinCompany(world.server.url, account);
    const [brief, one, other] = [
      await linkTo(document, { days: 1 }),
      await linkTo(document),
      await linkTo(document),
    ];
    const theirs = await linkTo(document, {}, operator);
    const statuses = () => Promise.all([brief, one, theirs, other].map(statusOf));

    world.clock.advance(86_400_000);
    expect(await statuses()).toEqual([404, 200, 200, 200]);
    await succeeded(account.api.delete(`${path}/links/${one.id}`));
    await succeeded(
      account.api.delete(`/companies/${account.company.id}/members/${operator.user.id}`),
    );
    expect(await statuses()).toEqual([404, 404, 404, 200]);
    expect((await account.api.delete(`${path}/links`)).status).toBe(204);
    expect(await (await open(other, { accept: 'text/html' })).text()).toMatch(/Este link expirou/);

    const last = await linkTo(document);
    await succeeded(account.api.delete(path));
    await succeeded(account.api.post(`${path}/restore`));
    expect(await statusOf(last)).toBe(404);
  });

  test('needs a PDF, is built on PUBLIC_URL, and can be opened only so often', async () => {
    const bare = await account.capture(newKey());
    expect((await account.api.post(`/documents/${bare.id}/links`)).body.code).toBe(
      'pdf_unavailable',
    );
    const document = await authorized();
    const { settings } = world.server.services;
    settings.PUBLIC_URL = 'https://docs.example.com';
    const { url, reach } = await linkTo(document).finally(() => delete settings.PUBLIC_URL);
    expect([url, reach]).toEqual([
      expect.stringMatching(/^https:\/\/docs\.example\.com\/shared\/[\w-]{43}$/),
      'public',
    ]);

    const link = await linkTo(document);
    for (let opened = 0; opened < 100; opened++) expect(await statusOf(link)).toBe(200);
    expect(await statusOf(link)).toBe(429);
  });
});
