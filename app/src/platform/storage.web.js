import { Refusal } from '@taxdocs/core';
import * as idb from 'idb-keyval';

// AsyncStorage is localStorage in a browser, which fills up at a few thousand documents.

let opening;

function openDatabase() {
  const request = indexedDB.open('taxdocs');
  request.onupgradeneeded = () => request.result.createObjectStore('values');
  request.addEventListener('success', () => {
    // Safari closes the connection of a page that stays in the background.
    request.result.onclose = () => (opening = null);
  });
  return idb.promisifyRequest(request);
}

/** Browsers report a write before it is flushed, unless its durability is strict. */
async function store(mode, work) {
  const database = await (opening ??= openDatabase());
  return work(database.transaction('values', mode, { durability: 'strict' }).objectStore('values'));
}

/** The values in the order of their keys, with null for each one that is missing. */
export const readMany = async names =>
  (await idb.getMany(names, store)).map(text => JSON.parse(text ?? null));

export const read = async name => (await readMany([name]))[0];

let keeping;

/** Resolves once every value is on disk. */
export async function write(values) {
  const entries = Object.entries(values).map(([name, value]) => [name, JSON.stringify(value)]);
  // Or a browser that is short of space may clear the site's storage, unsent work and all.
  keeping ??= navigator.storage?.persist?.().catch(() => {});
  try {
    await idb.setMany(entries, store);
  } catch {
    throw new Refusal('storage_failed');
  }
}

export const remove = names => idb.delMany(names, store);

export const keys = () => idb.keys(store);
