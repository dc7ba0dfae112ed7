import { composeKey } from '#core';
import { signUpWithCompany, succeeded } from '../testing/apiClient.js';
import { giveCertificate } from '../testing/authority.js';
import { readPdf } from '../testing/readPdf.js';
import { readIndex, readZip } from '../testing/readZip.js';
import { sampleXmlBytes } from '../testing/sampleXml.js';
import { button, downloaded, DESKTOP, sharedFile, shown, tab } from './support/browser.js';
import { cachedFiles, waitForCache, waitForOfflineCode } from './support/cache.js';
import { card, longPress } from './support/list.js';
import { setUpPanel } from './support/panel.js';

const panel = setUpPanel();
const PDF_ROUTE = /\/documents\/[\w-]+\/pdf$/;

// The sandbox limits how often one key is asked about, whoever asks.
let lastCode = 0;

/** A company with an authorized NF-e for each number, and a device that shows them. */
async function openWith(numbers, { items = 2, ...options } = {}) {
  const account = await signUpWithCompany(panel.url);
  await giveCertificate(account);
  const add = async number => {
    const xml = sampleXmlBytes(composeKey({ number, code: ++lastCode }), {
      items,
      recipientCnpj: account.company.cnpj,
    });
    const [{ id }] = (
      await succeeded(account.api.upload(`/companies/${account.company.id}/files`, xml))
    ).results;
    return { ...(await succeeded(account.api.post(`/documents/${id}/consult`))), xml };
  };
  const documents = [];
  for (const number of numbers) documents.push(await add(number));
  return { ...(await panel.open({ account, ...options })), account, documents, add };
}

/** Waits until the viewer has drawn a page with ink on it. */
const drawnPage = page =>
  page.waitForFunction(() => {
    const canvas = document.querySelector('[role=document] canvas');
    return canvas
      ?.getContext('2d')
      .getImageData(0, 0, canvas.width, canvas.height)
      .data.some((value, at) => at % 4 === 0 && value < 60);
  });

async function declareAware(page) {
  const sheet = page.getByRole('dialog').last();
  await sheet.getByRole('radio', { name: /Aware of operation/ }).click();
  await button(sheet, /^(Register|Submit|Send)/).click();
}

async function select(page, [first, ...others]) {
  await longPress(card(page, first));
  for (const number of others) await card(page, number).click();
  await button(page, 'Share').click();
}

test('Acceptance check 12: Share opens the share sheet with the PDF attached', async () => {
  const { page, documents } = await openWith([48213]);
  await card(page, 48213).click();
  await button(page, 'Share PDF').click();
  const file = await sharedFile(page);
  expect(file).toMatchObject({
    name: 'NF-e 48213 Metalurgica Exemplo (sandbox).pdf',
    type: 'application/pdf',
  });
  expect((await readPdf(file.bytes)).text).toMatch(/DANFE[^]*Produto de teste 2/);

  await button(page, 'Share XML').click();
  expect((await sharedFile(page, 1)).bytes).toEqual(documents[0].xml);
});

test('a browser with no share sheet downloads the PDF, and says so', async () => {
  const { page } = await openWith([1], { shareSheet: false });
  await card(page, 1).click();
  const { name, bytes } = await downloaded(page, () => button(page, 'Share PDF').click());
  await shown(page, /so it was downloaded/);
  expect(name).toBe('NF-e 1 Metalurgica Exemplo (sandbox).pdf');
  expect((await downloaded(page, () => button(page, 'Download').click())).bytes).toEqual(bytes);
});

test('offline, a PDF that was fetched ahead views, zooms, prints and shares', async () => {
  const { page, context } = await openWith([2], { items: 90 });
  await waitForCache(page, 2);
  await waitForOfflineCode(page);
  await context.setOffline(true);

  await card(page, 2).click();
  await button(page, 'View PDF').click();
  await drawnPage(page);
  await shown(page, /Page 1 of [2-9]/);
  const viewer = page.getByRole('document', { name: 'PDF of NF-e Nº 2' });
  await button(page, 'Zoom in').click();
  expect(await viewer.evaluate(pages => pages.scrollWidth / pages.clientWidth)).toBeGreaterThan(
    1.3,
  );
  await viewer.evaluate(pages => pages.scrollTo(0, pages.scrollHeight));
  await shown(page, /Page (\d) of \1/);

  await button(page, 'Share').click();
  const { bytes } = await sharedFile(page);
  await page.evaluate(() => {
    const printing = frame => ({
      print: async () => (window.printed = (await (await fetch(frame.src)).blob()).size),
    });
    Object.defineProperty(HTMLIFrameElement.prototype, 'contentWindow', {
      get() {
        return printing(this);
      },
    });
  });
  await button(page, 'Print').click();
  expect(await (await page.waitForFunction(() => window.printed)).jsonValue()).toBe(bytes.length);
});

