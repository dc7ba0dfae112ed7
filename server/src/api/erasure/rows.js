import { sql } from 'kysely';
import { changeDocument } from '../../documents/records/records.js';
import { companyColumns, personColumns, QUOTING, rowAddress } from './tables.js';

// Every step here is short, and may be repeated, so an erasure that was cut off simply starts again.
// `pace` is `{ db, read(query), writeEach(rows, write) }`, each of which waits for its turn.

const PAGE = 500;
const UUIDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Changes the rows whose column holds `value`, until none does. `change` gets a row's condition. */
async function untilNone({ db, read, writeEach }, { table, column }, value, change) {
  const address = rowAddress(db);
  const next = db.selectFrom(table).select(address.as('at')).where(column, '=', value).limit(PAGE);
  for (let rows; (rows = await read(next)).length;) {
    await writeEach(rows, (db, { at }) =>
      change(db, eb => eb(address, '=', at).and(column, '=', value)),
    );
  }
}

/** The query's rows, a page at a time in the order of `key`. */
async function* pagesOf({ read }, query, key) {
  const inOrder = key.reduce((all, name) => all.orderBy(name), query.select(key)).limit(PAGE);
  const columns = sql`(${sql.join(key.map(sql.ref))})`;
  let rows = await read(inOrder);
  while (rows.length) {
    yield rows;
    const last = sql`(${sql.join(key.map(name => rows.at(-1)[name]))})`;
    rows = await read(inOrder.where(columns, '>', last));
  }
}

const matching = (row, key) => eb => eb.and(Object.fromEntries(key.map(name => [name, row[name]])));

/** Some replies do not cascade from it: a batch's has no company, and a move's has the one it left. */
async function dropRepliesAbout(pace, companyId) {
  const key = ['userId', 'key'];
  const replies = pace.db
    .selectFrom('idempotentReplies')
    .select('body')
    .where(eb => eb('companyId', 'is', null).or('request', 'like', '%/move'));
  for await (const page of pagesOf(pace, replies, key)) {
    await pace.writeEach(page, async (db, reply) => {
      const ids = [...new Set(reply.body.match(UUIDS))];
      if (!ids.length) return;
      const named = db.selectFrom('documents').select('companyId').where('id', 'in', ids);
      const owners = (await named.execute()).map(document => document.companyId);
      if (![...ids, ...owners].includes(companyId)) return;
      await db.deleteFrom('idempotentReplies').where(matching(reply, key)).execute();
    });
  }
}

/** Leaves the company's own row, whose mark is what resumes the work. */
export async function emptyCompany(pace, companyId) {
  await dropRepliesAbout(pace, companyId);
  for (const place of await companyColumns(pace.db)) {
    await untilNone(pace, place, companyId, (db, row) =>
      db.deleteFrom(place.table).where(row).execute(),
    );
  }
}

/** Devices show who did what, so they must fetch a document again once a name has left it. */
async function unsign(db, { table, column, siblings = [] }, row, value) {
  const link = table === 'documents' ? 'id' : siblings.find(name => name === 'documentId');
  const changed = await db
    .updateTable(table)
    .set({ [column]: value })
    .where(row)
    .returning(link ?? column)
    .executeTakeFirst();
  if (!link || !changed?.[link]) return;
  const documents = db.selectFrom('documents').select(['id', 'companyId']);
  const document = await documents.where('id', '=', changed[link]).executeTakeFirst();
  if (document) await changeDocument(db, document);
}

async function blankQuotes(pace, place, [id, email]) {
  const { table, column, after, key } = place;
  const blank = (text, name) =>
    sql`replace(${text}, ${after + JSON.stringify(name)}, ${`${after}null`})`;
  const blanked = blank(blank(sql.ref(column), id), email);
  const rows = pace.db
    .selectFrom(table)
    .select(eb => eb(column, '<>', blanked).as('quotes'))
    .where(column, 'is not', null);
  for await (const page of pagesOf(pace, rows, key)) {
    const quoting = page.filter(row => row.quotes);
    await pace.writeEach(quoting, (db, row) => unsign(db, place, matching(row, key), blanked));
  }
}

/** Their work stays with the companies, unsigned. A row that cannot do without them goes. */
export async function unsignAll(pace, user) {
  const names = [user.id, user.erasedEmail];
  for (const place of await personColumns(pace.db)) {
    const change = (db, row) =>
      place.isNullable
        ? unsign(db, place, row, null)
        : db.deleteFrom(place.table).where(row).execute();
    for (const name of names) await untilNone(pace, place, name, change);
  }
  for (const place of QUOTING) await blankQuotes(pace, place, names);
}
