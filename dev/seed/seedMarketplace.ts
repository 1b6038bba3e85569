import { mapSequentially } from '@/dev/seed/mapSequentially';
import { seedDeal } from '@/dev/seed/seedDeal';
import { buildHandoverTerms, seedOffer, seedRequests, seedTrip } from '@/dev/seed/seedListings';
import type { SeededMembers } from '@/dev/seed/seedMembers';
import { SAMPLE_DEALS } from '@/test/samples/marketplace/deals';
import { SAMPLE_OFFERS } from '@/test/samples/marketplace/offers';
import {
  EARLIER_REQUESTS,
  NEWEST_REQUESTS,
  type SampleRequestName,
} from '@/test/samples/marketplace/requests';
import { SAMPLE_TRIPS } from '@/test/samples/marketplace/trips';
import { buyItem } from '@/test/scenarios/deals';

export interface SeededMarketplace {
  trips: Record<keyof typeof SAMPLE_TRIPS, { id: string }>;
  requests: Record<SampleRequestName, { id: string }>;
  offerIds: Record<keyof typeof SAMPLE_OFFERS, string>;
  dealIds: Record<keyof typeof SAMPLE_DEALS, string>;
}

/** Adds the upcoming trips, the listings and the deals on them. */
export async function seedMarketplace(members: SeededMembers): Promise<SeededMarketplace> {
  const trips = await mapSequentially(SAMPLE_TRIPS, (trip) => seedTrip(members, trip));
  const earlierRequests = await seedRequests(members, EARLIER_REQUESTS);
  const offerIds = await mapSequentially(SAMPLE_OFFERS, ({ trip, ...item }, name) =>
    seedOffer(members, item, name, trips[trip]),
  );
  const requests = { ...earlierRequests, ...(await seedRequests(members, NEWEST_REQUESTS)) };

  const { price, reward, trip } = SAMPLE_OFFERS.notebooks;
  await buyItem(members.valentina, offerIds.notebooks, {
    ...buildHandoverTerms(trips[trip]),
    itemPrice: price,
    reward,
    quantity: 2,
  });
  const dealIds = await mapSequentially(SAMPLE_DEALS, (deal) =>
    seedDeal(members, requests[deal.request], trips[deal.trip], deal),
  );
  return { trips, requests, offerIds, dealIds };
}
