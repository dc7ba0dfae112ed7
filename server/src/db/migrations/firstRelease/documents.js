import { ownedBy, primary, required, sortedText, startsAt } from '../columns.js';

const FILTERED = ['model', 'status', 'manifestation', 'bookmarked', 'issueDate', 'issueMonth'];

/**
 * Every list index is in the list's order and holds all that a filter or search reads, so a query
 * stops at a full page and never opens a row that it will not return. The ones that lead with a
 * filter find its rare values at once.
 */
async function createListIndexes(db) {
  for (const leading of [[], ['model'], ['status'], ['manifestation'], ['bookmarked']]) {
    const columns = ['companyId', ...leading, 'createdAt', 'id', ...FILTERED, 'searchText'];
    await db.schema
      .createIndex(['documentList', ...leading].join('_'))
      .on('documents')
      .columns([...new Set([...columns, 'deletedAt'])])
      .execute();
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
