import { isVoid } from '#core';
import { changeDocument, findDocument } from '../../documents/records/records.js';
import { awaitCertificate } from '../jobs/exchange.js';
import { DAY, HOUR, MINUTE, SECOND } from '../jobs/pacing.js';
import { jobsAhead } from '../jobs/queue.js';
import { distributionScope } from '../jobs/scopes.js';
import { openItem } from '../sefaz/items.js';
import { storeUnreadable } from './inbox.js';
import { consultNext, lacksContent } from './requests.js';
import { receiveItem, recordVerdict } from './verdicts.js';

/** Of the 20 single queries an hour (NT 2014.002), each kind of work leaves some to the one before. */
export const SINGLE_QUERIES = { tap: 20, bulk: 16, gap: 12 };

// The XML follows a manifestation "after a while", and each look for it is one of the 20. The last
// comes about when the authority stops serving it.
const RETRY_DELAYS = [
  30 * SECOND,
  5 * MINUTE,
  HOUR,
  6 * HOUR,
  DAY,
  DAY,
  ...Array(12).fill(7 * DAY),
];

const allowanceOf = job => SINGLE_QUERIES[job.priority ? 'tap' : 'bulk'];

export const singleQueryPacing = (step, family, allowed) => ({
  silence: distributionScope(step, step.company, family),
  limits: [{ bucket: distributionScope(step, step.company, family, 'single'), allowed }],
});

function tryLater({ clock, job }) {
  const delay = RETRY_DELAYS[job.tries - 1];
  return delay && { at: clock.now() + delay };
}

/** What a refusal tells about the document. */
const FACTS = {
  not_a_party: { notAParty: true },
  too_old: { notServed: 'too_old' },
  own_issue: { notServed: 'own_issue' },
};

/** Fetches an NF-e's summary by its key, or its whole XML once that has been released. */
export const fetchJob = {
  isNeeded: ({ db, document }) => lacksContent(db, document),

  pacing: step => singleQueryPacing(step, 'nfe', allowanceOf(step.job)),

  /** A long line is spread over the hours that it will take, so that "waiting until" is true. */
  async turn({ db, job }, opening) {
    const rounds = Math.floor((await jobsAhead(db, job)) / allowanceOf(job));
    return opening + rounds * (HOUR + 2 * MINUTE);
  },

  ask: ({ sefaz, company, document: { accessKey } }, identity) =>
    sefaz.distribute(identity, 'nfe', company, { accessKey }),

  async record(step, { meaning, message, items }) {
    const { db, company, document } = step;
    if (FACTS[meaning]) await changeDocument(db, document, FACTS[meaning]);
    if (isVoid(meaning)) {
      await recordVerdict(step, document, meaning, { message });
      // Only a consultation carries the cancellation's own file.
      await consultNext(step, document);
    }
    for (const item of items) {
      const isFiled = await receiveItem(step, openItem('nfe', item.bytes));
      if (!isFiled) await storeUnreadable(step, 'nfe', item);
    }
    // The state may not have passed the NF-e on to the national service yet, or that the XML to us.
    const now = await findDocument(db, company.id, document.accessKey);
    return (await lacksContent(db, now)) ? tryLater(step) : undefined;
  },

  // The status stands: only the content is missing.
  unanswered: tryLater,
  uncertified: awaitCertificate,
};
