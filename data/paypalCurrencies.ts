/** Currencies that PayPal carries across borders. BRL, CNY and MYR work only between in-country accounts. */
export const PAYPAL_CURRENCIES: ReadonlySet<string> = new Set([
  'AUD',
  'CAD',
  'CHF',
  'CZK',
  'DKK',
  'EUR',
  'GBP',
  'HKD',
  'HUF',
  'ILS',
  'JPY',
  'MXN',
  'NOK',
  'NZD',
  'PHP',
  'PLN',
  'SEK',
  'SGD',
  'THB',
  'TWD',
  'USD',
]);

/** Currencies in which PayPal rejects decimals, even where ISO 4217 defines a minor unit. */
export const PAYPAL_WHOLE_UNIT_CURRENCIES: ReadonlySet<string> = new Set(['HUF', 'JPY', 'TWD']);
