import { expect, test } from 'vitest';

import { buildTripDeal } from '../../test/samples/tripDocuments';
import type { Deal } from '../deals/documents';
import { buildTripSheet, type GoodsStatus } from './tripSheet';

test.each<[Partial<Deal>, GoodsStatus]>([
  [{ state: 'agreed' }, 'unfunded'],
  [{ state: 'agreed', paymentStatus: 'pending' }, 'unfunded'],
  [{ state: 'funded' }, 'safeToBuy'],
  [{ state: 'funded', hasOpenChargeback: true }, 'onHold'],
  [{ state: 'disputed' }, 'onHold'],
  [{ state: 'purchased' }, 'purchased'],
  [{ state: 'in_transit' }, 'purchased'],
  [{ state: 'delivered' }, 'delivered'],
])('lists a deal with %j as %s', (fields, expectedStatus) => {
  const deal = buildTripDeal(fields);
  expect(buildTripSheet([deal]).dealsByStatus[expectedStatus]).toEqual([deal]);
});

test('sums each amount over the deals in its states', () => {
  const { totals } = buildTripSheet([
    buildTripDeal({ state: 'agreed', itemPrice: 90_000, reward: 9000 }),
    buildTripDeal({ state: 'funded', itemPrice: 1999, quantity: 3, reward: 100 }),
    buildTripDeal({ state: 'in_transit', itemPrice: 20_000, reward: 200 }),
    buildTripDeal({ state: 'delivered', itemPrice: 40_000, reward: 400 }),
  ]);
  expect(totals).toEqual([
    {
      currency: 'EUR',
      toSpend: 5997,
      advanced: 20_000,
      pendingReward: 300,
      earnedReward: 400,
      customsValue: 65_997,
    },
  ]);
});

test('keeps the customs value apart by currency', () => {
  const { totals } = buildTripSheet([
    buildTripDeal({ state: 'purchased', currency: 'JPY', itemPrice: 1500 }),
    buildTripDeal({ state: 'purchased', currency: 'EUR', itemPrice: 2500 }),
  ]);
  expect(totals).toMatchObject([
    { currency: 'EUR', customsValue: 2500 },
    { currency: 'JPY', customsValue: 1500 },
  ]);
});

test('counts disputed goods only once they have a receipt', () => {
  const { totals } = buildTripSheet([
    buildTripDeal({ state: 'disputed', itemPrice: 3000, proofUrl: 'receipt' }),
    buildTripDeal({ state: 'disputed', itemPrice: 5000 }),
  ]);
  expect(totals).toMatchObject([{ toSpend: 0, advanced: 3000, customsValue: 3000 }]);
});

test('orders meetings by the new meeting time when one was agreed', () => {
  const meeting = { localTime: '2027-03-09T12:00', at: Date.parse('2027-03-09T12:00Z') };
  const { meetings } = buildTripSheet([
    buildTripDeal({ id: 'postponed', state: 'funded', meeting }),
    buildTripDeal({ id: 'unchanged', state: 'funded' }),
  ]);
  expect(meetings.map(({ id }) => id)).toEqual(['unchanged', 'postponed']);
});

test('has no meeting for an unfunded or a delivered deal', () => {
  const deals = [buildTripDeal({ state: 'agreed' }), buildTripDeal({ state: 'delivered' })];
  expect(buildTripSheet(deals).meetings).toEqual([]);
});
