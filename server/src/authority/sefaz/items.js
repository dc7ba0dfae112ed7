import { gunzipSync } from 'node:zlib';
import { CANCELLATION_CODES, isRegisteredCode, LIMITS, parseCents, verdictOfCode } from '#core';
import { instantOf } from '../../formats/model/nodes.js';
import { descendant, textAt } from '../../formats/xml/tree.js';
import { authorizationOf, parsed } from './reading.js';
import { SUFFIX } from './services.js';

const SUMMARY_VERDICTS = { 1: 'authorized', 2: 'denied', 3: 'cancelled' };
const UNREADABLE = { kind: 'unreadable' };

const textIn = (node, name) => descendant(node, name)?.text.trim();

/** `{ cancelledAt }` if the event with its result, or the notice of one, cancels its document. */
export function cancellationIn(event) {
  const stands = event.name === 'resEvento' || isRegisteredCode(textIn(event, 'cStat'));
  if (!stands || !CANCELLATION_CODES.includes(textIn(event, 'tpEvento'))) return null;
  return { cancelledAt: instantOf(textIn(event, 'dhRegEvento') ?? textIn(event, 'dhRecbto')) };
}

function readEvent(root, accessKey, bytes) {
  const cancellation = cancellationIn(root);
  return {
    kind: 'event',
    accessKey,
    bytes,
    ...(cancellation && { verdict: 'cancelled', ...cancellation }),
  };
}

const readSummary = root => ({
  kind: 'summary',
  accessKey: textAt(root, 'chNFe'),
  verdict: SUMMARY_VERDICTS[textAt(root, 'cSitNFe')],
  ...authorizationOf(root),
  facts: {
    issuerName: textAt(root, 'xNome') || null,
    issueDate: textAt(root, 'dhEmi').slice(0, 10) || null,
    totalCents: parseCents(textAt(root, 'vNF')),
  },
});

/** One distributed XML, as a "summary", a "document", an "event" or "unreadable". */
export function readDistributedItem(family, bytes) {
  const root = parsed(bytes);
  const keyName = `ch${SUFFIX[family]}`;
  if (root?.name === 'resNFe') return readSummary(root);
  if (root?.name === 'resEvento') return readEvent(root, textAt(root, keyName), null);
  if (root?.name.startsWith('procEvento')) {
    return readEvent(root, textAt(descendant(root, 'infEvento'), keyName), bytes);
  }
  const protocol = descendant(root, 'infProt');
  if (!protocol) return UNREADABLE;
  return {
    kind: 'document',
    accessKey: textAt(protocol, keyName),
    verdict: verdictOfCode(textAt(protocol, 'cStat')),
    ...authorizationOf(protocol),
    bytes,
  };
}

/** The XML in an item of a lot, or null if its archive is damaged. */
export function unzipItem(zipped) {
  try {
    return gunzipSync(zipped, { maxOutputLength: LIMITS.xmlBytes });
  } catch {
    return null;
  }
}

export function openItem(family, zipped) {
  const bytes = unzipItem(zipped);
  return bytes ? readDistributedItem(family, bytes) : UNREADABLE;
}
