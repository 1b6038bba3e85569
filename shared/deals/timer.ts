import { DURATIONS } from '../limits';
import type { CancelReason, Deal, DealFields } from './documents';
import { getMeetingTime } from './terms';

/** What the system will do to a deal, and when. No timer pays a traveler. */
type DealTimer =
  | { at: number; action: 'cancel' | 'cancelWithRefund'; cancelReason: CancelReason }
  | { at: number; action: 'openDispute' };

function isTimerPaused(deal: DealFields): boolean {
  return deal.hasOpenChargeback || (deal.state === 'agreed' && deal.isAwaitingModerator);
}

function getPaymentDeadline({ timerStartedAt, paymentStartedAt }: DealFields): number {
  if (paymentStartedAt === null) return timerStartedAt + DURATIONS.unpaidDeal;
  return paymentStartedAt + DURATIONS.startedPayment;
}

function getStateTimer(deal: DealFields): DealTimer | null {
  const deliveryDueAt = Math.max(getMeetingTime(deal).at, deal.timerStartedAt);
  switch (deal.state) {
    case 'negotiating':
      return {
        at: deal.timerStartedAt + DURATIONS.negotiationInactivity,
        action: 'cancel',
        cancelReason: 'inactive',
      };
    case 'agreed':
      return { at: getPaymentDeadline(deal), action: 'cancel', cancelReason: 'unpaid' };
    case 'funded':
      return {
        at: deliveryDueAt + DURATIONS.fundedAfterHandover,
        action: 'cancelWithRefund',
        cancelReason: 'notPurchased',
      };
    case 'purchased':
    case 'in_transit':
      return { at: deliveryDueAt + DURATIONS.purchasedAfterHandover, action: 'openDispute' };
    default:
      return null;
  }
}

/** Returns null when the deal has ended, is in dispute, or its timer is paused. */
export function getDealTimer(deal: DealFields): DealTimer | null {
  const timer = isTimerPaused(deal) ? null : getStateTimer(deal);
  return timer && { ...timer, at: timer.at + deal.timerPausedMs };
}

/** Records the start of a pause, or at its end adds its length to the timer. */
export function trackTimerPause(
  deal: DealFields,
  now: number,
): Pick<Deal, 'timerPausedAt' | 'timerPausedMs'> {
  const { timerStartedAt, timerPausedAt, timerPausedMs } = deal;
  if (isTimerPaused(deal)) return { timerPausedAt: timerPausedAt ?? now, timerPausedMs };
  const pauseMs = timerPausedAt === null ? 0 : now - Math.max(timerPausedAt, timerStartedAt);
  return { timerPausedAt: null, timerPausedMs: timerPausedMs + pauseMs };
}
