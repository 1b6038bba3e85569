import { notifyMember } from '@/functions/src/services/inbox/notifyMember';
import { assertNotBlocked } from '@/functions/src/services/people/blockGuard';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput } from '@/shared/commands/table';
import type { ItemRequest } from '@/shared/listings/documents';
import { getListingPath } from '@/shared/listings/listing';
import { formatAmount } from '@/shared/money/amount';
import { throwRefusal } from '@/shared/refusals';
import { formatTripRoute } from '@/shared/trips/format';
import { isTripMatch } from '@/shared/trips/matching';

async function recordInvitation(unit: UnitOfWork, request: ItemRequest, tripId: string): Promise<void> {
  const id = `${request.id}_${tripId}`;
  if (await unit.get('tripInvitations', id)) throwRefusal('travelerAlreadyInvited');
  unit.set('tripInvitations', {
    id,
    ownerId: request.buyerId,
    requestId: request.id,
    tripId,
    createdAt: unit.now,
    deleteAt: request.deadlineEndsAt,
  });
}

export async function inviteTraveler(
  unit: UnitOfWork,
  memberId: string,
  { requestId, tripId }: CommandInput<'inviteTraveler'>,
): Promise<EmptyResult> {
  const [request, trip] = await Promise.all([
    unit.require('requests', requestId),
    unit.require('trips', tripId),
  ]);
  if (request.buyerId !== memberId) throwRefusal('notFound');
  if (!isTripMatch(trip, request)) throwRefusal('tripNoLongerMatches');

  const reward = formatAmount(request.reward, request.currency);
  await Promise.all([
    recordInvitation(unit, request, tripId),
    assertNotBlocked(unit, memberId, trip.travelerId),
    notifyMember(unit, trip.travelerId, {
      topic: 'deals',
      actorId: memberId,
      title: '{name} invites you to make an offer',
      body: `“${request.title}” fits your trip from ${formatTripRoute(trip)}, for a reward of ${reward}.`,
      link: `/${getListingPath(request)}`,
    }),
  ]);
  return {};
}
