import { get } from 'node:http';
import { once } from 'node:events';
import { randomBytes } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { parseCents } from '#core';
import { succeeded } from '../../../../../testing/apiClient.js';
import { passTime, useAuthority } from '../../../../../testing/authority.js';
import { joinCompany } from '../../../../../testing/members.js';
import { scanPdf } from '../../../../../testing/readPdf.js';
import { readIndex, readZip } from '../../../../../testing/readZip.js';
import { sampleXmlBytes } from '../../../../../testing/sampleXml.js';
import {
  correctionLetter,
  exportOf,
  importFile,
  newKey,
  replaceXml,
  rowOf,
} from '../../../../../testing/sharing.js';
import { printXml } from '../../../formats/printing/index.js';

const world = useAuthority();
const importAndConsult = async (account, bytes) =>
  account.consult(await importFile(account, bytes));
const xmlFor = ({ company }, key, options) =>
  sampleXmlBytes(key, { recipientCnpj: company.cnpj, ...options });
const lastOf = async ({ api, company }) =>
  (await succeeded(api.get(`/companies/${company.id}/exports/last`))).export;
const keysIn = zip => readIndex(zip).map(row => row['Chave de acesso'].replaceAll(' ', ''));

describe('the export', () => {
  const keys = {
    full: newKey(),
    cancelled: newKey({ number: 5410 }),
    pending: newKey(),
    december: newKey({ issueMonth: '2026-12' }),
    deleted: newKey(),
    deletedBare: newKey(),
  };
  let copies;
  const holds = (zip, bytes) => Object.values(zip).some(entry => bytes.equals(entry));
  let account;

  beforeAll(async () => {
    account = await world.open();
    copies = [{}, { notes: 'Segunda via' }].map(options => xmlFor(account, keys.full, options));
    await importAndConsult(account, copies[0]);
    await importFile(account, copies[1]);
    await importFile(account, correctionLetter(keys.full));
    await account.consult(await account.capture(keys.cancelled));
    await account.capture(keys.pending);
    await importFile(account, xmlFor(account, keys.december));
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

  test("of any of the list's filters agrees with its plan, and with the list's total to the cent", async () => {
    const company = `/companies/${account.company.id}`;
    const choices = fc.record(
      {
        contents: fc.constantFrom('all', 'xml', 'pdf'),
        month: fc.constantFrom('2027-01', '2026-12'),
        status: fc.constantFrom('pending', 'authorized', 'cancelled'),
        flag: fc.constantFrom('no_xml', 'corrected'),
        q: fc.constant('metalurgica'),
      },
      { requiredKeys: ['contents'] },
    );
    const property = fc.asyncProperty(choices, async choice => {
      const query = `?${new URLSearchParams({ ...choice, type: '55' })}`;
      const { tally } = await succeeded(account.api.get(`${company}/export-plan${query}`));
      const totals = await succeeded(account.api.get(`${company}/totals${query}`));
      const zip = await exportOf(account, query);
      const rows = readIndex(zip);
      const count = pattern => Object.keys(zip).filter(path => pattern.test(path)).length;
      const sum = (cents, row) => cents + parseCents(row['Valor (R$)'].replaceAll('.', ''));
      expect([tally.count, tally.totalCents]).toEqual([totals.count, totals.totalCents]);
      expect([rows.length, rows.reduce(sum, 0)]).toEqual([totals.count, totals.totalCents]);
      expect([count(/PDF\//), count(/resumo/), count(/XML\//)]).toEqual([
        tally.full + tally.imported + tally.summary,
        tally.summary,
        tally.xml,
      ]);
      const paths = rows.flatMap(row => [row['Arquivo PDF'], row['Arquivo XML']]).filter(Boolean);
      expect(paths.sort()).toEqual(
        Object.keys(zip)
          .filter(path => /(PDF|XML)\//.test(path))
          .sort(),
      );
      expect(count({ xml: /\.pdf$/, pdf: /\.xml$/, all: /^$/ }[choice.contents])).toBe(0);
    });
    await fc.assert(property, { seed: 17, numRuns: 25 });
  });

  test("of several branches gives each a folder, and reaches nobody else's", async () => {
    const branch = await succeeded(
      account.api.post('/companies', { name: 'Filial', cnpj: '11444777000242', uf: 'SP' }),
    );
    const key = newKey();
    await importFile({ ...account, company: branch }, xmlFor({ company: branch }, key));
    const zip = await exportOf(account, `?month=2027-01&branches=${branch.id}`);
    expect(readIndex(zip)).toHaveLength(4);
    expect(rowOf(zip, key)).toMatchObject({
      Empresa: 'Filial',
      'Arquivo XML': `11444777000242 Filial/XML/${key} (sandbox).xml`,
    });
    const { company } = await world.open({ certificate: false });
    const path = `/companies/${account.company.id}/export?branches=${company.id}`;
    expect((await account.api.get(path)).status).toBe(404);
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
      await replaceXml(world.server.services.db, big, document, randomBytes(1_000_000));
    }
    const { url } = await succeeded(big.api.post(`/companies/${big.company.id}/export-links`, {}));
    const [download] = await once(get(world.server.url + url), 'response');
    for (let i = 0; i < 30; i++) await succeeded(big.api.get('/health')).then(() => delay(20));

    // An export that had run ahead of its reader would hold these files already, and end well.
    const { db, log } = world.server.services;
    log.level = 'silent';
    await db.deleteFrom('files').where('companyId', '=', big.company.id).execute();
    await expect(download.toArray()).rejects.toMatchObject({ code: 'ECONNRESET' });
    expect(await lastOf(big)).toBeNull();
  });
});

test('an imported PDF is exported as it came, once, though nobody consulted it', async () => {
  const account = await world.open({ certificate: false });
  const keys = [newKey(), newKey(), newKey()];
  const [alone, ...forms] = await Promise.all(keys.map(key => printXml(sampleXmlBytes(key))));
  const both = await PDFDocument.create();
  for (const form of forms)
    both.addPage((await both.copyPages(await PDFDocument.load(form), [0]))[0]);
  const scan = Buffer.from(await both.save());
  const { id } = await importFile(account, alone);
  await importFile(account, scan);
  const filesIn = zip => keys.map(key => Buffer.from(zip[rowOf(zip, key)['Arquivo PDF']]));

  const month = await exportOf(account, '?month=2027-01');
  expect(filesIn(month)).toEqual([alone, scan, scan]);
  expect(Object.keys(month)).toHaveLength(3);
  expect(rowOf(month, keys[0]).PDF).toMatch(/Somente o arquivo importado/);
  await succeeded(account.api.delete(`/documents/${id}`));
  expect(filesIn(await exportOf(account))).toEqual([alone, scan, scan]);
});

test('the check of the goods goes with everything, and not to the accountant', async () => {
  const account = await world.open({ certificate: false });
  const { id } = await importFile(account, xmlFor(account, newKey()));
  await succeeded(account.api.patch(`/documents/${id}/check`, { right: [1] }));
  const reportsIn = zip => Object.keys(zip).filter(path => path.includes('Conferencias/'));
  expect(reportsIn(await exportOf(account))).toHaveLength(1);
  expect(reportsIn(await exportOf(account, '?month=2027-01'))).toEqual([]);
});

test('the export of changes has what no finished export has sent as it stands', async () => {
  const account = await world.open();
  const exports = `/companies/${account.company.id}/exports`;
  const add = fields => importAndConsult(account, xmlFor(account, newKey(fields)));
  const changes = (more = '') => exportOf(account, `?changed=true${more}`);
  const [same, cancelled, deleted] = [await add(), await add(), await add()];
  const december = await add({ issueMonth: '2026-12' });
  expect(await lastOf(account)).toBeNull();

  await exportOf(account, '?month=2027-01');
  await exportOf(account, '?type=55');
  expect(await lastOf(account)).toMatchObject({ month: '2027-01', done: 3, contents: 'all' });
  expect(keysIn(await changes())).toEqual([december.accessKey]);

  await world.sandbox.cancel(cancelled.accessKey);
  await passTime(world.server, 2 * 3600_000);
  for (const document of [same, cancelled]) await account.consult(document);
  await succeeded(account.api.patch(`/documents/${same.id}`, { bookmarked: true }));
  await succeeded(account.api.delete(`/documents/${deleted.id}`));
  const fresh = await add();
  const expected = [cancelled, deleted, fresh].map(({ accessKey }) => accessKey);
  const zip = await changes('&contents=xml');
  expect(keysIn(zip)).toEqual(expected);
  expect(readIndex(zip)).toMatchObject([
    { Situação: 'CANCELADO', Observação: 'Alterado desde a última exportação' },
    { Observação: expect.stringContaining('Excluído') },
    { Observação: 'Novo' },
  ]);
  expect(keysIn(await changes('&contents=xml'))).toEqual([]);

  // Their PDFs have not gone yet, and a file that never arrived counts for nothing.
  expect(keysIn(await changes())).toEqual(expected);
  await succeeded(account.api.delete(`${exports}/${(await lastOf(account)).id}`));
  expect(keysIn(await changes())).toEqual(expected);
  const again = account.api.post(`/companies/${account.company.id}/export-links`, {
    changed: 'true',
  });
  expect((await again).body.code).toBe('nothing_changed');
});
