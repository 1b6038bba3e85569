import type { DealRole } from '@/shared/deals/documents';
import type { SampleRequestName } from '@/test/samples/marketplace/requests';
import type { SAMPLE_TRIPS } from '@/test/samples/marketplace/trips';
import type { PlayableState } from '@/test/scenarios/deals';

export interface SampleDealProgress {
  state: PlayableState;
  /** Defaults to the reward of the request. */
  reward?: number;
  /** Sent after the traveler's offer and before the buyer accepts it. */
  messages?: [sender: DealRole, text: string][];
}

interface SampleDeal extends SampleDealProgress {
  request: SampleRequestName;
  trip: keyof typeof SAMPLE_TRIPS;
}

/** dev/seed/seedAdminQueues.ts takes `refunded`, `disputed` and `transferring` beyond their `state`. */
export const SAMPLE_DEALS = {
  refunded: {
    request: 'sunglasses',
    trip: 'tomasToBuenosAires',
    state: 'funded',
    messages: [['traveler', 'The workshop is two hours away. I’ll go on Saturday.']],
  },
  cancelled: {
    request: 'artBooks',
    trip: 'tomasToBuenosAires',
    state: 'cancelled',
    messages: [['buyer', 'A friend may lend me hers. I’ll know by tonight.']],
  },
  transferring: {
    request: 'keyboard',
    trip: 'seoyeonToBerlin',
    state: 'agreed',
    messages: [
      ['buyer', 'Is a bank transfer all right?'],
      ['traveler', 'Of course. I’ll buy it once the money is in escrow.'],
    ],
  },
  disputed: {
    request: 'watch',
    trip: 'kenjiToBuenosAires',
    state: 'purchased',
    messages: [
      ['traveler', 'A shop in Nakano has one left.'],
      ['buyer', 'Wonderful. The size matters: I have small wrists.'],
    ],
  },
  purchased: {
    request: 'sneakers',
    trip: 'kenjiToBuenosAires',
    state: 'purchased',
    messages: [
      ['traveler', 'A 42 is 26.5 cm here. Does that sound right?'],
      ['buyer', 'Just measured. Perfect.'],
    ],
  },
  funded: {
    request: 'headphones',
    trip: 'kenjiToBuenosAires',
    state: 'funded',
    messages: [
      ['traveler', 'I use these at work every day. Good choice.'],
      ['buyer', 'Then I’m in good hands. Paying now.'],
    ],
  },
  firstRival: {
    request: 'filmCamera',
    trip: 'tomasToBuenosAires',
    state: 'negotiating',
    reward: 4000,
    messages: [['traveler', 'I can do it for a little less, if you can wait two weeks.']],
  },
  secondRival: { request: 'filmCamera', trip: 'seoyeonToBuenosAires', state: 'negotiating' },
  agreed: {
    request: 'watercolors',
    trip: 'kenjiToBuenosAires',
    state: 'agreed',
    messages: [
      ['traveler', 'The art shop is on my way to the studio.'],
      ['buyer', 'Lucky me! I’ll pay this evening.'],
    ],
  },
  inTransit: {
    request: 'fountainPen',
    trip: 'kenjiToBuenosAires',
    state: 'in_transit',
    messages: [
      ['traveler', 'Hello again, Lucía! Fine nib, or extra fine?'],
      ['buyer', 'Fine, please. Same café as last time?'],
      ['traveler', 'Same café. The coffee is on me.'],
    ],
  },
  negotiating: {
    request: 'filmCamera',
    trip: 'kenjiToBuenosAires',
    state: 'negotiating',
    reward: 5000,
    messages: [
      ['traveler', 'I found a serviced one in Shinjuku, with a six-month warranty.'],
      ['buyer', 'Does the light meter work?'],
      ['traveler', 'I checked it against mine. Spot on.'],
    ],
  },
} satisfies Record<string, SampleDeal>;
