import { leftOutOfSums } from '../documents/standing.js';
import { marksOf } from './marks.js';

// What a bundle holds is decided here and nowhere else. The share sheet, the merged PDF, the ZIP,
// its index and the export screen all read these entries.

/** The kinds of file that each choice of contents takes. */
export const CONTENTS = { all: ['pdf', 'xml'], xml: ['xml'], pdf: ['pdf'] };

/** The error code that says why a document has no PDF. */
export function whyNoPdf({ model, verdict }) {
  if (verdict === 'denied') return 'pdf_denied';
  // A CF-e needs no authorization, but the server draws its PDF.
  return model === '59' ? 'not_on_device' : 'pdf_unavailable';
}

function whyNoForm({ deletedAt, pdfKind, hasXml, model, verdict, status }) {
  if (deletedAt) return 'deleted';
  if (pdfKind) return hasXml ? 'xml_undrawable' : 'no_xml';
  if (verdict === 'denied' || verdict === 'not_found') return verdict;
  if (model === '59') return 'unsent';
  return status === 'error' ? 'consult_failed' : 'not_consulted';
}

function planPdf(document, failure) {
  const kind = (!document.deletedAt && document.pdfKind) || null;
  if (kind && failure) return { kind: null, why: 'failed', failure };
  return { kind, why: kind === 'full' ? null : whyNoForm(document) };
}

function planXml({ hasXml }, failure) {
  if (hasXml && failure) return { kind: null, why: 'failed', failure };
  return hasXml ? { kind: 'xml', why: null } : { kind: null, why: 'no_xml' };
}

/**
 * One document's part in a bundle. `pdf` and `xml` are null when the bundle takes no such files, and
 * otherwise `{ kind, why }`: a PDF is full, imported, summary or null, and `why` says what keeps
 * either from being whole. `failures` has the error of a `pdf` or `xml` that could not be had.
 */
export function planEntry(document, { contents = 'all', now = Date.now(), failures = {} } = {}) {
  const takes = part => CONTENTS[contents].includes(part);
  return {
    document,
    pdf: takes('pdf') ? planPdf(document, failures.pdf) : null,
    xml: takes('xml') ? planXml(document, failures.xml) : null,
    marks: marksOf(document, now),
    leftOut: document.deletedAt ? 'deleted' : leftOutOfSums(document),
  };
}

export const isWhole = ({ pdf, xml }) => !pdf?.why && !xml?.why;

export const emptyTally = () => ({
  count: 0,
  full: 0,
  imported: 0,
  summary: 0,
  noPdf: 0,
  xml: 0,
  noXml: 0,
  incomplete: 0,
  totalCents: 0,
  /** Each mark that occurs, worst first, as `{ code, weight, count }`. */
  marks: [],
  /** How many the total leaves out, and how many have no value yet. */
  leftOut: 0,
  unpriced: 0,
});

const WEIGHTS = ['red', 'amber', 'blue'];

function countMark(counted, { code, weight }) {
  const known = counted.find(each => each.code === code);
  if (known) return void known.count++;
  counted.push({ code, weight, count: 1 });
  counted.sort((a, b) => WEIGHTS.indexOf(a.weight) - WEIGHTS.indexOf(b.weight));
}

/** Counts an entry, so that a bundle of any size can be summed up as it goes by. */
export function addToTally(tally, entry) {
  const { document, pdf, xml, marks, leftOut } = entry;
  tally.count++;
  if (pdf) tally[pdf.kind ?? 'noPdf']++;
  if (xml) tally[xml.kind ?? 'noXml']++;
  if (!isWhole(entry)) tally.incomplete++;
  for (const mark of marks) countMark(tally.marks, mark);
  if (leftOut) tally.leftOut++;
  else if (document.totalCents == null) tally.unpriced++;
  else tally.totalCents += document.totalCents;
  return tally;
}

/** `{ entries, tally }`. `failures` maps a document to its own. */
export function planBundle(documents, { contents, now = Date.now(), failures } = {}) {
  const entries = documents.map(document =>
    planEntry(document, { contents, now, failures: failures?.get(document) }),
  );
  return { entries, tally: entries.reduce(addToTally, emptyTally()) };
}
