import fc from 'fast-check';
import { expect, it } from 'vitest';

import { pathLength, shortestLength } from '../testing/stops';
import { orderStops } from './orderStops';

const north = (km: number) => ({ lat: 29 + km / 111.2, lon: -95 });

const anyPoint = fc
  .tuple(fc.nat(40_000), fc.nat(40_000))
  .map(([y, x]) => ({ lat: 29.5 + y / 100_000, lon: -95.6 + x / 100_000 }));

it('is on average within 1% of the shortest path on days of 13 stops', () => {
  const anyDay = fc.array(anyPoint, { minLength: 14, maxLength: 14 });
  const days = fc.sample(anyDay, { numRuns: 60, seed: 1, unbiased: true });
  const ratios = days.map(([start, ...stops]) => {
    const ordered = orderStops(start, stops).map((at) => stops[at]);
    return pathLength(start, ordered) / shortestLength(start, stops);
  });
  expect(Math.min(...ratios)).toBeCloseTo(1, 9);
  expect(ratios.reduce((a, b) => a + b) / days.length).toBeLessThan(1.01);
});

it('passes the nearest stop when that makes the day shorter, and does not come back', () => {
  const stops = [1, -2, 9, 4].map(north);
  expect(orderStops(north(0), stops)).toEqual([1, 0, 3, 2]);
});

it('names each stop once, also when several share a pin', () => {
  const point = fc.oneof(anyPoint, fc.constant(north(0)));
  fc.assert(
    fc.property(point, fc.array(point), (start, stops) => {
      const order = orderStops(start, stops);
      expect(order.toSorted((a, b) => a - b)).toEqual([...stops.keys()]);
    })
  );
});
