import { sql } from 'kysely';

/** `columns` gives each name its type, or its type and modifier. SQLite adds one a statement. */
export async function addColumns(db, table, columns) {
  for (const [name, definition] of Object.entries(columns)) {
    await db.schema
      .alterTable(table)
      .addColumn(name, ...[definition].flat())
      .execute();
  }
}

/** With a `condition`, in SQL, the index holds only the rows that meet it. */
export function addIndex(db, name, table, columns, condition) {
  const index = db.schema.createIndex(name).on(table).columns(columns);
  return (condition ? index.where(sql.raw(condition)) : index).execute();
}
