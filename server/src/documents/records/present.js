import { flagsOf } from '#core';
import { pdfKindOf, pdfVersionOf, xmlVersionOf } from './printed.js';

// JSON leaves these out. Taking them off with a rest pattern costs several times as much.
const INTERNAL = {
  authorityDigest: undefined,
  xmlFileId: undefined,
  pdfFileId: undefined,
  pdfPages: undefined,
  undrawableXmlId: undefined,
  undrawablePdfId: undefined,
};

function presentRow(row, events, now) {
  const pdfKind = pdfKindOf(row);
  return {
    ...row,
    ...INTERNAL,
    disputed: Boolean(row.disputed),
    bookmarked: Boolean(row.bookmarked),
    consulting: Boolean(row.consulting),
    notAParty: Boolean(row.notAParty),
    concludedElsewhere: Boolean(row.concludedElsewhere),
    cancelledByFile: Boolean(row.cancelledByFile),
    addressedElsewhere: Boolean(row.addressedElsewhere),
    flags: flagsOf(row, now),
    details: JSON.parse(row.details),
    dock: JSON.parse(row.dock),
    instalments: JSON.parse(row.instalments) ?? [],
    hasXml: Boolean(row.xmlFileId),
    xmlVersion: xmlVersionOf(row),
    pdfKind,
    pdfVersion: pdfVersionOf(row, now),
    pdfUrl: pdfKind && `/documents/${row.id}/pdf`,
    syncState: 'synced',
    events,
  };
}

/** Rows as the API shows them, each with its timeline. */
export async function presentDocuments({ db, clock }, rows) {
  if (!rows.length) return [];
  const timelines = new Map(rows.map(row => [row.id, []]));
  const events = await db
    .selectFrom('events')
    .leftJoin('users', 'users.id', 'events.createdBy')
    .selectAll('events')
    .select('users.email as createdByEmail')
    .where('documentId', 'in', [...timelines.keys()])
    .orderBy('events.createdAt')
    .execute();
  for (const event of events) timelines.get(event.documentId).push(event);
  return rows.map(row => presentRow(row, timelines.get(row.id), clock.now()));
}

export const presentDocument = async (call, row) => (await presentDocuments(call, [row]))[0];
