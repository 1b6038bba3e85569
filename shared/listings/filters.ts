import * as z from 'zod';

import { CATEGORIES } from '../../data/categories';
import { formatAmount } from '../money/amount';
import { currencySchema } from '../money/currency';
import { getCountryName } from '../places/countries';
import { countrySchema } from '../places/place';
import { categorySchema } from './category';
import { getUnitPrice, LISTING_KINDS, type ListingSummary } from './listing';

const priceBoundSchema = z.int().nonnegative().nullable().default(null);

/** Inclusive bounds on the unit price, in minor units. Amounts are never converted between currencies. */
export const priceRangeSchema = z
  .object({ currency: currencySchema, min: priceBoundSchema, max: priceBoundSchema })
  .refine(({ min, max }) => min === null || max === null || min <= max, {
    path: ['max'],
    message: 'The maximum cannot be below the minimum',
  });

/** A null filter matches everything. */
export const listingFiltersSchema = z.object({
  kind: z.enum(LISTING_KINDS).nullable().default(null),
  category: categorySchema.nullable().default(null),
  originCountry: countrySchema.nullable().default(null),
  destCountry: countrySchema.nullable().default(null),
  price: priceRangeSchema.nullable().default(null),
});

export type PriceRange = z.output<typeof priceRangeSchema>;
export type ListingFilters = z.output<typeof listingFiltersSchema>;

export const NO_FILTERS: ListingFilters = listingFiltersSchema.parse({});

const KIND_FILTER_LABELS = { request: 'Requests', offer: 'For sale' };

export const KIND_OPTIONS = LISTING_KINDS.map((kind) => ({ value: kind, label: KIND_FILTER_LABELS[kind] }));

export function hasFilters(filters: ListingFilters): boolean {
  return Object.values(filters).some((value) => value !== null);
}

function matchesPriceRange(listing: ListingSummary, { currency, min, max }: PriceRange): boolean {
  const unitPrice = getUnitPrice(listing);
  return listing.currency === currency && unitPrice >= (min ?? 0) && unitPrice <= (max ?? Infinity);
}

/** A request from anywhere matches every origin. */
export function matchesFilters(listing: ListingSummary, filters: ListingFilters): boolean {
  const { kind, category, originCountry, destCountry, price } = filters;
  return (
    (!kind || listing.kind === kind) &&
    (!category || listing.category === category) &&
    (!originCountry || !listing.originCountry || listing.originCountry === originCountry) &&
    (!destCountry || listing.destCountry === destCountry) &&
    (!price || matchesPriceRange(listing, price))
  );
}

function formatPriceRange({ currency, min, max }: PriceRange): string {
  if (max === null) return min === null ? currency : `From ${formatAmount(min, currency)}`;
  const maxText = formatAmount(max, currency);
  return min === null ? `Up to ${maxText}` : `${formatAmount(min, currency)} – ${maxText}`;
}

/** Returns the display text of each filter, or null where it is not set. */
export function describeFilters(filters: ListingFilters): Record<keyof ListingFilters, string | null> {
  const { kind, category, originCountry, destCountry, price } = filters;
  return {
    kind: kind && KIND_FILTER_LABELS[kind],
    category: category && CATEGORIES[category].label,
    originCountry: originCountry && `From ${getCountryName(originCountry)}`,
    destCountry: destCountry && `To ${getCountryName(destCountry)}`,
    price: price && formatPriceRange(price),
  };
}
