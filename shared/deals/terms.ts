import type { Deal, DealTerms, MeetingTime } from './documents';

/** Returns the deal total in minor units. There is no platform fee. */
export function computeTotal(terms: Pick<DealTerms, 'itemPrice' | 'reward'>, quantity: number): number {
  return terms.itemPrice * quantity + terms.reward;
}

/** Returns the terms of the pending proposal if there is one, and otherwise the deal's own. */
export function getLatestTerms(deal: Deal): DealTerms {
  const { itemPrice, reward, handoverPlace, handoverLocalTime, handoverAt } = deal.pendingProposal ?? deal;
  return { itemPrice, reward, handoverPlace, handoverLocalTime, handoverAt };
}

/** Returns the new meeting time if both parties agreed on one, and otherwise the handover time of the terms. */
export function getMeetingTime(
  deal: Pick<Deal, 'meeting' | 'handoverLocalTime' | 'handoverAt'>,
): MeetingTime {
  return deal.meeting ?? { localTime: deal.handoverLocalTime, at: deal.handoverAt };
}

export function getLatestTotal(deal: Deal): number {
  return computeTotal(getLatestTerms(deal), deal.quantity);
}
