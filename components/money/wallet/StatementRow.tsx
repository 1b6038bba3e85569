import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { joinClasses, ListRow, Text } from '@/components/ui';
import { formatDate } from '@/shared/calendar/format';
import { formatAmount } from '@/shared/money/amount';
import type { StatementLine } from '@/shared/money/documents';
import type { EntryKind } from '@/shared/money/ledger';

const KIND_LABELS: Partial<Record<EntryKind, string>> = {
  escrow_funded: 'Paid into escrow',
  escrow_released: 'Released',
  refund_opened: 'Refund',
  refund_returned: 'Refund sent',
  refund_credited: 'Refund added to wallet',
  payout_requested: 'Requested',
  payout_failed: 'Came back',
};

/** An entry can move money between two balances. The one that the member can withdraw is shown first. */
function getMainChange({ changes }: StatementLine): { amount: number; balanceLabel: string } {
  if (changes.releasable !== 0) return { amount: changes.releasable, balanceLabel: 'Releasable' };
  if (changes.held !== 0) return { amount: changes.held, balanceLabel: 'Held' };
  return { amount: changes.owedBack, balanceLabel: 'Owed back' };
}

export function StatementRow({ line }: { line: StatementLine }): ReactElement {
  const { amount, balanceLabel } = getMainChange(line);
  const change = (
    // Without a chevron, the padding keeps the amounts in one column.
    <View className={joinClasses('items-end', !line.dealId && 'pr-7')}>
      <Text variant="label" tone={line.changes.releasable > 0 ? 'success' : 'ink'}>
        {`${amount > 0 ? '+' : '−'}${formatAmount(Math.abs(amount), line.currency)}`}
      </Text>
      <Text variant="caption" tone="secondary">
        {balanceLabel}
      </Text>
    </View>
  );
  return (
    <ListRow
      title={line.description}
      subtitle={[KIND_LABELS[line.kind], formatDate(line.createdAt)].join(' · ')}
      trailing={change}
      onPress={line.dealId ? () => router.push(`/deals/${line.dealId}`) : undefined}
    />
  );
}
