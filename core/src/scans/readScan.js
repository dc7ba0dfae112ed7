import { checkKey } from '../keys/accessKey.js';

/** Finds the access key in whatever a scanner read or a user typed or pasted. */
export function readScan(text) {
  const embedded = text.match(/(?<!\d)\d{6}[A-Z0-9]{12}\d{26}(?!\d)/);
  return checkKey(embedded ? embedded[0] : text.toUpperCase().replace(/[\s./-]/g, ''));
}
