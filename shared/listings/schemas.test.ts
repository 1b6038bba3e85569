import { describe, expect, test } from 'vitest';

import { buildOfferInput, buildRequestInput } from '../../test/scenarios/listings';
import { offerInputSchema, requestInputSchema } from './schemas';

describe.each([
  {
    kind: 'request',
    schema: requestInputSchema,
    input: buildRequestInput(),
    price: 'itemPrice',
    quantity: 'quantity',
  },
  {
    kind: 'offer',
    schema: offerInputSchema,
    input: buildOfferInput(),
    price: 'price',
    quantity: 'qtyAvailable',
  },
])('$kind input', ({ schema, input, price, quantity }) => {
  function listErrors(overrides: object) {
    const issues = schema.safeParse({ ...input, ...overrides }).error?.issues ?? [];
    return issues.map(({ path, message }) => [path[0], message]);
  }

  test.each([
    ['title', '  ', 'Title is required'],
    ['title', 'x'.repeat(81), 'Title can have at most 80 characters'],
    ['title', 'Hunting Rifle', 'Valisa does not allow weapons, so “Rifle” cannot be listed'],
    ['description', 'x'.repeat(2001), 'Description can have at most 2,000 characters'],
    [
      'description',
      'A gift. Add some cocaine.',
      'Valisa does not allow drugs, so “cocaine” cannot be listed',
    ],
    ['category', null, 'Choose a category'],
    ['category', 'weapons', 'Valisa does not allow weapons'],
    ['category', 'Drugs', 'Valisa does not allow drugs'],
    ['category', 'live_animals', 'Valisa does not allow live animals'],
    ['category', 'counterfeit goods', 'Valisa does not allow counterfeit goods'],
    ['photos', [...'abcdefg'], 'Add at most 6 photos'],
    ['currency', 'ABC', 'Choose a currency from the list'],
    ['reward', 0, 'Reward must be greater than 0'],
    ['reward', 1_000_001, 'Reward can be at most 10,000 EUR'],
    [price, null, 'Item price is required'],
    [price, 0, 'Item price must be greater than 0'],
    [price, 1_000_001, 'Item price can be at most 10,000 EUR'],
    [quantity, 0, 'Quantity must be at least 1'],
    [quantity, 100, 'Quantity can be at most 99'],
    ['unitWeightGrams', 0, 'Weight must be greater than 0'],
    ['unitWeightGrams', 100_001, 'Weight can be at most 100 kg'],
    ['originCountry', 'ZZ', 'Choose a country'],
    ['destination', null, 'Choose a city'],
  ])('refuses an invalid %s (case %#)', (field, value, expectedMessage) => {
    expect(listErrors({ [field]: value })).toEqual([[field, expectedMessage]]);
  });

  test('accepts values at their limits', () => {
    expect(listErrors({ title: 'x'.repeat(80), [price]: 1_000_000, reward: 1, [quantity]: 99 })).toEqual([]);
  });

  test.each(['Glue gun', 'Chef’s knife', 'Dog food', "Guns N' Roses record"])('accepts %j', (title) => {
    expect(listErrors({ title })).toEqual([]);
  });

  test('suggests another currency where the cap is little money', () => {
    expect(listErrors({ currency: 'JPY', [price]: 10_001 })).toEqual([
      [price, 'Item price can be at most 10,000 JPY. For more, price it in USD or EUR'],
    ]);
  });

  test('reports the cap together with errors in other fields', () => {
    const fields = listErrors({ category: null, reward: 1_000_001 }).map(([field]) => field);
    expect(fields).toEqual(['category', 'reward']);
  });

  test('joins a pasted title into one line and keeps its markup as text', () => {
    expect(schema.parse({ ...input, title: ' <b>Tea</b>\n  =SUM(A1) ' }).title).toBe('<b>Tea</b> =SUM(A1)');
  });

  test('accepts its own output, which a queued draft sends', () => {
    const output = schema.parse({ ...input, productUrl: 'shop.example/抹茶' });
    expect(schema.parse(output)).toEqual(output);
  });
});

test('a request may come from anywhere', () => {
  expect(requestInputSchema.parse(buildRequestInput({ originCountry: null })).originCountry).toBeNull();
});

test('an offer needs an origin', () => {
  expect(offerInputSchema.safeParse({ ...buildOfferInput(), originCountry: null }).success).toBe(false);
});
