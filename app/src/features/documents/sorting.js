import { foldForSearch, FLAGS, isVoid, MODEL_NAMES, standingOf, STATUSES } from '@taxdocs/core';

const foldedNames = new Map();

function foldName(name) {
  if (name && !foldedNames.has(name)) foldedNames.set(name, foldForSearch(name));
  return foldedNames.get(name);
}

const WORST_FIRST = ['cancelled', 'denied', ...FLAGS];

/** What is known against a document comes before its status, as it does on the row. */
function rankOf(document, { now }) {
  const worst = isVoid(document.verdict)
    ? document.verdict
    : standingOf(document, now).find(({ quiet }) => !quiet)?.code;
  return worst
    ? WORST_FIRST.indexOf(worst)
    : WORST_FIRST.length +
        (document.status === 'authorized' ? STATUSES.length : STATUSES.indexOf(document.status));
}

/** What each column sorts by. A day that is not known yet counts as the end of its month. */
const KEYS = {
  type: document => MODEL_NAMES[document.model],
  number: document => document.number,
  issuer: document => foldName(document.issuerName),
  branch: (document, { branchNames }) => foldName(branchNames?.get(document.companyId)),
  issued: document => document.issueDate ?? `${document.issueMonth}-99`,
  arrived: document => document.arrivedAt,
  status: rankOf,
  total: document => document.totalCents,
};

const LARGEST_FIRST = ['issued', 'arrived', 'total'];

/** A sort is a column or "captured", after a minus sign when it descends. */
export const readSort = sort => ({ column: sort.replace(/^-/, ''), descends: sort[0] === '-' });

export const isSort = sort => [...Object.keys(KEYS), 'captured'].includes(readSort(sort).column);

/** A press on a column's heading turns its sort round, or starts it in its more useful direction. */
export function sortAfterPress(sort, column) {
  const current = readSort(sort);
  const descends = current.column === column ? !current.descends : LARGEST_FIRST.includes(column);
  return descends ? `-${column}` : column;
}

/** `documents` come newest capture first, and equals keep that order. Unknown values go last. */
export function sortDocuments(documents, sort, context) {
  const { column, descends } = readSort(sort);
  if (column === 'captured') return descends ? documents : [...documents].reverse();
  // Most columns have few distinct values, so those are sorted and not the documents.
  const byKey = new Map();
  for (const document of documents) {
    const key = KEYS[column](document, context) ?? null;
    if (byKey.has(key)) byKey.get(key).push(document);
    else byKey.set(key, [document]);
  }
  const sign = descends ? -1 : 1;
  const known = [...byKey.keys()]
    .filter(key => key !== null)
    .sort((a, b) => (a < b ? -sign : sign));
  return [...known, null].flatMap(key => byKey.get(key) ?? []);
}
