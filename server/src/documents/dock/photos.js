import { Refusal } from '#core';
import { readFile, storeFile } from '../files/store.js';
import { lockWithSuccessor } from './records.js';

export async function linkPhoto(db, document, id, bytes) {
  const fileId = await storeFile(db, document.companyId, bytes);
  await db
    .insertInto('photos')
    .values({ documentId: document.id, id, fileId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** The device names a photo, so that a remark made offline can cite it. The first under a name stays. */
export async function keepPhoto(call, row, id, jpeg) {
  for (const document of (await lockWithSuccessor(call, row)).filter(Boolean)) {
    await linkPhoto(call.db, document, id, jpeg);
  }
}

/** The file of each of a document's photos, by the photo's id. */
export async function photoFilesOf(db, document) {
  const photos = await db
    .selectFrom('photos')
    .select(['id', 'fileId'])
    .where('documentId', '=', document.id)
    .execute();
  return new Map(photos.map(({ id, fileId }) => [id, fileId]));
}

export async function readPhoto(db, document, id) {
  const fileId = (await photoFilesOf(db, document)).get(id);
  if (!fileId) throw new Refusal('photo_missing');
  return readFile(db, fileId);
}
