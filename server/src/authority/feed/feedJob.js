import { singleQueryPacing, tryLater } from '../consultation/fetchJob.js';
import { distributionScope } from '../consultation/requests.js';
import { receiveItem } from '../consultation/verdicts.js';
import { anHourOn, removeMark } from '../jobs/pacing.js';
import { enqueue } from '../jobs/queue.js';
import { isHeldElsewhere, readCursor, saveCursor, suspendFeed } from './subscription.js';

const LOT_SIZE = 50;

/** Queues a query by number for each item of a lot whose reply never reached us. */
async function recoverLot(step, family, from, to) {
  const { job } = step;
  for (let nsu = from + 1; nsu <= to; nsu++) {
    const { companyId, lane } = job;
    await enqueue(step, { kind: 'gap', companyId, lane, subject: `${family}/${nsu}` });
  }
}

/** Reads one family's feed, a lot at a time, and rests an hour at its end (NT 2014.002, 2015.002). */
export const feedJob = {
  async isNeeded(step) {
    const { db, company } = step;
    if (!company.receiveAutomatically) return false;
    if (!(await isHeldElsewhere(db, company))) return true;
    await suspendFeed(step, 'feed_held_elsewhere');
    return false;
  },

  // Every call books the hour's rest, in case its reply is lost. A lot with more to come lifts it.
  pacing: step => ({
    silence: distributionScope(step, step.company, step.job.subject),
    limit: { bucket: distributionScope(step, step.company, step.job.subject, 'rest'), perHour: 1 },
  }),

  prepare: step => readCursor(step, step.job.subject),

  ask: ({ sefaz, company, job }, identity, afterNsu) =>
    sefaz.distribute(identity, job.subject, company, { afterNsu }),

  async record(step, { meaning, items, lastNsu, highestNsu }) {
    const { db, clock, job, mark } = step;
    if (meaning === 'past_the_end') await saveCursor(step, job.subject, 0);
    if (meaning !== 'found' && meaning !== 'empty') return suspendFeed(step, 'feed_refused');

    for (const item of items) await receiveItem(step, item);
    if (lastNsu) await saveCursor(step, job.subject, lastNsu);
    if (meaning === 'empty' || lastNsu >= highestNsu) return { at: anHourOn(clock), tries: 0 };
    await removeMark(db, mark);
    return { at: clock.now(), tries: 0 };
  },

  /** We kept the rest, so the authority has moved on without us, and its reply says to where. */
  async blocked(step, { lastNsu }) {
    const { clock, job } = step;
    const cursor = await readCursor(step, job.subject);
    if (lastNsu > cursor) await saveCursor(step, job.subject, lastNsu);
    const isOurLostLot = job.tries > 1 && lastNsu > cursor && lastNsu - cursor <= LOT_SIZE;
    if (!isOurLostLot) return suspendFeed(step, 'feed_read_elsewhere');
    await recoverLot(step, job.subject, cursor, lastNsu);
    return { at: anHourOn(clock), tries: 0 };
  },

  unanswered: ({ clock }) => ({ at: anHourOn(clock) }),

  giveUp: suspendFeed,
};

const gapOf = ({ subject }) => {
  const [family, nsu] = subject.split('/');
  return { family, nsu: Number(nsu) };
};

export const gapJob = {
  pacing: step => singleQueryPacing(step, gapOf(step.job).family),

  ask({ sefaz, company, job }, identity) {
    const { family, nsu } = gapOf(job);
    return sefaz.distribute(identity, family, company, { nsu });
  },

  async record(step, { items }) {
    for (const item of items) await receiveItem(step, item);
  },

  unanswered: tryLater,
  giveUp: () => undefined,
};
