import { LIMITS } from '../limits';
import type { QuerySpec } from '../store/query';
import type { ListingCollection } from './listing';

/** Every request of a member, deleted ones included. */
export function buildRequestsByOwnerQuery(memberId: string): QuerySpec<'requests'> {
  return { collection: 'requests', where: [['buyerId', '==', memberId]], limit: LIMITS.queryLimit };
}

/** Every offer of a member, removed ones included. */
export function buildOffersByOwnerQuery(memberId: string): QuerySpec<'offers'> {
  return { collection: 'offers', where: [['travelerId', '==', memberId]], limit: LIMITS.queryLimit };
}

export function buildMyRequestsQuery(memberId: string): QuerySpec<ListingCollection> {
  return {
    collection: 'requests',
    where: [
      ['buyerId', '==', memberId],
      ['state', 'in', ['open', 'matched', 'closed']],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}

export function buildMyOffersQuery(memberId: string): QuerySpec<ListingCollection> {
  return {
    collection: 'offers',
    where: [
      ['travelerId', '==', memberId],
      ['state', 'in', ['active', 'soldout']],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}

/** The open requests of a member, as other members may list them. */
export function buildPublishedRequestsQuery(memberId: string): QuerySpec<'requests'> {
  return {
    collection: 'requests',
    where: [
      ['buyerId', '==', memberId],
      ['state', '==', 'open'],
      ['isHidden', '==', false],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}

/** The active offers of a member, as other members may list them. */
export function buildPublishedOffersQuery(memberId: string): QuerySpec<'offers'> {
  return {
    collection: 'offers',
    where: [
      ['travelerId', '==', memberId],
      ['state', '==', 'active'],
      ['isHidden', '==', false],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}

export function buildDueRequestsQuery(now: number): QuerySpec<'requests'> {
  return {
    collection: 'requests',
    where: [['timerAt', '<=', now]],
    orderBy: ['timerAt', 'asc'],
    limit: LIMITS.queryLimit,
  };
}

/** Tells Explore whether the member has ever had a deal. */
export function buildFirstDealQuery(memberId: string): QuerySpec<'deals'> {
  return { collection: 'deals', where: [['memberIds', 'array-contains', memberId]], limit: 1 };
}

export function buildSavedListingsQuery(memberId: string): QuerySpec<'savedListings'> {
  return { collection: 'savedListings', where: [['ownerId', '==', memberId]], limit: 1 };
}
