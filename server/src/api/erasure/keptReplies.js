import { sql } from 'kysely';

// Replies kept for Idempotency-Key are copies of data, which an erasure has to reach too.

const UUIDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** The replies stay, since a retry must still find them. */
export function blankInReplies(db, text) {
  const blanked = sql`replace(body, ${JSON.stringify(text)}, 'null')`;
  return db
    .updateTable('idempotentReplies')
    .set({ body: blanked })
    .where('body', '<>', blanked)
    .execute();
}

/** Replies to routes with no company in their path, such as batches, do not cascade from it. */
export async function dropRepliesAbout(db, companyId) {
  const documents = await db
    .selectFrom('documents')
    .select('id')
    .where('companyId', '=', companyId)
    .execute();
  const ids = new Set([companyId, ...documents.map(document => document.id)]);
  const replies = await db
    .selectFrom('idempotentReplies')
    .select(['userId', 'key', 'body'])
    .where('companyId', 'is', null)
    .execute();
  for (const { userId, key, body } of replies) {
    if (!body.match(UUIDS)?.some(id => ids.has(id))) continue;
    await db
      .deleteFrom('idempotentReplies')
      .where(eb => eb.and({ userId, key }))
      .execute();
  }
}
