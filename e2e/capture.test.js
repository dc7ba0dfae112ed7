import { composeKey, groupKey } from '#core';
import sharp from 'sharp';
import { signUpWithCompany } from '../testing/apiClient.js';
import { photographBarcodes } from '../testing/barcodePictures.js';
import { button, shown } from './support/browser.js';
import { cameraVideo } from './support/camera.js';
import { documentsOnServer, openImport, PIX } from './support/capturing.js';
import { setUpPanel } from './support/panel.js';

const panel = setUpPanel();
const invoice = composeKey({ number: 48213 });
const receipt = composeKey({ model: '65', number: 77 });

/** Runs in the page: keeps each vibration, and each camera track so that its end can be seen. */
function watchDevice() {
  window.buzzes = [];
  navigator.vibrate = pattern => window.buzzes.push(Math.ceil(pattern.length / 2));
  window.tracks = [];
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async wanted => {
    const stream = await open(wanted);
    window.tracks.push(...stream.getTracks());
    return stream;
  };
}

async function start(sights, { seconds, held = [], ...options } = {}) {
  const account = await signUpWithCompany(panel.url);
  for (const key of held) await account.capture(key);
  const camera = sights && (await cameraVideo(sights, { seconds }));
  const device = await panel.open({ account, camera, ...options });
  await shown(device.page, held.length ? /11\.222\.333/ : /No documents yet/);
  await device.page.evaluate(watchDevice);
  return { ...device, account };
}

const buzzesOf = page => page.evaluate(() => window.buzzes);
const trayHolds = (page, count) =>
  page
    .getByRole('heading', { name: `${count} scanned`, exact: true })
    .waitFor({ timeout: 100_000 });
const keyField = page => page.getByRole('textbox', { name: 'Access key' });

describe('the scanner', () => {
  test('Acceptance check 3: a scanned model-55 barcode is saved as pending, from a barcode', async () => {
    const { page, account } = await start([invoice]);
    await button(page, 'Scan').click();
    await shown(page, groupKey(invoice));
    await button(page, 'Save').click();
    await page.waitForURL(`**/document/${invoice}`);
    await shown(page, 'Pending');
    expect(await documentsOnServer(account, 1)).toMatchObject([
      { accessKey: invoice, status: 'pending', source: 'barcode' },
    ]);
    expect(await buzzesOf(page)).toEqual([1]);
    expect(await page.evaluate(() => window.tracks.map(track => track.readyState))).toEqual([
      'ended',
    ]);
  });

  test('Acceptance check 5: the QR code of a held document opens it as already imported', async () => {
    const { page, context, account } = await start([`https://sefaz.example/qr?p=${receipt}|3|1`], {
      held: [receipt],
    });
    await openImport(page, 'Camera');
    await shown(page, 'Already imported');
    await page.waitForURL(`**/document/${receipt}`);

    await button(page, 'Back').click();
    await context.setOffline(true);
    await button(page, 'Scan').click();
    await page.waitForURL(`**/document/${receipt}`);
    expect(await documentsOnServer(account, 1)).toHaveLength(1);
  });

  test('shows a QR code’s date and total, and Scan next keeps the read without buzzing again', async () => {
    const { page, account } = await start([
      `https://sefaz.example/qr?p=${receipt}|3|1|05|60.90|||c2ln`,
    ]);
    await button(page, 'Scan').click();
    await shown(page, 'R$ 60,90');
    await shown(page, /05\/01\/2027/);
    await button(page, 'Scan next').click();
    await page.waitForTimeout(1500);
    expect(await buzzesOf(page)).toEqual([1]);

    await button(page, 'Close the camera').click();
    await shown(page, '1 scanned document is not saved yet');
    await button(page, 'Open the tray').click();
    await button(page, 'Save all (1)').click();
    expect(await documentsOnServer(account, 1)).toMatchObject([
      { source: 'qrcode', issueDate: '2027-01-05', totalCents: 6090 },
    ]);
  });

  test('reads a tilted, shadowed barcode from the live picture', async () => {
    const { data, ...size } = await photographBarcodes([invoice], { angle: 25, shadow: 0.5 });
    const raw = { width: size.width, height: size.height, channels: 1 };
    const { page } = await start([await sharp(data, { raw }).png().toBuffer()]);
    await button(page, 'Scan').click();
    await shown(page, groupKey(invoice));
  });

  test('ignores noise, and offers a photo when nothing is read', async () => {
    const { page } = await start(['123456']);
    await button(page, 'Scan').click();
    await button(page, 'Read the digits').waitFor();
    expect(await buzzesOf(page)).toEqual([]);
    await button(page, 'Read the digits').click();
    await shown(page, /No access key in the photo/);
  });

  test('explains a denied permission, and scans once it is granted', async () => {
    const { page, context } = await start([invoice], { permissions: [] });
    await button(page, 'Scan').click();
    await shown(page, 'Camera access is off');
    await button(page, 'Manual key').click();
    await keyField(page).waitFor();
    await context.grantPermissions(['camera']);
    await button(page, 'Back').click();
    await shown(page, groupKey(invoice));
  });

  test('explains a decoder that failed to load, and recovers', async () => {
    const { page, context } = await start([invoice]);
    await context.route('**/*.wasm', route => route.abort());
    await page.goto('/panel/scan');
    await shown(page, 'The barcode reader did not load');
    await button(page, 'Manual key').waitFor();
    await context.unroute('**/*.wasm');
    await button(page, 'Retry').click();
    await shown(page, groupKey(invoice));
  });
});

