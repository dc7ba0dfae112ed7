export { pickKeys } from './pickKeys.js';
export { isNoise, readScan } from './readScan.js';
