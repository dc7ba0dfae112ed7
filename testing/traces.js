import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Every table's rows, as `[name, bytes]`. The search index fills by itself, so it is optional. */
export async function tableContents(db, { withIndex = false } = {}) {
  const bytesOf = value => (Buffer.isBuffer(value) ? value : Buffer.from(`${value}|`));
  const contents = [];
  for (const { name } of await db.introspection.getTables()) {
    if (name.startsWith('search') && !withIndex) continue;
    const rows = await db.selectFrom(name).selectAll().execute();
    contents.push([name, Buffer.concat(rows.flatMap(Object.values).map(bytesOf))]);
  }
  return contents;
}

/** Searches every table, and every byte of every file in the data folder: `["text in place"]`. */
export async function findTraces({ services: { db, settings } }, texts) {
  const files = readdirSync(settings.DATA_DIR, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(({ parentPath, name }) => [name, readFileSync(path.join(parentPath, name))]);
  return [...(await tableContents(db, { withIndex: true })), ...files].flatMap(([place, bytes]) =>
    texts.filter(text => bytes.includes(text)).map(text => `${text} in ${place}`),
  );
}
