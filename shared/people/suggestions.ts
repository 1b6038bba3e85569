import type { Profile } from '../account/documents';
import { includesInterest } from '../account/interests';
import type { Trip } from '../trips/documents';
import { formatTripRoute } from '../trips/format';
import type { Suggestion } from './commands';

/** A shared interest weighs 1. */
const ROUTE_WEIGHT = 2;
const MAX_NAMED_INTEREST_COUNT = 3;
const MAX_REASON_COUNT = 2;

/** One thing that `memberId` has in common with the member who receives the suggestions. */
export interface SuggestionSignal {
  memberId: string;
  reason: string;
  weight: number;
}

export function buildSameRouteSignal(trip: Trip): SuggestionSignal {
  return { memberId: trip.travelerId, reason: `Also flies ${formatTripRoute(trip)}`, weight: ROUTE_WEIGHT };
}

export function buildRequestRouteSignal(trip: Trip): SuggestionSignal {
  return {
    memberId: trip.travelerId,
    reason: `Could bring your request from ${trip.fromCity}`,
    weight: ROUTE_WEIGHT,
  };
}

export function buildInterestSignal(ownProfile: Profile, otherProfile: Profile): SuggestionSignal {
  const sharedInterests = ownProfile.interests.filter((interest) =>
    includesInterest(otherProfile.interests, interest),
  );
  return {
    memberId: otherProfile.id,
    reason: `Also likes ${sharedInterests.slice(0, MAX_NAMED_INTEREST_COUNT).join(', ')}`,
    weight: sharedInterests.length,
  };
}

/** Returns one suggestion per member, ordered by the total weight of their distinct reasons. */
export function rankSuggestions(signals: SuggestionSignal[]): Suggestion[] {
  const candidates = new Map<string, Suggestion & { score: number }>();
  for (const { memberId, reason, weight } of signals) {
    const { reasons = [], score = 0 } = candidates.get(memberId) ?? {};
    if (reasons.includes(reason)) continue;
    candidates.set(memberId, { memberId, reasons: [...reasons, reason], score: score + weight });
  }
  return [...candidates.values()]
    .sort((left, right) => right.score - left.score)
    .map(({ memberId, reasons }) => ({ memberId, reasons: reasons.slice(0, MAX_REASON_COUNT) }));
}
