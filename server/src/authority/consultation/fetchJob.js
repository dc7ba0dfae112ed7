import { isVoid } from '#core';
import { changeDocument, findDocument } from '../../documents/records/records.js';
import { HOUR, MINUTE, SECOND } from '../jobs/pacing.js';
import { jobsAhead } from '../jobs/queue.js';
import { distributionScope, isXmlReleased, lacksContent } from './requests.js';
import { receiveItem, recordVerdict } from './verdicts.js';

// NT 2014.002. A few of the 20 are left for the documents that users open while a backlog drains.
const PER_HOUR = 20;
const KEPT_FOR_USERS = 4;

// The XML follows a manifestation "after a while", and each look for it is one of the 20.
const RETRY_DELAYS = [30 * SECOND, 5 * MINUTE, HOUR, 6 * HOUR, 24 * HOUR];

const allowanceOf = job => (job.priority ? PER_HOUR : PER_HOUR - KEPT_FOR_USERS);

export const singleQueryPacing = (step, family) => ({
  silence: distributionScope(step, step.company, family),
  limit: {
    bucket: distributionScope(step, step.company, family, 'single'),
    perHour: allowanceOf(step.job),
  },
});

export function tryLater({ clock, job }) {
  const delay = RETRY_DELAYS[job.tries - 1];
  return delay && { at: clock.now() + delay };
}

/** Fetches an NF-e's summary by its key, or its whole XML once that has been released. */
export const fetchJob = {
  isNeeded: ({ db, document }) => lacksContent(db, document),

  pacing: step => singleQueryPacing(step, 'nfe'),

  /** A long line is spread over the hours that it will take, so that "waiting until" is true. */
  async turn({ db, job }, opening) {
    const rounds = Math.floor((await jobsAhead(db, job)) / allowanceOf(job));
    return opening + rounds * (HOUR + 2 * MINUTE);
  },

  ask: ({ sefaz, company, document: { accessKey } }, identity) =>
    sefaz.distribute(identity, 'nfe', company, { accessKey }),

  async record(step, { meaning, message, items }) {
    const { db, company, document } = step;
    if (meaning === 'not_a_party') await changeDocument(db, document, { notAParty: true });
    if (isVoid(meaning)) await recordVerdict(step, document, meaning, { message });
    for (const item of items) await receiveItem(step, item);

    // "Empty" means that the state has not yet passed the NF-e on to the national service.
    if (meaning === 'empty') return tryLater(step);
    const now = await findDocument(db, company.id, document.accessKey);
    const isXmlLate = meaning === 'found' && isXmlReleased(now) && (await lacksContent(db, now));
    return isXmlLate ? tryLater(step) : undefined;
  },

  // The status stands: only the content is missing, and the next Consult asks for it again.
  unanswered: tryLater,
  giveUp: () => undefined,
};
