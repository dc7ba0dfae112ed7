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

/**
 * For each `{ id, seq }`, the Document as a Buffer of JSON; one erased meanwhile has none. Reading
 * and presenting rows is most of a list's cost, and a page changes little between requests.
 */
export async function presentAsJson(call, heads) {
  const cache = call.keptJson(call.clock.now());
  const found = new Map(heads.map(head => [head.id, cache.get(head)]));
  const missing = heads.map(head => head.id).filter(id => !found.get(id));
  if (missing.length) {
    const rows = call.db.selectFrom('documents').selectAll().where('id', 'in', missing);
    for (const document of await presentDocuments(call, await rows.execute())) {
      found.set(document.id, Buffer.from(JSON.stringify(document)));
      cache.set(document, found.get(document.id));
    }
  }
  return [...found.values()];
}
