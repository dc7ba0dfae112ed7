import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import SQLite from 'better-sqlite3';
import { sql } from 'kysely';
import { sqliteFile } from '../../base/db/sqlite.js';
import { fingerprintOf, keySource, readKey } from '../../base/encryptionKey.js';
import { withScratch } from '../../base/folderLock.js';
import { installationOf } from '../../base/installation.js';
import { SetupError } from '../../base/setupError.js';
import {
  assertStopped,
  copyDatabase,
  isInstalled,
  withDatabase,
  withExistingDatabase,
} from './database.js';

// A backup is one SQLite file whichever engine it came from, so it restores into either.

/** Gives `work` the settings of a scratch SQLite database inside `folder`. */
const withScratchDatabase = (folder, work) => withScratch(folder, DATA_DIR => work({ DATA_DIR }));

/** The file takes its name only once it is whole and on disk. */
async function publish(scratch, file) {
  const handle = await open(sqliteFile(scratch), 'r+');
  await handle.sync().finally(() => handle.close());
  await rename(sqliteFile(scratch), file);
}

export async function backup(settings, { file }) {
  if (existsSync(file)) throw new SetupError(`${file} already exists. Choose another name.`);
  const { keyFingerprint } = await withExistingDatabase(settings, db =>
    withScratchDatabase(path.dirname(file), async scratch => {
      await (settings.DATABASE_URL
        ? withDatabase(scratch, copy => copyDatabase(db, copy))
        : sql`vacuum into ${sqliteFile(scratch)}`.execute(db));
      await publish(scratch, file);
      return installationOf(db);
    }),
  );
  console.log(`Saved ${path.resolve(file)}`);
  console.log(
    `It does not hold the encryption key (fingerprint ${keyFingerprint}), without which its ` +
      `certificates do not open.\nKeep a copy of ${keySource(settings)} in another place.`,
  );
}

function isSoundBackup(file) {
  const database = new SQLite(file);
  try {
    const isWhole = database.pragma('integrity_check', { simple: true }) === 'ok';
    return isWhole && Boolean(database.prepare('SELECT databaseId FROM installation').get());
  } catch {
    return false;
  } finally {
    database.close();
  }
}

async function install(scratch, settings) {
  if (settings.DATABASE_URL) {
    return withDatabase(scratch, copy => withDatabase(settings, db => copyDatabase(copy, db)));
  }
  const file = sqliteFile(settings);
  for (const suffix of ['-wal', '-shm']) await rm(file + suffix, { force: true });
  return publish(scratch, file);
}

export async function restore(settings, { file, replace }) {
  if (!existsSync(file)) throw new SetupError(`There is no file ${file}.`);
  await assertStopped(settings);
  const key = readKey(settings);
  const holdsData = settings.DATABASE_URL
    ? await withDatabase(settings, isInstalled)
    : existsSync(sqliteFile(settings));
  if (holdsData && !replace) {
    throw new SetupError(
      'There is a database here already. Back it up if you may need it, then add --replace.',
    );
  }

  const { authority, keyFingerprint } = await withScratchDatabase(
    settings.DATA_DIR,
    async scratch => {
      await copyFile(file, sqliteFile(scratch));
      if (!isSoundBackup(sqliteFile(scratch))) {
        throw new SetupError(`${file} is not a whole taxdocs backup. Nothing was changed.`);
      }
      // A new epoch tells devices that their cursors belong to a history that is gone.
      const installation = await withDatabase(scratch, async copy => {
        await copy.updateTable('installation').set({ epoch: randomUUID() }).execute();
        // A link that was revoked after the backup must not open again.
        await copy.deleteFrom('documentLinks').execute();
        return installationOf(copy);
      });
      await install(scratch, settings);
      return installation;
    },
  );
  console.log(`Restored ${file}. Start the server with AUTHORITY=${authority}.`);
  if (!key || fingerprintOf(key) !== keyFingerprint) {
    console.log(`First put its key (fingerprint ${keyFingerprint}) in ${keySource(settings)}.`);
  }
}
