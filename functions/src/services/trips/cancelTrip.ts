import { cancelUnfundedDeals } from '@/functions/src/services/deals/cancelUnfundedDeals';
import { notifyTripBuyers } from '@/functions/src/services/trips/notifyTripBuyers';
import { requireOwnOpenTrip } from '@/functions/src/services/trips/ownTrip';
import { takeDownTripOffers } from '@/functions/src/services/trips/tripOffers';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput } from '@/shared/commands/table';
import { buildFundedTripDealsQuery } from '@/shared/deals/queries';

/** Funded deals stay as they are: a traveler may still deliver by other means, and no trip command moves money. */
export async function cancelTrip(
  unit: UnitOfWork,
  memberId: string,
  { tripId }: CommandInput<'cancelTrip'>,
): Promise<EmptyResult> {
  await requireOwnOpenTrip(unit, tripId, memberId);
  const trip = unit.update('trips', tripId, { state: 'cancelled', timerAt: null });

  await cancelUnfundedDeals(unit, { tripId }, 'tripCancelled');
  await Promise.all([
    takeDownTripOffers(unit, trip),
    notifyTripBuyers(unit, buildFundedTripDealsQuery(tripId), {
      title: 'Trip cancelled',
      body: 'The trip was cancelled. The money stays in escrow. Agree on a new meeting time or on a refund.',
    }),
  ]);
  return {};
}
