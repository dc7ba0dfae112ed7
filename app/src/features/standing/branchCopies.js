import { createSelector } from '@reduxjs/toolkit';
import { isBranchOf } from '@taxdocs/core';
import { useSelector } from 'react-redux';
import { selectAnyDocument } from '../../store/slices/documents';
import { selectCompany } from '../../store/slices/session';
import { useFollowedCompanies } from '../../sync/useFollowedCompanies';

const selectOtherBranches = createSelector(
  [selectCompany, state => state.session.companies],
  (company, companies) => companies.filter(other => company && isBranchOf(company, other)),
);

/** Keeps the other branches' documents on the device, since stray paper is known there first. */
export function useBranchCopies() {
  useFollowedCompanies(useSelector(selectOtherBranches).map(branch => branch.id));
}

/** The user's other branches, each with its copy of the document, as core's dock rules take them. */
export const selectBranchCopies = (state, accessKey) =>
  selectOtherBranches(state).map(company => ({
    company,
    copy: selectAnyDocument(state, accessKey, company.id),
  }));
