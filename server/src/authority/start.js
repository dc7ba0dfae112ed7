import { createPfxReader } from './certificates/readUpload.js';
import { consultJob } from './consultation/consultJob.js';
import { fetchJob } from './consultation/fetchJob.js';
import { eventJob } from './events/eventJob.js';
import { catchUpOnAwareness } from './events/standingOrder.js';
import { feedJob } from './feed/feedJob.js';
import { fileItems, retryUnreadable } from './feed/filing.js';
import { gapJob } from './feed/gaps.js';
import { ANSWER_WAIT_MS } from './jobs/answers.js';
import { exchange } from './jobs/exchange.js';
import { sweepMarks } from './jobs/pacing.js';
import { createRunner } from './jobs/runner.js';
import { warnOfExpiries } from './notices/expiry.js';
import { authorityOf, createSefazClient } from './sefaz/client.js';

const JOBS = {
  consult: exchange(consultJob),
  fetch: exchange(fetchJob),
  event: exchange(eventJob),
  feed: exchange(feedJob),
  gap: exchange(gapJob),
  filing: fileItems,
  awareness: catchUpOnAwareness,
};
const SHUTDOWN_GRACE_MS = 3000;

/**
 * Adds to `services` all that talks to the authority, and to `closers` what ends it. Jobs begin at
 * the first `services.jobs.wake()`.
 */
export function startAuthority(services, closers, { answerWaitMs = ANSWER_WAIT_MS } = {}) {
  const sefaz = createSefazClient({
    ...authorityOf(services.settings, services),
    log: services.log,
  });
  const pfxReader = createPfxReader();
  let hasRetried = false;

  async function doChores() {
    await sweepMarks(services);
    await warnOfExpiries(services);
    if (!hasRetried) await retryUnreadable(services);
    hasRetried = true;
  }

  const jobs = createRunner(services, { perform: job => JOBS[job.kind](services, job), doChores });
  Object.assign(services, { sefaz, pfxReader, answerWaitMs, jobs });
  closers.push(pfxReader.close, () =>
    jobs.stop({ graceMs: SHUTDOWN_GRACE_MS, abort: sefaz.close }),
  );
}
