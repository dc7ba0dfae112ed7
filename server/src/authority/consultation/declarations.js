import { EVENT_CODES, EVENT_KINDS } from '#core';
import { changeDocument } from '../../documents/records/records.js';

/** Writes a registered event on its document. Awareness never replaces a conclusive manifestation. */
export function applyEvent(db, document, { code }) {
  const isSuperseded = code === EVENT_CODES.aware && document.manifestation !== 'none';
  return changeDocument(db, document, isSuperseded ? {} : EVENT_KINDS.get(code).effect);
}

export const unlinkedEventsOf = (db, document) =>
  db
    .selectFrom('events')
    .select(['id', 'code'])
    .where(eb => eb.and({ documentId: document.id, authorityCode: 'event_unlinked' }))
    .orderBy('createdAt')
    .execute();

/** Events registered before the authority held the document (136) take effect once it does. */
export async function linkEvents(db, held) {
  let document = held;
  for (const event of await unlinkedEventsOf(db, document)) {
    await db
      .updateTable('events')
      .set({ authorityCode: null })
      .where('id', '=', event.id)
      .execute();
    document = await applyEvent(db, document, event);
  }
  return document;
}
