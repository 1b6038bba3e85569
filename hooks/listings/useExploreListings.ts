import { useEffect, useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';

import { useMemberId } from '@/contexts/MemberIdContext';
import type { LiveList } from '@/hooks/data/useLiveList';
import { useLiveSource } from '@/hooks/data/useLiveSource';
import { useBlockedMemberIds } from '@/hooks/people/useBlockedMemberIds';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { getExploreSource } from '@/services/listings/exploreSource';
import { getSeenListingsStore, removeSeenListings } from '@/services/listings/seenListingsStore';
import { type ExploreCriteria, getSearchText } from '@/shared/listings/exploreCriteria';
import { planExploreQueries } from '@/shared/listings/exploreQueries';
import { selectExploreResults } from '@/shared/listings/exploreResults';
import type { ListingSummary } from '@/shared/listings/listing';

const SERVER_SEARCH_DELAY_MS = 250;
/** A shorter list cannot be scrolled to its end, so its next page is loaded automatically. */
const MIN_SCROLLABLE_COUNT = 4;

interface ExploreListings extends LiveList<ListingSummary> {
  isAutoLoadPaused: boolean;
}

/** Returns the source for `criteria`, or null while the member is still typing. */
function useExploreSource(
  memberId: string,
  criteria: ExploreCriteria,
): ReturnType<typeof getExploreSource> | null {
  const searchText = getSearchText(criteria);
  const [debouncedSearchText] = useDebounce(searchText, SERVER_SEARCH_DELAY_MS);
  const isTyping = searchText !== '' && searchText !== debouncedSearchText;
  return useMemo(
    () => (isTyping ? null : getExploreSource(memberId, planExploreQueries(criteria))),
    [isTyping, memberId, criteria],
  );
}

/** Answers from the listings that this phone has seen, then completes the answer from Firestore. */
export function useExploreListings(criteria: ExploreCriteria): ExploreListings {
  const memberId = useMemberId();
  const isOffline = useIsOffline();
  const now = useNow();
  const blockedMemberIds = useBlockedMemberIds();
  const seenState = useStore(getSeenListingsStore(memberId));
  const { state, status } = useLiveSource(useExploreSource(memberId, criteria), () => true);

  const { listings, staleListings, nextStreams, isReadBudgetSpent } = useMemo(
    () =>
      selectExploreResults({ ...seenState, criteria, streams: state?.streams ?? [], blockedMemberIds, now }),
    [seenState, criteria, state, blockedMemberIds, now],
  );
  const hasMore = nextStreams.length > 0 && !isOffline;
  const needsNextPage =
    hasMore && status.isSynced && !isReadBudgetSpent && listings.length < MIN_SCROLLABLE_COUNT;

  function loadMore(): void {
    for (const stream of nextStreams) stream.loadMore();
  }

  useEffect(() => {
    if (needsNextPage) for (const stream of nextStreams) stream.loadMore();
  }, [needsNextPage, nextStreams]);

  useEffect(() => {
    if (staleListings.length > 0) removeSeenListings(memberId, staleListings);
  }, [memberId, staleListings]);

  return {
    ...status,
    items: listings,
    isLoading: needsNextPage || (!status.isSynced && !isOffline),
    hasMore,
    loadMore,
    isAutoLoadPaused: isReadBudgetSpent,
  };
}
