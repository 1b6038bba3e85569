/** Returns `preferredCurrency` if any of `listings` uses it, and otherwise the one that most of them use. */
export function selectCurrency(listings: { currency: string }[], preferredCurrency: string): string {
  const countsByCurrency = new Map<string, number>();
  for (const { currency } of listings)
    countsByCurrency.set(currency, (countsByCurrency.get(currency) ?? 0) + 1);
  const [mostCommon] = [...countsByCurrency].sort(([, leftCount], [, rightCount]) => rightCount - leftCount);
  return !mostCommon || countsByCurrency.has(preferredCurrency) ? preferredCurrency : mostCommon[0];
}
