import { sql } from 'kysely';
import { isPostgres } from '../engine.js';

// Both engines store times as ISO text in UTC and booleans as 0 or 1, so queries need no twin.

export const primary = column => column.primaryKey().notNull();

export const required = column => column.notNull();

export const startsAt = value => column => column.notNull().defaultTo(value);

export const ownedBy = table => column =>
  column.notNull().references(`${table}.id`).onDelete('cascade');

export const bytesType = db => (isPostgres(db) ? 'bytea' : 'blob');

/** Text that sorts by its bytes on both engines. */
export const sortedText = db => (isPostgres(db) ? sql`text collate "C"` : 'text');
