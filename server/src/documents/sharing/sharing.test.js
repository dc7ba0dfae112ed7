import { get } from 'node:http';
import { once } from 'node:events';
import { randomBytes } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import { composeKey, groupKey } from '#core';
import { succeeded } from '../../../../testing/apiClient.js';
import { passTime, useAuthority } from '../../../../testing/authority.js';
import { joinCompany } from '../../../../testing/members.js';
import { readPdf, scanPdf } from '../../../../testing/readPdf.js';
import { readIndex, readZip } from '../../../../testing/readZip.js';
import { sampleXml, sampleXmlBytes } from '../../../../testing/sampleXml.js';
import { storeFile } from '../files/store.js';
import { printXml } from '../../formats/printing/index.js';

const world = useAuthority();
let lastNumber = 1000;
const newKey = fields => composeKey({ number: (lastNumber += 1000), ...fields });

const correctionLetter = key =>
  Buffer.from(`<procEventoNFe xmlns="http://www.portalfiscal.inf.br/nfe" versao="1.00">
  <evento versao="1.00"><infEvento Id="ID110110${key}01"><chNFe>${key}</chNFe>
    <dhEvento>2027-01-05T11:00:00-03:00</dhEvento><tpEvento>110110</tpEvento><nSeqEvento>1</nSeqEvento>
    <detEvento versao="1.00"><xCorrecao>Peso bruto corrigido</xCorrecao></detEvento></infEvento></evento>
  <retEvento versao="1.00"><infEvento><cStat>135</cStat><nProt>135270000099999</nProt></infEvento></retEvento>
</procEventoNFe>`);

async function importFile({ api, company }, bytes) {
  const { results } = await succeeded(api.upload(`/companies/${company.id}/files`, bytes));
  expect(results).toMatchObject([{ ok: true }]);
  return results[0];
}

const importAndConsult = async (account, bytes) =>
  account.consult(await importFile(account, bytes));
const fetchPdf = ({ api }, { id }) => api.get(`/documents/${id}/pdf`);
const textOf = async reply => (await readPdf((await reply).body)).text;
const exportOf = async ({ api, company }, query = '') =>
  readZip(await succeeded(api.get(`/companies/${company.id}/export${query}`)));

/** Puts other bytes in the place of a document's XML, which no import would let through. */
async function replaceXml({ company }, { id }, bytes) {
  const { db } = world.server.services;
  const fileId = await storeFile(db, company.id, bytes);
  await db.updateTable('documents').set({ xmlFileId: fileId }).where('id', '=', id).execute();
  await db.updateTable('documentFiles').set({ fileId }).where('documentId', '=', id).execute();
}

