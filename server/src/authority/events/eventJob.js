import { TRIES_BEFORE_ERROR } from '../consultation/consultJob.js';
import { clearFailure, recordFailure } from '../consultation/verdicts.js';
import { awaitCertificate } from '../jobs/exchange.js';
import { anHourOn, DAY, HOUR, MINUTE, SECOND } from '../jobs/pacing.js';
import { withdrawEvent } from '../jobs/cancel.js';
import { changeEvent, isFinal, recordOutcome, reject } from './outcomes.js';
import { eventLane } from './requests.js';

// An event's sequence number never changes, which makes a repeat a duplicate and not a second act.
// One that never got through is given up after about a day. One that may have is `inDoubt`, and is
// sent until the authority says how it stands.
const RETRY_DELAYS = [SECOND, 2 * SECOND, MINUTE, 10 * MINUTE, ...Array(24).fill(HOUR)];

const eventOf = ({ db, job }) =>
  db.selectFrom('events').selectAll().where('id', '=', job.subject).executeTakeFirstOrThrow();

const keepInDoubt = (step, authorityMessage = null) =>
  changeEvent(step, {
    state: 'sending',
    inDoubt: 1,
    authorityCode: 'event_outcome_unknown',
    authorityMessage,
  });

const keepQueued = step => changeEvent(step, { state: 'queued', inDoubt: 0 });

const nextTry = ({ clock, job }) => ({ at: clock.now() + (RETRY_DELAYS[job.tries - 1] ?? DAY) });

export const eventJob = {
  /** An order that has been lifted sends no more. */
  async isNeeded(step) {
    if (step.company.awareAutomatically) return true;
    const event = await eventOf(step);
    if (event.origin !== 'standing_order' || event.inDoubt) return true;
    await withdrawEvent(step.db, step.document, event.id);
    return false;
  },

  pacing: step => ({ silence: eventLane(step, step.company, step.document) }),

  /** Gives the event as it was. The doubt is written first, since the process may die in the call. */
  async prepare(step) {
    const event = await eventOf(step);
    await changeEvent(step, { state: 'sending', inDoubt: 1 });
    return event;
  },

  ask: ({ sefaz, clock, company, document, prepared: event }, identity) =>
    sefaz.register(identity, {
      ...event,
      cnpj: company.cnpj,
      accessKey: document.accessKey,
      now: clock.now(),
    }),

  async record(step, answer) {
    const { job, prepared: event } = step;
    const wasShownAsError =
      job.tries > TRIES_BEFORE_ERROR && step.document.authorityCode === 'authority_unreachable';
    const document = wasShownAsError ? await clearFailure(step.db, step.document) : step.document;
    if (isFinal(answer) || !event.inDoubt) {
      return void (await recordOutcome({ ...step, document }, event, answer));
    }
    await keepInDoubt(step, answer.message);
    return nextTry(step);
  },

  async blocked(step) {
    await (step.prepared.inDoubt ? keepInDoubt : keepQueued)(step);
    return { at: anHourOn(step.clock), tries: step.job.tries - 1 };
  },

  async unanswered(step, { message, mayHaveArrived }) {
    const { job, document, prepared: event } = step;
    if (job.tries === TRIES_BEFORE_ERROR) {
      await recordFailure(step, document, 'authority_unreachable', message);
    }
    if (event.inDoubt || mayHaveArrived) await keepInDoubt(step, message);
    else if (job.tries <= RETRY_DELAYS.length) await keepQueued(step);
    else return void (await reject(step, 'authority_unreachable', message));
    return nextTry(step);
  },

  async uncertified(step, code, message) {
    const { inDoubt } = step.prepared ?? (await eventOf(step));
    if (!inDoubt) return void (await reject(step, code, message));
    await keepInDoubt(step, message);
    return awaitCertificate(step);
  },
};
