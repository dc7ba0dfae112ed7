import { CANCELLATION_CODES } from '#core';
import { child, descendant, textAt } from '../xml/tree.js';

const REGISTERED = ['101', '134', '135', '136', '151', '155'];

const allNamed = (node, name) =>
  node.name === name ? [node] : node.children.flatMap(each => allNamed(each, name));

/** Older events give no zone, and mean the authority's. */
function isoOf(time) {
  const ms = Date.parse(/T[\d:.]+$/.test(time) ? `${time}-03:00` : time);
  return Number.isNaN(ms) ? null : new Date(ms).toISOString();
}

function reasonOf(detail) {
  const corrections = allNamed(detail, 'infCorrecao').map(
    each => `${textAt(each, 'campoAlterado')}: ${textAt(each, 'valorAlterado')}`,
  );
  const stated = ['xJust', 'xCorrecao', 'xObs'].map(name => descendant(detail, name)?.text.trim());
  return (stated.find(Boolean) ?? corrections.join('; ')).slice(0, 1000) || null;
}

/** A SAT device cancels a coupon with another one, and no authority answers it. */
function readCouponCancellation(content) {
  const stamp = textAt(content, 'ide/dEmi') + textAt(content, 'ide/hEmi');
  const at = isoOf(stamp.replace(/^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3T$4:$5:$6'));
  return {
    key: content.attributes.chCanc,
    event: { code: CANCELLATION_CODES[0], sequence: 1, registered: true, at },
  };
}

/** The event in an XML and the key that it is about, or null. Wrappers vary, so none is assumed. */
export function readEvent(root, couponCancellation) {
  if (couponCancellation) return readCouponCancellation(couponCancellation);

  // Until 2013 a cancellation was a request of its own ("infCanc"), and not an event.
  const parts = [...allNamed(root, 'infEvento'), ...allNamed(root, 'infCanc')];
  const [request] = parts;
  const key = textAt(request, 'chNFe') || textAt(request, 'chCTe') || textAt(request, 'chMDFe');
  if (!key) return null;
  const reply = parts.find(part => child(part, 'cStat'));
  return {
    key,
    event: {
      code: textAt(request, 'tpEvento').slice(0, 6) || CANCELLATION_CODES[0],
      sequence: Number(textAt(request, 'nSeqEvento').slice(0, 3)) >>> 0 || 1,
      justification: reasonOf(request),
      registered: REGISTERED.includes(textAt(reply, 'cStat')),
      message: textAt(reply, 'xMotivo').slice(0, 255) || null,
      protocol: textAt(reply, 'nProt').slice(0, 20) || null,
      at: isoOf(
        textAt(reply, 'dhRegEvento') || textAt(reply, 'dhRecbto') || textAt(request, 'dhEvento'),
      ),
    },
  };
}
