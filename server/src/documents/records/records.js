import { randomUUID } from 'node:crypto';
import { capturedDocument, isVoid } from '#core';
import { isoTime } from '../../base/clock.js';

// Every write to a document goes through this file, inside a transaction, so that devices hear of it.

/**
 * Takes the company's next change number. The row stays locked until the commit, so numbers become
 * visible in order and no cursor can pass one that is still to come.
 */
async function nextSeq(db, companyId) {
  const { changeSeq } = await db
    .updateTable('companies')
    .set(eb => ({ changeSeq: eb('changeSeq', '+', 1) }))
    .where('id', '=', companyId)
    .returning('changeSeq')
    .executeTakeFirstOrThrow();
  return changeSeq;
}

const toColumns = fields =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      typeof value === 'boolean' ? Number(value) : value,
    ]),
  );

export const findDocument = (db, companyId, accessKey) =>
  db
    .selectFrom('documents')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('accessKey', '=', accessKey)
    .executeTakeFirst();

/** The current row, with other writers to its company held off until the transaction ends. */
export async function lockDocument(db, { companyId, accessKey }) {
  await nextSeq(db, companyId);
  return findDocument(db, companyId, accessKey);
}

/** Writes the fields and gives the new row. With no fields, it announces a change to its events. */
export async function changeDocument(db, document, fields = {}) {
  const seq = await nextSeq(db, document.companyId);
  // Date filters go by the month first, so it follows a day that disagrees with the key.
  const month = fields.issueDate && { issueMonth: fields.issueDate.slice(0, 7) };
  return db
    .updateTable('documents')
    .set({ ...toColumns(fields), ...month, seq })
    .where('id', '=', document.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A deleted document keeps its files and events, and an authorization must be asked for again. */
const UNASKED = {
  status: 'pending',
  verdict: null,
  verdictAt: null,
  protocol: null,
  authorityCode: null,
  authorityMessage: null,
};

/** A cancellation or a denial is never forgotten. */
const reimported = ({ verdict }) => ({
  deletedAt: null,
  bookmarked: false,
  ...(isVoid(verdict) ? { status: verdict } : UNASKED),
});

/** Of what a code or a PDF shows, the values that the document lacks. */
export const blanksFilled = (document, shown) =>
  Object.fromEntries(
    ['issuerName', 'issueDate', 'totalCents']
      .filter(name => document[name] === null && shown[name] != null)
      .map(name => [name, shown[name]]),
  );

/** Adds the key to the company unless it is there: `{ document, created }`. */
export async function captureDocument({ db, clock }, { companyId, userId = null, ...capture }) {
  const seq = await nextSeq(db, companyId);
  const held = await findDocument(db, companyId, capture.accessKey);
  const filled = held && blanksFilled(held, capture);
  if (held && !held.deletedAt) {
    const hasNews = Object.keys(filled).length > 0;
    return { document: hasNews ? await changeDocument(db, held, filled) : held, created: false };
  }

  const origin = { source: capture.source, createdAt: isoTime(clock), createdBy: userId };
  if (held)
    return {
      document: await changeDocument(db, held, { ...reimported(held), ...filled, ...origin }),
      created: true,
    };

  const fields = capturedDocument(capture);
  const document = await db
    .insertInto('documents')
    .values({
      ...toColumns(fields),
      ...origin,
      id: randomUUID(),
      companyId,
      seq,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { document, created: true };
}
