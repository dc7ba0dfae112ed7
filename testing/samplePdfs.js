import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import bwip from 'bwip-js';
import sharp from 'sharp';

export const inFours = key => key.match(/.{4}/g).join(' ');

export const codeImage = (bcid, text, options) =>
  bwip.toBuffer({ bcid, text, scale: 3, padding: 12, backgroundcolor: 'ffffff', ...options });

/** A sharp pipeline for a grey picture. */
export const imageOf = ({ data, width, height }) =>
  sharp(data, { raw: { width, height, channels: 1 } });

/** A PDF of A4 pages, each `{ lines, barcodes, qr }` or `{ jpeg }`; or the bytes of another PDF. */
export async function pdfOf(...pages) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const content of pages) {
    if (content instanceof Uint8Array) {
      const other = await PDFDocument.load(content);
      for (const page of await pdf.copyPages(other, other.getPageIndices())) pdf.addPage(page);
      continue;
    }
    const { lines = [], barcodes = [], qr, jpeg } = content;
    const page = pdf.addPage();
    lines.forEach((line, i) => page.drawText(line, { x: 30, y: 800 - 12 * i, size: 8, font }));
    for (const [i, text] of barcodes.entries()) {
      const image = await pdf.embedPng(await codeImage('code128', text));
      page.drawImage(image, { x: 200, y: 400 - 90 * i, ...image.scale(0.3) });
    }
    if (qr)
      page.drawImage(await pdf.embedPng(await codeImage('qrcode', qr)), {
        width: 130,
        height: 130,
      });
    if (jpeg) page.drawImage(await pdf.embedJpg(new Uint8Array(jpeg)), page.getSize());
  }
  return pdf.save();
}
