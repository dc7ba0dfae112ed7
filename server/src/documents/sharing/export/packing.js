import { packFile } from '#core/bundles/archive.js';
import { loggable } from '../../../base/loggable.js';
import { goodsReportOf } from '../../dock/report.js';
import { correctionsOf, drawPdf, printJobOf, sourceOf } from '../pdf.js';
import { entryOf, fingerprintOf, isEverything } from './selection.js';

const PACK_JOB = new URL('./packJob.js', import.meta.url);
/** A batch is one task for a worker. These keep it short, and bound what an export holds in memory. */
const BATCH = { documents: 25, bytes: 1_000_000 };

export const packInWorker = (call, companyId, items) =>
  call.workers.run(companyId, PACK_JOB, items);

/** Splits a page of planned documents by their number and by the size of their files. */
export function batchesOf(items) {
  const batches = [];
  let bytes = Infinity;
  for (const item of items) {
    const size = item.files.reduce((sum, file) => sum + file.size, 0);
    if (bytes + size > BATCH.bytes || batches.at(-1).length === BATCH.documents) {
      batches.push([]);
      bytes = 0;
    }
    batches.at(-1).push(item);
    bytes += size;
  }
  return batches;
}

/** Which of a document's stored files go in, beside its PDF, by their place in the archive. */
function storedFilesOf({ row, entry, files }, selection) {
  const xmls = entry.xml ? files.filter(({ kind }) => kind === 'xml' || kind === 'event') : [];
  const wantsOriginals = entry.pdf && (isEverything(selection) || !entry.pdf.kind);
  return {
    xml: xmls.filter(({ fileId }) => fileId === row.xmlFileId),
    events: xmls.filter(({ kind, fileId }) => kind === 'event' && fileId !== row.xmlFileId),
    others: xmls.filter(({ kind, fileId }) => kind === 'xml' && fileId !== row.xmlFileId),
    originals: wantsOriginals ? files.filter(({ kind }) => kind === 'pdf') : [],
  };
}

async function readFiles(db, ids) {
  const rows = ids.length
    ? await db.selectFrom('files').select(['id', 'bytes']).where('id', 'in', ids).execute()
    : [];
  if (rows.length < ids.length) throw new Error('A file was removed during its export');
  return new Map(rows.map(({ id, bytes }) => [id, bytes]));
}

/** One PDF that fails must not cost the whole export. Its entry is planned anew from what came of it. */
async function redrawn(call, item, { contents }, now) {
  try {
    const { bytes, row } = await drawPdf(call, item.row, now);
    const fingerprint = fingerprintOf(row, item.files, now);
    return { entry: entryOf(row, { contents, now }), fingerprint, pdf: packFile(bytes, false) };
  } catch (error) {
    call.log.error({ error: loggable(error) }, 'PDF left out of an export');
    const entry = entryOf(item.row, { contents, now, failures: { pdf: error } });
    return { entry, fingerprint: 'incomplete' };
  }
}

/** A check of the goods and its photos are the company's own record, and go with the rest of it. */
async function reportOf(call, selection, { row, entry }) {
  if (!entry.pdf || !isEverything(selection) || !JSON.parse(row.dock)?.check) return undefined;
  const company = selection.companies.find(({ id }) => id === row.companyId);
  return packFile(await goodsReportOf(call, company, row), false);
}

/** Gives `pack(batch)`, which reads, draws and compresses a batch: its items, each with `content`. */
export function createPacker(call, selection, now) {
  const sharedOriginals = new Set();
  /** A scan of many documents is packed with the first of them alone. */
  const isRepeat = ({ kind, fileId, holders }) =>
    kind === 'pdf' && holders > 1 && (sharedOriginals.has(fileId) || !sharedOriginals.add(fileId));

  return async function pack(batch) {
    const rows = batch.map(({ row }) => row);
    const stored = batch.map(item => storedFilesOf(item, selection));
    const plain = stored
      .flatMap(each => Object.values(each).flat())
      .filter(file => !isRepeat(file));
    const drawn = batch.filter(({ entry }) => entry.pdf?.kind);
    const sources = drawn.map(({ row, entry }) => sourceOf(row, entry.pdf.kind));
    const ids = new Set([...plain.map(file => file.fileId), ...sources.filter(Boolean)]);
    const bytesOf = await readFiles(call.db, [...ids]);
    const letters = await correctionsOf(call.db, rows);

    const results = await packInWorker(call, rows[0].companyId, [
      ...plain.map(({ fileId, kind }) => ({
        bytes: bytesOf.get(fileId),
        compressed: kind !== 'pdf',
      })),
      ...drawn.map(({ row }, i) => ({
        job: printJobOf(call, {
          row,
          bytes: bytesOf.get(sources[i]),
          letter: letters.get(row.id),
          now,
        }),
      })),
    ]);
    const packed = new Map([...plain, ...drawn].map((each, i) => [each, results[i]]));
    const original = file => ({
      id: file.fileId,
      extension: 'pdf',
      file: packed.get(file),
      isShared: file.holders > 1,
    });

    const items = [];
    for (const [i, item] of batch.entries()) {
      const { pdf, ...revised } =
        packed.get(item) === null
          ? await redrawn(call, item, selection, now)
          : { pdf: packed.get(item) };
      const [[xml], events, others] = ['xml', 'events', 'others'].map(place =>
        stored[i][place].map(file => packed.get(file)),
      );
      const originals = stored[i].originals.map(original);
      const report = await reportOf(call, selection, item);
      const content = { pdf, xml, events, others, originals, report };
      items.push({ ...item, ...revised, content });
    }
    return items;
  };
}
