import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { buildSync } from 'esbuild';

const at = relative => fileURLToPath(new URL(`../../${relative}`, import.meta.url));

// The app's imports have no extensions, so Node needs them bundled. Nothing is replaced.
const { outputFiles } = buildSync({
  stdin: {
    resolveDir: at('app/src'),
    contents: `
      export { configureStore } from '@reduxjs/toolkit';
      export * from './api/errors';
      export * from './store/operations';
      export * from './sync/actions';
      export * from './sync/pace';
      export * from './sync/dockActions';
      export * from './sync/engine/createSync';
      export * from './store/scope';
      export * from './store/slices/documents';
      export * from './store/slices/outbox';`,
  },
  bundle: true,
  format: 'esm',
  define: { 'process.env.NODE_ENV': '"production"' },
  write: false,
});

// Written aside and renamed, since test files run side by side.
const draft = at(`.cache/${randomUUID()}`);
mkdirSync(at('.cache'), { recursive: true });
writeFileSync(draft, outputFiles[0].contents);
renameSync(draft, at('.cache/device-engine.mjs'));

/** The app's own store, outbox and sync engine. */
export const app = await import(at('.cache/device-engine.mjs'));
