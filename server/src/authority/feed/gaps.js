import { randomUUID } from 'node:crypto';
import { isoTime } from '../../base/clock.js';
import { SINGLE_QUERIES, singleQueryPacing } from '../consultation/fetchJob.js';
import { awaitCertificate } from '../jobs/exchange.js';
import { anHourOn, DAY, MINUTE } from '../jobs/pacing.js';
import { enqueue } from '../jobs/queue.js';
import { distributionScope } from '../jobs/scopes.js';
import { acceptItems } from './filing.js';

// A gap is a run of item numbers (NSU) that the feed passed without giving them to us. It is fetched
// one number at a time, newest first, since a long one may reach back past what is still served.

const SERVED_FOR = 90 * DAY;

/** Items expire in order, so after this many in a row that are gone, the older ones are gone too. */
const EMPTIES_BEFORE_EXPIRED = 10;

const HOURLY_TRIES = 3;

const addGap = (db, gap) =>
  db
    .insertInto('feedGaps')
    .values({ ...gap, id: randomUUID() })
    .execute();

const changeGap = (db, gap, fields) =>
  db.updateTable('feedGaps').set(fields).where('id', '=', gap.id).execute();

export async function openGap(step, family, fromNsu, toNsu) {
  const { db, clock, company } = step;
  const companyId = company.id;
  await addGap(db, { companyId, family, fromNsu, toNsu, foundAt: isoTime(clock) });
  const lane = distributionScope(step, company, family);
  await enqueue(step, { kind: 'gap', companyId, subject: family, lane });
}

const isOpenOf =
  ({ companyId, subject: family }) =>
  eb =>
    eb.and({ companyId, family }).and('expiredAt', 'is', null);

/** A number that the authority refuses waits behind all the others. */
const nextGap = ({ db, job }) =>
  db
    .selectFrom('feedGaps')
    .selectAll()
    .where(isOpenOf(job))
    .orderBy('refusals')
    .orderBy('toNsu', 'desc')
    .executeTakeFirst();

/** Takes the last number off the gap. */
const shorten = (db, gap, fields) =>
  gap.fromNsu === gap.toNsu
    ? db.deleteFrom('feedGaps').where('id', '=', gap.id).execute()
    : changeGap(db, gap, { toNsu: gap.toNsu - 1, ...fields });

async function setAside({ db, clock }, gap, message) {
  await shorten(db, gap);
  const refusals = gap.refusals + 1;
  await addGap(db, { ...gap, fromNsu: gap.toNsu, refusals, message });
  return { at: refusals < HOURLY_TRIES ? anHourOn(clock) : clock.now() + DAY, tries: 0 };
}

export const gapJob = {
  async isNeeded(step) {
    const { db, clock, job } = step;
    await db
      .updateTable('feedGaps')
      .set({ expiredAt: isoTime(clock) })
      .where(isOpenOf(job))
      .where('foundAt', '<', isoTime(clock, -SERVED_FOR))
      .execute();
    return Boolean(await nextGap(step));
  },

  pacing: step => singleQueryPacing(step, step.job.subject, SINGLE_QUERIES.gap),

  prepare: nextGap,

  ask: ({ sefaz, company, prepared: gap }, identity) =>
    sefaz.distribute(identity, gap.family, company, { nsu: gap.toNsu }),

  async record(step, { meaning, message, items }) {
    const { db, clock, prepared: gap } = step;
    if (meaning !== 'empty' && !items.length) return setAside(step, gap, message);
    await acceptItems(step, gap.family, items);
    const empties = items.length ? 0 : gap.empties + 1;
    const expiredAt = empties >= EMPTIES_BEFORE_EXPIRED ? isoTime(clock) : null;
    await shorten(db, gap, { empties, expiredAt });
    return { at: clock.now(), tries: 0 };
  },

  unanswered: ({ clock, job }) => ({
    at: job.tries < HOURLY_TRIES ? clock.now() + 5 * MINUTE : anHourOn(clock),
  }),

  uncertified: awaitCertificate,
};
