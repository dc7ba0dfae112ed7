import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { composeKey, groupKey } from '#core';
import { zipSync } from 'fflate';
import { signUpWithCompany, succeeded } from '../testing/apiClient.js';
import { sampleXmlBytes } from '../testing/sampleXml.js';
import { button, shown, signIn } from './support/browser.js';
import { codePicture } from './support/camera.js';
import { documentsOnServer, pickFiles } from './support/capturing.js';
import { setUpPanel } from './support/panel.js';

// At the socket, since a browser's offline switch does not reach every service worker.
let reachable = true;
const panel = setUpPanel({
  wrap: app => (request, response) =>
    reachable ? app(request, response) : request.socket.destroy(),
});
const keys = [1, 2, 3, 4].map(number => composeKey({ number }));
const xmlOf = key => Buffer.from(sampleXmlBytes(key));
const file = (name, bytes) => ({ name, mimeType: '', buffer: Buffer.from(bytes) });
const forPage = files => files.map(({ name, buffer }) => [name, [...buffer]]);

async function start() {
  const account = await signUpWithCompany(panel.url);
  const device = await panel.open({ account });
  await shown(device.page, /No documents yet/);
  return { ...device, account };
}

/** What the system does with a share: it posts the form that the manifest describes. */
async function share(page, { action, method, enctype, params }, { files = [], text = '' }) {
  const post = ([target, fileField, textField, shared, words]) => {
    const transfer = new DataTransfer();
    for (const [name, bytes] of shared) transfer.items.add(new File([new Uint8Array(bytes)], name));
    const make = (tag, fields) => Object.assign(document.createElement(tag), fields);
    const form = make('form', target);
    form.append(
      make('input', { type: 'file', name: fileField, files: transfer.files }),
      make('textarea', { name: textField, value: words }),
    );
    document.body.appendChild(form).submit();
  };
  const fields = [params.files[0].name, params.text, forPage(files), text];
  await Promise.all([
    page.waitForEvent('load'),
    page.evaluate(post, [{ action, method, enctype }, ...fields]),
  ]);
}

