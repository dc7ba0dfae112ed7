import { z } from 'zod';
import { MANIFESTATIONS, MODEL_NAMES, MODELS, searchTerms, STATUSES } from '#core';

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

/** Until a document's day is known, it is within any range that touches its month. */
const issued = (eb, operator, day) =>
  eb.or([
    eb('issueDate', operator, day),
    eb.and([eb('issueDate', 'is', null), eb('issueMonth', operator, day.slice(0, 7))]),
  ]);

const conditions = (eb, { type, status, manifestation, bookmarked, q, from, to, cursor }) =>
  [
    type && eb('model', '=', type),
    status && eb('status', '=', status),
    manifestation && eb('manifestation', '=', manifestation),
    bookmarked !== undefined && eb('bookmarked', '=', Number(bookmarked)),
    from && issued(eb, '>=', from),
    to && issued(eb, '<=', to),
    cursor && eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...cursor)),
    ...searchTerms(q).map(term => eb('searchText', 'like', `%${term}%`)),
  ].filter(Boolean);

const newestFirst = query => query.orderBy('createdAt', 'desc').orderBy('id', 'desc');

/** One page of a company's documents, newest capture first: `{ rows, nextCursor }`. */
export async function listDocuments(db, companyId, { limit = 50, ...filters }) {
  // Asking for ids alone lets both engines answer from an index, however many rows are passed over.
  const ids = newestFirst(db.selectFrom('documents'))
    .select('id')
    .where('companyId', '=', companyId)
    .where('deletedAt', 'is', null)
    .where(eb => eb.and(conditions(eb, filters)))
    .limit(limit + 1);
  const found = await newestFirst(db.selectFrom('documents'))
    .selectAll()
    .where('id', 'in', ids)
    .execute();
  const rows = found.slice(0, limit);
  return { rows, nextCursor: found.length > limit ? encodeCursor(rows.at(-1)) : null };
}
