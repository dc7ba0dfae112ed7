import bwip from 'bwip-js';
import sharp from 'sharp';
import { checkedItems, checkOf, formatTaxId } from '#core';
import { signUpWithCompany, succeeded } from '../testing/apiClient.js';
import { importSample, prepareLoad } from '../testing/dock.js';
import { joinCompany } from '../testing/members.js';
import { readPdf } from '../testing/readPdf.js';
import { button, sharedFile, shown } from './support/browser.js';
import { cameraVideo } from './support/camera.js';
import { openImport } from './support/capturing.js';
import { setUpPanel } from './support/panel.js';

const API = /^\/(companies|documents|operations|health|account|auth)/;
const cutOff = new Set();
// At the socket and for one user, so that the panel still reloads and a colleague still works.
const panel = setUpPanel({
  wrap: app => (request, response) =>
    API.test(request.url) && cutOff.has(request.headers.authorization)
      ? request.socket.destroy()
      : app(request, response),
});
const setOffline = ({ token }, offline) => cutOff[offline ? 'add' : 'delete'](`Bearer ${token}`);

const visible = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const rowsOf = (page, testId) => visible(page, testId).getByRole('listitem');

/** Runs in the page: keeps each signal's words and tone, and counts the different sounds. */
function watchSignals() {
  window.signals = {};
  new MutationObserver(() => {
    const signal = document.querySelector('[data-testid^=signal-]');
    const number = /Nº (\d+)/.exec(signal?.textContent)?.[1];
    if (number) window.signals[number] ??= `${signal.dataset.testid} ${signal.textContent}`;
  }).observe(document.body, { subtree: true, childList: true, characterData: true });
  window.sounds = new Set();
  const { start } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function () {
    window.sounds.add(this.buffer.length);
    start.call(this);
  };
}

async function scanLoad({ page, context }, account) {
  await page.evaluate(watchSignals);
  await openImport(page, 'Batch scan');
  await shown(page, formatTaxId(account.company.cnpj));
  await page.getByRole('heading', { name: '12 scanned' }).waitFor({ timeout: 100_000 });
  await page.waitForFunction(() => Object.keys(window.signals).length === 12);
  await shown(page, '2 problems');
  await shown(page, '1 more on the CT-e');

  const {
    113410: cancelled,
    71059: stray,
    30197: repeat,
    ...rest
  } = await page.evaluate(() => window.signals);
  expect(cancelled).toMatch(/^signal-bad .Cancelled.*Embalagens Amostra/);
  expect(stray).toMatch(/^signal-bad .For Filial Santos/);
  expect(repeat).toMatch(
    new RegExp(`^signal-waiting .Already arrived.*\\d:\\d\\d · ${account.email}`),
  );
  expect(Object.values(rest).filter(said => /^signal-good .Authorized/.test(said))).toHaveLength(9);
  expect(await page.evaluate(() => window.sounds.size)).toBe(3);
  // Or the camera would fill the tray again.
  await context.clearPermissions();
}

async function expectDelivery(page, strayWords = /^.NF-e Nº 71059: For Filial Santos/) {
  await shown(page, '12 documents');
  await shown(
    page,
    strayWords.source.includes('Santos') ? /For Filial Santos/ : /For another CNPJ/,
  );
  expect(await rowsOf(page, 'attention').allTextContents()).toEqual([
    expect.stringMatching(/^.NF-e Nº 113410: Cancelled/),
    expect.stringMatching(strayWords),
    expect.stringMatching(/^.NF-e Nº 111976 was not scanned.*CT-e Nº 9104 lists it/),
    expect.stringMatching(/^.NF-e Nº 30197 had already arrived/),
  ]);
  expect(await rowsOf(page, 'in-order').count()).toBe(9);
}

async function startLoad() {
  const account = await signUpWithCompany(panel.url);
  const load = await prepareLoad(account);
  await panel.server.services.jobs.idle();
  const keys = load.sheets.map(sheet => sheet.accessKey);
  const camera = await cameraVideo([null, ...keys], { seconds: 0.7 });
  const device = await panel.open({ account, camera });
  await shown(device.page, 'Transportes Modelo S.A.');
  return { ...device, ...load, account };
}

describe('a load of 12', () => {
  test('names the cancelled, stray, repeated and missing notes, and settles them', async () => {
    const load = await startLoad();
    const { page, account, branch, stray, missing } = load;
    await scanLoad(load, account);
    await button(page, 'Save all (12)').click();
    await expectDelivery(page);

    await button(page, /^Move: /).click();
    await button(page, /Move to Filial Santos/).click();
    await shown(page, 'Moved to Filial Santos');
    const { items } = await succeeded(account.api.get(`/companies/${branch.id}/documents`));
    expect(items).toMatchObject([
      { accessKey: stray.accessKey, status: 'authorized', arrivedBy: account.email, flags: [] },
    ]);

    await button(page, /^Scan: /).click();
    await shown(page, /No camera found|Camera access is off/);
    await page.keyboard.type(`${missing}\n`);
    await button(page, 'Save all (1)').click();
    // Nobody had consulted it, so its answer comes while the delivery is open.
    await shown(page, '10 in order');
    expect(await rowsOf(page, 'attention').count()).toBe(2);

    await button(page, 'Manifest 9').click();
    await page.getByRole('radio', { name: /Confirm operation/ }).click();
    await page.getByRole('dialog').getByRole('button').last().click();
    await shown(page, '9 succeeded, 0 failed');

    await button(page, 'Share PDF').click();
    await button(page, /One PDF/).click();
    await button(page.getByRole('dialog'), 'Share').click();
    // One page each, with the missing note in the place of the one that was moved.
    expect((await readPdf((await sharedFile(page)).bytes)).pages).toHaveLength(12);
  });

  test('says the same offline, across a reload, and a second device then agrees', async () => {
    const load = await startLoad();
    const { page, account } = load;
    const colleague = await joinCompany(panel.url, account);
    // The decoder is fetched ahead of its first use.
    await page.waitForFunction(() => performance.getEntriesByName(`${origin}/decoder.js`).length);
    setOffline(account, true);
    await page.reload();
    await shown(page, /You are offline/);
    await scanLoad(load, account);
    await page.reload();
    await button(page, 'Save all (12)').click();
    await expectDelivery(page);
    await page.reload();
    await expectDelivery(page);
    await shown(page, /^Offline: this is what the device knew/);

    setOffline(account, false);
    await page.reload();
    const second = await panel.open({ account: colleague, path: '/panel/deliveries' });
    await button(second.page, /12 documents/).click();
    // The colleague is no user of the other branch.
    await expectDelivery(second.page, /^.NF-e Nº 71059: For another CNPJ(?!.*Move)/);

    await button(second.page, /Transportes Modelo/).click();
    await shown(second.page, 'Notes on this CT-e');
    await button(second.page, /NF-e Nº 48213/).click();
    await shown(second.page, `Recorded by ${account.email}`);
    await shown(second.page, 'Produto de teste 3');
    await button(second.page, /CT-e Nº 9104/).waitFor();
  });
});

