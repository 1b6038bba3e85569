import { type LiveList, useLiveList } from '@/hooks/data/useLiveList';
import {
  buildChargebacksQuery,
  buildDifferencesQuery,
  buildQueuedRefundsQuery,
  buildQueuedPayoutsQuery,
  buildReportedTransfersQuery,
} from '@/shared/money/queries';

interface QueueCount {
  count: number;
  /** True when `count` stops at the pages that are loaded. */
  hasMore: boolean;
}

function countLoadedItems(...lists: LiveList<unknown>[]): QueueCount {
  return {
    count: lists.reduce((sum, { items }) => sum + items.length, 0),
    hasMore: lists.some(({ hasMore }) => hasMore),
  };
}

/** Counts the cases that wait for a moderator. */
export function useMoneyQueueCounts(): Record<'moneyIn' | 'moneyOut' | 'books', QueueCount> {
  const transfers = useLiveList(buildReportedTransfersQuery());
  const payouts = useLiveList(buildQueuedPayoutsQuery());
  const refunds = useLiveList(buildQueuedRefundsQuery());
  const differences = useLiveList(buildDifferencesQuery());
  const chargebacks = useLiveList(buildChargebacksQuery(['open']));
  return {
    moneyIn: countLoadedItems(transfers),
    moneyOut: countLoadedItems(payouts, refunds),
    books: countLoadedItems(differences, chargebacks),
  };
}