describe("a document's PDF", () => {
  let account;
  beforeAll(async () => (account = await world.open()));

  test('is refused before authorization and after a denial, even with the XML at hand', async () => {
    const pending = await importFile(account, sampleXmlBytes(newKey(), { protocol: null }));
    const denied = await account.consult(await account.capture(newKey({ number: 7403 })));
    for (const document of [pending, denied]) {
      expect(await fetchPdf(account, document)).toMatchObject({
        status: 409,
        body: { message: 'Available after authorization' },
      });
    }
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
    const xml = sampleXml(key, { recipientCnpj: account.company.cnpj, items: 60 });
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
    expect(after.headers.get('content-disposition')).toContain('(cancelado, sandbox)');
    const { pages } = await readPdf(after.body);
    expect(pages.length).toBeGreaterThan(1);
    for (const page of pages) expect(page.text).toMatch(/CANCELAD/);
  });

  test('of a CF-e is there at once, and says that it is not verified', async () => {
    const coupon = await importFile(account, sampleXmlBytes(newKey({ model: '59' })));
    expect(await textOf(fetchPdf(account, coupon))).toMatch(/não verificado/i);
  });

  test('is the summary when the stored XML cannot be printed', async () => {
    const document = await importAndConsult(account, sampleXmlBytes(newKey()));
    await replaceXml(account, document, Buffer.from('<nfeProc/>'));
    const reply = await fetchPdf(account, document);
    expect(reply.headers.get('content-disposition')).toContain('(resumo, sandbox)');
    expect(await textOf(reply)).toContain('não é um DANFE');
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

describe('the export', () => {
  const keys = {
    full: newKey(),
    cancelled: newKey({ number: 5410 }),
    pending: newKey(),
    december: newKey({ issueMonth: '2026-12' }),
    deleted: newKey(),
    deletedBare: newKey(),
  };
  const copies = [{}, { notes: 'Segunda via' }].map(options => sampleXmlBytes(keys.full, options));
  const holds = (zip, bytes) => Object.values(zip).some(entry => bytes.equals(entry));
  const rowOf = (zip, key) => readIndex(zip).find(row => row['Chave de acesso'] === groupKey(key));
  let account;

  beforeAll(async () => {
    account = await world.open();
    await importAndConsult(account, copies[0]);
    await importFile(account, copies[1]);
    await importFile(account, correctionLetter(keys.full));
    await account.consult(await account.capture(keys.cancelled));
    await account.capture(keys.pending);
    await importFile(account, sampleXmlBytes(keys.december));
    for (const { id } of [
      await importFile(account, sampleXmlBytes(keys.deleted)),
      await account.capture(keys.deletedBare),
    ]) {
      await succeeded(account.api.delete(`/documents/${id}`));
    }
    const stranger = await world.open({ certificate: false });
    await importFile(stranger, sampleXmlBytes(newKey()));
  });

  test('of a month has its PDFs, every XML and event, and an index of what is cancelled or missing', async () => {
    const zip = await exportOf(account, '?month=2027-01');
    expect(readIndex(zip)).toHaveLength(3);
    for (const bytes of [...copies, correctionLetter(keys.full)])
      expect(holds(zip, bytes)).toBe(true);
    expect((await scanPdf(zip[rowOf(zip, keys.full)['Arquivo PDF']])).barcodes).toEqual([
      keys.full,
    ]);
    expect(rowOf(zip, keys.cancelled)).toMatchObject({ Situação: 'CANCELADO', XML: 'FALTA' });
    expect(rowOf(zip, keys.pending)).toMatchObject({ Situação: 'Não consultado', PDF: 'FALTA' });
    expect(Object.keys(zip).filter(path => !path.includes('sandbox'))).toEqual([]);
  });

  test('of everything has a folder a month, and the XML of deleted documents', async () => {
    const zip = await exportOf(account);
    expect(readIndex(zip)).toHaveLength(5);
    expect(rowOf(zip, keys.december)['Arquivo XML']).toMatch(/^2026-12\/XML\//);
    expect(rowOf(zip, keys.deleted)['Arquivo XML']).toMatch(/^Excluidos\//);
    expect(holds(zip, sampleXmlBytes(keys.deleted))).toBe(true);
  });

  test.each(['2027-13', '01/2027', '2027'])('refuses the month "%s"', async month => {
    const reply = await account.api.get(`/companies/${account.company.id}/export?month=${month}`);
    expect(reply).toMatchObject({
      status: 422,
      body: { message: expect.stringContaining('YYYY-MM') },
    });
  });

  test('has a link that needs no token, and ends with its time or its membership', async () => {
    const links = `/companies/${account.company.id}/export-links`;
    const anyone = world.server.api;
    expect((await account.api.post(links, { month: '2020-01' })).body.code).toBe(
      'nothing_to_export',
    );

    const { url, name } = await succeeded(account.api.post(links, { month: '2026-12' }));
    expect(name).toBe('Documentos Comercio Demo 2026-12 (sandbox).zip');
    expect(readIndex(readZip(await succeeded(anyone.get(url))))).toHaveLength(1);
    expect((await anyone.get(url.slice(0, -4))).body.code).toBe('export_link_expired');
    world.clock.advance(121_000);
    expect((await anyone.get(url)).body.code).toBe('export_link_expired');

    const operator = await joinCompany(world.server.url, account);
    const theirs = await succeeded(operator.api.post(links, {}));
    await succeeded(
      account.api.delete(`/companies/${account.company.id}/members/${operator.user.id}`),
    );
    expect((await anyone.get(theirs.url)).status).toBe(404);
  });

  test('waits for a slow client while the API answers, and a failure on the way cuts the download', async () => {
    const big = await world.open({ certificate: false });
    for (let i = 0; i < 24; i++) {
      const document = await importFile(big, sampleXmlBytes(newKey()));
      await replaceXml(big, document, randomBytes(1_000_000));
    }
    const { url } = await succeeded(big.api.post(`/companies/${big.company.id}/export-links`, {}));
    const [download] = await once(get(world.server.url + url), 'response');
    for (let i = 0; i < 30; i++) await succeeded(big.api.get('/health')).then(() => delay(20));

    // An export that had run ahead of its reader would hold these files already, and end well.
    const { db, log } = world.server.services;
    log.level = 'silent';
    await db.deleteFrom('files').where('companyId', '=', big.company.id).execute();
    await expect(download.toArray()).rejects.toMatchObject({ code: 'ECONNRESET' });
  });
});
