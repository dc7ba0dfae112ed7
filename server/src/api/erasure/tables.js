import { sql } from 'kysely';
import { isPostgres } from '../../base/db/engine.js';

// An erasure finds its way by the names of columns, so a new table needs no entry here. A company's
// rows have a `companyId`, or cascade from a row that has. A person is named by id or by email, in
// `userId` or a column that ends in "By". Each such column must lead an index.

/** Columns of JSON that may quote a person `after` some text, and the key of each one's table. */
export const QUOTING = [
  { table: 'documents', column: 'dock', after: '"by":', key: ['id'] },
  { table: 'idempotentReplies', column: 'body', after: '', key: ['userId', 'key'] },
];

/** Each text column whose name passes the test: `{ table, column, isNullable, siblings }`. */
async function columnsNamed(db, test) {
  const schema = isPostgres(db)
    ? (await sql`select current_schema() as name`.execute(db)).rows[0].name
    : undefined;
  return (await db.introspection.getTables())
    .filter(table => !table.isView && table.schema === schema)
    .flatMap(({ name: table, columns }) =>
      columns
        .filter(({ name, dataType }) => test.test(name) && /^text/i.test(dataType))
        .map(({ name: column, isNullable }) => {
          return { table, column, isNullable, siblings: columns.map(each => each.name) };
        }),
    );
}

/** Documents come first: what hangs from one is little, and may be much for any other owner. */
export const companyColumns = async db =>
  (await columnsNamed(db, /^companyId$/)).sort(
    (a, b) => (b.table === 'documents') - (a.table === 'documents'),
  );

export const personColumns = db => columnsNamed(db, /^userId$|[a-z]By$/);

/** Where a row lies, which identifies it whatever its table's key is. */
export const rowAddress = db => sql.ref(isPostgres(db) ? 'ctid' : 'rowid');
