import { bytesType, ownedBy, primary, required, sortedText, startsAt } from '../columns.js';

export async function createAuthorityTables(db) {
  await db.schema
    .createTable('certificates')
    .addColumn('id', 'text', primary)
    .addColumn('companyId', 'text', column => ownedBy('companies')(column).unique())
    .addColumn('storagePath', 'text', required)
    .addColumn('passwordCipher', 'text', required)
    .addColumn('identityCipher', bytesType(db), required)
    .addColumn('subjectCnpj', 'text', required)
    .addColumn('validUntil', 'text', required)
    .addColumn('uploadedAt', 'text', required)
    .addColumn('acceptedAt', 'text')
    .addColumn('isTest', 'integer', startsAt(0))
    .execute();

  await db.schema
    .createTable('events')
    .addColumn('id', 'text', primary)
    .addColumn('documentId', 'text', ownedBy('documents'))
    .addColumn('code', 'text', required)
    .addColumn('sequence', 'integer', startsAt(1))
    .addColumn('justification', 'text')
    .addColumn('state', 'text', required)
    .addColumn('authorityCode', 'text')
    .addColumn('authorityMessage', 'text')
    .addColumn('protocol', 'text')
    .addColumn('origin', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('createdBy', 'text', column => column.references('users.id').onDelete('set null'))
    .execute();
  await db.schema.createIndex('documentEvents').on('events').column('documentId').execute();

  await db.schema
    .createTable('jobs')
    .addColumn('id', 'text', primary)
    .addColumn('position', 'bigint', required)
    .addColumn('companyId', 'text', ownedBy('companies'))
    .addColumn('documentId', 'text', column =>
      column.references('documents.id').onDelete('cascade'),
    )
    .addColumn('kind', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('lane', 'text', required)
    .addColumn('operationId', 'text')
    .addColumn('priority', 'bigint', startsAt(0))
    .addColumn('tries', 'integer', startsAt(0))
    .addColumn('runAt', sortedText(db), required)
    .addColumn('resting', 'integer', startsAt(0))
    .addColumn('lease', 'text')
    .addColumn('leasedUntil', sortedText(db))
    .addUniqueConstraint('jobSubject', ['companyId', 'kind', 'subject'])
    .execute();
  await db.schema.createIndex('jobOrder').on('jobs').column('position').execute();
  await db.schema.createIndex('dueJobs').on('jobs').column('runAt').execute();
  await db.schema.createIndex('leasedJobs').on('jobs').column('leasedUntil').execute();
  await db.schema.createIndex('documentJobs').on('jobs').column('documentId').execute();

  // These two belong to a CNPJ, which several accounts may hold. They name it only by a hash.
  await db.schema
    .createTable('pacingMarks')
    .addColumn('id', 'text', primary)
    .addColumn('bucket', 'text', required)
    .addColumn('until', sortedText(db), required)
    .execute();
  await db.schema.createIndex('bucketMarks').on('pacingMarks').column('bucket').execute();

  await db.schema
    .createTable('feedCursors')
    .addColumn('id', 'text', primary)
    .addColumn('nsu', 'bigint', required)
    .execute();
}