test('goods are checked offline by camera, scanner and hand, merge, and become a report', async () => {
  const account = await signUpWithCompany(panel.url);
  const colleague = await joinCompany(panel.url, account);
  const GTINS = { 1: '7891000100103', 2: '4006381333931' };
  const item = n => ({ gtin: GTINS[n], quantity: '12.0000' });
  const { id, accessKey } = await importSample(account, { number: 5 }, { items: 6, item });
  const box = { bcid: 'ean13', text: GTINS[1], scale: 3, padding: 14, backgroundcolor: 'FFFFFF' };
  const camera = await cameraVideo([await bwip.toBuffer(box)]);
  const { page } = await panel.open({ account, camera });
  // Nobody opens the note: the device fetches its items by itself.
  await page.waitForResponse(/\/content$/);
  await shown(page, 'Metalúrgica Exemplo Ltda');
  await page.waitForTimeout(300);
  setOffline(account, true);
  await page.goto(`/panel/check/${accessKey}`);

  await button(page, 'Scan products').click();
  await shown(page, '1 of 6 checked');
  await button(page, 'Close the camera').click();
  await page.keyboard.type('7891000055120\n');
  await shown(page, 'No item has the code 7891000055120');
  await page.keyboard.type(`${GTINS[2]}\n`);
  await shown(page, '2 of 6 checked');

  await button(page, /Produto de teste 3/).click();
  await page.getByRole('radio', { name: 'Damaged' }).click();
  const quantity = page.getByRole('textbox', { name: 'Quantity damaged' });
  for (const [typed, refusal] of [
    ['1.500', /Type 1500 or 1,5/],
    ['13', /The note has only 12 UN/],
  ]) {
    await quantity.fill(typed);
    await button(page, 'Save').click();
    await shown(page, refusal);
  }
  await quantity.fill('2.5');
  await page.getByRole('textbox', { name: 'Note' }).fill('Caixa molhada');
  const picture = sharp({ create: { width: 320, height: 240, channels: 3, background: '#963' } });
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (
    await chooser
  ).setFiles({ name: 'caixa.png', mimeType: 'image/png', buffer: await picture.png().toBuffer() });
  await button(page, 'Photo 1').waitFor();
  await button(page, 'Save').click();
  await shown(page, '2,5 damaged');

  await page.reload();
  await shown(page, '3 of 6 checked');
  await button(page, 'Share the report').click();
  await shown(page, /The check is kept on this device/);

  const remarks = [{ id: 'theirs', item: 4, kind: 'short', quantity: 2 }];
  await succeeded(colleague.api.patch(`/documents/${id}/check`, { remarks }));
  await succeeded(colleague.api.delete(`/documents/${id}`));
  await button(page, 'The rest is right').click();
  await shown(page, '6 of 6 checked');
  setOffline(account, false);
  await page.reload();
  await shown(page, '2 short');
  await shown(page, 'This document was deleted. Your check is kept with it.');
  await button(page, 'Restore the document').click();

  await button(page, 'Share the report').click();
  const report = await sharedFile(page);
  expect(report.name).toBe('Conferencia NF-e 5 Metalurgica Exemplo (sandbox).pdf');
  expect(report.bytes.includes('/DCTDecode')).toBe(true);
  const { text } = await readPdf(report.bytes);
  expect(text).toContain(`Avaria de 2,5 UN Caixa molhada Registrado por ${account.email}`);
  expect(text).toContain(`Falta de 2 UN Registrado por ${colleague.email}`);
  const saved = await succeeded(colleague.api.get(`/documents/${id}`));
  expect(checkedItems(checkOf(saved)).size).toBe(6);

  // An older database is put back, and the device sends the check and its photo again.
  await page.goto('/health');
  const { db } = panel.server.services;
  await db.deleteFrom('photos').where('documentId', '=', id).execute();
  await db.updateTable('documents').set({ dock: null, seq: 1 }).where('id', '=', id).execute();
  await db
    .updateTable('companies')
    .set({ changeSeq: 1 })
    .where('id', '=', account.company.id)
    .execute();
  await Promise.all([page.waitForResponse(/\/photos$/), page.goto('/')]);
  const [photoId] = checkOf(saved).remarks[0].photos;
  expect((await account.api.get(`/documents/${id}/photos/${photoId}`)).status).toBe(200);
});
