import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expo } from './expo.js';

const STAMP = 'app/dist/.sources';
const NOT_SOURCES =
  /^(\..*|node_modules|dist|android|ios|vendor|testing|__mocks__|.*\.test\.jsx?)$/;

/** Files that the panel loads at run time from its own origin, copied so that versions match. */
const VENDORED = {
  'zxing/index.js': 'zxing-wasm/dist/iife/reader/index.js',
  'zxing/zxing_reader.wasm': 'zxing-wasm/dist/reader/zxing_reader.wasm',
  'pdfjs/pdf.mjs': 'pdfjs-dist/legacy/build/pdf.min.mjs',
  'pdfjs/worker.mjs': 'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  'pdfjs/fonts': 'pdfjs-dist/standard_fonts',
  'zip/zip.js': '@zip.js/zip.js/dist/zip-core-external.min.js',
  'digits/tesseract.js': 'tesseract.js/dist/tesseract.esm.min.js',
  'digits/worker.js': 'tesseract.js/dist/worker.min.js',
  'digits/engine.js': 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'digits/eng.traineddata.gz': '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
};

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

/** Tells the service worker (app/public/offline.js) what to keep. */
function listFilesForOffline(version) {
  const files = readdirSync('app/dist', { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.relative('app/dist', path.join(entry.parentPath, entry.name)))
    .map(file => `/${file.replaceAll(path.sep, '/')}`)
    // The reader of printed digits is 7 MB, and is kept when it is first used.
    .filter(file => !file.startsWith('/vendor/digits/'));
  writeFileSync(
    'app/dist/panel-files.js',
    `const PANEL_VERSION = '${version}';\nconst PANEL_FILES = ${JSON.stringify(files)};\n`,
  );
}

/** Exports the app for the browser into app/dist, unless that already matches the sources. */
export function ensurePanel() {
  const digest = sourcesDigest();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === digest) return;
  console.error('Building the panel. This takes up to a minute.');
  for (const [name, source] of Object.entries(VENDORED)) {
    cpSync(`node_modules/${source}`, `app/public/vendor/${name}`, { recursive: true });
  }
  cpSync('core/src/digits', 'app/public/vendor/digits/core', { recursive: true });
  expo(['export', '--platform', 'web']);
  listFilesForOffline(digest);
  writeFileSync(STAMP, digest);
}
