import { sql } from 'kysely';
import { z } from 'zod';
import {
  cleanCnpj,
  daysAhead,
  FLAGS,
  KEY_LENGTH,
  MANIFESTATIONS,
  MODEL_NAMES,
  MODELS,
  nearDeadlineWindow,
  searchTerms,
  STATUSES,
} from '#core';
import { isPostgres } from '../../base/db/engine.js';
import { FLAG_CONDITIONS } from '../../base/db/migrations/secondRelease/flagConditions.js';
import { catchUp } from './indexing.js';
import { dueTerm, entriesHolding, monthTerm, weighed } from './textIndex.js';

const bare = name => name.toLowerCase().replace(/[^a-z]|sat$/g, '');
const modelOf = type => MODELS.find(model => bare(MODEL_NAMES[model]) === bare(type)) ?? type;

/** What the list, its totals and its export all take. */
export const listFilters = z.object({
  type: z.string().transform(modelOf).pipe(z.enum(MODELS)).optional(),
  status: z.enum(STATUSES).optional(),
  flag: z.enum(FLAGS).optional(),
  manifestation: z.enum(MANIFESTATIONS).optional(),
  bookmarked: z.stringbool().optional(),
  deleted: z.stringbool().optional(),
  issuer: z
    .string()
    .transform(cleanCnpj)
    .pipe(z.string().regex(/^(\d{11}|[A-Z0-9]{12}\d\d)$/, 'not a CNPJ or a CPF'))
    .optional(),
  due: z.coerce.number().int().min(1).max(60).optional(),
  q: z.string().max(200).optional(),
  month: z
    .string()
    .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'not a month, as 2027-01')
    .optional(),
  from: z.iso.date().optional(),
  to: z.iso.date().optional(),
});

const SUM_FLAGS = ['cancelled_by_file', 'differs', 'other_recipient', 'not_a_purchase'];

/** Core's `leftOutOfSums`: why a sum leaves the row out, or null. */
export const LEFT_OUT = sql.raw(`case when "verdict" in ('cancelled', 'denied') then "verdict"
  ${SUM_FLAGS.map(flag => `when ${FLAG_CONDITIONS[flag]} then '${flag}'`).join(' ')} end`);

function hasFlag(flag, now) {
  const condition = sql.raw(FLAG_CONDITIONS[flag]);
  if (flag !== 'deadline_near') return condition;
  const { from, before } = nearDeadlineWindow(now);
  return sql`${condition} and "authorizedAt" >= ${from} and "authorizedAt" < ${before}`;
}

const onlyMonthOf = ({ month, from, to }) =>
  month ?? (from && from.slice(0, 7) === to?.slice(0, 7) ? from.slice(0, 7) : undefined);

/**
 * A flag's index is in the order of capture, and a month's documents lie in one stretch of that.
 * The month is compared as an expression, or PostgreSQL would read the month's own index instead.
 */
function isInMonthsStretch(companyId, month) {
  const end = pick => sql`(select ${sql.raw(pick)}("createdAt") from documents
    where "companyId" = ${companyId} and "deletedAt" is null and "issueMonth" = ${month})`;
  return sql`"createdAt" between ${end('min')} and ${end('max')} and "issueMonth" || '' = ${month}`;
}

/** SQLite is quickest given each month that has documents, which one index seek apiece finds. */
function monthIsWithin(db, companyId, { deleted, from = '0000-00', to = '9999-99' }) {
  const [first, last] = [from.slice(0, 7), to.slice(0, 7)];
  if (first === last) return sql`"issueMonth" = ${first}`;
  if (isPostgres(db) || deleted) return sql`"issueMonth" between ${first} and ${last}`;
  const earliest = bound => sql`(select min(issueMonth) from documents
    where companyId = ${companyId} and deletedAt is null and issueMonth ${bound})`;
  return sql`issueMonth in (with recursive months (held) as (
      select ${earliest(sql`>= ${first}`)}
      union all select ${earliest(sql`> held`)} from months where held < ${last})
    select held from months where held <= ${last})`;
}

/** Until a document's day is known, its month is all that a range asks of it. */
const dayIs = (operator, day) =>
  sql`("issueDate" is null or "issueDate" ${sql.raw(operator)} ${day})`;

/** A search for one whole key needs no text index, and so never waits for it. */
function wholeKeyIn(q) {
  const [term, ...others] = searchTerms(q);
  return !others.length && term?.keyPiece?.length === KEY_LENGTH ? term.keyPiece : undefined;
}

const equals = (column, value) => sql`${sql.ref(column)} = ${value}`;

/** The condition on a row of `documents` for every filter that needs no text index. */
export function rowCondition({ db, clock }, companyId, filters) {
  const { type, status, flag, manifestation, bookmarked, issuer, due, month, from, to } = filters;
  const key = wholeKeyIn(filters.q);
  const conditions = [
    equals('companyId', companyId),
    filters.deleted ? sql`"deletedAt" is not null` : sql`"deletedAt" is null`,
    key && equals('accessKey', key),
    type && equals('model', type),
    status && equals('status', status),
    flag && hasFlag(flag, clock.now()),
    manifestation && equals('manifestation', manifestation),
    bookmarked !== undefined && equals('bookmarked', Number(bookmarked)),
    issuer && equals('issuerCnpj', issuer.padStart(14, '0')),
    due && sql`${LEFT_OUT} is null`,
    month &&
      (flag && !filters.deleted
        ? isInMonthsStretch(companyId, month)
        : equals('issueMonth', month)),
    (from || to) && monthIsWithin(db, companyId, filters),
    from && dayIs('>=', from),
    to && dayIs('<=', to),
  ];
  return sql.join(conditions.filter(Boolean), sql` and `);
}

/** SQLite knows nothing of which values are rare, so it is told the filter that usually narrows most. */
export function documentsFor(db, filters) {
  const { type, status, flag, manifestation, bookmarked, deleted, issuer, month, from, to } =
    filters;
  const index =
    (deleted && 'deleted') ||
    (issuer && 'issuer') ||
    flag ||
    (bookmarked && 'bookmarked') ||
    (status && status !== 'authorized' && 'status') ||
    ((month || from || to) && 'issueMonth') ||
    (manifestation && manifestation !== 'none' && 'manifestation') ||
    (type && 'model') ||
    'capture';
  return isPostgres(db) || wholeKeyIn(filters.q)
    ? sql`documents`
    : sql`documents indexed by ${sql.id(`documentsBy_${index}`)}`;
}

/** Ends a subquery that the engine must run as it stands, and not merge into the one around it. */
export const fence = db => (isPostgres(db) ? sql`offset 0` : sql`limit -1`);

/** What the filters ask of the text index, which is up to date by the time that these are given. */
export async function termsOf(call, companyId, filters) {
  const typed = wholeKeyIn(filters.q) ? [] : searchTerms(filters.q);
  const due = filters.due ? [dueTerm(daysAhead(filters.due, call.clock.now()))] : [];
  if (!typed.length && !due.length) return [];
  await catchUp(call, companyId);
  const month = onlyMonthOf(filters);
  return [
    ...(await weighed(call.db, companyId, typed)),
    ...due,
    ...(month ? [monthTerm(month)] : []),
  ];
}

/** The whole of the filters, for `db.selectFrom('documents').where(…)`. */
export async function filterFor(call, companyId, filters) {
  const terms = await termsOf(call, companyId, filters);
  const rows = rowCondition(call, companyId, filters);
  if (!terms.length) return () => sql`(${rows})`;
  const found = entriesHolding(call.db, companyId, terms);
  return () => sql`(${rows} and documents.id in (select "documentId" from (${found}) as found))`;
}
