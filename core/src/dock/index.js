export * from './arrivals.js';
export * from './checks.js';
export * from './goods.js';
export * from './loads.js';
export * from './moves.js';
