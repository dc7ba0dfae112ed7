import { createSelector, createSlice } from '@reduxjs/toolkit';
import { scopeChanged } from '../scope';

/**
 * `operations` mirrors the disk, in sending order. An operation's state is "queued", "failed" (out
 * of attempts), "rejected" (refused by the server) or "waiting" (the server is asking the authority).
 */
const slice = createSlice({
  name: 'outbox',
  initialState: { operations: [], discarded: [], sendingId: null, online: true, diskFull: false },
  reducers: {
    outboxChanged(state, { payload }) {
      Object.assign(state, payload);
    },
    operationsDiscarded(state, { payload: ids }) {
      state.discarded.push(...ids);
    },
  },
  extraReducers: builder => builder.addCase(scopeChanged, () => slice.getInitialState()),
});

export const outboxReducer = slice.reducer;
export const { outboxChanged, operationsDiscarded } = slice.actions;

/** The user's operations in all of their companies. */
export const selectOperations = state => state.outbox.operations;

/** Whether our own API answered the last time it was asked. */
export const selectOnline = state => state.outbox.online;

/** How many operations the server does not have yet. */
export const selectPendingCount = createSelector(
  [selectOperations],
  operations => operations.filter(operation => operation.state !== 'waiting').length,
);

const NONE = [];

const selectOperationsByKey = createSelector(
  [selectOperations, state => state.session.companyId],
  (operations, companyId) => {
    const byKey = new Map();
    for (const operation of operations.filter(each => each.companyId === companyId)) {
      byKey.set(operation.accessKey, [...(byKey.get(operation.accessKey) ?? NONE), operation]);
    }
    return byKey;
  },
);

export const selectOperationsFor = (state, accessKey) =>
  selectOperationsByKey(state).get(accessKey) ?? NONE;
