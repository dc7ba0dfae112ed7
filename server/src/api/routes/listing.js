import { listFilters } from '../../documents/listing/filters.js';
import { findInside, listDocuments, listQuery } from '../../documents/listing/list.js';
import { totalsOf } from '../../documents/listing/totals.js';
import { presentAsJson } from '../../documents/records/present.js';

const COMMA = Buffer.from(',');

const withLine = (json, matchedLine) =>
  Buffer.from(JSON.stringify({ ...JSON.parse(json), matchedLine }));

async function sendPage(call) {
  const { rows, lines, nextCursor } = await listDocuments(call, call.company.id, call.query);
  const items = (await presentAsJson(call, rows)).flatMap((json, index) => {
    const line = lines.get(rows[index].id);
    return json ? [COMMA, line ? withLine(json, line) : json] : [];
  });
  const [start, end] = ['{"items":[', `],"nextCursor":${JSON.stringify(nextCursor)}}`];
  const page = Buffer.concat([Buffer.from(start), ...items.slice(1), Buffer.from(end)]);
  call.response.type('json').send(page);
}

export const listingRoutes = [
  {
    method: 'get',
    path: '/companies/:companyId/documents',
    access: 'member',
    summary: 'List and search documents: exact matches first, then newest capture first',
    query: listQuery,
    handle: sendPage,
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
