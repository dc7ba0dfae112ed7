import { printImported, printSummary, printXml } from '../../formats/printing/index.js';

const PRINTERS = {
  full: ({ bytes, marks }) => printXml(bytes, marks),
  imported: ({ bytes, pages, marks }) => printImported(bytes, pages, marks),
  summary: ({ document, marks }) => printSummary(document, marks),
};

/** The PDF for one of pdf.js's jobs. It needs no database, so a worker can run it. */
export default function print(job) {
  return PRINTERS[job.kind](job);
}
