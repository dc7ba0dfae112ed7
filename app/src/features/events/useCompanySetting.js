import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAction } from '../../forms';
import { refreshCompanies, selectCompany } from '../../store/slices/session';

/** Reloads the companies when that is possible. Offline, the last known ones serve. */
export const freshenCompanies = () => async dispatch => {
  try {
    await dispatch(refreshCompanies());
  } catch {
    // The connection banner already says why.
  }
};

/** The current company, and `save(name, request)`, which is `saving` by that name meanwhile. */
export function useCompanySetting() {
  const dispatch = useDispatch();
  const company = useSelector(selectCompany);
  const { run, args, failure, clear } = useAction(async (name, request) => {
    await request(company.id);
    await dispatch(freshenCompanies());
  });

  useEffect(() => void dispatch(freshenCompanies()), [dispatch]);

  return {
    company,
    isAdmin: company.role === 'admin',
    save: run,
    saving: args[0],
    error: failure,
    clearError: clear,
  };
}
