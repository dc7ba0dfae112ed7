// Runs in the thread for barcodes and text.
import { withImage } from './readImage.js';
import { withPdfPages } from './readPdf.js';

const TURN_MS = 300;

/** The `pageCount`, and the `pages` from number `from` on, until time is up or one `isDoubtful`. */
async function readOn({ pageCount, read }, from) {
  const end = Date.now() + TURN_MS;
  const pages = [];
  while (from + pages.length < pageCount) {
    pages.push(...(await read(from + pages.length)));
    if (Date.now() > end || pages.at(-1).isDoubtful) break;
  }
  return { pageCount, pages };
}

/** One turn at a file: its next pages, or a second look at the doubtful page `again`. */
export default function readPages({ kind, bytes, from, again }) {
  return (kind === 'pdf' ? withPdfPages : withImage)(bytes, file =>
    again ? file.readAgain(again.index, again.page) : readOn(file, from),
  );
}
