import { isoTime } from '../../base/clock.js';
import { changeDocument } from '../../documents/records/records.js';
import { SECOND } from '../jobs/pacing.js';
import { consultScope, requestContent } from './requests.js';
import { isVerdict, keepXml, recordFailure, recordVerdict } from './verdicts.js';

export const TRIES_BEFORE_ERROR = 3;

// More than this for one key may block every consultation for an hour (taxpayer manual, misuse rules).
const PER_KEY_PER_HOUR = 10;

export const consultJob = {
  pacing: step => ({
    silence: consultScope(step, step.company, step.document),
    limit: {
      bucket: consultScope(step, step.company, step.document, step.document.accessKey),
      perHour: PER_KEY_PER_HOUR,
    },
  }),

  ask: ({ sefaz, document }, identity) => sefaz.consult(identity, document.accessKey),

  async record(step, answer) {
    const { db, clock } = step;
    const { meaning, message, eventXmls } = answer;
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
    for (const xml of eventXmls) await keepXml(step, Buffer.from(xml), answer);
    if (meaning === 'authorized') await requestContent(step, document);
  },

  async unanswered(step, message) {
    const { clock, job, document } = step;
    if (job.tries < TRIES_BEFORE_ERROR) return { at: clock.now() + job.tries * SECOND };
    await recordFailure(step, document, 'authority_unreachable', message);
    return undefined;
  },

  async giveUp(step, code, message) {
    await recordFailure(step, step.document, code, message);
  },
};
