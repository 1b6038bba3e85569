import type { CommandPayload } from '@/shared/commands/table';
import type { SampleRoute } from '@/test/samples/marketplace/places';
import type { SAMPLE_TRIPS } from '@/test/samples/marketplace/trips';

export interface SampleOffer extends Omit<CommandPayload<'publishOffer'>, keyof SampleRoute> {
  trip: keyof typeof SAMPLE_TRIPS;
}

/** Oldest first. Each key is the name of a file in test/samples/pictures. */
export const SAMPLE_OFFERS = {
  teaTin: {
    trip: 'amaraToLagos',
    title: 'Earl Grey in a gift tin',
    description: '250 g of loose leaf, from a tea merchant in Piccadilly.',
    category: 'food',
    price: 1600,
    reward: 600,
    qtyAvailable: 6,
  },
  alfajores: {
    trip: 'kenjiToBerlin',
    title: 'Alfajores, box of twelve',
    description: 'Dulce de leche, bought on the morning of my flight.',
    category: 'food',
    price: 1800,
    reward: 700,
    qtyAvailable: 5,
  },
  ramenBowl: {
    trip: 'tomasToBuenosAires',
    title: 'Hand-painted ramen bowl',
    description: 'Mino ware, with a pair of lacquered chopsticks.',
    category: 'home',
    price: 2800,
    reward: 1000,
    qtyAvailable: 4,
  },
  notebooks: {
    trip: 'kenjiToBuenosAires',
    title: 'Washi notebooks, set of three',
    description: 'Bound by hand in Asakusa. The paper takes ink beautifully.',
    category: 'books',
    price: 3200,
    reward: 900,
    qtyAvailable: 6,
  },
  indigoTote: {
    trip: 'amaraToLondon',
    title: 'Adire indigo tote bag',
    description: 'Dyed by hand in Abeokuta, so no two are alike.',
    category: 'fashion',
    price: 3500,
    reward: 1000,
    qtyAvailable: 4,
  },
  celadonVase: {
    trip: 'seoyeonToBerlin',
    title: 'Celadon vase from Icheon',
    description: '24 cm tall, with inlaid blossoms. It travels in my hand luggage.',
    category: 'home',
    price: 8800,
    reward: 2200,
    qtyAvailable: 2,
  },
  foldingFan: {
    trip: 'tomasToBuenosAires',
    title: 'Kyoto folding fan',
    description: 'Paper and bamboo, in a paulownia box.',
    category: 'accessories',
    price: 3800,
    reward: 1000,
    qtyAvailable: 3,
  },
  teapot: {
    trip: 'kenjiToBuenosAires',
    title: 'Cast iron teapot and cup',
    description: 'Made in Morioka and enamelled inside. It holds 600 ml.',
    category: 'home',
    price: 9600,
    reward: 2400,
    qtyAvailable: 2,
  },
} satisfies Record<string, SampleOffer>;
