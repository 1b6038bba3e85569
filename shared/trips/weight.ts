import { getLocaleSeparators, readDecimal } from '../text/decimal';
import type { ParseResult } from '../text/parseResult';
import type { Trip } from './documents';

export const GRAMS_PER_KG = 1000;

const GRAM_FRACTION_DIGITS = 3;
const UNIT_SUFFIX = /(kgs?|kilos?|kilograms?)\.?$/i;

/** Parses typed kilograms, such as "2,5" or "12 kg", into grams. */
export function readWeightGrams(text: string, locale: string): ParseResult<number> {
  return readDecimal(text.trim().replace(UNIT_SUFFIX, ''), GRAM_FRACTION_DIGITS, locale);
}

/** Formats grams as kilograms to prefill a text field, so that `readWeightGrams` returns the same value in `locale`. */
export function formatWeightInput(grams: number, locale: string): string {
  return String(grams / GRAMS_PER_KG).replace('.', getLocaleSeparators(locale).decimal);
}

/** Formats grams for display: "2.5 kg", or "about 2.5 kg" for an estimate. */
export function formatWeight(grams: number, isEstimated = false): string {
  return `${isEstimated ? 'about ' : ''}${grams / GRAMS_PER_KG}\u00A0kg`;
}

export function getCapacityGrams({ capacityKg }: Pick<Trip, 'capacityKg'>): number {
  return Math.round(capacityKg * GRAMS_PER_KG);
}

export function getRemainingGrams(trip: Pick<Trip, 'capacityKg' | 'reservedGrams'>): number {
  return Math.max(0, getCapacityGrams(trip) - trip.reservedGrams);
}
