import fc from 'fast-check';
import { expect, it } from 'vitest';

import { canSpaceAroundClock } from './clockSpacing';
import { READY_MADE_WINDOWS } from './diligenceRule';

const clock = (hour) => `${String(hour).padStart(2, '0')}:00`;
const between = (from, to) => ({ days: [1], from: clock(from), to: clock(to) });

it.each([
  [{ visits: 12, clockHoursApart: 2 }, true],
  [{ visits: 12, clockHoursApart: 2.01 }, false],
  [{ clockHoursApart: 12 }, true],
  [{ clockHoursApart: 8, windows: Object.values(READY_MADE_WINDOWS) }, true],
  [{ clockHoursApart: 1.5, windows: [between(9, 10), between(10, 11)] }, true],
  [{ clockHoursApart: 2, windows: [between(9, 10), between(10, 11)] }, false],
  [{ clockHoursApart: 3, windows: [between(0, 1), between(23, 24)] }, false],
])('knows whether %j can be met', (rule, canBeMet) => {
  expect(canSpaceAroundClock(rule)).toBe(canBeMet);
});

it('agrees with trying every hour for every visit', () => {
  const anySpan = fc
    .tuple(fc.nat(23), fc.integer({ min: 1, max: 8 }))
    .map(([from, length]) => [from, Math.min(24, from + length)]);
  function canPlace([span, ...rest], taken, gap) {
    if (!span) return true;
    for (let hour = span[0]; hour < span[1]; hour++) {
      const isClear = taken
        .map((other) => Math.abs(other - hour))
        .every((apart) => Math.min(apart, 24 - apart) >= gap);
      if (isClear && canPlace(rest, [...taken, hour], gap)) return true;
    }
    return false;
  }
  fc.assert(
    fc.property(
      fc.array(anySpan, { minLength: 1, maxLength: 4 }),
      fc.array(fc.constant([0, 24]), { maxLength: 2 }),
      fc.integer({ min: 1, max: 8 }),
      (spans, free, gap) => {
        const rule = {
          visits: spans.length + free.length,
          clockHoursApart: gap,
          windows: spans.map(([from, to]) => between(from, to)),
        };
        expect(canSpaceAroundClock(rule)).toBe(
          canPlace([...spans, ...free], [], gap)
        );
      }
    ),
    { seed: 41520, numRuns: 1000 }
  );
});
