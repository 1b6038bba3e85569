import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { formatAmount } from '@/shared/money/amount';
import { formatCount } from '@/shared/text/formatCount';
import type { BagPlan } from '@/shared/trips/bagPlan';
import { formatWeight } from '@/shared/trips/weight';

function formatTotals({ totals }: BagPlan, field: 'reward' | 'cost'): string {
  return totals.map((total) => formatAmount(total[field], total.currency)).join(' +\u00A0');
}

/** The rewards of a plan with at least one request, and what the plan takes in space and cash. */
export function EarningsCard({ label, plan }: { label: string; plan: BagPlan }): ReactElement {
  return (
    <View accessible className="gap-1 rounded-md bg-accent p-4">
      <Text variant="label" tone="page">
        {label}
      </Text>
      <Text variant="figure" tone="page">
        {formatTotals(plan, 'reward')}
      </Text>
      <Text variant="small" tone="page">
        {formatCount(plan.requests.length, 'request')} ·{' '}
        {formatWeight(plan.weightGrams, plan.isWeightEstimated)}
      </Text>
      <Text variant="small" tone="page">
        You advance {formatTotals(plan, 'cost')}, repaid at handover. Tax and duty are yours.
      </Text>
    </View>
  );
}
