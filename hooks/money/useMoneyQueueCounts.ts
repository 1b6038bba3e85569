import { useLiveList } from '@/hooks/data/useLiveList';
import {
  buildChargebacksQuery,
  buildDifferencesQuery,
  buildQueuedRefundsQuery,
  buildQueuedPayoutsQuery,
  buildReportedTransfersQuery,
} from '@/shared/money/queries';

/** Counts the cases that wait for a moderator. Each count stops at the pages that are loaded. */
export function useMoneyQueueCounts(): { moneyIn: number; moneyOut: number; books: number } {
  const transfers = useLiveList(buildReportedTransfersQuery());
  const payouts = useLiveList(buildQueuedPayoutsQuery());
  const refunds = useLiveList(buildQueuedRefundsQuery());
  const differences = useLiveList(buildDifferencesQuery());
  const chargebacks = useLiveList(buildChargebacksQuery(['open']));
  return {
    moneyIn: transfers.items.length,
    moneyOut: payouts.items.length + refunds.items.length,
    books: differences.items.length + chargebacks.items.length,
  };
}
