import { coalesce } from '#core';
import { isPostgres } from '../../base/db/engine.js';
import { loggable } from '../../base/loggable.js';
import { entryWords, tagOf } from './textIndex.js';

// The search index follows a company's changes by their numbers, as a device does. So no writer has
// to remember it, an import pays for one entry and not for each step, and it fills again by itself
// after an upgrade or a restore.

const BATCH = 200;
const LOOK_EVERY_MS = 2000;

/** Keeps the items that a search looks through. Call it with a change to the document. */
export async function saveLines(db, document, lines) {
  if (!lines.length) {
    return db.deleteFrom('documentLines').where('documentId', '=', document.id).execute();
  }
  const text = JSON.stringify(lines);
  return db
    .insertInto('documentLines')
    .values({ documentId: document.id, lines: text })
    .onConflict(conflict => conflict.column('documentId').doUpdateSet({ lines: text }))
    .execute();
}

/** A row with its instalments as core takes them. */
export const withInstalments = row => ({
  ...row,
  instalments: JSON.parse(row.instalments ?? null) ?? [],
});

const companiesBehind = db =>
  db
    .selectFrom('companies')
    .leftJoin('searchCursors', 'searchCursors.companyId', 'companies.id')
    .select('companies.id')
    .where('erasedAt', 'is', null)
    .where(eb => eb('changeSeq', '>', eb.fn.coalesce('searchCursors.seq', eb.lit(0))));

/** Locks the cursor, and the company before it as an erasure does: `{ seq, changeSeq }` or null. */
async function takeCursor(db, companyId) {
  const company = await db
    .selectFrom('companies')
    .select('changeSeq')
    .where('id', '=', companyId)
    .$if(isPostgres(db), query => query.forKeyShare())
    .executeTakeFirst();
  if (!company) return null;
  const { seq } = await db
    .insertInto('searchCursors')
    .values({ companyId })
    .onConflict(conflict => conflict.column('companyId').doUpdateSet({ companyId }))
    .returning('seq')
    .executeTakeFirstOrThrow();
  return { ...company, seq };
}

async function writeEntries(db, companyId, rows) {
  const [entries, outdated] = [[], []];
  const tag = tagOf(companyId);
  for (const row of rows) {
    const words = entryWords(withInstalments(row), JSON.parse(row.lines ?? '[]'));
    if (words === row.words && row.createdAt === row.capturedAt && tag === row.tag) continue;
    if (row.words) outdated.push(row.id);
    entries.push({ documentId: row.id, capturedAt: row.createdAt, key: row.accessKey, tag, words });
  }
  if (outdated.length) {
    await db.deleteFrom('searchEntries').where('documentId', 'in', outdated).execute();
  }
  if (entries.length) await db.insertInto('searchEntries').values(entries).execute();
}

/** Indexes the company's next changes, inside a transaction. Gives whether more remain. */
export async function indexSome(db, companyId, limit = BATCH) {
  const cursor = await takeCursor(db, companyId);
  if (!cursor) return false;
  const rows = await db
    .selectFrom('documents')
    .leftJoin('documentLines', 'documentLines.documentId', 'documents.id')
    .leftJoin('searchEntries', 'searchEntries.documentId', 'documents.id')
    .select(['id', 'seq', 'accessKey', 'number', 'issuerName', 'totalCents', 'createdAt'])
    .select(['issueMonth', 'instalments', 'lines', 'words', 'capturedAt', 'tag'])
    .where('companyId', '=', companyId)
    .where('seq', '>', cursor.seq)
    .orderBy('seq')
    .limit(limit)
    .execute();
  await writeEntries(db, companyId, rows);
  const more = rows.length === limit;
  const seq = Math.max(rows.at(-1)?.seq ?? cursor.seq, more ? 0 : cursor.changeSeq);
  await db.updateTable('searchCursors').set({ seq }).where('companyId', '=', companyId).execute();
  return more;
}

/** Resolves once the index has every change that the company had when it was called. */
export async function catchUp({ db, turns }, companyId, isWanted = () => true) {
  let more = Boolean(await companiesBehind(db).where('id', '=', companyId).executeTakeFirst());
  const step = () => db.transaction().execute(inside => indexSome(inside, companyId));
  while (more && isWanted()) {
    more = await (db.isTransaction ? indexSome(db, companyId) : turns.take(companyId, step));
  }
}

/** Indexes in the background, so that a search seldom has anything to wait for. Gives `stop`. */
export function keepIndexing(services) {
  let isWanted = true;
  const warn = error => services.log.warn({ error: loggable(error) }, 'indexing failed');
  const indexAll = coalesce(async () => {
    const companies = isWanted ? await companiesBehind(services.db).execute() : [];
    for (const { id } of companies) await catchUp(services, id, () => isWanted).catch(warn);
  });
  const timer = setInterval(() => indexAll().catch(warn), LOOK_EVERY_MS).unref();
  return () => {
    isWanted = false;
    clearInterval(timer);
    return indexAll();
  };
}
