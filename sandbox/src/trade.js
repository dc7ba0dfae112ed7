import { composeKey } from '#core';
import { drawn } from './protocols.js';
import { deliver, settleFacts } from './registry.js';
import { DAY, HOUR, MINUTE, stamp } from './time.js';

// A day's invented trade, so that a trial's feed has something to bring.

const SUPPLIERS = [
  ['11222333000181', 'SP'],
  ['11222333000181', 'SP'],
  ['12ABC34501DE35', 'MG'],
  ['11222333000262', 'PR'],
  ['0X0J92JY000196', 'RS'],
];
const CARRIER = '11444777000161';

/** By their places among the day's notes: what each CT-e carries, and what befalls which. */
const FREIGHTS = [[0, 1], [2]];
const CORRECTED = 2;
const CANCELLED_AT_ONCE = 4;
const CANCELLED_LATER = 3;

function send(context, cnpj, key, kind, facts, more) {
  const family = key.slice(20, 22) === '55' ? 'nfe' : 'cte';
  settleFacts(context.memory, key, cnpj, facts);
  deliver(context, cnpj, { family, key }, kind, { isTrade: true, ...more });
}

function issueDay(context, cnpj, day) {
  const { now } = context;
  const issuedAt = now - 10 * MINUTE;
  const keyOf = (fields, index) =>
    composeKey({
      ...fields,
      issueMonth: stamp(issuedAt).slice(0, 7),
      // These endings play none of the failures.
      number: (60 + day) * 1000 + 101 + index,
      code: drawn(`${cnpj}/${day}/${index}`, 1e8),
    });
  const notes = SUPPLIERS.map(([issuerCnpj, uf], index) => keyOf({ issuerCnpj, uf }, index));
  for (const key of notes) {
    send(context, cnpj, key, 'summary', { issuedAt }, { endsLot: key === notes.at(-1) });
  }
  FREIGHTS.forEach((carried, index) => {
    const key = keyOf({ issuerCnpj: CARRIER, model: '57' }, notes.length + index);
    send(context, cnpj, key, 'full', { issuedAt, citedKeys: carried.map(at => notes[at]) });
  });
  return notes;
}

/** Runs as a feed is read. The notes fill one lot, their events the next, and one more an hour on. */
export function inventTrade(context, cnpj) {
  const { memory, now } = context;
  const trade = memory.get(cnpj, 'trade') ?? { day: 0, at: -Infinity };
  const befall = (at, kind, fact) => send(context, cnpj, trade.notes[at], kind, { [fact]: now });
  if (trade.owesCancellation && now - trade.at >= HOUR) {
    befall(CANCELLED_LATER, 'cancellation', 'cancelledAt');
    trade.owesCancellation = false;
  }
  if (now - trade.at >= DAY) {
    const day = trade.day + 1;
    Object.assign(trade, { day, at: now, notes: issueDay(context, cnpj, day) });
    befall(CORRECTED, 'correction', 'correctedAt');
    befall(CANCELLED_AT_ONCE, 'cancellation', 'cancelledAt');
    trade.owesCancellation = true;
  }
  memory.set(cnpj, 'trade', trade);
}
