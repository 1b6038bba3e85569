import { describe, expect } from 'vitest';

import { expectRefusal, test } from '@/test/functions/support/fixtures';
import { buyItem } from '@/test/scenarios/deals';
import { buildOfferInput, publishOffer } from '@/test/scenarios/listings';
import { LIMA, LISBON } from '@/test/scenarios/places';
import { publishTrip } from '@/test/scenarios/trips';

describe('publishOffer', () => {
  test('stores an active offer linked to the traveler’s trip', async ({ server }) => {
    const traveler = await server.createMember();
    const tripId = await publishTrip(traveler);
    const offerId = await publishOffer(traveler, { tripId });

    expect(await server.readDocument('offers', offerId)).toMatchObject({
      travelerId: traveler.id,
      tripId,
      state: 'active',
      qtyAvailable: 3,
    });
  });

  test('refuses another member’s trip', async ({ server }) => {
    const tripId = await publishTrip(await server.createMember());
    await expectRefusal(publishOffer(await server.createMember(), { tripId }), 'notFound');
  });

  test('refuses a trip that has ended', async ({ server }) => {
    const traveler = await server.createMember();
    const tripId = await publishTrip(traveler);
    await server.runUnit((unit) => unit.patch('trips', tripId, { state: 'completed' }));
    await expectRefusal(publishOffer(traveler, { tripId }), 'offerTripEnded');
  });

  test('refuses a destination far from the trip’s', async ({ server }) => {
    const traveler = await server.createMember();
    const tripId = await publishTrip(traveler);
    await expectRefusal(publishOffer(traveler, { tripId, destination: LIMA }), 'offerTripMismatch');
  });

  test('refuses an unknown time zone', async ({ server }) => {
    const destination = { ...LISBON, location: { ...LISBON.location, timeZone: 'Europe/Nowhere' } };
    await expectRefusal(publishOffer(await server.createMember(), { destination }), 'invalidInput');
  });

  test('refuses a suspended member', async ({ server }) => {
    const traveler = await server.createMember();
    await server.runUnit((unit) => unit.patch('users', traveler.id, { suspended: true }));
    await expectRefusal(publishOffer(traveler), 'accountSuspended');
  });
});

describe('editOffer', () => {
  test('restocking reactivates a sold-out offer', async ({ server }) => {
    const traveler = await server.createMember();
    const offerId = await publishOffer(traveler, { qtyAvailable: 1 });
    await traveler.runCommand('acceptTerms', await buyItem(await server.createMember(), offerId));
    await traveler.runCommand('editOffer', {
      ...buildOfferInput({ qtyAvailable: 2 }),
      offerId,
      previousQtyAvailable: 0,
    });

    expect(await server.readDocument('offers', offerId)).toMatchObject({ state: 'active', qtyAvailable: 2 });
  });

  test('a unit sold while the editor was open stays sold', async ({ server }) => {
    const traveler = await server.createMember();
    const offerId = await publishOffer(traveler, { qtyAvailable: 1 });
    await traveler.runCommand('acceptTerms', await buyItem(await server.createMember(), offerId));
    const input = buildOfferInput({ title: 'Black teapot', qtyAvailable: 1 });
    await traveler.runCommand('editOffer', { ...input, offerId, previousQtyAvailable: 1 });

    expect(await server.readDocument('offers', offerId)).toMatchObject({
      title: 'Black teapot',
      state: 'soldout',
      qtyAvailable: 0,
    });
  });
});

describe.for(['editOffer', 'deleteOffer'] as const)('access to %s', (commandName) => {
  const input = { ...buildOfferInput(), previousQtyAvailable: 3 };

  test('another member is refused', async ({ server }) => {
    const offerId = await publishOffer(await server.createMember());
    const stranger = await server.createMember();
    await expectRefusal(stranger.runCommand(commandName, { ...input, offerId }), 'notFound');
  });

  test('a deleted offer is refused', async ({ server }) => {
    const traveler = await server.createMember();
    const offerId = await publishOffer(traveler);
    await traveler.runCommand('deleteOffer', { offerId });
    await expectRefusal(traveler.runCommand(commandName, { ...input, offerId }), 'notFound');
  });
});
