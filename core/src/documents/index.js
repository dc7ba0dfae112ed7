export * from './document.js';
export * from './search.js';
export * from './outcomes.js';
