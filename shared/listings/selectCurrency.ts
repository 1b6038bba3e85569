/** Returns the currencies of `listings`: `firstCurrency`, then the others from most to least frequent. */
export function rankCurrencies(listings: readonly { currency: string }[], firstCurrency?: string): string[] {
  const countByCurrency = new Map<string, number>();
  for (const { currency } of listings)
    countByCurrency.set(currency, (countByCurrency.get(currency) ?? 0) + 1);
  if (firstCurrency && countByCurrency.has(firstCurrency)) countByCurrency.set(firstCurrency, Infinity);
  return [...countByCurrency]
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .map(([currency]) => currency);
}

/** Returns `preferredCurrency` if any of `listings` uses it, and otherwise the one that most of them use. */
export function selectCurrency(listings: { currency: string }[], preferredCurrency: string): string {
  return rankCurrencies(listings, preferredCurrency)[0] ?? preferredCurrency;
}
