import { Refusal } from '#core';
import { kindOfFile } from './fileKind.js';

/** A worker with a large picture holds about 130 MB; a second would take the server past 400 MB. */
const WORKERS = 1;
const IDLE_MS = 20_000;

/** Both count from the call, so that an answer comes before the app gives up at 15 s. */
const WAIT_MS = 6000;
const TOTAL_MS = 13_000;

async function startPool() {
  // sharp's native library must be held by the main thread, or the last worker to end unloads it.
  const [{ Piscina }] = await Promise.all([import('piscina'), import('sharp')]);
  return new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: WORKERS,
    idleTimeout: IDLE_MS,
    resourceLimits: { maxOldGenerationSizeMb: 96, maxYoungGenerationSizeMb: 8 },
    // A worker blocked between tasks could not collect the pictures that it has finished with.
    atomics: 'disabled',
  });
}

/** Reads PDFs and images in a worker thread, which starts with the first file and ends when idle. */
export function createReader({ waitMs = WAIT_MS, totalMs = TOTAL_MS } = {}) {
  let pool;

  /**
   * The file's own keys in page order, as `{ accessKey, pages, ownForm, issueDate, totalCents }`,
   * or a Refusal. `pages` count from zero; `ownForm` says that they are the document's printed form.
   */
  async function extractKeys(bytes) {
    const kind = kindOfFile(bytes);
    if (!kind) throw new Refusal('unsupported_file');
    const workers = await (pool ??= startPool());

    const begun = new Int32Array(new SharedArrayBuffer(4));
    const stop = new AbortController();
    const timers = [
      setTimeout(() => Atomics.load(begun, 0) || stop.abort('reader_busy'), waitMs),
      setTimeout(() => stop.abort('reading_timeout'), totalMs),
    ];
    // Second looks at a page are given up in good time, so that they never cost the whole answer.
    const task = { kind, bytes, begun, hurryAt: Date.now() + totalMs / 2 };
    const answer = await workers
      .run(task, { signal: stop.signal })
      .catch(error => {
        if (stop.signal.aborted) return { code: stop.signal.reason };
        if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') return { code: 'reading_too_heavy' };
        throw error;
      })
      .finally(() => timers.forEach(clearTimeout));
    if (answer.code) throw new Refusal(answer.code, answer.details);
    return answer.documents;
  }

  return { extractKeys, close: async () => (await pool)?.destroy() };
}
