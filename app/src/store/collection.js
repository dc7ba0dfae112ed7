// A company's documents: `byKey` has all of them, and `list` the ones not deleted, newest first.
// Frozen at the top only, which tells Immer not to walk through twenty thousand records.

export const EMPTY_COLLECTION = Object.freeze({ list: [], byKey: new Map() });

function newestFirst(a, b) {
  if (a.createdAt === b.createdAt) return b.seq - a.seq;
  return a.createdAt < b.createdAt ? 1 : -1;
}

/** Hermes's sort gains nothing from input that is already in order, so the two runs are merged. */
function interleave(held, added) {
  const list = [];
  let next = 0;
  for (const document of held) {
    while (next < added.length && newestFirst(added[next], document) < 0) list.push(added[next++]);
    list.push(document);
  }
  return list.concat(added.slice(next));
}

const supersedes = (document, held) =>
  !held ||
  document.seq > held.seq ||
  (document.seq === held.seq && held.outdated && !document.outdated);

/** Keeps each document's latest version, in whatever order they come: `{ collection, changed }`. */
export function mergeDocuments(collection, documents) {
  const latest = new Map();
  for (const document of documents) {
    const held = latest.get(document.accessKey) ?? collection.byKey.get(document.accessKey);
    if (supersedes(document, held)) latest.set(document.accessKey, document);
  }
  const changed = [...latest.values()];
  if (!changed.length) return { collection, changed };

  const byKey = new Map(collection.byKey);
  for (const document of changed) byKey.set(document.accessKey, document);
  const list = interleave(
    collection.list.filter(document => !latest.has(document.accessKey)),
    changed.filter(document => !document.deletedAt).sort(newestFirst),
  );
  return { collection: Object.freeze({ list, byKey }), changed };
}
