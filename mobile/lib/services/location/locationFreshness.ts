const CLOCK_TOLERANCE_MS = 1500;
const PROOF_MS = 2000;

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
