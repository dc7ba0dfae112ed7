import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';

// Written by commit b3bc07f through its own API, on a stopped clock. They are never made again.

const unpack = name =>
  gunzipSync(readFileSync(new URL(`server-1.0.0/${name}.gz`, import.meta.url)));

/** The SQLite file, which is also what that release's `backup` writes. */
export const releasedSqliteFile = () => unpack('taxdocs.sqlite');

/** What release 1.0.0 served from its database: `{ now, account, company, documents, … }`. */
export const servedByRelease = engine => JSON.parse(unpack(`${engine}.served.json`));

/** Fills a scratch installation as release 1.0.0 left one, and gives what it served from it. */
export async function installRelease({ DATA_DIR, DATABASE_URL }) {
  const engine = DATABASE_URL ? 'postgres' : 'sqlite';
  writeFileSync(path.join(DATA_DIR, 'sandbox.db'), unpack(`${engine}.sandbox.db`));
  if (DATABASE_URL) {
    const client = new pg.Client(DATABASE_URL);
    await client.connect();
    await client.query(unpack('postgres.sql').toString()).finally(() => client.end());
  } else writeFileSync(path.join(DATA_DIR, 'taxdocs.sqlite'), releasedSqliteFile());
  return servedByRelease(engine);
}
