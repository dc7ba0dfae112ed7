import { Refusal } from '#core';
import { pdfKindOf } from '../documents/present.js';
import { readFile } from '../files/store.js';
import { printImported, printSummary, printXml } from '../printing/index.js';

/** The document's PDF, drawn now: from its XML, else its imported pages, else a summary. */
export async function drawPdf({ db, installation }, row) {
  const marks = {
    authority: installation.authority,
    cancelled: row.verdict === 'cancelled',
    protocol: row.protocol,
    authorizedAt: row.authorizedAt,
  };
  switch (pdfKindOf(row)) {
    case 'full':
      return printXml(await readFile(db, row.xmlFileId), { ...marks, check: row.xmlCheck });
    case 'imported':
      // The authority's digest covers an XML, so nothing can vouch for a PDF.
      return printImported(await readFile(db, row.pdfFileId), JSON.parse(row.pdfPages), {
        ...marks,
        check: 'unverified',
      });
    case 'summary':
      return printSummary(row, { ...marks, check: 'verified' });
    default:
      throw new Refusal('pdf_unavailable');
  }
}
