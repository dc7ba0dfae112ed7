import { EventEmitter, setMaxListeners } from 'node:events';
import { setTimeout as delay, setImmediate as nextTurn } from 'node:timers/promises';
import { coalesce } from '#core';
import { loggable } from '../../base/loggable.js';
import { HOUR, MINUTE } from './pacing.js';
import { claimJob, nextDueTime, postponeJob, underLease } from './queue.js';

// Jobs mostly wait, and one silent authorizer must not take every place.
const CONCURRENCY = 64;
const LONGEST_ROUND = 1000;
// Only for what this process is not told of: another's jobs, an ended lease, a database that is back.
const POLL_MS = 5000;

/**
 * From its first `wake`, runs due jobs in this process by calling `perform(job)`, and `doChores()`
 * every hour. Any number of processes may.
 */
export function createRunner(services, { perform, doChores }) {
  const { db, clock, log } = services;
  const progress = new EventEmitter().setMaxListeners(0);
  const stopper = new AbortController();
  setMaxListeners(0, stopper.signal);
  const running = new Map();
  /** The companies that have had a job in this round of turns. */
  const served = new Set();
  const report = error => log.error({ error: loggable(error) }, 'a job failed');
  let choresAt = 0;
  let alarm;

  async function run(job) {
    try {
      await perform(job);
    } catch (error) {
      report(error);
      // Ever later: a fault in recording an answer must not repeat the call until we are blocked.
      const later = clock.now() + MINUTE * 2 ** Math.min(job.tries, 9);
      await underLease(db, job, ({ db }) => postponeJob({ db, clock }, job, later)).catch(report);
    }
    running.delete(job.lane);
    progress.emit('job');
    wake();
  }

  /** Starts all that is due, and gives how long until more is. */
  async function startDueJobs() {
    const now = clock.now();
    if (now >= choresAt) {
      choresAt = now + HOUR;
      await doChores();
    }
    while (!stopper.signal.aborted && running.size < CONCURRENCY) {
      const job = await claimJob(services, { skippedLanes: running.keys(), served });
      if (!job) break;
      if (served.has(job.companyId) || served.size >= LONGEST_ROUND) served.clear();
      served.add(job.companyId);
      running.set(job.lane, run(job));
    }
    return (await nextDueTime(db, now)) - clock.now();
  }

  /** Looks for due jobs now. */
  const wake = coalesce(async () => {
    // On a later turn: SQLite answers at once, and a long queue would starve the requests.
    await nextTurn();
    clearTimeout(alarm);
    if (stopper.signal.aborted) return;
    const wait = (await startDueJobs().catch(report)) ?? POLL_MS;
    alarm = setTimeout(wake, Math.max(1, Math.min(wait, POLL_MS))).unref();
  });

  const inFlight = () => Promise.all(running.values());

  return {
    wake,
    progress,
    stopping: stopper.signal,

    /** Resolves once this process has nothing due or under way. */
    async idle() {
      do await inFlight().then(wake);
      while (running.size);
    },

    /** Takes no more jobs, and lets those under way end for `graceMs` before calling `abort`. */
    async stop({ graceMs, abort }) {
      stopper.abort();
      await wake();
      await Promise.race([inFlight(), delay(graceMs, undefined, { ref: false })]);
      abort();
      await inFlight();
    },
  };
}
