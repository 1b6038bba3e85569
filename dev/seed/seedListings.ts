import { mapSequentially } from '@/dev/seed/mapSequentially';
import { renderPicture } from '@/dev/seed/renderPictures';
import type { SeededMembers } from '@/dev/seed/seedMembers';
import { addDays, getUtcDay } from '@/shared/calendar/day';
import type { TermsInput } from '@/shared/deals/commands';
import type { SampleOffer } from '@/test/samples/marketplace/offers';
import type { SampleRequest } from '@/test/samples/marketplace/requests';
import type { SampleTrip } from '@/test/samples/marketplace/trips';
import { publishOffer, publishRequest } from '@/test/scenarios/listings';
import { uploadPhoto } from '@/test/scenarios/photos';
import { publishTrip } from '@/test/scenarios/trips';

const DEADLINE_DAY_OFFSET = 45;

export type Seeded<Sample> = Sample & { id: string };

function getDayFromToday(dayOffset: number): string {
  return addDays(getUtcDay(Date.now()), dayOffset);
}

export function buildHandoverTerms(
  trip: SampleTrip,
): Pick<TermsInput, 'handoverPlace' | 'handoverLocalTime'> {
  return {
    handoverPlace: trip.handoverPlace,
    handoverLocalTime: `${getDayFromToday(trip.departureDayOffset + 2)}T18:00`,
  };
}

export async function seedTrip(members: SeededMembers, trip: SampleTrip): Promise<Seeded<SampleTrip>> {
  const { from, to, capacityKg, note, departureDayOffset } = trip;
  const departAt = getDayFromToday(departureDayOffset);
  const arriveAt = getDayFromToday(departureDayOffset + 1);
  const id = await publishTrip(members[trip.traveler], { from, to, departAt, arriveAt, capacityKg, note });
  return { ...trip, id };
}

export function seedRequests<PictureName extends string>(
  members: SeededMembers,
  requests: Record<PictureName, SampleRequest>,
): Promise<Record<PictureName, Seeded<SampleRequest>>> {
  return mapSequentially(requests, async (request, pictureName) => {
    const { buyer, route, ...item } = request;
    const photoId = await uploadPhoto(members[buyer], await renderPicture(pictureName));
    const deadline = getDayFromToday(DEADLINE_DAY_OFFSET);
    const id = await publishRequest(members[buyer], { ...item, ...route, deadline, photos: [photoId] });
    return { ...request, id };
  });
}

export async function seedOffer(
  members: SeededMembers,
  item: Omit<SampleOffer, 'trip'>,
  pictureName: string,
  trip: Seeded<SampleTrip>,
): Promise<string> {
  const traveler = members[trip.traveler];
  const photoId = await uploadPhoto(traveler, await renderPicture(pictureName));
  const route = { originCountry: trip.from.country, destination: trip.to, currency: trip.currency };
  return publishOffer(traveler, { ...item, ...route, tripId: trip.id, photos: [photoId] });
}
