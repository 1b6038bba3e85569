import { renderReceipt } from '@/dev/seed/renderPictures';
import { buildHandoverTerms, type Seeded } from '@/dev/seed/seedListings';
import type { SeededMembers } from '@/dev/seed/seedMembers';
import { formatAmount } from '@/shared/money/amount';
import type { SampleDealProgress } from '@/test/samples/marketplace/deals';
import type { SampleRequest } from '@/test/samples/marketplace/requests';
import type { SampleTrip } from '@/test/samples/marketplace/trips';
import { sendText } from '@/test/scenarios/chat';
import { advanceAgreedDeal, makeOffer } from '@/test/scenarios/deals';

/** Has the traveler of `trip` make an offer on `request`, and plays the deal to `state`. Resolves to its id. */
export async function seedDeal(
  members: SeededMembers,
  request: Seeded<SampleRequest>,
  trip: Seeded<SampleTrip>,
  { state, reward = request.reward, messages = [] }: SampleDealProgress,
): Promise<string> {
  const parties = { buyer: members[request.buyer], traveler: members[trip.traveler] };
  const terms = { ...buildHandoverTerms(trip), itemPrice: request.itemPrice, reward, tripId: trip.id };
  const { dealId, proposalId } = await makeOffer(parties.traveler, request.id, terms);
  for (const [sender, text] of messages) {
    await sendText(parties[sender], { dealId }, text);
  }
  if (state === 'negotiating') return dealId;

  await parties.buyer.runCommand('acceptTerms', { dealId, proposalId });
  const receipt = await renderReceipt(request.title, formatAmount(request.itemPrice, request.route.currency));
  await advanceAgreedDeal(parties.buyer, parties.traveler, dealId, state, receipt);
  return dealId;
}
