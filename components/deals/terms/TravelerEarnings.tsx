import { type ReactElement, useState } from 'react';

import { Card, FieldRow, KeyValue, Text, TextField } from '@/components/ui';
import { useDeviceRegion } from '@/hooks/useDeviceRegion';
import { formatAmount, readAmount } from '@/shared/money/amount';

const COST_LABELS = ['Expected sales tax', 'Expected duty'];

/** Shows the traveler what is left of `reward` after their own costs. Nothing typed here is sent. */
export function TravelerEarnings({
  reward,
  currency,
}: {
  reward: number | null;
  currency: string;
}): ReactElement {
  const { locale } = useDeviceRegion();
  const [textByLabel, setTextByLabel] = useState<Record<string, string>>({});
  const costs = COST_LABELS.map((label) => {
    const text = textByLabel[label] ?? '';
    return { label, text, amount: readAmount(text.trim() || '0', currency, locale) };
  });
  const totalCost = costs.reduce((sum, { amount }) => sum + (amount.ok ? amount.value : 0), 0);

  return (
    <Card>
      {reward !== null && costs.every(({ amount }) => amount.ok) && (
        <KeyValue
          label="You keep"
          value={formatAmount(reward - totalCost, currency)}
          tone={reward > totalCost ? 'success' : 'danger'}
          isTotal
        />
      )}
      <FieldRow>
        {costs.map(({ label, text, amount }) => (
          <TextField
            key={label}
            label={label}
            placeholder="Optional"
            value={text}
            onChangeText={(nextText) => setTextByLabel({ ...textByLabel, [label]: nextText })}
            error={amount.ok ? undefined : amount.message}
            inputMode="decimal"
            suffix={currency}
          />
        ))}
      </FieldRow>
      <Text variant="caption" tone="secondary">
        You pay tax and duty out of your reward. Only you see these figures, and they do not change the total.
      </Text>
    </Card>
  );
}
