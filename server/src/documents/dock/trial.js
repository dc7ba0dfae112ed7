import { opened, writeDock } from './records.js';

/** For going live: a check of items that a trial's authority supplied says nothing of the real ones. */
export async function dropTrialChecks(db) {
  const supplied = db
    .selectFrom('documentFiles')
    .select('fileId')
    .where('origin', '!=', 'imported');
  const rows = await db
    .selectFrom('documents')
    .selectAll()
    .where('dock', 'is not', null)
    .where('xmlFileId', 'in', supplied)
    .execute();
  for (const document of rows.map(opened)) {
    await writeDock(db, document, { dock: { ...document.dock, check: undefined } });
    const photos = await db
      .deleteFrom('photos')
      .where('documentId', '=', document.id)
      .returning('fileId')
      .execute();
    for (const { fileId } of photos) {
      await db
        .deleteFrom('files')
        .where('id', '=', fileId)
        .where('id', 'not in', db.selectFrom('photos').select('fileId'))
        .execute();
    }
  }
}
