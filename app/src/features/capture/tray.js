import { createSelector } from '@reduxjs/toolkit';
import { missingNotes } from '@taxdocs/core';
import { selectAnyDocument } from '../../store/slices/documents';
import { saveScans } from '../../sync/dockActions';
import { createKeptList, nextOrder, selectPlace } from '../../sync/keptList';
import { selectSighting } from './sighting';

/** Reads that are not saved yet: `{ id, order, capture }`. The id is the key, and the order the time. */
const tray = createKeptList('tray');

export const trayReducer = tray.reducer;
export const selectRead = tray.selectOne;

/** Newest first. */
export const selectTray = createSelector([tray.selectAll], reads => [...reads].reverse());

/** A held document counts too: its arrival is not recorded until it is saved. */
export const selectUnsavedCount = state => tray.selectAll(state).length;

export const selectUnsavedEverywhere = tray.selectCountEverywhere;

export const selectProblemCount = state =>
  tray.selectAll(state).filter(read => selectSighting(state, read.id).objection).length;

/** How many notes the tray's CT-e cite that have not been seen. */
export const selectMissingCount = state =>
  missingNotes(
    tray.selectAll(state).map(read => read.id),
    accessKey => selectAnyDocument(state, accessKey),
  ).length;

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
  // Paper that follows its pasted key arrives now.
  const kept = earlier?.capture.pasted && !capture.pasted ? null : earlier;
  return dispatch(
    putInTray(selectPlace(getState()), {
      id: capture.accessKey,
      order: kept?.order ?? nextOrder(),
      capture: { ...capture, ...earlier?.capture, pasted: (kept?.capture ?? capture).pasted },
    }),
  );
};

export const removeFromTray = keys => (dispatch, getState) =>
  dispatch(tray.remove(selectPlace(getState()), keys));

/** Paper in front of a camera or a handheld scanner is an arrival. A pasted key is not. */
export const scannedAt = (capture, time) =>
  capture.pasted ? capture : { ...capture, arrivedAt: new Date(time).toISOString() };

/** `{ saved, alreadyHeld, arrived }`. A read leaves the tray only once its document is on disk. */
export const saveReads = (captures, deliveryId) => async (dispatch, getState) => {
  const place = selectPlace(getState());
  const timed = captures.map(capture => {
    const read = selectRead(getState(), capture.accessKey);
    return { ...capture, ...(read && scannedAt(read.capture, read.order)) };
  });
  const outcome = await dispatch(saveScans(timed, deliveryId));
  await dispatch(
    tray.remove(
      place,
      captures.map(capture => capture.accessKey),
    ),
  );
  return outcome;
};
