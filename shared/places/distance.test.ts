import { describe, expect, it } from 'vitest';

import { computeDistanceKm } from './distance';

describe('computeDistanceKm', () => {
  it('measures London to Paris as 344 km', () => {
    const london = { latitude: 51.5074, longitude: -0.1278 };
    const paris = { latitude: 48.8566, longitude: 2.3522 };
    expect(computeDistanceKm(london, paris)).toBeCloseTo(344, 0);
  });

  it('measures across the antimeridian', () => {
    expect(
      computeDistanceKm({ latitude: 0, longitude: 179.5 }, { latitude: 0, longitude: -179.5 }),
    ).toBeCloseTo(111, 0);
  });
});
