import type { Firestore } from 'firebase-admin/firestore';

import type { Backend } from '@/functions/src/backend';
import { notifyMemberMerged } from '@/functions/src/services/inbox/notifyMember';
import {
  buildAlertEvent,
  buildBuyerAlert,
  buildSearchAlert,
  buildTravelerAlert,
  type RouteAlert,
} from '@/functions/src/services/people/alertMessages';
import { hasBlockBetween } from '@/functions/src/services/people/blockGuard';
import { iteratePages, readDocument } from '@/functions/src/store/read';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { ItemRequest, Listing } from '@/shared/listings/documents';
import { getListingOwnerId, isListingAvailable, type ListingCollection } from '@/shared/listings/listing';
import { buildCandidateSearchesQuery } from '@/shared/people/queries';
import { buildListingMatchKeys, matchesSearch } from '@/shared/people/searchMatching';
import type { Trip } from '@/shared/trips/documents';
import { isTripMatch } from '@/shared/trips/matching';
import { buildCandidateRequestsQuery, buildCandidateTripsQuery } from '@/shared/trips/queries';

/** Firestore's limit for `array-contains-any`. */
const MAX_KEYS_PER_QUERY = 30;

type AlertPages = AsyncGenerator<RouteAlert[]>;

/** The trip or listing that was published. */
interface AlertSource {
  id: string;
  ownerId: string;
}

async function* findTravelerAlerts(firestore: Firestore, request: ItemRequest): AlertPages {
  const query = buildCandidateTripsQuery(request.routeKey, request.deadline);
  for await (const trips of iteratePages(firestore, query)) {
    yield trips.filter((trip) => isTripMatch(trip, request)).map((trip) => buildTravelerAlert(trip, request));
  }
}

async function* findBuyerAlerts(firestore: Firestore, trip: Trip): AlertPages {
  const query = buildCandidateRequestsQuery(trip.routeKeys, trip.arriveAt);
  for await (const requests of iteratePages(firestore, query)) {
    yield requests
      .filter((request) => isTripMatch(trip, request))
      .map((request) => buildBuyerAlert(request, trip));
  }
}

async function* findSearchAlerts(firestore: Firestore, listing: Listing): AlertPages {
  const matchKeys = buildListingMatchKeys(listing);
  for (let offset = 0; offset < matchKeys.length; offset += MAX_KEYS_PER_QUERY) {
    const query = buildCandidateSearchesQuery(matchKeys.slice(offset, offset + MAX_KEYS_PER_QUERY));
    for await (const searches of iteratePages(firestore, query)) {
      yield searches
        .filter((search) => matchesSearch(listing, search))
        .map((search) => buildSearchAlert(search, listing));
    }
  }
}

async function* findListingAlerts(firestore: Firestore, listing: Listing): AlertPages {
  if (listing.kind === 'request') yield* findTravelerAlerts(firestore, listing);
  yield* findSearchAlerts(firestore, listing);
}

async function sendAlert(unit: UnitOfWork, source: AlertSource, alert: RouteAlert): Promise<void> {
  if (await hasBlockBetween(unit, source.ownerId, alert.recipientId)) return;
  await notifyMemberMerged(unit, alert.recipientId, {
    mergeKey: alert.mergeKey,
    sourceId: source.id,
    buildEvent: (matchCount) => buildAlertEvent(alert, matchCount),
  });
}

/** Sends each member except the source's owner their first alert of `pages`, in one transaction per page. */
async function sendAlerts(backend: Backend, source: AlertSource, pages: AlertPages): Promise<void> {
  const excludedIds = new Set([source.ownerId]);
  for await (const page of pages) {
    const alerts: RouteAlert[] = [];
    for (const alert of page) {
      if (!excludedIds.has(alert.recipientId)) alerts.push(alert);
      excludedIds.add(alert.recipientId);
    }
    if (alerts.length === 0) continue;
    await UnitOfWork.run(backend, await backend.getTime(), (unit) =>
      Promise.all(alerts.map((alert) => sendAlert(unit, source, alert))),
    );
  }
}

/** Alerts matching travelers and saved searches. It reads the listing again, because a trigger can arrive late. */
export async function sendListingAlerts(
  backend: Backend,
  collection: ListingCollection,
  id: string,
): Promise<void> {
  const listing = await readDocument(backend.firestore, collection, id);
  if (!listing || !isListingAvailable(listing, await backend.getTime())) return;
  const source = { id, ownerId: getListingOwnerId(listing) };
  await sendAlerts(backend, source, findListingAlerts(backend.firestore, listing));
}

/** Alerts the buyers whose open requests the trip matches. */
export async function sendTripAlerts(backend: Backend, id: string): Promise<void> {
  const trip = await readDocument(backend.firestore, 'trips', id);
  if (!trip) return;
  await sendAlerts(backend, { id, ownerId: trip.travelerId }, findBuyerAlerts(backend.firestore, trip));
}
