import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { isoTime } from '../../base/clock.js';
import { isPostgres } from '../../base/db/engine.js';
import { CALL_TIMEOUT_MS } from '../sefaz/transport.js';

/** Longer than the three calls that a job may make. One whose process died runs again after this. */
export const LEASE_MS = 4 * CALL_TIMEOUT_MS;

/** A job that is not due within this is not waited for, and is shown as "waiting until". */
export const SOON_MS = 10_000;

const CLAIM_LOCK = 7_301_001;

/**
 * Adds a job, or brings forward the one that the subject already has. Jobs that share a `lane` run
 * one at a time, highest `priority` first.
 */
export function enqueue({ db, clock }, { priority = 0, ...job }) {
  const due = { runAt: isoTime(clock), resting: 0 };
  const position = sql`(select coalesce(max("position"), 0) + 1 from jobs)`;
  return db
    .insertInto('jobs')
    .values({ id: randomUUID(), position, ...job, ...due, priority })
    .onConflict(conflict =>
      conflict
        .columns(['companyId', 'kind', 'subject'])
        // Now that two requests share it, neither may withdraw it.
        .doUpdateSet({
          ...due,
          tries: job.tries,
          operationId: null,
          priority: priority || undefined,
        }),
    )
    .execute();
}

function dueJobs(db, now) {
  const busyLanes = db.selectFrom('jobs').select('lane').where('leasedUntil', '>', now);
  return db
    .selectFrom('jobs as job')
    .select('job.id')
    .where('job.runAt', '<=', now)
    .where('job.lane', 'not in', busyLanes)
    .where(({ not, exists, selectFrom }) =>
      // A document's events keep their order, even while the first waits for another try.
      not(
        exists(
          selectFrom('jobs as earlier')
            .select('earlier.id')
            .whereRef('earlier.documentId', '=', 'job.documentId')
            .whereRef('earlier.kind', '=', 'job.kind')
            .whereRef('earlier.position', '<', 'job.position'),
        ),
      ),
    );
}

/**
 * Leases the next job that is due and whose lane is free, leaving out `skippedLanes`. The companies
 * that have been `served` come after all others.
 */
export async function claimJob({ db, clock }, { skippedLanes, served }) {
  const next = dueJobs(db, isoTime(clock))
    .where('job.lane', 'not in', ['', ...skippedLanes])
    .orderBy(eb => eb('job.companyId', 'in', ['', ...served]))
    .orderBy('job.priority', 'desc')
    .orderBy('job.position')
    .limit(1);
  const claim = db =>
    db
      .updateTable('jobs')
      .set({ lease: randomUUID(), leasedUntil: isoTime(clock, LEASE_MS) })
      .where('id', '=', next)
      .returningAll()
      .executeTakeFirst();
  if (!isPostgres(db)) return claim(db);
  if (!(await next.executeTakeFirst())) return undefined;
  // Processes take turns, or two could each see the same lane as free.
  return db.transaction().execute(async db => {
    await sql`select pg_advisory_xact_lock(${CLAIM_LOCK})`.execute(db);
    return claim(db);
  });
}

/** When the first job after `now` falls due, in milliseconds. */
export async function nextDueTime(db, now) {
  const { runAt } = await db
    .selectFrom('jobs')
    .select(eb => eb.fn.min('runAt').as('runAt'))
    .where('runAt', '>', new Date(now).toISOString())
    .executeTakeFirstOrThrow();
  return runAt ? Date.parse(runAt) : Infinity;
}

/** The company's row, with its other writers held off. Taken before any job's row, always. */
function lockedCompany(db, companyId) {
  return db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', companyId)
    .$if(isPostgres(db), query => query.forNoKeyUpdate())
    .executeTakeFirst();
}

/** Runs `work` in a transaction, unless the job was cancelled or another process has taken it. */
export function underLease(db, { id, companyId, lease }, work) {
  return db.transaction().execute(async db => {
    const company = await lockedCompany(db, companyId);
    const job = await db
      .selectFrom('jobs')
      .selectAll()
      .where(eb => eb.and({ id, lease }))
      .$if(isPostgres(db), query => query.forUpdate())
      .executeTakeFirst();
    return job && work({ db, company, job });
  });
}

/** How many of the company's jobs of its kind come before this one. */
export async function jobsAhead(db, { companyId, kind, priority, position }) {
  const { count } = await db
    .selectFrom('jobs')
    .select(eb => eb.fn.countAll().as('count'))
    .where(eb => eb.and({ companyId, kind }))
    .where(eb =>
      eb('priority', '>', priority).or(
        eb('priority', '=', priority).and('position', '<', position),
      ),
    )
    .executeTakeFirstOrThrow();
  return count;
}

export const finishJob = (db, job) => db.deleteFrom('jobs').where('id', '=', job.id).execute();

export const changeJob = (db, job, fields) =>
  db.updateTable('jobs').set(fields).where('id', '=', job.id).execute();

/** Gives the job back until `time`. */
export function postponeJob({ db, clock }, job, time, fields) {
  return changeJob(db, job, {
    runAt: new Date(time).toISOString(),
    resting: Number(time - clock.now() > SOON_MS),
    lease: null,
    leasedUntil: null,
    ...fields,
  });
}
