import { randomUUID } from 'node:crypto';
import { blanksFilled, capturedDocument, isVoid } from '#core';
import { isoTime } from '../../base/clock.js';

// Every write to a document goes through this file, inside a transaction, so that devices hear of it.

/**
 * Takes the company's next change number. The row stays locked until the commit, so numbers become
 * visible in order and no cursor can pass one that is still to come.
 */
async function nextSeq(db, companyId, count = 1) {
  const { changeSeq } = await db
    .updateTable('companies')
    .set(eb => ({ changeSeq: eb('changeSeq', '+', count) }))
    .where('id', '=', companyId)
    .returning('changeSeq')
    .executeTakeFirstOrThrow();
  return changeSeq;
}

function toColumns(fields) {
  const columns = { ...fields };
  for (const name in columns)
    if (typeof columns[name] === 'boolean') columns[name] = Number(columns[name]);
  // Date filters go by the month first, so it follows a day that disagrees with the key.
  if (fields.issueDate) columns.issueMonth = fields.issueDate.slice(0, 7);
  return columns;
}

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
  return db
    .updateTable('documents')
    .set({ ...toColumns(fields), seq })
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

const originOf = (clock, { source, userId = null }) => ({
  source,
  createdAt: isoTime(clock),
  createdBy: userId,
});

/** Adds a key that `lockDocument` did not find, with any `fields` that are known beside it. */
export async function addDocument({ db, clock }, capture, fields = {}) {
  const { companyId } = capture;
  return db
    .insertInto('documents')
    .values({
      ...toColumns({ ...capturedDocument(capture), ...fields }),
      ...originOf(clock, capture),
      id: randomUUID(),
      companyId,
      // The number that the lock took.
      seq: db.selectFrom('companies').select('changeSeq').where('id', '=', companyId),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Adds whole rows, all with the same columns, to a company that cannot have their keys yet. */
export async function insertDocuments(db, companyId, rows) {
  const first = (await nextSeq(db, companyId, rows.length)) - rows.length + 1;
  const values = rows.map((row, index) => ({ ...toColumns(row), companyId, seq: first + index }));
  await db.insertInto('documents').values(values).execute();
}

/** Captures again a key that `lockDocument` found, which brings it back if it was deleted. */
export async function recaptureDocument({ db, clock }, held, capture) {
  const fields = {
    ...blanksFilled(held, capture),
    ...(held.deletedAt && { ...reimported(held), ...originOf(clock, capture) }),
  };
  const document = Object.keys(fields).length ? await changeDocument(db, held, fields) : held;
  return { document, created: Boolean(held.deletedAt) };
}

/** Adds the key to the company unless it is there: `{ document, created }`. */
export async function captureDocument(call, capture) {
  const held = await lockDocument(call.db, capture);
  if (held) return recaptureDocument(call, held, capture);
  return { document: await addDocument(call, capture), created: true };
}
