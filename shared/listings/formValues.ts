import type { CategoryId } from '../../data/categories';
import { formatAmountInput, readAmount } from '../money/amount';
import type { Place } from '../places/place';
import { readDecimal } from '../text/decimal';
import type { ParseResult } from '../text/parseResult';
import type { Trip } from '../trips/documents';
import { formatWeightInput, readWeightGrams } from '../trips/weight';
import type { Listing } from './documents';

/** What both editors hold, under the names of the commands' inputs. Numbers are text, as typed. */
export interface ListingFormValues {
  title: string;
  category: CategoryId | null;
  description: string;
  photos: string[];
  /** Typed in kilograms. */
  unitWeightGrams: string;
  originCountry: string | null;
  destination: Place | null;
  currency: string;
  reward: string;
  // Requests only.
  productUrl: string;
  deadline: string | null;
  itemPrice: string;
  quantity: string;
  // Offers only.
  tripId: string | null;
  price: string;
  qtyAvailable: string;
}

export type ListingFormField = keyof ListingFormValues;
type NumberField = 'itemPrice' | 'price' | 'reward' | 'quantity' | 'qtyAvailable' | 'unitWeightGrams';

export function createEmptyFormValues(currency: string): ListingFormValues {
  return {
    title: '',
    category: null,
    description: '',
    photos: [],
    unitWeightGrams: '',
    originCountry: null,
    destination: null,
    currency,
    reward: '',
    productUrl: '',
    deadline: null,
    itemPrice: '',
    quantity: '1',
    tripId: null,
    price: '',
    qtyAvailable: '1',
  };
}

export function convertToFormValues(listing: Listing, locale: string): ListingFormValues {
  const { title, category, description, photos, originCountry, currency } = listing;
  const values = {
    ...createEmptyFormValues(currency),
    title,
    category,
    description,
    photos,
    originCountry,
    unitWeightGrams: listing.isWeightEstimated ? '' : formatWeightInput(listing.unitWeightGrams, locale),
    destination: { city: listing.destCity, country: listing.destCountry, location: listing.destLocation },
    reward: formatAmountInput(listing.reward, currency, locale),
  };
  if (listing.kind === 'offer') {
    const price = formatAmountInput(listing.price, currency, locale);
    return { ...values, price, tripId: listing.tripId, qtyAvailable: String(listing.qtyAvailable) };
  }
  return {
    ...values,
    productUrl: listing.productUrl ?? '',
    deadline: listing.deadline,
    itemPrice: formatAmountInput(listing.itemPrice, currency, locale),
    quantity: String(listing.quantity),
  };
}

/** Prefills "Post again" with everything but the deadline, the trip and the stock, which belong to the old listing. */
export function convertToRepostValues(listing: Listing, locale: string): ListingFormValues {
  return { ...convertToFormValues(listing, locale), deadline: null, tripId: null, qtyAvailable: '1' };
}

export function getTripFormValues(
  trip: Trip,
): Pick<ListingFormValues, 'tripId' | 'originCountry' | 'destination'> {
  const destination = { city: trip.toCity, country: trip.toCountry, location: trip.toLocation };
  return { tripId: trip.id, originCountry: trip.fromCountry, destination };
}

/** Blank `text` gives null, which leaves it to the schema whether the field is required. */
export function parseOptionalText(
  text: string,
  parseText: (text: string) => ParseResult<number>,
): ParseResult<number | null> {
  return text.trim() ? parseText(text) : { ok: true, value: null };
}

export function parseNumberFields(
  values: ListingFormValues,
  locale: string,
): Record<NumberField, ParseResult<number | null>> {
  const parseAmount = (text: string): ParseResult<number> => readAmount(text, values.currency, locale);
  const parseCount = (text: string): ParseResult<number> => readDecimal(text, 0, locale);
  return {
    itemPrice: parseOptionalText(values.itemPrice, parseAmount),
    price: parseOptionalText(values.price, parseAmount),
    reward: parseOptionalText(values.reward, parseAmount),
    quantity: parseOptionalText(values.quantity, parseCount),
    qtyAvailable: parseOptionalText(values.qtyAvailable, parseCount),
    unitWeightGrams: parseOptionalText(values.unitWeightGrams, (text) => readWeightGrams(text, locale)),
  };
}
