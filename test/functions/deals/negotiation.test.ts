import { expect } from 'vitest';

import { DAY_MS } from '@/shared/limits';
import { test } from '@/test/functions/deals/fixtures';
import { expectRefusal } from '@/test/functions/support/fixtures';
import { buildTerms, makeOffer, playDeal } from '@/test/scenarios/deals';
import { publishRequest } from '@/test/scenarios/listings';

test('accepting a counter makes its terms the deal’s', async ({ server, buyer, traveler, readDeal }) => {
  const dealId = await playDeal(buyer, traveler, 'negotiating');
  const terms = buildTerms({ reward: 1500, handoverPlace: 'Time Out Market' });
  const { proposalId } = await buyer.runCommand('proposeTerms', { ...terms, dealId });
  await traveler.runCommand('acceptTerms', { dealId, proposalId });

  expect(await readDeal(dealId)).toMatchObject({
    ...terms,
    state: 'agreed',
    total: 11_500,
    pendingProposal: null,
  });
  expect(await server.readDocument('termProposals', proposalId)).toMatchObject({ status: 'accepted' });
});

test('a new proposal supersedes the pending one', async ({ server, buyer, traveler }) => {
  const { dealId, proposalId } = await makeOffer(traveler, await publishRequest(buyer));
  await buyer.runCommand('proposeTerms', { ...buildTerms(), dealId });
  expect(await server.readDocument('termProposals', proposalId)).toMatchObject({ status: 'superseded' });
});

test('a superseded proposal cannot be accepted', async ({ buyer, traveler }) => {
  const proposal = await makeOffer(traveler, await publishRequest(buyer));
  await traveler.runCommand('proposeTerms', { ...buildTerms({ reward: 9000 }), dealId: proposal.dealId });
  await expectRefusal(buyer.runCommand('acceptTerms', proposal), 'proposalNotPending');
});

test('a proposer cannot accept their own proposal', async ({ buyer, traveler }) => {
  const proposal = await makeOffer(traveler, await publishRequest(buyer));
  await expectRefusal(traveler.runCommand('acceptTerms', proposal), 'ownProposal');
});

test('a rejected proposal leaves the deal negotiating', async ({ server, buyer, traveler, readDeal }) => {
  const proposal = await makeOffer(traveler, await publishRequest(buyer));
  await buyer.runCommand('rejectTerms', proposal);
  expect(await server.readCollection('termProposals')).toMatchObject([{ status: 'rejected' }]);
  expect(await readDeal(proposal.dealId)).toMatchObject({ state: 'negotiating', pendingProposal: null });
});

test('a proposal whose handover time has passed cannot be accepted', async ({ server, buyer, traveler }) => {
  const proposal = await makeOffer(traveler, await publishRequest(buyer));
  server.advanceTime(12 * DAY_MS);
  await expectRefusal(buyer.runCommand('acceptTerms', proposal), 'handoverTimePassed');
});

test('the terms of an agreed deal cannot change', async ({ buyer, traveler }) => {
  const dealId = await playDeal(buyer, traveler, 'agreed');
  await expectRefusal(traveler.runCommand('proposeTerms', { ...buildTerms(), dealId }), 'wrongDealState');
});

test('an acceptance that is sent twice has one effect', async ({ buyer, traveler, readDeal }) => {
  const proposal = await makeOffer(traveler, await publishRequest(buyer));
  await buyer.runCommand('acceptTerms', proposal, 'command1');
  await buyer.runCommand('acceptTerms', proposal, 'command1');
  expect((await readDeal(proposal.dealId)).timeline.map(({ action }) => action)).toEqual([
    'propose',
    'accept',
  ]);
});