describe('batch scan', () => {
  test('takes 40 codes at one a second, among repeats and a Pix code, and keeps them over a reload', async () => {
    const keys = Array.from({ length: 40 }, (_, index) =>
      composeKey({ model: index % 4 ? '55' : '65', number: 1000 + index }),
    );
    const sights = keys.map((key, index) =>
      index % 4 ? key : `https://sefaz.example/qr?p=${key}|3|1`,
    );
    sights.splice(30, 0, sights[12]);
    sights.splice(20, 0, PIX, PIX);
    sights.splice(10, 0, sights[2], sights[9]);
    const { page, context, account } = await start([null, ...sights, ...Array(8).fill(null)]);
    await openImport(page, 'Batch scan');
    await trayHolds(page, 40);
    // All in one pass of the video: a second would buzz every code as a repeat.
    await page.waitForFunction(() => window.buzzes.filter(knocks => knocks === 1).length === 40);
    const buzzes = await buzzesOf(page);
    expect([2, 3].includes(buzzes.filter(knocks => knocks === 2).length)).toBe(true);
    expect(buzzes.filter(knocks => knocks === 3)).toHaveLength(1);

    // With no camera after the reload, the tray can only come from the disk.
    await context.clearPermissions();
    await page.reload();
    await trayHolds(page, 40);
    await button(page, 'Save all (40)').click();
    await shown(page, '40 documents');
    const saved = await documentsOnServer(account, 40);
    expect(saved.map(document => document.accessKey).sort()).toEqual(keys.sort());
  });

  test('takes a handheld scanner with no camera, past 50, with remove and undo', async () => {
    const { page, account } = await start(null, { held: [invoice] });
    await openImport(page, 'Batch scan');
    await shown(page, /No camera found|Camera access is off/);
    // The scanner's Enter must not press the button that has the focus.
    await button(page, 'Close the camera').focus();
    await page.keyboard.type(`${PIX}\n`);
    await shown(page, /This is a Pix payment code/);
    await page.keyboard.type(`${invoice}\nhttps://sefaz.example/qr?p=${receipt}|3|1\n${receipt}\n`);
    await shown(page, 'Already in the tray');
    await shown(page, 'Pending');

    await button(page, 'Remove NFC-e Nº 77').click();
    await trayHolds(page, 1);
    await button(page, 'Undo').click();
    await trayHolds(page, 2);

    const list = Array.from({ length: 60 }, (_, number) => composeKey({ number })).join('\n');
    await page.evaluate(text => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text', text);
      window.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
    }, list);
    await button(page, 'Save all (62)').click();
    await shown(page, '61 documents saved, 1 already imported');
    // Pasted keys are no arrivals, so only the two that were scanned make the delivery.
    await shown(page, '2 documents');
    expect(await documentsOnServer(account, 62)).toHaveLength(62);
  });
});

describe('manual key', () => {
  test('Acceptance check 4: a wrong last digit keeps Save disabled and shows “Invalid check digit”', async () => {
    const { page, account } = await start();
    await openImport(page, 'Manual key');
    await keyField(page).pressSequentially(invoice.slice(0, 43) + ((Number(invoice[43]) + 1) % 10));
    await shown(page, 'Invalid check digit');
    expect(await button(page, 'Save').isDisabled()).toBe(true);

    await page.keyboard.press('Backspace');
    await page.keyboard.type(invoice[43]);
    await shown(page, '48213 / 1');
    await button(page, 'Save').click();
    expect(await documentsOnServer(account, 1)).toMatchObject([
      { accessKey: invoice, source: 'manual' },
    ]);
  });

  test('keeps the caret in place when a slip in the middle is mended', async () => {
    const { page } = await start();
    await openImport(page, 'Manual key');
    await keyField(page).pressSequentially(`${invoice.slice(0, 7)}9${invoice.slice(11)}`);
    await keyField(page).evaluate(field => field.setSelectionRange(10, 10));
    await page.keyboard.press('Backspace');
    await page.keyboard.type(invoice.slice(7, 11));
    expect(await keyField(page).inputValue()).toBe(groupKey(invoice));
  });

  test('takes a pasted address, names a bank slip, and saves at a scanner’s Enter', async () => {
    const { page, account } = await start(null, {
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await openImport(page, 'Manual key');
    await page.evaluate(
      text => navigator.clipboard.writeText(text),
      `https://sefaz.example/qr?p=${receipt}|3|1`,
    );
    await button(page, 'Paste').click();
    await shown(page, 'Valid key');
    expect(await keyField(page).inputValue()).toBe(groupKey(receipt));

    await keyField(page).fill('00190.00009 01149.718601 68524.522114 6 75860000102656');
    await shown(page, /This is a bank slip/);
    await button(page, 'Clear').click();
    const coupon = composeKey({ model: '59', number: 24 });
    await keyField(page).pressSequentially(`${coupon}|20270105195048|15.28||c2ln/+\n`);
    expect(await documentsOnServer(account, 1)).toMatchObject([
      { accessKey: coupon, totalCents: 1528 },
    ]);
  });
});
