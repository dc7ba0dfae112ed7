import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { Refusal } from '#core';
import { Canvas } from '../drawing/Canvas.js';
import { deflated, writePdf } from '../drawing/file.js';
import { FONTS } from '../drawing/text.js';
import { A4 } from '../layout/pages.js';
import { pageMarks } from '../marks.js';
import { addOperators, reduceToContent } from './content.js';
import { viewOf, written } from './geometry.js';

const MARGIN = 12;
const SAVING = { useObjectStreams: false, objectsPerTick: Infinity, updateFieldAppearances: false };

/** Shrinks the page's content just enough to clear a band for the notices, and stamps them. */
function stamp(pdf, page, marks) {
  const view = viewOf(page);
  // Scans are often saved at one point to a pixel, so the marks are scaled with the page.
  const shortSide = Math.min(view.width, view.height);
  const zoom = Math.max(shortSide / A4.width, Math.min(shortSide / 200, 1));
  const canvas = new Canvas(view.width / zoom, view.height / zoom);
  const { banners, footer, watermarks } = pageMarks(marks, {}, canvas.width - 2 * MARGIN);
  const [above, below] = [banners, footer].map(({ height }) => height && height + MARGIN);
  if (above + below === 0) return;
  const tinted = new Canvas(canvas.width, canvas.height);
  tinted.watermark(watermarks);
  banners.draw(canvas, MARGIN, MARGIN, banners.height);
  footer.draw(canvas, MARGIN, canvas.height - below, footer.height);

  const { context } = pdf;
  const operators = ['q /Tint gs\n', tinted.toBytes(), 'Q\n', canvas.toBytes()];
  const overlay = context.stream(
    deflated(Buffer.concat(operators.map(each => Buffer.from(each)))),
    {
      Filter: 'FlateDecode',
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [0, 0, canvas.width, canvas.height],
      Matrix: [zoom, 0, 0, zoom, 0, 0],
      // Darkening only: the watermark shows on a scan's white, and what is black stays black.
      Resources: { Font: FONTS, ExtGState: { Tint: { BM: 'Multiply' } } },
    },
  );
  const scale = Math.max(1 - (above + below) / canvas.height, 0.5);
  const shrink = [scale, 0, 0, scale, (view.width * (1 - scale)) / 2, below * zoom];
  addOperators(
    page.node,
    `q ${written(shrink)} cm ${written(view.upright)} cm ${written(view.clip)} re W n\n`,
    `\nQ ${page.node.newXObject('Marks', context.register(overlay))} Do\n`,
  );
  for (const box of ['MediaBox', 'CropBox']) {
    page.node.set(PDFName.of(box), context.obj([0, 0, view.width, view.height]));
  }
  page.node.set(PDFName.of('Rotate'), context.obj(0));
}

/** The pages at `indexes`, stamped, and then the `following` ones, which are drawn. */
export async function markedPages(bytes, indexes, marks, following) {
  try {
    // The empty password opens a file that has only an owner's password.
    const source = await PDFDocument.load(bytes, { password: '', updateMetadata: false });
    const wanted = [...new Set(indexes)];
    for (const index of wanted) reduceToContent(source.getPage(index));
    const pdf = await PDFDocument.create({ updateMetadata: false });
    // The file's own title may name another of its documents.
    pdf.setTitle('Documento fiscal', { showInWindowTitleBar: true });
    pdf.setLanguage('pt-BR');
    for (const page of await pdf.copyPages(source, wanted)) stamp(pdf, pdf.addPage(page), marks);
    if (following.length > 0) {
      const drawn = await PDFDocument.load(await writePdf('', following));
      for (const page of await pdf.copyPages(drawn, drawn.getPageIndices())) pdf.addPage(page);
    }
    return Buffer.from(await pdf.save(SAVING));
  } catch (error) {
    throw new Refusal(/password/i.test(error.message) ? 'pdf_locked' : 'pdf_broken');
  }
}
