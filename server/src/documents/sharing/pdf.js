import { EVENT_CODES, eventDeadline, latestCorrection, marksOf, Refusal, whyNoPdf } from '#core';
import { readFile } from '../files/store.js';
import { pdfKindOf } from '../records/printed.js';
import { changeDocument } from '../records/records.js';
import print from './printJob.js';

const PRINT_JOB = new URL('./printJob.js', import.meta.url);
/** An XML this short is drawn in a few milliseconds, far sooner than an idle pool starts a worker. */
const DRAWN_AT_ONCE_BYTES = 64_000;

/** The stored file that a kind of PDF is made from. A summary has none. */
export const sourceOf = (row, kind) => ({ full: row.xmlFileId, imported: row.pdfFileId })[kind];

/** The latest correction letter of each of the rows that has one, by the document's id. */
export async function correctionsOf(db, rows) {
  const ids = rows.filter(row => row.correctedAt).map(row => row.id);
  if (!ids.length) return new Map();
  const events = await db.selectFrom('events').selectAll().where('documentId', 'in', ids).execute();
  return new Map(
    ids.map(id => [id, latestCorrection(events.filter(each => each.documentId === id))]),
  );
}

/** All that a PDF is drawn from: the row, the bytes of its `sourceOf`, and its latest letter. */
export function printJobOf({ installation }, { row, bytes, letter, now }) {
  const kind = pdfKindOf(row);
  const marks = {
    authority: installation.authority,
    standing: marksOf(row, now),
    // The authority's digest covers an XML, so nothing can vouch for a PDF.
    check: { full: row.xmlCheck, imported: 'unverified' }[kind],
    protocol: row.protocol,
    authorizedAt: row.authorizedAt,
    cancelledAt: row.cancelledAt,
    deadline: row.model === '55' && eventDeadline(row, EVENT_CODES.confirmed),
    correction: letter && {
      accessKey: row.accessKey,
      text: letter.justification,
      sequence: letter.sequence,
      protocol: letter.protocol,
      at: letter.createdAt,
      isImported: letter.origin === 'imported',
    },
  };
  if (kind === 'summary') return { kind, marks, document: row };
  return { kind, marks, bytes, pages: kind === 'imported' && JSON.parse(row.pdfPages) };
}

/** Records that the chosen file does not print, so that nothing calls the next best a full form. */
async function giveUpOn({ db }, row, kind) {
  const fields = { [kind === 'full' ? 'undrawableXmlId' : 'undrawablePdfId']: sourceOf(row, kind) };
  await db.transaction().execute(db => changeDocument(db, row, fields));
  return { ...row, ...fields };
}

/**
 * The document's PDF, drawn now, as `{ bytes, row }`: from its XML, else its imported pages, else
 * a summary. A stored file that cannot be printed gives way to the next, and `row` then says so.
 */
export async function drawPdf(services, row, now = services.clock.now()) {
  const { db, workers } = services;
  const kind = pdfKindOf(row);
  if (!kind) throw new Refusal(whyNoPdf(row));
  const bytes = kind !== 'summary' && (await readFile(db, sourceOf(row, kind)));
  const letter = (await correctionsOf(db, [row])).get(row.id);
  const job = printJobOf(services, { row, bytes, letter, now });
  const isQuick = kind === 'summary' || (kind === 'full' && bytes.length < DRAWN_AT_ONCE_BYTES);
  try {
    return {
      bytes: await (isQuick ? print(job) : workers.run(row.companyId, PRINT_JOB, job)),
      row,
    };
  } catch (error) {
    if (kind === 'summary' || !(error instanceof Refusal)) throw error;
    return drawPdf(services, await giveUpOn(services, row, kind), now);
  }
}

/** As `drawPdf`, but kept for a while: each of a company's devices fetches the same new PDFs. */
export async function currentPdf(services, row) {
  const now = services.clock.now();
  const cache = services.keptPdfs(now);
  const bytes = cache.get(row);
  if (bytes) return { bytes, row };
  const drawn = await drawPdf(services, row, now);
  if (drawn.row === row) cache.set(row, drawn.bytes);
  return drawn;
}
