import { brasiliaDay, checkCertificate } from '#core';
import { certificateOf, identityOf } from '../certificates/store.js';
import { isoTime } from '../../base/clock.js';
import { documentById, showProgress } from './answers.js';
import { addMark, anHourOn, nextOpening, removeMark } from './pacing.js';
import { changeJob, finishJob, postponeJob, underLease } from './queue.js';

// Every job is one exchange with the authority: a transaction that books the call, the call, and a
// transaction that records the answer. Its kind supplies the particulars, each given a `step`:
//
//   pacing      `{ silence, limit }`: the bucket that a block closes, and the limit to count against
//   isNeeded    optional; false drops the job
//   turn        optional; when to come back, given the time at which its pacing next has room
//   prepare     optional; runs as the call is booked, and gives what `ask` needs
//   ask         makes the call
//   record      writes down an answer
//   blocked     optional; the authority has demanded an hour's silence
//   unanswered  no answer came, `job.tries` times so far
//   giveUp      the certificate is of no use
//
// The last four give `{ at, tries }` to have the job run again; otherwise it is done.

async function conclude(step, again) {
  const { db, job } = step;
  if (again) await postponeJob(step, job, again.at, { tries: again.tries ?? job.tries });
  else await finishJob(db, job);
  if (job.documentId) await showProgress(db, job.documentId);
}

async function book(kind, step) {
  const { db, clock, company, job } = step;
  if ((await kind.isNeeded?.(step)) === false) return conclude(step);
  const certificate = await certificateOf(db, company.id);
  const { ok, code } = checkCertificate({ certificate }, brasiliaDay(clock.now()));
  if (!ok) {
    const problem = code === 'certificate_expired' ? 'certificate_lapsed' : code;
    return conclude(step, await kind.giveUp(step, problem, null));
  }

  const { silence, limit } = kind.pacing(step);
  const opening = await nextOpening(step, [{ bucket: silence, perHour: 1 }, limit ?? []].flat());
  if (opening) return conclude(step, { at: (await kind.turn?.(step, opening)) ?? opening });

  // Counted before the call, since a process that dies during it has made it all the same.
  const mark = limit && (await addMark(step, limit.bucket));
  await changeJob(db, job, { tries: job.tries + 1, resting: 0 });
  if (job.resting && job.documentId) await showProgress(db, job.documentId);
  return { step, certificate, silence, mark, prepared: await kind.prepare?.(step) };
}

async function settle(kind, step, { certificate, silence, mark }, answer) {
  const { db, clock, job } = step;
  const { meaning, message } = answer;
  const isAccepted = meaning !== 'certificate_refused' && (answer.cStat || certificate.acceptedAt);
  // Anyone can make a certificate that names a CNPJ. Its calls must not use up the owner's allowance.
  if (mark && !isAccepted) await removeMark(db, mark);
  if (Boolean(isAccepted) !== Boolean(certificate.acceptedAt)) {
    const acceptedAt = isAccepted ? isoTime(clock) : null;
    await db
      .updateTable('certificates')
      .set({ acceptedAt })
      .where('id', '=', certificate.id)
      .execute();
  }

  if (meaning === 'certificate_refused') return kind.giveUp(step, meaning, message);
  if (meaning === 'unreachable') return kind.unanswered(step, message);
  if (meaning !== 'blocked') return kind.record({ ...step, mark }, answer);
  await addMark(step, silence);
  return kind.blocked ? kind.blocked(step, answer) : { at: anHourOn(clock), tries: job.tries - 1 };
}

/** One transaction of a job. Its `step` is the services, the rows it is about, and `afterCommit`. */
async function inStep(services, job, work) {
  const afterCommit = [];
  const result = await underLease(services.db, job, async held => {
    const document = job.documentId && (await documentById(held.db, job.documentId));
    return work({ ...services, ...held, document, afterCommit });
  });
  for (const task of afterCommit) task();
  return result;
}

export async function exchange(services, kind, job) {
  const booked = await inStep(services, job, step => book(kind, step));
  if (!booked) return;
  const identity = identityOf(services.vault, booked.certificate);
  const answer = await kind.ask({ ...booked.step, db: null }, identity, booked.prepared);
  await inStep(services, job, async step =>
    conclude(step, await settle(kind, step, booked, answer)),
  );
}
