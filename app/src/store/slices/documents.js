import { createAction, createSelector, createSlice } from '@reduxjs/toolkit';
import { EMPTY_COLLECTION } from '../collection';
import { isUnderWay } from '../operations';
import { scopeChanged } from '../scope';
import { withUnsentWork } from '../unsentWork';
import { selectOperations } from './outbox';

export { selectScope } from '../scope';

/**
 * `{ scope, companyId?, everything }`: whoever stores something under the scope erases it. Unsent
 * work goes only with `everything`, which means that the account was deleted.
 */
export const deviceDataErased = createAction('documents/deviceDataErased');

/**
 * The server's documents, as a collection for each company that has been opened. `loaded` says of
 * each whether its copy is "whole", or "partial" because the server could not give the rest.
 */
const slice = createSlice({
  name: 'documents',
  initialState: { collections: {}, loaded: {}, followed: [] },
  reducers: {
    collectionChanged(state, { payload: { companyId, collection } }) {
      state.collections[companyId] = collection;
    },
    companyLoaded(state, { payload: { companyId, whole } }) {
      state.loaded[companyId] = whole ? 'whole' : 'partial';
    },
    companyClosed(state, { payload: companyId }) {
      delete state.collections[companyId];
      delete state.loaded[companyId];
    },
    companiesFollowed(state, { payload: ids }) {
      state.followed.push(...ids);
    },
    companiesReleased(state, { payload: ids }) {
      for (const id of ids.filter(each => state.followed.includes(each)))
        state.followed.splice(state.followed.indexOf(id), 1);
    },
  },
  extraReducers: builder => builder.addCase(scopeChanged, () => slice.getInitialState()),
});

export const documentsReducer = slice.reducer;
export const {
  collectionChanged,
  companyLoaded,
  companyClosed,
  companiesFollowed,
  companiesReleased,
} = slice.actions;

// Each selector is about the current company, unless it is given another.
const companyOf = (state, companyId = state.session.companyId) => companyId;

export const selectCollection = (state, companyId) =>
  state.documents.collections[companyOf(state, companyId)] ?? EMPTY_COLLECTION;

/** False while the device's copy is being read, or fetched for the first time. */
export const selectDocumentsLoaded = (state, companyId) =>
  Boolean(state.documents.loaded[companyOf(state, companyId)]);

/** True when the device has never had all the documents, so an empty list proves nothing. */
export const selectDocumentsPartial = (state, companyId) =>
  state.documents.loaded[companyOf(state, companyId)] === 'partial';

/** The companies kept in step with the server: the current one, those asked for, those with work. */
export const selectFollowedCompanies = createSelector(
  [
    state => state.session.companyId,
    state => state.session.companies,
    state => state.documents.followed,
    selectOperations,
  ],
  (current, companies, followed, operations) =>
    [
      ...new Set([
        current,
        ...followed.filter(id => companies.some(company => company.id === id)),
        ...operations.filter(isUnderWay).map(operation => operation.companyId),
      ]),
    ].filter(Boolean),
);

const selectTouched = createSelector(
  [selectCollection, selectOperations, companyOf],
  (collection, operations, companyId) =>
    withUnsentWork(
      collection,
      operations.filter(operation => operation.companyId === companyId),
    ),
);

/** The documents as the user left them, newest capture first. */
export const selectDocuments = createSelector(
  [selectCollection, selectTouched],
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

/** The latest deletion first. */
export const selectDeletedDocuments = createSelector(
  [selectCollection, selectTouched],
  ({ byKey }, touched) =>
    [...new Map([...byKey, ...touched]).values()]
      .filter(document => document.deletedAt)
      .sort((a, b) => (a.deletedAt < b.deletedAt) - (a.deletedAt > b.deletedAt)),
);

/** The document with its unsent work applied, deleted or not. */
export const selectAnyDocument = (state, accessKey, companyId) =>
  selectTouched(state, companyId).get(accessKey) ??
  selectCollection(state, companyId).byKey.get(accessKey);

export function selectDocument(state, accessKey, companyId) {
  const document = selectAnyDocument(state, accessKey, companyId);
  return document?.deletedAt ? undefined : document;
}

/** Takes documents from any reply of the API, so that they show before the next pull. */
export const receiveDocuments = documents => (_dispatch, _getState, sync) =>
  sync.workspace()?.receive(documents);

/** Pulls changes, and starts sending what is due. Resolves after the pull, and never rejects. */
export const syncNow = () => (_dispatch, _getState, sync) => sync.pull().then(sync.wake);

/** Reads a company's copy from the disk and, if the server can be reached, brings it up to date. */
export const openCompany = companyId => (_dispatch, _getState, sync) => sync.pullCompany(companyId);

export { selectOnline, selectOperationsFor, selectPendingCount } from './outbox';
