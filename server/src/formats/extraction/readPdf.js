import { pickKeys } from '#core';
import { gatherDocuments } from './gatherDocuments.js';
import { readPageText } from './pageText.js';
import { withPdf } from './pdfium.js';
import { skimPdf } from './skim/index.js';

/** The narrowest bar that the manuals allow, 0.2 mm, is 1.6 pixels at the first; dense QRs need the second. */
const FIRST_DPI = 200;
const SECOND_DPI = 600;

const MOST_MISSES = 2;

/** Loaded on demand, so that a worker that meets only text PDFs stays small. */
const loadPictureTools = async () => ({
  ...(await import('./pictures.js')),
  ...(await import('./scanPicture.js')),
});

/** Whether there is more on the page than a barcode, which has one band of ink where a form has many. */
function looksLikeForm({ data, width, height }) {
  let changes = 0;
  let previous = 0;
  for (let y = 0; y < height; y += 2) {
    let sum = 0;
    for (let x = 0; x < width; x++) sum += data[y * width + x];
    if (Math.abs(sum - previous) > 2 * width) changes++;
    previous = sum;
  }
  return changes >= 30;
}

/** Digits printed as a key are a key, even if they happen to pass for a bank slip's. */
const printedVerdict = page => ({ ...pickKeys(page.keys), lookalike: undefined });

/** The barcodes have the last word. Where none gives a key, the printed digits stand. */
function settle(page, texts) {
  page.texts.push(...texts);
  const scanned = pickKeys(page.texts);
  page.verdict = scanned.ok || !page.keys.length ? scanned : printedVerdict(page);
}

async function lookAtPage(pdf, index, page) {
  const { decodeImage, MOST_PIXELS, scanPicture } = await loadPictureTools();
  // sharp decodes a scan several times faster than PDFium, and at the scan's own resolution.
  const jpeg = page.role === 'picture' && pdf.jpegOf(index);
  const scan = jpeg && (await decodeImage(jpeg).catch(() => null));
  const picture = scan || pdf.render(index, FIRST_DPI, MOST_PIXELS);
  settle(page, await scanPicture(picture));
  if (page.role === 'picture' && looksLikeForm(picture)) page.role = 'scan';
}

async function lookAgain(pdf, index, page, hasTime) {
  const { MOST_PIXELS, scanHarder, scanPicture } = await loadPictureTools();
  const picture = pdf.render(index, SECOND_DPI, MOST_PIXELS);
  settle(page, await scanPicture(picture));
  if (!page.verdict.ok && page.role === 'scan') settle(page, await scanHarder(picture, hasTime));
}

/** A skim stands only where it leaves no doubt. After a few misses in a row it is given up. */
function pageReader(bytes, pdf) {
  const skim = skimPdf(bytes, pdf.pageCount);
  const skimmed = [];
  let misses = 0;
  function skimmedAt(index) {
    if (skimmed[index] === undefined && misses < MOST_MISSES) {
      const page = readPageText(skim(index) ?? '');
      skimmed[index] = page.evident && page;
      misses = page.evident ? 0 : misses + 1;
    }
    return skimmed[index];
  }
  // Whether a sheet with no key belongs to the one before hangs on small print, so PDFium reads both.
  return index =>
    (skimmedAt(index) && (index === pdf.pageCount - 1 || skimmedAt(index + 1)) && skimmed[index]) ||
    readPageText(pdf.textOf(index));
}

/** Where the first and last sheets of a long form bear one key, those between them need no reading. */
function readTexts(bytes, pdf) {
  const readPage = pageReader(bytes, pdf);
  const pages = [];
  const pageAt = index => (pages[index] ??= readPage(index));
  for (let index = 0; index < pdf.pageCount; index++) {
    const first = pageAt(index);
    const end = index + first.sheetsLeft;
    if (!first.sure || end <= index + 1 || end >= pdf.pageCount) continue;
    const last = pageAt(end);
    if (!last.sure || last.keys[0] !== first.keys[0] || last.sheetsLeft !== 0) continue;
    pages.fill(last, index + 1, end);
  }
  return pages;
}

/** Reads the text, and then draws only the pages whose text left a doubt. */
export const readPdf = (bytes, hasTime) =>
  withPdf(bytes, async pdf => {
    const pages = readTexts(bytes, pdf).map(page => ({
      ...page,
      texts: [],
      verdict: printedVerdict(page),
    }));
    const doubtful = [...pages.entries()].filter(
      ([, page]) => !page.sure && page.role !== 'foreign',
    );
    const isProse = ([, page]) => page.role === 'unknown' && !page.keys.length;

    for (const entry of doubtful) if (!isProse(entry)) await lookAtPage(pdf, ...entry);
    for (const entry of doubtful) if (isProse(entry) && hasTime()) await lookAtPage(pdf, ...entry);
    for (const entry of doubtful) {
      const unread = entry[1].verdict.code === 'no_key' || entry[1].verdict.code === 'partial_key';
      if (unread && !isProse(entry) && hasTime()) await lookAgain(pdf, ...entry, hasTime);
    }
    return gatherDocuments(pages);
  });
