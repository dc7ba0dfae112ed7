import { keyFields } from '#core';
import { drawn, protocolNumber } from '../protocols.js';
import { HOUR, MINUTE, stamp } from '../time.js';
import { toXml } from '../xml.js';
import { inventCte } from './cte.js';
import { inventNfe, nfeTotal } from './nfe.js';
import { inventIssuer } from './parties.js';

const ENDINGS = { 404: 'unknown', 410: 'cancelled', 403: 'denied', 503: 'unreachable' };

/** What the last three digits of the document's number ask the sandbox to play, if anything. */
export const scenarioOf = key => ENDINGS[keyFields(key).number % 1000];

/** Early on the first day of the key's month. */
function issueTime(key) {
  const [year, month] = keyFields(key).issueMonth.split('-').map(Number);
  return Date.UTC(year, Math.min(Math.max(month, 1), 12) - 1, 1, 3, drawn(key, 480));
}

/** A key of this month was issued just before it is first asked about, so every deadline is open. */
export const recentIssueTime = (key, now) =>
  keyFields(key).issueMonth === stamp(now).slice(0, 7) && Math.max(issueTime(key), now - 2 * HOUR);

/** The facts of a document that nobody loaded, as `asker` sees them, with any that are `settled`. */
export function inventDocument(key, asker, settled) {
  const scenario = scenarioOf(key);
  if (scenario === 'unknown') return null;
  const family = ['55', '65'].includes(keyFields(key).model) ? 'nfe' : 'cte';
  const issuedAt = settled?.issuedAt ?? issueTime(key);
  return {
    key,
    family,
    invented: true,
    issuer: inventIssuer(key),
    recipient: asker,
    recipientName: 'Sua empresa (sandbox)',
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
    ...settled,
  };
}

export const inventContent = document =>
  toXml(document.family === 'nfe' ? inventNfe(document) : inventCte(document));
