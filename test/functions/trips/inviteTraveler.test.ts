import { expect } from 'vitest';

import { consumeRateLimit } from '@/functions/src/commands/rateLimit';
import { RATE_LIMITS } from '@/shared/limits';
import { expectRefusal, test } from '@/test/functions/support/fixtures';
import { findNotifications, setUpTrip } from '@/test/functions/trips/setup';
import { publishRequest } from '@/test/scenarios/listings';
import { LIMA } from '@/test/scenarios/places';

test('notifies the traveler with a link to the request', async ({ server }) => {
  const { buyer, traveler, tripId } = await setUpTrip(server);
  const requestId = await publishRequest(buyer);

  await buyer.runCommand('inviteTraveler', { requestId, tripId });

  expect(findNotifications(server, 'invites you')).toMatchObject([
    { userId: traveler.id, event: { link: `/requests/${requestId}` } },
  ]);
});

test('refuses a second invitation for the same request and trip', async ({ server }) => {
  const { buyer, tripId } = await setUpTrip(server);
  const invitation = { requestId: await publishRequest(buyer), tripId };
  await buyer.runCommand('inviteTraveler', invitation);

  await expectRefusal(buyer.runCommand('inviteTraveler', invitation), 'travelerAlreadyInvited');
});

test('refuses a trip that does not match', async ({ server }) => {
  const { buyer, tripId } = await setUpTrip(server, { to: LIMA });
  const requestId = await publishRequest(buyer);

  await expectRefusal(buyer.runCommand('inviteTraveler', { requestId, tripId }), 'tripNoLongerMatches');
});

test('refuses the request of another member', async ({ server }) => {
  const { buyer, tripId } = await setUpTrip(server);
  const requestId = await publishRequest(await server.createMember());

  await expectRefusal(buyer.runCommand('inviteTraveler', { requestId, tripId }), 'notFound');
});

test('refuses a buyer whom the traveler has blocked', async ({ server }) => {
  const { buyer, traveler, tripId } = await setUpTrip(server);
  const requestId = await publishRequest(buyer);
  const block = { id: `${traveler.id}_${buyer.id}`, ownerId: traveler.id, blockedId: buyer.id, createdAt: 0 };
  await server.runUnit((unit) => unit.set('blocks', block));

  await expectRefusal(buyer.runCommand('inviteTraveler', { requestId, tripId }), 'memberUnavailable');
});

test('refuses an invitation above the hourly limit', async ({ server }) => {
  const { buyer, tripId } = await setUpTrip(server);
  const requestId = await publishRequest(buyer);
  await server.runUnit(async (unit) => {
    for (let count = 0; count < RATE_LIMITS.invitations.maxCount; count += 1)
      await consumeRateLimit(unit, buyer.id, 'invitations');
  });

  await expectRefusal(buyer.runCommand('inviteTraveler', { requestId, tripId }), 'rateLimitReached');
});
