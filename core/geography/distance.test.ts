import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { distanceBetween } from './distance';

const HALF_CIRCLE_M = Math.PI * 6_371_000;
const at = (lat, lon) => ({ lat, lon });
const point = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

describe('distanceBetween', () => {
  // Each is a known fraction of a great circle.
  it.each([
    ['the same point', at(29.76, -95.37), at(29.76, -95.37), 0],
    ['a degree of latitude', at(29, -95), at(30, -95), 1 / 180],
    ['across the date line', at(0, 179.5), at(0, -179.5), 1 / 180],
    ['over the pole', at(60, 0), at(60, 180), 1 / 3],
    ['a diagonal', at(0, 0), at(45, 45), 1 / 3],
    ['antipodes', at(29.76, -95.37), at(-29.76, 84.63), 1],
  ])('measures %s', (_, from, to, fraction) => {
    expect(distanceBetween(from, to)).toBeCloseTo(fraction * HALF_CIRCLE_M, 0);
  });

  it('is the same both ways, and never past the far side of the Earth', () => {
    fc.assert(
      fc.property(point, point, (a, b) => {
        expect(distanceBetween(a, b)).toBeCloseTo(distanceBetween(b, a), 0);
        expect(distanceBetween(a, b)).toBeLessThanOrEqual(HALF_CIRCLE_M);
      }),
      { seed: 6371, numRuns: 500 }
    );
  });
});
