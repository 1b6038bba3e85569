import { BRITAIN_TO_LAGOS, JAPAN_TO_BUENOS_AIRES } from '@/test/samples/marketplace/places';
import type { SampleRequest } from '@/test/samples/marketplace/requests';
import { SAMPLE_TRIPS, type SampleTrip } from '@/test/samples/marketplace/trips';

export const PAST_TRIPS = {
  kenji: { ...SAMPLE_TRIPS.kenjiToBuenosAires, departureDayOffset: -20 },
  tomas: { ...SAMPLE_TRIPS.tomasToBuenosAires, departureDayOffset: -20 },
  amara: { ...SAMPLE_TRIPS.amaraToLagos, departureDayOffset: -20 },
} satisfies Record<string, SampleTrip>;

export const PAST_REQUESTS = {
  inks: {
    buyer: 'lucia',
    route: JAPAN_TO_BUENOS_AIRES,
    title: 'Three bottles of drawing ink',
    description: 'Indigo, teal and crimson, 50 ml each.',
    category: 'other',
    itemPrice: 7200,
    reward: 2000,
  },
  teapot: {
    buyer: 'mateo',
    route: JAPAN_TO_BUENOS_AIRES,
    title: 'Small cast iron teapot',
    description: 'Enamelled inside, for two cups.',
    category: 'home',
    itemPrice: 9000,
    reward: 2500,
  },
  notebooks: {
    buyer: 'valentina',
    route: JAPAN_TO_BUENOS_AIRES,
    title: 'Stab-bound sketchbooks',
    description: 'Three, with blank pages.',
    category: 'books',
    itemPrice: 3600,
    reward: 1200,
  },
  foldingFan: {
    buyer: 'lucia',
    route: JAPAN_TO_BUENOS_AIRES,
    title: 'Silk folding fan',
    description: 'A present for my mother.',
    category: 'accessories',
    itemPrice: 4000,
    reward: 1200,
  },
  perfume: {
    buyer: 'chidi',
    route: BRITAIN_TO_LAGOS,
    title: 'Rose eau de parfum, 100 ml',
    description: 'Gift-wrapped, if the shop offers it.',
    category: 'beauty',
    itemPrice: 11_500,
    reward: 2400,
  },
} satisfies Record<string, SampleRequest>;

interface SampleRating {
  stars: number;
  text: string;
}

interface PastDeal {
  request: keyof typeof PAST_REQUESTS;
  trip: keyof typeof PAST_TRIPS;
  ratingByBuyer: SampleRating;
  ratingByTraveler?: SampleRating;
}

export const PAST_DEALS: Record<'inks' | 'teapot' | 'unrated' | 'fan' | 'perfume', PastDeal> = {
  inks: {
    request: 'inks',
    trip: 'kenji',
    ratingByBuyer: { stars: 5, text: 'He sent photos from the shop and wrapped every bottle twice.' },
    ratingByTraveler: { stars: 5, text: 'A clear request, and right on time.' },
  },
  teapot: {
    request: 'teapot',
    trip: 'kenji',
    ratingByBuyer: { stars: 5, text: 'Exactly the one I asked for. The handover took two minutes.' },
    ratingByTraveler: { stars: 5, text: 'Friendly, and he told me where to eat.' },
  },
  unrated: {
    request: 'notebooks',
    trip: 'kenji',
    ratingByBuyer: { stars: 4, text: 'A little late, but he let me know. Beautiful paper.' },
  },
  fan: {
    request: 'foldingFan',
    trip: 'tomas',
    ratingByBuyer: { stars: 4, text: 'Slow to answer at first, but the fan is perfect.' },
    ratingByTraveler: { stars: 5, text: 'Easy to meet and very kind.' },
  },
  perfume: {
    request: 'perfume',
    trip: 'amara',
    ratingByBuyer: { stars: 5, text: 'Sealed, gift-wrapped and in time for our anniversary.' },
    ratingByTraveler: { stars: 5, text: 'A pleasure from start to finish.' },
  },
};
