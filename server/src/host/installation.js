import { randomUUID } from 'node:crypto';

/** The database's own record: its identity for devices, and the mode it was created in. */
export async function readInstallation(db, settings) {
  await db
    .insertInto('installation')
    .values({ id: 1, databaseId: randomUUID(), epoch: randomUUID(), authority: settings.AUTHORITY })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
}
