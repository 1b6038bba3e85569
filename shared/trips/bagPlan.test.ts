import { expect, test } from 'vitest';

import { buildRequest } from '../../test/samples/tripDocuments';
import { rankCurrencies } from '../listings/selectCurrency';
import { type BagPlan, planBag } from './bagPlan';

const UNLIMITED_EUR = { currency: 'EUR', cash: null };
const UNLIMITED_USD = { currency: 'USD', cash: null };

const MIXED_REQUESTS = [
  buildRequest({ id: 'eurHeavy', currency: 'EUR', unitWeightGrams: 4000, reward: 5000 }),
  buildRequest({ id: 'usdHeavy', currency: 'USD', unitWeightGrams: 4000, reward: 9000 }),
  buildRequest({ id: 'usdLight', currency: 'USD', unitWeightGrams: 1000, reward: 1000 }),
];

function getRequestIds({ requests }: BagPlan): string[] {
  return requests.map(({ id }) => id);
}

test('a later currency gets only the space that an earlier one leaves', () => {
  const plan = planBag(MIXED_REQUESTS, 5000, [UNLIMITED_EUR, UNLIMITED_USD]);
  expect(getRequestIds(plan)).toEqual(['eurHeavy', 'usdLight']);
  expect(plan.weightGrams).toBe(5000);
});

test('the order of the budgets decides which currency fills the bag', () => {
  const plan = planBag(MIXED_REQUESTS, 5000, [UNLIMITED_USD, UNLIMITED_EUR]);
  expect(getRequestIds(plan)).toEqual(['usdHeavy', 'usdLight']);
});

test('totals are kept apart by currency', () => {
  expect(planBag(MIXED_REQUESTS, 9000, [UNLIMITED_EUR, UNLIMITED_USD]).totals).toEqual([
    { currency: 'EUR', reward: 5000, cost: 10_000 },
    { currency: 'USD', reward: 10_000, cost: 20_000 },
  ]);
});

test('the cash limit counts the price of every unit', () => {
  const requests = [buildRequest({ id: 'three', quantity: 3, reward: 9000 }), buildRequest({ id: 'one' })];
  expect(getRequestIds(planBag(requests, 10_000, [{ currency: 'EUR', cash: 29_999 }]))).toEqual(['one']);
});

test('the weight is an estimate only when a chosen request has an estimated weight', () => {
  const requests = [buildRequest(), buildRequest({ unitWeightGrams: 5000, isWeightEstimated: true })];
  expect(planBag(requests, 1000, [UNLIMITED_EUR]).isWeightEstimated).toBe(false);
  expect(planBag(requests, 6000, [UNLIMITED_EUR]).isWeightEstimated).toBe(true);
});

test.each([
  [undefined, ['USD', 'EUR']],
  ['EUR', ['EUR', 'USD']],
  ['JPY', ['USD', 'EUR']],
])('ranks currencies by frequency after firstCurrency %s', (firstCurrency, expectedOrder) => {
  expect(rankCurrencies(MIXED_REQUESTS, firstCurrency)).toEqual(expectedOrder);
});
