import { createHash, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { SetupError } from './setupError.js';

const keyFile = settings =>
  settings.ENCRYPTION_KEY_FILE ?? path.join(settings.DATA_DIR, 'encryption.key');

/** Where this host keeps the key, in words for a message. */
export const keySource = settings =>
  settings.ENCRYPTION_KEY ? 'the setting ENCRYPTION_KEY' : keyFile(settings);

export const fingerprintOf = key => createHash('sha256').update(key).digest('hex').slice(0, 16);

/** The key's 32 bytes, or null where the host has none yet. */
export function readKey(settings) {
  if (!settings.ENCRYPTION_KEY && !existsSync(keyFile(settings))) return null;
  const text = settings.ENCRYPTION_KEY ?? readFileSync(keyFile(settings), 'utf8').trim();
  if (/^[\da-f]{64}$/i.test(text)) return Buffer.from(text, 'hex');
  throw new SetupError(`The encryption key in ${keySource(settings)} must be 64 hex digits.`);
}

/** Writes a new key file. It never replaces one. */
export function createKey(settings) {
  const key = randomBytes(32);
  mkdirSync(path.dirname(keyFile(settings)), { recursive: true, mode: 0o700 });
  const options = { mode: 0o600, flag: 'wx', flush: true };
  writeFileSync(keyFile(settings), `${key.toString('hex')}\n`, options);
  return key;
}
