import type { ReactElement } from 'react';

import { Divider, KeyValue } from '@/components/ui';
import type { DealTerms } from '@/shared/deals/documents';
import { computeTotal } from '@/shared/deals/terms';
import { formatAmount } from '@/shared/money/amount';

type Prices = Pick<DealTerms, 'itemPrice' | 'reward'>;

interface DealSumProps {
  prices: Prices;
  /** Each amount that differs from these is marked as changed. */
  previousPrices?: Prices | null;
  quantity: number;
  currency: string;
}

export function DealSum({ prices, previousPrices, quantity, currency }: DealSumProps): ReactElement {
  const previous = previousPrices ?? prices;

  function formatChange(amount: number, previousAmount: number): { value: string; previousValue?: string } {
    return {
      value: formatAmount(amount, currency),
      previousValue: amount === previousAmount ? undefined : formatAmount(previousAmount, currency),
    };
  }

  return (
    <>
      <KeyValue label="Item price" {...formatChange(prices.itemPrice, previous.itemPrice)} />
      {quantity > 1 && <KeyValue label="Quantity" value={`× ${quantity}`} />}
      <KeyValue label="Reward" {...formatChange(prices.reward, previous.reward)} />
      <Divider />
      <KeyValue
        label="Total"
        isTotal
        {...formatChange(computeTotal(prices, quantity), computeTotal(previous, quantity))}
      />
    </>
  );
}
