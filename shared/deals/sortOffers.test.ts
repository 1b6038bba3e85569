import { expect, test } from 'vitest';

import { buildSampleDeal, HANDOVER_AT, SAMPLE_TERMS } from '../../test/samples/deal';
import type { DealTerms } from './documents';
import { sortOffers } from './sortOffers';

function buildOffer(id: string, terms: Partial<DealTerms> = {}) {
  return buildSampleDeal({ id, travelerId: id, pendingProposal: { ...SAMPLE_TERMS, ...terms, id } });
}

test.each([
  ['total', 'cheapest'],
  ['date', 'soonest'],
  ['rating', 'bestRated'],
] as const)('sorting by %s puts the %s pending proposal first', (order, expectedId) => {
  const offers = [
    buildOffer('average'),
    buildOffer('cheapest', { reward: 1 }),
    buildOffer('soonest', { handoverAt: HANDOVER_AT - 1 }),
    buildOffer('bestRated'),
  ];
  const travelers = [
    { id: 'average', ratingAvg: 4 },
    { id: 'bestRated', ratingAvg: 4.9 },
  ];
  expect(sortOffers(offers, travelers, order)[0]?.id).toBe(expectedId);
});

test('the agreed deal comes first and a declined offer last, whatever their totals', () => {
  const offers = [
    buildSampleDeal({ id: 'declined', reward: 1 }),
    buildOffer('pending'),
    buildSampleDeal({ id: 'agreed', state: 'agreed', reward: 9000 }),
  ];
  expect(sortOffers(offers, [], 'total').map(({ id }) => id)).toEqual(['agreed', 'pending', 'declined']);
});
