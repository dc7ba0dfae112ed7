import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { composeKey } from '#core';
import { signUpWithCompany } from '../testing/apiClient.js';
import { giveCertificate } from '../testing/authority.js';
import { corpusManifest, describeWithOutsideFiles, readOutside } from '../testing/outsideFiles.js';
import { scanPdf } from '../testing/readPdf.js';
import { sampleXmlBytes } from '../testing/sampleXml.js';
import { printXml } from '../server/src/printing/index.js';
import { button, sharedFile, shown } from './support/browser.js';
import { cameraVideo } from './support/camera.js';
import { setUpPanel } from './support/panel.js';

const panel = setUpPanel();

/** The top right of a DANFE, as a camera held over its barcode sees it. */
async function closeUp(pdf) {
  const file = await (await PDFiumLibrary.init()).loadDocument(Uint8Array.from(pdf));
  const { data, width, height } = await file.getPage(0).render({ scale: 4, render: 'bitmap' });
  const picture = sharp(Buffer.from(data), { raw: { width, height, channels: 4 } });
  return picture
    .extract({ left: width - 1280, top: 0, width: 1280, height: 720 })
    .png()
    .toBuffer();
}

/** From the paper to the share sheet, by taps alone. Gives the shared PDF, read back. */
async function scanAndShare({ paper, xml, issuerName }) {
  const account = await signUpWithCompany(panel.url);
  await giveCertificate(account);
  const { page } = await panel.open({ account, camera: await cameraVideo([await closeUp(paper)]) });

  await button(page, 'Scan').click();
  await button(page, 'Save').click();
  await shown(page, 'Available after authorization');

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Import the XML').click(),
  ]);
  await chooser.setFiles({ name: 'nota.xml', mimeType: 'text/xml', buffer: xml });
  await shown(page, issuerName);

  await button(page, 'Consult').click();
  await shown(page, 'Authorized');
  await button(page, 'Share PDF').click();
  return scanPdf((await sharedFile(page)).bytes);
}

test('a DANFE goes from the camera to the share sheet', async () => {
  const key = composeKey({ number: 48213, issuerCnpj: '12ABC34501DE35' });
  const xml = sampleXmlBytes(key, { items: 3 });
  const issuerName = 'Metalúrgica Exemplo Ltda';
  const { text, barcodes } = await scanAndShare({ paper: await printXml(xml), xml, issuerName });
  for (const printed of [issuerName, 'Produto de teste 3', '370,35'])
    expect(text).toContain(printed);
  expect(barcodes).toContain(key);
});

describeWithOutsideFiles('on real input', () => {
  test("another program's DANFE is scanned, gets its XML, and is shared as our own", async () => {
    const { keys, issuerName } = corpusManifest().find(({ file }) => file === 'xml/nfe-01.xml');
    const xml = readOutside('corpus/xml/nfe-01.xml');
    const { text, barcodes } = await scanAndShare({
      paper: readOutside('corpus/pdf/nfe-05.pdf'),
      xml,
      issuerName,
    });
    const item = /<xProd>(\S+)/.exec(xml)[1];
    for (const printed of [issuerName, item, '164.746,81']) expect(text).toContain(printed);
    expect(barcodes).toContain(keys[0]);
  });
});
