import { hash } from 'node:crypto';
import { DAY, HOUR } from '../../server/src/authority/jobs/pacing.js';

/** Numbers from 0 to 1. Each topic has its own series, so the order of calls changes none of them. */
export function seededChance(seed) {
  const counts = new Map();
  return topic => {
    counts.set(topic, (counts.get(topic) ?? 0) + 1);
    return hash('sha1', `${seed}/${topic}/${counts.get(topic)}`, 'buffer').readUInt32BE() / 2 ** 32;
  };
}

const OUTAGES = [{ kind: 'http', status: 503 }, { kind: 'reply', cStat: 108 }, { kind: 'down' }];

const EVERYWHERE = [
  ...OUTAGES,
  { kind: 'lose-reply' },
  { kind: 'lose-reply' },
  { kind: 'kill' },
  { kind: 'http', status: 403 },
  { kind: 'reply', cStat: 286 },
  { kind: 'reply', cStat: 999 },
  { kind: 'untidy', how: 'latin1' },
];

/** How often a call of each purpose meets a fault, and which it may be. */
const FAULTS = {
  consult: [0.05, EVERYWHERE],
  event: [0.3, [...EVERYWHERE, { kind: 'reply', cStat: 296 }, { kind: 'reply', cStat: 225 }]],
  distribution: [
    0.04,
    [
      ...EVERYWHERE,
      { kind: 'reply', cStat: 589 },
      { kind: 'reply', cStat: 593 },
      { kind: 'damaged', damage: 'xml' },
    ],
  ],
};

/** Gives `faultFor(purpose, service, now)`: three long outages, and now and then a single fault. */
export function weatherOf(chance, { start, end }) {
  const pick = (list, topic) => list[Math.floor(chance(topic) * list.length)];
  const outages = Array.from({ length: 3 }, () => {
    const from = start + DAY + chance('outage') * (end - start - 3 * DAY);
    return { from, to: from + (1 + chance('outage') * 30) * HOUR, fault: pick(OUTAGES, 'outage') };
  });
  return (purpose, service, now) => {
    // Sefaz numbers nothing for a CNPJ until its first read.
    if (now < start + HOUR || now > end) return undefined;
    const [rate, faults] = FAULTS[purpose];
    const outage = outages.find(({ from, to }) => now >= from && now < to);
    return outage?.fault ?? (chance(service) < rate ? pick(faults, service) : undefined);
  };
}
