import { DOMParser } from '@xmldom/xmldom';
import { decodeXml } from './tree.js';

/**
 * A full DOM, for the rare work that needs namespaces. The bytes must have passed parseXml, which
 * enforces the limits. The parser's own warnings quote the document, so they are kept out of the log.
 */
export const parseDom = bytes =>
  new DOMParser({ errorHandler: () => {} }).parseFromString(
    decodeXml(bytes).trimStart(),
    'text/xml',
  );
