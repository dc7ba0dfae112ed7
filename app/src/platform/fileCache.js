import { Directory, File, Paths } from 'expo-file-system';

// In the documents folder, since the system empties the cache folder when it is short of space.
const folder = () => new Directory(Paths.document, 'cached-files');

/** Every file as `{ name, size, savedAt }`. */
export async function listCached() {
  if (!folder().exists) return [];
  return folder()
    .list()
    .map(file => ({ name: file.name, size: file.size, savedAt: file.lastModified }));
}

export async function readCached(name) {
  const file = new File(folder(), name);
  return file.exists ? file.bytes() : null;
}

/** Written under another name first, so that a file with its own name is always whole. */
export async function writeCached(name, bytes) {
  folder().create({ idempotent: true });
  const draft = new File(folder(), `${name}.part`);
  draft.create({ overwrite: true });
  draft.write(bytes);
  await draft.move(new File(folder(), name), { overwrite: true });
}

export async function removeCached(names) {
  for (const file of names.map(name => new File(folder(), name))) {
    if (file.exists) file.delete();
  }
}
