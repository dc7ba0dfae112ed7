import { Refusal } from '@taxdocs/core';
import * as idb from 'idb-keyval';

// The bytes are stored, since a stored File only points at the user's disk, where it may change.

let files;
const store = () => (files ??= idb.createStore('taxdocs-imports', 'files'));

export const keepFile = async (path, file) => idb.set(path, await file.arrayBuffer(), store());

/** Its bytes, or null if it is not there. */
export async function readKeptFile(path) {
  const buffer = await idb.get(path, store());
  return buffer ? new Uint8Array(buffer) : null;
}

export async function openKeptFile(path, { name, type }) {
  const bytes = await readKeptFile(path);
  if (!bytes) throw new Refusal('file_unreadable');
  return new File([bytes], name, { type });
}

export const eraseKeptFile = path => idb.del(path, store());

export async function eraseKeptFolder(path) {
  const inside = (await idb.keys(store())).filter(name => name.startsWith(`${path}/`));
  await idb.delMany(inside, store());
}

export const erasePhoto = () => {};
