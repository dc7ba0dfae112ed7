import { verdictOfCode } from '#core';
import { instantOf } from '../../formats/model/nodes.js';
import { child, children, descendant, textAt } from '../../formats/xml/tree.js';
import { sourceOf } from '../../formats/xml/write.js';
import { LOT_PROCESSED, meaningOf, UNCLASSIFIED } from './codes.js';
import { cancellationIn } from './items.js';
import { authorizationOf, parsed } from './reading.js';
import { NAMESPACES, SUFFIX } from './services.js';

// Real replies break their own schemas and vary their wrappers and wording, so elements are found
// by name and only cStat is judged. Every reading is `{ meaning, cStat, message, ... }`.

/** A SOAP fault or a proxy's page has no cStat, and says nothing of what became of the request. */
const NO_ANSWER = { meaning: 'unreachable', message: null, mayHaveArrived: true };

function statusOf(family, purpose, node) {
  const cStat = Number(textAt(node, 'cStat'));
  if (!cStat || cStat === LOT_PROCESSED) return NO_ANSWER;
  return {
    meaning: meaningOf(family, purpose, cStat),
    cStat,
    message: `${textAt(node, 'xMotivo')} (${cStat})`.trim(),
    mayHaveArrived: cStat === UNCLASSIFIED,
  };
}

/** Until 2013 a cancellation was a request of its own, and not an event. */
function oldCancellationIn(reply) {
  const result = child(reply, 'retCancNFe/infCanc');
  const isCancelled = verdictOfCode(textAt(result, 'cStat')) === 'cancelled';
  return isCancelled ? { cancelledAt: instantOf(textAt(result, 'dhRecbto')) } : null;
}

export function readConsultReply(family, xml) {
  const suffix = SUFFIX[family];
  const reply = descendant(parsed(xml), `retConsSit${suffix}`);
  const status = statusOf(family, 'consult', reply);
  // A reply that the number exists under another key may go on to describe that other document.
  if (!status.cStat || status.meaning === 'not_found') return { ...status, eventXmls: [] };
  const events = children(reply, `procEvento${suffix}`);
  // The protocol of a cancelled document still says 100, and at some authorizers so does the root.
  const cancellation = events.map(cancellationIn).find(Boolean) ?? oldCancellationIn(reply);
  return {
    ...status,
    ...(cancellation && { meaning: 'cancelled', ...cancellation }),
    ...authorizationOf(descendant(child(reply, `prot${suffix}`), 'infProt')),
    eventXmls: events.map(event => sourceOf(event, NAMESPACES[family])),
  };
}

export function readEventReply(family, xml) {
  const root = parsed(xml);
  const whole = descendant(root, family === 'nfe' ? 'retEvento' : 'retEventoCTe');
  const result = child(whole, 'infEvento');
  // A lot that was refused whole has no result inside. One that was processed must have.
  const status = statusOf(family, 'event', result ?? descendant(root, 'retEnvEvento'));
  // A CT-e's duplicate names the earlier event in its text.
  const earlier = name =>
    (status.meaning === 'duplicate' &&
      new RegExp(`${name}:\\s*([\\dT:+-]+)`).exec(status.message)?.[1]) ||
    null;
  return {
    ...status,
    protocol: textAt(result, 'nProt') || earlier('nProt'),
    registeredAt: instantOf(earlier('dhRegEvento') ?? ''),
    resultXml: whole && sourceOf(whole, NAMESPACES[family]),
  };
}

/** Its `items` are `{ nsu, bytes }`, still zipped: they are stored before they are read. */
export function readDistributionReply(family, xml) {
  const reply = descendant(parsed(xml), 'retDistDFeInt');
  return {
    ...statusOf(family, 'distribution', reply),
    lastNsu: Number(textAt(reply, 'ultNSU')) || 0,
    highestNsu: Number(textAt(reply, 'maxNSU')) || 0,
    items: children(child(reply, 'loteDistDFeInt'), 'docZip').map(({ attributes, text }) => ({
      nsu: Number(attributes.NSU) || null,
      bytes: Buffer.from(text, 'base64'),
    })),
  };
}
