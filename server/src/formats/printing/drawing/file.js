import { deflateSync } from 'node:zlib';
import { PDFDocument } from '@cantoo/pdf-lib';
import { BOLD, REGULAR } from './text.js';

/** A PDF with no dates in it, so that the same input gives the same bytes. */
export async function newPdf(title) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title, { showInWindowTitleBar: true });
  pdf.setLanguage('pt-BR');
  return pdf;
}

/** The fonts that a Canvas names. */
export const embedFonts = ({ context }) => ({
  Tax: REGULAR.embedIntoContext(context),
  TaxBold: BOLD.embedIntoContext(context),
});

export const addStream = ({ context }, bytes, entries) =>
  context.register(
    context.stream(deflateSync(bytes, { level: 3 }), { ...entries, Filter: 'FlateDecode' }),
  );

export const savePdf = async pdf =>
  Buffer.from(
    await pdf.save({
      useObjectStreams: false,
      objectsPerTick: Infinity,
      updateFieldAppearances: false,
    }),
  );

async function withPictures(pdf, Font, pictures) {
  const XObject = {};
  // A copy, since the library reads a JPEG from the start of its buffer.
  for (const [name, jpeg] of pictures)
    XObject[name] = (await pdf.embedJpg(new Uint8Array(jpeg))).ref;
  return pdf.context.obj({ Font, XObject });
}

export async function addPages(pdf, Font, canvases) {
  const { context } = pdf;
  const resources = context.register(context.obj({ Font }));
  for (const canvas of canvases) {
    const { node } = pdf.addPage([canvas.width, canvas.height]);
    const own = canvas.pictures.size > 0 && (await withPictures(pdf, Font, canvas.pictures));
    node.set(context.obj('Resources'), own || resources);
    node.set(context.obj('Contents'), addStream(pdf, canvas.toBytes()));
  }
}

export async function writePdf(title, canvases) {
  const pdf = await newPdf(title);
  await addPages(pdf, embedFonts(pdf), canvases);
  return savePdf(pdf);
}
