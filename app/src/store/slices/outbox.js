import { createSelector, createSlice } from '@reduxjs/toolkit';
import { isFaultless, isNotice, isUnsent, keysOf } from '../operations';
import { scopeChanged } from '../scope';

const slice = createSlice({
  name: 'outbox',
  initialState: {
    /** Mirrors the disk, in sending order. */
    operations: [],
    loaded: false,
    /** By id, the share done (0 to 1) of each operation that this tab is working on. */
    progress: {},
    /** How many picked files are being copied into the outbox. */
    keeping: 0,
    /** By id, the outcome of those that left the outbox without taking effect. */
    endings: {},
    online: true,
    serverFault: null,
    diskFull: false,
  },
  reducers: {
    outboxChanged(state, { payload }) {
      Object.assign(state, payload);
    },
    progressed(state, { payload: { id, share } }) {
      if (share === null) delete state.progress[id];
      else state.progress[id] = share;
    },
    filesKept(state, { payload: change }) {
      state.keeping += change;
    },
    operationsEnded(state, { payload: endings }) {
      Object.assign(state.endings, endings);
    },
  },
  extraReducers: builder => builder.addCase(scopeChanged, () => slice.getInitialState()),
});

export const outboxReducer = slice.reducer;
export const { outboxChanged, progressed, filesKept, operationsEnded } = slice.actions;

/** The user's operations in all of their companies. */
export const selectOperations = state => state.outbox.operations;

const selectOperationsById = createSelector(
  [selectOperations],
  operations => new Map(operations.map(operation => [operation.id, operation])),
);

export const selectOperation = (state, id) => selectOperationsById(state).get(id);

/** Undefined unless it is being sent or read. */
export const selectProgress = (state, id) => state.outbox.progress[id];

/** Whether anything answered at the server's address the last time it was asked. */
export const selectOnline = state => state.outbox.online;

/** The error with which the server is answering, or null while it is well. */
export const selectServerFault = state => state.outbox.serverFault;

/** What the Pending tab lists. */
export const selectPending = createSelector([selectOperations], operations =>
  operations.filter(operation => !isFaultless(operation)),
);

/** What has yet to reach the server, or to be seen by the user. */
export const selectPendingCount = createSelector(
  [selectPending],
  pending => pending.filter(operation => operation.state !== 'waiting').length,
);

/** What the server does not have yet. */
export const selectUnsentCount = createSelector(
  [selectOperations],
  operations => operations.filter(each => each.state !== 'waiting' && !isNotice(each)).length,
);

/** Unsent work for companies that the user no longer belongs to. */
export const selectStranded = createSelector(
  [selectOperations, state => state.session.companies],
  (operations, companies) =>
    operations.filter(each => isUnsent(each) && !companies.some(({ id }) => id === each.companyId)),
);

const NONE = [];

const selectOperationsByDocument = createSelector([selectOperations], operations => {
  const byDocument = new Map();
  for (const operation of operations) {
    for (const name of keysOf(operation).map(key => operation.companyId + key))
      byDocument.set(name, [...(byDocument.get(name) ?? NONE), operation]);
  }
  return byDocument;
});

export const selectOperationsFor = (state, accessKey, companyId = state.session.companyId) =>
  selectOperationsByDocument(state).get(companyId + accessKey) ?? NONE;
