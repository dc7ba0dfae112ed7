import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** Public fixtures and official schemas belong to others, so they are read from outside the project. */
const root = process.env.FIXTURES_DIR ?? fileURLToPath(new URL('../../shared', import.meta.url));

export const hasOutsideFiles = existsSync(path.join(root, 'corpus/manifest.json'));

export const outsidePath = (...parts) => path.join(root, ...parts);

export const readOutside = (...parts) => readFileSync(outsidePath(...parts));

export const corpusManifest = () =>
  hasOutsideFiles ? JSON.parse(readOutside('corpus/manifest.json')) : [];

/** `describe`, or one skipped test that says why, where the files are absent. */
export function describeWithOutsideFiles(title, body) {
  if (hasOutsideFiles) describe(title, body);
  else test.skip(`${title} (skipped: set FIXTURES_DIR to the folder of public fixtures)`, () => {});
}
