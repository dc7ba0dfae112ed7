import { sql } from 'kysely';

const COLUMNS = {
  users: ['verifiedAt', 'verifyHash', 'verifyExpiresAt', 'language', 'erasedAt', 'erasedEmail'],
  companies: ['erasedAt'],
  invitations: ['proofHash'],
  sessions: ['endDetails'],
};

/** Without these, following a link or erasing one account would read a whole table. */
const LOOKED_UP = [
  ['users', 'verifyHash'],
  ['documents', 'createdBy'],
  ['documents', 'arrivedBy'],
  ['events', 'createdBy'],
  ['invitations', 'invitedBy'],
  ['idempotentReplies', 'companyId'],
  ['sessions', 'expiresAt'],
];

/** Verified addresses, the reason that a session ended, and erasures that are under way. */
export async function addAccountStates(db) {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    for (const name of columns) await db.schema.alterTable(table).addColumn(name, 'text').execute();
  }
  for (const [table, column] of LOOKED_UP) {
    await db.schema
      .createIndex(`${table}With_${column}`)
      .on(table)
      .column(column)
      .where(sql.ref(column), 'is not', null)
      .execute();
  }
}
