import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { CENTRAL } from '../testing/zones';
import { readInZone, stampInZone, toZone, zoneNameOf } from './zones';

beforeEach(() => vi.stubEnv('TZ', 'Asia/Tokyo'));
afterEach(() => vi.unstubAllEnvs());

it.each([
  ['2020-01-01T12:00:00Z', '2020-01-01T06:00:00.000-06:00', 'CST'],
  ['2027-03-14T07:59:59Z', '2027-03-14T01:59:59.000-06:00', 'CST'],
  ['2027-03-14T08:00:00Z', '2027-03-14T03:00:00.000-05:00', 'CDT'],
  ['2027-11-07T07:00:00Z', '2027-11-07T01:00:00.000-06:00', 'CST'],
])('shows %s as %s', (stamp, expected, name) => {
  expect(toZone(stamp, CENTRAL)).toBe(expected);
  expect(zoneNameOf(stamp, CENTRAL)).toBe(name);
});

it.each([
  ['2027-03-13T18:00', '2027-03-13T18:00:00.000-06:00'],
  ['2027-03-14T02:30', '2027-03-14T03:30:00.000-05:00'],
  ['2027-03-14T09:00', '2027-03-14T09:00:00.000-05:00'],
  ['2027-11-07T01:30', '2027-11-07T01:30:00.000-05:00'],
  ['2027-11-07T02:30', '2027-11-07T02:30:00.000-06:00'],
])('reads %s as %s', (typed, expected) => {
  expect(readInZone(typed, CENTRAL)).toBe(expected);
});

it('writes an offset east of UTC', () => {
  const guam = [{ from: 0, minutes: 600, name: 'ChST' }];
  expect(stampInZone(0, guam)).toBe('1970-01-01T10:00:00.000+10:00');
});

it("uses the device's zone for a job that has no offsets", () => {
  expect(readInZone('2027-01-09T10:00')).toBe('2027-01-09T10:00:00.000+09:00');
});
