import { mapSequentially } from '@/dev/seed/mapSequentially';
import type { SeedClock } from '@/dev/seed/seedClock';
import { seedDeal } from '@/dev/seed/seedDeal';
import { seedRequests, seedTrip } from '@/dev/seed/seedListings';
import type { SeededMembers } from '@/dev/seed/seedMembers';
import { DAY_MS } from '@/shared/limits';
import { PAST_DEALS, PAST_REQUESTS, PAST_TRIPS } from '@/test/samples/marketplace/history';
import { confirmHandover } from '@/test/scenarios/deals';

/** Two days after the departure of `PAST_TRIPS`. */
const HANDOVER_LAG_MS = 18 * DAY_MS;

export type PastDealIds = Record<keyof typeof PAST_DEALS, string>;

/** Adds the completed trips and delivered deals that give members their ratings and balances. */
export async function seedHistory(members: SeededMembers, clock: SeedClock): Promise<PastDealIds> {
  const trips = await mapSequentially(PAST_TRIPS, (trip) => seedTrip(members, trip));
  const requests = await seedRequests(members, PAST_REQUESTS);
  const dealIds = await mapSequentially(PAST_DEALS, ({ request, trip }) =>
    seedDeal(members, requests[request], trips[trip], { state: 'in_transit' }),
  );

  await clock.setLag(HANDOVER_LAG_MS);
  await mapSequentially(PAST_DEALS, async ({ request, trip, ratingByBuyer, ratingByTraveler }, name) => {
    const dealId = dealIds[name];
    const buyer = members[requests[request].buyer];
    const traveler = members[trips[trip].traveler];
    await confirmHandover(buyer, traveler, dealId);
    await buyer.runCommand('rateDeal', { dealId, ...ratingByBuyer });
    if (ratingByTraveler) await traveler.runCommand('rateDeal', { dealId, ...ratingByTraveler });
  });
  return dealIds;
}
