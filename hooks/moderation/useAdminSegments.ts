import { useLiveList } from '@/hooks/data/useLiveList';
import { useMoneyQueueCounts } from '@/hooks/money/useMoneyQueueCounts';
import { buildOpenDisputesQuery, buildReportQueueQuery } from '@/shared/moderation/queries';

export type AdminSegmentName =
  'reports' | 'disputes' | 'moneyIn' | 'moneyOut' | 'books' | 'suspended' | 'log';

interface AdminSegment {
  value: AdminSegmentName;
  label: string;
  count?: number;
  /** True when `count` stops at the pages that are loaded. */
  hasMore?: boolean;
}

/** Counting shares each queue's subscription with its list, so opening a segment reads nothing again. */
export function useAdminSegments(): AdminSegment[] {
  const reports = useLiveList(buildReportQueueQuery());
  const disputes = useLiveList(buildOpenDisputesQuery());
  const { moneyIn, moneyOut, books } = useMoneyQueueCounts();
  return [
    { value: 'reports', label: 'Reports', count: reports.items.length, hasMore: reports.hasMore },
    { value: 'disputes', label: 'Disputes', count: disputes.items.length, hasMore: disputes.hasMore },
    { value: 'moneyIn', label: 'Money in', ...moneyIn },
    { value: 'moneyOut', label: 'Money out', ...moneyOut },
    { value: 'books', label: 'Books', ...books },
    { value: 'suspended', label: 'Suspended' },
    { value: 'log', label: 'Log' },
  ];
}
