export { pickKeys } from './pickKeys.js';
export { isNoise, readScan } from './readScan.js';
export { createScanStream } from './scanStream.js';
