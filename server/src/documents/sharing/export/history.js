import { randomUUID } from 'node:crypto';
import { CONTENTS } from '#core';
import { isoTime } from '../../../base/clock.js';

// Each export is a row: waiting, running, then finished or failed. What it sent of each document
// counts only once it has finished, so a download that was cut leaves everything still to be sent.

const DAY_MS = 86_400_000;

export async function createExport({ db, clock }, fields) {
  await db
    .deleteFrom('exports')
    .where('companyId', '=', fields.companyId)
    .where('createdAt', '<', isoTime(clock, -DAY_MS))
    .where(({ exists, not, selectFrom }) =>
      not(
        exists(
          selectFrom('exportedDocuments')
            .select('exportId')
            .whereRef('exportId', '=', 'exports.id'),
        ),
      ).or('state', '!=', 'finished'),
    )
    .execute();
  const id = randomUUID();
  await db
    .insertInto('exports')
    .values({ id, ...fields, state: 'waiting', createdAt: isoTime(clock) })
    .execute();
  return id;
}

export const updateExport = (db, id, fields) =>
  db.updateTable('exports').set(fields).where('id', '=', id).execute();

export function finishExport({ db, clock }, id, companyId, tally) {
  const position = db
    .selectFrom('exports')
    .select(eb => eb(eb.fn.coalesce(eb.fn.max('position'), eb.lit(0)), '+', eb.lit(1)).as('next'))
    .where('companyId', '=', companyId);
  return db
    .updateTable('exports')
    .set({ state: 'finished', finishedAt: isoTime(clock), position })
    .set({ done: tally.count, tally: JSON.stringify(tally) })
    .where('id', '=', id)
    .where('state', '=', 'running')
    .execute();
}

const described = (db, companyId) =>
  db
    .selectFrom('exports')
    .leftJoin('users', 'users.id', 'exports.userId')
    .select(['exports.id', 'state', 'done', 'tally', 'contents', 'month', 'changed', 'finishedAt'])
    .select('users.email as createdByEmail')
    .where('companyId', '=', companyId);

const present = row =>
  row ? { ...row, changed: Boolean(row.changed), tally: JSON.parse(row.tally) } : null;

export const findExport = async (db, companyId, id) =>
  present(await described(db, companyId).where('exports.id', '=', id).executeTakeFirst());

export const lastExport = async (db, companyId) =>
  present(
    await described(db, companyId)
      .where('state', '=', 'finished')
      .where('isList', '=', 0)
      .orderBy('position', 'desc')
      .limit(1)
      .executeTakeFirst(),
  );

/** What finished exports sent of these documents, the latest first. */
export const deliveriesOf = (db, ids) =>
  db
    .selectFrom('exportedDocuments')
    .innerJoin('exports', 'exports.id', 'exportId')
    .select(['documentId', 'exportId', 'fingerprint', 'contents'])
    .where('documentId', 'in', ids)
    .where('state', '=', 'finished')
    .orderBy('position', 'desc')
    .execute();

const latestWith = (sent, part) => sent.find(({ contents }) => CONTENTS[contents].includes(part));

/** "new", "changed", or null when every kind of file asked for last went as it is today. */
export function changeSince(sent, contents, fingerprint) {
  const latest = CONTENTS[contents].map(part => latestWith(sent, part));
  if (latest.every(each => each?.fingerprint === fingerprint)) return null;
  return latest.some(Boolean) ? 'changed' : 'new';
}

/** Notes what an export is sending, and forgets the deliveries that later ones have replaced. */
export async function recordDeliveries(db, exportId, items) {
  const replaced = new Map();
  for (const { sent } of items) {
    const latest = CONTENTS.all.map(part => latestWith(sent, part));
    for (const { exportId: id, documentId } of sent.filter(each => !latest.includes(each))) {
      replaced.set(id, [...(replaced.get(id) ?? []), documentId]);
    }
  }
  for (const [id, documentIds] of replaced) {
    await db
      .deleteFrom('exportedDocuments')
      .where('exportId', '=', id)
      .where('documentId', 'in', documentIds)
      .execute();
  }
  await db
    .insertInto('exportedDocuments')
    .values(items.map(({ row, fingerprint }) => ({ documentId: row.id, exportId, fingerprint })))
    .onConflict(conflict =>
      conflict
        .columns(['documentId', 'exportId'])
        .doUpdateSet(eb => ({ fingerprint: eb.ref('excluded.fingerprint') })),
    )
    .execute();
}
