import { EVENT_CODES, EVENT_KINDS } from '#core';
import { HOUR, MINUTE, SECOND } from '../../server/src/authority/jobs/pacing.js';
import { FAMILIES } from '../../server/src/authority/sefaz/services.js';
import { succeeded } from '../apiClient.js';

const SHOWS = {
  summary: document => document.verdict && document.issuerName,
  full: document => document.hasXml,
  cancellation: document => document.verdict === 'cancelled',
};

/** Everything in Sefaz's feed is held, or named to the admin as a gap or an unreadable item. */
function* lossesIn(items, documents, { gaps, unreadable }) {
  for (const { family, nsu, key, kind } of items) {
    const isHeld = documents.has(key) && SHOWS[kind](documents.get(key));
    const isNamed =
      gaps.some(gap => gap.family === family && gap.fromNsu <= nsu && nsu <= gap.toNsu) ||
      unreadable.some(item => item.family === family && item.nsu === nsu);
    if (!isHeld && !isNamed) yield `The ${kind} of ${key} (${family} ${nsu}) is lost`;
  }
}

/** Each event ends as Sefaz has it, and the document declares only what was accepted. */
function* misreportsOn(document, registered, calls) {
  const own = document.events.filter(event => EVENT_KINDS.has(event.code));
  const accepted = own.filter(event => event.state === 'accepted').map(event => event.code);
  const name = code => `${code} on ${document.accessKey}`;
  for (const { code, state } of own) {
    const sends = calls.filter(call => call.key === document.accessKey && call.code === code);
    const stands = registered.filter(event => event.type === code);
    const isOurs = sends.some(call => call.cStat === 135);
    // A duplicate after a send with no answer cannot be told from our own.
    const mayBeOurs =
      code === EVENT_CODES.aware || sends.some(call => !call.heard || call.cStat === 999);
    if (state !== 'accepted' && state !== 'rejected') yield `${name(code)} is still ${state}`;
    if (stands.length > 1 || accepted.filter(each => each === code).length > 1)
      yield `${name(code)} is doubled`;
    if (isOurs && !accepted.includes(code)) yield `${name(code)} stands, and is shown as ${state}`;
    if (state === 'accepted' && !(stands.length && (isOurs || mayBeOurs))) {
      yield `${name(code)} is shown as accepted, and is not ours`;
    }
  }
  const effects = accepted
    .sort((a, b) => Boolean(EVENT_KINDS.get(a).conclusive) - Boolean(EVENT_KINDS.get(b).conclusive))
    .map(code => EVENT_KINDS.get(code).effect);
  const expected = Object.assign({ manifestation: 'none', disputed: false }, ...effects);
  if (Object.entries(expected).some(([field, value]) => document[field] !== value)) {
    yield `${document.accessKey} does not declare what was accepted`;
  }
}

const exceeds = (calls, allowed, span) =>
  calls.some((call, index) => call.at - calls[index - allowed]?.at < span);

/** A block is excused only by the accountant, a lost lot or a 589, since our last good read. */
function* ownBlocksIn(family, calls) {
  let isExcused = false;
  let blockedAt = -Infinity;
  for (const { byAccountant, isLot, heard, cStat, at } of calls) {
    const when = `${family} at ${new Date(at).toISOString()}`;
    if (!byAccountant && at - blockedAt < HOUR) yield `A call during a block: ${when}`;
    if (cStat === 656 && !isExcused) yield `A block of our own making: ${when}`;
    if (cStat === 656 && heard) blockedAt = at;
    const isRead = isLot && (cStat === 137 || cStat === 138);
    if (byAccountant || isRead || (isLot && cStat === 589)) isExcused = !(isRead && heard);
  }
  const ours = calls.filter(call => !call.byAccountant && call.cStat);
  if (
    exceeds(
      ours.filter(call => !call.isLot),
      20,
      HOUR,
    )
  )
    yield `Over 20 ${family} queries in an hour`;
  if (
    exceeds(
      ours.filter(call => call.isLot),
      1,
      2 * SECOND,
    )
  )
    yield `${family} lots under 2 s apart`;
}

function* paceFaultsIn(calls) {
  for (const family of FAMILIES) {
    const isOfFeed = call => call.byAccountant || call.purpose === 'distribution';
    yield* ownBlocksIn(
      family,
      calls.filter(call => call.family === family && isOfFeed(call)),
    );
  }
  const others = calls.filter(call => call.purpose === 'consult' || call.purpose === 'event');
  if (others.some(({ cStat }) => cStat === 656 || cStat === 678))
    yield 'A consultation or an event was blocked';
  if (
    exceeds(
      others.filter(call => call.purpose === 'consult'),
      350,
      5 * MINUTE,
    )
  )
    yield 'Consultations left too fast';
}

async function documentsOf({ api, company }) {
  const documents = new Map();
  for (let cursor = ''; cursor !== null;) {
    const page = await succeeded(
      api.get(`/companies/${company.id}/documents?limit=200&cursor=${cursor}`),
    );
    for (const document of page.items) documents.set(document.accessKey, document);
    cursor = page.nextCursor;
  }
  return documents;
}

/** Holds what the API shows against what Sefaz has: `{ problems, counts }`. */
export async function checkMonth({ sandbox, calls, errors, restarts }, account) {
  const { id, cnpj } = account.company;
  const documents = await documentsOf(account);
  const report = await succeeded(account.api.get(`/companies/${id}/feed`));
  const items = FAMILIES.flatMap(family =>
    sandbox.itemsOf(cnpj, family).map(item => ({ ...item, family })),
  );
  const sends = calls.filter(call => call.purpose === 'event');
  const problems = [
    ...errors,
    ...lossesIn(items, documents, report),
    ...[...documents.values()].flatMap(each => [
      ...misreportsOn(each, sandbox.eventsOf(cnpj, each.accessKey), sends),
    ]),
    ...paceFaultsIn(calls),
  ];
  const counts = {
    items: items.length,
    inGaps: report.gaps.reduce((sum, gap) => sum + gap.toNsu - gap.fromNsu + 1, 0),
    unreadable: report.unreadable.length,
    events: sends.filter(call => call.cStat === 135).length,
    lostReplies: calls.filter(call => call.cStat && !call.heard).length,
    blocks: calls.filter(call => call.cStat === 656).length,
    restarts,
  };
  return { problems, counts };
}
