import { hasFlag } from '#core';
import { consultIfPossible } from '../authority/consultation/requests.js';

const companyOf = ({ db }, { companyId }) =>
  db.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirstOrThrow();

const isDoubted = document => !document.deletedAt && hasFlag(document, 'cancelled_by_file');

/** Asks the authority, where that is possible, about a document that a file calls cancelled. */
export async function consultIfDoubted(call, document) {
  if (isDoubted(document)) await consultIfPossible(call, await companyOf(call, document), document);
}

/**
 * Gives the row of a document that was just moved. Its new branch consults it as it would a capture
 * or an import, and also if the answer that `source` was waiting for would otherwise stay behind.
 */
export async function consultMoved(call, source, moved) {
  const branch = await companyOf(call, moved);
  const isDue = source.consulting || branch.consultAfterCapture || isDoubted(moved);
  return isDue ? consultIfPossible(call, branch, moved) : moved;
}
