import type { NotificationEvent } from '@/shared/inbox/notifier';
import type { ItemRequest, Listing } from '@/shared/listings/documents';
import { getListingPath, getUnitPrice } from '@/shared/listings/listing';
import { formatAmount } from '@/shared/money/amount';
import type { SearchSubscription } from '@/shared/people/documents';
import type { Trip } from '@/shared/trips/documents';
import { formatTripDays, formatTripRoute } from '@/shared/trips/format';

type AlertHeadline = Pick<NotificationEvent, 'title' | 'link'>;

export interface RouteAlert {
  recipientId: string;
  /** Alerts with the same key share one inbox item. */
  mergeKey: string;
  /** Describes the new trip or listing. */
  summary: string;
  singleHeadline: AlertHeadline;
  buildMergedHeadline: (matchCount: number) => AlertHeadline;
}

export function buildAlertEvent(alert: RouteAlert, matchCount: number): NotificationEvent {
  return matchCount === 1
    ? { topic: 'routeAlerts', ...alert.singleHeadline, body: alert.summary }
    : { topic: 'routeAlerts', ...alert.buildMergedHeadline(matchCount), body: `Latest: ${alert.summary}` };
}

export function buildTravelerAlert(trip: Trip, request: ItemRequest): RouteAlert {
  return {
    recipientId: trip.travelerId,
    mergeKey: `tripMatches_${trip.id}`,
    summary: `“${request.title}”, for a reward of ${formatAmount(request.reward, request.currency)}.`,
    singleHeadline: {
      title: `A new request fits your trip to ${trip.toCity}`,
      link: `/${getListingPath(request)}`,
    },
    buildMergedHeadline: (matchCount) => ({
      title: `${matchCount} new requests fit your trip to ${trip.toCity}`,
      link: `/trips/${trip.id}`,
    }),
  };
}

/** Links to the request, where the buyer can invite each matching traveler. */
export function buildBuyerAlert(request: ItemRequest, trip: Trip): RouteAlert {
  const link = `/${getListingPath(request)}`;
  return {
    recipientId: request.buyerId,
    mergeKey: `requestMatches_${request.id}`,
    summary: `${formatTripRoute(trip)}, ${formatTripDays(trip)}.`,
    singleHeadline: { title: `A new trip fits “${request.title}”`, link },
    buildMergedHeadline: (matchCount) => ({ title: `${matchCount} new trips fit “${request.title}”`, link }),
  };
}

export function buildSearchAlert(search: SearchSubscription, listing: Listing): RouteAlert {
  const searchName = search.query ? `“${search.query}”` : 'your saved search';
  return {
    recipientId: search.ownerId,
    // The id of a removed search is reused, so it does not identify a search by itself.
    mergeKey: `searchMatches_${search.id}_${search.createdAt}`,
    summary: `“${listing.title}”, ${formatAmount(getUnitPrice(listing), listing.currency)}.`,
    singleHeadline: { title: `A new match for ${searchName}`, link: `/${getListingPath(listing)}` },
    buildMergedHeadline: (matchCount) => ({
      title: `${matchCount} new matches for ${searchName}`,
      link: '/people/saved-searches',
    }),
  };
}
