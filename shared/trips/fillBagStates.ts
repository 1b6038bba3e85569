import type { BagTotals, RankedItem } from './fillBagBounds';

/** A set of items, stored as a chain of additions to and removals from the greedy solution. */
export interface KnapsackState extends BagTotals {
  /** `null` for the greedy solution itself. */
  toggledItem: RankedItem | null;
  parent: KnapsackState | null;
}

/** Returns `state` with `item` added (`sign` 1) or removed (`sign` -1). */
export function toggleItem(state: KnapsackState, item: RankedItem, sign: 1 | -1): KnapsackState {
  return {
    weightGrams: state.weightGrams + sign * item.weightGrams,
    cost: state.cost + sign * item.cost,
    reward: state.reward + sign * item.reward,
    toggledItem: item,
    parent: state,
  };
}

export function collectItemIndexes(finalState: KnapsackState, greedyItems: RankedItem[]): Set<number> {
  const indexes = new Set(greedyItems.map((item) => item.index));
  for (let state: KnapsackState | null = finalState; state?.toggledItem; state = state.parent) {
    const { index } = state.toggledItem;
    if (indexes.has(index)) indexes.delete(index);
    else indexes.add(index);
  }
  return indexes;
}

/** Binary search: counts the states of `frontier` that weigh at most `weightGrams`. */
function countUpToWeight(frontier: KnapsackState[], weightGrams: number): number {
  let low = 0;
  let high = frontier.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((frontier[middle]?.weightGrams ?? Infinity) <= weightGrams) low = middle + 1;
    else high = middle;
  }
  return low;
}

function compareStates(left: KnapsackState, right: KnapsackState): number {
  return right.reward - left.reward || left.weightGrams - right.weightGrams || left.cost - right.cost;
}

/** Returns the union of both lists without dominated states: those no better in any of the three totals. */
export function mergeStates(left: KnapsackState[], right: KnapsackState[]): KnapsackState[] {
  // The Pareto frontier of the states visited so far, by ascending weight and descending cost.
  const frontier: KnapsackState[] = [];
  return left
    .concat(right)
    .sort(compareStates)
    .filter((state) => {
      const index = countUpToWeight(frontier, state.weightGrams);
      const predecessor = index > 0 ? frontier[index - 1] : undefined;
      if (predecessor && predecessor.cost <= state.cost) return false;

      const startIndex = predecessor?.weightGrams === state.weightGrams ? index - 1 : index;
      let endIndex = index;
      while ((frontier[endIndex]?.cost ?? -1) >= state.cost) endIndex++;
      frontier.splice(startIndex, endIndex - startIndex, state);
      return true;
    });
}
