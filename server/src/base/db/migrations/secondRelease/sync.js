import { sql } from 'kysely';
import { isPostgres } from '../../engine.js';
import { addColumns } from '../steps.js';

const notifier = (name, column) => `
  create function ${name}() returns trigger language plpgsql as
  $$ begin perform pg_notify('taxdocs_changes', old."${column}"); return null; end $$`;

const trigger = (table, events, name) =>
  `create trigger notice after ${events} on ${table} for each row execute function ${name}()`;

/** PostgreSQL delivers these notices at the commit, to every server. */
const NOTICES = [
  notifier('notify_company', 'id'),
  notifier('notify_user', 'userId'),
  trigger('companies', 'update', 'notify_company'),
  trigger('memberships', 'delete or update', 'notify_user'),
  trigger('sessions', 'delete or update of "endReason"', 'notify_user'),
];

export async function addSync(db) {
  // Null in the replies that the first release kept, which replay whatever the body.
  await addColumns(db, 'idempotentReplies', { fingerprint: 'text' });
  if (isPostgres(db)) for (const statement of NOTICES) await sql.raw(statement).execute(db);
}
