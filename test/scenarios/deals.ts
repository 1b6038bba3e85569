import { addDays, getUtcDay } from '@/shared/calendar/day';
import type { CommandPayload, CommandResult } from '@/shared/commands/table';
import type { TermsInput } from '@/shared/deals/commands';
import type { DealState } from '@/shared/deals/documents';
import { publishRequest } from '@/test/scenarios/listings';
import { payByPayPal } from '@/test/scenarios/money';
import { uploadPhoto } from '@/test/scenarios/photos';
import type { CommandClient } from '@/test/support/commandClient';

/** 100.00 with a reward of 20.00, handed over at 18:00 in ten days. */
export function buildTerms(overrides: Partial<TermsInput> = {}): TermsInput {
  return {
    itemPrice: 10_000,
    reward: 2000,
    handoverPlace: 'Rossio station, main entrance',
    handoverLocalTime: `${addDays(getUtcDay(Date.now()), 10)}T18:00`,
    ...overrides,
  };
}

function requireNewDeal({ dealId, proposalId }: CommandResult<'makeOffer'>) {
  if (!proposalId) throw new Error(`Expected a new deal, but deal ${dealId} is already active`);
  return { dealId, proposalId };
}

/** Resolves to the input of `acceptTerms`. */
export async function makeOffer(
  traveler: CommandClient,
  requestId: string,
  overrides?: Partial<CommandPayload<'makeOffer'>>,
) {
  return requireNewDeal(await traveler.runCommand('makeOffer', { ...buildTerms(), requestId, ...overrides }));
}

/** Buys one unit at 40.00 with a reward of 10.00. Resolves to the input of `acceptTerms`. */
export async function buyItem(
  buyer: CommandClient,
  offerId: string,
  overrides?: Partial<CommandPayload<'buyItem'>>,
) {
  const terms = buildTerms({ itemPrice: 4000, reward: 1000 });
  return requireNewDeal(await buyer.runCommand('buyItem', { ...terms, offerId, quantity: 1, ...overrides }));
}

export async function uploadProof(traveler: CommandClient, dealId: string, receipt?: Buffer) {
  await traveler.runCommand('uploadProof', { dealId, photoId: await uploadPhoto(traveler, receipt) });
}

export async function confirmHandover(buyer: CommandClient, traveler: CommandClient, dealId: string) {
  const { token } = await buyer.runCommand('issueHandoverCode', { dealId });
  await traveler.runCommand('confirmHandoverByToken', { dealId, token });
}

export type PlayableState = Exclude<DealState, 'disputed' | 'refunded'>;

interface PlayDealOptions {
  terms?: Partial<CommandPayload<'makeOffer'>>;
  request?: Partial<CommandPayload<'publishRequest'>>;
}

/** Takes an `agreed` deal on to `state`, paying by PayPal. */
export async function advanceAgreedDeal(
  buyer: CommandClient,
  traveler: CommandClient,
  dealId: string,
  state: Exclude<PlayableState, 'negotiating'>,
  receipt?: Buffer,
) {
  if (state === 'agreed') return;
  if (state === 'cancelled') {
    await buyer.runCommand('cancelDeal', { dealId });
    return;
  }
  await payByPayPal(buyer, dealId);
  if (state === 'funded') return;
  await uploadProof(traveler, dealId, receipt);
  if (state === 'purchased') return;
  await traveler.runCommand('markInTransit', { dealId });
  if (state === 'in_transit') return;
  await confirmHandover(buyer, traveler, dealId);
}

/** Publishes a request, makes an offer on it and plays the deal to `state`. Resolves to the deal's id. */
export async function playDeal(
  buyer: CommandClient,
  traveler: CommandClient,
  state: PlayableState,
  options: PlayDealOptions = {},
) {
  const requestId = await publishRequest(buyer, options.request);
  const proposal = await makeOffer(traveler, requestId, options.terms);
  if (state !== 'negotiating') {
    await buyer.runCommand('acceptTerms', proposal);
    await advanceAgreedDeal(buyer, traveler, proposal.dealId, state);
  }
  return proposal.dealId;
}
