import { afterEach, expect, it, vi } from 'vitest';

import { formatWallClock, stampWithOffset, weekdayOf, zoneOf } from './time';

afterEach(() => vi.unstubAllEnvs());

it.each(['America/Chicago', 'Asia/Tokyo', 'UTC'])(
  'shows the clock of the door to a reader in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const saturdayNight = '2027-01-02T21:30:00.000-06:00';
    expect(formatWallClock(saturdayNight, 'EEE HH:mm')).toBe('Sat 21:30');
    expect(weekdayOf(saturdayNight)).toBe(6);
    expect(zoneOf(saturdayNight)).toBe('UTC-06:00');
    // Chicago skips this hour; Phoenix does not.
    expect(formatWallClock('2027-03-14T02:30:00-07:00', 'HH:mm')).toBe('02:30');
  }
);

it('stamps a moment with the offset of the device', () => {
  vi.stubEnv('TZ', 'America/Chicago');
  expect(stampWithOffset(Date.UTC(2027, 0, 3, 3, 30))).toBe(
    '2027-01-02T21:30:00.000-06:00'
  );
});
