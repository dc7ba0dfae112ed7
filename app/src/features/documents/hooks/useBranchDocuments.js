import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import {
  selectDeletedDocuments,
  selectDocuments,
  selectDocumentsLoaded,
  selectDocumentsPartial,
} from '../../../store/slices/documents';
import { selectBranches } from '../../../store/slices/session';
import { useFollowedCompanies } from '../../../sync/useFollowedCompanies';
import { branchNamesOf } from '../labels';

const NONE = [];

const newestFirst = (a, b) => (a.createdAt < b.createdAt) - (a.createdAt > b.createdAt);

function useJoined(companyIds, select) {
  const lists = useSelector(state => companyIds.map(id => select(state, id)), shallowEqual);
  return useMemo(() => (lists.length === 1 ? lists[0] : lists.flat().sort(newestFirst)), [lists]);
}

/**
 * The documents of the open company, or of all its branches, newest capture first. The `deleted`
 * ones are worked out only `withDeleted`. `branchNames` is null unless several are on show.
 */
export function useBranchDocuments({ withDeleted }) {
  const branches = useSelector(selectBranches, shallowEqual);
  const companyIds = useMemo(() => branches.map(branch => branch.id), [branches]);
  useFollowedCompanies(companyIds);
  return {
    companyIds,
    branchNames: useMemo(() => (branches.length > 1 ? branchNamesOf(branches) : null), [branches]),
    live: useJoined(companyIds, selectDocuments),
    deleted: useJoined(withDeleted ? companyIds : NONE, selectDeletedDocuments),
    loaded: useSelector(state => companyIds.every(id => selectDocumentsLoaded(state, id))),
    partial: useSelector(state => companyIds.some(id => selectDocumentsPartial(state, id))),
  };
}
