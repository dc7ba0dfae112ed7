import { anHourOn, HOUR, removeMarks, SECOND } from '../jobs/pacing.js';
import { distributionScope } from '../jobs/scopes.js';
import { FAMILIES } from '../sefaz/services.js';
import { acceptItems } from './filing.js';
import { openGap } from './gaps.js';
import { feedOf, noteProblem, noteRead, silentSince } from './health.js';
import { isHeldElsewhere, readCursor, saveCursor, suspendFeed } from './subscription.js';

const LOT_SIZE = 50;
const BETWEEN_LOTS = 2 * SECOND;

/**
 * The hours of rest after each block in a row. Every block also shuts out the other reader, so the
 * rests grow, and the block after the last stops this family.
 */
const RESTS = [1, 1, 2, 4, 8];

/** Longer than a rest and one block after it. */
const LONGEST_USUAL_WAIT = 3 * HOUR;

const ownFeed = step => feedOf(step, step.job.subject);

async function fail(step, problem, message, fields) {
  const feed = await ownFeed(step);
  await noteProblem(step, feed, problem, { message, failures: feed.failures + 1, ...fields });
  return { at: anHourOn(step.clock) };
}

/** Our place lies beyond the authority's last item. What we have read is no gap, if it is back. */
async function startOver(step, { message, highestNsu }) {
  const { readTo } = await ownFeed(step);
  await saveCursor(step, step.job.subject, highestNsu);
  return fail(step, 'feed_refused', message, { readTo: Math.max(readTo, step.prepared) });
}

/** Reads one family's feed, a lot at a time, and rests an hour at its end (NT 2014.002, 2015.002). */
export const feedJob = {
  async isNeeded(step) {
    const { db, company } = step;
    if (!company.receiveAutomatically || (await ownFeed(step)).stoppedAt) return false;
    if (!(await isHeldElsewhere(db, company))) return true;
    await suspendFeed(step, FAMILIES, 'feed_held_elsewhere');
    return false;
  },

  // Every call books the hour's rest, in case its reply is lost. A lot with more to come lifts it.
  pacing: step => ({
    silence: distributionScope(step, step.company, step.job.subject),
    limits: [
      { bucket: distributionScope(step, step.company, step.job.subject, 'rest'), allowed: 1 },
    ],
  }),

  /** Blocks that single queries meet can keep the feed from ever having its turn. */
  async turn(step, opening) {
    const feed = await ownFeed(step);
    if (opening - Date.parse(silentSince(feed)) > LONGEST_USUAL_WAIT) {
      await noteProblem(step, feed, feed.problem ?? 'feed_blocked');
    }
    return opening;
  },

  prepare: step => readCursor(step, step.job.subject),

  ask: ({ sefaz, company, job, prepared: afterNsu }, identity) =>
    sefaz.distribute(identity, job.subject, company, { afterNsu }),

  async record(step, answer) {
    const { db, clock, job, marks, prepared: cursor } = step;
    const { meaning, message, items, lastNsu, highestNsu } = answer;
    if (meaning === 'past_the_end') return { ...(await startOver(step, answer)), tries: 0 };
    if (meaning !== 'found' && meaning !== 'empty') {
      return { ...(await fail(step, 'feed_refused', message)), tries: 0 };
    }
    await acceptItems(step, job.subject, items);
    if (lastNsu && lastNsu !== cursor) await saveCursor(step, job.subject, lastNsu);
    await noteRead(step, await ownFeed(step));
    const hasMore = meaning === 'found' && lastNsu > cursor && lastNsu < highestNsu;
    if (hasMore) await removeMarks(db, marks);
    return { at: hasMore ? clock.now() + BETWEEN_LOTS : anHourOn(clock), tries: 0 };
  },

  /** We kept the rest, so the authority has moved on without us, and its reply says to where. */
  async blocked(step, { message, lastNsu }) {
    const { clock, job, prepared: cursor } = step;
    const feed = await ownFeed(step);
    const readTo = lastNsu >= feed.readTo ? Math.max(cursor, feed.readTo) : cursor;
    if (lastNsu) await saveCursor(step, job.subject, lastNsu);
    if (lastNsu > readTo) await openGap(step, job.subject, readTo + 1, lastNsu);

    const isOurOwnDoing =
      feed.readTo > 0 || (job.tries > 1 && lastNsu > cursor && lastNsu - cursor <= LOT_SIZE);
    const blocks = feed.blocks + (isOurOwnDoing ? 0 : 1);
    const problem = isOurOwnDoing ? 'feed_blocked' : 'feed_read_elsewhere';
    if (blocks > RESTS.length) return void (await suspendFeed(step, [job.subject], problem));
    await fail(step, problem, message, { blocks, readTo: lastNsu ? 0 : feed.readTo });
    return { at: anHourOn(clock) + ((RESTS[blocks - 1] ?? 1) - 1) * HOUR, tries: 0 };
  },

  unanswered: (step, { message }) => fail(step, 'feed_unanswered', message),

  uncertified: (step, code, message) =>
    fail(step, code === 'certificate_lapsed' ? 'feed_certificate_expired' : code, message),
};
