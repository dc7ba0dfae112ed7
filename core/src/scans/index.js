export { readScan } from './readScan.js';
