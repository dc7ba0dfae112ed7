import pLimit from 'p-limit';
import { EMPTY_COLLECTION, mergeDocuments } from '../../store/collection';
import { collectionChanged } from '../../store/slices/documents';
import { outboxChanged } from '../../store/slices/outbox';
import { upgradeDocument } from './firstRelease';

/** Raise it when the API's document changes shape: an older copy is then used while it is fetched again. */
const VERSION = 2;
/** Some 300 kB, where Android allows a value 2 MB. */
const PART_SIZE = 250;
const SMALL_PARTS_ALLOWED = 40;
const PARTS_PER_READ = 20;

const NO_HEAD = { version: VERSION, epoch: null, resets: 0, cursor: 0, complete: false };

const inGroups = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, i) =>
    items.slice(i * size, (i + 1) * size),
  );

/**
 * A company's documents on disk, mirrored into the store. Changes are appended as parts that are
 * never edited, and a document's highest `seq` wins, so tabs need no lock. The head holds the cursor,
 * and is written only after everything up to that cursor.
 */
export function openDocumentFile({ scope, storage, newId, dispatch }, companyId) {
  const folder = `${scope}/documents/${companyId}/`;
  const headName = `${folder}head`;
  const inTurn = pLimit(1);
  const parts = new Map();
  const unsaved = new Set();
  let collection = EMPTY_COLLECTION;
  let head = NO_HEAD;
  let savedHead = head;

  // Numbers from before and after a restore cannot be compared, so their parts are kept apart.
  const partFolder = () => `${folder}${head.epoch}.${head.resets}/`;
  const isPart = name => name.startsWith(partFolder());
  const listFolder = async () => (await storage.keys()).filter(name => name.startsWith(folder));
  const keysOf = documents => documents.map(document => document.accessKey);

  function merge(documents, base = collection) {
    const merged = mergeDocuments(base, documents.map(upgradeDocument));
    if (merged.collection !== collection) {
      collection = merged.collection;
      dispatch(collectionChanged({ companyId, collection }));
    }
    return merged.changed;
  }

  /** Reads the parts that we have not seen: all of them at first, and later other tabs' ones. */
  async function readParts() {
    const names = new Set((await listFolder()).filter(isPart));
    const found = [];
    for (const group of inGroups(
      [...names].filter(name => !parts.has(name)),
      PARTS_PER_READ,
    )) {
      const values = await storage.readMany(group);
      // Another tab has just folded one of them into a new part.
      if (values.includes(null)) return readParts();
      found.push(...group.map((name, index) => [name, values[index]]));
    }
    for (const name of parts.keys()) if (!names.has(name)) parts.delete(name);
    for (const [name, documents] of found) parts.set(name, keysOf(documents));
    merge(found.flatMap(([, documents]) => documents));
  }

  async function removeStrays() {
    await storage.remove((await listFolder()).filter(name => name !== headName && !isPart(name)));
  }

  async function load() {
    const stored = await storage.read(headName);
    if (stored?.version <= VERSION) {
      head = savedHead = stored;
      if (stored.version < VERSION) head = { ...head, version: VERSION, cursor: 0 };
      await readParts();
      if (collection.byKey.size < stored.count) head = { ...head, cursor: 0, complete: false };
      await removeStrays();
    } else if (stored) await storage.remove(await listFolder());
  }

  async function writeParts(keys) {
    for (const group of inGroups([...keys], PART_SIZE * 4)) {
      const named = inGroups(group, PART_SIZE).map(part => [partFolder() + newId(), part]);
      const documentsOf = part => part.map(key => collection.byKey.get(key));
      await storage.write(
        Object.fromEntries(named.map(([name, part]) => [name, documentsOf(part)])),
      );
      for (const [name, part] of named) parts.set(name, part);
      for (const key of group) unsaved.delete(key);
    }
  }

  /** Folds small parts together, and rewrites them all once a third of what they hold is outdated. */
  async function compact() {
    const all = [...parts];
    const stored = all.reduce((sum, [, keys]) => sum + keys.length, 0);
    const wasteful = stored > collection.byKey.size * 1.5 + PART_SIZE;
    const folded = wasteful ? all : all.filter(([, keys]) => keys.length < PART_SIZE / 2);
    if (!wasteful && folded.length <= SMALL_PARTS_ALLOWED) return;
    await writeParts(new Set(folded.flatMap(([, keys]) => keys)));
    await storage.remove(folded.map(([name]) => name));
    for (const [name] of folded) parts.delete(name);
  }

  /** The server has all of this, so a full disk only costs the offline copy, and is tried again. */
  async function save(changed) {
    for (const key of keysOf(changed)) unsaved.add(key);
    if (!head.epoch || (!unsaved.size && head === savedHead)) return;
    try {
      await writeParts(unsaved);
      if (head !== savedHead)
        await storage.write({ [headName]: { ...head, count: collection.byKey.size } });
      savedHead = head;
      await compact();
      dispatch(outboxChanged({ diskFull: false }));
    } catch (error) {
      if (error.code !== 'storage_failed') throw error;
      dispatch(outboxChanged({ diskFull: true }));
    }
  }

  function advance({ epoch, cursor, more }) {
    const complete = head.complete || !more;
    if (epoch === head.epoch && cursor === head.cursor && complete === head.complete) return;
    head = { ...head, epoch, cursor, complete };
  }

  /** A copy that cannot be read is dropped, and comes from the server again. */
  async function startAfresh() {
    head = savedHead = NO_HEAD;
    await storage.remove(await listFolder());
  }

  return {
    opened: inTurn(() =>
      load()
        .catch(startAfresh)
        .catch(() => {}),
    ),
    /** Pages are asked for and taken one at a time. */
    pulling: pLimit(1),
    head: () => head,
    collection: () => collection,
    reload: () => inTurn(readParts),
    receive: documents => inTurn(() => save(merge(documents))),
    /** Takes a page of changes, and moves the cursor past it. */
    applyPage: page =>
      inTurn(() => {
        advance(page);
        return save(merge(page.items));
      }),
    /** Drops everything for the whole of a restored database. */
    replace: (documents, lastPage) =>
      inTurn(async () => {
        head = { ...head, resets: head.resets + 1 };
        advance(lastPage);
        parts.clear();
        unsaved.clear();
        await save(merge(documents, EMPTY_COLLECTION));
        await removeStrays();
      }),
  };
}
