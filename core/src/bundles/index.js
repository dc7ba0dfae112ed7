// The archive and the merger bring large libraries, so they are imported by their own paths.
export * from './marks.js';
export * from './names.js';
export * from './plan.js';
