import { foldText } from '../text/foldText';
import { CURRENCY_CODES } from './currency';

const nameByCode = new Map<string, string>();

/** Returns the English plural, such as "Japanese yen". Hermes has no `Intl.DisplayNames`. */
export function getCurrencyName(currency: string): string {
  let name = nameByCode.get(currency);
  if (name === undefined) {
    const sample = (2).toLocaleString('en', { style: 'currency', currency, currencyDisplay: 'name' });
    name = sample.replace(/2(?:\.0+)?/, '').trim();
    nameByCode.set(currency, name);
  }
  return name;
}

/** Returns the codes whose code or name contains `query`, in alphabetical order. */
export function searchCurrencies(query: string): string[] {
  const foldedQuery = foldText(query).trim();
  return CURRENCY_CODES.filter((code) => foldText(`${code} ${getCurrencyName(code)}`).includes(foldedQuery));
}
