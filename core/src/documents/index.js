export * from './document.js';
export * from './search.js';
