import { expect, test } from 'vitest';

import { formatRating } from './formatRating';

test('a rating and its count are joined by no-break spaces', () => {
  expect(formatRating({ ratingAvg: 14 / 3, ratingCount: 1200 })).toBe('★\u00A04.7\u00A0(1,200)');
});

test('a member without ratings has no average', () => {
  expect(formatRating({ ratingAvg: 0, ratingCount: 0 })).toBe('No ratings yet');
});
