import * as z from 'zod';

import { PROHIBITED_CATEGORIES } from '../../data/categories';
import { daySchema } from '../calendar/day';
import { LIMITS } from '../limits';
import { currencySchema } from '../money/currency';
import { createPriceSchema, findPriceCapMessage, quantitySchema } from '../money/price';
import { countrySchema, placeSchema } from '../places/place';
import { idSchema } from '../store/id';
import { createOptionalTextSchema, createRequiredTextSchema } from '../text/schemas';
import { GRAMS_PER_KG } from '../trips/weight';
import { categorySchema } from './category';
import { productUrlSchema } from './productUrl';
import { findProhibitedMatch } from './prohibited';

/** Used behind `pipe`, so that over-long text is refused without being scanned. */
const permittedWordingSchema = z.string().superRefine((text, context) => {
  const match = findProhibitedMatch(text);
  if (!match) return;
  const { label } = PROHIBITED_CATEGORIES[match.kind];
  context.addIssue(`Valisa does not allow ${label}, so “${match.word}” cannot be listed`);
});

/** The cap depends on the currency. It is checked as soon as both fields are valid, whatever the others hold. */
function createPriceCapCheck<Field extends string>(
  field: Field,
  label: string,
): z.core.$ZodCheck<Record<Field, number> & { currency: string }> {
  const operandsSchema = z.object({ [field]: z.int(), currency: currencySchema });
  return z.superRefine(
    (values, context) => {
      const message = findPriceCapMessage(label, values[field], values.currency);
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    },
    { when: ({ value }) => operandsSchema.safeParse(value).success },
  );
}

const listingInputSchema = z.object({
  title: createRequiredTextSchema('Title', LIMITS.titleLength)
    .overwrite((title) => title.replace(/\s+/g, ' '))
    .pipe(permittedWordingSchema),
  category: categorySchema,
  description: createOptionalTextSchema('Description', LIMITS.descriptionLength)
    .pipe(permittedWordingSchema)
    .default(''),
  photos: z
    .array(idSchema)
    .max(LIMITS.photosPerListing, `Add at most ${LIMITS.photosPerListing} photos`)
    .overwrite((photoIds) => [...new Set(photoIds)])
    .default([]),
  /** Null takes the category's estimate. */
  unitWeightGrams: z
    .int('Enter the weight in kilograms')
    .positive('Weight must be greater than 0')
    .max(LIMITS.capacityKg * GRAMS_PER_KG, `Weight can be at most ${LIMITS.capacityKg} kg`)
    .nullable()
    .default(null),
  destination: placeSchema,
  currency: currencySchema,
  reward: createPriceSchema('Reward'),
});

export const requestInputSchema = listingInputSchema
  .extend({
    productUrl: productUrlSchema.nullable().default(null),
    itemPrice: createPriceSchema('Item price'),
    quantity: quantitySchema,
    originCountry: countrySchema.nullable().default(null),
    deadline: daySchema,
  })
  .check(createPriceCapCheck('itemPrice', 'Item price'), createPriceCapCheck('reward', 'Reward'));

export const offerInputSchema = listingInputSchema
  .extend({
    price: createPriceSchema('Item price'),
    qtyAvailable: quantitySchema,
    originCountry: countrySchema,
    tripId: idSchema.nullable().default(null),
  })
  .check(createPriceCapCheck('price', 'Item price'), createPriceCapCheck('reward', 'Reward'));

export type RequestInput = z.output<typeof requestInputSchema>;
export type OfferInput = z.output<typeof offerInputSchema>;
export type ListingInput = RequestInput | OfferInput;
