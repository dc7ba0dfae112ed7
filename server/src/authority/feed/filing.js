import { lockCompany } from '../../accounts/members/memberships.js';
import { outageOf } from '../../base/db/outage.js';
import { loggable } from '../../base/loggable.js';
import { findDocument } from '../../documents/records/records.js';
import { storeItems } from '../consultation/inbox.js';
import { receiveItem } from '../consultation/verdicts.js';
import { obeyOrder } from '../events/standingOrder.js';
import { enqueue } from '../jobs/queue.js';
import { conclude, inStep } from '../jobs/step.js';
import { openItem } from '../sefaz/items.js';

// The authority sends a lot once. Its bytes are saved with the cursor, and a job of their own then
// reads them. What cannot be read stays in `feedItems`, where the admin sees it.

const AT_A_TIME = 20;
const SLICE_MS = 15;

const requestFiling = (step, id) =>
  enqueue(step, { kind: 'filing', companyId: id, subject: id, lane: `filing/${id}` });

export async function acceptItems(step, family, items) {
  if (!items.length) return;
  await storeItems(step, family, items);
  await requestFiling(step, step.company.id);
}

const markUnreadable = (db, { id }) =>
  db.updateTable('feedItems').set({ unreadable: 1 }).where('id', '=', id).execute();

async function fileItem(step, row) {
  const { db, company } = step;
  const item = openItem(row.family, row.bytes);
  if (!(await receiveItem(step, item))) return markUnreadable(db, row);
  if (item.kind === 'summary' && company.awareAutomatically) {
    await obeyOrder(step, await findDocument(db, company.id, item.accessKey));
  }
  return db.deleteFrom('feedItems').where('id', '=', row.id).execute();
}

/** The job that files a few of a company's items, and comes back for the rest in its turn. */
export async function fileItems(services, job) {
  let current;
  async function fileSome(step) {
    const end = performance.now() + SLICE_MS;
    const rows = await step.db
      .selectFrom('feedItems')
      .selectAll()
      .where(eb => eb.and({ companyId: job.companyId, unreadable: 0 }))
      .orderBy('receivedAt')
      .orderBy('nsu')
      .limit(AT_A_TIME)
      .execute();
    const mayBeMore = rows.length === AT_A_TIME;
    while (rows.length && (!current || performance.now() < end)) {
      await fileItem(step, (current = rows.shift()));
    }
    current = undefined;
    await conclude(step, rows.length || mayBeMore ? { at: step.clock.now() } : null);
  }

  try {
    await services.turns.take(job.companyId, () => inStep(services, job, fileSome));
  } catch (error) {
    if (!current || outageOf(error)) throw error;
    // A fault of ours with one item must not hold up those behind it.
    services.log.error({ error: loggable(error) }, 'an item of the feed could not be filed');
    await inStep(services, job, async step => {
      await markUnreadable(step.db, current);
      await conclude(step, { at: step.clock.now() });
    });
  }
}

/** Gives what could not be read another try, since a server that has just started may be newer. */
export async function retryUnreadable({ db, clock }) {
  const owners = await db.selectFrom('feedItems').select('companyId').distinct().execute();
  for (const { companyId } of owners) {
    await db.transaction().execute(async db => {
      await lockCompany(db, companyId);
      await db
        .updateTable('feedItems')
        .set({ unreadable: 0 })
        .where('companyId', '=', companyId)
        .execute();
      await requestFiling({ db, clock }, companyId);
    });
  }
}
