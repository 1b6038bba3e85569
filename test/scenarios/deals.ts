import { addDays, getUtcDay } from '@/shared/calendar/day';
import type { CommandPayload, CommandResult } from '@/shared/commands/table';
import type { TermsInput } from '@/shared/deals/commands';
import { publishRequest } from '@/test/scenarios/listings';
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
