import { LRUCache } from 'lru-cache';
import { brasiliaDay } from '#core';
import { presentDocuments } from './present.js';

/** Some 5,000 documents. */
const KEPT_BYTES = 8 * 1024 * 1024;

/**
 * Reading and presenting rows is most of a list's cost, and a page changes little between requests.
 * A document is presented alike until its `seq` moves or the day turns, so that much is kept as JSON.
 */
export function createPresentedCache() {
  const cache = new LRUCache({ maxSize: KEPT_BYTES, sizeCalculation: ({ json }) => json.length });

  /** For each `{ id, seq }`, the Document as a Buffer of JSON. One erased meanwhile has none. */
  return async function presentAsJson(call, heads) {
    const day = brasiliaDay(call.clock.now());
    const found = new Map();
    for (const { id, seq } of heads) {
      const kept = cache.get(id);
      if (kept?.seq === seq && kept.day === day) found.set(id, kept.json);
    }
    const missing = heads.map(head => head.id).filter(id => !found.has(id));
    if (missing.length) {
      const rows = call.db.selectFrom('documents').selectAll().where('id', 'in', missing);
      for (const document of await presentDocuments(call, await rows.execute())) {
        const json = Buffer.from(JSON.stringify(document));
        cache.set(document.id, { seq: document.seq, day, json });
        found.set(document.id, json);
      }
    }
    return heads.map(head => found.get(head.id));
  };
}
