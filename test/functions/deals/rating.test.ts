import { expect } from 'vitest';

import { test as emulatorTest } from '@/test/functions/deals/fixtures';
import { expectRefusal } from '@/test/functions/support/fixtures';
import { playDeal } from '@/test/scenarios/deals';

const test = emulatorTest.extend({ database: 'memory' });

test('delivery counts as a completed deal for both parties', async ({ server, buyer, traveler }) => {
  await playDeal(buyer, traveler, 'delivered');
  expect(await server.readCollection('users')).toMatchObject([
    { completedDealCount: 1 },
    { completedDealCount: 1 },
  ]);
});

test('each party rates the other', async ({ server, buyer, traveler }) => {
  const dealId = await playDeal(buyer, traveler, 'delivered');
  await buyer.runCommand('rateDeal', { dealId, stars: 5, text: ' On time ' });
  await traveler.runCommand('rateDeal', { dealId, stars: 4 });
  expect(await server.readCollection('ratings')).toMatchObject([
    { fromId: buyer.id, toId: traveler.id, toRole: 'traveler', stars: 5, text: 'On time' },
    { fromId: traveler.id, toId: buyer.id, toRole: 'buyer', stars: 4, text: '' },
  ]);
});

test('the server keeps the average of a member’s ratings', async ({ server, buyer, traveler }) => {
  for (const stars of [5, 2]) {
    await buyer.runCommand('rateDeal', { dealId: await playDeal(buyer, traveler, 'delivered'), stars });
  }
  expect(await server.readDocument('users', traveler.id)).toMatchObject({ ratingAvg: 3.5, ratingCount: 2 });
});

test('a party rates a deal once', async ({ buyer, traveler }) => {
  const dealId = await playDeal(buyer, traveler, 'delivered');
  await buyer.runCommand('rateDeal', { dealId, stars: 5 });
  await expectRefusal(buyer.runCommand('rateDeal', { dealId, stars: 1 }), 'dealAlreadyRated');
});

test('a cancelled deal cannot be rated', async ({ buyer, traveler }) => {
  const dealId = await playDeal(buyer, traveler, 'cancelled');
  await expectRefusal(buyer.runCommand('rateDeal', { dealId, stars: 1 }), 'wrongDealState');
});