test('a download that is cut is not cached, and a PDF that the device lacks says why', async () => {
  const { page, context, add } = await openWith([]);
  await shown(page, '0 documents');
  await context.route(PDF_ROUTE, async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.body()).subarray(0, 900),
      headers: response.headers(),
    });
  });
  await add(3);
  await card(page, 3).getByText('Authorized').click();
  await button(page, 'Share PDF').click();
  await shown(page, 'Not saved on this device yet. Connect to get it');
  expect((await cachedFiles(page)).filter(name => name.includes('_pdf_'))).toEqual([]);

  await context.unroute(PDF_ROUTE);
  await button(page, 'Share PDF').click();
  expect((await readPdf((await sharedFile(page)).bytes)).text).toContain('DANFE');
});

test('the cached copy is replaced when the document is cancelled, and erased at sign-out', async () => {
  const {
    page,
    context,
    account,
    documents: [{ id, accessKey }],
  } = await openWith([4]);
  await waitForCache(page, 2);
  panel.server.services.sandbox.cancel(accessKey);
  const { pdfVersion } = await succeeded(account.api.post(`/documents/${id}/consult`));
  while (!(await cachedFiles(page)).some(name => name.endsWith(pdfVersion)))
    await page.waitForTimeout(50);
  expect(await cachedFiles(page)).toHaveLength(2);

  await context.setOffline(true);
  await card(page, 4).click();
  await button(page, 'Share PDF').click();
  const { name, bytes } = await sharedFile(page);
  expect(name).toContain('cancelada');
  expect((await readPdf(bytes)).text).toMatch(/CANCELAD/);

  await context.setOffline(false);
  await button(page, 'Back').click();
  await tab(page, 'Settings').click();
  await button(page, /Sign out/).click();
  await waitForCache(page, 0);
});

test('offline, several documents go as one PDF, in the order of the list', async () => {
  const { page, context } = await openWith([11, 12, 13]);
  await waitForCache(page, 6);
  await waitForOfflineCode(page);
  await context.setOffline(true);
  await select(page, [11, 13, 12]);
  await button(page, /One PDF/).click();
  await shown(page, '3 full forms');
  await button(page.getByRole('dialog'), 'Share').click();
  const { pages } = await readPdf((await sharedFile(page)).bytes);
  expect(pages.map(({ text }) => Number(/000\.000\.0(\d\d)/.exec(text)[1]))).toEqual([13, 12, 11]);
});

test('a mixed selection says what it lacks, mends it, and is never shared stale', async () => {
  const { page, account, documents } = await openWith([21]);
  for (const number of [22, 23]) await account.capture(composeKey({ number, code: ++lastCode }));
  await select(page, [23, 22, 21]);
  const sheet = page.getByRole('dialog').first();
  for (const text of ['1 full form', '2 without PDF', '2 without XML', 'No PDF: not consulted yet'])
    await shown(sheet, text);

  await button(sheet, 'Consult 2 at the authority').click();
  await shown(sheet, '2 summaries, not the full form');
  await button(sheet, /ZIP for accounting/).click();
  await button(sheet, 'Save to files').waitFor();
  expect(await page.evaluate(() => window.sharedFiles.length)).toBe(0);

  panel.server.services.sandbox.cancel(documents[0].accessKey);
  await succeeded(account.api.post(`/documents/${documents[0].id}/consult`));
  // The device may hear of it before the tap, or because of it.
  await button(sheet, 'Share').evaluateAll(([share]) => share?.click());
  await shown(sheet, /changed after the file was put together/);
  expect(await page.evaluate(() => window.sharedFiles.length)).toBe(0);

  await button(sheet, 'Get the XML of 2 with “Aware of operation”').click();
  await declareAware(page);
  await shown(sheet, '3 full forms');
  await button(sheet, /ZIP for accounting/).click();
  const zip = readZip((await downloaded(page, () => button(page, 'Save to files').click())).bytes);
  const index = readIndex(zip);
  expect(index.map(row => [row.Número, row.PDF, row.Situação])).toEqual([
    ['23', 'Completo', 'Autorizado'],
    ['22', 'Completo', 'Autorizado'],
    ['21', 'Completo', 'CANCELADO'],
  ]);
  expect(Buffer.from(zip[index[2]['Arquivo XML']])).toEqual(documents[0].xml);
});

