import { createSlice } from '@reduxjs/toolkit';
import { scopeChanged } from '../../store/scope';

/**
 * The justification being typed, as `{ subject, code, text }`, or null. It is kept apart from its
 * sheet, which goes when a resized window changes the screen under it.
 */
const slice = createSlice({
  name: 'eventDraft',
  initialState: null,
  reducers: { draftChanged: (_state, { payload }) => payload },
  extraReducers: builder => builder.addCase(scopeChanged, () => null),
});

export const eventDraftReducer = slice.reducer;
export const { draftChanged } = slice.actions;

export const placeOf = ({ companyId, accessKey }) => `${companyId}/${accessKey}`;

export const subjectOf = documents => documents.map(placeOf).sort().join();

export const selectDraft = (state, subject) =>
  state.eventDraft?.subject === subject ? state.eventDraft : null;
