import { createSelector } from '@reduxjs/toolkit';
import { isImport } from '../../store/kinds/files';
import { selectOperations } from '../../store/slices/outbox';
import { readPicture } from './readPicture';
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

/**
 * The outbox's picture reader. It saves the `captures`, counts any `unread` entries as refused, and
 * keeps every other field in the outcome. A Refusal is kept with its details.
 */
export const readCaptures = async (file, options) => ({
  captures: (await readPicture(file, options)).map(scan => captureOf(scan, 'image')),
});
