// Loaded on demand, as one piece.
export { createArchive, joinBytes } from '@taxdocs/core/bundles/archive.js';
export { createMerger } from '@taxdocs/core/bundles/merge.js';
