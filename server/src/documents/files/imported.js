import { Refusal } from '#core';
import { filesOf, wasImported } from './choose.js';
import { readFile } from './store.js';

/** The files that users imported for a document, oldest first. */
export async function importedFiles(db, document) {
  const files = await filesOf(db, document);
  return files.filter(wasImported).map(({ fileId, kind, name }) => {
    const extension = kind === 'pdf' ? 'pdf' : 'xml';
    const stem = name?.replace(/^.*[/\\]|\.\w{1,4}$/g, '') || document.accessKey;
    return { id: fileId, kind, name: `${stem}.${extension}`, extension };
  });
}

/** One of them, with its bytes as they came. */
export async function importedFile(db, document, id) {
  const file = (await importedFiles(db, document)).find(each => each.id === id);
  if (!file) throw new Refusal('file_not_held');
  return { ...file, bytes: await readFile(db, id) };
}
