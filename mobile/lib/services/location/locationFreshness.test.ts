import { describe, expect, it } from 'vitest';

import { createFreshnessCheck } from './locationFreshness';

/** Each reading is its stamp and its arrival, in seconds from the watch's start. */
function verdicts(...readings) {
  const isFresh = createFreshnessCheck(0);
  return readings.map(([stamp, arrival]) =>
    isFresh(stamp * 1000, arrival * 1000)
  );
}

describe('createFreshnessCheck', () => {
  it('drops the cached fix of the previous house, however often it comes', () => {
    expect(verdicts([-90, 0], [-90, 1], [-90, 5], [6, 6.2])).toEqual([
      false,
      false,
      false,
      true,
    ]);
  });

  it('drops a burst of cached readings', () => {
    expect(verdicts([-9, 0], [-8, 0], [-7, 0], [-6, 0])).not.toContain(true);
  });

  it.each([
    ['fast', -600],
    ['slow', 600],
  ])('still finds new ones when the clock is %s', (_, skew) => {
    const live = [1, 2, 3, 4].map((second) => [second + skew, second]);
    expect(verdicts([skew - 90, 0], ...live)).toEqual([
      false,
      false,
      false,
      true,
      true,
    ]);
  });
});
