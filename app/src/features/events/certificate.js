import { checkCertificate } from '@taxdocs/core';
import { selectOnline } from '../../store/slices/documents';
import { selectCompany } from '../../store/slices/session';
import { freshenCompanies } from './useCompanySetting';

export const isCertificateProblem = code => Boolean(code?.startsWith('certificate_'));

/** Before refusing for want of a certificate: an admin may just have uploaded one elsewhere. */
export const recheckCertificate = () => async (dispatch, getState) => {
  const state = getState();
  if (selectOnline(state) && !checkCertificate(selectCompany(state)).ok) {
    await dispatch(freshenCompanies());
  }
};