test('the panel installs, and a share waits through sign-in and an outage for its company', async () => {
  const account = await signUpWithCompany(panel.url);
  const other = await succeeded(
    account.api.post('/companies', { name: 'Padaria Sol', cnpj: '60701190000104', uf: 'SP' }),
  );
  const { page, context } = await panel.open({ serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  const browser = await context.newCDPSession(page);
  const { data, errors } = await browser.send('Page.getAppManifest');
  const { share_target: target, icons } = JSON.parse(data);
  expect(errors).toEqual([]);
  for (const { src } of icons) expect((await page.request.get(src)).status()).toBe(200);

  const files = keys.slice(0, 2).map((key, index) => file(`nota ${index}.xml`, xmlOf(key)));
  await share(page, target, { files, text: 'Seguem as notas' });
  await shown(page, /Sign in, and then choose the company/);
  await signIn(page, account);
  await page.getByRole('radio', { name: /Padaria Sol/ }).waitFor();

  reachable = false;
  await page.reload();
  await shown(page, 'nota 1.xml');
  await page.getByRole('radio', { name: /Padaria Sol/ }).click();
  await button(page, 'Import').last().click();
  await shown(page, /It will be imported when the connection returns/);
  reachable = true;
  expect(await documentsOnServer({ ...account, company: other }, 2)).toHaveLength(2);
  expect(await documentsOnServer(account, 0)).toEqual([]);

  // The device's faults would hold a request to this address.
  const text = `https://www.nfce.fazenda.sp.gov.br/qrcode?p=${keys[2]}|2|1|1|ABCD`;
  await share(page, target, { text });
  await button(page, 'Check the keys').click();
  expect(await page.getByRole('textbox', { name: 'Access key' }).inputValue()).toBe(
    groupKey(keys[2]),
  );

  await share(page, target, { files });
  await button(page, 'Discard').click();
  await shown(page, 'Nothing was imported');
  const inbox = await page.evaluate(
    async () => (await (await caches.open('shares')).keys()).length,
  );
  expect(inbox).toBe(0);
});

test('a pasted screenshot and email are imported, and the picture of copied cells is not', async () => {
  const { page, account } = await start();
  const paste = (files, texts = {}) =>
    page.evaluate(
      ([pasted, words]) => {
        const clipboardData = new DataTransfer();
        for (const entry of Object.entries(words)) clipboardData.setData(...entry);
        for (const [name, bytes] of pasted)
          clipboardData.items.add(new File([new Uint8Array(bytes)], name));
        const event = new ClipboardEvent('paste', {
          clipboardData,
          bubbles: true,
          cancelable: true,
        });
        return document.body.dispatchEvent(event) ? 'left to the page' : 'taken';
      },
      [forPage(files), texts],
    );
  const mail = [
    'From: nfe@example.com',
    'Content-Type: application/xml; name="nota.xml"',
    'Content-Transfer-Encoding: base64',
    '',
    xmlOf(keys[1]).toString('base64'),
  ].join('\r\n');
  const screenshot = file('image.png', await codePicture(keys[0]));

  const cells = { 'text/plain': 'Moinho', 'text/html': '<td>Moinho</td>' };
  expect(await paste([screenshot], cells)).toBe('left to the page');
  expect(await paste([screenshot, file('nota.eml', mail)])).toBe('taken');
  const documents = await documentsOnServer(account, 2);
  expect(documents.map(each => each.accessKey).sort()).toEqual(keys.slice(0, 2).sort());
});

describe('what one request cannot take goes in parts, with one outcome', () => {
  // Playwright hands a page bytes far more slowly than a path.
  const folder = mkdtempSync(path.join(tmpdir(), 'taxdocs-parts-'));
  afterAll(() => rmSync(folder, { recursive: true }));

  const outcomeOf = async (page, picked) => {
    const files = [picked].flat().map(({ name, buffer }) => {
      writeFileSync(path.join(folder, name), buffer);
      return path.join(folder, name);
    });
    const statuses = [];
    page.on('response', reply => reply.url().endsWith('/files') && statuses.push(reply.status()));
    await pickFiles(page, files);
    const outcome = await (await shown(page, /documents imported/)).textContent();
    return { outcome, statuses };
  };

  test('a ZIP of more than 25 MB, with a document in two parts and a file too large', async () => {
    const { page, account } = await start();
    const noise = [randomBytes(13 * 2 ** 20).fill(0, 0, 8192), { level: 0 }];
    const zip = zipSync({
      'a.xml': xmlOf(keys[0]),
      'one.bin': noise,
      'two.bin': noise,
      'março.zip': zipSync({ 'a again.xml': xmlOf(keys[0]), 'b.xml': xmlOf(keys[1]) }),
      'huge.pdf': [new Uint8Array(26 * 2 ** 20), { level: 1 }],
    });
    expect(await outcomeOf(page, file('lot.zip', zip))).toEqual({
      outcome: '2 documents imported, 3 failed',
      statuses: [200, 200],
    });
    await shown(page, 'huge.pdf: The file is larger than 25 MB');
    expect(await documentsOnServer(account, 2)).toHaveLength(2);
  });

  test('ZIPs in a ZIP that pass 5,000 files together', async () => {
    const { page } = await start();
    const notes = Object.fromEntries(Array.from({ length: 2500 }, (_, n) => [n, Buffer.from('x')]));
    const month = key => zipSync({ ...notes, 'nota.xml': xmlOf(key) }, { level: 0 });
    const zip = zipSync({ 'jan.zip': month(keys[0]), 'feb.zip': month(keys[1]) });
    expect(await outcomeOf(page, file('year.zip', zip))).toEqual({
      outcome: expect.stringMatching(/^2 documents imported, 5,?000 failed$/),
      statuses: Array(6).fill(200),
    });
  });

  test('hundreds of XMLs chosen at once', async () => {
    const { page } = await start();
    const [first, second] = keys.map(xmlOf);
    const files = Array.from({ length: 201 }, (_, n) => file(`${n}.xml`, n ? first : second));
    expect(await outcomeOf(page, files)).toEqual({
      outcome: '2 documents imported',
      statuses: [200],
    });
    await shown(page, '201 XML files');
  });
});
