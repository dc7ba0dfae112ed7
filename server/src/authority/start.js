import { startSandbox } from '../../../sandbox/src/index.js';
import { createPfxReader } from './certificates/readUpload.js';
import { consultJob } from './consultation/consultJob.js';
import { fetchJob } from './consultation/fetchJob.js';
import { eventJob } from './events/eventJob.js';
import { feedJob, gapJob } from './feed/feedJob.js';
import { loggable } from '../base/loggable.js';
import { authorityOf, createSefazClient } from './sefaz/client.js';
import { ANSWER_WAIT_MS } from './jobs/answers.js';
import { exchange } from './jobs/exchange.js';
import { MINUTE, sweepMarks } from './jobs/pacing.js';
import { startRunner } from './jobs/runner.js';

const KINDS = { consult: consultJob, fetch: fetchJob, event: eventJob, feed: feedJob, gap: gapJob };
const SHUTDOWN_GRACE_MS = 3000;

/** Adds to `services` all that talks to the authority, and to `closers` what ends it. */
export async function startAuthority(services, closers, options) {
  const { settings, clock, log } = services;
  if (settings.AUTHORITY === 'sandbox') {
    services.sandbox =
      options.sandbox ?? (await startSandbox({ dataDir: settings.DATA_DIR, clock }));
    if (!options.sandbox) closers.push(services.sandbox.close);
  }
  services.sefaz = createSefazClient({ ...authorityOf(settings, services), log });
  services.pfxReader = createPfxReader();
  services.answerWaitMs = options.answerWaitMs ?? ANSWER_WAIT_MS;
  services.jobs = startRunner(services, job => exchange(services, KINDS[job.kind], job));

  const sweep = () =>
    sweepMarks(services).catch(error => log.warn({ error: loggable(error) }, 'sweep failed'));
  const sweeper = setInterval(sweep, 10 * MINUTE).unref();
  closers.push(services.pfxReader.close, () => {
    clearInterval(sweeper);
    return services.jobs.stop({ graceMs: SHUTDOWN_GRACE_MS, abort: services.sefaz.close });
  });
}
