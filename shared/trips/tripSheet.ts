import type { Deal } from '../deals/documents';
import { DELIVERY_STATES } from '../deals/states';
import { getMeetingTime } from '../deals/terms';
import { computeGoodsPrice } from './goodsPrice';

/** What the traveler should do about a deal's goods. */
export type GoodsStatus = 'safeToBuy' | 'unfunded' | 'onHold' | 'purchased' | 'delivered';

/** Amounts are minor units of `currency`. */
export interface TripSheetTotals {
  currency: string;
  /** The price of the goods that are safe to buy. */
  toSpend: number;
  /** The price of the goods that were bought and are not delivered yet. */
  advanced: number;
  /** The rewards in escrow, without those on hold. */
  pendingReward: number;
  earnedReward: number;
  /** The price of the goods that were bought or are safe to buy, delivered ones included. */
  customsValue: number;
}

export interface TripSheet {
  dealsByStatus: Record<GoodsStatus, Deal[]>;
  /** The funded deals that await a handover, earliest first. */
  meetings: Deal[];
  /** One entry for each currency with a funded deal, by currency code. */
  totals: TripSheetTotals[];
  weightGrams: number;
}

function getGoodsStatus({ state, hasOpenChargeback }: Deal): GoodsStatus {
  if (state === 'delivered') return 'delivered';
  if (state === 'disputed' || hasOpenChargeback) return 'onHold';
  if (state === 'purchased' || state === 'in_transit') return 'purchased';
  return state === 'funded' ? 'safeToBuy' : 'unfunded';
}

function computeTotals(currency: string, dealsByStatus: TripSheet['dealsByStatus']): TripSheetTotals {
  function sumAmounts(deals: Deal[], getAmount: (deal: Deal) => number): number {
    return deals.filter((deal) => deal.currency === currency).reduce((sum, deal) => sum + getAmount(deal), 0);
  }

  const { safeToBuy, onHold, purchased, delivered } = dealsByStatus;
  const carried = [...purchased, ...onHold.filter(({ proofUrl }) => proofUrl !== null)];
  return {
    currency,
    toSpend: sumAmounts(safeToBuy, computeGoodsPrice),
    advanced: sumAmounts(carried, computeGoodsPrice),
    pendingReward: sumAmounts([...safeToBuy, ...purchased], ({ reward }) => reward),
    earnedReward: sumAmounts(delivered, ({ reward }) => reward),
    customsValue: sumAmounts([...safeToBuy, ...carried, ...delivered], computeGoodsPrice),
  };
}

/** Summarises the results of `buildTripSheetDealsQuery`. */
export function buildTripSheet(deals: readonly Deal[]): TripSheet {
  const sortedDeals = [...deals].sort((left, right) => getMeetingTime(left).at - getMeetingTime(right).at);
  const dealsByStatus: TripSheet['dealsByStatus'] = {
    safeToBuy: [],
    unfunded: [],
    onHold: [],
    purchased: [],
    delivered: [],
  };
  for (const deal of sortedDeals) dealsByStatus[getGoodsStatus(deal)].push(deal);

  const currencies = new Set(deals.filter(({ state }) => state !== 'agreed').map(({ currency }) => currency));
  return {
    dealsByStatus,
    meetings: sortedDeals.filter(({ state }) => DELIVERY_STATES.includes(state)),
    totals: [...currencies].sort().map((currency) => computeTotals(currency, dealsByStatus)),
    weightGrams: deals.reduce((sum, { weightGrams }) => sum + weightGrams, 0),
  };
}
