import { addColumns, addIndex } from '../steps.js';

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
  await addColumns(db, 'users', {
    verifiedAt: 'text',
    verifyHash: 'text',
    verifyExpiresAt: 'text',
    language: 'text',
    erasedAt: 'text',
    erasedEmail: 'text',
  });
  await addColumns(db, 'companies', { erasedAt: 'text' });
  await addColumns(db, 'invitations', { proofHash: 'text' });
  await addColumns(db, 'sessions', { endDetails: 'text' });
  for (const [table, column] of LOOKED_UP) {
    await addIndex(db, `${table}With_${column}`, table, [column], `"${column}" is not null`);
  }
}
