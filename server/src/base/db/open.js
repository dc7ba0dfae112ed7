import { Kysely, Migrator } from 'kysely';
import { migrations } from './migrations/index.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect, sqliteFile } from './sqlite.js';

/** Opens the database and brings it to the current schema. */
export async function openDatabase(settings, { log, inMemory = false, onNotice }) {
  const dialect = settings.DATABASE_URL
    ? postgresDialect(settings.DATABASE_URL, log)
    : sqliteDialect(inMemory ? ':memory:' : sqliteFile(settings), onNotice);
  const db = new Kysely({ dialect });
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
