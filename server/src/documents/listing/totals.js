import { sql } from 'kysely';
import { documentsFor, fence, LEFT_OUT, rowCondition, termsOf } from './filters.js';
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
  // Few rows are left out, so listing their reasons is quicker than sorting every row into groups.
  const { rows } = await sql`select count(*) as count,
      count(*) filter (where reason is null and cents is null) as unknown,
      sum(cents) filter (where reason is null) as cents,
      string_agg(reason, ' ') as reasons
    from (select ${LEFT_OUT} as reason, "totalCents" as cents
      from ${source} ${rowCondition(call, companyId, filters)} ${fence(db)}) as listed`.execute(db);

  const [{ count, unknown, cents, reasons }] = rows;
  const leftOut = {};
  for (const reason of reasons?.split(' ') ?? []) leftOut[reason] = (leftOut[reason] ?? 0) + 1;
  return { count, totalCents: Number(cents ?? 0), unknown, leftOut };
}
