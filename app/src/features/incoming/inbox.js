import { createSlice } from '@reduxjs/toolkit';
import { newId } from '../../platform/ids';
import { eraseKeptFile, keepFile } from '../../platform/keptFiles';
import * as storage from '../../platform/storage';
import { announce } from '../../platform/tabs';
import { nextOrder } from '../../sync/keptList';

// What other apps have handed over, until the user names its company. It belongs to no user yet.
// An item is a `text`, or a file's `name` and `type`. One that is `lost` has an `errorCode`.

const PREFIX = 'incoming/';
const VERSION = 1;

const slice = createSlice({
  name: 'incoming',
  initialState: { kept: [], lost: [] },
  reducers: {
    loaded: (state, { payload: kept }) => ({ ...state, kept }),
    lost: (state, { payload: items }) => ({ ...state, lost: [...state.lost, ...items] }),
    lossesSeen: state => ({ ...state, lost: [] }),
  },
});

export const incomingReducer = slice.reducer;

export const pathOf = ({ id }) => `${PREFIX}${id}.file`;

export const loadInbox = () => async dispatch => {
  const names = (await storage.keys()).filter(name => name.startsWith(PREFIX));
  const items = (await storage.readMany(names)).filter(Boolean);
  dispatch(slice.actions.loaded(items.sort((a, b) => a.order - b.order)));
};

async function keep({ text, file }) {
  const about = file ? { name: file.name, type: file.type } : { text };
  const item = { id: newId(), order: nextOrder(), version: VERSION, ...about };
  let errorCode = 'file_unreadable';
  try {
    if (file) await keepFile(pathOf(item), file);
    errorCode = 'storage_failed';
    await storage.write({ [PREFIX + item.id]: item });
    return item;
  } catch (error) {
    await eraseKeptFile(pathOf(item)).catch(() => {});
    return {
      ...item,
      errorCode: error?.name === 'QuotaExceededError' ? 'storage_failed' : errorCode,
    };
  }
}

/** Resolves once each of them is on disk, or has been noted as lost. */
export const receive =
  ({ files = [], texts = [] }) =>
  async dispatch => {
    const items = [];
    for (const file of files) items.push(await keep({ file }));
    for (const text of texts) items.push(await keep({ text }));
    await dispatch(loadInbox());
    dispatch(slice.actions.lost(items.filter(item => item.errorCode)));
    announce();
  };

export const forget = items => async dispatch => {
  await storage.remove(items.map(({ id }) => PREFIX + id));
  dispatch(slice.actions.lossesSeen());
  await dispatch(loadInbox());
  announce();
  await Promise.all(items.map(item => eraseKeptFile(pathOf(item))));
};
