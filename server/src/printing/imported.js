import { PDFArray, PDFDict, PDFDocument, PDFName, PDFStream } from '@cantoo/pdf-lib';
import { Refusal } from '#core';
import { Canvas } from './drawing/Canvas.js';
import { addStream, embedFonts, newPdf, savePdf } from './drawing/file.js';
import { A4 } from './layout/pages.js';
import { pageMarks } from './marks.js';

const MARGIN = 12;
const HIDDEN = 0b100010;

// The rest could run scripts, or pull the file's other pages into the copy.
const KEPT_ENTRIES = /^\/(Type|Parent|Contents|Resources|MediaBox|CropBox|Rotate|UserUnit|Group)$/;

const numbers = array => array.asArray().map((_, i) => array.lookup(i).asNumber());

const written = values => values.map(value => value.toFixed(4)).join(' ');

/** A PDF rectangle may name any two opposite corners. */
function corners(array) {
  const [x1, y1, x2, y2] = numbers(array);
  return [Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2)];
}

function visibleBox(node) {
  const media = corners(node.MediaBox());
  const crop = node.CropBox() ? corners(node.CropBox()) : media;
  const box = media.map((edge, i) => (i < 2 ? Math.max : Math.min)(edge, crop[i]));
  return box[2] > box[0] && box[3] > box[1] ? box : media;
}

/** The page as a reader sees it: its size, and the matrix that sets its content upright. */
function viewOf(page) {
  const [left, bottom, right, top] = visibleBox(page.node);
  const quarterTurns = Math.round(page.getRotation().angle / 90) & 3;
  const [across, up] = [right - left, top - bottom];
  return {
    width: quarterTurns % 2 ? up : across,
    height: quarterTurns % 2 ? across : up,
    clip: [left, bottom, across, up],
    upright: [
      [1, 0, 0, 1, -left, -bottom],
      [0, -1, 1, 0, -bottom, right],
      [-1, 0, 0, -1, right, top],
      [0, 1, -1, 0, top, -left],
    ][quarterTurns],
  };
}

/** Operators that draw an annotation (a filled field, a stamp) as part of its page. */
function flattened(node, annotation) {
  const get = (dict, name) => dict?.lookup?.(PDFName.of(name));
  const normal = get(get(annotation, 'AP'), 'N');
  const look = normal instanceof PDFDict ? normal.lookup(get(annotation, 'AS')) : normal;
  if (!(look instanceof PDFStream) || get(annotation, 'F')?.asNumber() & HIDDEN) return '';
  const [box, place, matrix] = [
    get(look.dict, 'BBox'),
    get(annotation, 'Rect'),
    get(look.dict, 'Matrix'),
  ];
  if (!(box instanceof PDFArray && place instanceof PDFArray)) return '';
  const [a, b, c, d, e, f] = matrix ? numbers(matrix) : [1, 0, 0, 1, 0, 0];
  const [x1, y1, x2, y2] = corners(box);
  const fitted = (p, q, shift, from, to) => {
    const ends = [x1, x2].flatMap(x => [y1, y2].map(y => p * x + q * y + shift));
    const scale = (to - from) / (Math.max(...ends) - Math.min(...ends) || 1);
    return [scale, from - Math.min(...ends) * scale];
  };
  const [left, bottom, right, top] = corners(place);
  const [[across, x], [up, y]] = [fitted(a, c, e, left, right), fitted(b, d, f, bottom, top)];
  look.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  const name = node.newXObject('Annotation', node.context.register(look));
  return `q ${written([across, 0, 0, up, x, y])} cm ${name} Do Q\n`;
}

function addOperators(node, before, after) {
  const stream = text => node.context.register(node.context.stream(text));
  node.addContentStream(stream(''));
  node.wrapContentStreams(stream(before), stream(after));
}

/** Leaves a page with only what it shows, so that nothing can lie on top of our marks. */
function reduceToContent({ node }) {
  const annotations = node.Annots();
  const drawn = annotations?.asArray().map((_, i) => flattened(node, annotations.lookup(i)));
  if (drawn?.some(Boolean)) addOperators(node, 'q\n', `\nQ\n${drawn.join('')}`);
  for (const key of node.keys()) if (!KEPT_ENTRIES.test(key.asString())) node.delete(key);
}

/** Shrinks the page's content just enough to clear a band for the notices, and stamps them. */
function stamp(pdf, page, marks, document, fonts) {
  const view = viewOf(page);
  // Scans are often saved at one point to a pixel, so the marks are scaled with the page.
  const shortSide = Math.min(view.width, view.height);
  const zoom = Math.max(shortSide / A4.width, Math.min(shortSide / 200, 1));
  const canvas = new Canvas(view.width / zoom, view.height / zoom);
  const { banners, footer, watermarks } = pageMarks(marks, document, canvas.width - 2 * MARGIN);
  const [above, below] = [banners, footer].map(({ height }) => height && height + MARGIN);
  if (above + below === 0) return;
  if (watermarks.length > 0) canvas.watermark(watermarks);
  banners.draw(canvas, MARGIN, MARGIN, banners.height);
  footer.draw(canvas, MARGIN, canvas.height - below, footer.height);

  const { context } = pdf;
  const overlay = addStream(pdf, Buffer.concat([Buffer.from('/Tint gs\n'), canvas.toBytes()]), {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [0, 0, canvas.width, canvas.height],
    Matrix: [zoom, 0, 0, zoom, 0, 0],
    // Darkening only: the mark shows on a scan's white, and what is black stays black.
    Resources: { Font: fonts, ExtGState: { Tint: { BM: 'Multiply' } } },
  });
  const scale = Math.max(1 - (above + below) / canvas.height, 0.5);
  const shrink = [scale, 0, 0, scale, (view.width * (1 - scale)) / 2, below * zoom];
  addOperators(
    page.node,
    `q ${written(shrink)} cm ${written(view.upright)} cm ${written(view.clip)} re W n\n`,
    `\nQ ${page.node.newXObject('Marks', overlay)} Do\n`,
  );
  for (const box of ['MediaBox', 'CropBox']) {
    page.node.set(PDFName.of(box), context.obj([0, 0, view.width, view.height]));
  }
  page.node.set(PDFName.of('Rotate'), context.obj(0));
}

async function copyOf(bytes, indexes) {
  try {
    // The empty password opens a file that has only an owner's password.
    const source = await PDFDocument.load(bytes, { password: '', updateMetadata: false });
    const pdf = await newPdf(source.getTitle() || 'Documento fiscal');
    for (const index of new Set(indexes)) reduceToContent(source.getPage(index));
    for (const page of await pdf.copyPages(source, indexes)) pdf.addPage(page);
    return pdf;
  } catch (error) {
    throw new Refusal(/password/i.test(error.message) ? 'pdf_locked' : 'pdf_broken');
  }
}

export async function markedPages(bytes, indexes, marks) {
  const pdf = await copyOf(bytes, indexes);
  const fonts = embedFonts(pdf);
  for (const page of pdf.getPages()) stamp(pdf, page, marks, {}, fonts);
  return savePdf(pdf);
}
