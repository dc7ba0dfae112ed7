import { createSlice } from '@reduxjs/toolkit';
import { Refusal } from '@taxdocs/core';
import { api } from '../../api/client';
import { describeServer } from '../../api/serverAddress';

export const SIGNED_OUT = {
  phase: 'signedOut',
  expired: false,
  user: null,
  companies: [],
  companyId: null,
};

/** The thunks that sign in and out are in features/account/session.js. */
const slice = createSlice({
  name: 'session',
  // `endReason` is the error code that explains a sign-out which the user did not ask for.
  initialState: { ...SIGNED_OUT, phase: 'starting', address: null, server: null, endReason: null },
  reducers: {
    sessionChanged(state, { payload }) {
      for (const [name, value] of Object.entries(payload)) {
        // An unchanged answer keeps its identity, so that nothing is drawn or saved again.
        if (JSON.stringify(state[name]) !== JSON.stringify(value)) state[name] = value;
      }
      if (!state.companies.some(company => company.id === state.companyId)) state.companyId = null;
    },
  },
});

export const sessionReducer = slice.reducer;
export const { sessionChanged } = slice.actions;

export const selectCompany = ({ session }) =>
  session.companies.find(company => company.id === session.companyId);

export const selectUser = state => state.session.user;

export const refreshServer = () => async (dispatch, getState) => {
  const { address } = getState().session;
  const server = await describeServer();
  if (getState().session.address === address) dispatch(sessionChanged({ server }));
};

export async function fetchCompanies() {
  const { data } = await api.get('/companies');
  // Taking a Wi-Fi sign-in page for an empty list would erase the documents on the device.
  if (!data?.items) throw new Refusal('unreachable');
  return data.items;
}

let latestRefresh = 0;
let appliedRefresh = 0;

export const refreshCompanies = () => async (dispatch, getState) => {
  const userId = selectUser(getState())?.id;
  const turn = ++latestRefresh;
  const companies = await fetchCompanies();
  // A slow answer must not undo a newer one, nor reach the next user.
  if (turn < appliedRefresh || selectUser(getState())?.id !== userId) return;
  appliedRefresh = turn;
  dispatch(sessionChanged({ companies }));
};
