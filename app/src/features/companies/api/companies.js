import { Refusal } from '@taxdocs/core';
import { api } from '../../../api/client';
import { remote } from '../../../api/remote';
import { changeCompanies } from '../../../store/slices/session';

export const { useCompanyDeletionQuery } = remote.injectEndpoints({
  endpoints: build => ({
    companyDeletion: build.query({ query: id => ({ url: `/companies/${id}/deletion` }) }),
  }),
});

/** The reply is the company as it now is, so success does not hang on a second request. */
export const saveCompany = request => async dispatch => {
  const { data } = await api.request(request);
  // A Wi-Fi sign-in page answers 200 to anything.
  if (!data?.id) throw new Refusal('unreachable');
  dispatch(
    changeCompanies(held =>
      held.some(({ id }) => id === data.id)
        ? held.map(company => (company.id === data.id ? data : company))
        : [...held, data],
    ),
  );
  return data;
};

export const deleteCompany = (id, confirmation) => async dispatch => {
  try {
    await api.delete(`/companies/${id}`, { params: { confirmation } });
  } catch (error) {
    // The reply to an earlier try was lost.
    if (error.code !== 'not_found') throw error;
  }
  dispatch(changeCompanies(held => held.filter(company => company.id !== id)));
};
