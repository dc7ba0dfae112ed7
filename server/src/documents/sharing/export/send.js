import { pipeline } from 'node:stream/promises';
import { addToTally, brasiliaDay, bundleFileName, emptyTally } from '#core';
import { createArchive } from '#core/bundles/archive.js';
import { createExport, finishExport, recordDeliveries, updateExport } from './history.js';
import { batchesOf, createPacker, packInWorker } from './packing.js';
import { isEverything, isList, plannedPages } from './selection.js';

/** Enough to keep the workers busy while the client takes the batch before. */
const BATCHES_AHEAD = 4;
/** Progress and what was sent are written this many documents at a time. */
const RECORDED_AT_ONCE = 250;

const CONTENT_WORDS = { xml: 'somente XML', pdf: 'somente PDF' };

export function exportName({ installation, clock }, selection) {
  const { companies, month, changed, contents } = selection;
  const today = brasiliaDay(clock.now());
  const words = [
    companies.length > 1 && 'e filiais',
    month,
    isEverything(selection) && 'completo',
    changed && `novidades ${today}`,
    isList(selection) && !isEverything(selection) && `lista ${today}`,
    CONTENT_WORDS[contents],
  ];
  return bundleFileName(
    companies[0],
    words.filter(Boolean).join(' '),
    'zip',
    installation.authority,
  );
}

/** Adds the export to the company's history, as waiting, and gives its id. */
export const announceExport = (call, selection) =>
  createExport(call, {
    companyId: selection.companies[0].id,
    userId: call.user.id,
    contents: selection.contents,
    month: selection.month,
    changed: Number(selection.changed),
    isList: Number(isList(selection)),
  });

/** The packed batches in their order, with the next few already under way. */
async function* packedBatches(call, selection, now) {
  const pack = createPacker(call, selection, now);
  const ahead = [];
  for await (const { company, items } of plannedPages(call, selection, now)) {
    for (const batch of batchesOf(items)) {
      const packing = pack(batch).then(items => ({ company, items }));
      // Its failure is met in its turn, unless the export has ended by then.
      packing.catch(() => {});
      ahead.push(packing);
      if (ahead.length > BATCHES_AHEAD) yield await ahead.shift();
    }
  }
  while (ahead.length) yield await ahead.shift();
}

async function* archiveChunks(call, selection, exportId) {
  const now = call.clock.now();
  const [{ id: companyId }] = selection.companies;
  const archive = createArchive({
    authority: call.installation.authority,
    date: new Date(now),
    byCompany: selection.companies.length > 1,
    byMonth: !selection.month,
  });
  const tally = emptyTally();
  const unrecorded = [];
  const record = () =>
    call.db.transaction().execute(async db => {
      const items = unrecorded.splice(0);
      await updateExport(db, exportId, { done: tally.count });
      if (items.length && !isList(selection)) await recordDeliveries(db, exportId, items);
    });

  for await (const { company, items } of packedBatches(call, selection, now)) {
    const chunks = items.flatMap(({ entry, change, content, row, sent, fingerprint }) => {
      addToTally(tally, entry);
      unrecorded.push({ row, sent, fingerprint });
      return archive.add({ ...entry, change }, company, content);
    });
    if (chunks.length) yield Buffer.concat(chunks);
    if (unrecorded.length >= RECORDED_AT_ONCE) await record();
  }
  const last = await archive.end(
    async (bytes, compressed) => (await packInWorker(call, companyId, [{ bytes, compressed }]))[0],
  );
  await record();
  // Before the last bytes, so that whoever has the whole file finds it finished. A cut undoes it.
  await finishExport(call, exportId, companyId, tally);
  yield* last;
}

/** Streams the ZIP as fast as the client takes it. A failure cuts the reply, so it never looks whole. */
export async function sendExport(call, selection, exportId) {
  const { db, request, response } = call;
  response.attachment(exportName(call, selection));
  // Asking for the headers alone delivers nothing.
  if (request.method === 'HEAD') return void response.end();
  await updateExport(db, exportId, { state: 'running', done: 0 });
  response.flushHeaders();
  await pipeline(archiveChunks(call, selection, exportId), response).catch(async error => {
    await updateExport(db, exportId, { state: 'failed' });
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
