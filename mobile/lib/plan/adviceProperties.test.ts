import fc from 'fast-check';
import { expect, it } from 'vitest';

import { READY_MADE_WINDOWS, checkDiligence, stampInZone } from '@psf/core';

import { aRule } from '@/testing/fixtures';

import { pickOf } from './suggestion';
import { jobAt, monday, workloadOf } from './testing/planningPhone';

// Every time and gap is a whole number of hours, so trying each hour misses none.
const HOUR_MS = 3_600_000;

const upTo = (max) => fc.option(fc.integer({ min: 1, max }), { freq: 2 });
const anyKind = fc.constantFrom('home', 'work');
const anyDay = fc.record({
  diligence: fc.record({
    visits: fc.integer({ min: 1, max: 4 }),
    ...{ days: upTo(3), atHome: upTo(2) },
    ...{ hoursApart: upTo(30), clockHoursApart: upTo(4) },
    windows: fc.subarray(Object.values(READY_MADE_WINDOWS)),
  }),
  earlier: fc.array(fc.tuple(fc.nat(70), anyKind), { maxLength: 4 }),
  hour: fc.nat(7 * 24),
  offsetHours: fc.integer({ min: -10, max: 10 }),
  addressKind: anyKind,
});

it('advises as core would judge the job with and without the visit', () => {
  const property = fc.property(anyDay, (day) => {
    const { diligence, earlier, hour, offsetHours, addressKind } = day;
    const zoneOffsets = [{ from: 0, minutes: offsetHours * 60, name: 'Here' }];
    const stampIn = (hours) =>
      stampInZone(monday('00:00') + (hour + hours) * HOUR_MS, zoneOffsets);
    const visits = earlier.map(([hoursAgo, addressKind], at) => ({
      ...{ ref: `${at}`, addressId: null, addressKind },
      attemptedAt: stampIn(-hoursAgo),
    }));
    const job = jobAt(1, { zoneOffsets, addressKind, visits });
    const rules = [aRule({ appliesTo: 'substitute', diligence })];
    const verdictAt = (stamp) =>
      pickOf(workloadOf([job], rules), job, Date.parse(stamp)).advice.verdict;

    const now = stampIn(0);
    const verdict = verdictAt(now);
    const before = checkDiligence(diligence, visits);
    const after = checkDiligence(diligence, [
      ...visits,
      { attemptedAt: now, addressKind },
    ]);
    const needs = ({ missingWindows, missingAtHome }) =>
      (missingWindows[0]?.length ?? 0) + missingAtHome;

    expect(verdict.kind === 'met').toBe(before.isMet);
    if (after.counted > before.counted) {
      expect(verdict).toMatchObject({
        kind: 'counts',
        raisesCount: true,
        after,
      });
    } else if (verdict.kind === 'counts') {
      expect(verdict.raisesCount).toBe(false);
      expect(needs(after)).toBeLessThan(needs(before));
    } else if (verdict.kind === 'wouldNotCount') {
      const firstThatCounts = Array.from({ length: 24 }, (_, at) => stampIn(at))
        .filter((stamp) => stamp.startsWith(now.slice(0, 10)))
        .find((stamp) => verdictAt(stamp).kind === 'counts');
      expect(verdict.countsFrom).toBe(firstThatCounts);
    }
  });
  fc.assert(property, { numRuns: 500, seed: 1 });
});
