import {
  addTotals,
  type BagConstraints,
  type BagTotals,
  isFeasible,
  MAX_SIZE,
  type RankedItem,
  type Relaxation,
  sumTotals,
  ZERO_TOTALS,
} from './fillBagBounds';

export function selectGreedily(rankedItems: RankedItem[], constraints: BagConstraints): RankedItem[] {
  let totals = ZERO_TOTALS;
  for (const [rank, item] of rankedItems.entries()) {
    totals = addTotals(totals, item, 1);
    if (!isFeasible(totals, constraints)) return rankedItems.slice(0, rank);
  }
  return rankedItems;
}

export interface SearchStep {
  item: RankedItem;
  sign: 1 | -1;
  /** An upper bound on the reward of every set that toggles `item`. */
  toggleBound: number;
  /** The highest efficiency that a later step can add. */
  additionEfficiency: number;
  /** The lowest efficiency that a later step can remove. */
  removalEfficiency: number;
}

export function computeSlack(totals: BagTotals, relaxation: Relaxation): number {
  return MAX_SIZE - totals.weightGrams * relaxation.sizePerGram - totals.cost * relaxation.sizePerCost;
}

/** Orders the items outward from the greedy solution's boundary, interleaving additions and removals. */
export function planSteps(
  relaxation: Relaxation,
  greedyItems: RankedItem[],
  additionsPerRemoval: number,
): SearchStep[] {
  const greedyTotals = sumTotals(greedyItems);
  const removals = [...greedyItems];
  const additions = relaxation.rankedItems.slice(greedyItems.length).reverse();
  const boundaryEfficiency = additions.at(-1)?.efficiency ?? 0;
  const steps: SearchStep[] = [];
  const appendStep = (item: RankedItem | undefined, sign: 1 | -1): void => {
    if (!item) return;
    const totals = addTotals(greedyTotals, item, sign);
    steps.push({
      item,
      sign,
      toggleBound: totals.reward + computeSlack(totals, relaxation) * boundaryEfficiency,
      additionEfficiency: additions.at(-1)?.efficiency ?? 0,
      removalEfficiency: removals.at(-1)?.efficiency ?? Infinity,
    });
  };
  while (steps.length < relaxation.rankedItems.length) {
    for (let count = 0; count < additionsPerRemoval; count++) appendStep(additions.pop(), 1);
    appendStep(removals.pop(), -1);
  }
  return steps;
}

/** Returns an upper bound on the reward that `state` can reach in the steps after `step`. */
export function computeBound(state: BagTotals, step: SearchStep, relaxation: Relaxation): number {
  const slack = computeSlack(state, relaxation);
  return state.reward + slack * (slack >= 0 ? step.additionEfficiency : step.removalEfficiency);
}
