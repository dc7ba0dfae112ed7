// Loaded on demand, as one piece.
export { assembleBundle } from '@taxdocs/core/bundles/assemble.js';
