import { filterDocuments, searchDocuments } from '@taxdocs/core';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectDocuments } from '../../store/slices/documents';

const issued = document => document.issueDate ?? document.issueMonth;

// The store keeps the newest capture first, and a stable sort keeps that order among equals.
export const ORDERS = {
  newest: documents => documents,
  oldest: documents => [...documents].reverse(),
  issued: documents =>
    [...documents].sort((a, b) => (issued(a) < issued(b)) - (issued(a) > issued(b))),
  total: documents => [...documents].sort((a, b) => (b.totalCents ?? -1) - (a.totalCents ?? -1)),
};

/** The device's documents, sorted before they are filtered so that a keystroke costs no sort. */
export function useListing({ order, filters, q, bookmarkedOnly }) {
  const all = useSelector(selectDocuments);
  const sorted = useMemo(
    () => ORDERS[order](bookmarkedOnly ? filterDocuments(all, { bookmarked: true }) : all),
    [all, order, bookmarkedOnly],
  );
  const matches = useMemo(
    () => searchDocuments(filterDocuments(sorted, filters), q),
    [sorted, filters, q],
  );
  return { matches, hasAny: sorted.length > 0 };
}
