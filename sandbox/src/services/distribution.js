import { gzipSync } from 'node:zlib';
import { cnpjRoot, isCnpj } from '#core';
import { abuseGuard } from '../limits.js';
import { ENVIRONMENT, outcome } from '../reasons.js';
import { distributedItem, findDocument, keyRejection } from '../registry.js';
import { DAY, HOUR, stamp } from '../time.js';
import { inventTrade } from '../trade.js';
import { at, hasShape, NAMESPACES, valueAt } from '../xml.js';
import { releasesXml } from './manifestation.js';

// NT 2014.002 (NF-e) and NT 2015.002 (CT-e).
const LOT_SIZE = 50;
const SINGLE_QUERIES_PER_HOUR = 20;
const SERVED_FOR = 90 * DAY;
const FEED_LAPSES_AFTER = 60 * DAY;
const MAX_REQUEST_BYTES = 10 * 1024;
const SHAPES = {
  nfe: 'tpAmb cUFAutor? CNPJ (distNSU|consNSU|consChNFe)',
  cte: 'tpAmb cUFAutor CNPJ (distNSU|consNSU)',
};

/** What a fault may do to the first item of a lot. */
const DAMAGES = {
  gzip: xml => gzipSync(xml).subarray(0, 40),
  xml: xml => gzipSync(xml.slice(0, 120)),
};

const padded = nsu => String(nsu).padStart(15, '0');

function reply({ family, now, damage }, cStat, { last = 0, highest = 0, items = [] } = {}) {
  const docZip = items.map(({ nsu, schema, xml }, index) => ({
    $: { ...(nsu && { NSU: padded(nsu) }), schema },
    _: (damage && !index ? DAMAGES[damage](xml) : gzipSync(xml)).toString('base64'),
  }));
  const retDistDFeInt = {
    $: { xmlns: NAMESPACES[family], versao: family === 'nfe' ? '1.01' : '1.00' },
    ...ENVIRONMENT,
    ...outcome(family, cStat),
    dhResp: family === 'nfe' ? stamp(now) : stamp(now).slice(0, 19),
    ultNSU: padded(last),
    maxNSU: padded(highest),
    loteDistDFeInt: items.length ? { docZip } : null,
  };
  return { cStat, content: { retDistDFeInt } };
}

/** A CNPJ's feed, with a number given to everything that was delivered since it was last read. */
export function openFeed({ memory, family }, cnpj) {
  const feed = memory.get(cnpj, `feed/${family}`) ?? { highest: 0, last: 0, seen: 0, readAt: null };
  const deliveries = memory.later([cnpj, cnpjRoot(cnpj)], `delivery/${family}/`, feed.seen);
  for (const { id, ...delivery } of deliveries) {
    feed.seen = id;
    // NF-e items are numbered only for a CNPJ that read its feed lately, with no backfill.
    const isFollowed = feed.readAt !== null && delivery.at - feed.readAt <= FEED_LAPSES_AFTER;
    if (family === 'cte' || isFollowed || delivery.isTrade) {
      memory.set(cnpj, `item/${family}/${++feed.highest}`, delivery);
    }
  }
  memory.set(cnpj, `feed/${family}`, feed);
  return feed;
}

/** The item under an NSU, in a list that is empty once it has expired. */
function itemAt(request, cnpj, nsu) {
  const { memory, family, now } = request;
  const delivery = memory.get(cnpj, `item/${family}/${nsu}`);
  if (!delivery || now - delivery.at > SERVED_FOR) return [];
  const { key, kind, endsLot } = delivery;
  return [{ nsu, endsLot, ...distributedItem(findDocument(request, key, cnpj), kind) }];
}

function nextLot(request, cnpj, guard, after) {
  const { memory, family, now } = request;
  if (request.inventsTrade) inventTrade(request, cnpj);
  const feed = openFeed(request, cnpj);
  if (after > feed.highest) return reply(request, 589);
  if (feed.restsUntil > now || after !== feed.last) {
    guard.block();
    return reply(request, 656, { last: feed.last });
  }
  const items = [];
  while (feed.last < feed.highest && items.length < LOT_SIZE && !items.at(-1)?.endsLot) {
    items.push(...itemAt(request, cnpj, ++feed.last));
  }
  const restsUntil = feed.last === feed.highest ? now + HOUR : 0;
  memory.set(cnpj, `feed/${family}`, { ...feed, readAt: now, restsUntil });
  return reply(request, items.length ? 138 : 137, { ...feed, items });
}

function byNumber(request, cnpj, nsu) {
  const { highest } = openFeed(request, cnpj);
  if (nsu > highest) return reply(request, 589);
  const items = itemAt(request, cnpj, nsu);
  return reply(request, items.length ? 138 : 137, { last: nsu, highest, items });
}

function byKey(request, cnpj, key) {
  const { memory, now, holdsXml } = request;
  const rejection = keyRejection(key, 'nfe', ['55']);
  if (rejection) return reply(request, rejection);
  const document = findDocument(request, key, cnpj);
  if (!document) return reply(request, 217);
  const isReader = document.readers.includes(cnpj);
  if (!isReader && document.recipient !== cnpj) {
    return reply(request, document.issuer.id.CNPJ === cnpj ? 641 : 640);
  }
  if (!document.invented && now - document.authorizedAt > SERVED_FOR) return reply(request, 632);
  if (document.cancelledAt) return reply(request, 653);
  if (document.denied) return reply(request, 654);
  const isReleased = isReader || (releasesXml(memory, cnpj, key) && !holdsXml);
  return reply(request, 138, {
    items: [distributedItem(document, isReleased ? 'full' : 'summary')],
  });
}

function answer(request) {
  const { family, payload, holder, memory, size } = request;
  if (size > MAX_REQUEST_BYTES) return reply(request, 214);
  const key = valueAt(payload, 'consChNFe/chNFe');
  const nsu = valueAt(payload, 'distNSU/ultNSU') ?? valueAt(payload, 'consNSU/NSU');
  if (!hasShape(payload, SHAPES[family]) || (key === null && !/^\d{15}$/.test(nsu))) {
    return reply(request, 215);
  }
  if (valueAt(payload, 'tpAmb') !== '2') return reply(request, 252);
  const cnpj = valueAt(payload, 'CNPJ');
  if (!isCnpj(cnpj)) return reply(request, 489);
  if (cnpjRoot(cnpj) !== cnpjRoot(holder)) return reply(request, 593);

  const guard = abuseGuard(request, cnpj, `distribution/${family}`);
  if (guard.isBlocked()) {
    // A call during the block starts the hour again.
    guard.block();
    return reply(request, 656, { last: memory.get(cnpj, `feed/${family}`)?.last });
  }
  if (at(payload, 'distNSU')) return nextLot(request, cnpj, guard, Number(nsu));
  if (guard.overuses('single', SINGLE_QUERIES_PER_HOUR)) return reply(request, 656);
  return key === null ? byNumber(request, cnpj, Number(nsu)) : byKey(request, cnpj, key);
}

export const distribution = { answer, refuse: reply };
