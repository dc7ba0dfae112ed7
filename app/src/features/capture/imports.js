import { createSelector } from '@reduxjs/toolkit';
import { errorMessage, leavesKeyUnknown } from '@taxdocs/core';
import { isImport } from '../../store/kinds/files';
import { selectOperations } from '../../store/slices/outbox';
import { readPicture, withPrintedDigits } from './readPicture';
import { captureOf } from './tray';

/** The outbox's files and pictures, in all of the user's companies. */
export const selectAllImports = createSelector([selectOperations], operations =>
  operations.filter(isImport),
);

export const selectImports = createSelector(
  [selectAllImports, state => state.session.companyId],
  (imports, companyId) => imports.filter(operation => operation.companyId === companyId),
);

/** It has been imported, or has been read and refused. */
export const isFinished = ({ state }) => state === 'done' || state === 'rejected';

const worded = refusal => ({ ...refusal, message: errorMessage(refusal.code, refusal) });

/**
 * The outbox's picture reader: the `captures` to save, and the refusals of what is `unread`. A picture
 * whose codes say nothing gives `forDigits`, and comes back with that for its printed digits.
 */
export async function readCaptures(file, { forDigits, ...options }) {
  if (forDigits)
    return {
      captures: [],
      unread: [await withPrintedDigits(forDigits, file, options)].map(worded),
    };
  const verdict = await readPicture(file, options);
  if (leavesKeyUnknown(verdict)) return { forDigits: verdict };
  const { scans = [], refusals = [verdict] } = verdict;
  return { captures: scans.map(scan => captureOf(scan, 'image')), unread: refusals.map(worded) };
}
