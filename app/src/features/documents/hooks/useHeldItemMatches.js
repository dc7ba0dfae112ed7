import { linesOf, matchesWithLines, matchingLine, searchTerms } from '@taxdocs/core';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { readHeldContents } from '../../dock';

const NONE = new Map();

/** Gives `lineOf(document)`, as the server would find it, from the items that the device holds. */
export function useHeldItemMatches(q, documents, isNeeded) {
  const dispatch = useDispatch();
  const [held, setHeld] = useState(NONE);

  useEffect(() => {
    let isCurrent = isNeeded;
    const keep = contents =>
      isCurrent &&
      setHeld(new Map([...contents].map(([document, each]) => [document, linesOf(each)])));
    if (isNeeded) dispatch(readHeldContents(documents)).then(keep, () => keep(NONE));
    return () => (isCurrent = false);
  }, [dispatch, documents, isNeeded]);

  const found = useMemo(() => {
    const terms = searchTerms(q);
    const matches = [...(isNeeded ? held : NONE)].filter(([document, lines]) =>
      matchesWithLines(document, lines, terms),
    );
    return matches.length
      ? new Map(
          matches.map(([document, lines]) => [document, matchingLine(document, lines, terms)]),
        )
      : NONE;
  }, [held, isNeeded, q]);
  return useMemo(() => document => found.get(document), [found]);
}
