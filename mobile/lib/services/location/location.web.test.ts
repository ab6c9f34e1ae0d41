import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { watchLocation } from './location.web';

const MINUTE = 60_000;
const ERROR_CODES = {
  PERMISSION_DENIED: 1,
  POSITION_UNAVAILABLE: 2,
  TIMEOUT: 3,
};

/** Watches in a browser whose permission never leaves this state. */
async function watchInBrowser(state = 'granted') {
  const watchPosition = vi.fn();
  vi.stubGlobal('navigator', {
    geolocation: { watchPosition, clearWatch() {} },
    permissions: { query: async () => ({ state, addEventListener() {} }) },
  });
  // The browser's own clock keeps time with the fake one.
  vi.stubGlobal(
    'File',
    class {
      lastModified = Date.now();
    }
  );
  const accesses = [];
  const latitudes = [];
  watchLocation({
    shouldAsk: true,
    onAccess: (access) => accesses.push(access),
    onReading: ({ lat }) => latitudes.push(lat),
  });
  await vi.advanceTimersByTimeAsync(0);
  return {
    accesses,
    latitudes,
    report: (latitude, ageMs = 0) =>
      watchPosition.mock.lastCall[0]({
        coords: { latitude, longitude: -95, accuracy: 5 },
        timestamp: Date.now() - ageMs,
      }),
    fail: (name) =>
      watchPosition.mock.lastCall[1]({
        ...ERROR_CODES,
        code: ERROR_CODES[name],
      }),
  };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers().unstubAllGlobals());

describe('a browser’s reading', () => {
  it('is refused at ten minutes old, however often it comes', async () => {
    const { report, latitudes } = await watchInBrowser();
    for (let count = 0; count < 5; count++) {
      report(29, 10 * MINUTE);
      vi.advanceTimersByTime(15_000);
    }
    report(30);
    expect(latitudes).toEqual([30]);
  });

  it('is taken again while standing still, until it is old', async () => {
    const { report, latitudes } = await watchInBrowser();
    for (const minutes of [0, 2, 4, 6, 8, 10]) {
      report(29, minutes * MINUTE);
      vi.advanceTimersByTime(2 * MINUTE);
    }
    expect(latitudes).toHaveLength(3);
  });

  it('is taken when stamped from 2001, unless it is old', async () => {
    const { report, latitudes } = await watchInBrowser();
    report(29, Date.UTC(2001, 0) + 10 * MINUTE);
    report(30, Date.UTC(2001, 0));
    expect(latitudes).toEqual([30]);
  });

  it.each([-60, 60])(
    'is taken from a live GPS when the clock is %i minutes off',
    async (minutes) => {
      const { report, latitudes } = await watchInBrowser();
      for (const latitude of [29.00001, 29.00002, 29.00003]) {
        report(latitude, minutes * MINUTE);
        vi.advanceTimersByTime(1000);
      }
      expect(latitudes).toEqual([29.00003]);
    }
  );
});

describe('a browser’s prompt', () => {
  it('is not a grant until a position comes', async () => {
    const { report, accesses } = await watchInBrowser('prompt');
    vi.advanceTimersByTime(MINUTE);
    expect(accesses).toEqual([]);
    report(29);
    expect(accesses).toEqual(['granted']);
  });

  it.each([
    ['PERMISSION_DENIED', 'denied'],
    ['POSITION_UNAVAILABLE', 'granted'],
    ['TIMEOUT', 'granted'],
  ])('that ends in %s was %s', async (error, access) => {
    const { fail, accesses } = await watchInBrowser('prompt');
    fail(error);
    expect(accesses).toEqual([access]);
  });
});
