import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

let library;

function start() {
  const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });
  return PDFiumLibrary.init();
}

const codesOn = async (page, dpi) =>
  scanPicture(await page.render({ scale: dpi / 72, render: 'bitmap' }));

/** The `{ barcodes, qrCodes }` in an image file's bytes, or in RGBA pixels. */
export async function scanPicture(picture) {
  await (library ??= start());
  const found = await readBarcodes(picture, { formats: ['Code128', 'QRCode'], tryRotate: true });
  const texts = wanted => found.filter(code => code.format === wanted).map(code => code.text);
  return { barcodes: texts('Code128'), qrCodes: texts('QRCode') };
}

/**
 * Reads a PDF back with other people's code: `{ text, barcodes, qrCodes, pages }`, where each page
 * has the same three fields and its size. White space in the text is collapsed to single spaces.
 * Codes are decoded only on the first `codePages` pages, since rendering is the slow part.
 */
export async function readPdf(bytes, { codePages = 0, dpi = 200 } = {}) {
  const pdf = await (await (library ??= start())).loadDocument(Uint8Array.from(bytes));
  try {
    const pages = [];
    for (const page of pdf.pages()) {
      const { originalWidth: width, originalHeight: height } = page.getOriginalSize();
      // pdfium marks a hyphen at the end of a line with a control character.
      const text = page.getText().replaceAll('\x02', '-').replaceAll('\ufffe', '-');
      const codes = pages.length < codePages && (await codesOn(page, dpi));
      pages.push({
        width,
        height,
        text: text.replace(/\s+/g, ' '),
        ...(codes || { barcodes: [], qrCodes: [] }),
      });
    }
    return {
      pages,
      text: pages.map(page => page.text).join(' '),
      barcodes: pages.flatMap(page => page.barcodes),
      qrCodes: pages.flatMap(page => page.qrCodes),
    };
  } finally {
    pdf.destroy();
  }
}

/** The same, with the codes of every page decoded. */
export const scanPdf = (bytes, options) => readPdf(bytes, { codePages: Infinity, ...options });
