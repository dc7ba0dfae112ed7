import { setTimeout as delay } from 'node:timers/promises';
import { outageOf } from '../../base/db/outage.js';
import { documentById, showProgress } from './answers.js';
import { SECOND } from './pacing.js';
import { finishJob, LEASE_MS, postponeJob, underLease } from './queue.js';

/** An answer in hand may not be served again, so it waits for a database that has dropped. */
async function despiteOutage({ jobs: { stopping } }, work) {
  const end = performance.now() + LEASE_MS;
  for (;;) {
    try {
      return await work();
    } catch (error) {
      if (!outageOf(error) || performance.now() > end) throw error;
      await delay(SECOND, undefined, { signal: stopping });
    }
  }
}

/**
 * One transaction of a job, skipped if the job is no longer ours. Its `step` is the services, the
 * rows that it is about, and `afterCommit`, a list of tasks that are then given the services.
 */
export async function inStep(services, job, work) {
  let afterCommit;
  const result = await despiteOutage(services, () => {
    afterCommit = [];
    return underLease(services.db, job, async held => {
      if (held.company.erasedAt) return void (await finishJob(held.db, job));
      const document = job.documentId && (await documentById(held.db, job.documentId));
      return work({ ...services, ...held, document, afterCommit });
    });
  });
  for (const task of afterCommit) task(services);
  return result;
}

/** Ends the job, or with `again`, `{ at, ...columns }`, has it run again. */
export async function conclude(step, again) {
  const { db, job } = step;
  const { at, ...columns } = again ?? {};
  await (at ? postponeJob(step, job, at, columns) : finishJob(db, job));
  if (job.documentId) await showProgress(db, job.documentId);
}
