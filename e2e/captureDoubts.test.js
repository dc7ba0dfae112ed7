// What the app does when it cannot be sure of a key.
import sharp from 'sharp';
import { composeKey, groupKey } from '#core';
import { signUpWithCompany } from '../testing/apiClient.js';
import { pdfOf } from '../testing/samplePdfs.js';
import { tornForm } from '../testing/tornForms.js';
import { button, shown } from './support/browser.js';
import { cameraVideo, codePicture } from './support/camera.js';
import { documentsOnServer, openImport, pickFiles } from './support/capturing.js';
import { setUpPanel } from './support/panel.js';

const panel = setUpPanel();
const [note, other] = [48213, 7].map(number => composeKey({ number }));
const mistyped = note.slice(0, 43) + ((Number(note[43]) + 1) % 10);
const SMALL = { width: 340, height: 640 };

const keyField = page => page.getByRole('textbox', { name: 'Access key' });
const file = (name, bytes) => ({ name, mimeType: '', buffer: Buffer.from(bytes) });
const savedBy = async (account, count) =>
  (await documentsOnServer(account, count)).map(each => [each.accessKey, each.source]).sort();

async function start(options) {
  const account = await signUpWithCompany(panel.url);
  const device = await panel.open({ account, ...options });
  await shown(device.page, /No documents yet/);
  return { ...device, account };
}

test('the camera reads a torn form’s digits, and saves them only once they are confirmed', async () => {
  const form = sharp(await (await tornForm(note)).png().toBuffer());
  const head = await form
    .extract({ left: 700, top: 100, width: 1250, height: 700 })
    .png()
    .toBuffer();
  const { page, account } = await start({ camera: await cameraVideo([head]), viewport: SMALL });
  await button(page, 'Scan').click();
  await button(page, 'Read the digits').waitFor();
  expect((await page.getByTestId('guide').boundingBox()).height).toBeGreaterThan(130);
  await button(page, 'Read the digits').click();
  await page.getByRole('img', { name: 'The printed key' }).waitFor();
  await shown(page, groupKey(note));
  expect(await savedBy(account, 0)).toEqual([]);
  await button(page, 'It matches').click();
  await button(page, 'Save').click();
  expect(await savedBy(account, 1)).toEqual([[note, 'image']]);
});

test('every page of a PDF is named, and a near miss opens Manual key with what was read', async () => {
  const { page, account } = await start();
  const lines = key => ({
    lines: ['DANFE', 'Chave de acesso', groupKey(key), 'Consulta de autenticidade'],
  });
  const jpeg = await (await tornForm(note)).jpeg().toBuffer();
  const slip = { lines: ['Recibo do Pagador', 'Ficha de Compensação', 'Banco Exemplo'] };
  await pickFiles(
    page,
    file('stack.pdf', await pdfOf(lines(other), slip, { jpeg }, lines(mistyped))),
  );
  await shown(page, /^Page 3: No code could be read/);
  await shown(page, 'Page 4: Invalid check digit');
  await shown(page, 'Page 2: a bank slip, left out');
  await button(page, 'It matches').click();
  expect(await savedBy(account, 2)).toEqual([
    [other, 'pdf'],
    [note, 'pdf'],
  ]);
  await button(page, 'Manual key').click();
  expect(await keyField(page).inputValue()).toBe(groupKey(mistyped));
});

test('a photo gives a barcode and the QR code beside it, and a TIFF goes to the server', async () => {
  const { page, account } = await start();
  const freight = composeKey({ model: '57', number: 9 });
  const bars = await sharp(await codePicture(note))
    .rotate(25, { background: '#fff' })
    .png()
    .toBuffer();
  const qr = await codePicture(`https://example.com/?chCTe=${freight}&tpAmb=1`);
  const desk = sharp({ create: { width: 1200, height: 600, channels: 3, background: '#fff' } });
  desk.composite([
    { input: bars, gravity: 'west' },
    { input: qr, gravity: 'east' },
  ]);
  await pickFiles(page, [
    file('desk.png', await desk.png().toBuffer()),
    file(
      'scan.tif',
      await sharp(await codePicture(other))
        .tiff({ compression: 'lzw' })
        .toBuffer(),
    ),
  ]);
  expect((await savedBy(account, 3)).map(([key]) => key)).toEqual([other, note, freight]);
});

test('Batch scan asks about a coupon’s halves, names bad pasted lines, and rereads a removed sheet', async () => {
  const coupon = composeKey({ model: '59', number: 24 });
  const { page } = await start({ camera: await cameraVideo([note]) });
  await openImport(page, 'Batch scan');
  await button(page, 'Remove NF-e Nº 48213').click();
  await button(page, 'Remove NF-e Nº 48213').waitFor({ state: 'detached' });
  await button(page, 'Remove NF-e Nº 48213').waitFor();

  await page.keyboard.type(`${coupon.slice(0, 22)}\n${coupon.slice(22)}\n`);
  await shown(page, /may be of different coupons/);
  expect(await button(page, 'Remove CF-e Nº 24').count()).toBe(0);
  await button(page, 'It matches').click();
  await button(page, 'Remove CF-e Nº 24').waitFor();

  await page.evaluate(text => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text', text);
    window.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, `Chaves\n${other}\n${mistyped}`);
  await shown(page, '1 valid key, 1 refused, 1 line with no key');
  await button(page, 'Manual key').click();
  expect(await keyField(page).inputValue()).toBe(groupKey(mistyped));
});

test('Manual key has the focus, keeps what was typed, shows it all in large text, and takes a list', async () => {
  const { page, account } = await start({ viewport: SMALL, textScale: 2 });
  const hasFocus = () => page.waitForFunction(() => document.activeElement.tagName === 'TEXTAREA');
  await openImport(page, 'Manual key');
  await hasFocus();
  await page.keyboard.insertText(`Segue a chave ${groupKey(mistyped)}, obrigado`);
  await shown(page, 'Invalid check digit');
  expect(
    await keyField(page).evaluate(field => field.scrollHeight - field.clientHeight),
  ).toBeLessThan(2);

  await button(page, 'Back').click();
  await openImport(page, 'Manual key');
  expect(await keyField(page).inputValue()).toBe(groupKey(mistyped));
  await button(page, 'Clear').click();
  await hasFocus();

  await page.keyboard.insertText(`${other}\n${mistyped}`);
  await button(page, 'Save (1)').waitFor();
  await button(page, 'Save (1)').click();
  expect(await savedBy(account, 1)).toEqual([[other, 'manual']]);
  expect(await keyField(page).inputValue()).toBe(groupKey(mistyped));
});
