export * from './document.js';
export * from './listing.js';
export * from './search.js';
export * from './outcomes.js';
export * from './standing.js';
export * from './standingWords.js';
