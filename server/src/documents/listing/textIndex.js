import { sql } from 'kysely';
import { documentWords, KEY_PIECE_ANYWHERE, lineWords } from '#core';
import { isPostgres } from '../../base/db/engine.js';

// `searchEntries` holds each document's words as core gives them, and they alone decide a match.
// The engine's text index (FTS5, or GIN over a tsvector) only says which entries are worth reading.

const GROUP = 4;
const SAMPLE = 400;
/** Reading an entry costs about as much as passing over this many in the index. */
const ENTRY_COST = 10;

export const tagOf = companyId => companyId.slice(0, 8);

const monthWord = month => ` @${month.replace('-', '')} `;
const capturedWord = time => ` @c${time.slice(0, 7).replace('-', '')} `;
const keyEndWord = key => ` **${key.slice(-GROUP).toLowerCase()} `;
const dueWord = day => ` @${day.replaceAll('-', '')}`;

/** The key's whole groups of four that lie in a piece of it, when the first begins at `start`. */
const groupWords = (piece, start) =>
  (piece.slice(start).toLowerCase().match(/.{4}/g) ?? []).map(group => ` *${group} `);

/** What is stored for a document: core's words, and ours for its key, months and due days. */
export function entryWords(document, lines) {
  const words = [
    documentWords(document),
    ...lines.map(lineWords),
    ...groupWords(document.accessKey, 0),
    keyEndWord(document.accessKey),
    monthWord(document.issueMonth),
    capturedWord(document.createdAt),
    ...(document.instalments ?? []).map(({ dueDate }) => (dueDate ? dueWord(dueDate) : '')),
  ];
  return ` ${[...new Set(words.join('').split(' ').filter(Boolean))].join(' ')} `;
}

/** A term that finds the documents with an instalment on one of the days. */
export const dueTerm = days => ({ starts: days.map(day => `${dueWord(day)} `) });

export const monthTerm = month => ({ starts: [monthWord(month)] });

/** A term that finds what was captured in the month of that time, or in the one before. */
export function capturedAround(time) {
  const monthBefore = new Date(Date.parse(time.slice(0, 7)) - 1).toISOString();
  return { starts: [time, monthBefore].map(capturedWord) };
}

const contains = (db, column, text) =>
  sql`${sql.raw(isPostgres(db) ? 'strpos' : 'instr')}(${sql.ref(column)}, ${text}) > 0`;

function holdsTerm(db, { starts, keyPiece }) {
  const ways = starts.map(start => contains(db, 'words', start));
  if (keyPiece?.length >= KEY_PIECE_ANYWHERE) ways.push(contains(db, 'key', keyPiece));
  else if (keyPiece) ways.push(sql`"key" like ${`%${keyPiece}`}`);
  return sql`(${sql.join(ways, sql` or `)})`;
}

/** Core's `hasTerm` for every term, as a condition on an entry. One with `not` must be absent. */
export const holdsTerms = (db, terms) =>
  sql.join(
    terms.map(term => (term.not ? sql`not ${holdsTerm(db, term)}` : holdsTerm(db, term))),
    sql` and `,
  );

export const NEWEST_FIRST = sql`order by "capturedAt" desc, "documentId" desc`;

/** A query for a company's newest entries, or for those that follow a page's `cursor`. */
export const newestEntries = (companyId, limit, cursor) => sql`select "documentId", "capturedAt",
    "key", words from "searchEntries" where tag = ${tagOf(companyId)}
  ${cursor ? sql`and ("capturedAt", "documentId") < (${cursor[0]}, ${cursor[1]})` : sql``}
  ${NEWEST_FIRST} limit ${limit}`;

/** The ways to find a term in the index, each a list of words that must all be there. */
function lookupsOf({ starts, keyPiece }) {
  const lookups = starts.map(start => [start]);
  if (!keyPiece) return lookups;
  if (keyPiece.length < KEY_PIECE_ANYWHERE) return [...lookups, [keyEndWord(keyPiece)]];
  return [...lookups, ...[0, 1, 2, 3].map(start => groupWords(keyPiece, start))];
}

/**
 * Marks as `unindexed` the terms that cost more to look up than they narrow, as "ltda" does. The
 * start of a word costs by how many documents have it, which the newest few tell well enough.
 */
export async function weighed(db, companyId, terms) {
  if (terms.length < 2) return terms;
  const counts = terms.map(
    (term, n) => sql`count(*) filter (where ${holdsTerm(db, term)}) as ${sql.id(`n${n}`)}`,
  );
  const sample = newestEntries(companyId, SAMPLE);
  const { rows } = await sql`select ${sql.join(counts)} from (${sample}) as sample`.execute(db);
  let passing = 1;
  return terms
    .map((term, n) => ({ ...term, share: (rows[0][`n${n}`] + 0.25) / SAMPLE }))
    .sort((a, b) => a.share - b.share)
    .map(term => {
      const unindexed = term.share > passing * ENTRY_COST;
      if (!unindexed) passing *= term.share;
      return { ...term, unindexed };
    });
}

export const isIndexed = term => !term.not && !term.unindexed;

const DIALECTS = {
  postgres: { and: ' & ', or: ' | ', whole: word => `'${word}'`, prefix: word => `'${word}':*` },
  sqlite: { and: ' AND ', or: ' OR ', whole: word => `"${word}"`, prefix: word => `"${word}"*` },
};

/** Core's words hold only letters, digits and its signs, so none needs escaping. */
function indexQuery(db, companyId, terms) {
  const { and, or, whole, prefix } = DIALECTS[isPostgres(db) ? 'postgres' : 'sqlite'];
  const token = word => (word.endsWith(' ') ? whole : prefix)(tagOf(companyId) + word.trim());
  const all = words => `(${words.map(token).join(and)})`;
  return terms
    .filter(isIndexed)
    .map(term => `(${lookupsOf(term).map(all).join(or)})`)
    .join(and);
}

/** A query for the entries that hold the terms. Two companies may share a tag, so check whose they are. */
export function entriesHolding(db, companyId, terms) {
  const query = indexQuery(db, companyId, terms);
  const indexed = isPostgres(db)
    ? sql`"searchEntries" where replace(rtrim(words), ' ', ' ' || tag)::tsvector @@ ${query}::tsquery`
    : sql`searchEntries where position in (select rowid from searchIndex where searchIndex match ${query})`;
  return sql`select "documentId", "capturedAt" from ${indexed} and ${holdsTerms(db, terms)}`;
}
