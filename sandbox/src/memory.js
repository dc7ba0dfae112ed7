import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';

/** JSON values by owner and name, in a file that several processes may open at once. */
export function openMemory(dataDir) {
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const db = new Database(dataDir ? path.join(dataDir, 'sandbox.db') : ':memory:');
  // No write-ahead log: what `forget` erases must leave no copy behind.
  db.pragma('secure_delete = ON');
  db.pragma('journal_mode = TRUNCATE');
  db.pragma('synchronous = OFF');
  db.exec(`CREATE TABLE IF NOT EXISTS facts (
    id INTEGER PRIMARY KEY AUTOINCREMENT, owner TEXT NOT NULL, name TEXT NOT NULL,
    value TEXT NOT NULL, UNIQUE (owner, name));
    CREATE INDEX IF NOT EXISTS factsInOrder ON facts (owner)`);
  const select = db.prepare('SELECT value FROM facts WHERE owner = ? AND name = ?').pluck();
  const upsert = db.prepare(`INSERT INTO facts (owner, name, value) VALUES (?, ?, ?)
    ON CONFLICT (owner, name) DO UPDATE SET value = excluded.value`);
  const selectLater = db.prepare(`SELECT id, value FROM facts INDEXED BY factsInOrder
    WHERE owner IN (SELECT value FROM json_each(?)) AND name GLOB ? AND id > ? ORDER BY id`);
  const selectOwners = db.prepare('SELECT owner FROM facts WHERE name = ?').pluck();
  const remove = db.prepare('DELETE FROM facts WHERE owner = ?');

  return {
    get: (owner, name) => JSON.parse(select.get(owner, name) ?? 'null'),
    set: (owner, name, value) => void upsert.run(owner, name, JSON.stringify(value)),
    /** The values under a prefix that were first set after the fact `afterId`, oldest first. */
    later: (owners, prefix, afterId) =>
      selectLater
        .all(JSON.stringify(owners), `${prefix}*`, afterId)
        .map(({ id, value }) => ({ id, ...JSON.parse(value) })),
    ownersOf: name => selectOwners.all(name),
    forget: owner => void remove.run(owner),
    atomically: work => db.transaction(work).immediate(),
    close: () => db.close(),
  };
}
