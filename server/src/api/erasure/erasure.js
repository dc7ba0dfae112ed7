import { sql } from 'kysely';
import { Refusal } from '#core';
import { companiesOf } from '../../accounts/companies/records.js';
import { isPostgres } from '../../base/db/engine.js';
import { unsignDockWork } from '../../documents/dock/records.js';
import { changeDocument } from '../../documents/records/records.js';
import { forgetCursors } from '../../authority/feed/subscription.js';
import {
  adminsOf,
  lockCompany,
  membershipsOf,
  removeMembership,
} from '../../accounts/members/memberships.js';
import { blankInReplies, dropRepliesAbout } from './keptReplies.js';
import { endSessions } from '../../accounts/users/sessions.js';
import { lockUser } from '../../accounts/users/users.js';

// Erasing takes two steps: rows go inside a transaction, which gives `{ companies, users }`, and
// `eraseTraces` then clears what lies outside the tables.

/** Erases a user who has no company left. Their captures stay with the companies, unsigned. */
async function eraseUser(db, user) {
  const declared = await db
    .selectFrom('documents')
    .select(['id', 'companyId'])
    .where(
      'id',
      'in',
      db.selectFrom('events').select('documentId').where('createdBy', '=', user.id),
    )
    .execute();
  // Timelines show who declared each event, so devices must fetch them again.
  for (const document of declared) await changeDocument(db, document);

  await unsignDockWork(db, user.email);
  await blankInReplies(db, user.email);
  await blankInReplies(db, user.id);
  await db
    .updateTable('documents')
    .set({ createdBy: null })
    .where('createdBy', '=', user.id)
    .execute();
  await db.deleteFrom('invitations').where('email', '=', user.email).execute();
  await endSessions(db, user.id, 'account_deleted');
  await db.deleteFrom('users').where('id', '=', user.id).execute();
}

/** Ends a membership, and erases the user if it was their last and they had asked for that. */
export async function dismissMember(db, companyId, userId) {
  const user = await lockUser(db, userId);
  await removeMembership(db, companyId, userId);
  if (user.deletionRequestedAt && !(await membershipsOf(db, userId)).length) {
    await eraseUser(db, user);
    return { companies: [], users: [user] };
  }
  await endSessions(db, userId, 'access_removed');
  return { companies: [], users: [] };
}

/** The companies that would go with the account: those with no other admin. */
export async function companiesOnlyAdministeredBy(db, userId) {
  const companies = [];
  for (const { id, name, cnpj, role } of await companiesOf(db, userId)) {
    if (role === 'admin' && (await adminsOf(db, id)).length === 1)
      companies.push({ id, name, cnpj });
  }
  return companies;
}

export async function eraseAccount(db, user) {
  const memberships = await membershipsOf(db, user.id);
  if (memberships.length && !memberships.some(({ role }) => role === 'admin'))
    throw new Refusal('admin_only');
  // Two admins who leave at once must not each count on the other.
  for (const { companyId } of memberships) await lockCompany(db, companyId);

  const erased = { companies: [], users: [user] };
  for (const { id: companyId } of await companiesOnlyAdministeredBy(db, user.id)) {
    const others = await db
      .selectFrom('memberships')
      .select('userId')
      .where('companyId', '=', companyId)
      .where('userId', '<>', user.id)
      .execute();
    for (const { userId } of others)
      erased.users.push(...(await dismissMember(db, companyId, userId)).users);
    await dropRepliesAbout(db, companyId);
    erased.companies.push(
      await db
        .deleteFrom('companies')
        .where('id', '=', companyId)
        .returningAll()
        .executeTakeFirst(),
    );
  }
  await eraseUser(db, user);
  return erased;
}

export async function eraseTraces(services, { companies, users }) {
  const { db, mailer, sandbox } = services;
  if (!companies.length && !users.length) return;
  await mailer.forget({
    companyIds: companies.map(company => company.id),
    emails: users.map(user => user.email),
  });
  for (const { cnpj } of companies) {
    const twin = await db.selectFrom('companies').select('id').where('cnpj', '=', cnpj).execute();
    if (twin.length) continue;
    sandbox?.forget(cnpj);
    await forgetCursors(services, { cnpj });
  }
  // The write-ahead log still holds the pages as they were.
  if (!isPostgres(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
