import { ownedBy, primary, required, startsAt } from '../columns.js';
import { addColumns, addIndex } from '../steps.js';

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
  await addIndex(db, 'linksByDocument', 'documentLinks', ['documentId']);
  await addIndex(db, 'linksByMaker', 'documentLinks', ['userId', 'companyId']);
  await addIndex(db, 'companyLinks', 'documentLinks', ['companyId']);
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
  await addIndex(db, 'companyExports', 'exports', ['companyId', 'state']);
  await addIndex(db, 'exportsByUser', 'exports', ['userId']);

  await db.schema
    .createTable('exportedDocuments')
    .addColumn('documentId', 'text', ownedBy('documents'))
    .addColumn('exportId', 'text', ownedBy('exports'))
    .addColumn('fingerprint', 'text', required)
    .addPrimaryKeyConstraint('exportedDocumentKey', ['documentId', 'exportId'])
    .execute();
  await addIndex(db, 'documentsOfExport', 'exportedDocuments', ['exportId']);
}

export async function addSharing(db) {
  // The chosen file of each kind, once it has turned out not to print.
  await addColumns(db, 'documents', { undrawableXmlId: 'text', undrawablePdfId: 'text' });
  await createLinks(db);
  await createExports(db);
}
