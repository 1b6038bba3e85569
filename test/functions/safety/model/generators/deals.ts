import type { dealCommands } from '@/shared/deals/commands';
import type { Deal, DealState } from '@/shared/deals/documents';
import { areCodesLocked } from '@/shared/deals/guards';
import { getOtherRole, getPartyId } from '@/shared/deals/roles';
import { DELIVERY_STATES } from '@/shared/deals/states';
import {
  defineTarget,
  findUnattachedPhoto,
  type GeneratorTable,
  pickPartyId,
} from '@/test/functions/safety/model/generators/generator';
import {
  pickOwnTripId,
  targetActiveOffer,
  targetOpenRequest,
} from '@/test/functions/safety/model/generators/listings';
import { pickFutureDay, pickMemberId, type World } from '@/test/functions/safety/model/world';
import { buildTerms } from '@/test/scenarios/deals';

function defineDealTarget(...states: DealState[]) {
  return defineTarget('deals', ({ state }) => states.includes(state));
}

const targetNegotiatingDeal = defineDealTarget('negotiating');
const targetCancellableDeal = defineDealTarget('negotiating', 'agreed', 'funded');
export const targetFundedDeal = defineDealTarget('funded');
const targetPurchasedDeal = defineDealTarget('purchased');
const targetInTransitDeal = defineDealTarget('in_transit');
const targetDeliveredDeal = defineDealTarget('delivered');
const targetCancelledDeal = defineDealTarget('cancelled');
export const targetDealInDelivery = defineDealTarget(...DELIVERY_STATES);
const targetPendingMeeting = defineTarget('deals', ({ pendingMeeting }) => pendingMeeting !== null);
const targetLockedDeal = defineTarget('deals', (deal) => deal.isActive && areCodesLocked(deal));

function pickLocalTime(world: World) {
  return `${pickFutureDay(world, 10)}T18:00`;
}

function generateTerms(world: World) {
  return buildTerms({
    itemPrice: world.random.pickInteger(1, 9000),
    reward: world.random.pickInteger(1, 2000),
    handoverLocalTime: pickLocalTime(world),
  });
}

function answerProposal(deal: Deal): [string, { dealId: string; proposalId: string }] {
  const actorId = getPartyId(deal, getOtherRole(deal.lastProposedBy));
  return [actorId, { dealId: deal.id, proposalId: deal.lastProposalId ?? 'none' }];
}

/** Usually the deal's latest code. Otherwise a replaced one, or that of another deal. */
function pickIssuedCode({ issuedCodes, random }: World, deal: Deal) {
  return random.pickBoolean(0.85)
    ? issuedCodes.findLast(({ dealId }) => dealId === deal.id)
    : random.pickItem(issuedCodes);
}

export const dealGenerators: GeneratorTable<typeof dealCommands> = {
  makeOffer: targetOpenRequest(14, ({ id }, world) => {
    const travelerId = pickMemberId(world);
    return [travelerId, { ...generateTerms(world), requestId: id, tripId: pickOwnTripId(world, travelerId) }];
  }),
  buyItem: targetActiveOffer(10, ({ id }, world) => [
    pickMemberId(world),
    { ...generateTerms(world), offerId: id, quantity: world.random.pickInteger(1, 2) },
  ]),
  repeatDeal: targetCancelledDeal(2, (deal, world) => [
    pickPartyId(world, deal),
    { ...generateTerms(world), dealId: deal.id },
  ]),
  proposeTerms: targetNegotiatingDeal(3, (deal, world) => [
    pickPartyId(world, deal),
    { ...generateTerms(world), dealId: deal.id },
  ]),
  acceptTerms: targetNegotiatingDeal(24, answerProposal),
  rejectTerms: targetNegotiatingDeal(1, answerProposal),
  cancelDeal: targetCancellableDeal(7, (deal, world) => [
    pickPartyId(world, deal),
    { dealId: deal.id, confirmsRefund: world.random.pickBoolean(0.9) },
  ]),
  uploadProof: targetFundedDeal(24, ({ id, travelerId }, world) => {
    const photo = findUnattachedPhoto(world, travelerId);
    return photo && [travelerId, { dealId: id, photoId: photo.id }];
  }),
  markInTransit: targetPurchasedDeal(20, ({ id, travelerId }) => [travelerId, { dealId: id }]),
  proposeMeeting: targetDealInDelivery(3, (deal, world) => [
    pickPartyId(world, deal),
    { dealId: deal.id, localTime: pickLocalTime(world) },
  ]),
  answerMeeting: targetPendingMeeting(12, (deal, world) => [
    pickPartyId(world, deal),
    {
      dealId: deal.id,
      localTime: deal.pendingMeeting?.localTime ?? deal.handoverLocalTime,
      isAccepted: world.random.pickBoolean(),
    },
  ]),
  issueHandoverCode: targetInTransitDeal(14, ({ id, buyerId }) => [buyerId, { dealId: id }]),
  allowHandoverCodes: targetLockedDeal(30, ({ id, buyerId }) => [buyerId, { dealId: id }]),
  confirmHandoverByToken: targetInTransitDeal(12, (deal, world) => {
    const issuedCode = pickIssuedCode(world, deal);
    return issuedCode && [deal.travelerId, { dealId: deal.id, token: issuedCode.token }];
  }),
  confirmHandoverByCode: targetInTransitDeal(10, (deal, world) => {
    const issuedCode = pickIssuedCode(world, deal);
    return issuedCode && [deal.travelerId, { dealId: deal.id, code: issuedCode.code }];
  }),
  rateDeal: targetDeliveredDeal(2, (deal, world) => [
    pickPartyId(world, deal),
    { dealId: deal.id, stars: world.random.pickInteger(1, 5) },
  ]),
};
