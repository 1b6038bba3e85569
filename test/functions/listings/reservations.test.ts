import { describe, expect } from 'vitest';

import { takeDownListing } from '@/functions/src/services/listings/takeDownListing';
import { expectRefusal, test as emulatorTest } from '@/test/functions/support/fixtures';
import type { TestBackend } from '@/test/functions/support/testBackend';
import { setUpRequestDeal } from '@/test/functions/listings/requestDeal';
import { buyItem, makeOffer } from '@/test/scenarios/deals';
import { buildRequestInput, publishOffer } from '@/test/scenarios/listings';

const test = emulatorTest.extend({ database: 'memory' });

/** Agrees a deal for `quantity` of an offer's three units. */
async function setUpOfferDeal(server: TestBackend, quantity: number) {
  const [buyer, traveler] = await Promise.all([server.createMember(), server.createMember()]);
  const offerId = await publishOffer(traveler, { qtyAvailable: 3 });
  const proposal = await buyItem(buyer, offerId, { quantity });
  const rivalProposal = await buyItem(await server.createMember(), offerId, { quantity: 2 });
  await traveler.runCommand('acceptTerms', proposal);
  const readOffer = () => server.readDocument('offers', offerId);
  return { buyer, traveler, offerId, dealId: proposal.dealId, rivalProposal, readOffer };
}

describe('a request', () => {
  test.for([
    ['negotiating', 'open'],
    ['agreed', 'matched'],
    ['cancelled', 'open'],
    ['delivered', 'closed'],
  ] as const)('whose deal is %s is %s', async ([dealState, expectedState], { server }) => {
    const { readStates } = await setUpRequestDeal(server, dealState);
    expect(await readStates()).toEqual({ request: expectedState, deal: dealState });
  });

  test('that is matched takes no new offer', async ({ server }) => {
    const { requestId } = await setUpRequestDeal(server, 'agreed');
    await expectRefusal(makeOffer(await server.createMember(), requestId), 'requestTaken');
  });

  test('that is edited leaves its deal unchanged', async ({ server }) => {
    const { buyer, requestId, dealId } = await setUpRequestDeal(server, 'negotiating');
    const deal = await server.readDocument('deals', dealId);
    await buyer.runCommand('editRequest', {
      ...buildRequestInput({ title: 'Tea', quantity: 5, currency: 'USD' }),
      requestId,
    });

    expect(await server.readDocument('deals', dealId)).toEqual(deal);
  });

  test('that is deleted cancels its unfunded deal', async ({ server }) => {
    const { buyer, requestId, readStates } = await setUpRequestDeal(server, 'negotiating');
    await buyer.runCommand('deleteRequest', { requestId });
    expect(await readStates()).toEqual({ request: 'deleted', deal: 'cancelled' });
  });

  test.for([
    ['agreed', 'cancelled'],
    ['funded', 'funded'],
  ] as const)('that is taken down leaves its %s deal %s', async ([dealState, expectedState], { server }) => {
    const { requestId, readStates } = await setUpRequestDeal(server, dealState);
    await server.runUnit((unit) => takeDownListing(unit, 'request', requestId));
    expect(await readStates()).toEqual({ request: 'deleted', deal: expectedState });
  });
});

describe('an offer', () => {
  test('loses the agreed quantity from its stock', async ({ server }) => {
    const { readOffer } = await setUpOfferDeal(server, 2);
    expect(await readOffer()).toMatchObject({ state: 'active', qtyAvailable: 1 });
  });

  test.for([
    [2, 'offerStockTooLow'],
    [3, 'offerSoldOut'],
  ] as const)('with %i of 3 units taken refuses 2 more as %s', async ([quantity, code], { server }) => {
    const { traveler, rivalProposal } = await setUpOfferDeal(server, quantity);
    await expectRefusal(traveler.runCommand('acceptTerms', rivalProposal), code);
  });

  test('that sold out is active again when the deal is cancelled', async ({ server }) => {
    const { buyer, dealId, readOffer } = await setUpOfferDeal(server, 3);
    await buyer.runCommand('cancelDeal', { dealId });
    expect(await readOffer()).toMatchObject({ state: 'active', qtyAvailable: 3 });
  });

  test('that is deleted is not revived by the deal that this cancels', async ({ server }) => {
    const { traveler, offerId, dealId, readOffer } = await setUpOfferDeal(server, 3);
    await traveler.runCommand('deleteOffer', { offerId });

    expect(await server.readDocument('deals', dealId)).toMatchObject({ state: 'cancelled' });
    expect(await readOffer()).toMatchObject({ state: 'removed' });
  });
});
