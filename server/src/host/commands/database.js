import { existsSync } from 'node:fs';
import SQLite from 'better-sqlite3';
import { sql } from 'kysely';
import { isPostgres } from '../../base/db/engine.js';
import { openDatabase } from '../../base/db/open.js';
import { sqliteFile } from '../../base/db/sqlite.js';
import { SetupError } from '../../base/setupError.js';

const inUse = () =>
  new SetupError('The database is in use. Stop every server on it, then run this again.');

export async function withDatabase(settings, work) {
  const db = await openDatabase(settings, { log: console });
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

export const isInstalled = async db =>
  Boolean(await db.selectFrom('installation').select('id').executeTakeFirst());

/** Refuses a mistyped DATA_DIR or DATABASE_URL, rather than work on an empty database. */
export function withExistingDatabase(settings, work) {
  const place = settings.DATABASE_URL ? 'DATABASE_URL' : settings.DATA_DIR;
  const missing = new SetupError(`No server has run on ${place} yet. Check that setting.`);
  if (!settings.DATABASE_URL && !existsSync(sqliteFile(settings))) throw missing;
  return withDatabase(settings, async db => {
    if (!(await isInstalled(db))) throw missing;
    return work(db);
  });
}

function assertFileUnused(file) {
  if (!existsSync(file)) return;
  const database = new SQLite(file, { timeout: 0 });
  try {
    database.pragma('locking_mode = EXCLUSIVE');
    database.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    // A damaged file is in nobody's use, and is what a restore is for.
    if (error.code.startsWith('SQLITE_BUSY')) throw inUse();
  } finally {
    database.close();
  }
}

async function assertNoOtherClient(db) {
  const { rows } = await sql`select pid from pg_stat_activity where datname = current_database()
    and backend_type = 'client backend' and pid <> pg_backend_pid()`.execute(db);
  if (rows.length) throw inUse();
}

/** A running server would go on with the identity and the key that it read at its start. */
export const assertStopped = async settings =>
  settings.DATABASE_URL
    ? withDatabase(settings, assertNoOtherClient)
    : assertFileUnused(sqliteFile(settings));

/** Every row of a table, a few at a time, since one row may hold a file of 25 MB. */
async function* rowsOf(db, table) {
  if (!isPostgres(db)) return yield* db.selectFrom(table).selectAll().stream();
  await sql`declare copied cursor for select * from ${sql.table(table)}`.execute(db);
  const fetchSome = sql`fetch ${sql.lit(table === 'files' ? 8 : 500)} from copied`;
  for (let rows; (rows = (await fetchSome.execute(db)).rows).length;) yield* rows;
  await sql`close copied`.execute(db);
}

/**
 * The tables of a SQLite database in the order they were made, which puts owners first. The search
 * index differs by engine and is left out: the server builds it again.
 */
async function tablesOf(sqlite) {
  const { rows } = await sql`select name from sqlite_master where type = 'table'
    and name not like 'sqlite%' and name not like 'kysely%' and name not like 'search%'
    order by rowid`.execute(sqlite);
  return rows.map(row => row.name);
}

/** Makes `to` hold one moment of `from`, all or nothing. One is SQLite, the other PostgreSQL. */
export async function copyDatabase(from, to) {
  const tables = await tablesOf(isPostgres(from) ? to : from);
  const snapshot = isPostgres(from)
    ? from.transaction().setIsolationLevel('repeatable read')
    : from.transaction();
  await snapshot.execute(source =>
    to.transaction().execute(async target => {
      for (const table of tables.toReversed()) await target.deleteFrom(table).execute();
      for (const table of tables) {
        for await (const row of rowsOf(source, table)) {
          await target.insertInto(table).values(row).execute();
        }
      }
    }),
  );
}
