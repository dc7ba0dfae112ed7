import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { createKey, fingerprintOf, keySource, readKey } from './encryptionKey.js';
import { installationOf } from './installation.js';
import { SetupError } from './setupError.js';

const IV_BYTES = 12;
const TAG_BYTES = 16;

function firstKey(settings) {
  // Servers that share a PostgreSQL database would each invent a key of their own.
  if (!settings.DATABASE_URL) return createKey(settings);
  throw new SetupError(
    `With PostgreSQL you supply the encryption key, and there is none at ${keySource(settings)}.\n` +
      'Run "taxdocs create-key" once, and give that file to every server of this database.',
  );
}

/** The host's key, once it is known to be the one that this database was sealed with. */
async function matchingKey(db, settings) {
  const isEmpty = !(await installationOf(db)).keyFingerprint;
  const key = readKey(settings) ?? (isEmpty ? firstKey(settings) : null);
  if (isEmpty) {
    await db
      .updateTable('installation')
      .set({ keyFingerprint: fingerprintOf(key) })
      .where('keyFingerprint', 'is', null)
      .execute();
  }
  const { keyFingerprint } = await installationOf(db);
  if (key && fingerprintOf(key) === keyFingerprint) return key;
  const found = key ? `holds another one (${fingerprintOf(key)})` : 'does not exist';
  throw new SetupError(
    `This database needs the encryption key with fingerprint ${keyFingerprint}, but ` +
      `${keySource(settings)} ${found}.\nPut the original key there, or name it in ` +
      'ENCRYPTION_KEY_FILE. If it is lost, run "taxdocs replace-key": documents and accounts ' +
      'stay, and each company uploads its certificate again.',
  );
}

/** Encrypts what must not be readable from the database alone. */
export async function openVault(db, settings) {
  const key = await matchingKey(db, settings);
  return {
    seal(plain) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv('aes-256-gcm', key, iv);
      return Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    },
    open(sealed) {
      const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, IV_BYTES));
      decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      return Buffer.concat([
        decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]);
    },
  };
}
