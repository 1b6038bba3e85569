import { LIMITS } from '../limits';
import { getMinorUnitDigits } from '../money/currency';

const REWARD_PERCENTAGES = [10, 15, 25];

/** Returns distinct rewards for goods worth `goodsValue`, in minor units, each rounded up to a whole major unit. */
export function suggestRewards(goodsValue: number, currency: string): number[] {
  const minorUnitsPerMajor = 10 ** getMinorUnitDigits(currency);
  const majorAmounts = REWARD_PERCENTAGES.map((percentage) =>
    Math.ceil((goodsValue * percentage) / (100 * minorUnitsPerMajor)),
  );
  return [...new Set(majorAmounts)]
    .filter((amount) => amount > 0 && amount <= LIMITS.amount)
    .map((amount) => amount * minorUnitsPerMajor);
}
