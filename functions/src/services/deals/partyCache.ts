import type { Deal } from '@/shared/deals/documents';

const MAX_ENTRY_COUNT = 10_000;

/** The parties of the deals that this process has written. A deal's parties never change. */
const memberIdsByDealId = new Map<string, string[]>();

export function cacheDealParties({ id, memberIds }: Deal): void {
  if (memberIdsByDealId.size >= MAX_ENTRY_COUNT) memberIdsByDealId.clear();
  memberIdsByDealId.set(id, memberIds);
}

/** Only a hint for preloading. It is empty for a deal that another process wrote. */
export function getCachedDealParties(dealId: string): string[] {
  return memberIdsByDealId.get(dealId) ?? [];
}
