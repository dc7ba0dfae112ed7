import { sql } from 'kysely';
import { isPostgres } from './engine.js';

/** A group takes no further write after this long. */
const GROUP_MS = 20;

/** Gives `{ value }` or `{ error }`, and on an error takes back this write alone. */
async function underSavepoint(db, work) {
  await sql`savepoint write`.execute(db);
  try {
    const value = await work(db);
    await sql`release write`.execute(db);
    return { value };
  } catch (error) {
    // A full disk has ended the whole transaction, and then fails the whole group.
    await sql`rollback to write`.execute(db).catch(() => Promise.reject(error));
    await sql`release write`.execute(db);
    return { error };
  }
}

/**
 * Gives `transact(work)`, which resolves once the work is on disk. On SQLite the event loop waits for
 * the disk at each commit, so writes that arrive together share one, as PostgreSQL's do by themselves.
 */
export function sharingCommits(database) {
  if (isPostgres(database)) return work => database.transaction().execute(work);
  const waiting = [];
  let isBooked = false;

  async function writeGroup() {
    const group = [waiting.shift()];
    async function writeAll(db) {
      const end = performance.now() + GROUP_MS;
      for (const write of group) {
        write.outcome = await underSavepoint(db, write.work);
        if (waiting.length && performance.now() < end) group.push(waiting.shift());
      }
    }
    try {
      await database.transaction().execute(writeAll);
      for (const { outcome, resolve, reject } of group) {
        if (outcome.error) reject(outcome.error);
        else resolve(outcome.value);
      }
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
    isBooked = false;
    book();
  }

  function book() {
    if (isBooked || !waiting.length) return;
    isBooked = true;
    setImmediate(writeGroup);
  }

  return work =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      book();
    });
}
