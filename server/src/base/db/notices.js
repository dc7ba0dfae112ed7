import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import pg from 'pg';

// Triggers give the notices, so that no writer can forget to. A topic is a company's or a user's id.

const CHANNEL = 'taxdocs_changes';
const RECONNECT_MS = 500;
const EVERYONE = Symbol('everyone');

/** `[table, event, the column with the topic]`. PostgreSQL has the same triggers from a migration. */
const WATCHED = [
  ['companies', 'update', 'id'],
  ['memberships', 'delete', 'userId'],
  ['memberships', 'update', 'userId'],
  ['sessions', 'delete', 'userId'],
  ['sessions', 'update of "endReason"', 'userId'],
];

/**
 * SQLite's fire before the commit, but whoever they wake has to wait for the one connection. They
 * are temporary, since only this process has the function that they call.
 */
async function createSqliteTriggers(db) {
  for (const [index, [table, event, column]] of WATCHED.entries()) {
    const action = `begin select notify(old."${column}"); end`;
    await sql
      .raw(`create temp trigger notice_${index} after ${event} on ${table} ${action}`)
      .execute(db);
  }
}

/** Listens on a connection of its own, and on a new one after a drop. Gives the way to stop. */
async function keepListening(connectionString, hear) {
  let client;
  let timer;
  let stopped = false;

  async function connect() {
    const own = new pg.Client({ connectionString, keepAlive: true, connectionTimeoutMillis: 5000 });
    client = own;
    function retry() {
      if (stopped || client !== own) return;
      client = null;
      own.end().catch(() => {});
      timer = setTimeout(connect, RECONNECT_MS);
      // Each waiter looks for itself, and so learns at once of a database that is down.
      hear(EVERYONE);
    }
    own.on('notification', ({ payload }) => hear(payload));
    own.on('error', retry).on('end', retry);
    try {
      await own.connect();
      await own.query(`listen ${CHANNEL}`);
      // Whatever was committed while nobody listened.
      hear(EVERYONE);
    } catch {
      retry();
    }
  }

  await connect();
  return () => {
    stopped = true;
    clearTimeout(timer);
    return client?.end().catch(() => {});
  };
}

/** Wakes whoever waits for a write, by this server or another. `hear` is for the SQLite connection. */
export function createNotices() {
  const topics = new EventEmitter().setMaxListeners(0);
  const watches = new Set();
  let stopListening;
  let closed = false;

  function hear(topic) {
    if (topic === EVERYONE) watches.forEach(wake => wake());
    else if (topic) topics.emit(topic);
  }

  /** `next(ms)` gives true when a topic has had a notice since it last did, or false after `ms`. */
  function watch(names) {
    let heard = false;
    let resume;
    function wake() {
      heard = true;
      resume?.();
    }
    watches.add(wake);
    for (const name of names) topics.on(name, wake);
    return {
      wake,
      async next(ms) {
        let timer;
        if (!heard && !closed)
          await new Promise(resolve => (timer = setTimeout((resume = resolve), ms)));
        clearTimeout(timer);
        const wasHeard = heard;
        heard = false;
        return wasHeard;
      },
      stop() {
        watches.delete(wake);
        for (const name of names) topics.off(name, wake);
      },
    };
  }

  return {
    hear,
    watch,
    isClosed: () => closed,
    async start(db, { DATABASE_URL }) {
      if (DATABASE_URL) stopListening = await keepListening(DATABASE_URL, hear);
      else await createSqliteTriggers(db);
    },
    /** Ends every wait, present and future. */
    async close() {
      if (closed) return;
      closed = true;
      hear(EVERYONE);
      await stopListening?.();
    },
  };
}
