import { sql } from 'kysely';
import { z } from 'zod';
import {
  checkKey,
  KEY_LENGTH,
  MANIFESTATIONS,
  MODEL_NAMES,
  MODELS,
  searchTerms,
  STATUSES,
} from '#core';
import { isPostgres } from '../db/engine.js';

/** A parameter left blank, as in `?type=&status=`, filters nothing. */
const optional = schema => z.preprocess(value => value || undefined, schema.optional());

const modelOf = type => MODELS.find(model => MODEL_NAMES[model] === type) ?? type;

const encodeCursor = row => Buffer.from(`${row.createdAt} ${row.id}`).toString('base64url');
const decodeCursor = cursor => Buffer.from(cursor, 'base64url').toString().split(' ');

export const listQuery = z.object({
  type: optional(z.string().transform(modelOf).pipe(z.enum(MODELS))),
  status: optional(z.enum(STATUSES)),
  manifestation: optional(z.enum(MANIFESTATIONS)),
  bookmarked: optional(z.stringbool()),
  q: optional(z.string().max(200)),
  from: optional(z.iso.date()),
  to: optional(z.iso.date()),
  cursor: optional(
    z
      .string()
      .transform(decodeCursor)
      .pipe(z.tuple([z.iso.datetime(), z.uuid()], 'not one that this API gave')),
  ),
  limit: optional(z.coerce.number().int().min(1).max(500)),
});

/** The months in the range that the company has documents from, found by one index seek each. */
function monthsHeld(companyId, { from = '0000-00', to = '9999-99' }) {
  const earliest = bound => sql`(select min("issueMonth") from documents
    where "companyId" = ${companyId} and "deletedAt" is null and "issueMonth" ${bound})`;
  return sql`(with recursive months (held) as (
      select ${earliest(sql`>= ${from.slice(0, 7)}`)}
      union all select ${earliest(sql`> held`)} from months where held < ${to.slice(0, 7)})
    select held from months where held <= ${to.slice(0, 7)})`;
}

/** Until a document's day is known, its month is all that a range asks of it. */
const dayIs = (eb, operator, day) => eb('issueDate', 'is', null).or('issueDate', operator, day);

const conditions = (
  eb,
  companyId,
  { type, status, manifestation, bookmarked, q, from, to, cursor },
) =>
  [
    eb('companyId', '=', companyId),
    eb('deletedAt', 'is', null),
    type && eb('model', '=', type),
    status && eb('status', '=', status),
    manifestation && eb('manifestation', '=', manifestation),
    bookmarked !== undefined && eb('bookmarked', '=', Number(bookmarked)),
    (from || to) && eb('issueMonth', 'in', monthsHeld(companyId, { from, to })),
    from && dayIs(eb, '>=', from),
    to && dayIs(eb, '<=', to),
    cursor && eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...cursor)),
    ...searchTerms(q).map(term =>
      term.length === KEY_LENGTH && checkKey(term.toUpperCase()).ok
        ? eb('accessKey', '=', term.toUpperCase())
        : eb('searchText', 'like', `%${term}%`),
    ),
  ].filter(Boolean);

/** SQLite knows nothing of which values are rare, so it is told the filter that usually narrows most. */
function source(db, { type, status, manifestation, bookmarked, from, to }) {
  const filter =
    (bookmarked && 'bookmarked') ||
    (status && status !== 'authorized' && 'status') ||
    ((from || to) && 'issueMonth') ||
    (manifestation && manifestation !== 'none' && 'manifestation') ||
    (type && 'model');
  if (!filter || isPostgres(db)) return sql`documents`;
  return sql`documents indexed by ${sql.id(`documentsBy_${filter}`)}`;
}

/** One page of a company's documents, newest capture first: `{ rows, nextCursor }`. */
export async function listDocuments(db, companyId, { limit = 50, ...filters }) {
  // Asking for ids alone lets both engines answer from an index, however many rows are passed over.
  const where = eb => eb.and(conditions(eb, companyId, filters));
  const ids = sql`(select id from ${source(db, filters)} where ${where}
    order by "createdAt" desc, id desc limit ${limit + 1})`;
  const found = await db
    .selectFrom('documents')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const rows = found.slice(0, limit);
  return { rows, nextCursor: found.length > limit ? encodeCursor(rows.at(-1)) : null };
}
