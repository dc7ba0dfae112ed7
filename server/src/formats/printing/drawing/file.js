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

export async function writePdf(title, canvases) {
  const pdf = await newPdf(title);
  const { context } = pdf;
  const resources = context.register(context.obj({ Font: embedFonts(pdf) }));
  for (const canvas of canvases) {
    const { node } = pdf.addPage([canvas.width, canvas.height]);
    node.set(context.obj('Resources'), resources);
    node.set(context.obj('Contents'), addStream(pdf, canvas.toBytes()));
  }
  return savePdf(pdf);
}
