import { Refusal } from '@taxdocs/core';
import { Directory, File, Paths } from 'expo-file-system';

// Picked files wait here until they are imported: the system may empty the pickers' cache.

const ROOT = 'imports';

const fileAt = path => new File(Paths.document, ROOT, path);

export async function keepFile(path, { uri }) {
  const kept = fileAt(path);
  kept.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(uri).copy(kept);
}

/** The file in the form that FormData and the picture readers take. */
export async function openKeptFile(path, { name, type }) {
  if (!fileAt(path).exists) throw new Refusal('file_unreadable');
  const { uri, size } = fileAt(path);
  // Android refuses to upload a part that has no type.
  return { uri, name, size, type: type || 'application/octet-stream' };
}

/** Its bytes, or null if it is not there. */
export const readKeptFile = async path => (fileAt(path).exists ? fileAt(path).bytes() : null);

const erase = entry => {
  if (entry.exists) entry.delete();
};

export const eraseKeptFile = async path => erase(fileAt(path));

export const eraseKeptFolder = async path => erase(new Directory(Paths.document, ROOT, path));

/** Removes the camera's copy of a photo that has been read. */
export const erasePhoto = ({ uri }) => erase(new File(uri));
