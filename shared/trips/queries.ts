import { ESCROW_STATES } from '../deals/states';
import { LIMITS } from '../limits';
import type { QuerySpec } from '../store/query';
import type { TripState } from './documents';
import { OPEN_TRIP_STATES } from './states';

/** Larger than a list's page, because the first page alone gives the trip screen its earnings figure. */
const CANDIDATE_REQUEST_PAGE_SIZE = 50;

/** Every trip of one traveler, in no order. */
export function buildTravelerTripsQuery(travelerId: string): QuerySpec<'trips'> {
  return { collection: 'trips', where: [['travelerId', '==', travelerId]], limit: LIMITS.queryLimit };
}

/** A traveler's planned and active trips, soonest first. */
export function buildOpenTripsQuery(travelerId: string): QuerySpec<'trips'> {
  return {
    collection: 'trips',
    where: [
      ['travelerId', '==', travelerId],
      ['state', 'in', OPEN_TRIP_STATES],
    ],
    orderBy: ['departAt', 'asc'],
    limit: LIMITS.pageSize,
  };
}

/** A traveler's planned and active trips, as other members may list them. */
export function buildPublishedTripsQuery(travelerId: string): QuerySpec<'trips'> {
  const query = buildOpenTripsQuery(travelerId);
  return { ...query, where: [...query.where, ['isHidden', '==', false]] };
}

/** A traveler's completed or cancelled trips, latest first. */
export function buildEndedTripsQuery(travelerId: string, state: TripState): QuerySpec<'trips'> {
  return {
    collection: 'trips',
    where: [
      ['travelerId', '==', travelerId],
      ['state', '==', state],
    ],
    orderBy: ['departAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}

/** A superset of the trips that match a request, earliest arrival first. Filter it with `isTripMatch`. */
export function buildCandidateTripsQuery(routeKey: string, deadline: string): QuerySpec<'trips'> {
  return {
    collection: 'trips',
    where: [
      ['routeKeys', 'array-contains', routeKey],
      ['state', 'in', OPEN_TRIP_STATES],
      ['isHidden', '==', false],
      ['arriveAt', '<=', deadline],
    ],
    orderBy: ['arriveAt', 'asc'],
    limit: LIMITS.pageSize,
  };
}

/** A superset of the requests that match a trip, earliest deadline first. Filter it with `isTripMatch`. */
export function buildCandidateRequestsQuery(routeKeys: string[], arriveAt: string): QuerySpec<'requests'> {
  return {
    collection: 'requests',
    where: [
      ['routeKey', 'in', routeKeys],
      ['state', '==', 'open'],
      ['isHidden', '==', false],
      ['deadline', '>=', arriveAt],
    ],
    orderBy: ['deadline', 'asc'],
    limit: CANDIDATE_REQUEST_PAGE_SIZE,
  };
}

/** The items offered on a trip, as its traveler sees them. */
export function buildTripOffersQuery(travelerId: string, tripId: string): QuerySpec<'offers'> {
  return {
    collection: 'offers',
    where: [
      ['travelerId', '==', travelerId],
      ['tripId', '==', tripId],
      ['state', 'in', ['active', 'soldout']],
    ],
    limit: LIMITS.pageSize,
  };
}

/** The items offered on a trip, as other members may list them. */
export function buildPublishedTripOffersQuery(tripId: string): QuerySpec<'offers'> {
  return {
    collection: 'offers',
    where: [
      ['tripId', '==', tripId],
      ['state', '==', 'active'],
      ['isHidden', '==', false],
    ],
    limit: LIMITS.pageSize,
  };
}

/** The deals of a trip from agreement to delivery, as its traveler sees them. */
export function buildTripSheetDealsQuery(travelerId: string, tripId: string): QuerySpec<'deals'> {
  return {
    collection: 'deals',
    where: [
      ['travelerId', '==', travelerId],
      ['tripId', '==', tripId],
      ['state', 'in', ['agreed', ...ESCROW_STATES, 'delivered']],
    ],
    limit: LIMITS.queryLimit,
  };
}

export function buildDueTripsQuery(now: number): QuerySpec<'trips'> {
  return {
    collection: 'trips',
    where: [['timerAt', '<=', now]],
    orderBy: ['timerAt', 'asc'],
    limit: LIMITS.queryLimit,
  };
}

export function buildRequestInvitationsQuery(
  buyerId: string,
  requestId: string,
): QuerySpec<'tripInvitations'> {
  return {
    collection: 'tripInvitations',
    where: [
      ['ownerId', '==', buyerId],
      ['requestId', '==', requestId],
    ],
    limit: LIMITS.queryLimit,
  };
}
