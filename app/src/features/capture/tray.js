import { createSelector } from '@reduxjs/toolkit';
import { selectDocument } from '../../store/slices/documents';
import { saveCaptures } from '../../sync/actions';
import { createKeptList, nextOrder, selectPlace } from '../../sync/keptList';

/** Reads that are not saved yet: `{ id, order, capture }`, where the id is the access key. */
const tray = createKeptList('tray');

export const trayReducer = tray.reducer;
export const selectRead = tray.selectOne;

/** Newest first. */
export const selectTray = createSelector([tray.selectAll], reads => [...reads].reverse());

export const selectUnsavedCount = state =>
  tray.selectAll(state).filter(read => !selectDocument(state, read.id)).length;

/** What saveCaptures takes, from one of readScan's results. */
export const captureOf = ({ key, issueDate, totalCents }, source) => ({
  accessKey: key,
  source,
  ...(issueDate && { issueDate }),
  ...(totalCents !== undefined && { totalCents }),
});

export const putInTray = (place, { id, order, capture }) => tray.put(place, { id, order, capture });

/** Adds a read, or adds its date and total to the same key's earlier one. */
export const addToTray = capture => (dispatch, getState) => {
  const earlier = selectRead(getState(), capture.accessKey);
  const order = earlier?.order ?? nextOrder();
  return dispatch(
    putInTray(selectPlace(getState()), {
      id: capture.accessKey,
      order,
      capture: { ...capture, ...earlier?.capture },
    }),
  );
};

export const removeFromTray = keys => (dispatch, getState) =>
  dispatch(tray.remove(selectPlace(getState()), keys));

/** `{ saved, alreadyHeld }`. A read leaves the tray only once its document is on disk. */
export const saveReads = captures => async (dispatch, getState) => {
  const place = selectPlace(getState());
  const outcome = await dispatch(saveCaptures(captures));
  await dispatch(
    tray.remove(
      place,
      captures.map(capture => capture.accessKey),
    ),
  );
  return outcome;
};
