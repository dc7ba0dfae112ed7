import { Refusal } from '#core';
import { pdfKindOf } from '../records/printed.js';
import { readFile } from '../files/store.js';
import { printImported, printSummary, printXml } from '../../formats/printing/index.js';

const PRINTERS = {
  full: async (db, row, marks) =>
    printXml(await readFile(db, row.xmlFileId), { ...marks, check: row.xmlCheck }),
  // The authority's digest covers an XML, so nothing can vouch for a PDF.
  imported: async (db, row, marks) =>
    printImported(await readFile(db, row.pdfFileId), JSON.parse(row.pdfPages), {
      ...marks,
      check: 'unverified',
    }),
  summary: (db, row, marks) => printSummary(row, marks),
};

/**
 * The document's PDF, drawn now, as `{ bytes, pdfKind }`: from its XML, else its imported pages,
 * else a summary. A stored file that cannot be printed gives way to the next of these.
 */
export async function drawPdf(services, row) {
  const pdfKind = pdfKindOf(row);
  if (!pdfKind) throw new Refusal('pdf_unavailable');
  const marks = {
    authority: services.installation.authority,
    cancelled: row.verdict === 'cancelled',
    protocol: row.protocol,
    authorizedAt: row.authorizedAt,
  };
  try {
    return { bytes: await PRINTERS[pdfKind](services.db, row, marks), pdfKind };
  } catch (error) {
    if (pdfKind === 'summary' || !(error instanceof Refusal)) throw error;
    return drawPdf(services, { ...row, [pdfKind === 'full' ? 'xmlFileId' : 'pdfFileId']: null });
  }
}
