import { PostgresDialect } from 'kysely';
import pg from 'pg';

/** Inside the app's 15 s, so that it hears why. */
const CONNECT_MS = 8000;

export function postgresDialect(connectionString, log) {
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_MS,
    keepAlive: true,
  });
  // A connection that drops emits an error, in use or idle, and an unheard one ends the process.
  // Its queries fail by themselves, and the pool replaces it.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', ({ code }) => log.warn({ code }, 'database connection lost')),
  );
  return new PostgresDialect({ pool });
}
