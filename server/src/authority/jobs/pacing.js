import { createHash, randomUUID } from 'node:crypto';
import { isoTime } from '../../base/clock.js';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A name for something of a CNPJ's that gives nothing away, and differs from mode to mode. */
export const opaqueName = ({ installation, settings }, ...parts) =>
  createHash('sha256')
    .update([installation.databaseId, settings.AUTHORITY, ...parts].join('/'))
    .digest('base64url');

// A limit is `{ bucket, allowed, span }`. Each call leaves a mark in its bucket, which counts for
// that span of milliseconds, or else for an hour.

/** After a block, one mark closes a bucket for an hour. */
export const silenceIn = bucket => ({ bucket, allowed: 1 });

/** When every limit next has room, in milliseconds, or null if all have room now. */
export async function nextOpening({ db, clock }, limits) {
  const marks = await db
    .selectFrom('pacingMarks')
    .select(['bucket', 'until'])
    .where(
      'bucket',
      'in',
      limits.map(limit => limit.bucket),
    )
    .where('until', '>', isoTime(clock))
    .orderBy('until', 'desc')
    .execute();
  const openings = limits
    .map(({ bucket, allowed }) => marks.filter(mark => mark.bucket === bucket)[allowed - 1])
    .flatMap(mark => (mark ? Date.parse(mark.until) : []));
  return openings.length ? Math.max(...openings) : null;
}

/** An hour from now, to a whole minute, with at least one to spare for the authority's clock. */
export const anHourOn = clock => Math.ceil((clock.now() + HOUR + MINUTE) / MINUTE) * MINUTE;

/** Counts one call against each limit, and gives the marks' ids. */
export async function addMarks({ db, clock }, limits) {
  const marks = limits.map(({ bucket, span }) => ({
    id: randomUUID(),
    bucket,
    until: new Date(span ? clock.now() + span : anHourOn(clock)).toISOString(),
  }));
  if (marks.length) await db.insertInto('pacingMarks').values(marks).execute();
  return marks.map(mark => mark.id);
}

export async function removeMarks(db, ids) {
  if (ids.length) await db.deleteFrom('pacingMarks').where('id', 'in', ids).execute();
}

export const sweepMarks = ({ db, clock }) =>
  db.deleteFrom('pacingMarks').where('until', '<=', isoTime(clock)).execute();
