import { sql } from 'kysely';
import { ownedBy, required } from '../columns.js';
import { addColumns, addIndex } from '../steps.js';

/** The first release recorded no arrivals, but a code that a camera read was paper in hand. */
async function countScansAsArrivals(db) {
  // The new change numbers lie past every device's cursor, and stay distinct.
  await sql`update documents set
      "arrivedAt" = "createdAt",
      "arrivedBy" = (select email from users where users.id = documents."createdBy"),
      seq = seq + (select "changeSeq" from companies where companies.id = documents."companyId")
    where source in ('barcode', 'qrcode')`.execute(db);
  await sql`update companies set "changeSeq" = 2 * "changeSeq"
    where id in (select "companyId" from documents where "arrivedAt" is not null)`.execute(db);
}

export async function addDock(db) {
  await addColumns(db, 'documents', { dock: 'text' });
  await db.schema
    .createTable('photos')
    .addColumn('documentId', 'text', ownedBy('documents'))
    .addColumn('id', 'text', required)
    .addColumn('fileId', 'text', ownedBy('files'))
    .addPrimaryKeyConstraint('photoKey', ['documentId', 'id'])
    .execute();
  await addIndex(db, 'filePhotos', 'photos', ['fileId']);
  // An erasure reads through these alone, for the names that they hold.
  await addIndex(db, 'documentsWith_dock', 'documents', ['id'], '"dock" is not null');
  await countScansAsArrivals(db);
}
