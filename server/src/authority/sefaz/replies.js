import { gunzipSync } from 'node:zlib';
import { CANCELLATION_CODES, LIMITS, parseCents, Refusal } from '#core';
import { child, children, descendant, parseXml, textAt } from '../../formats/xml/tree.js';
import { meaningOf } from './codes.js';
import { NAMESPACES } from './services.js';

// Real replies break their own schemas and vary their wrappers and wording, so elements are found
// by name and only cStat is judged. Every reading is `{ meaning, cStat, message, ... }`.

const SUFFIX = { nfe: 'NFe', cte: 'CTe' };
const SUMMARY_VERDICTS = { 1: 'authorized', 2: 'denied', 3: 'cancelled' };

const UNREACHABLE = { meaning: 'unreachable', message: null };

function parsed(xml) {
  try {
    return parseXml(xml);
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

/** A time with no zone is Brasília's; a placeholder such as the year 1 is no time at all. */
function instant(text) {
  const time = Date.parse(/T[\d:]+$/.test(text) ? `${text}-03:00` : text);
  return time > 0 ? new Date(time).toISOString() : null;
}

/** The source of each element with this name, able to stand alone. */
const sourcesOf = (family, xml, name) =>
  (xml.match(new RegExp(`<${name}[\\s>][^]*?</${name}>`, 'g')) ?? []).map(source =>
    /^[^>]*\sxmlns=/.test(source)
      ? source
      : source.replace(name, `${name} xmlns="${NAMESPACES[family]}"`),
  );

/** A SOAP fault or a proxy's page has no cStat, and is no answer. */
function statusOf(family, purpose, node) {
  const cStat = textAt(node, 'cStat');
  if (!cStat) return UNREACHABLE;
  const message = `${textAt(node, 'xMotivo')} (${cStat})`.trim();
  return { meaning: meaningOf(family, purpose, cStat), cStat: Number(cStat), message };
}

const authorizationOf = node => ({
  protocol: textAt(node, 'nProt') || null,
  authorizedAt: instant(textAt(node, 'dhRecbto')),
  digest: textAt(node, 'digVal') || null,
});

function isCancellation(family, processed) {
  const type = descendant(processed, 'tpEvento')?.text.trim();
  const result = descendant(processed, 'cStat')?.text.trim();
  return CANCELLATION_CODES.includes(type) && meaningOf(family, 'event', result) === 'registered';
}

export function readConsultReply(family, xml) {
  const suffix = SUFFIX[family];
  const reply = descendant(parsed(xml), `retConsSit${suffix}`);
  const status = statusOf(family, 'consult', reply);
  // A reply that the number exists under another key may go on to describe that other document.
  if (!status.cStat || status.meaning === 'not_found') return { ...status, eventXmls: [] };
  // The protocol of a cancelled document still says 100, and at some authorizers so does the root.
  const cancelled =
    textAt(reply, 'retCancNFe/infCanc/cStat') === '101' ||
    children(reply, `procEvento${suffix}`).some(event => isCancellation(family, event));
  return {
    ...status,
    ...(cancelled && { meaning: 'cancelled' }),
    ...authorizationOf(descendant(child(reply, `prot${suffix}`), 'infProt')),
    eventXmls: sourcesOf(family, xml, `procEvento${suffix}`),
  };
}

export function readEventReply(family, xml) {
  const root = parsed(xml);
  const name = family === 'nfe' ? 'retEvento' : 'retEventoCTe';
  const result = child(descendant(root, name), 'infEvento');
  // A lot that was refused whole has no result inside. One that was processed (128) must have.
  const status = statusOf(family, 'event', result ?? descendant(root, 'retEnvEvento'));
  if (!status.cStat || status.cStat === 128) return UNREACHABLE;
  const earlierProtocol = /nProt:\s*(\d+)/.exec(status.message)?.[1];
  return {
    ...status,
    protocol:
      textAt(result, 'nProt') || (status.meaning === 'duplicate' && earlierProtocol) || null,
    resultXml: sourcesOf(family, xml, name)[0],
  };
}

/** One distributed XML, as a "summary", a "document", an "event" or "other". */
export function readDistributedItem(family, bytes) {
  const root = parsed(bytes);
  if (root?.name === 'resNFe') {
    return {
      kind: 'summary',
      accessKey: textAt(root, 'chNFe'),
      verdict: SUMMARY_VERDICTS[textAt(root, 'cSitNFe')],
      ...authorizationOf(root),
      facts: {
        issuerName: textAt(root, 'xNome') || null,
        issueDate: textAt(root, 'dhEmi').slice(0, 10) || null,
        totalCents: parseCents(textAt(root, 'vNF')),
      },
    };
  }
  const keyName = `ch${SUFFIX[family]}`;
  if (root?.name === 'resEvento') {
    const cancels = CANCELLATION_CODES.includes(textAt(root, 'tpEvento'));
    return { kind: 'event', accessKey: textAt(root, keyName), cancels, bytes: null };
  }
  if (root?.name.startsWith('procEvento')) {
    const accessKey = textAt(descendant(root, 'infEvento'), keyName);
    return { kind: 'event', accessKey, cancels: isCancellation(family, root), bytes };
  }
  const protocol = descendant(root, 'infProt');
  if (!protocol) return { kind: 'other' };
  return {
    kind: 'document',
    accessKey: textAt(protocol, keyName),
    verdict: meaningOf(family, 'consult', textAt(protocol, 'cStat')),
    ...authorizationOf(protocol),
    bytes,
  };
}

function unzippedItem(family, { text }) {
  try {
    const bytes = gunzipSync(Buffer.from(text, 'base64'), { maxOutputLength: LIMITS.xmlBytes });
    return readDistributedItem(family, bytes);
  } catch {
    // One damaged item must not cost the other 49, which the authority will not send again.
    return { kind: 'other' };
  }
}

export function readDistributionReply(family, xml) {
  const reply = descendant(parsed(xml), 'retDistDFeInt');
  return {
    ...statusOf(family, 'distribution', reply),
    lastNsu: Number(textAt(reply, 'ultNSU')),
    highestNsu: Number(textAt(reply, 'maxNSU')),
    items: children(child(reply, 'loteDistDFeInt'), 'docZip').map(zip => unzippedItem(family, zip)),
  };
}
