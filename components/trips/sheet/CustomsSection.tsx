import type { ReactElement } from 'react';

import { Card, KeyValue, Section } from '@/components/ui';
import { formatAmount } from '@/shared/money/amount';
import type { TripSheetTotals } from '@/shared/trips/tripSheet';

export function CustomsSection({ totals }: { totals: TripSheetTotals[] }): ReactElement {
  return (
    <Section
      title="For customs"
      description="The agreed price of everything bought or safe to buy, without rewards. Keep your receipts at hand."
    >
      <Card>
        {totals.map(({ currency, customsValue }) => (
          <KeyValue
            key={currency}
            label={`Goods in ${currency}`}
            value={formatAmount(customsValue, currency)}
            isTotal
          />
        ))}
      </Card>
    </Section>
  );
}
