export { readKeyList } from './keyList.js';
export { readPageText } from './pageText.js';
export { leavesKeyUnknown, pickKeys } from './pickKeys.js';
export { printedFacts } from './printedFacts.js';
export { isNoise, readScan } from './readScan.js';
export { createScanStream } from './scanStream.js';
