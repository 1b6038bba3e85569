import { expect, test } from 'vitest';

import { suggestRewards } from './suggestRewards';

test.each([
  ['rounds up to whole units', 9999, 'EUR', [1000, 1500, 2500]],
  ['follows the currency’s minor unit', 1500, 'JPY', [150, 225, 375]],
  ['drops repeated amounts', 300, 'EUR', [100]],
  ['drops amounts above the cap', 8_000_000, 'EUR', [800_000]],
  ['suggests nothing without a price', 0, 'EUR', []],
])('%s', (_, goodsValue, currency, expectedRewards) => {
  expect(suggestRewards(goodsValue, currency)).toEqual(expectedRewards);
});
