import { randomUUID } from 'node:crypto';
import { SetupError } from './setupError.js';

export const installationOf = db =>
  db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();

/** The database's own record: its identity for devices, and the mode it was created in. */
export async function readInstallation(db, settings) {
  await db
    .insertInto('installation')
    .values({ id: 1, databaseId: randomUUID(), epoch: randomUUID(), authority: settings.AUTHORITY })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const installation = await installationOf(db);
  if (installation.authority === settings.AUTHORITY) return installation;

  const otherWay =
    settings.AUTHORITY === 'production'
      ? 'or carry the trial into production with "taxdocs go-live"'
      : 'or use another DATA_DIR or DATABASE_URL';
  throw new SetupError(
    `This database is in ${installation.authority} mode, and AUTHORITY is ${settings.AUTHORITY}.\n` +
      `Set AUTHORITY=${installation.authority}, ${otherWay}.`,
  );
}
