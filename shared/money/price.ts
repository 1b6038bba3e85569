import * as z from 'zod';

import { LOW_VALUE_CURRENCIES } from '../../data/lowValueCurrencies';
import { LIMITS } from '../limits';
import { getMinorUnitDigits } from './currency';

/** A positive amount in minor units. Its cap depends on the currency: see `findPriceCapMessage`. */
export function createPriceSchema(label: string): z.ZodInt {
  return z.int(`${label} is required`).positive(`${label} must be greater than 0`);
}

export const quantitySchema = z
  .int('Quantity must be a whole number')
  .min(1, 'Quantity must be at least 1')
  .max(LIMITS.quantity, `Quantity can be at most ${LIMITS.quantity}`);

/** Returns the message for a price or reward above the cap, or null when `minorUnits` is within it. */
export function findPriceCapMessage(label: string, minorUnits: number, currency: string): string | null {
  if (minorUnits <= LIMITS.amount * 10 ** getMinorUnitDigits(currency)) return null;
  const message = `${label} can be at most ${LIMITS.amount.toLocaleString('en')} ${currency}`;
  return LOW_VALUE_CURRENCIES.includes(currency) ? `${message}. For more, price it in USD or EUR` : message;
}
