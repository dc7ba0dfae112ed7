import { Kysely, sql } from 'kysely';
import { sharingCommits } from './sharedCommits.js';
import { sqliteDialect } from './sqlite.js';

let db, transact;
beforeEach(async () => {
  db = new Kysely({ dialect: sqliteDialect(':memory:') });
  await sql`create table notes (text)`.execute(db);
  transact = sharingCommits(db);
});
afterEach(() => db.destroy());

const save = (text, then = () => text) =>
  transact(db => db.insertInto('notes').values({ text }).execute().then(then));
const saved = async () => (await db.selectFrom('notes').selectAll().execute()).map(row => row.text);

test('a write that fails is taken back alone', async () => {
  const refuse = () => Promise.reject(new Error('refused'));
  const outcomes = await Promise.allSettled([save('a'), save('b', refuse), save('c')]);
  expect(outcomes.map(each => each.value ?? each.reason.message)).toEqual(['a', 'refused', 'c']);
  expect(await saved()).toEqual(['a', 'c']);
});

test('when the disk fills, only what is stored is acknowledged', async () => {
  await sql`pragma max_page_count = 4`.execute(db);
  const outcomes = await Promise.allSettled([save('a'), save('b'.repeat(50_000)), save('c')]);
  expect(outcomes[1].reason.code).toBe('SQLITE_FULL');
  expect(await saved()).toEqual(outcomes.flatMap(each => each.value ?? []));
});
