import { afterEach, describe, expect, it, vi } from 'vitest';

import { toTimestamp } from './attemptTime';

// The Monday after daylight saving began.
const createdAt = '2027-03-15T09:30:41.000-05:00';
const draft = { createdAt, attemptedAt: createdAt };

afterEach(() => vi.unstubAllEnvs());

describe('toTimestamp', () => {
  it('gives back the first stamp, seconds and all, when the time is restored', () => {
    const edited = { ...draft, attemptedAt: '2027-03-15T08:00:00.000-05:00' };
    expect(toTimestamp('2027-03-15T09:30', edited)).toBe(createdAt);
  });

  it('follows daylight saving on a phone that has stayed put', () => {
    vi.stubEnv('TZ', 'America/Chicago');
    expect(toTimestamp('2027-03-13T18:00', draft)).toBe(
      '2027-03-13T18:00:00.000-06:00'
    );
  });

  it('keeps the zone of the visit on a phone that has moved', () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    expect(toTimestamp('2027-03-15T09:10', draft)).toBe(
      '2027-03-15T09:10:00.000-05:00'
    );
  });

  it.each(['', '0002-03-15T09:30', '2027-02-30T09:30', '20277-03-15T09:30'])(
    'finds no time in %j',
    (localTime) => expect(toTimestamp(localTime, draft)).toBeNull()
  );
});
