import { LIMITS } from '../limits';
import type { QueryFilter, QuerySpec } from '../store/query';
import { ESCROW_STATES, UNFUNDED_STATES } from './states';

type DealQuery = QuerySpec<'deals'>;
type DealFilter = QueryFilter<'deals'>;

/** Firestore's limit. */
const MAX_IN_FILTER_VALUES = 30;
const IS_ACTIVE: DealFilter = ['isActive', '==', true];

function buildRecentDealsQuery(...where: DealFilter[]): DealQuery {
  return { collection: 'deals', where, orderBy: ['updatedAt', 'desc'], limit: LIMITS.pageSize };
}

export function buildMyTurnDealsQuery(memberId: string): DealQuery {
  return buildRecentDealsQuery(['turnMemberIds', 'array-contains', memberId]);
}

export function buildWaitingDealsQuery(memberId: string): DealQuery {
  return buildRecentDealsQuery(['waitingMemberIds', 'array-contains', memberId]);
}

export function buildPastDealsQuery(memberId: string): DealQuery {
  return buildRecentDealsQuery(['memberIds', 'array-contains', memberId], ['isActive', '==', false]);
}

/** The active deals on a request, as its buyer sees them. */
export function buildRequestDealsQuery(buyerId: string, requestId: string): DealQuery {
  return {
    collection: 'deals',
    where: [['buyerId', '==', buyerId], ['requestId', '==', requestId], IS_ACTIVE],
    limit: LIMITS.queryLimit,
  };
}

/** The active deals on a trip, as its traveler sees them. */
export function buildTripDealsQuery(travelerId: string, tripId: string): DealQuery {
  return {
    collection: 'deals',
    where: [['travelerId', '==', travelerId], ['tripId', '==', tripId], IS_ACTIVE],
    limit: LIMITS.queryLimit,
  };
}

/** A traveler's one active deal on a request. */
export function buildOwnRequestDealQuery(travelerId: string, requestId: string): DealQuery {
  return {
    collection: 'deals',
    where: [['travelerId', '==', travelerId], ['requestId', '==', requestId], IS_ACTIVE],
    limit: 1,
  };
}

/** A buyer's one active deal on an offered item. */
export function buildOwnOfferDealQuery(buyerId: string, offerId: string): DealQuery {
  return {
    collection: 'deals',
    where: [['buyerId', '==', buyerId], ['offerId', '==', offerId], IS_ACTIVE],
    limit: 1,
  };
}

/** One page of unfunded deals. `afterId` is the last id of the previous page, or "" for the first page. */
function buildUnfundedDealsQuery(filter: DealFilter, afterId: string): DealQuery {
  return {
    collection: 'deals',
    where: [filter, ['state', 'in', UNFUNDED_STATES], ['id', '>', afterId]],
    orderBy: ['id', 'asc'],
    limit: LIMITS.pageSize,
  };
}

export function buildUnfundedRequestDealsQuery(requestId: string, afterId: string): DealQuery {
  return buildUnfundedDealsQuery(['requestId', '==', requestId], afterId);
}

export function buildUnfundedOfferDealsQuery(offerId: string, afterId: string): DealQuery {
  return buildUnfundedDealsQuery(['offerId', '==', offerId], afterId);
}

export function buildUnfundedTripDealsQuery(tripId: string, afterId: string): DealQuery {
  return buildUnfundedDealsQuery(['tripId', '==', tripId], afterId);
}

export function buildUnfundedMemberDealsQuery(memberId: string, afterId: string): DealQuery {
  return buildUnfundedDealsQuery(['memberIds', 'array-contains', memberId], afterId);
}

/** Two deals are enough to find one besides the deal that is being funded. */
export function buildAgreedOfferDealsQuery(offerId: string): DealQuery {
  return {
    collection: 'deals',
    where: [
      ['offerId', '==', offerId],
      ['state', '==', 'agreed'],
    ],
    limit: 2,
  };
}

export function buildFundedTripDealsQuery(tripId: string): DealQuery {
  return {
    collection: 'deals',
    where: [
      ['tripId', '==', tripId],
      ['state', 'in', ESCROW_STATES],
    ],
    limit: LIMITS.queryLimit,
  };
}

export function buildDealCancellationsQuery(): QuerySpec<'dealCancellations'> {
  return { collection: 'dealCancellations', where: [], limit: LIMITS.queryLimit };
}

export function buildDueDealsQuery(now: number): DealQuery {
  return {
    collection: 'deals',
    where: [['timerAt', '<=', now]],
    orderBy: ['timerAt', 'asc'],
    limit: LIMITS.queryLimit,
  };
}

/** The ratings that a member has received, newest first. */
export function buildMemberRatingsQuery(memberId: string): QuerySpec<'ratings'> {
  return {
    collection: 'ratings',
    where: [['toId', '==', memberId]],
    orderBy: ['createdAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}

/** The member cards of the first `MAX_IN_FILTER_VALUES` of `travelerIds`. */
export function buildTravelerCardsQuery(travelerIds: string[]): QuerySpec<'users'> {
  return {
    collection: 'users',
    where: [['id', 'in', travelerIds.slice(0, MAX_IN_FILTER_VALUES)]],
    limit: LIMITS.queryLimit,
  };
}
