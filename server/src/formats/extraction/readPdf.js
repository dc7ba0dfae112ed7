import { leavesKeyUnknown, pickKeys, printedFacts, readPageText } from '#core';
import { loadPictureTools } from './pictureTools.js';
import { withPdf } from './pdfium.js';

/** The narrowest bar that the manuals allow, 0.2 mm, is 1.6 pixels at the first; dense QRs need the second. */
const FIRST_DPI = 200;
const SECOND_DPI = 600;

/** Digits printed as a key are a key, even if they happen to pass for a bank slip's. */
const printedVerdict = ({ keys }) => ({
  ...pickKeys(keys),
  lookalike: undefined,
  refusals: [],
  characters: keys[0],
});

/** The barcodes have the last word. Where none gives a key, the printed digits stand. */
function settle(page, texts) {
  page.texts.push(...texts);
  const scanned = pickKeys(page.texts);
  page.verdict = scanned.ok || !page.keys.length ? scanned : printedVerdict(page);
}

async function lookAtPage(pdf, index, page) {
  const { decodeImage, isBlank, looksLikeForm, MOST_PIXELS, scanPicture, toPng } =
    await loadPictureTools();
  // sharp decodes a scan several times faster than PDFium, and at the scan's own resolution.
  const jpeg = pdf.jpegOf(index);
  const scan = jpeg && page.role === 'picture' && (await decodeImage(jpeg).catch(() => null));
  const picture = scan || pdf.render(index, FIRST_DPI, MOST_PIXELS);
  page.isScan = Boolean(scan);
  settle(page, await scanPicture(picture));
  if (page.role === 'picture' && looksLikeForm(picture)) page.role = 'scan';
  if (!leavesKeyUnknown(page.verdict)) return;
  if (page.role === 'picture' && isBlank(picture)) page.role = 'blank';
  page.isDoubtful = page.role !== 'blank' && (page.role !== 'unknown' || Boolean(jpeg));
  // The text that a scanner recognized under its picture may have missed the key.
  const hasDigitsInInk = jpeg || page.role === 'scan' || page.role === 'picture';
  if (page.isDoubtful && hasDigitsInInk) page.image = { bytes: scan ? jpeg : await toPng(picture) };
}

async function lookAgain(pdf, index, page) {
  const { decodeImage, enlarge, MOST_PIXELS, scanHarder, scanPicture } = await loadPictureTools();
  // A scan has no more detail to draw, and PDFium would take twice the memory to enlarge it.
  const scan = page.isScan && (await decodeImage(pdf.jpegOf(index)));
  const picture = scan ? await enlarge(scan) : pdf.render(index, SECOND_DPI, MOST_PIXELS);
  if (picture !== scan) settle(page, await scanPicture(picture));
  if (!page.verdict.ok && page.role === 'scan') settle(page, await scanHarder(scan || picture));
  return page;
}

function readText(pdf, index) {
  const text = pdf.textOf(index);
  const page = readPageText(text);
  const verdict = printedVerdict(page);
  // A scanner's own recognition misreads figures, so only a printer's text is believed.
  const isPrinted =
    page.sure && verdict.ok && page.role === 'form' && !page.continues && !pdf.jpegOf(index);
  return {
    ...page,
    verdict,
    texts: [],
    facts: isPrinted ? printedFacts(text, verdict.scans[0]) : {},
  };
}

/** Where the first and last sheets of a long form bear one key, those between them need no reading. */
function laterSheets(pdf, index, first) {
  const end = index + first.sheetsLeft;
  if (end <= index + 1 || end >= pdf.pageCount) return [];
  const last = readText(pdf, end);
  const isSameForm = last.sure && last.keys[0] === first.keys[0] && last.sheetsLeft === 0;
  return isSameForm ? Array(first.sheetsLeft).fill(last) : [];
}

async function readFrom(pdf, index) {
  const page = readText(pdf, index);
  if (page.sure) return [page, ...laterSheets(pdf, index, page)];
  if (page.role !== 'foreign') await lookAtPage(pdf, index, page);
  return [page];
}

/** As withImage. Only a page whose text leaves a doubt is drawn, and `read` may give a whole form. */
export const withPdfPages = (bytes, use) =>
  withPdf(bytes, pdf =>
    use({
      pageCount: pdf.pageCount,
      read: index => readFrom(pdf, index),
      readAgain: (index, page) => lookAgain(pdf, index, page),
    }),
  );
