import { createSelector } from '@reduxjs/toolkit';
import { errorMessage, leavesKeyUnknown, Refusal } from '@taxdocs/core';
import { i18n } from '../../i18n';
import { intoRequests } from '../../platform/parts';
import { isImport } from '../../store/kinds/files';
import { filesKept, progressed, selectOperations } from '../../store/slices/outbox';
import { importFiles } from '../../sync/actions';
import { readPicture, withPrintedDigits } from './readPicture';
import { captureOf } from './tray';
import { asWholes } from './wholes';

/** The id under which the store has the progress of splitting. */
export const SPLITTING = 'splitting';

/** Imports files, in parts where one request cannot take them. Gives their operations. */
export const importPicked = (files, companyId) => async (dispatch, getState) => {
  const { user, companyId: open } = getState().session;
  const isSameUser = () => getState().session.user?.id === user.id;
  const onProgress = share => dispatch(progressed({ id: SPLITTING, share }));
  const nameCrowd = count => i18n.t('capture.file.crowd', { count });
  dispatch(filesKept(1));
  try {
    const requests = await intoRequests(files, { nameCrowd, onProgress });
    onProgress(null);
    if (!isSameUser()) throw new Refusal('unauthenticated');
    return await dispatch(importFiles(requests, companyId ?? open));
  } finally {
    if (isSameUser()) dispatch(filesKept(-1));
  }
};

/** The outbox's files and pictures, in all of the user's companies. */
export const selectAllImports = createSelector([selectOperations], operations =>
  asWholes(operations.filter(isImport)),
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
