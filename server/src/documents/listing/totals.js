import { sql } from 'kysely';
import { documentsFor, LEFT_OUT, rowCondition, termsOf } from './filters.js';
import { entriesHolding } from './textIndex.js';

/** Core's `sumDocuments` for whatever the filters list. */
export async function totalsOf(call, companyId, filters) {
  const { db } = call;
  const terms = await termsOf(call, companyId, filters);
  // SQLite keeps the order of a cross join, and so starts from the few matches.
  const source = terms.length
    ? sql`(${entriesHolding(db, companyId, terms)}) as found cross join documents
        where id = "documentId" and`
    : sql`${documentsFor(db, filters)} where`;
  const { rows } = await sql`select ${LEFT_OUT} as reason, count(*) as count,
      count("totalCents") as known, sum("totalCents") as cents
    from ${source} ${rowCondition(call, companyId, filters)} group by 1`.execute(db);

  const summed = rows.find(row => !row.reason) ?? { count: 0, known: 0 };
  return {
    count: rows.reduce((all, row) => all + row.count, 0),
    totalCents: Number(summed.cents ?? 0),
    unknown: summed.count - summed.known,
    leftOut: Object.fromEntries(rows.filter(row => row.reason).map(row => [row.reason, row.count])),
  };
}
