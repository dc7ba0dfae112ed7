import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { companiesFollowed, companiesReleased } from '../store/slices/documents';

/** Keeps these companies' copies open and in step with the server, besides the current one's. */
export function useFollowedCompanies(companyIds) {
  const dispatch = useDispatch();
  const joined = companyIds.join();
  useEffect(() => {
    if (!joined) return undefined;
    dispatch(companiesFollowed(joined.split(',')));
    return () => void dispatch(companiesReleased(joined.split(',')));
  }, [dispatch, joined]);
}
