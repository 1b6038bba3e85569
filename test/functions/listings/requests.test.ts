import { describe, expect } from 'vitest';

import { addDays, getUtcDay } from '@/shared/calendar/day';
import { HOUR_MS, RATE_LIMITS } from '@/shared/limits';
import { expectRefusal, test } from '@/test/functions/support/fixtures';
import { buildRequestInput, publishRequest } from '@/test/scenarios/listings';
import { uploadPhoto } from '@/test/scenarios/photos';
import { AUCKLAND, HONOLULU } from '@/test/scenarios/places';

const FUTURE_DAY = addDays(getUtcDay(Date.now()), 10);
/** `FUTURE_DAY` has ended in Auckland, and has not in Honolulu. */
const LATE_ON_FUTURE_DAY = Date.parse(FUTURE_DAY) + 20 * HOUR_MS;

describe('publishRequest', () => {
  test('stores an open request of the caller', async ({ server }) => {
    const buyer = await server.createMember();
    const requestId = await publishRequest(buyer, { productUrl: ' shop.example/matcha ' });

    expect(await server.readDocument('requests', requestId)).toMatchObject({
      buyerId: buyer.id,
      state: 'open',
      itemPrice: 10_000,
      destCity: 'Lisbon',
      destCountry: 'PT',
      productUrl: 'https://shop.example/matcha',
    });
  });

  test('takes the category’s weight as an estimate when none is given', async ({ server }) => {
    const requestId = await publishRequest(await server.createMember(), { category: 'beauty' });
    expect(await server.readDocument('requests', requestId)).toMatchObject({
      unitWeightGrams: 300,
      isWeightEstimated: true,
    });
  });

  test('publishes once when the same command arrives twice', async ({ server }) => {
    const buyer = await server.createMember();
    await buyer.runCommand('publishRequest', buildRequestInput(), 'command1');
    const { requestId } = await buyer.runCommand('publishRequest', buildRequestInput(), 'command1');

    expect(await server.readCollection('requests')).toMatchObject([{ id: requestId }]);
  });

  test.for([
    ['reward', { reward: 0 }],
    ['title', { title: 'Hunting rifle' }],
    ['productUrl', { productUrl: 'javascript:alert(1)' }],
  ] as const)('refuses an invalid %s and stores nothing', async ([field, overrides], { server }) => {
    await expect(publishRequest(await server.createMember(), overrides)).rejects.toMatchObject({
      refusal: { field },
    });
    expect(await server.readCollection('requests')).toEqual([]);
  });

  test('refuses a deadline that has ended in the destination', async ({ server }) => {
    server.advanceTime(LATE_ON_FUTURE_DAY - server.getTime());
    const command = publishRequest(await server.createMember(), {
      deadline: FUTURE_DAY,
      destination: AUCKLAND,
    });
    await expect(command).rejects.toMatchObject({
      refusal: { code: 'requestDeadlinePassed', field: 'deadline' },
    });
  });

  test('accepts a deadline that has ended only elsewhere', async ({ server }) => {
    server.advanceTime(LATE_ON_FUTURE_DAY - server.getTime());
    const requestId = await publishRequest(await server.createMember(), {
      deadline: FUTURE_DAY,
      destination: HONOLULU,
    });
    expect(await server.readDocument('requests', requestId)).toMatchObject({
      deadlineEndsAt: Date.parse(FUTURE_DAY) + 34 * HOUR_MS,
    });
  });

  test('refuses a suspended member', async ({ server }) => {
    const buyer = await server.createMember();
    await server.runUnit((unit) => unit.patch('users', buyer.id, { suspended: true }));
    await expectRefusal(publishRequest(buyer), 'accountSuspended');
  });

  test('refuses a listing past the hourly limit', async ({ server }) => {
    const buyer = await server.createMember();
    await publishRequest(buyer);
    await server.runUnit((unit) =>
      unit.patch('rateLimitCounters', `${buyer.id}_listings`, { count: RATE_LIMITS.listings.maxCount }),
    );
    await expectRefusal(publishRequest(buyer), 'rateLimitReached');
  });

  test('refuses another member’s photo', async ({ server }) => {
    const photoId = await uploadPhoto(await server.createMember());
    await expectRefusal(
      publishRequest(await server.createMember(), { photos: [photoId] }),
      'photoUnavailable',
    );
  });
});

describe('editRequest', () => {
  test('replaces the fields and their search keywords', async ({ server }) => {
    const buyer = await server.createMember();
    const requestId = await publishRequest(buyer, { title: 'Matcha' });
    await buyer.runCommand('editRequest', {
      ...buildRequestInput({ title: 'Tea', reward: 2500 }),
      requestId,
    });

    expect(await server.readDocument('requests', requestId)).toMatchObject({
      title: 'Tea',
      reward: 2500,
      keywords: ['tea', 't', 'te'],
    });
  });

  test('refuses prohibited wording, naming the word', async ({ server }) => {
    const buyer = await server.createMember();
    const requestId = await publishRequest(buyer);
    const command = buyer.runCommand('editRequest', {
      ...buildRequestInput({ description: 'Add cocaine' }),
      requestId,
    });

    await expect(command).rejects.toThrow('“cocaine”');
  });

  test('releases only the photos that were removed', async ({ server }) => {
    const buyer = await server.createMember();
    const [keptId, removedId] = [await uploadPhoto(buyer), await uploadPhoto(buyer)];
    const requestId = await publishRequest(buyer, { photos: [keptId, removedId] });
    await buyer.runCommand('editRequest', { ...buildRequestInput({ photos: [keptId] }), requestId });

    expect(await server.readDocument('photos', keptId)).toMatchObject({ deleteAt: null });
    expect(await server.readDocument('photos', removedId)).toMatchObject({ deleteAt: expect.any(Number) });
  });
});

describe('deleteRequest', () => {
  test('marks the request deleted', async ({ server }) => {
    const buyer = await server.createMember();
    const requestId = await publishRequest(buyer);
    await buyer.runCommand('deleteRequest', { requestId });

    expect(await server.readDocument('requests', requestId)).toMatchObject({
      state: 'deleted',
      timerAt: null,
    });
  });

  test('keeps a photo that the request posted again still shows', async ({ server }) => {
    const buyer = await server.createMember();
    const photoId = await uploadPhoto(buyer);
    const requestId = await publishRequest(buyer, { photos: [photoId] });
    await publishRequest(buyer, { photos: [photoId] });
    await buyer.runCommand('deleteRequest', { requestId });

    expect(await server.readDocument('photos', photoId)).toMatchObject({
      audience: 'public',
      deleteAt: null,
    });
  });
});

describe.for(['editRequest', 'deleteRequest'] as const)('access to %s', (commandName) => {
  test('another member is refused', async ({ server }) => {
    const requestId = await publishRequest(await server.createMember());
    const stranger = await server.createMember();
    await expectRefusal(stranger.runCommand(commandName, { ...buildRequestInput(), requestId }), 'notFound');
  });

  test.for(['matched', 'closed'] as const)('a %s request is refused', async (state, { server }) => {
    const buyer = await server.createMember();
    const requestId = await publishRequest(buyer);
    await server.runUnit((unit) => unit.patch('requests', requestId, { state }));
    await expectRefusal(
      buyer.runCommand(commandName, { ...buildRequestInput(), requestId }),
      'requestNotEditable',
    );
  });
});
