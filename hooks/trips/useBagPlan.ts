import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useDeviceRegion } from '@/hooks/useDeviceRegion';
import type { ItemRequest } from '@/shared/listings/documents';
import { rankCurrencies } from '@/shared/listings/selectCurrency';
import { readAmount } from '@/shared/money/amount';
import { type BagPlan, type CurrencyBudget, planBag } from '@/shared/trips/bagPlan';
import type { Trip } from '@/shared/trips/documents';
import { getRemainingGrams } from '@/shared/trips/weight';

/** Keeps the solver from running on each keystroke. */
const REPLAN_DELAY_MS = 300;

interface BudgetField extends CurrencyBudget {
  text: string;
  error?: string;
}

export interface BagPlanner {
  plan: BagPlan;
  /** One for each currency of the requests, in the order in which they fill the bag. */
  budgets: BudgetField[];
  setCashText: (currency: string, text: string) => void;
  setFirstCurrency: (currency: string) => void;
}

/** Blank text means no limit. Invalid text allows no cash, so that the plan never exceeds what was meant. */
function readBudget(currency: string, text: string, locale: string): BudgetField {
  if (text.trim() === '') return { currency, text, cash: null };
  const amount = readAmount(text, currency, locale);
  return amount.ok
    ? { currency, text, cash: amount.value }
    : { currency, text, cash: 0, error: amount.message };
}

/** Plans the best-paying set of `requests` for the space left on `trip` and the cash that the traveler types. */
export function useBagPlan(trip: Trip, requests: ItemRequest[]): BagPlanner {
  const { locale } = useDeviceRegion();
  const [cashTexts, setCashTexts] = useState<Record<string, string>>({});
  const [firstCurrency, setFirstCurrency] = useState<string>();

  const [debouncedCashTexts] = useDebounce(cashTexts, REPLAN_DELAY_MS);
  const currencies = useMemo(() => rankCurrencies(requests, firstCurrency), [requests, firstCurrency]);
  const remainingGrams = getRemainingGrams(trip);

  const plan = useMemo(() => {
    const budgets = currencies.map((currency) =>
      readBudget(currency, debouncedCashTexts[currency] ?? '', locale),
    );
    return planBag(requests, remainingGrams, budgets);
  }, [requests, remainingGrams, currencies, debouncedCashTexts, locale]);

  return {
    plan,
    budgets: currencies.map((currency) => readBudget(currency, cashTexts[currency] ?? '', locale)),
    setCashText: (currency, text) => setCashTexts((current) => ({ ...current, [currency]: text })),
    setFirstCurrency,
  };
}
