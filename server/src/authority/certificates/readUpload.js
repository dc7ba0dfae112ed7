import { Piscina } from 'piscina';

const MAX_BYTES = 256 * 1024;
const TIME_LIMIT_MS = 12_000;
const UNREADABLE = { problem: 'certificate_unreadable' };

/** Opens uploads off the main thread: the file itself says how long its password takes to check. */
export function createPfxReader() {
  let pool;
  return {
    async read(bytes, password) {
      if (bytes.length > MAX_BYTES) return UNREADABLE;
      pool ??= new Piscina({
        filename: new URL('./pfxWorker.js', import.meta.url).href,
        minThreads: 0,
        maxThreads: 2,
        idleTimeout: 10_000,
      });
      const signal = AbortSignal.timeout(TIME_LIMIT_MS);
      return pool.run({ bytes, password }, { signal }).catch(error => {
        if (signal.aborted) return UNREADABLE;
        throw error;
      });
    },
    close: () => pool?.destroy(),
  };
}
