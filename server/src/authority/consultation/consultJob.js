import { gzipSync } from 'node:zlib';
import { isoTime } from '../../base/clock.js';
import { changeDocument } from '../../documents/records/records.js';
import { addMarks, MINUTE, SECOND } from '../jobs/pacing.js';
import { jobsAhead } from '../jobs/queue.js';
import { consultScope } from '../jobs/scopes.js';
import { familyOf } from '../sefaz/services.js';
import { linkEvents } from './declarations.js';
import { storeUnreadable } from './inbox.js';
import { requestContent } from './requests.js';
import { isVerdict, keepXml, recordFailure, recordVerdict } from './verdicts.js';

export const TRIES_BEFORE_ERROR = 3;

// More than this for one key may block every consultation for an hour (taxpayer manual, misuse rules).
const PER_KEY_PER_HOUR = 10;

// Blocks are reported at about 600 in five minutes. Bulk work leaves room for a person's tap.
const PER_MINUTE = 70;
const KEPT_FOR_TAPS = 10;

const paceOf = step => ({
  bucket: consultScope(step, step.company, 'pace'),
  allowed: step.job.priority ? PER_MINUTE : PER_MINUTE - KEPT_FOR_TAPS,
  span: MINUTE,
});

export const consultJob = {
  pacing(step) {
    const { model, accessKey } = step.document;
    const scope = (...more) => consultScope(step, step.company, familyOf(model), ...more);
    const ofKey = { bucket: scope(accessKey), allowed: PER_KEY_PER_HOUR };
    return { silence: scope(), limits: [ofKey, paceOf(step)] };
  },

  /** A long line is spread over the minutes that it will take, so that "waiting until" is true. */
  turn: async (step, opening) =>
    opening + Math.floor((await jobsAhead(step.db, step.job)) / paceOf(step).allowed) * MINUTE,

  ask: ({ sefaz, document }, identity) => sefaz.consult(identity, document.accessKey),

  async record(step, answer) {
    const { db, clock } = step;
    const { meaning, message, eventXmls, calls } = answer;
    const family = familyOf(step.document.model);
    await addMarks(step, Array(calls - 1).fill(paceOf(step)));
    let document = await changeDocument(db, step.document, { lastConsultedAt: isoTime(clock) });
    if (isVerdict(meaning)) {
      document = await recordVerdict(step, document, meaning, answer);
    } else {
      // "Too old" and "only the contingency notice so far" leave the known status as it was.
      await changeDocument(db, document, {
        status: meaning === 'refused' ? 'error' : (document.verdict ?? 'pending'),
        authorityCode: 'authority_refused',
        authorityMessage: message,
      });
    }
    // A CT-e's events go to the authorizer that has just answered. An NF-e's wait for the national one.
    if (meaning === 'authorized' && family === 'cte') document = await linkEvents(db, document);
    for (const bytes of eventXmls.map(xml => Buffer.from(xml))) {
      if (!(await keepXml(step, bytes, answer)))
        await storeUnreadable(step, family, { bytes: gzipSync(bytes) });
    }
    if (meaning === 'authorized') await requestContent(step, document);
  },

  async unanswered(step, { message }) {
    const { clock, job, document } = step;
    if (job.tries < TRIES_BEFORE_ERROR) return { at: clock.now() + job.tries * SECOND };
    await recordFailure(step, document, 'authority_unreachable', message);
    return undefined;
  },

  async uncertified(step, code, message) {
    await recordFailure(step, step.document, code, message);
  },
};
