import { createAction, createSelector, createSlice } from '@reduxjs/toolkit';
import { EMPTY_COLLECTION } from '../collection';
import { scopeChanged } from '../scope';
import { withUnsentWork } from '../unsentWork';
import { selectOperations } from './outbox';

export { selectScope } from '../scope';

/**
 * `{ scope, companyId?, everything }`: whoever stores something under the scope erases it. Unsent
 * work goes only with `everything`, which means that the account was deleted.
 */
export const deviceDataErased = createAction('documents/deviceDataErased');

/** The server's documents, as a collection for each company that has been opened. */
const slice = createSlice({
  name: 'documents',
  initialState: { collections: {}, loaded: {} },
  reducers: {
    collectionChanged(state, { payload: { companyId, collection } }) {
      state.collections[companyId] = collection;
    },
    companyLoaded(state, { payload: companyId }) {
      state.loaded[companyId] = true;
    },
    companyClosed(state, { payload: companyId }) {
      delete state.collections[companyId];
      delete state.loaded[companyId];
    },
  },
  extraReducers: builder => builder.addCase(scopeChanged, () => slice.getInitialState()),
});

export const documentsReducer = slice.reducer;
export const { collectionChanged, companyLoaded, companyClosed } = slice.actions;

const selectCompanyId = state => state.session.companyId;

export const selectCollection = (state, companyId = selectCompanyId(state)) =>
  state.documents.collections[companyId] ?? EMPTY_COLLECTION;

/** False while the device's copy is being read, or fetched for the first time. */
export const selectDocumentsLoaded = state =>
  Boolean(state.documents.loaded[selectCompanyId(state)]);

const selectTouched = createSelector(
  [state => selectCollection(state), selectOperations, selectCompanyId],
  (collection, operations, companyId) =>
    withUnsentWork(
      collection,
      operations.filter(operation => operation.companyId === companyId),
    ),
);

/** The current company's documents as the user left them, newest capture first. */
export const selectDocuments = createSelector(
  [state => selectCollection(state), selectTouched],
  ({ list, byKey }, touched) => {
    if (!touched.size) return list;
    const unlisted = [...touched.values()].filter(
      ({ accessKey }) => !byKey.has(accessKey) || byKey.get(accessKey).deletedAt,
    );
    const listed = list.map(document => touched.get(document.accessKey) ?? document);
    return unlisted
      .reverse()
      .concat(listed)
      .filter(document => !document.deletedAt);
  },
);

/** The document with its unsent work applied, deleted or not. */
export const selectAnyDocument = (state, accessKey) =>
  selectTouched(state).get(accessKey) ?? selectCollection(state).byKey.get(accessKey);

export function selectDocument(state, accessKey) {
  const document = selectAnyDocument(state, accessKey);
  return document?.deletedAt ? undefined : document;
}

/** Takes documents from any reply of the API, so that they show before the next pull. */
export const receiveDocuments = documents => (_dispatch, _getState, sync) =>
  sync.workspace()?.receive(documents);

/** Pulls changes and sends what is due. Resolves when that is over, and never rejects. */
export const syncNow = () => (_dispatch, _getState, sync) => sync.run();

export { selectOnline, selectOperationsFor, selectPendingCount } from './outbox';
