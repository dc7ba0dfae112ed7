import { z } from 'zod';
import { presentDocuments } from '../../documents/records/present.js';

const PAGE = 1000;

async function changesSince({ db, clock, installation, company, query }) {
  const { epoch } = installation;
  // After a restore, the device's cursor counts changes that this database never had. One that is
  // ahead of ours gives away a database that was copied back by hand, with its old epoch.
  const reset = (query.epoch ?? epoch) !== epoch || query.cursor > company.changeSeq;
  const after = reset ? 0 : query.cursor;
  const rows = await db
    .selectFrom('documents')
    .selectAll()
    .where('companyId', '=', company.id)
    .where('seq', '>', after)
    .orderBy('seq')
    .limit(query.limit)
    .execute();
  return {
    epoch,
    reset,
    items: await presentDocuments({ db, clock }, rows),
    cursor: rows.at(-1)?.seq ?? after,
    more: rows.length === query.limit,
  };
}

export const syncRoutes = [
  {
    method: 'get',
    path: '/companies/:companyId/changes',
    access: 'member',
    summary: 'The documents changed or deleted since a cursor, oldest change first',
    query: z.object({
      cursor: z.coerce.number().int().min(0).default(0),
      epoch: z.string().optional(),
      limit: z.coerce.number().int().min(1).max(PAGE).default(PAGE),
    }),
    handle: changesSince,
  },
];
