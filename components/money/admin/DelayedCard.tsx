import type { ReactElement } from 'react';

import { CaseHeader } from '@/components/money/admin/CaseHeader';
import { SelectableValue } from '@/components/money/SelectableValue';
import { Card, KeyValue, Text } from '@/components/ui';
import { formatDateTime } from '@/shared/calendar/format';
import type { Payout, Refund } from '@/shared/money/documents';
import { formatProviderCode } from '@/shared/money/labels';

/** A refund or payout that PayPal refuses for now, usually because the operator's balance is too low. */
export function DelayedCard({ item }: { item: Payout | Refund }): ReactElement {
  const label = 'cause' in item ? 'Refund delayed' : 'Payout delayed';
  return (
    <Card>
      <CaseHeader amount={item.amount} currency={item.currency} tag={{ label, tone: 'danger' }} />
      <SelectableValue label="PayPal says" value={formatProviderCode(item.providerIssue ?? '')} />
      <KeyValue label="Owed since" value={formatDateTime(item.createdAt)} />
      <Text variant="small" tone="secondary">
        Fix the cause in the PayPal account. Valisa keeps trying by itself.
      </Text>
    </Card>
  );
}
