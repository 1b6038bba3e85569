import { createHash } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import { readDocument, readFirstPage } from '@/functions/src/store/read';
import { getUtcDay } from '@/shared/calendar/day';
import type { ItemRequest } from '@/shared/listings/documents';
import { buildPublishedRequestsQuery } from '@/shared/listings/queries';
import { buildSameRouteTripsQuery, buildSharedInterestQueries } from '@/shared/people/queries';
import {
  buildInterestSignal,
  buildRequestRouteSignal,
  buildSameRouteSignal,
  type SuggestionSignal,
} from '@/shared/people/suggestions';
import type { Trip } from '@/shared/trips/documents';
import { isTripMatch } from '@/shared/trips/matching';
import { buildCandidateTripsQuery, buildEndedTripsQuery, buildOpenTripsQuery } from '@/shared/trips/queries';

/** How many of the member's open trips, completed trips and requests each lead to a query. */
const OWN_ITEM_LIMIT = 2;

/** A common interest has more members than are read, so the sample differs by member and by day. */
function computePivotId(memberId: string, now: number): string {
  return createHash('sha256')
    .update(`${memberId}:${getUtcDay(now)}`)
    .digest('base64url');
}

async function findInterestSignals(
  firestore: Firestore,
  memberId: string,
  now: number,
): Promise<SuggestionSignal[]> {
  const ownProfile = await readDocument(firestore, 'profiles', memberId);
  if (!ownProfile || ownProfile.interestKeys.length === 0) return [];
  const queries = buildSharedInterestQueries(ownProfile.interestKeys, computePivotId(memberId, now));
  const pages = await Promise.all(queries.map((query) => readFirstPage(firestore, query)));
  return pages.flat().map((profile) => buildInterestSignal(ownProfile, profile));
}

async function findSameRouteSignals(firestore: Firestore, ownTrip: Trip): Promise<SuggestionSignal[]> {
  const trips = await readFirstPage(firestore, buildSameRouteTripsQuery(ownTrip));
  return trips.map(buildSameRouteSignal);
}

async function findRequestRouteSignals(
  firestore: Firestore,
  request: ItemRequest,
): Promise<SuggestionSignal[]> {
  const trips = await readFirstPage(firestore, buildCandidateTripsQuery(request.routeKey, request.deadline));
  return trips.filter((trip) => isTripMatch(trip, request)).map(buildRequestRouteSignal);
}

/** Finds what other members have in common with `memberId`, with a bounded number of reads. */
export async function findSuggestionSignals(
  firestore: Firestore,
  memberId: string,
  now: number,
): Promise<SuggestionSignal[]> {
  const [openTrips, completedTrips, requests] = await Promise.all([
    readFirstPage(firestore, { ...buildOpenTripsQuery(memberId), limit: OWN_ITEM_LIMIT }),
    readFirstPage(firestore, { ...buildEndedTripsQuery(memberId, 'completed'), limit: OWN_ITEM_LIMIT }),
    readFirstPage(firestore, { ...buildPublishedRequestsQuery(memberId), limit: OWN_ITEM_LIMIT }),
  ]);
  const signalLists = await Promise.all([
    ...[...openTrips, ...completedTrips].map((trip) => findSameRouteSignals(firestore, trip)),
    ...requests.map((request) => findRequestRouteSignals(firestore, request)),
    findInterestSignals(firestore, memberId, now),
  ]);
  return signalLists.flat().filter((signal) => signal.memberId !== memberId);
}
