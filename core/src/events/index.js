export * from './codes.js';
export * from './justification.js';
export * from './prerequisites.js';
export * from './rules.js';
export * from './statusCodes.js';
