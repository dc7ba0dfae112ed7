import { sql } from 'kysely';
import { z } from 'zod';
import { documentWords, hasTerm, isExactMatch, matchingLine, searchTerms } from '#core';
import { documentsFor, fence, listFilters, rowCondition, termsOf } from './filters.js';
import { withInstalments } from './indexing.js';
import {
  capturedAround,
  entriesHolding,
  holdsTerms,
  isIndexed,
  NEWEST_FIRST,
  newestEntries,
} from './textIndex.js';

/** How many of the newest documents a search tries for each one that it wants: at first, and at most. */
const FIRST_TRIED = 15;
const MOST_TRIED = 90;

const MOST_MATCHES = 20_000;
const MOST_LINES = 500;

const SEARCHED = ['accessKey', 'number', 'issuerName', 'totalCents', 'instalments'];

const encodeCursor = (...parts) => Buffer.from(parts.join(' ')).toString('base64url');
const decodeCursor = cursor => Buffer.from(cursor, 'base64url').toString().split(' ');

export const listQuery = listFilters.extend({
  cursor: z
    .string()
    .transform(decodeCursor)
    .pipe(
      z.tuple(
        [z.iso.datetime(), z.uuid(), z.literal('exact').optional()],
        'not one that this API gave',
      ),
    )
    .optional(),
  limit: z.coerce.number().int().min(1).max(500).optional(),
});

const found = async (db, query) => (await query.execute(db)).rows;

/** Asking for ids alone lets both engines answer from an index, however many rows are passed over. */
const newest = ({ source, where }, limit) => sql`select id, "createdAt" from ${source}
  where ${where} order by "createdAt" desc, id desc limit ${limit}`;

/** The first `entries` whose documents pass. They come in order, so few rows are opened. */
const firstListed = (
  db,
  { where },
  entries,
  limit,
) => sql`select "documentId" as id, "capturedAt" as "createdAt"
  from (${entries} ${NEWEST_FIRST} ${fence(db)}) as held
  where exists (select 1 from documents where id = "documentId" and ${where} ${fence(db)})
  ${NEWEST_FIRST} limit ${limit}`;

/** The matches among the `tried` newest documents. */
function tryNewest(db, listing, terms, { tried, limit }) {
  const holds = holdsTerms(db, terms);
  if (listing.isFiltered) {
    return sql`select id, "createdAt" from (${newest(listing, tried)}) as newest
      where (select ${holds} from "searchEntries" where "documentId" = id)
      order by "createdAt" desc, id desc limit ${limit}`;
  }
  const entries = newestEntries(listing.companyId, tried, listing.cursor);
  const holding = sql`select "documentId", "capturedAt" from (${entries}) as newest where ${holds}`;
  return firstListed(db, listing, holding, limit);
}

const lookUp = (db, listing, terms, limit) =>
  found(db, firstListed(db, listing, entriesHolding(db, listing.companyId, terms), limit));

/**
 * A text index gives every match, in no order, which is slow for a common word. So the newest
 * documents are tried first. A common word fills the page from them, and a less common one
 * may fill it from the last two months of the index.
 */
async function search(db, listing, terms, limit) {
  const among = share => found(db, tryNewest(db, listing, terms, { tried: share * limit, limit }));
  let rows = await among(FIRST_TRIED);
  const isCommon = rows.length * MOST_TRIED >= limit * FIRST_TRIED;
  if (isCommon && rows.length < limit) rows = await among(MOST_TRIED);
  // Each further word would have the index read twice, and a number's matches lie in no one month.
  const [term, ...others] = terms.filter(isIndexed);
  if (rows.length < limit && !others.length && (rows.length > 0 || !term.exact)) {
    const [latest] = rows.length ? rows : await found(db, newest(listing, 1));
    if (!latest) return [];
    rows = await lookUp(db, listing, [...terms, capturedAround(latest.createdAt)], limit);
  }
  return rows.length === limit ? rows : lookUp(db, listing, terms, limit);
}

