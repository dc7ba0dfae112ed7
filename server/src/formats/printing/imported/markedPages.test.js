import { degrees, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { composeKey, groupKey } from '#core';
import { readPdf, scanPdf } from '../../../../../testing/readPdf.js';
import { sampleXmlBytes } from '../../../../../testing/sampleXml.js';
import { CANCELLED } from '../../../../../testing/marks.js';
import { printImported, printXml } from '../index.js';

const MARKS = { authority: 'sandbox', standing: CANCELLED, check: 'unverified' };
const KEYS = [1, 2, 3].map(number => composeKey({ number }));

/** Three DANFEs in one file, changed by `edit` before it is saved. */
async function issuersFile(edit) {
  const pdf = await PDFDocument.create();
  for (const key of KEYS) {
    const form = await PDFDocument.load(await printXml(sampleXmlBytes(key)));
    pdf.addPage((await pdf.copyPages(form, [0]))[0]);
  }
  await edit?.(pdf, pdf.getPage(0));
  return pdf.save();
}

test('only the wanted pages are kept, each with the marks and a readable barcode', async () => {
  const file = await issuersFile();
  const pdf = await printImported(file, [0, 2], MARKS);
  const { pages, barcodes, text } = await scanPdf(pdf);
  expect(barcodes).toEqual([KEYS[0], KEYS[2]]);
  expect(text).not.toContain(groupKey(KEYS[1]));
  for (const page of pages) {
    expect(page.text).toMatch(/CANCELADA –.*SANDBOX.*Conteúdo não verificado/);
  }
  expect(pdf.equals(await printImported(file, [0, 2], MARKS))).toBe(true);
});

test('a page with nothing to mark is left as it was', async () => {
  const file = await issuersFile();
  const pdf = await printImported(file, [1], { authority: 'production', check: 'verified' });
  expect((await readPdf(pdf)).pages).toEqual([(await readPdf(file)).pages[1]]);
});

test.each([0, 90, 180, 270, -90])(
  'a page turned %d degrees and oddly cropped keeps its view',
  async angle => {
    const file = await issuersFile((pdf, page) => {
      page.setRotation(degrees(angle));
      page.node.set(PDFName.of('MediaBox'), pdf.context.obj([700, 900, -200, -100]));
      page.setCropBox(300, 600, 290, 230);
    });
    const [before] = (await readPdf(file)).pages;
    const [after] = (await scanPdf(await printImported(file, [0], MARKS), { dpi: 300 })).pages;
    expect(after).toMatchObject({
      width: before.width,
      height: before.height,
      barcodes: [KEYS[0]],
    });
    expect(after.text).toContain('CANCELADA –');
  },
);

test('a file with only an owner’s password opens, and a locked or cut one is refused', async () => {
  const locked = userPassword =>
    issuersFile(pdf => pdf.encrypt({ ownerPassword: 'dono', userPassword }));
  const { barcodes } = await scanPdf(await printImported(await locked(''), [1], MARKS));
  expect(barcodes).toEqual([KEYS[1]]);
  const codeOf = (...given) => printImported(...given, MARKS).catch(error => error.code);
  expect(await codeOf(await locked('segredo'), [0])).toBe('pdf_locked');
  expect(await codeOf((await issuersFile()).slice(0, 500), [0])).toBe('pdf_broken');
  expect(await codeOf(await issuersFile(), [3])).toBe('pdf_broken');
});

test('a filled field stays on the page, but nothing is left that could cover the marks', async () => {
  const file = await issuersFile((pdf, page) => {
    const field = pdf.getForm().createTextField('recebedor');
    field.setText('Recebido por Ana');
    field.addToPage(page, { x: 150, y: 300, width: 200, height: 20 });
  });
  const pdf = await printImported(file, [0], MARKS);
  expect((await readPdf(pdf)).text).toContain('Recebido por Ana');
  expect((await PDFDocument.load(pdf)).getPage(0).node.Annots()?.size() ?? 0).toBe(0);
});

test('the scans of other pages stay behind, even where all pages share their resources', async () => {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const scans = [];
  for (const background of ['red', 'blue']) {
    const picture = sharp({ create: { width: 40, height: 40, channels: 3, background } });
    scans.push(await picture.jpeg().toBuffer());
  }
  const [mine, theirs] = await Promise.all(scans.map(scan => pdf.embedJpg(Uint8Array.from(scan))));
  const shared = context.nextRef();
  const form = { Subtype: 'Form', BBox: [0, 0, 1, 1], Resources: shared };
  const Template = context.register(context.stream('/Mine Do', form));
  context.assign(
    shared,
    context.obj({ XObject: { Template, Mine: mine.ref, Theirs: theirs.ref } }),
  );
  for (const name of ['Template', 'Theirs']) {
    const { node } = pdf.addPage();
    node.set(PDFName.of('Resources'), shared);
    node.set(
      PDFName.of('Contents'),
      context.register(context.flateStream(`99 0 0 99 0 0 cm /${name} Do`)),
    );
  }
  const first = await printImported(await pdf.save(), [0], MARKS);
  expect(scans.map(scan => first.includes(scan))).toEqual([true, false]);
});
