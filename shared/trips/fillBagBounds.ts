/** The resources that one candidate or a set of them uses, and its reward. All are integers ≥ 0. */
export interface BagTotals {
  weightGrams: number;
  cost: number;
  reward: number;
}

/** `Infinity` disables a constraint. */
export interface BagConstraints {
  maxWeightGrams: number;
  maxCost: number;
}

export interface RankedItem extends BagTotals {
  /** Index in the array passed to `relaxConstraints`. */
  index: number;
  size: number;
  /** Reward per unit of `size`. */
  efficiency: number;
}

/**
 * A surrogate relaxation: weight and cost are blended into one size, such that the size of every
 * feasible set is at most `MAX_SIZE`.
 */
export interface Relaxation {
  sizePerGram: number;
  sizePerCost: number;
  /** Sorted by descending efficiency. */
  rankedItems: RankedItem[];
}

/** The size of a full bag, with a tolerance so that floating-point error never prunes an optimal set. */
export const MAX_SIZE = 1 + 1e-10;
const BISECTION_STEPS = 20;

export const ZERO_TOTALS: BagTotals = { weightGrams: 0, cost: 0, reward: 0 };

/** Returns `totals` + `factor` × `item`. */
export function addTotals(totals: BagTotals, item: BagTotals, factor: number): BagTotals {
  return {
    weightGrams: totals.weightGrams + factor * item.weightGrams,
    cost: totals.cost + factor * item.cost,
    reward: totals.reward + factor * item.reward,
  };
}

export function sumTotals(items: readonly BagTotals[]): BagTotals {
  return items.reduce((totals, item) => addTotals(totals, item, 1), ZERO_TOTALS);
}

export function isFeasible(totals: BagTotals, constraints: BagConstraints): boolean {
  return totals.weightGrams <= constraints.maxWeightGrams && totals.cost <= constraints.maxCost;
}

function computeGcd(left: number, right: number): number {
  return right === 0 ? left : computeGcd(right, left % right);
}

/** Returns the step between the totals of `field` that sets of `items` can reach. */
export function computeGranularity(items: readonly BagTotals[], field: keyof BagTotals): number {
  return items.reduce((divisor, item) => computeGcd(divisor, item[field]), 0) || 1;
}

export function roundDownToStep(value: number, step: number): number {
  return Math.floor(value / step) * step;
}

function rankItems(items: BagTotals[], sizePerGram: number, sizePerCost: number): RankedItem[] {
  return items
    .map(({ weightGrams, cost, reward }, index) => {
      const size = Math.max(Number.EPSILON, weightGrams * sizePerGram + cost * sizePerCost);
      return { weightGrams, cost, reward, index, size, efficiency: reward / size };
    })
    .sort((left, right) => right.efficiency - left.efficiency);
}

/** Returns the optimum when an item may be taken in part. Its reward is an upper bound. */
function solveFractionalKnapsack(rankedItems: RankedItem[]): BagTotals & { itemCount: number } {
  let totals = ZERO_TOTALS;
  let itemCount = 0;
  let remainingSize = MAX_SIZE;
  for (const item of rankedItems) {
    if (remainingSize <= 0 || item.reward <= 0) break;
    const fraction = Math.min(1, remainingSize / item.size);
    totals = addTotals(totals, item, fraction);
    itemCount += fraction;
    remainingSize -= item.size;
  }
  return { ...totals, itemCount };
}

function buildRelaxation(items: BagTotals[], constraints: BagConstraints, weightShare: number): Relaxation {
  const sizePerGram = weightShare / Math.max(1, constraints.maxWeightGrams);
  const sizePerCost = (1 - weightShare) / Math.max(1, constraints.maxCost);
  return { sizePerGram, sizePerCost, rankedItems: rankItems(items, sizePerGram, sizePerCost) };
}

/** Bisects the blend of weight and cost to find the relaxation with the tightest upper bound. */
export function relaxConstraints(items: BagTotals[], constraints: BagConstraints): Relaxation {
  if (constraints.maxCost === Infinity) return buildRelaxation(items, constraints, 1);
  if (constraints.maxWeightGrams === Infinity) return buildRelaxation(items, constraints, 0);

  let lowerShare = 0;
  // Staying below 1 lets cost break ties between items with the same reward per gram.
  let upperShare = 1 - 2 ** -BISECTION_STEPS;
  for (let step = 0; step < BISECTION_STEPS; step++) {
    const weightShare = (lowerShare + upperShare) / 2;
    const { rankedItems } = buildRelaxation(items, constraints, weightShare);
    if (solveFractionalKnapsack(rankedItems).weightGrams > constraints.maxWeightGrams)
      lowerShare = weightShare;
    else upperShare = weightShare;
  }
  return buildRelaxation(items, constraints, upperShare);
}

/**
 * Returns an upper bound on the reward, using the fact that a bag holds a whole number of items. It is
 * tight when rewards include a flat amount per item; that amount is a Lagrange multiplier, found by bisection.
 */
export function computeCardinalityBound({ rankedItems, sizePerGram, sizePerCost }: Relaxation): number {
  const solveWithRewards = (mapReward: (reward: number) => number): { reward: number; itemCount: number } => {
    const items = rankedItems.map(({ weightGrams, cost, reward }) => ({
      weightGrams,
      cost,
      reward: mapReward(reward),
    }));
    return solveFractionalKnapsack(rankItems(items, sizePerGram, sizePerCost));
  };
  const maxItemCount = Math.floor(solveWithRewards(() => 1).itemCount);

  let bound = Infinity;
  let lowerAmount = 0;
  let upperAmount = rankedItems.reduce((highest, item) => Math.max(highest, item.reward), 0);
  while (lowerAmount <= upperAmount) {
    const flatAmount = Math.floor((lowerAmount + upperAmount) / 2);
    const remainder = solveWithRewards((reward) => reward - flatAmount);
    bound = Math.min(bound, flatAmount * maxItemCount + remainder.reward);
    if (remainder.itemCount > maxItemCount) lowerAmount = flatAmount + 1;
    else upperAmount = flatAmount - 1;
  }
  return bound;
}
