import {
  type BagConstraints,
  type BagTotals,
  computeGranularity,
  isFeasible,
  relaxConstraints,
  roundDownToStep,
  sumTotals,
} from './fillBagBounds';
import { searchBestSet, type SearchResult } from './fillBagSearch';

/** `cost` and `reward` are minor units of one currency. */
export interface BagCandidate extends BagTotals {
  id: string;
}

export interface BagLimits {
  capacityGrams: number;
  /** Minor units that the traveler can advance, or `null` for no limit. */
  cash: number | null;
}

interface FilledBag<Candidate extends BagCandidate> extends BagTotals {
  /** The chosen candidates, in input order. */
  items: Candidate[];
  /** `false` when the work bound ended the search before `items` was proven best. They fit either way. */
  isOptimal: boolean;
}

function selectItems<Item>(items: Item[], { itemIndexes }: SearchResult): Item[] {
  return items.filter((_item, index) => itemIndexes.has(index));
}

function solveKnapsack(items: BagTotals[], constraints: BagConstraints, upperBound: number): SearchResult {
  // Zeroing an unconstrained resource lets states that differ only in it dominate each other.
  const projectedItems = items.map(({ weightGrams, cost, reward }) => ({
    weightGrams: constraints.maxWeightGrams === Infinity ? 0 : weightGrams,
    cost: constraints.maxCost === Infinity ? 0 : cost,
    reward,
  }));
  return searchBestSet(relaxConstraints(projectedItems, constraints), constraints, upperBound);
}

/** Tries the tighter constraint alone first: that search is far smaller, and its optimum often fits both. */
function findBestSet(items: BagTotals[], constraints: BagConstraints): SearchResult {
  const { sizePerGram } = relaxConstraints(items, constraints);
  const isWeightConstraintTighter = sizePerGram * constraints.maxWeightGrams > 0.5;
  const singleConstraint = isWeightConstraintTighter
    ? { ...constraints, maxCost: Infinity }
    : { ...constraints, maxWeightGrams: Infinity };
  const result = solveKnapsack(items, singleConstraint, Infinity);
  if (isFeasible(sumTotals(selectItems(items, result)), constraints)) return result;
  return solveKnapsack(items, constraints, result.upperBound);
}

/** Returns the set of `candidates` with the highest total reward that fits both `limits`. */
export function fillBag<Candidate extends BagCandidate>(
  candidates: readonly Candidate[],
  limits: BagLimits,
): FilledBag<Candidate> {
  const maxWeightGrams = Math.max(0, limits.capacityGrams);
  const maxCost = Math.max(0, limits.cash ?? Infinity);
  const eligibleCandidates = candidates.filter(
    (candidate) => candidate.reward > 0 && isFeasible(candidate, { maxWeightGrams, maxCost }),
  );
  // Rounding each limit down to a reachable total tightens the search's bounds.
  const result = findBestSet(eligibleCandidates, {
    maxWeightGrams: roundDownToStep(maxWeightGrams, computeGranularity(eligibleCandidates, 'weightGrams')),
    maxCost: roundDownToStep(maxCost, computeGranularity(eligibleCandidates, 'cost')),
  });

  const items = selectItems(eligibleCandidates, result);
  const totals = sumTotals(items);
  return { ...totals, items, isOptimal: totals.reward >= result.upperBound };
}
