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
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('tokenHash', 'text', column => column.notNull().unique())
    .addColumn('tokenExpiresAt', 'text', required)
    .addColumn('refreshHash', 'text', column => column.notNull().unique())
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
}
