import { sql } from 'kysely';
import { ownedBy, primary, required, sortedText, startsAt } from '../columns.js';

const FILTERS = ['model', 'status', 'manifestation', 'bookmarked', 'issueMonth'];

/**
 * Each is in the list's order, so a query stops at a full page. One that leads with a filter finds
 * its rare values at once, and holds the other filters, so that no row is opened only to be passed
 * over. A search reads its index through, which is why that one holds nothing else.
 */
async function createListIndexes(db) {
  const create = (name, columns) =>
    db.schema
      .createIndex(name)
      .on('documents')
      .columns([...new Set(['companyId', ...columns])])
      .where(sql.ref('deletedAt'), 'is', null)
      .execute();
  await create('documentsBy_search', ['createdAt', 'id', 'searchText']);
  await create('documentsBy_issuer', ['issuerCnpj', 'createdAt', 'id']);
  for (const filter of FILTERS) {
    await create(`documentsBy_${filter}`, [
      filter,
      'createdAt',
      'id',
      ...FILTERS,
      'issueDate',
      'searchText',
    ]);
  }
}

export async function createDocumentTables(db) {
  await db.schema
    .createTable('documents')
    .addColumn('id', sortedText(db), primary)
    .addColumn('companyId', 'text', ownedBy('companies'))
    .addColumn('accessKey', sortedText(db), required)
    .addColumn('model', 'text', required)
    .addColumn('issuerCnpj', 'text', required)
    .addColumn('issuerName', 'text')
    .addColumn('number', 'integer', required)
    .addColumn('series', 'integer', required)
    .addColumn('issueMonth', sortedText(db), required)
    .addColumn('issueDate', sortedText(db))
    .addColumn('totalCents', 'bigint')
    .addColumn('status', 'text', required)
    .addColumn('protocol', 'text')
    .addColumn('manifestation', 'text', required)
    .addColumn('disputed', 'integer', startsAt(0))
    .addColumn('bookmarked', 'integer', startsAt(0))
    .addColumn('source', 'text', required)
    .addColumn('lastConsultedAt', 'text')
    .addColumn('createdAt', sortedText(db), required)
    .addColumn('createdBy', 'text')
    // What the authority said.
    .addColumn('verdict', 'text')
    .addColumn('verdictAt', 'text')
    .addColumn('authorizedAt', 'text')
    .addColumn('authorityCode', 'text')
    .addColumn('authorityMessage', 'text')
    .addColumn('notAParty', 'integer', startsAt(0))
    .addColumn('authorityDigest', 'text')
    .addColumn('consulting', 'integer', startsAt(0))
    .addColumn('waitingUntil', 'text')
    // What its files say, and which of them is printed.
    .addColumn('recipientName', 'text')
    .addColumn('recipientCnpj', 'text')
    .addColumn('details', 'text')
    .addColumn('xmlFileId', 'text')
    .addColumn('xmlCheck', 'text')
    .addColumn('pdfFileId', 'text')
    .addColumn('pdfPages', 'text')
    // For searching and syncing.
    .addColumn('searchText', 'text', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('deletedAt', 'text')
    .addUniqueConstraint('documentKey', ['companyId', 'accessKey'])
    .execute();
  await db.schema
    .createIndex('documentChanges')
    .on('documents')
    .columns(['companyId', 'seq'])
    .execute();
  await createListIndexes(db);

  await db.schema
    .createTable('idempotentReplies')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('key', 'text', required)
    .addColumn('companyId', 'text', column => column.references('companies.id').onDelete('cascade'))
    .addColumn('request', 'text', required)
    .addColumn('status', 'integer', required)
    .addColumn('body', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('idempotentReplyKey', ['userId', 'key'])
    .execute();
  await db.schema
    .createIndex('idempotentReplyAge')
    .on('idempotentReplies')
    .column('createdAt')
    .execute();
}
