import type { ItemRequest } from '../listings/documents';
import { type BagCandidate, fillBag } from './fillBag';
import { computeGoodsPrice } from './goodsPrice';
import { getRequestGrams } from './matching';

export interface CurrencyBudget {
  currency: string;
  /** Minor units that the traveler can advance, or null for no limit. */
  cash: number | null;
}

export interface BagPlan {
  /** The chosen requests, by currency and then by highest reward. */
  requests: ItemRequest[];
  /** One entry for each currency that has a chosen request. */
  totals: { currency: string; reward: number; cost: number }[];
  weightGrams: number;
  isWeightEstimated: boolean;
  /** False when the solver reached its work bound before it proved a set best. */
  isOptimal: boolean;
}

function buildCandidate(request: ItemRequest): BagCandidate & { request: ItemRequest } {
  const { id, reward } = request;
  return { id, request, reward, cost: computeGoodsPrice(request), weightGrams: getRequestGrams(request) };
}

/**
 * Chooses requests that fit `capacityGrams` together. Rewards in different currencies cannot be compared
 * without exchange rates, so each of `budgets` in turn takes its best-paying set from the space that is left.
 */
export function planBag(
  requests: readonly ItemRequest[],
  capacityGrams: number,
  budgets: readonly CurrencyBudget[],
): BagPlan {
  const plan: BagPlan = {
    requests: [],
    totals: [],
    weightGrams: 0,
    isWeightEstimated: false,
    isOptimal: true,
  };
  for (const { currency, cash } of budgets) {
    const candidates = requests
      .filter((request) => request.currency === currency)
      .sort((left, right) => right.reward - left.reward)
      .map(buildCandidate);
    const bag = fillBag(candidates, { capacityGrams: capacityGrams - plan.weightGrams, cash });
    if (bag.items.length === 0) continue;

    plan.requests.push(...bag.items.map(({ request }) => request));
    plan.totals.push({ currency, reward: bag.reward, cost: bag.cost });
    plan.weightGrams += bag.weightGrams;
    plan.isWeightEstimated ||= bag.items.some(({ request }) => request.isWeightEstimated);
    plan.isOptimal &&= bag.isOptimal;
  }
  return plan;
}
