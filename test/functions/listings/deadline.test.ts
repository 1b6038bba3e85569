import { expect } from 'vitest';

import { setUpRequestDeal } from '@/test/functions/listings/requestDeal';
import { expectRefusal, test as emulatorTest } from '@/test/functions/support/fixtures';
import { makeOffer } from '@/test/scenarios/deals';
import { payByPayPal } from '@/test/scenarios/money';

const test = emulatorTest.extend({ database: 'memory' });

test('a request stays open until its deadline has ended', async ({ server }) => {
  const { advanceToDeadline, readStates } = await setUpRequestDeal(server, 'negotiating');
  advanceToDeadline(-1);
  await server.runSweep();

  expect(await readStates()).toEqual({ request: 'open', deal: 'negotiating' });
});

test.for([
  ['negotiating', { request: 'closed', deal: 'cancelled' }],
  ['agreed', { request: 'closed', deal: 'cancelled' }],
  ['funded', { request: 'matched', deal: 'funded' }],
] as const)(
  'the deadline of a request whose deal is %s leaves %j',
  async ([dealState, expectedStates], { server }) => {
    const { advanceToDeadline, readStates } = await setUpRequestDeal(server, dealState);
    advanceToDeadline();
    await server.runSweep();

    expect(await readStates()).toEqual(expectedStates);
  },
);

test('the deadline spares a deal whose payment is under way', async ({ server }) => {
  const { buyer, dealId, advanceToDeadline, readStates } = await setUpRequestDeal(server, 'agreed');
  await payByPayPal(buyer, dealId, 'pending');
  advanceToDeadline();
  await server.runSweep();

  expect(await readStates()).toEqual({ request: 'closed', deal: 'agreed' });
});

test('a request that a refund gives back after its deadline closes', async ({ server }) => {
  const { buyer, dealId, advanceToDeadline, readStates } = await setUpRequestDeal(server, 'funded');
  advanceToDeadline();
  await server.runSweep();
  await buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true });

  expect(await readStates()).toEqual({ request: 'closed', deal: 'cancelled' });
});

test('a request past its deadline takes no offer before the sweep has run', async ({ server }) => {
  const { requestId, advanceToDeadline } = await setUpRequestDeal(server, 'negotiating');
  advanceToDeadline();
  await expectRefusal(makeOffer(await server.createMember(), requestId), 'listingUnavailable');
});

test('the buyer is told of the deadline once', async ({ server }) => {
  const { buyer, requestId, advanceToDeadline } = await setUpRequestDeal(server, 'cancelled');
  advanceToDeadline();
  await server.runSweep();
  await server.runSweep();

  const notifications = server.notifications.filter(({ event }) => event.link === `/requests/${requestId}`);
  expect(notifications).toMatchObject([{ userId: buyer.id }]);
});
