import { outboxChanged } from '../../store/slices/outbox';
import { takingTurns } from './turns';

/** Raise it with the operation's shape, and convert the older ones in `reload`. */
const VERSION = 1;

const inOrder = (a, b) => a.position - b.position || (a.id < b.id ? -1 : 1);

/**
 * The operations on disk, mirrored into the store. Each has a key of its own, so a save writes
 * nothing else, and tabs cannot overwrite each other's work.
 */
export function openOutboxFile({ scope, userId, storage, tabs, now, newId, dispatch }) {
  const prefix = `${scope}/outbox/`;
  const inTurn = takingTurns();
  let held = new Map();
  let operations = [];

  function publish() {
    operations = [...held.values()].sort(inOrder);
    dispatch(outboxChanged({ operations }));
  }

  const write = list =>
    storage.write(Object.fromEntries(list.map(each => [prefix + each.id, each])));

  /** Ours is ahead of the disk's when a full disk refused an update. */
  function latest(stored) {
    const ours = held.get(stored.id);
    return ours?.revision >= stored.revision ? ours : stored;
  }

  async function reload() {
    const names = (await storage.keys()).filter(name => name.startsWith(prefix));
    const stored = (await storage.readMany(names)).filter(each => each?.version === VERSION);
    held = new Map(stored.map(each => [each.id, latest(each)]));
    publish();
  }

  async function add(drafts, { first = false } = {}) {
    if (!drafts.length) return [];
    // The clock orders work across tabs; the last position keeps that order if the clock is set back.
    const start = first
      ? (operations[0]?.position ?? now()) - drafts.length
      : Math.max(now(), (operations.at(-1)?.position ?? 0) + 1);
    const added = drafts.map((draft, index) => ({
      ...draft,
      version: VERSION,
      id: newId(),
      userId,
      position: start + index,
      revision: 0,
      state: 'queued',
      attempts: 0,
      notBefore: 0,
      lastError: null,
      createdAt: new Date(now()).toISOString(),
    }));
    await write(added);
    for (const operation of added) held.set(operation.id, operation);
    publish();
    tabs.announce();
    return added;
  }

  async function update(id, fields) {
    const current = held.get(id);
    if (!current) return;
    const updated = { ...current, ...fields, revision: current.revision + 1 };
    // Sending must go on with a full disk, since that is what empties the outbox.
    await write([updated]).catch(() => dispatch(outboxChanged({ diskFull: true })));
    held.set(id, updated);
    publish();
    tabs.announce();
  }

  async function remove(ids) {
    if (!ids.length) return;
    await storage.remove(ids.map(id => prefix + id));
    for (const id of ids) held.delete(id);
    publish();
    tabs.announce();
  }

  return {
    operations: () => operations,
    reload: () => inTurn(reload),
    /** `draft` runs after earlier saves have shown in the store, so a double tap sees the first. */
    add: (draft, options) => inTurn(() => add(draft(), options)),
    update: (id, fields) => inTurn(() => update(id, fields)),
    remove: ids => inTurn(() => remove(ids)),
    /** Whether no other tab has changed or removed the operation since we last read it. */
    async isCurrent({ id, revision }) {
      const stored = await storage.read(prefix + id);
      return Boolean(stored) && stored.revision <= revision && held.get(id)?.revision === revision;
    },
  };
}
