import type { Reading } from './types';

const CLOCK_TOLERANCE_MS = 1500;
const PROOF_MS = 2000;

const BROWSER_MAX_AGE_MS = 5 * 60_000;
const APPLE_EPOCH = Date.UTC(2001, 0);

/**
 * Tells a new reading from a cached one, which can be an accurate fix of the
 * previous house. A new one is stamped after the watch began. Where the phone's
 * clock is wrong and readings carry satellite time, that never holds, so stamps
 * that keep pace with their arrival count as new too.
 */
export function createFreshnessCheck(startedAt: number) {
  let reference: { stampedAt: number; lag: number } | null = null;

  return (stampedAt: number, arrivedAt: number): boolean => {
    const lag = arrivedAt - stampedAt;
    if (stampedAt >= startedAt && lag >= -CLOCK_TOLERANCE_MS) return true;

    if (reference && Math.abs(lag - reference.lag) <= CLOCK_TOLERANCE_MS) {
      return stampedAt - reference.stampedAt >= PROOF_MS;
    }
    reference = { stampedAt, lag };
    return false;
  };
}

/** The present, on each clock that a browser may stamp a reading by. */
const browserClocks = () => [
  Date.now(),
  // Its own, which an extension or a tool that shifts `Date` leaves alone.
  new File([], '').lastModified,
  // Safari on a Mac counts from 2001.
  Date.now() - APPLE_EPOCH,
];

/**
 * The same for a browser. One that is standing still repeats its last reading
 * with the same stamp, so a reading may be from before the watch began.
 */
export function createBrowserFreshnessCheck() {
  const keepsPace = createFreshnessCheck(Infinity);
  let previous: string | undefined;

  return (reading: Reading, stampedAt: number): boolean => {
    // A browser can put a new stamp on a cached position, which proves nothing.
    const isRepeat = JSON.stringify(reading) === previous;
    previous = JSON.stringify(reading);
    const isRecent = (now: number) =>
      Math.abs(now - stampedAt) < BROWSER_MAX_AGE_MS;
    return (
      browserClocks().some(isRecent) ||
      (!isRepeat && keepsPace(stampedAt, Date.now()))
    );
  };
}
