import { ownedBy, primary, required, startsAt } from '../columns.js';

const index = (db, name, table, columns) =>
  db.schema.createIndex(name).on(table).columns(columns).execute();

async function createLinks(db) {
  await db.schema
    .createTable('documentLinks')
    .addColumn('id', 'text', primary)
    .addColumn('tokenHash', 'text', column => column.notNull().unique())
    .addColumn('documentId', 'text', ownedBy('documents'))
    .addColumn('companyId', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('expiresAt', 'text', required)
    // A link ends with its maker's membership, and joining again does not bring it back.
    .addForeignKeyConstraint(
      'linkMaker',
      ['userId', 'companyId'],
      'memberships',
      ['userId', 'companyId'],
      constraint => constraint.onDelete('cascade'),
    )
    .execute();
  await index(db, 'linksByDocument', 'documentLinks', ['documentId']);
  await index(db, 'linksByMaker', 'documentLinks', ['userId', 'companyId']);
  await index(db, 'companyLinks', 'documentLinks', ['companyId']);
}

async function createExports(db) {
  await db.schema
    .createTable('exports')
    .addColumn('id', 'text', primary)
    .addColumn('companyId', 'text', ownedBy('companies'))
    .addColumn('userId', 'text', column => column.references('users.id').onDelete('set null'))
    .addColumn('contents', 'text', required)
    .addColumn('month', 'text')
    .addColumn('changed', 'integer', startsAt(0))
    .addColumn('isList', 'integer', startsAt(0))
    .addColumn('state', 'text', required)
    .addColumn('done', 'integer', startsAt(0))
    .addColumn('tally', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('finishedAt', 'text')
    // Orders exports that finish within one tick of the clock.
    .addColumn('position', 'integer')
    .execute();
  await index(db, 'companyExports', 'exports', ['companyId', 'state']);
  await index(db, 'exportsByUser', 'exports', ['userId']);

  await db.schema
    .createTable('exportedDocuments')
    .addColumn('documentId', 'text', ownedBy('documents'))
    .addColumn('exportId', 'text', ownedBy('exports'))
    .addColumn('fingerprint', 'text', required)
    .addPrimaryKeyConstraint('exportedDocumentKey', ['documentId', 'exportId'])
    .execute();
  await index(db, 'documentsOfExport', 'exportedDocuments', ['exportId']);
}

export async function addSharing(db) {
  // The chosen file of each kind, once it has turned out not to print.
  for (const column of ['undrawableXmlId', 'undrawablePdfId']) {
    await db.schema.alterTable('documents').addColumn(column, 'text').execute();
  }
  await createLinks(db);
  await createExports(db);
}
