import { EventEmitter } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { loggable } from '../../base/loggable.js';
import { claimJob, postponeJob, underLease } from './queue.js';

// Jobs mostly wait, and one silent authorizer must not take every place.
const CONCURRENCY = 32;
const POLL_MS = 500;
const AFTER_FAULT_MS = 60_000;

/** Runs due jobs in this process, by calling `perform(job)`. Any number of processes may. */
export function startRunner(services, perform) {
  const { db, clock, log } = services;
  const progress = new EventEmitter().setMaxListeners(0);
  const running = new Map();
  const report = error => log.error({ error: loggable(error) }, 'a job failed');
  let claiming = Promise.resolve();
  let isRoundBooked = false;
  let isStopped = false;

  async function run(job) {
    try {
      await perform(job);
    } catch (error) {
      report(error);
      // Ever later: a fault in recording an answer must not repeat the call until we are blocked.
      const later = clock.now() + AFTER_FAULT_MS * 2 ** Math.min(job.tries, 9);
      await underLease(db, job, ({ db }) => postponeJob({ db, clock }, job, later)).catch(report);
    }
    running.delete(job.lane);
    progress.emit('job');
    wake();
  }

  async function claimAll() {
    isRoundBooked = false;
    while (!isStopped && running.size < CONCURRENCY) {
      const job = await claimJob(services, running.keys());
      if (!job) return;
      running.set(job.lane, run(job));
    }
  }

  /** Looks for due jobs now, instead of at the next poll. */
  function wake() {
    if (!isRoundBooked) {
      isRoundBooked = true;
      // On a later turn: SQLite answers at once, and a long queue would starve the requests.
      claiming = claiming
        .then(() => new Promise(setImmediate))
        .then(claimAll)
        .catch(report);
    }
    return claiming;
  }

  const poll = setInterval(wake, POLL_MS).unref();
  const inFlight = () => Promise.all(running.values());
  wake();

  return {
    wake,
    progress,

    /** Resolves once this process has nothing due or under way. */
    async idle() {
      do await inFlight().then(wake);
      while (running.size);
    },

    /** Takes no more jobs, and lets those under way end for `graceMs` before calling `abort`. */
    async stop({ graceMs, abort }) {
      isStopped = true;
      clearInterval(poll);
      await claiming;
      await Promise.race([inFlight(), delay(graceMs, undefined, { ref: false })]);
      abort();
      await inFlight();
    },
  };
}
