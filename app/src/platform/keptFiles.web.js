import * as idb from 'idb-keyval';

// The bytes are stored, since a stored File only points at the user's disk, where it may change.

let files;
const store = () => (files ??= idb.createStore('taxdocs-imports', 'files'));

export const keepFile = async (path, file) => idb.set(path, await file.arrayBuffer(), store());

export const openKeptFile = async (path, { name, type }) =>
  new File([(await idb.get(path, store())) ?? ''], name, { type });

export const eraseKeptFile = path => idb.del(path, store());

export async function eraseKeptFolder(path) {
  const inside = (await idb.keys(store())).filter(name => name.startsWith(`${path}/`));
  await idb.delMany(inside, store());
}

export const erasePhoto = () => {};
