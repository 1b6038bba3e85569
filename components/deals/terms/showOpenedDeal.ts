import { router } from 'expo-router';

import { showToast } from '@/components/ui';
import type { CommandResult } from '@/shared/commands/table';

export type OpenedDeal = CommandResult<'makeOffer' | 'buyItem'>;

/** Opens the deal that Make offer or Buy led to, and says so when it already existed. */
export function showOpenedDeal({ dealId, proposalId }: OpenedDeal): void {
  if (!proposalId) showToast('You already have a deal on this listing, so its terms are unchanged.', 'info');
  router.push(`/deals/${dealId}`);
}
