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
export const openKeptFile = async (path, { name, type }) => ({
  uri: fileAt(path).uri,
  name,
  // Android refuses to upload a part that has no type.
  type: type || 'application/octet-stream',
});

const erase = entry => {
  if (entry.exists) entry.delete();
};

export const eraseKeptFile = async path => erase(fileAt(path));

export const eraseKeptFolder = async path => erase(new Directory(Paths.document, ROOT, path));

/** Removes the camera's copy of a photo that has been read. */
export const erasePhoto = ({ uri }) => erase(new File(uri));
