import type { ReactElement } from 'react';

import { Card, Divider, KeyValue, Section, Text } from '@/components/ui';
import { formatAmount } from '@/shared/money/amount';
import type { TripSheetTotals } from '@/shared/trips/tripSheet';

export function MoneySection({ totals }: { totals: TripSheetTotals[] }): ReactElement {
  return (
    <Section title="Money" description="What you advance comes back, with your reward, at each handover.">
      {totals.map(({ currency, toSpend, advanced, pendingReward, earnedReward }) => (
        <Card key={currency}>
          {totals.length > 1 && <Text variant="bodyStrong">{currency}</Text>}
          <KeyValue label="Still to spend" value={formatAmount(toSpend, currency)} />
          <KeyValue label="Advanced, not repaid yet" value={formatAmount(advanced, currency)} />
          <KeyValue label="Rewards in escrow" value={formatAmount(pendingReward, currency)} />
          <Divider />
          <KeyValue label="Earned so far" value={formatAmount(earnedReward, currency)} isTotal />
        </Card>
      ))}
    </Section>
  );
}
