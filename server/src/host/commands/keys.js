import { removeCertificates } from '../../authority/certificates/store.js';
import { createKey, fingerprintOf, keySource, readKey } from '../../base/encryptionKey.js';
import { installationOf } from '../../base/installation.js';
import { SetupError } from '../../base/setupError.js';
import { assertStopped, withExistingDatabase } from './database.js';

export function createFirstKey(settings) {
  if (readKey(settings)) throw new SetupError(`There is a key in ${keySource(settings)} already.`);
  const fingerprint = fingerprintOf(createKey(settings));
  console.log(`Created ${keySource(settings)} (fingerprint ${fingerprint}). Keep a copy of it.`);
}

/** The way out when the key is lost: what it sealed goes, and the host's present key takes over. */
export async function replaceKey(settings) {
  await assertStopped(settings);
  await withExistingDatabase(settings, async db => {
    const keyFingerprint = fingerprintOf(readKey(settings) ?? createKey(settings));
    if (keyFingerprint === (await installationOf(db)).keyFingerprint) {
      throw new SetupError(`The key in ${keySource(settings)} is the right one. Nothing changed.`);
    }
    await db.transaction().execute(async transaction => {
      await removeCertificates(transaction);
      await transaction.updateTable('installation').set({ keyFingerprint }).execute();
    });
  });
  console.log(`The key is now ${keySource(settings)}. Each company must upload its certificate.`);
}
