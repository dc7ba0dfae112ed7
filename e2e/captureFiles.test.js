import { composeKey } from '#core';
import { PDFDocument } from '@cantoo/pdf-lib';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { printXml } from '../server/src/formats/printing/index.js';
import { signUpWithCompany } from '../testing/apiClient.js';
import { photographBarcodes } from '../testing/barcodePictures.js';
import { corpusManifest, describeWithOutsideFiles, outsidePath } from '../testing/outsideFiles.js';
import { sampleXmlBytes } from '../testing/sampleXml.js';
import { button, shown, tab } from './support/browser.js';
import { codePicture } from './support/camera.js';
import { documentsOnServer, pickFiles, PIX } from './support/capturing.js';
import { setUpPanel } from './support/panel.js';

const panel = setUpPanel();
const keys = [1, 2, 3, 4].map(number => composeKey({ number }));
const file = (name, bytes) => ({ name, mimeType: '', buffer: Buffer.from(bytes) });

async function start() {
  const account = await signUpWithCompany(panel.url);
  const device = await panel.open({ account });
  await shown(device.page, /No documents yet/);
  return { ...device, account };
}

async function formsOf(accessKeys) {
  const merged = await PDFDocument.create();
  for (const key of accessKeys) {
    const form = await PDFDocument.load(await printXml(sampleXmlBytes(key)));
    merged.addPage((await merged.copyPages(form, [0]))[0]);
  }
  return merged.save();
}

test('a tilted photo is read on the device with no connection, and its document opens', async () => {
  const { page, context, account } = await start();
  const { data, width, height } = await photographBarcodes([keys[0]], { angle: 25, shadow: 0.5 });
  await context.setOffline(true);
  const photo = await sharp(data, { raw: { width, height, channels: 1 } })
    .jpeg()
    .toBuffer();
  await pickFiles(page, file('dock.jpg', photo));
  await page.waitForURL(`**/document/${keys[0]}`);
  await context.setOffline(false);
  expect(await documentsOnServer(account, 1)).toMatchObject([
    { accessKey: keys[0], source: 'image' },
  ]);
});

test('a file with no key says so, and leads to Manual key', async () => {
  const { page } = await start();
  await pickFiles(page, file('label.png', await codePicture('BR123456789BR')));
  await shown(page, 'No access key found in this file');
  await button(page, 'Manual key').click();
  await page.getByRole('textbox', { name: 'Access key' }).waitFor();
});

test('a PDF with several documents is uploaded once, and kept with each of them', async () => {
  const { page, account } = await start();
  const uploads = [];
  page.on('request', request => request.method() === 'POST' && uploads.push(request.url()));
  await pickFiles(page, file('stack.pdf', await formsOf(keys.slice(0, 3))));
  await shown(page, '3 documents imported');
  const documents = await documentsOnServer(account, 3);
  expect(documents.map(document => document.source)).toEqual(['pdf', 'pdf', 'pdf']);
  expect(uploads).toEqual([expect.stringMatching(/\/files$/)]);
});

test('a PDF picked offline waits on the device, outlives the page, and goes in later', async () => {
  const { page, context, account } = await start();
  await context.setOffline(true);
  await pickFiles(page, file('danfe.pdf', await formsOf([keys[0]])));
  await shown(page, /kept/i);
  await button(page, 'Back').click();
  await shown(page, '1 file is waiting to be imported');
  await tab(page, 'Pending, 1').click();
  await page.getByRole('group', { name: 'Import file' }).getByText('danfe.pdf').waitFor();
  await page.close();

  await context.setOffline(false);
  const again = await context.newPage();
  await again.goto('/');
  await shown(again, 'Imported danfe.pdf');
  expect(await documentsOnServer(account, 1)).toMatchObject([
    { accessKey: keys[0], source: 'pdf' },
  ]);
});

test('many files dropped at once each get their own outcome', async () => {
  const { page, account } = await start();
  const huge = { create: { width: 8200, height: 8000, channels: 3, background: 'white' } };
  const files = [
    file('nota.xml', sampleXmlBytes(keys[0])),
    file(
      'month.zip',
      zipSync({ 'a.xml': sampleXmlBytes(keys[1]), 'cut.xml': Buffer.from('<nfeProc><') }),
    ),
    file('code.png', await codePicture(keys[2])),
    file('pix.png', await codePicture(PIX)),
    file('cut.pdf', '%PDF-1.7\n1 0 obj'),
    file('cut.jpg', [0xff, 0xd8, 0xff, 0xe0, 0]),
    file('poster.png', await sharp(huge).png({ colours: 2, effort: 1 }).toBuffer()),
  ];
  const dataTransfer = await page.evaluateHandle(
    dropped => {
      const transfer = new DataTransfer();
      for (const { name, buffer } of dropped) transfer.items.add(new File([buffer], name));
      transfer.items.add(new File([new Uint8Array(26 * 1024 * 1024)], 'big.pdf'));
      return transfer;
    },
    files.map(({ name, buffer }) => ({ name, buffer: new Uint8Array(buffer) })),
  );
  await page.dispatchEvent('body', 'dragenter', { dataTransfer });
  await shown(page, 'Drop to import');
  await page.dispatchEvent('body', 'drop', { dataTransfer });

  await shown(page, '2 succeeded, 6 failed');
  for (const cause of [
    /Pix payment/,
    /PDF is damaged/,
    /image is damaged/,
    /64 megapixels/,
    /larger than 25 MB/,
    /cut\.xml: This XML/,
  ]) {
    await shown(page, cause);
  }
  expect(await documentsOnServer(account, 3)).toHaveLength(3);
});

describeWithOutsideFiles('real pictures', () => {
  test('each gives its own keys on the device, and no other', async () => {
    const pictures = corpusManifest().filter(entry => entry.file.startsWith('image/'));
    const { page, account } = await start();
    await page.setViewportSize({ width: 700, height: 4000 });
    await pickFiles(
      page,
      pictures.map(entry => outsidePath('corpus', entry.file)),
    );
    await page.waitForFunction(
      total =>
        document.body.innerText
          .match(/(\d+) succeeded, (\d+) failed/)
          ?.slice(1)
          .reduce((a, b) => a + +b, 0) === total,
      pictures.length,
      { timeout: 100_000 },
    );

    const read = new Set();
    for (const { file: name, expect: expected, keys: own } of pictures) {
      const outcome = await page
        .getByText(name.split('/')[1], { exact: true })
        .locator('..')
        .innerText();
      const imported = /imported/.test(outcome);
      if (expected !== 'hard')
        expect({ name, imported }).toEqual({ name, imported: expected === 'import' });
      if (imported) own.forEach(key => read.add(key));
    }
    const documents = await documentsOnServer(account, read.size);
    expect(documents.map(document => document.accessKey).sort()).toEqual([...read].sort());
  });
});
