import path from 'node:path';
import SQLite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';
import { withKeptStatements } from './keptStatements.js';
import { migrations } from './migrations/index.js';

export const sqliteFile = settings => path.join(settings.DATA_DIR, 'taxdocs.sqlite');

function sqliteDialect(file) {
  const database = new SQLite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // A deleted company must not linger in free pages.
  database.pragma('secure_delete = ON');
  // Up to 64 MB, which holds the search index of some 300,000 documents.
  database.pragma('cache_size = -65536');
  return new SqliteDialect({ database: withKeptStatements(database) });
}

function postgresDialect(connectionString, log) {
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString });
  pool.on('error', error => log.warn({ code: error.code }, 'idle database connection lost'));
  return new PostgresDialect({ pool });
}

/** Opens the database and brings it to the current schema. */
export async function openDatabase(settings, { log, inMemory = false }) {
  const dialect = settings.DATABASE_URL
    ? postgresDialect(settings.DATABASE_URL, log)
    : sqliteDialect(inMemory ? ':memory:' : sqliteFile(settings));
  const db = new Kysely({ dialect });
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
