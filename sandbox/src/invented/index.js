import { keyFields } from '#core';
import { drawn, protocolNumber } from '../protocols.js';
import { MINUTE } from '../time.js';
import { toXml } from '../xml.js';
import { inventCte } from './cte.js';
import { inventNfe, nfeTotal } from './nfe.js';
import { inventIssuer } from './parties.js';

const ENDINGS = { 404: 'unknown', 410: 'cancelled', 403: 'denied', 503: 'unreachable' };

/** What the last three digits of the document's number ask the sandbox to play, if anything. */
export const scenarioOf = key => ENDINGS[keyFields(key).number % 1000];

/** The first day of the key's month, so that this month's documents never lie in the future. */
function issueTime(key) {
  const [year, month] = keyFields(key).issueMonth.split('-').map(Number);
  return Date.UTC(year, Math.min(Math.max(month, 1), 12) - 1, 1, 3, drawn(key, 480));
}

/** The facts of a document that nobody loaded, as `asker` sees them. */
export function inventDocument(key, asker) {
  const scenario = scenarioOf(key);
  if (scenario === 'unknown') return null;
  const family = ['55', '65'].includes(keyFields(key).model) ? 'nfe' : 'cte';
  const issuedAt = issueTime(key);
  return {
    key,
    family,
    invented: true,
    issuer: inventIssuer(key),
    recipient: asker,
    tomador: asker,
    readers: family === 'cte' ? [asker] : [],
    total: family === 'nfe' ? nfeTotal(key) : null,
    direction: '1',
    issuedAt,
    authorizedAt: issuedAt + MINUTE,
    cancelledAt: scenario === 'cancelled' ? issuedAt + 40 * MINUTE : null,
    nProt: protocolNumber(key.slice(0, 2), issuedAt, key),
    digest: null,
    cStat: scenario === 'denied' ? 110 : 100,
  };
}

export const inventContent = document =>
  toXml(document.family === 'nfe' ? inventNfe(document) : inventCte(document));
