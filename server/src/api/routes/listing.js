import { listFilters } from '../../documents/listing/filters.js';
import { findInside, listDocuments, listQuery } from '../../documents/listing/list.js';
import { totalsOf } from '../../documents/listing/totals.js';
import { presentDocuments } from '../../documents/records/present.js';

export const listingRoutes = [
  {
    method: 'get',
    path: '/companies/:companyId/documents',
    access: 'member',
    summary: 'List and search documents: exact matches first, then newest capture first',
    query: listQuery,
    async handle(call) {
      const { rows, lines, nextCursor } = await listDocuments(call, call.company.id, call.query);
      const items = await presentDocuments(call, rows);
      for (const item of items) item.matchedLine = lines.get(item.id);
      return { items, nextCursor };
    },
  },
  {
    method: 'get',
    path: '/companies/:companyId/totals',
    access: 'member',
    summary: 'The count and the sum of what the same filters list, and what the sum leaves out',
    query: listFilters,
    handle: call => totalsOf(call, call.company.id, call.query),
  },
  {
    method: 'get',
    path: '/companies/:companyId/item-matches',
    access: 'member',
    summary: 'The keys of the documents that a search finds only by an item, each with that item',
    query: listFilters.pick({ q: true, deleted: true }),
    handle: call => findInside(call, call.company.id, call.query),
  },
];
