import { buildMemberRatingsQuery } from '../deals/queries';
import type { DealRole } from '../deals/documents';
import { LIMITS } from '../limits';
import type { QuerySpec } from '../store/query';
import type { Trip } from '../trips/documents';
import { OPEN_TRIP_STATES } from '../trips/states';
import type { FollowStatus } from './documents';

export function buildFollowersQuery(followeeId: string, status: FollowStatus): QuerySpec<'follows'> {
  return {
    collection: 'follows',
    where: [
      ['followeeId', '==', followeeId],
      ['status', '==', status],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}

/** Includes the member's pending requests. */
export function buildFollowingQuery(followerId: string): QuerySpec<'follows'> {
  return {
    collection: 'follows',
    where: [['followerId', '==', followerId]],
    orderBy: ['createdAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}

export function buildFeedQuery(ownerId: string): QuerySpec<'feedEntries'> {
  return {
    collection: 'feedEntries',
    where: [['ownerId', '==', ownerId]],
    orderBy: ['createdAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}

export function buildAuthorFeedEntriesQuery(ownerId: string, authorId: string): QuerySpec<'feedEntries'> {
  return {
    collection: 'feedEntries',
    where: [
      ['ownerId', '==', ownerId],
      ['authorId', '==', authorId],
    ],
    limit: LIMITS.queryLimit,
  };
}

/** `nameKeyword` comes from `selectNameKeyword`. */
export function buildMemberSearchQuery(nameKeyword: string): QuerySpec<'users'> {
  return {
    collection: 'users',
    where: [
      ['nameKeywords', 'array-contains', nameKeyword],
      ['suspended', '==', false],
    ],
    orderBy: ['completedDealCount', 'desc'],
    limit: LIMITS.pageSize,
  };
}

export function buildLatestRatingQuery(memberId: string): QuerySpec<'ratings'> {
  return { ...buildMemberRatingsQuery(memberId), limit: 1 };
}

export function buildRoleRatingsQuery(memberId: string, role: DealRole): QuerySpec<'ratings'> {
  const query = buildMemberRatingsQuery(memberId);
  return { ...query, where: [...query.where, ['toRole', '==', role]] };
}

/** The public profiles that share an interest: one page on each side of `pivotId`. */
export function buildSharedInterestQueries(interestKeys: string[], pivotId: string): QuerySpec<'profiles'>[] {
  return (['>=', '<'] as const).map((operator) => ({
    collection: 'profiles',
    where: [
      ['interestKeys', 'array-contains-any', interestKeys],
      ['visibility', '==', 'public'],
      ['id', operator, pivotId],
    ],
    orderBy: ['id', operator === '<' ? 'desc' : 'asc'],
    limit: LIMITS.pageSize,
  }));
}

/** The latest trips between the same two cities as `trip`, except cancelled ones. */
export function buildSameRouteTripsQuery(trip: Trip): QuerySpec<'trips'> {
  return {
    collection: 'trips',
    where: [
      ['fromCountry', '==', trip.fromCountry],
      ['fromCity', '==', trip.fromCity],
      ['toCountry', '==', trip.toCountry],
      ['toCity', '==', trip.toCity],
      ['state', 'in', [...OPEN_TRIP_STATES, 'completed']],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}

/** A superset of the saved searches that match a listing. Filter it with `matchesSearch`. */
export function buildCandidateSearchesQuery(matchKeys: string[]): QuerySpec<'savedSearches'> {
  return {
    collection: 'savedSearches',
    where: [['matchKeys', 'array-contains-any', matchKeys]],
    limit: LIMITS.queryLimit,
  };
}

/** One page holds all of a member's saved searches. */
export function buildSavedSearchesQuery(ownerId: string): QuerySpec<'savedSearches'> {
  return {
    collection: 'savedSearches',
    where: [['ownerId', '==', ownerId]],
    orderBy: ['createdAt', 'desc'],
    limit: LIMITS.queryLimit,
  };
}
