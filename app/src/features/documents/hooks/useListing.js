import { filterDocuments, keptWords, searchDocuments, sumDocuments } from '@taxdocs/core';
import { useEffect, useMemo } from 'react';
import { sortDocuments } from '../sorting';
import { useBranchDocuments } from './useBranchDocuments';
import { useItemMatches } from './useItemMatches';
import { useToday } from '../../standing';

const PREPARED_AT_ONCE = 1000;

/** Works out the documents' words a few at a time, so that the first keystroke does not have to. */
function usePreparedSearch(documents) {
  useEffect(() => {
    let timer;
    function prepare(start) {
      documents.slice(start, start + PREPARED_AT_ONCE).forEach(keptWords);
      if (start < documents.length) timer = setTimeout(prepare, 0, start + PREPARED_AT_ONCE);
    }
    timer = setTimeout(prepare, 100, 0);
    return () => clearTimeout(timer);
  }, [documents]);
}

/**
 * The tab's documents (`all`), those that the view lets through (`matches`), and their `sum`. They
 * are sorted before they are filtered and searched, so that a keystroke costs no sort.
 */
export function useListing(view, sort) {
  const { filters, q, bookmarkedOnly } = view;
  const now = useToday();
  const { live, deleted, ...branches } = useBranchDocuments({ withDeleted: filters.deleted });
  const { branchNames, companyIds } = branches;
  const source = filters.deleted ? deleted : live;
  const all = useMemo(
    () => (bookmarkedOnly ? filterDocuments(source, { bookmarked: true }) : source),
    [source, bookmarkedOnly],
  );
  usePreparedSearch(all);
  const items = useItemMatches(view, companyIds, all);

  const sorted = useMemo(
    () => sortDocuments(all, sort, { now, branchNames }),
    [all, sort, now, branchNames],
  );
  const filtered = useMemo(() => filterDocuments(sorted, filters, now), [sorted, filters, now]);
  const matches = useMemo(
    () => searchDocuments(filtered, q, items.lineOf),
    [filtered, q, items.lineOf],
  );
  const sum = useMemo(() => sumDocuments(matches), [matches]);
  return { ...branches, now, sort, live, all, matches, sum, items };
}
