import { createSlice } from '@reduxjs/toolkit';
import { api } from '../../api/client';
import { readSecret } from '../../platform/secrets';

const slice = createSlice({
  name: 'session',
  initialState: {
    phase: 'starting',
    expired: false,
    user: null,
    server: null,
    companies: [],
    companyId: null,
  },
  reducers: { sessionChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const sessionReducer = slice.reducer;
export const { sessionChanged } = slice.actions;

export const selectCompany = ({ session }) =>
  session.companies.find(company => company.id === session.companyId);

export const refreshServer = () => async dispatch => {
  dispatch(sessionChanged({ server: (await api.get('/health')).data }));
};

export const refreshCompanies = () => async (dispatch, getState) => {
  const companies = (await api.get('/companies')).data.items;
  dispatch(
    sessionChanged({
      companies,
      companyId: getState().session.companyId ?? companies[0]?.id ?? null,
    }),
  );
};

export const startSession = () => async dispatch => {
  await dispatch(refreshServer());
  const tokens = JSON.parse(await readSecret('tokens'));
  if (tokens) await dispatch(refreshCompanies());
  dispatch(
    sessionChanged({ phase: tokens ? 'signedIn' : 'signedOut', user: tokens?.user ?? null }),
  );
};
