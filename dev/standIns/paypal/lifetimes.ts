import { DAY_MS, HOUR_MS } from '@/shared/limits';

/** PayPal's documented lifetimes, in milliseconds. */
export const LIFETIMES_MS = {
  accessToken: 9 * HOUR_MS,
  uncapturedOrder: 3 * HOUR_MS,
  orderRequestId: 6 * HOUR_MS,
  refundRequestId: 45 * DAY_MS,
  refundPeriod: 180 * DAY_MS,
  senderBatchId: 30 * DAY_MS,
  unclaimedPayout: 30 * DAY_MS,
};
