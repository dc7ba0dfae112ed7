import { ownedBy, required, startsAt } from '../columns.js';

const COLUMNS = [
  ['documents', 'ownProtocol', 'text'],
  ['documents', 'instalments', 'text'],
  ['documents', 'importedFiles', 'integer', startsAt(0)],
  ['documentFiles', 'name', 'text'],
  ['documentFiles', 'protocol', 'text'],
  ['documentFiles', 'isSigned', 'integer', startsAt(0)],
  // The issuer, date and total that a PDF prints.
  ['documentFiles', 'shown', 'text'],
];

const index = (db, name, table, columns) =>
  db.schema.createIndex(name).on(table).columns(columns).execute();

export async function addRecords(db) {
  for (const [table, ...column] of COLUMNS) {
    await db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  }

  await db.schema
    .createTable('citations')
    .addColumn('documentId', 'text', ownedBy('documents'))
    .addColumn('companyId', 'text', ownedBy('companies'))
    .addColumn('citedKey', 'text', required)
    .addPrimaryKeyConstraint('citationKey', ['documentId', 'citedKey'])
    .execute();
  await index(db, 'citationsOfKey', 'citations', ['companyId', 'citedKey']);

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
  await index(db, 'companyRereads', 'rereads', ['companyId']);
}
