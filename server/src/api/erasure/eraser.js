import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'kysely';
import { cnpjRoot, coalesce } from '#core';
import { forgetCursors } from '../../authority/feed/subscription.js';
import { isPostgres } from '../../base/db/engine.js';
import { inTransaction } from '../../base/db/transaction.js';
import { loggable } from '../../base/loggable.js';
import { confirmationQuery } from './confirmation.js';
import { closeIdleDemos } from './idleDemos.js';
import { emptyCompany, unsignAll } from './rows.js';

const SWEEP_EVERY_MS = 5 * 60_000;
/** A reply waits for companies with up to this many documents, but never as long as the app would. */
const SMALL = { documents: 1000, waitMs: 10_000 };

class Stopped extends Error {}

/** Rewriting a file of this size holds the event loop for about a tenth of a second. */
const REWRITTEN_BYTES = 8 * 1024 * 1024;

/** SQLite leaves pieces of the rows that it has moved in pages' unused parts, until a vacuum. */
async function rewriteIfSmall(db) {
  if (isPostgres(db)) return;
  const { rows } = await sql`select page_count * page_size as bytes
    from pragma_page_count, pragma_page_size`.execute(db);
  if (rows[0].bytes <= REWRITTEN_BYTES) await sql`vacuum`.execute(db);
}

/** The write-ahead log still holds the pages as they were. Gives false if a backup is reading it. */
const emptyLog = db =>
  isPostgres(db) ||
  db.connection().execute(async db => {
    const pragma = async text => (await sql.raw(`pragma ${text}`).execute(db)).rows[0];
    const { timeout } = await pragma('busy_timeout');
    // Waiting for that reader would hold the event loop.
    await pragma('busy_timeout = 0');
    const restore = () => pragma(`busy_timeout = ${timeout}`);
    return !(await pragma('wal_checkpoint(truncate)').finally(restore)).busy;
  });

/** What lies outside the tables, or belongs to a CNPJ that no other company has. */
async function forgetCompany(services, { id, cnpj }) {
  await services.mailer.forget(id);
  const branches = await services.db
    .selectFrom('companies')
    .select('cnpj')
    .where('cnpj', 'like', `${cnpjRoot(cnpj)}%`)
    .where('erasedAt', 'is', null)
    .execute();
  if (branches.some(branch => branch.cnpj === cnpj)) return;
  services.sandbox?.forget(cnpj, { hasBranches: branches.length > 0 });
  await forgetCursors(services, { cnpj });
}

async function isSmall(db, companies) {
  if (!companies.length) return true;
  const ids = companies.map(company => company.id);
  const documents = db.selectFrom('documents').select('companyId').where('companyId', 'in', ids);
  return !(await documents.limit(1).offset(SMALL.documents).executeTakeFirst());
}

/**
 * Erases, in short turns, the companies and users that closing.js has marked. A sweep at the start
 * and every few minutes takes up whatever a kill or a failure cut off, and the demos left unused.
 */
export function startEraser(services) {
  const { db, turns, mailer, log } = services;
  const underWay = new Map();
  let stopped = false;
  // A kill may have come between an erasure's last commit and this.
  let logIsClean = false;

  const warn = error =>
    error instanceof Stopped || log.warn({ error: loggable(error) }, 'erasure put off');

  const unlessStopped =
    work =>
    async (...args) => {
      if (stopped) throw new Stopped();
      return work(...args);
    };

  const paceFor = id => ({
    db,
    read: query =>
      turns.take(
        id,
        unlessStopped(() => query.execute()),
      ),
    writeEach: (rows, write) => turns.writeEach(id, rows, unlessStopped(write)),
  });

  /** The marked row goes last, and takes with it whatever a request under way has added since. */
  function eraseOnce(table, id, empty) {
    async function erase() {
      await empty(paceFor(id));
      await turns.take(id, async () => {
        await db.deleteFrom(table).where('id', '=', id).execute();
        await rewriteIfSmall(db).catch(warn);
        logIsClean = await emptyLog(db);
      });
    }
    if (!underWay.has(id))
      underWay.set(
        id,
        erase().finally(() => underWay.delete(id)),
      );
    return underWay.get(id);
  }

  async function eraseAll({ companies, users }) {
    // At once, since a new account may soon have the same address.
    for (const user of users) await mailer.forget(user.erasedEmail);
    for (const company of companies) {
      await eraseOnce('companies', company.id, async pace => {
        await emptyCompany(pace, company.id);
        await forgetCompany(services, company);
      });
    }
    for (const user of users) await eraseOnce('users', user.id, pace => unsignAll(pace, user));
  }

  const sweep = coalesce(
    unlessStopped(async () => {
      await closeIdleDemos(services);
      const marked = table =>
        db.selectFrom(table).selectAll().where('erasedAt', 'is not', null).execute();
      await eraseAll({ companies: await marked('companies'), users: await marked('users') });
      logIsClean ||= await emptyLog(db);
    }),
  );

  const running = new Set();
  function inBackground(work) {
    const done = work.catch(warn).finally(() => running.delete(done));
    running.add(done);
    return done;
  }
  const timer = setInterval(() => inBackground(sweep()), SWEEP_EVERY_MS).unref();
  inBackground(sweep());

  return {
    sweep,

    /** Resolves once what is small is gone, and at once for what is large. */
    async finish(closed) {
      const waits = await isSmall(db, closed.companies);
      const done = inBackground(eraseAll(closed));
      if (waits) await Promise.race([done, delay(SMALL.waitMs, null, { ref: false })]);
    },

    async stop() {
      stopped = true;
      clearInterval(timer);
      await Promise.all(running);
    },
  };
}

/** The parts of a route whose `close(call)` runs in a transaction, and gives what it closed. */
export const erasing = close => ({
  query: confirmationQuery,
  transaction: false,
  handle: call => inTransaction(call, close),
  afterCommit: ({ eraser }, closed) => eraser.finish(closed),
});
