import { ownedBy, primary, required, startsAt } from '../columns.js';

export async function createAccountTables(db) {
  await db.schema
    .createTable('installation')
    .addColumn('id', 'integer', primary)
    .addColumn('databaseId', 'text', required)
    .addColumn('epoch', 'text', required)
    .addColumn('authority', 'text', required)
    .addColumn('keyFingerprint', 'text')
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', column => column.notNull().unique())
    .addColumn('passwordHash', 'text', required)
    .addColumn('plan', 'text')
    .addColumn('deletionRequestedAt', 'text')
    .addColumn('resetHash', 'text', column => column.unique())
    .addColumn('resetExpiresAt', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('companies')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('cnpj', 'text', required)
    .addColumn('uf', 'text', required)
    .addColumn('certificateId', 'text')
    .addColumn('consultAfterCapture', 'integer', startsAt(0))
    .addColumn('receiveAutomatically', 'integer', startsAt(0))
    .addColumn('feedNotice', 'text')
    .addColumn('changeSeq', 'bigint', startsAt(0))
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('memberships')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('companyId', 'text', ownedBy('companies'))
    .addColumn('role', 'text', required)
    .addPrimaryKeyConstraint('membershipKey', ['userId', 'companyId'])
    .execute();
  await db.schema.createIndex('companyMembers').on('memberships').column('companyId').execute();

  await db.schema
    .createTable('invitations')
    .addColumn('id', 'text', primary)
    .addColumn('companyId', 'text', ownedBy('companies'))
    .addColumn('invitedBy', 'text', ownedBy('users'))
    .addColumn('email', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('tokenHash', 'text', column => column.notNull().unique())
    .addColumn('expiresAt', 'text', required)
    .addUniqueConstraint('invitee', ['companyId', 'email'])
    .execute();

  await createSessionTables(db);
}

async function createSessionTables(db) {
  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    // An ended session keeps only its reason, for the device to hear when it next calls.
    .addColumn('userId', 'text', column => column.references('users.id').onDelete('cascade'))
    .addColumn('endReason', 'text')
    .addColumn('expiresAt', 'text', required)
    .execute();
  await db.schema.createIndex('userSessions').on('sessions').column('userId').execute();

  await db.schema
    .createTable('sessionTokens')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('refreshHash', 'text', column => column.notNull().unique())
    .addColumn('sessionId', 'text', ownedBy('sessions'))
    .addColumn('generation', 'integer', required)
    .addColumn('tokenExpiresAt', 'text', required)
    .execute();
  await db.schema.createIndex('tokensOfSession').on('sessionTokens').column('sessionId').execute();

  await db.schema
    .createTable('attempts')
    .addColumn('key', 'text', primary)
    .addColumn('count', 'integer', required)
    .addColumn('resetsAt', 'text', required)
    .execute();
  await db.schema.createIndex('attemptEnds').on('attempts').column('resetsAt').execute();
}
