import { expect, test } from 'vitest';

import { buildOfferDocument, buildRequestDocument } from '../../test/support/listingDocuments';
import {
  convertToFormValues,
  convertToRepostValues,
  createEmptyFormValues,
  parseNumberFields,
} from './formValues';

test('parses decimal commas, other digits and a weight with its unit', () => {
  const typedValues = {
    itemPrice: '1.199,00',
    reward: ' €12,5 ',
    quantity: '１２',
    unitWeightGrams: '0,25 kg',
  };
  expect(parseNumberFields({ ...createEmptyFormValues('EUR'), ...typedValues }, 'en-US')).toMatchObject({
    itemPrice: { value: 119_900 },
    reward: { value: 1250 },
    quantity: { value: 12 },
    unitWeightGrams: { value: 250 },
  });
});

test.each(['en-US', 'de-DE', 'ar-EG'])('an unedited form gives back the stored numbers in %s', (locale) => {
  const offer = buildOfferDocument({ currency: 'KWD', price: 12_345, reward: 1000, unitWeightGrams: 1250 });
  expect(parseNumberFields(convertToFormValues(offer, locale), locale)).toMatchObject({
    price: { value: 12_345 },
    reward: { value: 1000 },
    unitWeightGrams: { value: 1250 },
  });
});

test('an estimated weight stays an estimate through an edit', () => {
  const values = convertToFormValues(buildRequestDocument({ isWeightEstimated: true }), 'en-US');
  expect(parseNumberFields(values, 'en-US').unitWeightGrams).toEqual({ ok: true, value: null });
});

test('posting again keeps the item and asks for a new deadline', () => {
  const request = buildRequestDocument({ title: 'Matcha', photos: ['photo1'] });
  expect(convertToRepostValues(request, 'en-US')).toMatchObject({
    title: 'Matcha',
    photos: ['photo1'],
    deadline: null,
  });
});
