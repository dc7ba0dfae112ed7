import { isRed, isVoid, leftOutOfSums } from '../documents/standing.js';
import { keyFields } from '../keys/accessKey.js';
import { deliveriesOf } from './arrivals.js';
import { moveOf, rightfulBranch } from './moves.js';

/**
 * The worst reason not to take a document's goods, as `{ code, branch }`, or null. The code is a
 * verdict, a red flag or the company's own refusal. `branches` is as `rightfulBranch` takes it.
 */
export function objectionTo(document, branches = []) {
  const branch = rightfulBranch(document, branches);
  // The authority's word holds whichever branch heard it.
  const voided = [document, ...branches.map(({ copy }) => copy)].find(each =>
    isVoid(each?.verdict),
  );
  if (voided) return { code: voided.verdict, since: voided.cancelledAt };
  const code =
    (isRed(document) ? leftOutOfSums(document) : undefined) ??
    (branch && 'other_recipient') ??
    (document.verdict === 'not_found' ? 'not_found' : undefined) ??
    ['unknown', 'not_performed'].find(refusal => refusal === document.manifestation);
  return code ? { code, branch } : null;
}

/** The NF-e that a freight bill carries. It may also cite other bills, which are no goods. */
export const notesCarriedBy = ({ model, details }) =>
  model === '57' ? (details?.citedKeys ?? []).filter(key => keyFields(key).model === '55') : [];

/**
 * The notes that the load's freight bills cite and that nobody has seen, as `{ accessKey, bill }`.
 * `documentOf` gives the company's document for a key, if it has one.
 */
export function missingNotes(keys, documentOf) {
  const seen = new Set(keys);
  const missing = [];
  for (const bill of keys.map(documentOf).filter(Boolean)) {
    for (const accessKey of notesCarriedBy(bill)) {
      if (!seen.has(accessKey) && !documentOf(accessKey)?.arrivedAt) {
        missing.push({ accessKey, bill });
      }
      seen.add(accessKey);
    }
  }
  return missing;
}

/** The deliveries that the documents came in, latest first, as `{ id, at, by, documents }`. */
export function listDeliveries(documents) {
  const scans = new Map();
  for (const document of documents) {
    for (const { id, at, by } of deliveriesOf(document)) {
      if (!scans.has(id)) scans.set(id, []);
      scans.get(id).push({ at, by, document });
    }
  }
  return [...scans]
    .map(([id, each]) => {
      const [{ at, by }] = each.sort((a, b) => (a.at < b.at ? -1 : 1));
      return { id, at, by, documents: each.map(scan => scan.document) };
    })
    .sort((a, b) => (a.at < b.at ? 1 : -1));
}

function groupOf(document, objection, deliveryId) {
  if (document.deletedAt) return moveOf(document) ? 'moved' : 'deleted';
  if (objection) return 'problems';
  const { at } = deliveriesOf(document).find(({ id }) => id === deliveryId);
  if (document.arrivedAt < at) return 'repeats';
  return document.verdict === 'authorized' ? 'inOrder' : 'unverified';
}

/**
 * A delivery's documents, each as `{ document, objection }` in exactly one group, with the notes
 * that are `missing` and the sum of the rest. Only what the authority has authorized is in order.
 */
export function reviewDelivery({ id, documents }, { documentOf, branchesFor }) {
  const groups = { problems: [], repeats: [], unverified: [], inOrder: [], moved: [], deleted: [] };
  const sum = { count: 0, totalCents: 0, leftOut: 0, unpriced: 0 };
  for (const document of documents) {
    const objection = objectionTo(document, branchesFor(document.accessKey));
    groups[groupOf(document, objection, id)].push({ document, objection });
    if (document.deletedAt) continue;
    sum.count++;
    if (objection || leftOutOfSums(document)) sum.leftOut++;
    else if (document.totalCents == null) sum.unpriced++;
    else sum.totalCents += document.totalCents;
  }
  groups.problems.sort((a, b) => isVoid(b.objection.code) - isVoid(a.objection.code));
  const keys = documents.map(document => document.accessKey);
  return { ...groups, ...sum, missing: missingNotes(keys, documentOf) };
}
