import { DAY_MS, DURATIONS } from '../limits';
import type { CancelReason, Deal, DealAction, DealActor, DealEvent } from './documents';

type EventChannel = 'timeline' | 'chat' | 'inbox';

interface EventDescription {
  /** "{Actor}" stands for who acted. No text contains a member's name or a handover place. */
  text: string;
  channels: EventChannel[];
}

const ALL_CHANNELS: EventChannel[] = ['timeline', 'chat', 'inbox'];

const EVENT_DESCRIPTIONS: Record<DealAction, EventDescription> = {
  // The chat shows a proposal as a term card.
  propose: { text: '{Actor} proposed terms', channels: ['timeline', 'inbox'] },
  accept: { text: '{Actor} accepted the terms', channels: ALL_CHANNELS },
  reject: { text: '{Actor} declined the terms', channels: ['chat', 'inbox'] },
  cancel: { text: '{Actor} cancelled the deal', channels: ALL_CHANNELS },
  startPayment: { text: '{Actor} started a payment', channels: [] },
  fund: { text: 'The payment arrived in escrow', channels: ALL_CHANNELS },
  cancelWithRefund: { text: '{Actor} cancelled the deal with a refund', channels: ALL_CHANNELS },
  loseChargeback: { text: 'PayPal returned the payment to the buyer', channels: ALL_CHANNELS },
  uploadProof: { text: '{Actor} bought the item', channels: ALL_CHANNELS },
  markInTransit: { text: '{Actor} is on the way', channels: ALL_CHANNELS },
  proposeMeeting: { text: '{Actor} proposed a new meeting time', channels: ['chat', 'inbox'] },
  acceptMeeting: { text: '{Actor} accepted the new meeting time', channels: ALL_CHANNELS },
  dismissMeeting: { text: '{Actor} kept the meeting time as it was', channels: ['chat', 'inbox'] },
  issueHandoverCode: { text: '{Actor} opened the handover QR', channels: [] },
  allowCodes: { text: '{Actor} allowed typed codes again', channels: ['chat', 'inbox'] },
  confirmHandover: { text: 'The item was handed over and the money released', channels: ALL_CHANNELS },
  rate: { text: '{Actor} rated you', channels: ['inbox'] },
  openDispute: { text: '{Actor} opened a dispute', channels: ALL_CHANNELS },
  addStatement: { text: '{Actor} added a statement to the dispute', channels: ['inbox'] },
  concede: { text: '{Actor} agreed to a refund', channels: ALL_CHANNELS },
  proposeDisputeWithdrawal: { text: '{Actor} proposed to withdraw the dispute', channels: ['chat', 'inbox'] },
  dismissDisputeWithdrawal: { text: '{Actor} kept the dispute open', channels: ['chat', 'inbox'] },
  withdrawDispute: { text: 'Both sides withdrew the dispute', channels: ALL_CHANNELS },
  decideRefund: { text: '{Actor} ordered a refund', channels: ALL_CHANNELS },
  decideRelease: { text: '{Actor} released the money to the traveler', channels: ALL_CHANNELS },
};

const ACTOR_NAMES: Record<DealActor, string> = {
  buyer: 'The buyer',
  traveler: 'The traveler',
  moderator: 'A moderator',
  system: 'Valisa',
};

const CANCEL_REASON_TEXTS: Record<CancelReason, string> = {
  inactive: `nothing happened for ${DURATIONS.negotiationInactivity / DAY_MS} days`,
  unpaid: 'it was not paid in time',
  notPurchased: 'the item was not bought in time',
  rivalFunded: 'the buyer chose another traveler',
  soldOut: 'the item sold out',
  listingRemoved: 'the listing was removed',
  requestExpired: 'the request’s deadline passed',
  tripCancelled: 'the trip was cancelled',
  tripCompleted: 'the trip ended before the terms were agreed',
  memberUnavailable: 'one of the two accounts is no longer available',
};

export function isAnnouncedIn(channel: EventChannel, action: DealAction): boolean {
  return EVENT_DESCRIPTIONS[action].channels.includes(channel);
}

/** Returns the sentence, without a full stop, that the timeline, the chat and the inbox show for `event`. */
export function describeDealEvent(
  deal: Pick<Deal, 'cancelReason'>,
  { action, actor }: DealEvent,
  actorName = ACTOR_NAMES[actor],
): string {
  const text = EVENT_DESCRIPTIONS[action].text.replace('{Actor}', actorName);
  const isCancellation = action === 'cancel' || action === 'cancelWithRefund';
  return isCancellation && deal.cancelReason ? `${text}: ${CANCEL_REASON_TEXTS[deal.cancelReason]}` : text;
}
