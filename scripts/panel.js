import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expo } from './expo.js';

const STAMP = 'app/dist/.sources';
const NOT_SOURCES =
  /^(\..*|node_modules|dist|android|ios|vendor|testing|__mocks__|.*\.test\.jsx?)$/;

function sourcesIn(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(entry => !NOT_SOURCES.test(entry.name))
    .flatMap(entry => (entry.isDirectory() ? sourcesIn : String)(path.join(folder, entry.name)));
}

// By content, since a checkout or a copy changes every file's time.
function sourcesDigest() {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...sourcesIn('app'), ...sourcesIn('core')].sort()) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Exports the app for the browser into app/dist, unless that already matches the sources. */
export function ensurePanel() {
  const digest = sourcesDigest();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === digest) return;
  console.error('Building the panel. This takes up to a minute.');
  expo(['export', '--platform', 'web']);
  writeFileSync(STAMP, digest);
}
