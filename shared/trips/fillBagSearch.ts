import {
  type BagConstraints,
  computeCardinalityBound,
  computeGranularity,
  isFeasible,
  type Relaxation,
  roundDownToStep,
  sumTotals,
} from './fillBagBounds';
import { collectItemIndexes, mergeStates, type KnapsackState, toggleItem } from './fillBagStates';
import { computeBound, computeSlack, planSteps, type SearchStep, selectGreedily } from './fillBagSteps';

export interface SearchResult {
  itemIndexes: Set<number>;
  /** No feasible set pays more. It equals the reward of the chosen items when they are proven optimal. */
  upperBound: number;
}

/** States that one search may expand before it narrows to `BEAM_WIDTH` states per item. */
const EXPANSION_BUDGET = 70_000;
const BEAM_WIDTH = 40;
/** The share of the remaining budget that one item may use. */
const BUDGET_SHARE_PER_ITEM = 0.1;
/** When states must be dropped, those far from a full, feasible bag lose this share of their bound. */
const DISTANCE_PENALTY = 0.0003;

/** Sorts `states` by their bound, discounted by their distance from a full, feasible bag. */
function sortByPriority(
  states: KnapsackState[],
  step: SearchStep,
  relaxation: Relaxation,
  constraints: BagConstraints,
): KnapsackState[] {
  return states
    .map((state) => {
      const overload = Math.max(
        0,
        state.weightGrams / Math.max(1, constraints.maxWeightGrams) - 1,
        state.cost / Math.max(1, constraints.maxCost) - 1,
      );
      const distance = Math.abs(computeSlack(state, relaxation)) + overload;
      return { state, priority: computeBound(state, step, relaxation) * (1 - DISTANCE_PENALTY * distance) };
    })
    .sort((left, right) => right.priority - left.priority)
    .map(({ state }) => state);
}

interface SearchProblem {
  relaxation: Relaxation;
  constraints: BagConstraints;
  greedyState: KnapsackState;
  steps: SearchStep[];
  rewardStep: number;
  upperBound: number;
}

/** Searches for a state that beats `incumbent`, and returns the best with the bound that it proved. */
function runPass(
  problem: SearchProblem,
  incumbent: KnapsackState,
  budget: number,
): { bestState: KnapsackState; upperBound: number } {
  const { relaxation, constraints, rewardStep, upperBound } = problem;
  let bestState = incumbent;
  let states = [problem.greedyState];
  let remainingBudget = budget;
  let highestDroppedBound = 0;

  for (const step of problem.steps) {
    if (states.length === 0 || bestState.reward >= upperBound) break;
    if (step.toggleBound < bestState.reward + rewardStep) continue;
    remainingBudget -= states.length;

    const children = states.map((state) => toggleItem(state, step.item, step.sign));
    for (const child of children) {
      if (child.reward > bestState.reward && isFeasible(child, constraints)) bestState = child;
    }
    const targetReward = bestState.reward + rewardStep;
    const canImprove = (state: KnapsackState): boolean =>
      computeBound(state, step, relaxation) >= targetReward;
    states = mergeStates(states.filter(canImprove), children.filter(canImprove));

    const stateLimit = Math.max(BEAM_WIDTH, Math.floor(remainingBudget * BUDGET_SHARE_PER_ITEM));
    if (states.length <= stateLimit) continue;
    states = sortByPriority(states, step, relaxation, constraints);
    for (const droppedState of states.splice(stateLimit)) {
      highestDroppedBound = Math.max(highestDroppedBound, computeBound(droppedState, step, relaxation));
    }
  }

  const provenBound = Math.max(bestState.reward, roundDownToStep(highestDroppedBound, rewardStep));
  return { bestState, upperBound: Math.min(upperBound, provenBound) };
}

/**
 * Solves the knapsack problem by dynamic programming over an expanding core: it starts from the greedy
 * solution and reconsiders one item per step, dropping states that are dominated or cannot beat the best.
 * It stops early when the reward reaches `knownUpperBound`.
 */
export function searchBestSet(
  relaxation: Relaxation,
  constraints: BagConstraints,
  knownUpperBound: number,
): SearchResult {
  const greedyItems = selectGreedily(relaxation.rankedItems, constraints);
  const { weightGrams, cost, reward } = sumTotals(greedyItems);
  const greedyState: KnapsackState = { weightGrams, cost, reward, toggledItem: null, parent: null };
  const steps = planSteps(relaxation, greedyItems, 1);
  const rewardStep = computeGranularity(relaxation.rankedItems, 'reward');
  const upperBound = Math.min(
    knownUpperBound,
    roundDownToStep(computeCardinalityBound(relaxation), rewardStep),
  );
  const problem = { relaxation, constraints, greedyState, steps, rewardStep, upperBound };

  // A beam-only pass finds a good set cheaply, which lets the full pass prune from its first step.
  // Its removals are spread over all the additions, so that it can also make room for the last ones.
  const additionCount = relaxation.rankedItems.length - greedyItems.length;
  const beamSteps = planSteps(
    relaxation,
    greedyItems,
    Math.ceil(additionCount / Math.max(1, greedyItems.length)),
  );
  const beamPass = runPass({ ...problem, steps: beamSteps }, greedyState, 0);
  const fullPass = runPass(
    { ...problem, upperBound: beamPass.upperBound },
    beamPass.bestState,
    EXPANSION_BUDGET,
  );
  return {
    itemIndexes: collectItemIndexes(fullPass.bestState, greedyItems),
    upperBound: fullPass.upperBound,
  };
}
