import { useEffect, useMemo } from 'react';

import { type LiveList, useLiveList } from '@/hooks/data/useLiveList';
import { useBlockedMemberIds } from '@/hooks/people/useBlockedMemberIds';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { ItemRequest } from '@/shared/listings/documents';
import { REFUSALS } from '@/shared/refusals';
import type { Trip } from '@/shared/trips/documents';
import { isTripMatch } from '@/shared/trips/matching';
import { buildCandidateRequestsQuery, buildCandidateTripsQuery } from '@/shared/trips/queries';
import { isTripOpen } from '@/shared/trips/states';

interface MatchSearchLimits {
  /** Pages are read until this many candidates match. */
  targetMatchCount: number;
  /** After this many candidates, further pages are read only through `loadMore`. */
  maxCandidateCount: number;
}

const FIRST_MATCH_LIMITS: MatchSearchLimits = { targetMatchCount: 1, maxCandidateCount: 200 };

/** Reads pages of `candidates` within `limits`. `hasMore` stays true while an unread page could match. */
function useMatchSearch<Item>(
  candidates: LiveList<Item>,
  matches: Item[],
  limits: MatchSearchLimits,
): LiveList<Item> {
  const { items, hasMore, loadMore, isLoading, isSynced } = candidates;
  const isOffline = useIsOffline();
  const isSearching =
    hasMore && matches.length < limits.targetMatchCount && items.length < limits.maxCandidateCount;
  useEffect(() => {
    if (isSearching) loadMore();
  }, [isSearching, items, loadMore]);

  // A cached list does not record whether more pages exist, so it cannot prove that nothing matches.
  const isInconclusive = matches.length === 0 && items.length > 0 && (isOffline || !isSynced);
  if (isInconclusive && isOffline) return { ...candidates, items: matches, error: REFUSALS.offline };
  return { ...candidates, items: matches, isLoading: isLoading || isSearching || isInconclusive };
}

export function useMatchingRequests(trip: Trip, limits = FIRST_MATCH_LIMITS): LiveList<ItemRequest> {
  const candidates = useLiveList(
    isTripOpen(trip) ? buildCandidateRequestsQuery(trip.routeKeys, trip.arriveAt) : null,
  );
  const blockedMemberIds = useBlockedMemberIds();
  const matches = useMemo(
    () =>
      candidates.items.filter(
        (request) => isTripMatch(trip, request) && !blockedMemberIds.has(request.buyerId),
      ),
    [candidates.items, trip, blockedMemberIds],
  );
  return useMatchSearch(candidates, matches, limits);
}

export function useMatchingTrips(request: ItemRequest): LiveList<Trip> {
  const candidates = useLiveList(buildCandidateTripsQuery(request.routeKey, request.deadline));
  const blockedMemberIds = useBlockedMemberIds();
  const matches = candidates.items.filter(
    (trip) => isTripMatch(trip, request) && !blockedMemberIds.has(trip.travelerId),
  );
  return useMatchSearch(candidates, matches, FIRST_MATCH_LIMITS);
}
