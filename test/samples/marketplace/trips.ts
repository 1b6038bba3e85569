import type { TripInput } from '@/shared/trips/commands';
import { BERLIN, BUENOS_AIRES, LAGOS, LONDON, OSAKA, SEOUL } from '@/test/samples/marketplace/places';
import type { SampleMemberName } from '@/test/samples/members';
import { TOKYO } from '@/test/scenarios/places';

export interface SampleTrip extends Omit<TripInput, 'departAt' | 'arriveAt'> {
  traveler: SampleMemberName;
  /** Days from today. The trip arrives one day later, and its handovers are on the day after that. */
  departureDayOffset: number;
  /** The currency of the items offered on this trip. */
  currency: string;
  handoverPlace: string;
}

export const SAMPLE_TRIPS = {
  kenjiToBuenosAires: {
    traveler: 'kenji',
    from: TOKYO,
    to: BUENOS_AIRES,
    departureDayOffset: 4,
    capacityKg: 8,
    note: 'Small, sturdy things are best. I can shop anywhere in central Tokyo.',
    currency: 'USD',
    handoverPlace: 'El Ateneo bookshop, at the café',
  },
  kenjiToBerlin: {
    traveler: 'kenji',
    from: BUENOS_AIRES,
    to: BERLIN,
    departureDayOffset: 19,
    capacityKg: 10,
    note: 'Happy to dig through record shops.',
    currency: 'EUR',
    handoverPlace: 'Alexanderplatz, at the World Clock',
  },
  tomasToBuenosAires: {
    traveler: 'tomas',
    from: OSAKA,
    to: BUENOS_AIRES,
    departureDayOffset: 14,
    capacityKg: 12,
    note: 'I know how to pack ceramics.',
    currency: 'USD',
    handoverPlace: 'Jardín Japonés, main gate',
  },
  seoyeonToBerlin: {
    traveler: 'seoyeon',
    from: SEOUL,
    to: BERLIN,
    departureDayOffset: 10,
    capacityKg: 6,
    note: '',
    currency: 'EUR',
    handoverPlace: 'Hauptbahnhof, information desk',
  },
  seoyeonToBuenosAires: {
    traveler: 'seoyeon',
    from: TOKYO,
    to: BUENOS_AIRES,
    departureDayOffset: 26,
    capacityKg: 5,
    note: 'Hand luggage only.',
    currency: 'USD',
    handoverPlace: 'Teatro Colón, box office',
  },
  amaraToLagos: {
    traveler: 'amara',
    from: LONDON,
    to: LAGOS,
    departureDayOffset: 7,
    capacityKg: 15,
    note: 'I have a second suitcase this time.',
    currency: 'GBP',
    handoverPlace: 'Ikeja City Mall, main entrance',
  },
  amaraToLondon: {
    traveler: 'amara',
    from: LAGOS,
    to: LONDON,
    departureDayOffset: 24,
    capacityKg: 15,
    note: '',
    currency: 'GBP',
    handoverPlace: 'King’s Cross, by the departure boards',
  },
} satisfies Record<string, SampleTrip>;