test('the viewer says that a summary is one, and turns into the full form when the XML comes', async () => {
  const { page, account } = await openWith([], { viewport: DESKTOP });
  const { id, accessKey } = await account.capture(composeKey({ number: 25, code: ++lastCode }));
  await succeeded(account.api.post(`/documents/${id}/consult`));
  await page.goto(`/panel/document/${accessKey}/pdf`);
  await drawnPage(page);
  const notice = await shown(page, /only a summary, not the DANFE/);
  await page.keyboard.press('PageDown');
  await page.waitForFunction(() => document.querySelector('[role=document]').scrollTop > 0);

  await button(page, 'Get the XML with “Aware of operation”').click();
  await declareAware(page);
  await notice.waitFor({ state: 'hidden' });
  await button(page, 'Share').click();
  const { name, bytes } = await sharedFile(page);
  expect(name).not.toContain('resumo');
  expect((await readPdf(bytes)).text).toContain('DADOS DOS PRODUTOS');
});

test('a link opens the PDF with no account until it is revoked', async () => {
  const { page } = await openWith([26], { permissions: ['clipboard-read', 'clipboard-write'] });
  await card(page, 26).click();
  await button(page, 'Share a link').click();
  await shown(page, /no address that others can reach/);
  await button(page, 'Create link').click();
  await button(page, 'Copy link').click();
  await shown(page, 'Link copied');
  const url = await page.evaluate(() => navigator.clipboard.readText());
  const opened = await fetch(url);
  expect((await readPdf(Buffer.from(await opened.arrayBuffer()))).text).toContain('DANFE');

  await button(page, 'Close').click();
  await button(page, 'Revoke').click();
  await shown(page, 'No link is live.');
  expect((await fetch(url)).status).toBe(404);
});

test('putting a file together can be cancelled', async () => {
  const { page, context, add } = await openWith([]);
  await shown(page, '0 documents');
  let release;
  const held = new Promise(resolve => (release = resolve));
  await context.route(PDF_ROUTE, route => held.then(() => route.continue()));
  await add(31);
  await card(page, 31).getByText('Authorized').waitFor();
  await select(page, [31]);
  await button(page, /One PDF/).click();
  await button(page, 'Cancel').click();
  release();
  await waitForCache(page, 2);
  await button(page, /One PDF/).waitFor();
  expect(await page.evaluate(() => window.sharedFiles.length)).toBe(0);
});

test('a month goes to the accountant from Settings', async () => {
  const { page, account } = await openWith([41, 42], { viewport: DESKTOP });
  await account.capture(composeKey({ number: 43, issueMonth: '2026-12' }));
  await shown(page, '3 documents');
  await tab(page, 'Settings').click();
  await button(page, /Export for accounting/).click();
  await shown(page, '1 document · 1 without PDF · 1 without XML');
  await button(page, /^\W*01\/2027/).click();
  await shown(page, '2 full forms');
  const { name, bytes } = await downloaded(page, () => button(page, 'Export').click());
  expect(name).toBe('Documentos Comercio Demo 2027-01 (sandbox).zip');
  expect(readIndex(readZip(bytes)).map(row => row.Número)).toEqual(['41', '42']);
  await shown(page, /Sent to your browser’s downloads/);
  await button(page, 'Close').click();

  await button(page, /New or changed.*01\/2027 · PDFs and XML · 2 documents/).click();
  await button(page, 'Consult 1 at the authority').click();
  await shown(page, '1 summary, not the full form');
  const rest = await downloaded(page, () => button(page, 'Export as it is').click());
  expect(readIndex(readZip(rest.bytes)).map(row => row.Número)).toEqual(['43']);
});
