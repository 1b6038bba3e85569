import { CATEGORIES } from '../../data/categories';
import type { Listing } from './documents';
import { buildKeywords } from './keywords';
import { ANYWHERE_ORIGIN_KEY } from './listing';
import type { OfferInput, RequestInput } from './schemas';

type EditableFields = Omit<Listing, 'id' | 'kind' | 'state' | 'originCountry' | 'isHidden' | 'createdAt'>;

/** Returns the stored fields that requests and offers derive from an editor's input in the same way. */
export function buildListingFields(input: RequestInput | OfferInput): EditableFields {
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
