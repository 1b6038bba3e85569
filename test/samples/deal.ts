import { deriveDeal } from '@/shared/deals/deriveDeal';
import type { Deal, DealFields } from '@/shared/deals/documents';
import { buildNewDeal } from '@/shared/deals/newDeal';

export const OPENED_AT = Date.parse('2027-03-01T12:00Z');
export const HANDOVER_AT = Date.parse('2027-03-11T18:00Z');

export const SAMPLE_TERMS = {
  itemPrice: 10_000,
  reward: 2000,
  handoverPlace: 'Rossio station',
  handoverLocalTime: '2027-03-11T18:00',
  handoverAt: HANDOVER_AT,
};

/** Builds a deal document without a server. Its parties' ids are "buyer" and "traveler". */
export function buildSampleDeal(overrides: Partial<DealFields> = {}): Deal {
  const deal = buildNewDeal(
    {
      ...SAMPLE_TERMS,
      id: 'deal',
      buyerId: 'buyer',
      travelerId: 'traveler',
      requestId: 'request',
      offerId: null,
      tripId: null,
      lastProposedBy: 'traveler',
      title: 'Ceremonial matcha set',
      description: '',
      category: 'food',
      productUrl: null,
      photoId: null,
      quantity: 1,
      currency: 'EUR',
      weightGrams: 500,
      originCountry: 'JP',
      destCity: 'Lisbon',
      destCountry: 'PT',
      destTimeZone: 'Europe/Lisbon',
    },
    OPENED_AT,
  );
  return deriveDeal({ ...deal, ...overrides }, OPENED_AT);
}
