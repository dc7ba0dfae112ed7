// The archive and the merger bring large libraries, so they are imported by their own paths.
export * from './marks.js';
export * from './names.js';
export * from './nextStep.js';
export * from './plan.js';

/** How long a link to a PDF lasts. */
export const LINK_DAYS = { usual: 7, offered: [1, 7, 30] };
