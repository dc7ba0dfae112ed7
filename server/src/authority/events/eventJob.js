import { errorMessage, EVENT_CODES, EVENT_KINDS } from '#core';
import { TRIES_BEFORE_ERROR } from '../consultation/consultJob.js';
import { requestContent } from '../consultation/requests.js';
import { keepXml, recordFailure } from '../consultation/verdicts.js';
import { changeDocument } from '../../documents/records/records.js';
import { anHourOn, HOUR, MINUTE, SECOND } from '../jobs/pacing.js';
import { eventScope } from './requests.js';

// An event that got no answer may be registered all the same, so it is sent until one comes: about
// a day. Its sequence number never changes, which makes a repeat a duplicate and not a second act.
const RETRY_DELAYS = [SECOND, 2 * SECOND, MINUTE, 10 * MINUTE, ...Array(24).fill(HOUR)];

async function changeEvent({ db, job, document }, fields, documentFields) {
  const event = await db
    .updateTable('events')
    .set(fields)
    .where('id', '=', job.subject)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { event, document: await changeDocument(db, document, documentFields?.(event)) };
}

async function reject(step, authorityCode, message) {
  const authorityMessage = message ?? errorMessage(authorityCode);
  await changeEvent(step, { state: 'rejected', authorityCode, authorityMessage });
}

/** An imported XML may have told of this very event, which the timeline shows once. Its file stays. */
const dropImportedTwin = (db, { documentId, code, sequence, state }) =>
  db
    .deleteFrom('events')
    .where(eb => eb.and({ documentId, code, sequence, state, origin: 'imported' }))
    .execute();

/** Awareness never takes the place of a conclusive manifestation. */
const effectOn = (document, { code }) =>
  code === EVENT_CODES.aware && document.manifestation !== 'none'
    ? {}
    : EVENT_KINDS.get(code).effect;

export const eventJob = {
  pacing: step => ({ silence: eventScope(step, step.company, step.document) }),

  prepare: async step => (await changeEvent(step, { state: 'sending' })).event,

  ask: ({ sefaz, clock, company, document }, identity, event) =>
    sefaz.register(identity, {
      ...event,
      cnpj: company.cnpj,
      accessKey: document.accessKey,
      now: clock.now(),
    }),

  async record(step, { meaning, message, protocol, eventXml }) {
    const { db, document: before } = step;
    if (before.authorityCode === 'authority_unreachable' && step.job.tries > TRIES_BEFORE_ERROR) {
      const status = before.verdict ?? 'pending';
      await changeDocument(db, before, { status, authorityCode: null, authorityMessage: null });
    }
    if (meaning === 'refused') return reject(step, 'authority_refused', message);

    const accepted = { state: 'accepted', authorityMessage: message, protocol };
    const { event, document } = await changeEvent(step, accepted, row => effectOn(before, row));
    await dropImportedTwin(db, event);
    if (eventXml) await keepXml(step, Buffer.from(eventXml));
    return requestContent(step, document);
  },

  async blocked(step) {
    const tries = step.job.tries - 1;
    if (!tries) await changeEvent(step, { state: 'queued' });
    return { at: anHourOn(step.clock), tries };
  },

  async unanswered(step, message) {
    const { clock, job, document } = step;
    if (job.tries === TRIES_BEFORE_ERROR) {
      await recordFailure(step, document, 'authority_unreachable', message);
    }
    const delay = RETRY_DELAYS[job.tries - 1];
    return delay ? { at: clock.now() + delay } : reject(step, 'authority_unreachable', message);
  },

  giveUp: reject,
};
