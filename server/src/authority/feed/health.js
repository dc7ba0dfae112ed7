import { randomUUID } from 'node:crypto';
import { isoTime } from '../../base/clock.js';
import { DAY } from '../jobs/pacing.js';
import { mailAfterStep } from '../notices/mail.js';

// A row of `feeds` for each family says how its reading goes: the last good read, and since then any
// `problem` (an error code), whether it has been `down` for a day, and whether it has been stopped.

export const FEED_NAMES = { nfe: 'NF-e', cte: 'CT-e' };

export const HEALTHY = { problem: null, message: null, failures: 0, blocks: 0, down: 0 };

export const feedsOf = (db, companyId) =>
  db
    .selectFrom('feeds')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('family', 'desc')
    .execute();

/** The family's row, which is made when it is first read. */
export async function feedOf({ db, clock, company }, family) {
  const held = (await feedsOf(db, company.id)).find(feed => feed.family === family);
  const fresh = { id: randomUUID(), companyId: company.id, family, startedAt: isoTime(clock) };
  return held ?? db.insertInto('feeds').values(fresh).returningAll().executeTakeFirstOrThrow();
}

export const changeFeed = (db, feed, fields) =>
  db.updateTable('feeds').set(fields).where('id', '=', feed.id).execute();

/** Since when the feed, while turned on, has brought nothing. */
export const silentSince = ({ startedAt, lastReadAt }) =>
  lastReadAt > startedAt ? lastReadAt : startedAt;

export const noteRead = ({ db, clock }, feed) =>
  changeFeed(db, feed, { ...HEALTHY, lastReadAt: isoTime(clock), readTo: 0 });

/** Writes down why the feed was not read. After a day of that the admins are told, once. */
export async function noteProblem(step, feed, problem, fields) {
  const { db, clock, company } = step;
  const down = clock.now() - Date.parse(silentSince(feed)) >= DAY;
  const feeds = await feedsOf(db, company.id);
  if (down && !feeds.some(each => each.down && !each.stoppedAt)) {
    // The same cause has nearly always struck the other family too, which gets no mail of its own.
    const struck = feeds.filter(each => each.problem || each.id === feed.id);
    const name = struck.map(each => FEED_NAMES[each.family]).join(' / ');
    mailAfterStep(step, 'feedDown', { name, problem });
  }
  await changeFeed(db, feed, { ...fields, problem, down: Number(down) });
}
