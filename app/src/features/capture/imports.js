import { LIMITS } from '@taxdocs/core';
import { newId } from '../../platform/ids';
import { eraseKeptFile, keepFile } from '../../platform/keptFiles';
import { createKeptList, nextOrder, selectPlace } from '../../sync/keptList';

/**
 * Files on their way in: `{ id, order, name, type, kind, state }`. A file is waiting, working,
 * choosing (among its `found` captures, until some are `chosen`), done (with an `outcome`) or
 * failed (with an `error`).
 */
export const imports = createKeptList('imports');

export const selectImports = imports.selectAll;

export const selectHasImports = state => selectImports(state).length > 0;

export const isFinished = ({ state }) => state === 'done' || state === 'failed';

export const isFaultless = job => job.state === 'done' && job.outcome.failed === 0;

/** iOS looks for a PNG when a picture's path has no extension. */
export const pathOf = (place, { id }) => `${place}/${id}.file`;

function kindOf({ name, type }) {
  if (type === 'application/pdf' || /\.pdf$/i.test(name)) return 'pdf';
  const isPicture = type.startsWith('image/') || /\.(jpe?g|png|webp|gif|bmp|hei[cf])$/i.test(name);
  return isPicture ? 'picture' : 'other';
}

/** Copies picked or dropped files to the device's own storage, where they wait their turn. */
export const addFiles = files => async (dispatch, getState) => {
  const place = selectPlace(getState());
  const jobs = files.map(file => ({
    id: newId(),
    order: nextOrder(),
    name: file.name,
    type: file.type,
    kind: kindOf(file),
    attempts: 0,
  }));
  for (const job of jobs) dispatch(imports.show(place, { ...job, state: 'working' }));

  for (const [index, job] of jobs.entries()) {
    const fail = code =>
      dispatch(imports.show(place, { ...job, state: 'failed', error: { code } }));
    if (files[index].size > LIMITS.fileBytes) {
      fail('file_too_large');
      continue;
    }
    try {
      await keepFile(pathOf(place, job), files[index]);
      await dispatch(imports.put(place, { ...job, state: 'waiting' }));
    } catch (error) {
      fail(
        ['NotFoundError', 'NotReadableError'].includes(error?.name)
          ? 'file_unreadable'
          : 'storage_failed',
      );
    }
  }
};

const requeue = (job, changes) => (dispatch, getState) =>
  dispatch(
    imports.put(selectPlace(getState()), {
      ...job,
      state: 'waiting',
      attempts: 0,
      retryAt: 0,
      ...changes,
    }),
  );

export const retryImport = job => requeue(job);

export const chooseDocuments = (job, chosen) => requeue(job, { chosen });

export const discardImports = jobs => async (dispatch, getState) => {
  const place = selectPlace(getState());
  await dispatch(
    imports.remove(
      place,
      jobs.map(job => job.id),
    ),
  );
  await Promise.all(jobs.map(job => eraseKeptFile(pathOf(place, job))));
};
