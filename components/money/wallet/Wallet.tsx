import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { RefundRow } from '@/components/money/RefundRow';
import { PayoutRow } from '@/components/money/wallet/PayoutRow';
import { StatementRow } from '@/components/money/wallet/StatementRow';
import { WalletSummary } from '@/components/money/wallet/WalletSummary';
import { EmptyState, PagedList, SegmentedControl } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveList } from '@/hooks/data/useLiveList';
import type { Payout, Refund, StatementLine } from '@/shared/money/documents';
import { buildPayoutsQuery, buildRefundsQuery, buildStatementQuery } from '@/shared/money/queries';

type Segment = 'statement' | 'payouts' | 'refunds';
type HistoryItem = StatementLine | Payout | Refund;

const SEGMENTS: { value: Segment; label: string }[] = [
  { value: 'statement', label: 'Statement' },
  { value: 'payouts', label: 'Payouts' },
  { value: 'refunds', label: 'Refunds' },
];

const EMPTY_STATES: Record<Segment, ReactElement> = {
  statement: (
    <EmptyState
      icon="receipt-outline"
      title="No money has moved yet"
      message="What you pay and earn on deals appears here."
      action={{ label: 'Explore requests', onPress: () => router.navigate('/') }}
    />
  ),
  payouts: (
    <EmptyState
      icon="paper-plane-outline"
      title="No payouts yet"
      message="Withdraw releasable money, and follow it here."
    />
  ),
  refunds: (
    <EmptyState
      icon="return-down-back-outline"
      title="No refunds"
      message="Money that is owed back to you appears here."
    />
  ),
};

function renderItem(item: HistoryItem): ReactElement {
  if ('changes' in item) return <StatementRow line={item} />;
  if ('maskedRef' in item) return <PayoutRow payout={item} />;
  return <RefundRow refund={item} onPress={() => router.push(`/deals/${item.dealId}`)} />;
}

export function Wallet(): ReactElement {
  const memberId = useMemberId();
  const [segment, setSegment] = useState<Segment>('statement');
  const lists = {
    statement: useLiveList(segment === 'statement' ? buildStatementQuery(memberId) : null),
    payouts: useLiveList(segment === 'payouts' ? buildPayoutsQuery(memberId) : null),
    refunds: useLiveList(segment === 'refunds' ? buildRefundsQuery(memberId) : null),
  };
  const header = (
    <View className="gap-6 p-4 pb-2">
      <WalletSummary />
      <SegmentedControl label="History" segments={SEGMENTS} value={segment} onChange={setSegment} />
    </View>
  );
  return (
    <PagedList<HistoryItem>
      list={lists[segment]}
      layout="rows"
      header={header}
      renderItem={renderItem}
      getKey={({ id }) => id}
      empty={EMPTY_STATES[segment]}
    />
  );
}
