import { authorizersOf } from '../authorizers.js';
import { abuseGuard } from '../limits.js';
import { authorizationXml, cancellationXml, correctionXml, SUFFIX } from '../protocols.js';
import { ENVIRONMENT, outcome } from '../reasons.js';
import { findDocument, keyRejection, loadedDocument, noteInterest } from '../registry.js';
import { MINUTE, stamp } from '../time.js';
import { hasShape, NAMESPACES, valueAt } from '../xml.js';

const CONSULTATIONS_PER_KEY = 10;
const CONSULTATIONS_IN_FIVE_MINUTES = 600;
const ABUSE = { nfe: 656, cte: 678 };

function reply({ family, payload, now }, cStat, document) {
  const asked = valueAt(payload, `ch${SUFFIX[family]}`) ?? '';
  const key = /^\d{6}[A-Z0-9]{12}\d{26}$/.test(asked) ? asked : '35'.padEnd(44, '0');
  const content = {
    $: { xmlns: NAMESPACES[family], versao: '4.00' },
    ...ENVIRONMENT,
    ...outcome(family, cStat),
    cUF: key.slice(0, 2),
    ...(family === 'nfe' && { dhRecbto: stamp(now), chNFe: key }),
    _: document && [
      authorizationXml(document),
      document.correctedAt && correctionXml(document),
      document.cancelledAt && cancellationXml(document),
    ],
  };
  return { cStat, content: { [`retConsSit${SUFFIX[family]}`]: content } };
}

function answer(request) {
  const { family, payload, authorizer, holder, memory } = request;
  const keyName = `ch${SUFFIX[family]}`;
  if (!hasShape(payload, `tpAmb xServ ${keyName}`) || valueAt(payload, 'xServ') !== 'CONSULTAR') {
    return reply(request, 215);
  }
  if (valueAt(payload, 'tpAmb') !== '2') return reply(request, 252);
  const key = valueAt(payload, keyName);
  const rejection = keyRejection(key, family);
  if (rejection) return reply(request, rejection);

  const guard = abuseGuard(request, holder, `consultation/${family}/${authorizer}`);
  const isAbuse =
    guard.isBlocked() ||
    guard.overuses(key, CONSULTATIONS_PER_KEY) ||
    guard.overuses('any', CONSULTATIONS_IN_FIVE_MINUTES, 5 * MINUTE);
  if (isAbuse) return reply(request, ABUSE[family]);
  const onlyAt = loadedDocument(memory, key)?.authorizer;
  if (onlyAt && onlyAt !== authorizer) return reply(request, 217);
  if (!onlyAt && !Object.values(authorizersOf(key)).includes(authorizer)) {
    // A contingency authorizer serves every state, but knows only what it authorized itself.
    return reply(request, authorizer.startsWith('SVC') ? 217 : 226);
  }
  const document = findDocument(request, key, holder);
  if (!document) return reply(request, 217);
  noteInterest(request, holder, document);
  return reply(request, document.cancelledAt ? 101 : document.cStat, document);
}

export const consultation = { answer, refuse: reply };
