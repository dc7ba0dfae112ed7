import { Refusal } from '#core';
import { fairQueue } from '../../base/turns.js';

const TASK = new URL('./readPages.js', import.meta.url).href;
const IDLE_MS = 20_000;

/** One thread: with a large picture it holds over 100 MB, and more would take the server past 400. */
async function startPool() {
  // sharp's native library must be held by the main thread, or the last worker to end unloads it.
  const [{ Piscina }] = await Promise.all([import('piscina'), import('sharp')]);
  return new Piscina({
    filename: new URL('../../base/workerEntry.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
    resourceLimits: { maxOldGenerationSizeMb: 96, maxYoungGenerationSizeMb: 8 },
    // A worker blocked between tasks could not collect the pictures that it has finished with.
    atomics: 'disabled',
  });
}

/**
 * Runs readPages.js in a thread that starts when it is needed and ends when idle.
 * Owners take turns, and a turn that passes `turnMs` is stopped.
 */
export function createCodesLane(turnMs) {
  const inTurn = fairQueue(1);
  let pool;

  async function perform(input) {
    const workers = await (pool ??= startPool());
    const signal = AbortSignal.timeout(turnMs);
    const { result, refusal } = await workers
      .run({ task: TASK, input }, { signal })
      .catch(error => {
        if (signal.aborted) throw new Refusal('reading_timeout');
        throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Refusal('reading_too_heavy') : error;
      });
    if (refusal) throw new Refusal(refusal.code, refusal.details);
    return result;
  }

  return {
    run: (owner, input) => inTurn(owner, () => perform(input)),
    close: async () => (await pool)?.destroy(),
  };
}
