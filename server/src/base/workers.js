import { Piscina } from 'piscina';
import { Refusal } from '#core';
import { fairQueue } from './turns.js';

/** One long task never has them all, and each takes some 80 MB. */
const THREADS = 2;
const IDLE_MS = 30_000;

/** Threads that parse and draw off the event loop. They start when needed, and end when idle. */
export function createWorkers() {
  const inTurn = fairQueue(THREADS);
  let pool;
  const startPool = () =>
    new Piscina({
      filename: new URL('./workerEntry.js', import.meta.url).href,
      minThreads: 0,
      maxThreads: THREADS,
      idleTimeout: IDLE_MS,
      resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 16 },
      // A worker blocked between tasks could not collect what it has finished with.
      atomics: 'disabled',
    });

  return {
    /**
     * Calls the default export of the module at the URL `task` with `input`. Both it and the result
     * are cloned, so a Buffer arrives as a Uint8Array; a Refusal stays one.
     */
    async run(companyId, task, input) {
      const { result, refusal } = await inTurn(companyId, () =>
        (pool ??= startPool()).run({ task: String(task), input }),
      );
      if (refusal) throw new Refusal(refusal.code, refusal.details);
      return result;
    },
    close: () => pool?.destroy(),
  };
}
