const STATEMENTS_KEPT = 300;

/** The driver builds slow objects, a column at a time. Copies of one blank row share a fast shape. */
function rowReader(statement) {
  const names = statement.columns().map(column => column.name);
  const blank = JSON.parse(JSON.stringify(Object.fromEntries(names.map(name => [name, null]))));
  function toRow(values) {
    const row = { ...blank };
    for (let i = 0; i < names.length; i++) row[names[i]] = values[i];
    return row;
  }
  return {
    reader: true,
    all: parameters => statement.raw().all(parameters).map(toRow),
    // A stream holds its statement until it ends, so it gets one of its own.
    iterate: parameters => statement.database.prepare(statement.source).iterate(parameters),
  };
}

/** The database for Kysely, which would compile each query afresh: nearly as costly as running it. */
export function withKeptStatements(database) {
  const kept = new Map();
  function prepare(text) {
    if (!kept.has(text)) {
      if (kept.size >= STATEMENTS_KEPT) kept.clear();
      const statement = database.prepare(text);
      kept.set(text, statement.reader ? rowReader(statement) : statement);
    }
    return kept.get(text);
  }
  return { prepare, close: () => database.close() };
}
