import { LRUCache } from 'lru-cache';
import { brasiliaDay } from '#core';

/** Bytes made from documents. They hold until a document's `seq` moves or the day turns. */
export function createDocumentCache(megabytes) {
  const cache = new LRUCache({
    maxSize: megabytes * 1024 * 1024,
    sizeCalculation: ({ bytes }) => bytes.length,
  });

  /** The cache as it stands at one moment. */
  return function at(now) {
    const day = brasiliaDay(now);
    return {
      get({ id, seq }) {
        const kept = cache.get(id);
        return kept?.seq === seq && kept.day === day ? kept.bytes : undefined;
      },
      set: ({ id, seq }, bytes) => void cache.set(id, { seq, day, bytes }),
    };
  };
}
