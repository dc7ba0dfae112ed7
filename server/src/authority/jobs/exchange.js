import { brasiliaDay, checkCertificate } from '#core';
import { isoTime } from '../../base/clock.js';
import { certificateOf, identityOf } from '../certificates/store.js';
import { showProgress } from './answers.js';
import { addMarks, anHourOn, HOUR, nextOpening, removeMarks, silenceIn } from './pacing.js';
import { changeJob } from './queue.js';
import { conclude, inStep } from './step.js';

// Most jobs are one exchange with the authority: a transaction that books the call, the call, and a
// transaction that records the answer. Its kind supplies the particulars, each given a `step`:
//
//   pacing      `{ silence, limits }`: the bucket that a block closes, and the limits to count against
//   isNeeded    optional; false drops the job
//   turn        optional; when to come back, given the time at which its pacing next has room
//   prepare     optional; runs as the call is booked, and gives `step.prepared` to all that follows
//   ask         makes the call
//   record      writes down an answer
//   blocked     optional; the authority has demanded an hour's silence
//   unanswered  no answer came, `job.tries` times so far
//   uncertified the certificate is of no use
//
// The last four give `{ at, tries }` to have the job run again; otherwise it is done.

/** A firewall's 403 looks just like a refused certificate, but seldom comes this often in a row. */
const REFUSALS_TO_BELIEVE = 3;

/** A new certificate ends this wait at once. It is not shown as a time, since none is known. */
export const awaitCertificate = ({ clock }) => ({ at: clock.now() + 6 * HOUR, resting: 0 });

async function book(kind, step) {
  const { db, clock, company, job } = step;
  if ((await kind.isNeeded?.(step)) === false) return conclude(step);
  const certificate = await certificateOf(db, company.id);
  const { ok, code } = checkCertificate({ certificate }, brasiliaDay(clock.now()));
  if (!ok) {
    const problem = code === 'certificate_expired' ? 'certificate_lapsed' : code;
    return conclude(step, await kind.uncertified(step, problem, null));
  }

  const { silence, limits = [] } = kind.pacing(step);
  const opening = await nextOpening(step, [silenceIn(silence), ...limits]);
  if (opening) return conclude(step, { at: (await kind.turn?.(step, opening)) ?? opening });

  // Counted before the call, since a process that dies during it has made it all the same.
  const marks = await addMarks(step, limits);
  await changeJob(db, job, { tries: job.tries + 1, resting: 0 });
  if (job.resting && job.documentId) await showProgress(db, job.documentId);
  return { step, certificate, silence, marks, prepared: await kind.prepare?.(step) };
}

/** Anyone can make a certificate that names a CNPJ. Its calls must not use up the owner's allowance. */
async function noteAcceptance({ db, clock, marks }, certificate, isAccepted) {
  if (!isAccepted) await removeMarks(db, marks);
  if (isAccepted === Boolean(certificate.acceptedAt)) return;
  await db
    .updateTable('certificates')
    .set({ acceptedAt: isAccepted ? isoTime(clock) : null })
    .where('id', '=', certificate.id)
    .execute();
}

async function settle(kind, step, { certificate, silence }, answer) {
  const { db, clock, job } = step;
  const { meaning, message, cStat, failure } = answer;
  const refusals = failure === 'certificate' ? job.refusals + 1 : 0;
  if (refusals !== job.refusals) await changeJob(db, job, { refusals });
  const isRefused = meaning === 'certificate_refused' || refusals >= REFUSALS_TO_BELIEVE;
  await noteAcceptance(step, certificate, !isRefused && Boolean(cStat || certificate.acceptedAt));

  if (isRefused) return kind.uncertified(step, 'certificate_refused', message);
  if (meaning === 'unreachable') return kind.unanswered(step, answer);
  if (meaning !== 'blocked') return kind.record(step, answer);
  await addMarks(step, [silenceIn(silence)]);
  return kind.blocked ? kind.blocked(step, answer) : { at: anHourOn(clock), tries: job.tries - 1 };
}

/** Makes a job's `run(services, job)` from its kind. */
export const exchange = kind => async (services, job) => {
  const booked = await inStep(services, job, step => book(kind, step));
  if (!booked) return;
  const { certificate, marks, prepared } = booked;
  const identity = identityOf(services.vault, certificate);
  const answer = await kind.ask({ ...booked.step, db: null, prepared }, identity);
  await inStep(services, job, async step =>
    conclude(step, await settle(kind, { ...step, marks, prepared }, booked, answer)),
  );
};
