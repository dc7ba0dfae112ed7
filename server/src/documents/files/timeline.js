import { randomUUID } from 'node:crypto';
import { CANCELLATION_CODES, latestCorrection } from '#core';

const eventsOf = (db, document) =>
  db.selectFrom('events').selectAll().where('documentId', '=', document.id).execute();

/** The authority's account replaces a file's. Otherwise the first stands, and a later one fills it in. */
function amended(held, told) {
  if (held.origin === 'imported' && told.origin !== 'imported') {
    return { ...told, justification: told.justification ?? held.justification };
  }
  if (held.origin !== told.origin) return {};
  const blanks = Object.entries(told).filter(([name, value]) => held[name] === null && value);
  return Object.fromEntries(blanks);
}

/** Puts the events of a file in the document's timeline, each of them once. */
export async function addToTimeline(db, document, events, { origin, now }) {
  for (const { code, sequence, registered, ...event } of events) {
    const state = registered ? 'accepted' : 'rejected';
    const same = { documentId: document.id, code, sequence, state };
    const told = {
      justification: event.justification ?? null,
      authorityMessage: event.message ?? null,
      protocol: event.protocol ?? null,
      createdAt: event.at ?? now,
      origin: origin === 'imported' ? origin : 'authority',
    };
    const held = await db
      .selectFrom('events')
      .selectAll()
      .where(eb => eb.and(same))
      .executeTakeFirst();
    const news = held && amended(held, told);
    if (!held) {
      await db
        .insertInto('events')
        .values({ id: randomUUID(), ...same, ...told })
        .execute();
    } else if (Object.keys(news).length) {
      await db.updateTable('events').set(news).where('id', '=', held.id).execute();
    }
  }
}

const cancels = ({ code, state }) => CANCELLATION_CODES.includes(code) && state === 'accepted';

/** The fields of a document that follow from its timeline. */
export async function timelineFacts(db, document) {
  const events = await eventsOf(db, document);
  return {
    cancelledByFile: events.some(cancels),
    correctedAt: latestCorrection(events)?.createdAt ?? null,
  };
}
