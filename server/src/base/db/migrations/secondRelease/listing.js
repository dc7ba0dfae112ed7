import { sql } from 'kysely';
import { isPostgres } from '../../engine.js';
import { ownedBy, primary, required, sortedText, startsAt } from '../columns.js';
import { addIndex } from '../steps.js';
import { FLAG_CONDITIONS } from './flagConditions.js';

const FILTERS = ['model', 'status', 'manifestation', 'bookmarked', 'issueMonth'];
const IN_ORDER = ['createdAt', 'id'];
const LISTED = '"deletedAt" is null';

/** What a sum reads, so that a month's totals open no row. */
// prettier-ignore
const SUMMED = [
  'totalCents', 'verdict', 'cancelledByFile', 'arrivedAt', 'xmlCheck', 'notAParty',
  'addressedElsewhere', 'purpose',
];

/** The first release's indexes each held a copy of the search text, which has its own index here. */
async function replaceListIndexes(db) {
  for (const name of ['search', ...FILTERS]) {
    await db.schema.dropIndex(`documentsBy_${name}`).execute();
  }
  await db.schema.alterTable('documents').dropColumn('searchText').execute();

  const create = (name, columns, condition = LISTED) =>
    addIndex(
      db,
      `documentsBy_${name}`,
      'documents',
      [...new Set(['companyId', ...columns])],
      condition,
    );
  await create('capture', IN_ORDER);
  await create('deleted', IN_ORDER, '"deletedAt" is not null');
  for (const filter of FILTERS) {
    const summed = filter === 'issueMonth' ? SUMMED : [];
    await create(filter, [filter, ...IN_ORDER, ...FILTERS, 'issueDate', ...summed]);
  }
  for (const [flag, condition] of Object.entries(FLAG_CONDITIONS)) {
    const window = flag === 'deadline_near' ? ['authorizedAt'] : [];
    await create(
      flag,
      [...window, ...IN_ORDER, 'issueMonth', 'issueDate'],
      `${LISTED} and ${condition}`,
    );
  }
}

/** Each word is indexed behind its company's tag, so that no search reads another company's. */
const TAGGED = sql`replace(rtrim(words), ' ', ' ' || tag)`;

// Every search reads the pending list through, so it is kept short.
const POSTGRES_INDEX = [
  sql`create index "searchIndex" on "searchEntries" using gin ((${TAGGED}::tsvector))
    with (gin_pending_list_limit = 512)`,
];

const SQLITE_INDEX = [
  sql`alter table searchEntries add column tagged text as (${TAGGED})`,
  sql`create virtual table searchIndex using fts5 (tagged, content = searchEntries,
    content_rowid = position, detail = none, columnsize = 0, tokenize = "ascii tokenchars '_#=@*'")`,
  // Otherwise an erased company's words stay in the index until its segments happen to merge.
  sql`insert into searchIndex (searchIndex, rank) values ('secure-delete', 1)`,
  sql`create trigger searchEntryAdded after insert on searchEntries begin
    insert into searchIndex (rowid, tagged) values (new.position, new.tagged); end`,
  sql`create trigger searchEntryRemoved after delete on searchEntries begin
    insert into searchIndex (searchIndex, rowid, tagged) values ('delete', old.position, old.tagged);
    end`,
];

/** The tables named search… are worked out from the others, and a server fills them by itself. */
async function createSearchTables(db) {
  await db.schema
    .createTable('documentLines')
    .addColumn('documentId', sortedText(db), column => primary(ownedBy('documents')(column)))
    .addColumn('lines', 'text', required)
    .execute();
  await db.schema
    .createTable('searchCursors')
    .addColumn('companyId', 'text', column => primary(ownedBy('companies')(column)))
    .addColumn('seq', 'bigint', startsAt(0))
    .execute();
  await db.schema
    .createTable('searchEntries')
    // A vacuum would renumber the rows that SQLite's index points to, unless they are a key.
    .$call(table => (isPostgres(db) ? table : table.addColumn('position', 'integer', primary)))
    .addColumn('documentId', sortedText(db), column => ownedBy('documents')(column).unique())
    .addColumn('capturedAt', sortedText(db), required)
    .addColumn('key', 'text', required)
    .addColumn('tag', 'text', required)
    .addColumn('words', 'text', required)
    .execute();
  await addIndex(db, 'searchEntriesInOrder', 'searchEntries', ['tag', 'capturedAt', 'documentId']);
  for (const step of isPostgres(db) ? POSTGRES_INDEX : SQLITE_INDEX) await step.execute(db);
}

export async function addListing(db) {
  await replaceListIndexes(db);
  await createSearchTables(db);
}
