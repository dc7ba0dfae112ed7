import * as idb from 'idb-keyval';

// A key is [name, size, savedAt], so that listing the cache reads none of the bytes.

let files;
const store = () => (files ??= idb.createStore('taxdocs-files', 'files'));

const keysNamed = name => IDBKeyRange.bound([name], [name, []]);

export const listCached = async () =>
  (await idb.keys(store())).map(([name, size, savedAt]) => ({ name, size, savedAt }));

export const readCached = async name => (await idb.get(keysNamed(name), store())) ?? null;

export const writeCached = (name, bytes) =>
  idb.set([name, bytes.length, Date.now()], bytes, store());

export const removeCached = names => idb.delMany(names.map(keysNamed), store());
