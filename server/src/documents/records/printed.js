import { hash } from 'node:crypto';
import { isPrintable, marksOf, pdfVersionAt } from '#core';

/** Which PDF the document gets: its full form, the pages that were imported, or a summary. */
export function pdfKindOf(row) {
  if (!isPrintable(row)) return null;
  if (row.xmlFileId && row.xmlFileId !== row.undrawableXmlId) return 'full';
  return row.pdfFileId && row.pdfFileId !== row.undrawablePdfId ? 'imported' : 'summary';
}

/** What the PDF says, apart from anything that moves with the clock or with a repeated answer. */
export const printedFacts = (row, now) => [
  pdfKindOf(row),
  marksOf(row, now).flatMap(({ code, label }) => (code === 'deadline_near' ? [] : label)),
  row.verdict,
  row.protocol,
  row.authorizedAt,
  row.cancelledAt,
  row.correctedAt,
  row.xmlFileId,
  row.xmlCheck,
  row.pdfFileId,
];

/** Changes exactly when the PDF would, so that devices know to replace their copy. */
export function pdfVersionOf(row, now) {
  const printed = printedFacts(row, now);
  const [kind] = printed;
  if (!kind) return null;
  if (kind === 'summary') {
    printed.push(row.verdictAt, row.issuerName, row.issueDate, row.totalCents, row.manifestation);
  }
  return pdfVersionAt(row, hash('sha1', JSON.stringify(printed)).slice(0, 12), now);
}

export const xmlVersionOf = row => row.xmlFileId?.slice(-12) ?? null;
