import { setTimeout as delay } from 'node:timers/promises';
import { loggable } from '../../base/loggable.js';
import { readXml } from '../../formats/model/readXml.js';
import { lockDocument } from '../records/records.js';
import { protocolColumns } from './attach.js';
import { filesOf } from './choose.js';
import { refreshContent } from './content.js';
import { documentAmong, readXmls } from './readXmls.js';
import { readFile } from './store.js';
import { addToTimeline, timelineFacts } from './timeline.js';

const AT_ONCE = 25;
const RETRY_MS = 30_000;

/** Text in the timeline that an earlier reading took from the same event gives way to this one's. */
async function correctTexts(db, document, events, origin) {
  for (const { code, sequence, justification, message } of events.filter(e => e.justification)) {
    await db
      .updateTable('events')
      .set({ justification, authorityMessage: message })
      .where(eb => eb.and({ documentId: document.id, code, sequence }))
      .where('origin', '=', origin === 'imported' ? origin : 'authority')
      .execute();
  }
}

/**
 * Works out anew all that follows from a document's files. `readBefore` has the parts of files
 * that were read outside the transaction, by id.
 */
export async function rereadDocument(db, document, readBefore = new Map()) {
  const read = new Map();
  for (const { fileId, kind, origin } of await filesOf(db, document)) {
    if (kind === 'pdf') continue;
    const parts = readBefore.get(fileId) ?? readXml(await readFile(db, fileId));
    const events = parts.flatMap(part =>
      part.accessKey === document.accessKey ? part.events : [],
    );
    await correctTexts(db, document, events, origin);
    await addToTimeline(db, document, events, { origin, now: document.createdAt });
    const part = documentAmong(parts, document.accessKey);
    if (!part) continue;
    read.set(fileId, part);
    await db
      .updateTable('documentFiles')
      .set({ ...protocolColumns(part), digest: null })
      .where(eb => eb.and({ documentId: document.id, fileId }))
      .execute();
  }
  return refreshContent(db, document, { read, fields: await timelineFacts(db, document) });
}

async function readAhead(services, { id, companyId }) {
  const files = (await filesOf(services.db, { id })).filter(file => file.kind !== 'pdf');
  const read = new Map();
  for (const { fileId } of files) {
    const bytes = await services.turns.take(companyId, () => readFile(services.db, fileId));
    const [parts] = await readXmls(services, companyId, [bytes]);
    read.set(fileId, parts);
  }
  return read;
}

/** Gives whether any document was waiting. Each leaves the list in the transaction that renews it. */
async function rereadSome(services, onReread, skipped) {
  const waiting = await services.db
    .selectFrom('rereads')
    .innerJoin('documents', 'documents.id', 'rereads.documentId')
    .select(['documents.id', 'documents.companyId', 'documents.accessKey'])
    .orderBy('rereads.companyId')
    .offset(skipped)
    .limit(AT_ONCE)
    .execute();
  const due = waiting.filter(({ companyId }) => companyId === waiting[0].companyId);
  for (const each of due) each.read = await readAhead(services, each);
  await services.turns.writeEach(due[0]?.companyId, due, async (db, each) => {
    const document = await lockDocument(db, each);
    const { numDeletedRows } = await db
      .deleteFrom('rereads')
      .where('documentId', '=', each.id)
      .executeTakeFirst();
    if (!numDeletedRows || !document) return;
    await onReread({ ...services, db }, await rereadDocument(db, document, each.read));
  });
  return due.length > 0;
}

/**
 * Reads again, in the background, the files of documents that an earlier release stored. It goes on
 * after a restart. Gives `{ finished, stop }`.
 */
export function startRereading(services, onReread) {
  const stopping = new AbortController();
  const { signal } = stopping;
  async function work() {
    // What fails is passed over, so that it holds up nothing else, and tried again at the end.
    let skipped = 0;
    while (!signal.aborted) {
      try {
        if (await rereadSome(services, onReread, skipped)) continue;
        if (!skipped) return;
        skipped = 0;
      } catch (error) {
        services.log.warn({ error: loggable(error) }, 'reading stored files again failed');
        skipped += AT_ONCE;
      }
      await delay(RETRY_MS, null, { signal }).catch(() => {});
    }
  }
  const finished = work();
  return { finished, stop: () => (stopping.abort(), finished) };
}
