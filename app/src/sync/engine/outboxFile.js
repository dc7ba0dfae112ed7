import pLimit from 'p-limit';
import { NO_ERROR } from '../../store/operations';
import { outboxChanged } from '../../store/slices/outbox';
import { isImportName, upgradeOperation } from './firstRelease';

/** Raise it with the operation's shape, and convert the older ones in `reload`. */
const VERSION = 2;

const inOrder = (a, b) => a.position - b.position || (a.id < b.id ? -1 : 1);

/** The fields of an operation that is about to be sent for the first time. */
export const FRESH = {
  state: 'queued',
  attempts: 0,
  notBefore: 0,
  untried: true,
  settled: false,
  ...NO_ERROR,
};

/**
 * The operations on disk, mirrored into the store. Each has a key of its own, so a save writes
 * nothing else. A second key says that it is `untried`, and is removed before it first leaves the
 * device: a removal works on a full disk too, and a key that is missing errs on the safe side.
 */
export function openOutboxFile(context) {
  const { scope, userId, storage, files, tabs, now, newId, dispatch } = context;
  const prefix = `${scope}/outbox/`;
  const untriedName = id => `${scope}/untried/${id}`;
  const inTurn = pLimit(1);
  let names = new Map();
  let held = new Map();
  let operations = [];

  const nameOf = id => names.get(id) ?? prefix + id;

  function publish() {
    operations = [...held.values()].sort(inOrder);
    dispatch(outboxChanged({ operations, loaded: true }));
  }

  async function reload() {
    const all = await storage.keys();
    const ours = all.filter(
      name => name.startsWith(prefix) || (name.startsWith(`${scope}/`) && isImportName(name)),
    );
    const stored = (await storage.readMany(ours))
      .map((value, index) => ({ ...value, home: ours[index] }))
      .filter(each => each.version <= VERSION)
      .sort(inOrder);
    const present = new Set(all);
    const read = new Map();
    for (const [index, { home, ...each }] of stored.entries()) {
      const operation =
        each.version < VERSION ? upgradeOperation(home, each, stored.slice(0, index)) : each;
      const untried = present.has(untriedName(each.id));
      // Ours is ahead of the disk's when a full disk refused an update.
      const own = held.get(each.id);
      const latest = own?.revision >= operation.revision ? own : operation;
      read.set(each.id, latest.untried === untried ? latest : { ...latest, untried });
    }
    names = new Map(stored.map(({ id, home }) => [id, home]));
    held = read;
    publish();
  }

  function numbered(drafts, first) {
    // The clock orders work across tabs; the last position keeps that order if the clock is set back.
    const start = first
      ? (operations[0]?.position ?? now()) - drafts.length
      : Math.max(now(), (operations.at(-1)?.position ?? 0) + 1);
    const captures = new Map();
    return drafts.map((draft, index) => {
      const id = newId();
      const document = draft.companyId + draft.accessKey;
      const dependsOn = draft.dependsOn ?? captures.get(document);
      if (draft.makesDocument) captures.set(document, id);
      const createdAt = new Date(now()).toISOString();
      const own = { id, userId, position: start + index, revision: 0, createdAt, dependsOn };
      return { ...FRESH, payload: {}, ...draft, ...own };
    });
  }

  async function write(list) {
    const entries = list.flatMap(({ untried, ...operation }) => [
      [nameOf(operation.id), { ...operation, version: VERSION }],
      ...(untried ? [[untriedName(operation.id), true]] : []),
    ]);
    await storage.write(Object.fromEntries(entries));
  }

  async function erase(list) {
    // The bytes first: if the app stops in between, an operation remains and can be seen.
    for (const { file } of list) if (file) await files.erase(file.path);
    await storage.remove(list.flatMap(({ id }) => [nameOf(id), untriedName(id)]));
  }

  /**
   * `add` has drafts, `update` pairs of an operation and its new fields, and `remove` operations.
   * With `evenIfFull`, an update that the disk refuses holds for as long as the app runs.
   */
  async function commit({ add = [], update = [], remove = [], first, evenIfFull }) {
    const added = numbered(add, first);
    const updated = update.map(([each, fields]) => ({
      ...each,
      ...fields,
      revision: each.revision + 1,
    }));
    const written = [...added, ...updated];
    if (!written.length && !remove.length) return added;

    const leaving = update.filter(([each, { untried }]) => each.untried && untried === false);
    if (leaving.length) await storage.remove(leaving.map(([{ id }]) => untriedName(id)));
    if (written.length) {
      await write(written).catch(error => {
        if (!evenIfFull || added.length || error.code !== 'storage_failed') throw error;
        dispatch(outboxChanged({ diskFull: true }));
      });
    }
    if (remove.length) await erase(remove);
    for (const operation of written) held.set(operation.id, operation);
    for (const { id } of remove) held.delete(id);
    publish();
    tabs.announce();
    return added;
  }

  /** Whether no other tab has changed, sent or removed the operation since we last read it. */
  async function isCurrent({ id, revision, untried }) {
    const [stored, mark] = await storage.readMany([nameOf(id), untriedName(id)]);
    return Boolean(stored) && (stored.revision ?? 0) <= revision && Boolean(mark) === untried;
  }

  async function change(id, decide) {
    if (held.has(id) && !(await isCurrent(held.get(id)))) {
      await context.reloadDocuments();
      await reload();
    }
    const changes = held.has(id) && decide(held.get(id));
    if (!changes) return false;
    const { fields, update = [], ...rest } = changes;
    await commit({ ...rest, update: fields ? [...update, [held.get(id), fields]] : update });
    return true;
  }

  return {
    operations: () => operations,
    reload: () => inTurn(reload),
    /** `draft` runs after earlier saves have shown in the store, so a double tap sees the first. */
    add: (draft, options) => inTurn(() => commit({ add: draft(), ...options })),
    /**
     * Gives `decide` the operation as it now is, while no other tab changes any. It gives the
     * operation's new `fields`, or other changes for `commit`, or nothing. True if there were some.
     */
    change: (id, decide) => inTurn(() => tabs.exclusively(prefix, () => change(id, decide))),
  };
}
