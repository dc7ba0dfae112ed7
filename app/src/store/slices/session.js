import { createSelector, createSlice } from '@reduxjs/toolkit';
import { cnpjRoot, Refusal } from '@taxdocs/core';
import { api } from '../../api/client';
import { describeServer } from '../../api/serverAddress';

export const SIGNED_OUT = {
  phase: 'signedOut',
  expired: false,
  user: null,
  companies: [],
  companiesKnown: true,
  companyId: null,
  allBranches: false,
};

/** The thunks that sign in and out are in features/account/session.js. */
const slice = createSlice({
  name: 'session',
  initialState: {
    ...SIGNED_OUT,
    phase: 'starting',
    address: null,
    server: null,
    // The error code, and its details, that explain a sign-out which the user did not ask for.
    endReason: null,
    endDetails: null,
    // `{ companyId, allBranches, routes }` to open once that is possible, each part optional.
    destination: null,
  },
  reducers: {
    sessionChanged(state, { payload }) {
      for (const [name, value] of Object.entries(payload)) {
        // An unchanged answer keeps its identity, so that nothing is drawn or saved again.
        if (JSON.stringify(state[name]) !== JSON.stringify(value)) state[name] = value;
      }
      const { companyId, allBranches = false } = state.destination ?? {};
      if (companyId) Object.assign(state, { companyId, allBranches });
      if (!selectCompany({ session: state })) state.companyId = null;
      if (branchesOf(state.companies, state.companyId).length < 2) state.allBranches = false;
    },
  },
});

export const sessionReducer = slice.reducer;
export const { sessionChanged } = slice.actions;

export const selectCompany = ({ session }) =>
  session.companies.find(company => company.id === session.companyId);

/** The user's companies that share this one's CNPJ root, itself among them. */
export function branchesOf(companies, companyId) {
  const company = companies.find(({ id }) => id === companyId);
  if (!company) return [];
  return companies.filter(
    each => each === company || cnpjRoot(each.cnpj) === cnpjRoot(company.cnpj),
  );
}

/** The companies on show: the open one, or all of its branches. */
export const selectBranches = createSelector(
  [({ session }) => session.companies, selectCompany, ({ session }) => session.allBranches],
  (companies, company, all) =>
    all ? branchesOf(companies, company.id) : [company].filter(Boolean),
);

/** What the open screens belong to. Among all branches, the open company changes under them. */
export const placeOf = ({ companies, companyId, allBranches }) =>
  allBranches ? `branches of ${branchesOf(companies, companyId)[0]?.id}` : companyId;

/** Opens one of the user's companies, on its list or on the screen `{ name, params }`. */
export const goToCompany = (companyId, route, { allBranches = false } = {}) =>
  sessionChanged({
    destination: { companyId, allBranches, routes: route && [{ name: 'Tabs' }, route] },
  });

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
  dispatch(sessionChanged({ companies, companiesKnown: true }));
};

/** Takes in a change that the server has just confirmed, without asking for the list again. */
export const changeCompanies = change => (dispatch, getState) => {
  appliedRefresh = ++latestRefresh;
  dispatch(sessionChanged({ companies: change(getState().session.companies) }));
};
