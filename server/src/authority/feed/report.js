import { Refusal } from '#core';
import { unzipItem } from '../sefaz/items.js';
import { feedsOf, silentSince } from './health.js';

const MOST_LISTED = 50;

const gapsOf = (db, companyId) => db.selectFrom('feedGaps').where('companyId', '=', companyId);

const unreadableOf = (db, companyId) =>
  db.selectFrom('feedItems').where(eb => eb.and({ companyId, unreadable: 1 }));

/**
 * What every member's device shows. `lastReadAt` is true of both families, `down` is the first that
 * has been stopped or has failed for a day, and `missing` counts the items in open gaps.
 */
export async function feedSummary(db, company) {
  const feeds = await feedsOf(db, company.id);
  const down = feeds.find(feed => feed.down);
  const { missing } = await gapsOf(db, company.id)
    .select(eb => eb.fn.sum(eb(eb('toNsu', '-', eb.ref('fromNsu')), '+', 1)).as('missing'))
    .where('expiredAt', 'is', null)
    .executeTakeFirstOrThrow();
  const { unreadable } = await unreadableOf(db, company.id)
    .select(eb => eb.fn.countAll().as('unreadable'))
    .executeTakeFirstOrThrow();
  const reads = feeds.map(feed => feed.lastReadAt);
  return {
    lastReadAt: (reads.every(Boolean) && reads.sort()[0]) || null,
    down: down
      ? { since: silentSince(down), problem: down.problem, stopped: Boolean(down.stoppedAt) }
      : null,
    missing: Number(missing),
    unreadable,
  };
}

/** Each family's state, and the latest gaps and unreadable items. */
export async function feedReport(db, company) {
  const jobs = await db
    .selectFrom('jobs')
    .select(['subject', 'runAt'])
    .where(eb => eb.and({ companyId: company.id, kind: 'feed' }))
    .execute();
  const nextReadOf = ({ family, stoppedAt }) =>
    company.receiveAutomatically && !stoppedAt && jobs.find(job => job.subject === family)?.runAt;
  return {
    families: (await feedsOf(db, company.id)).map(feed => ({
      family: feed.family,
      lastReadAt: feed.lastReadAt,
      nextReadAt: nextReadOf(feed) || null,
      stoppedAt: feed.stoppedAt,
      problem: feed.problem,
      message: feed.message,
      failures: feed.failures,
    })),
    gaps: await gapsOf(db, company.id)
      .select(['id', 'family', 'fromNsu', 'toNsu', 'foundAt', 'expiredAt', 'message'])
      .orderBy(eb => eb('expiredAt', 'is not', null))
      .orderBy('foundAt', 'desc')
      .limit(MOST_LISTED)
      .execute(),
    unreadable: await unreadableOf(db, company.id)
      .select(['id', 'family', 'nsu', 'receivedAt'])
      .orderBy('receivedAt', 'desc')
      .limit(MOST_LISTED)
      .execute(),
  };
}

/** An unreadable item as a file: its XML, or the archive as it came if even that does not open. */
export async function unreadableFile(db, company, id) {
  const item = await unreadableOf(db, company.id)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!item) throw new Refusal('not_found');
  const xml = unzipItem(item.bytes);
  const name = `sefaz-${item.family}-${item.nsu ?? item.id}.xml`;
  return xml ? { name, bytes: xml } : { name: `${name}.gz`, bytes: item.bytes };
}
