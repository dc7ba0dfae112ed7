import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { composeKey, formatCents, groupKey } from '#core';
import { printXml } from '../server/src/formats/printing/index.js';
import { signUpWithCompany, succeeded } from '../testing/apiClient.js';
import { giveCertificate } from '../testing/authority.js';
import { corpusManifest, describeWithOutsideFiles, readOutside } from '../testing/outsideFiles.js';
import { scanPdf } from '../testing/readPdf.js';
import { sampleXmlBytes } from '../testing/sampleXml.js';
import { button, sharedFile, shown } from './support/browser.js';
import { cameraVideo } from './support/camera.js';
import { setUpPanel } from './support/panel.js';

const panel = setUpPanel();

/** What a camera sees when it is held over the top right of a DANFE, where the barcode is. */
async function cornerOf(pdfBytes) {
  const library = await PDFiumLibrary.init();
  const pdf = await library.loadDocument(Uint8Array.from(pdfBytes));
  const { data, width, height } = await pdf.getPage(0).render({ scale: 3.5, render: 'bitmap' });
  pdf.destroy();
  library.destroy();
  return sharp(data, { raw: { width, height, channels: 4 } })
    .extract({ left: width - 1280, top: 0, width: 1280, height: 720 })
    .png()
    .toBuffer();
}

/** Scans the paper, attaches its XML, consults and shares, and checks the PDF that goes out. */
async function scanConsultAndShare({ paper, xml, key, issuerName, totalCents, items }) {
  const [, cnpj] = /<dest>\s*<CNPJ>(\w+)/.exec(xml);
  const account = await signUpWithCompany(panel.url, { cnpj });
  await giveCertificate(account);
  const { page } = await panel.open({ account, camera: await cameraVideo(await cornerOf(paper)) });

  await button(page, 'Scan').click();
  await shown(page, groupKey(key));
  await button(page, 'Save').click();
  await shown(page, 'Available after authorization');
  expect(await button(page, 'Share PDF').isDisabled()).toBe(true);

  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Import the XML').click();
  await (await choosing).setFiles({ name: 'nota.xml', mimeType: 'text/xml', buffer: xml });
  await shown(page, /The XML is stored/);
  // The XML carries its own protocol.
  expect(await button(page, 'Share PDF').isDisabled()).toBe(false);

  await button(page, 'Consult').first().click();
  await shown(page, 'Authorized');
  await button(page, 'Share PDF').click();
  const file = await sharedFile(page);

  const pdf = await scanPdf(file.bytes);
  expect(file.type).toBe('application/pdf');
  expect(new Set(pdf.barcodes)).toEqual(new Set([key]));
  for (const text of ['DANFE', issuerName, formatCents(totalCents), ...items]) {
    expect(pdf.text).toContain(text);
  }
  const held = await succeeded(account.api.get(`/companies/${account.company.id}/documents`));
  expect(held.items).toMatchObject([
    { accessKey: key, source: 'barcode', status: 'authorized', pdfKind: 'full', totalCents },
  ]);
  return file;
}

test('a DANFE with letters in its key goes from the camera to the share sheet', async () => {
  const key = composeKey({ number: 48213, issuerCnpj: '12ABC34501DE35' });
  const xml = sampleXmlBytes(key, { items: 3, itemCents: 416030 });
  const { name } = await scanConsultAndShare({
    paper: await printXml(xml),
    xml,
    key,
    issuerName: 'Metalúrgica Exemplo Ltda',
    totalCents: 1248090,
    items: [1, 2, 3].map(item => `Produto de teste ${item}`),
  });
  expect(name).toBe('NF-e 48213 Metalurgica Exemplo (sandbox).pdf');
});

describeWithOutsideFiles('on real input', () => {
  test("another program's DANFE and its XML go from the camera to the share sheet", async () => {
    const facts = corpusManifest().find(({ file }) => file === 'xml/nfe-01.xml');
    const xml = readOutside('corpus', facts.file);
    const items = [...String(xml).matchAll(/<xProd>(.*?)<\/xProd>/g)].map(([, name]) => name);
    expect(items).toHaveLength(facts.itemCount);
    await scanConsultAndShare({
      ...facts,
      paper: readOutside('corpus/pdf/nfe-05.pdf'),
      xml,
      key: facts.keys[0],
      items,
    });
  });
});
