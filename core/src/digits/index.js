export { toPgm } from './cutStrip.js';
export { findLines } from './findLines.js';
export { invert, isLightOnDark, shrink } from './ink.js';
export { charactersIn, suggestFromText } from './readings.js';
export { suggestKeys } from './suggestKeys.js';
export { recognizeWith, TESSERACT_SETTINGS } from './tesseract.js';
