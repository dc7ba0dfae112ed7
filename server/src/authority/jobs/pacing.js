import { createHash, randomUUID } from 'node:crypto';
import { isoTime } from '../../base/clock.js';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

/** A name for something of a CNPJ's that gives nothing away, and differs from mode to mode. */
export const opaqueName = ({ installation, settings }, ...parts) =>
  createHash('sha256')
    .update([installation.databaseId, settings.AUTHORITY, ...parts].join('/'))
    .digest('base64url');

// A limit is `{ bucket, perHour }`. Each call leaves a mark in its bucket, which counts for an hour.

/** When every limit next has room, in milliseconds, or null if all have room now. */
export async function nextOpening({ db, clock }, limits) {
  const marks = await db
    .selectFrom('pacingMarks')
    .selectAll()
    .where(
      'bucket',
      'in',
      limits.map(limit => limit.bucket),
    )
    .where('until', '>', isoTime(clock))
    .orderBy('until', 'desc')
    .execute();
  const openings = limits
    .map(({ bucket, perHour }) => marks.filter(mark => mark.bucket === bucket)[perHour - 1])
    .flatMap(mark => (mark ? Date.parse(mark.until) : []));
  return openings.length ? Math.max(...openings) : null;
}

/** An hour from now, to a whole minute, with at least one to spare for the authority's clock. */
export const anHourOn = clock => Math.ceil((clock.now() + HOUR + MINUTE) / MINUTE) * MINUTE;

export async function addMark({ db, clock }, bucket) {
  const id = randomUUID();
  const until = new Date(anHourOn(clock)).toISOString();
  await db.insertInto('pacingMarks').values({ id, bucket, until }).execute();
  return id;
}

export const removeMark = (db, id) => db.deleteFrom('pacingMarks').where('id', '=', id).execute();

export const sweepMarks = ({ db, clock }) =>
  db.deleteFrom('pacingMarks').where('until', '<=', isoTime(clock)).execute();
