import { ownedBy, required, startsAt } from '../columns.js';
import { addColumns, addIndex } from '../steps.js';

export async function addRecords(db) {
  await addColumns(db, 'documents', {
    ownProtocol: 'text',
    instalments: 'text',
    importedFiles: ['integer', startsAt(0)],
  });
  await addColumns(db, 'documentFiles', {
    name: 'text',
    protocol: 'text',
    isSigned: ['integer', startsAt(0)],
    // The issuer, date and total that a PDF prints.
    shown: 'text',
  });

  await db.schema
    .createTable('citations')
    .addColumn('documentId', 'text', ownedBy('documents'))
    .addColumn('companyId', 'text', ownedBy('companies'))
    .addColumn('citedKey', 'text', required)
    .addPrimaryKeyConstraint('citationKey', ['documentId', 'citedKey'])
    .execute();
  await addIndex(db, 'citationsOfKey', 'citations', ['companyId', 'citedKey']);

  // Documents whose files are still to be read again, which is too slow to do here.
  await db.schema
    .createTable('rereads')
    .addColumn('documentId', 'text', column => ownedBy('documents')(column).primaryKey())
    .addColumn('companyId', 'text', ownedBy('companies'))
    .execute();
  await db
    .insertInto('rereads')
    .columns(['documentId', 'companyId'])
    .expression(
      db
        .selectFrom('documents')
        .select(['id', 'companyId'])
        .where('id', 'in', db.selectFrom('documentFiles').select('documentId')),
    )
    .execute();
  await addIndex(db, 'companyRereads', 'rereads', ['companyId']);
}