async function find(call, companyId, { cursor, ...filters }, limit) {
  const { db } = call;
  const terms = await termsOf(call, companyId, filters);
  const rows = rowCondition(call, companyId, filters);
  const isFiltered = Object.keys(filters).some(name => name !== 'q');
  const fromTop = { companyId, isFiltered, source: documentsFor(db, filters), where: rows };
  const onwards = cursor
    ? {
        ...fromTop,
        cursor,
        where: sql`${rows} and ("createdAt", id) < (${cursor[0]}, ${cursor[1]})`,
      }
    : fromTop;
  if (!terms.length) return found(db, newest(onwards, limit));

  const exact = { starts: terms.map(term => term.exact).filter(Boolean) };
  if (!exact.starts.length) return search(db, onwards, terms, limit);
  const inexact = [...terms, { ...exact, not: true }];
  if (cursor && !cursor[2]) return search(db, onwards, inexact, limit);
  const checked = terms.map(term => ({ ...term, unindexed: true }));
  const first = await lookUp(db, onwards, [exact, ...checked], limit);
  if (first.length === limit) return first;
  return [...first, ...(await search(db, fromTop, inexact, limit))].slice(0, limit);
}

async function rowsInOrder(query, matches) {
  const ids = matches.map(match => match.id);
  const rows = ids.length ? await query.where('id', 'in', ids).execute() : [];
  const byId = new Map(rows.map(row => [row.id, row]));
  return ids.map(id => byId.get(id)).filter(Boolean);
}

const needsItsLines = terms => row => {
  const words = documentWords(withInstalments(row));
  return !terms.every(term => hasTerm(row.accessKey, words, term));
};

/** The item by which each row was found, by the row's id. */
async function matchingLines(db, rows, terms) {
  const byId = new Map(rows.map(row => [row.id, withInstalments(row)]));
  if (!byId.size) return byId;
  const held = await db
    .selectFrom('documentLines')
    .selectAll()
    .where('documentId', 'in', [...byId.keys()])
    .execute();
  return new Map(
    held.map(({ documentId: id, lines }) => [
      id,
      matchingLine(byId.get(id), JSON.parse(lines), terms),
    ]),
  );
}

/**
 * One page of a company's documents, exact matches first and then newest capture first:
 * `{ rows, lines, nextCursor }`. A row has its id and seq, and `lines` the item that it was found by.
 */
export async function listDocuments(call, companyId, { limit = 50, ...query }) {
  const matches = await find(call, companyId, query, limit + 1);
  const terms = searchTerms(query.q);
  const columns = ['id', 'seq', 'createdAt', ...(terms.length ? SEARCHED : [])];
  const heads = call.db.selectFrom('documents').select(columns);
  const rows = await rowsInOrder(heads, matches.slice(0, limit));
  const lines = await matchingLines(
    call.db,
    terms.length ? rows.filter(needsItsLines(terms)) : [],
    terms,
  );
  if (matches.length <= limit || !rows.length) return { rows, lines, nextCursor: null };
  const last = rows.at(-1);
  const isExact = terms.length && isExactMatch(documentWords(withInstalments(last)), terms);
  const tier = isExact ? ['exact'] : [];
  return { rows, lines, nextCursor: encodeCursor(last.createdAt, last.id, ...tier) };
}

/**
 * For a device, which has the documents but not their items: those that only an item makes a match,
 * the newest with that `line`. `complete` is false when there were too many matches to look at.
 */
export async function findInside(call, companyId, query) {
  const { db } = call;
  const terms = searchTerms(query.q);
  if (!terms.length) return { items: [], complete: true };
  const matches = await find(call, companyId, query, MOST_MATCHES + 1);
  const heads = db
    .selectFrom('documents')
    .select(['id', 'accessKey', 'number', 'issuerName', 'totalCents'])
    // The instalments matter only to a term that may be an amount.
    .$if(
      terms.some(term => term.exact),
      some => some.select('instalments'),
    );
  const rows = (await rowsInOrder(heads, matches)).filter(needsItsLines(terms));
  const lines = await matchingLines(db, rows.slice(0, MOST_LINES), terms);
  return {
    items: rows.map(({ id, accessKey }) => ({ accessKey, line: lines.get(id) ?? null })),
    complete: matches.length <= MOST_MATCHES,
  };
}
