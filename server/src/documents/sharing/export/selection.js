import { hash } from 'node:crypto';
import { addToTally, emptyTally, isWhole, planEntry } from '#core';
import { filterFor } from '../../listing/filters.js';
import { pdfKindOf, printedFacts } from '../../records/printed.js';
import { changeSince, deliveriesOf } from './history.js';

// A selection is `{ companies, month, filters, contents, changed }`. The plan that the screen shows
// and the ZIP both come from `plannedPages`.

const PAGE = 100;

const hasFilters = ({ filters }) => Object.keys(filters).length > 0;

/** Everything is a company's whole record, so it has what was deleted and every file as it came. */
export const isEverything = selection =>
  !selection.month && !selection.changed && !hasFilters(selection);

/** A filtered list, or several branches, is an errand: it does not count as sent to the accountant. */
export const isList = selection =>
  !selection.changed && (hasFilters(selection) || selection.companies.length > 1);

async function conditionOf(call, selection, { id }) {
  const { month, filters, changed } = selection;
  if (hasFilters(selection)) return filterFor(call, id, { ...filters, month });
  // A deleted document counts while its files must be kept, or as a change to what was sent.
  const keptBy = changed ? 'exportedDocuments' : !month && 'documentFiles';
  return eb => {
    const isLive = eb('deletedAt', 'is', null);
    const isKept = table =>
      eb.exists(
        eb.selectFrom(table).select('documentId').whereRef('documentId', '=', 'documents.id'),
      );
    return eb.and([
      eb.and({ companyId: id, ...(month && { issueMonth: month }) }),
      keptBy ? isLive.or(isKept(keptBy)) : isLive,
    ]);
  };
}

const filesOf = (db, ids) =>
  db
    .selectFrom('documentFiles')
    .innerJoin('files', 'files.id', 'documentFiles.fileId')
    .select(['documentId', 'fileId', 'kind', 'origin'])
    .select(eb => [
      eb.fn('length', ['files.bytes']).as('size'),
      eb
        .selectFrom('documentFiles as sharer')
        .select(eb.fn.countAll().as('count'))
        .whereRef('sharer.fileId', '=', 'files.id')
        .as('holders'),
    ])
    .where('documentId', 'in', ids)
    .orderBy('position')
    .execute();

/** Changes when the accountant should get the document again: not for a bookmark or a repeated answer. */
export function fingerprintOf(row, files, now) {
  const declared = [row.manifestation, row.disputed, row.totalCents, Boolean(row.deletedAt)];
  const facts = [printedFacts(row, now), declared, files.map(file => file.fileId)];
  return hash('sha1', JSON.stringify(facts), 'base64url');
}

export const entryOf = (row, options) =>
  planEntry({ ...row, pdfKind: pdfKindOf(row), hasXml: Boolean(row.xmlFileId) }, options);

async function planPage({ db }, { contents, changed }, ids, now) {
  const rows = await db
    .selectFrom('documents')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('accessKey')
    .execute();
  const [allFiles, deliveries] = [await filesOf(db, ids), await deliveriesOf(db, ids)];
  return rows.flatMap(row => {
    const own = ({ documentId }) => documentId === row.id;
    const [files, sent] = [allFiles.filter(own), deliveries.filter(own)];
    const fingerprint = fingerprintOf(row, files, now);
    const change = changed ? changeSince(sent, contents, fingerprint) : undefined;
    if (changed && (!change || (row.deletedAt && change === 'new'))) return [];
    return { row, files, sent, change, entry: entryOf(row, { contents, now }), fingerprint };
  });
}

/** The selected documents as `{ company, items }`, a page at a time, with no query open between. */
export async function* plannedPages(call, selection, now) {
  for (const company of selection.companies) {
    const found = await call.db
      .selectFrom('documents')
      .select('id')
      .where(await conditionOf(call, selection, company))
      .orderBy('accessKey')
      .execute();
    for (let start = 0; start < found.length; start += PAGE) {
      const ids = found.slice(start, start + PAGE).map(({ id }) => id);
      const items = await call.turns.take(company.id, () => planPage(call, selection, ids, now));
      if (items.length) yield { company, items };
    }
  }
}

export const isEmpty = async (call, selection) =>
  (await plannedPages(call, selection, call.clock.now()).next()).done;

/** Core's tally of the export, and the keys that are short of whole in its first company. */
export async function planExport(call, selection) {
  const tally = emptyTally();
  const incompleteKeys = [];
  for await (const { company, items } of plannedPages(call, selection, call.clock.now())) {
    for (const { row, entry } of items) {
      addToTally(tally, entry);
      const canBeMended = company === selection.companies[0] && !row.deletedAt;
      if (canBeMended && !isWhole(entry)) incompleteKeys.push(row.accessKey);
    }
  }
  return { tally, incompleteKeys };
}
