import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { type BagCandidate, type BagLimits, fillBag } from './fillBag';

type CandidateRow = [weightGrams: number, cost: number, reward: number];

function createCandidates(rows: CandidateRow[]): BagCandidate[] {
  return rows.map(([weightGrams, cost, reward], index) => ({
    id: `request-${index}`,
    weightGrams,
    cost,
    reward,
  }));
}

function computeBruteForceReward(
  [first, ...rest]: BagCandidate[],
  capacityGrams: number,
  cash: number,
): number {
  if (capacityGrams < 0 || cash < 0) return -Infinity;
  if (!first) return 0;
  return Math.max(
    computeBruteForceReward(rest, capacityGrams, cash),
    first.reward + computeBruteForceReward(rest, capacityGrams - first.weightGrams, cash - first.cost),
  );
}

function expectWithinLimits(items: BagCandidate[], { capacityGrams, cash }: BagLimits): void {
  expect(items.reduce((total, item) => total + item.weightGrams, 0)).toBeLessThanOrEqual(capacityGrams);
  expect(items.reduce((total, item) => total + item.cost, 0)).toBeLessThanOrEqual(cash ?? Infinity);
}

const REWARD_MODELS: Record<string, (row: CandidateRow) => number> = {
  independent: ([, , reward]) => reward,
  'proportional to cost': ([, cost]) => Math.round(cost * 0.15),
  'weight plus a flat amount': ([weightGrams]) => weightGrams + 500,
  'weight plus cost': ([weightGrams, cost]) => weightGrams + cost,
};

describe('fillBag', () => {
  it('prefers two requests that together pay more than the most efficient one', () => {
    const candidates = createCandidates([
      [600, 10, 70],
      [500, 20, 50],
      [500, 30, 50],
    ]);
    expect(fillBag(candidates, { capacityGrams: 1000, cash: null })).toEqual({
      items: candidates.slice(1),
      weightGrams: 1000,
      cost: 50,
      reward: 100,
      isOptimal: true,
    });
  });

  it('omits a request that costs more than the cash', () => {
    const candidates = createCandidates([
      [100, 1001, 900],
      [100, 1000, 10],
    ]);
    expect(fillBag(candidates, { capacityGrams: 1000, cash: 1000 }).items).toEqual([candidates[1]]);
  });

  it('returns an empty bag for a negative capacity', () => {
    const bag = fillBag(createCandidates([[100, 10, 10]]), { capacityGrams: -500, cash: null });
    expect(bag).toMatchObject({ items: [], reward: 0, isOptimal: true });
  });

  describe.each(Object.entries(REWARD_MODELS))('with rewards %s', (_name, computeReward) => {
    it.each([5, 3000, 1_000_000_000])('equals brute force for values up to %d', async (maxValue) => {
      const value = fc.nat(maxValue);
      const limit = fc.integer({ min: 0, max: 4 * maxValue });
      const rowsArbitrary = fc.array(fc.tuple(value, value, value), { maxLength: 13, size: 'max' });
      const limitsArbitrary = fc.record({ capacityGrams: limit, cash: fc.option(limit) });
      await fc.assert(
        fc.property(rowsArbitrary, limitsArbitrary, (rows, limits) => {
          const candidates = createCandidates(rows.map((row) => [row[0], row[1], computeReward(row)]));
          const expectedReward = computeBruteForceReward(
            candidates,
            limits.capacityGrams,
            limits.cash ?? Infinity,
          );
          const bag = fillBag(candidates, limits);
          expect(bag).toMatchObject({ reward: expectedReward, isOptimal: true });
          expectWithinLimits(bag.items, limits);
        }),
        // Shrinking a counterexample with values this large takes minutes.
        { seed: 1, numRuns: 300, endOnFailure: true },
      );
    });
  });

  describe('with a two-dimensional subset-sum input that exceeds the work bound', async () => {
    const value = fc.noBias(fc.integer({ min: 100_000, max: 1_000_000 }));
    const pairs = await fc.sample(fc.tuple(value, value), { seed: 1, numRuns: 100 });
    const candidates = createCandidates(
      pairs.map(([weightGrams, cost]) => [weightGrams, cost, weightGrams + cost]),
    );
    const limits = { capacityGrams: 20_000_000, cash: 20_000_000 };

    it('reports that the result is not proven optimal', () => {
      expect(fillBag(candidates, limits).isOptimal).toBe(false);
    });

    it('stays within the limits', () => {
      expectWithinLimits(fillBag(candidates, limits).items, limits);
    });

    it('comes within 2% of the upper bound', () => {
      expect(fillBag(candidates, limits).reward).toBeGreaterThan(0.98 * (limits.capacityGrams + limits.cash));
    });
  });
});
