import { randomUUID } from 'node:crypto';
import { isoTime } from '../../base/clock.js';

/** Keeps items of the authority's, `{ nsu, bytes }`, as they came, to be filed or as `unreadable`. */
export async function storeItems({ db, clock, company }, family, items, unreadable = false) {
  const common = { companyId: company.id, family, receivedAt: isoTime(clock) };
  const rows = items.map(({ nsu = null, bytes }) => ({
    ...common,
    id: randomUUID(),
    nsu,
    bytes,
    unreadable: Number(unreadable),
  }));
  if (rows.length) await db.insertInto('feedItems').values(rows).execute();
}

/** For an item that came by key, and may well come again the same. */
export async function storeUnreadable(step, family, item) {
  const held = await step.db
    .selectFrom('feedItems')
    .select('id')
    .where('companyId', '=', step.company.id)
    .where('bytes', '=', item.bytes)
    .executeTakeFirst();
  if (!held) await storeItems(step, family, [item], true);
}
