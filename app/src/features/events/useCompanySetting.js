import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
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
  const [{ saving, error }, setState] = useState({});

  useEffect(() => void dispatch(freshenCompanies()), [dispatch]);

  async function save(name, request) {
    setState({ saving: name });
    try {
      await request(company.id);
      await dispatch(freshenCompanies());
      setState({});
      return true;
    } catch (failure) {
      setState({ error: failure });
      return false;
    }
  }

  return { company, isAdmin: company.role === 'admin', save, saving, error };
}
