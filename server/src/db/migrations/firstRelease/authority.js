import { ownedBy, primary, required, startsAt } from '../columns.js';

export async function createAuthorityTables(db) {
  await db.schema
    .createTable('events')
    .addColumn('id', 'text', primary)
    .addColumn('documentId', 'text', ownedBy('documents'))
    .addColumn('code', 'text', required)
    .addColumn('sequence', 'integer', startsAt(1))
    .addColumn('justification', 'text')
    .addColumn('state', 'text', required)
    .addColumn('authorityMessage', 'text')
    .addColumn('protocol', 'text')
    .addColumn('origin', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('createdBy', 'text', column => column.references('users.id').onDelete('set null'))
    .execute();
  await db.schema.createIndex('documentEvents').on('events').column('documentId').execute();
}
