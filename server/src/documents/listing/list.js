import { sql } from 'kysely';
import { z } from 'zod';
import {
  checkKey,
  isCnpj,
  MANIFESTATIONS,
  MODEL_NAMES,
  MODELS,
  searchTerms,
  STATUSES,
} from '#core';
import { isPostgres } from '../../base/db/engine.js';

const bare = name => name.toLowerCase().replace(/[^a-z]|sat$/g, '');
const modelOf = type => MODELS.find(model => bare(MODEL_NAMES[model]) === bare(type)) ?? type;

const encodeCursor = row => Buffer.from(`${row.createdAt} ${row.id}`).toString('base64url');
const decodeCursor = cursor => Buffer.from(cursor, 'base64url').toString().split(' ');

export const listQuery = z.object({
  type: z.string().transform(modelOf).pipe(z.enum(MODELS)).optional(),
  status: z.enum(STATUSES).optional(),
  manifestation: z.enum(MANIFESTATIONS).optional(),
  bookmarked: z.stringbool().optional(),
  q: z.string().max(200).optional(),
  from: z.iso.date().optional(),
  to: z.iso.date().optional(),
  cursor: z
    .string()
    .transform(decodeCursor)
    .pipe(z.tuple([z.iso.datetime(), z.uuid()], 'not one that this API gave'))
    .optional(),
  limit: z.coerce.number().int().min(1).max(500).optional(),
});

/** SQLite is quickest given each month that has documents, which one index seek apiece finds. */
function monthIsWithin(db, companyId, { from = '0000-00', to = '9999-99' }) {
  const [first, last] = [from.slice(0, 7), to.slice(0, 7)];
  if (isPostgres(db)) return sql`"issueMonth" between ${first} and ${last}`;
  const earliest = bound => sql`(select min(issueMonth) from documents
    where companyId = ${companyId} and deletedAt is null and issueMonth ${bound})`;
  return sql`issueMonth in (with recursive months (held) as (
      select ${earliest(sql`>= ${first}`)}
      union all select ${earliest(sql`> held`)} from months where held < ${last})
    select held from months where held <= ${last})`;
}

/** Until a document's day is known, its month is all that a range asks of it. */
const dayIs = (eb, operator, day) => eb('issueDate', 'is', null).or('issueDate', operator, day);

function hasTerm(db, term) {
  const key = term.toUpperCase();
  if (checkKey(key).ok) return sql`"accessKey" = ${key}`;
  if (isCnpj(key)) return sql`"issuerCnpj" = ${key}`;
  // With LIKE, PostgreSQL expects few matches and reads the whole table instead of the index.
  if (isPostgres(db)) return sql`strpos("searchText", ${term}) > 0`;
  // Twice as quick as instr. A term holds no wildcard: only letters, digits and a space.
  return sql`searchText glob ${`*${term}*`}`;
}

const conditions =
  (db, companyId, { type, status, manifestation, bookmarked, q, from, to, cursor }) =>
  eb =>
    eb.and(
      [
        eb('companyId', '=', companyId),
        eb('deletedAt', 'is', null),
        type && eb('model', '=', type),
        status && eb('status', '=', status),
        manifestation && eb('manifestation', '=', manifestation),
        bookmarked !== undefined && eb('bookmarked', '=', Number(bookmarked)),
        (from || to) && monthIsWithin(db, companyId, { from, to }),
        from && dayIs(eb, '>=', from),
        to && dayIs(eb, '<=', to),
        cursor && eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...cursor)),
        ...searchTerms(q).map(term => hasTerm(db, term)),
      ].filter(Boolean),
    );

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
  const ids = sql`(select id from ${source(db, filters)}
    where ${conditions(db, companyId, filters)}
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
