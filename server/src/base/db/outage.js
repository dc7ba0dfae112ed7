import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';

// A file that may not grow (a quota, a size limit) gives a failed write, and a full disk says so.
const FULL = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE|FSYNC)|53100)$/;
// PostgreSQL's classes 08, 53 and 57P: connection, resources, and a shutdown or start.
const DOWN = /^(SQLITE_(BUSY|IOERR|CANTOPEN|READONLY).*|08...|53...|57P..|25006)$/;
// node-postgres gives these no code.
const DROPPED = /^(Connection terminated|timeout exceeded when trying to connect)|not queryable$/;
const SOCKET = /^(ECONN(REFUSED|RESET)|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;

const PROBE_BYTES = 256 * 1024;
const PROBE_EVERY_MS = 1000;
const ANSWER_MS = 5000;

/** "database_full" or "database_down" when that is what the error means, and otherwise null. */
export function outageOf({ code = '', message, syscall, errors }) {
  if (FULL.test(code)) return 'database_full';
  // Mail and Sefaz handle their own sockets' failures, and a client's has no system call.
  const isSocket = SOCKET.test(code) && (syscall || errors);
  return DOWN.test(code) || DROPPED.test(message) || isSocket ? 'database_down' : null;
}

/** Knows whether the database answers, and whether it has had room since it last ran out. */
export function watchDatabase(db) {
  let isFull = false;
  let probe;

  async function hasRoomAgain() {
    await db
      .insertInto('roomProbes')
      .values({ bytes: randomBytes(PROBE_BYTES) })
      .execute();
    await db.deleteFrom('roomProbes').execute();
    isFull = false;
  }

  /** Anyone may ask for the server's health, so writes are tried at a set pace. */
  function probeOnce() {
    if (!(probe?.until > performance.now())) {
      probe = { until: performance.now() + PROBE_EVERY_MS, result: hasRoomAgain() };
    }
    return probe.result;
  }

  /** Takes any error, and gives its outage if it is one. */
  function note(error) {
    const outage = outageOf(error);
    if (outage === 'database_full' && !isFull) [isFull, probe] = [true, undefined];
    return outage;
  }

  /** The present outage, or null. */
  const check = () =>
    new Promise(resolve => {
      const timer = setTimeout(resolve, ANSWER_MS, 'database_down');
      (isFull ? probeOnce() : sql`select 1`.execute(db))
        .then(
          () => resolve(null),
          error => resolve(note(error) ?? 'database_down'),
        )
        .finally(() => clearTimeout(timer));
    });

  return { note, check };
}
