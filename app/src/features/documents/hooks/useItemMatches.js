import { searchTerms } from '@taxdocs/core';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectOnline } from '../../../store/slices/outbox';
import { useItemMatchesQuery } from '../api/itemMatches';
import { useHeldItemMatches } from './useHeldItemMatches';

/** The line of a match whose item the server did not send. */
const SOME_ITEM = {};

const byKey = ({ items }) =>
  new Map(items.map(({ accessKey, line }) => [accessKey, line ?? SOME_ITEM]));

/**
 * The documents that the search finds by an item. `lineOf(document)` gives that item, and `reach`
 * how far the search has looked: "all", "asking", "capped", or only on the device, because it is
 * "offline" or the server has "failed".
 */
export function useItemMatches({ q, settledQ, filters: { deleted } }, companyIds, documents) {
  const online = useSelector(selectOnline);
  const hasTerms = searchTerms(q).length > 0;
  const skip = !online || !searchTerms(settledQ).length;
  const { currentData, isError, isFetching, refetch } = useItemMatchesQuery(
    { companyIds, q: settledQ, deleted },
    { skip },
  );

  // An XML that arrives while a search is on the screen may hold a match.
  const withXml = useMemo(() => documents.filter(document => document.hasXml).length, [documents]);
  const askAgain = useEffectEvent(() => skip || refetch());
  useEffect(() => void askAgain(), [withXml]);

  const replies = !skip && q === settledQ && !isError ? currentData : undefined;
  const failed = isError && !isFetching;
  const heldLineOf = useHeldItemMatches(q, documents, hasTerms && (!online || failed));
  const lineOf = useMemo(() => {
    if (!replies) return heldLineOf;
    const lines = new Map(companyIds.map((id, index) => [id, byKey(replies[index])]));
    return ({ companyId, accessKey }) => lines.get(companyId)?.get(accessKey);
  }, [replies, companyIds, heldLineOf]);

  function reachOf() {
    if (!hasTerms) return 'all';
    if (!online) return 'offline';
    if (!replies) return failed ? 'failed' : 'asking';
    return replies.every(reply => reply.complete) ? 'all' : 'capped';
  }
  return { lineOf, reach: reachOf(), retry: refetch };
}
