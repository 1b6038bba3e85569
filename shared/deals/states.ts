import type { DealState } from './documents';

export const UNFUNDED_STATES: readonly DealState[] = ['negotiating', 'agreed'];
/** The states between funding and handover, without a dispute. */
export const DELIVERY_STATES: readonly DealState[] = ['funded', 'purchased', 'in_transit'];
/** The states in which the deal total is in escrow. */
export const ESCROW_STATES: readonly DealState[] = [...DELIVERY_STATES, 'disputed'];
export const FINAL_STATES: readonly DealState[] = ['delivered', 'cancelled', 'refunded'];

export const DEAL_STATE_LABELS: Record<DealState, string> = {
  negotiating: 'Negotiating',
  agreed: 'Agreed',
  funded: 'Funded',
  purchased: 'Purchased',
  in_transit: 'In transit',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
  disputed: 'In dispute',
  refunded: 'Refunded',
};
