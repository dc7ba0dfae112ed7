import { createSlice } from '@reduxjs/toolkit';

/** The key of the document whose Consult was refused for want of a certificate, or null. */
const slice = createSlice({
  name: 'certificatePrompt',
  initialState: null,
  reducers: { certificatePrompted: (_state, { payload }) => payload },
});

export const certificatePromptReducer = slice.reducer;
export const { certificatePrompted } = slice.actions;
