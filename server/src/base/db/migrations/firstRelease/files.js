import { bytesType, ownedBy, primary, required, startsAt } from '../columns.js';

export async function createFileTables(db) {
  await db.schema
    .createTable('files')
    .addColumn('id', 'text', primary)
    .addColumn('companyId', 'text', ownedBy('companies'))
    .addColumn('sha256', 'text', required)
    .addColumn('bytes', bytesType(db), required)
    .addUniqueConstraint('fileContent', ['companyId', 'sha256'])
    .execute();

  await db.schema
    .createTable('documentFiles')
    .addColumn('documentId', 'text', ownedBy('documents'))
    .addColumn('fileId', 'text', ownedBy('files'))
    .addColumn('kind', 'text', required)
    .addColumn('origin', 'text', required)
    .addColumn('digest', 'text')
    .addColumn('pages', 'text')
    .addColumn('hasProtocol', 'integer', startsAt(0))
    .addColumn('position', 'integer', required)
    .addPrimaryKeyConstraint('documentFileKey', ['documentId', 'fileId'])
    .execute();
  await db.schema.createIndex('fileDocuments').on('documentFiles').column('fileId').execute();
}
