import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import SQLite from 'better-sqlite3';

const SCRATCH = '.unfinished-';

/**
 * Gives the function that frees the folder, or null if another process holds it. The lock is the
 * system's, taken through SQLite, so it ends with a process that is killed.
 */
export function lockFolder(folder) {
  const lock = new SQLite(path.join(folder, 'in-use.lock'), { timeout: 0 });
  try {
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
    return () => void lock.close();
  } catch (error) {
    lock.close();
    if (error.code.startsWith('SQLITE_BUSY')) return null;
    throw error;
  }
}

/** Removes the scratch folders of backups and restores that were killed. They hold users' data. */
export function clearScratch(folder) {
  if (!existsSync(folder)) return;
  for (const entry of readdirSync(folder, { withFileTypes: true })) {
    if (!entry.isDirectory() || !entry.name.startsWith(SCRATCH)) continue;
    const scratch = path.join(folder, entry.name);
    const unlock = lockFolder(scratch);
    unlock?.();
    if (unlock) rmSync(scratch, { recursive: true, force: true });
  }
}

/** Gives `work` a new folder inside `folder`, which goes when it ends. */
export async function withScratch(folder, work) {
  mkdirSync(folder, { recursive: true });
  clearScratch(folder);
  const scratch = mkdtempSync(path.join(folder, SCRATCH));
  const unlock = lockFolder(scratch);
  try {
    return await work(scratch);
  } finally {
    unlock();
    rmSync(scratch, { recursive: true, force: true });
  }
}
