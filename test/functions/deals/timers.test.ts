import { expect } from 'vitest';

import { recordDealActivity, updateDeal } from '@/functions/src/services/deals/updateDeal';
import { DAY_MS, HOUR_MS } from '@/shared/limits';
import { test as emulatorTest } from '@/test/functions/deals/fixtures';
import { buildSampleDeal } from '@/test/samples/deal';
import { playDeal } from '@/test/scenarios/deals';
import { payByPayPal, reportTransfer } from '@/test/scenarios/money';

const test = emulatorTest.extend({ database: 'memory' });

test.for([
  ['negotiating', 'createdAt', 30 * DAY_MS, { state: 'cancelled', cancelReason: 'inactive' }],
  ['agreed', 'createdAt', 72 * HOUR_MS, { state: 'cancelled', cancelReason: 'unpaid' }],
  ['funded', 'handoverAt', 14 * DAY_MS, { state: 'cancelled', paymentStatus: 'refunded' }],
  ['purchased', 'handoverAt', 30 * DAY_MS, { state: 'disputed', paymentStatus: 'held' }],
  ['in_transit', 'handoverAt', 30 * DAY_MS, { state: 'disputed', paymentStatus: 'held' }],
] as const)(
  'a deal abandoned in state %s leaves that state exactly at its timeout',
  async ([state, start, timeout, expected], { server, buyer, traveler, readDeal }) => {
    const deal = await readDeal(await playDeal(buyer, traveler, state));

    server.advanceTime(deal[start] + timeout - 1 - server.getTime());
    await server.runSweep();
    expect((await readDeal(deal.id)).state).toBe(state);

    server.advanceTime(1);
    await server.runSweep();
    expect(await readDeal(deal.id)).toMatchObject(expected);
  },
);

test('a dispute that a timer opened waits for a moderator indefinitely', async ({
  server,
  buyer,
  traveler,
}) => {
  const dealId = await playDeal(buyer, traveler, 'in_transit');
  for (const days of [45, 365]) {
    server.advanceTime(days * DAY_MS);
    await server.runSweep();
  }
  expect(await server.readCollection('disputes')).toMatchObject([{ dealId, status: 'open' }]);
});

test('activity restarts the timer of a negotiation', async ({ server, buyer, traveler, readDeal }) => {
  const dealId = await playDeal(buyer, traveler, 'negotiating');
  server.advanceTime(20 * DAY_MS);
  await server.runUnit((unit) => recordDealActivity(unit, dealId));
  expect((await readDeal(dealId)).timerAt).toBe(server.getTime() + 30 * DAY_MS);
});

test('activity does not extend the time to pay', async ({ server, buyer, traveler, readDeal }) => {
  const { id, timerAt } = await readDeal(await playDeal(buyer, traveler, 'agreed'));
  server.advanceTime(DAY_MS);
  await server.runUnit((unit) => recordDealActivity(unit, id));
  expect((await readDeal(id)).timerAt).toBe(timerAt);
});

test('a pending capture extends the time to pay to 10 days', async ({
  server,
  buyer,
  traveler,
  readDeal,
}) => {
  const dealId = await playDeal(buyer, traveler, 'agreed');
  await payByPayPal(buyer, dealId, 'pending');
  expect((await readDeal(dealId)).timerAt).toBe(server.getTime() + 10 * DAY_MS);
});

test('a deal whose transfer awaits a moderator is not cancelled', async ({
  server,
  buyer,
  traveler,
  readDeal,
}) => {
  const dealId = await playDeal(buyer, traveler, 'agreed');
  await reportTransfer(buyer, dealId);
  server.advanceTime(120 * DAY_MS);
  await server.runSweep();
  expect((await readDeal(dealId)).state).toBe('agreed');
});

test('a funded deal with an open chargeback is not refunded', async ({
  server,
  buyer,
  traveler,
  readDeal,
}) => {
  const dealId = await playDeal(buyer, traveler, 'funded');
  await server.runUnit((unit) => updateDeal(unit, dealId, { hasOpenChargeback: true }));
  server.advanceTime(60 * DAY_MS);
  expect(await server.runSweep()).toEqual({ failureCount: 0 });
  expect((await readDeal(dealId)).state).toBe('funded');
});

test('a corrupt deal does not stop the sweep', async ({ server, buyer, traveler, readDeal }) => {
  const corruptDeal = buildSampleDeal({ state: 'funded', paymentId: null, handoverAt: 0, timerStartedAt: 0 });
  await server.runUnit((unit) => unit.set('deals', corruptDeal));
  const dealId = await playDeal(buyer, traveler, 'agreed');
  server.advanceTime(72 * HOUR_MS);
  expect(await server.runSweep()).toEqual({ failureCount: 1 });
  expect((await readDeal(dealId)).state).toBe('cancelled');
});
