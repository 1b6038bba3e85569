import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldFrame, SegmentedControl, TextField } from '@/components/ui';
import type { BagPlanner } from '@/hooks/trips/useBagPlan';

/** The cash limit of each currency and, with several currencies, the one that gets the space first. */
export function BudgetFields({ planner }: { planner: BagPlanner }): ReactElement {
  const { budgets, setCashText, setFirstCurrency } = planner;
  // The controls keep their positions when the fill order changes.
  const sortedBudgets = [...budgets].sort((left, right) => left.currency.localeCompare(right.currency));
  const [firstBudget] = budgets;

  return (
    <View className="gap-4">
      <View className="flex-row flex-wrap gap-3">
        {sortedBudgets.map(({ currency, text, error }) => (
          <TextField
            key={currency}
            label={`Cash you can advance in ${currency}`}
            placeholder="No limit"
            inputMode="decimal"
            suffix={currency}
            value={text}
            onChangeText={(nextText) => setCashText(currency, nextText)}
            error={error}
            className="grow basis-32"
          />
        ))}
      </View>
      {firstBudget && budgets.length > 1 && (
        <FieldFrame
          label="Fill first with"
          hint="The currencies share one bag. The others get the space that is left."
        >
          <SegmentedControl
            label="Fill first with"
            segments={sortedBudgets.map(({ currency }) => ({ value: currency, label: currency }))}
            value={firstBudget.currency}
            onChange={setFirstCurrency}
          />
        </FieldFrame>
      )}
    </View>
  );
}
