import path from 'node:path';
import SQLite from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect } from 'kysely';

const STATEMENTS_KEPT = 300;

export const sqliteFile = settings => path.join(settings.DATA_DIR, 'taxdocs.sqlite');

/** The database as Kysely takes it. Compiling a query costs about as much as running it. */
function withStatementCache(database) {
  const kept = new Map();
  // A full disk ends the transaction by itself, and a failed rollback would then hide the cause.
  const rollback = { run: () => (database.inTransaction && database.exec('rollback'), {}) };
  function prepare(text) {
    if (text === 'rollback') return rollback;
    if (kept.size >= STATEMENTS_KEPT) kept.clear();
    // A statement is busy for as long as a stream reads from it.
    if (!kept.has(text) || kept.get(text).busy) kept.set(text, database.prepare(text));
    return kept.get(text);
  }
  return { prepare, close: () => database.close() };
}

/** SQLite does roll schema changes back. Told so, Kysely runs a migration all or nothing. */
class Adapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class Dialect extends SqliteDialect {
  createAdapter() {
    return new Adapter();
  }
}

export function sqliteDialect(file, onNotice) {
  const database = new SQLite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  // A page that changes many times between checkpoints is copied once.
  database.pragma('wal_autocheckpoint = 4000');
  database.pragma('foreign_keys = ON');
  // A deleted company must not linger in free pages.
  database.pragma('secure_delete = ON');
  // Up to 64 MB, which holds the indexes of some 300,000 documents.
  database.pragma('cache_size = -65536');
  if (onNotice) database.function('notify', topic => void onNotice(topic));
  return new Dialect({ database: withStatementCache(database) });
}
