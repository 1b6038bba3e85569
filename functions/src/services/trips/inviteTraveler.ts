import { notifyMember } from '@/functions/src/services/inbox/notifyMember';
import { assertNotBlocked } from '@/functions/src/services/people/blockGuard';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput } from '@/shared/commands/table';
import { getListingPath } from '@/shared/listings/listing';
import { formatAmount } from '@/shared/money/amount';
import { throwRefusal } from '@/shared/refusals';
import { formatTripRoute } from '@/shared/trips/format';
import { isTripMatch } from '@/shared/trips/matching';

export async function inviteTraveler(
  unit: UnitOfWork,
  memberId: string,
  { requestId, tripId }: CommandInput<'inviteTraveler'>,
): Promise<EmptyResult> {
  const id = `${requestId}_${tripId}`;
  const [request, trip, invitation] = await Promise.all([
    unit.require('requests', requestId),
    unit.require('trips', tripId),
    unit.get('tripInvitations', id),
  ]);
  if (request.buyerId !== memberId) throwRefusal('notFound');
  if (invitation) throwRefusal('travelerAlreadyInvited');
  if (!isTripMatch(trip, request)) throwRefusal('tripNoLongerMatches');
  await assertNotBlocked(unit, memberId, trip.travelerId);

  unit.set('tripInvitations', {
    id,
    ownerId: memberId,
    requestId,
    tripId,
    createdAt: unit.now,
    deleteAt: request.deadlineEndsAt,
  });
  const reward = formatAmount(request.reward, request.currency);
  await notifyMember(unit, trip.travelerId, {
    topic: 'deals',
    actorId: memberId,
    title: '{name} invites you to make an offer',
    body: `“${request.title}” fits your trip from ${formatTripRoute(trip)}, for a reward of ${reward}.`,
    link: `/${getListingPath(request)}`,
  });
  return {};
}
