import type { CommandPayload } from '@/shared/commands/table';
import {
  ARGENTINA_TO_BERLIN,
  BRITAIN_TO_LAGOS,
  JAPAN_TO_BUENOS_AIRES,
  type SampleRoute,
} from '@/test/samples/marketplace/places';
import type { SampleMemberName } from '@/test/samples/members';

export interface SampleRequest extends Omit<
  CommandPayload<'publishRequest'>,
  keyof SampleRoute | 'deadline' | 'quantity'
> {
  buyer: SampleMemberName;
  route: SampleRoute;
  quantity?: number;
}

/** Oldest first. Each key is the name of a file in test/samples/pictures. */
export const EARLIER_REQUESTS = {
  fountainPen: {
    buyer: 'lucia',
    route: JAPAN_TO_BUENOS_AIRES,
    title: 'Fountain pen with a gold nib',
    description: 'Navy barrel, fine nib. Please ask the shop to test it.',
    category: 'collectibles',
    itemPrice: 18_500,
    reward: 3200,
  },
  watercolors: {
    buyer: 'lucia',
    route: JAPAN_TO_BUENOS_AIRES,
    title: 'Gansai watercolors, 12 pans',
    description: 'The traditional set in the green box, with one round brush.',
    category: 'other',
    itemPrice: 4600,
    reward: 1400,
  },
  headphones: {
    buyer: 'mateo',
    route: JAPAN_TO_BUENOS_AIRES,
    title: 'Studio headphones in navy',
    description: 'Closed back, wired. The navy ones are sold only in Japan.',
    category: 'electronics',
    itemPrice: 24_000,
    reward: 4500,
  },
  sneakers: {
    buyer: 'mateo',
    route: JAPAN_TO_BUENOS_AIRES,
    title: 'Canvas sneakers, size 42',
    description: 'Off-white with a green heel. No need to keep the box.',
    category: 'fashion',
    itemPrice: 11_000,
    reward: 2800,
  },
  watch: {
    buyer: 'valentina',
    route: JAPAN_TO_BUENOS_AIRES,
    title: 'Automatic watch, blue dial',
    description: '38 mm, on a brown leather strap, with its warranty card.',
    category: 'accessories',
    itemPrice: 32_000,
    reward: 5500,
  },
  keyboard: {
    buyer: 'jonas',
    route: { ...ARGENTINA_TO_BERLIN, originCountry: 'KR' },
    title: 'Compact mechanical keyboard',
    description: 'Sage and cream keycaps, silent switches.',
    category: 'electronics',
    itemPrice: 16_500,
    reward: 3000,
  },
  artBooks: {
    buyer: 'lucia',
    route: { ...JAPAN_TO_BUENOS_AIRES, originCountry: null },
    title: 'Botanical illustration, the complete clothbound edition in three volumes',
    description: 'Second-hand is fine, as long as no plate is missing.',
    category: 'books',
    itemPrice: 9500,
    reward: 3000,
    unitWeightGrams: 3200,
  },
  sunglasses: {
    buyer: 'lucia',
    route: JAPAN_TO_BUENOS_AIRES,
    title: 'Tortoiseshell sunglasses',
    description: 'Handmade in Sabae, with green lenses and a hard case.',
    category: 'accessories',
    itemPrice: 14_000,
    reward: 2500,
  },
  footballShirt: {
    buyer: 'chidi',
    route: BRITAIN_TO_LAGOS,
    title: 'Claret and blue home shirt',
    description: 'This season’s, size L, from the club shop.',
    category: 'sports',
    itemPrice: 7000,
    reward: 1800,
  },
  serum: {
    buyer: 'valentina',
    route: { ...JAPAN_TO_BUENOS_AIRES, originCountry: 'KR' },
    title: 'Ginseng serum and cream',
    description: 'Sealed, with at least a year before the expiry date.',
    category: 'beauty',
    itemPrice: 3800,
    reward: 1600,
    quantity: 2,
  },
  teddyBear: {
    buyer: 'chidi',
    route: BRITAIN_TO_LAGOS,
    title: 'Mohair teddy bear',
    description: 'For my daughter’s first birthday. About 30 cm tall.',
    category: 'baby',
    itemPrice: 8500,
    reward: 2000,
  },
  chefKnife: {
    buyer: 'mateo',
    route: JAPAN_TO_BUENOS_AIRES,
    title: 'Gyuto chef’s knife, 210 mm',
    description: 'Layered steel with a walnut handle. It has to travel in checked luggage.',
    category: 'home',
    itemPrice: 19_000,
    reward: 4000,
    unitWeightGrams: 400,
  },
  mateGourd: {
    buyer: 'jonas',
    route: ARGENTINA_TO_BERLIN,
    title: 'Leather mate gourd and straw',
    description: 'A hand-stitched one, with a steel rim.',
    category: 'home',
    itemPrice: 4200,
    reward: 1500,
  },
  coffeeKettle: {
    buyer: 'mateo',
    route: JAPAN_TO_BUENOS_AIRES,
    title: 'Copper pour-over kettle',
    description: 'The hammered 900 ml model from Tsubame.',
    category: 'home',
    itemPrice: 12_000,
    reward: 2600,
  },
  luckyCat: {
    buyer: 'valentina',
    route: JAPAN_TO_BUENOS_AIRES,
    title: 'Ceramic lucky cat',
    description: 'About 20 cm tall, for the door of my new studio. Please wrap it well.',
    category: 'collectibles',
    itemPrice: 3400,
    reward: 1500,
  },
  handbag: {
    buyer: 'valentina',
    route: { ...JAPAN_TO_BUENOS_AIRES, originCountry: 'IT' },
    title: 'Florentine leather handbag',
    description: 'Vegetable-tanned, in cognac, with a brass clasp.',
    category: 'accessories',
    itemPrice: 26_000,
    reward: 4800,
  },
  tangoRecord: {
    buyer: 'jonas',
    route: ARGENTINA_TO_BERLIN,
    title: 'Bandoneon tango LP, 1974',
    description: 'An original pressing in good condition. The shops on Corrientes often have one.',
    category: 'music',
    itemPrice: 5500,
    reward: 1800,
  },
} satisfies Record<string, SampleRequest>;

/** Published after the offered items, so that Explore's first screen shows both kinds. */
export const NEWEST_REQUESTS = {
  gameConsole: {
    buyer: 'mateo',
    route: JAPAN_TO_BUENOS_AIRES,
    title: 'Retro handheld console',
    description: 'The teal edition, new and boxed.',
    category: 'toys',
    itemPrice: 13_000,
    reward: 3000,
  },
  matchaSet: {
    buyer: 'lucia',
    route: JAPAN_TO_BUENOS_AIRES,
    title: 'Matcha bowl and whisk',
    description: 'A stoneware bowl, a bamboo whisk and a scoop. Any dark glaze is lovely.',
    category: 'food',
    itemPrice: 6400,
    reward: 1800,
  },
  filmCamera: {
    buyer: 'lucia',
    route: JAPAN_TO_BUENOS_AIRES,
    title: '35 mm film camera with lens',
    description:
      'A serviced mechanical body with a 50 mm lens. Scuffs are fine, but the light meter must work.',
    category: 'electronics',
    itemPrice: 28_000,
    reward: 4500,
    unitWeightGrams: 900,
  },
} satisfies Record<string, SampleRequest>;

export type SampleRequestName = keyof typeof EARLIER_REQUESTS | keyof typeof NEWEST_REQUESTS;
