import { randomUUID } from 'node:crypto';
import { isoTime } from '../../base/clock.js';
import { captureDocument, changeDocument, lockDocument } from '../records/records.js';
import { refreshContent } from './content.js';
import { readXml } from '../../formats/model/readXml.js';
import { storeFile } from './store.js';

export { refreshContent };

async function linkFile(db, document, link) {
  const position = db
    .selectFrom('documentFiles')
    .select(eb => eb.fn.countAll().as('count'))
    .where('documentId', '=', document.id);
  await db
    .insertInto('documentFiles')
    .values({ documentId: document.id, position, ...link })
    .onConflict(conflict =>
      // The authority vouches for a file that it sends, even if the user had it first.
      link.origin === 'authority'
        ? conflict.columns(['documentId', 'fileId']).doUpdateSet({ origin: 'authority' })
        : conflict.doNothing(),
    )
    .execute();
}

async function addToTimeline(
  { db, clock },
  document,
  { code, sequence, registered, ...event },
  origin,
) {
  const same = {
    documentId: document.id,
    code,
    sequence,
    state: registered ? 'accepted' : 'rejected',
  };
  const told = {
    justification: event.justification ?? null,
    authorityMessage: event.message ?? null,
    protocol: event.protocol ?? null,
    createdAt: event.at ?? isoTime(clock),
    origin: origin === 'imported' ? origin : 'authority',
  };
  const held = await db
    .selectFrom('events')
    .select(['id', 'origin'])
    .where(eb => eb.and(same))
    .executeTakeFirst();
  if (!held)
    await db
      .insertInto('events')
      .values({ id: randomUUID(), ...same, ...told })
      .execute();
  else if (held.origin === 'imported' && origin !== 'imported')
    await db.updateTable('events').set(told).where('id', '=', held.id).execute();
  return changeDocument(db, document);
}

/**
 * Keeps the XML of a document or of an event, capturing its key if need be. It never sets a status:
 * a file may be forged, or cancelled since. `origin` is imported, authority or sandbox.
 */
export async function attachXml(
  call,
  { companyId, userId, bytes, origin, source = 'xml', xml = readXml(bytes) },
) {
  const { db } = call;
  const capture = { companyId, userId, accessKey: xml.accessKey, source };
  // Only a user brings a deleted document back.
  const held = origin !== 'imported' && (await lockDocument(db, capture));
  const { document, created } = held
    ? { document: held, created: false }
    : await captureDocument(call, capture);

  const fileId = await storeFile(db, companyId, bytes);
  const kind = xml.kind === 'event' ? 'event' : 'xml';
  await linkFile(db, document, {
    fileId,
    kind,
    origin,
    hasProtocol: Number(Boolean(xml.hasProtocol)),
  });
  const changed =
    kind === 'event'
      ? await addToTimeline(call, document, xml.event, origin)
      : await refreshContent(db, document, { fileId, xml });
  return { document: changed, created, xml };
}

/** Captures one document that was found in a PDF or picture. `fileId` is the PDF, kept with it. */
export async function attachFound(
  call,
  { fileId, found: { pages, ownForm, ...found }, ...capture },
) {
  const { document, created } = await captureDocument(call, { ...found, ...capture });
  if (!fileId) return { document, created };
  await linkFile(call.db, document, {
    fileId,
    kind: 'pdf',
    origin: 'imported',
    pages: ownForm ? JSON.stringify(pages) : null,
  });
  return { document: await refreshContent(call.db, document), created };
}
