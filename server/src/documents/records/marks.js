import { isoTime } from '../../base/clock.js';
import { changeDocument, lockDocument } from './records.js';

// Each of these can be repeated, and works on a deleted document: two devices may disagree offline.

export const setBookmarked = ({ db }, document, bookmarked) =>
  changeDocument(db, document, { bookmarked });

/** A document's links end when it leaves the list, and its return does not hand the PDF out again. */
export const dropLinks = (db, document) =>
  db.deleteFrom('documentLinks').where('documentId', '=', document.id).execute();

/** Only hides the document: its XML may be the company's one legal copy. */
export async function deleteDocument({ db, clock }, document) {
  const current = await lockDocument(db, document);
  await dropLinks(db, document);
  return current.deletedAt ? current : changeDocument(db, current, { deletedAt: isoTime(clock) });
}

/** Undoes a deletion. Unlike a new import, it keeps the status and the bookmark. */
export const restoreDocument = ({ db }, document) =>
  changeDocument(db, document, { deletedAt: null });
