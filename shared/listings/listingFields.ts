import { CATEGORIES } from '../../data/categories';
import type { ItemOffer, ItemRequest, Listing } from './documents';
import { buildKeywords } from './keywords';
import { ANYWHERE_ORIGIN_KEY } from './listing';
import type { ListingInput } from './schemas';

type EditableFields = Omit<Listing, 'id' | 'kind' | 'state' | 'originCountry' | 'isHidden' | 'createdAt'>;

/** What the owner writes, which is all that the listing screen and the editor's preview describe. */
export type ListingContent = EditableFields &
  (
    | Pick<ItemRequest, 'kind' | 'originCountry' | 'itemPrice' | 'quantity' | 'deadline' | 'productUrl'>
    | Pick<ItemOffer, 'kind' | 'originCountry' | 'price' | 'qtyAvailable'>
  );

/** Returns the stored fields that requests and offers derive from an editor's input in the same way. */
export function buildListingFields(input: ListingInput): EditableFields {
  const { title, description, category, photos, currency, reward, unitWeightGrams, destination } = input;
  return {
    title,
    description,
    category,
    photos,
    currency,
    reward,
    unitWeightGrams: unitWeightGrams ?? CATEGORIES[category].estimatedWeightGrams,
    isWeightEstimated: unitWeightGrams === null,
    originKey: input.originCountry ?? ANYWHERE_ORIGIN_KEY,
    destCity: destination.city,
    destCountry: destination.country,
    destLocation: destination.location,
    keywords: buildKeywords(title),
  };
}

export function buildListingContent(input: ListingInput): ListingContent {
  const fields = buildListingFields(input);
  return 'deadline' in input
    ? { ...input, ...fields, kind: 'request' }
    : { ...input, ...fields, kind: 'offer' };
}
