import { watchLocation } from './location';
import type { OneReading } from './types';

/** It runs from the answer to any prompt. */
export const READING_WAIT_MS = 10_000;

/**
 * Reports the first reading, however rough, or why there is none, and stops the
 * GPS. Returns the function that stops it sooner, after which it reports nothing.
 */
export function readLocationOnce(report: (reading: OneReading) => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stop() {
    clearTimeout(timer);
    stopWatching();
  }

  function finish(reading: OneReading) {
    stop();
    report(reading);
  }

  const stopWatching = watchLocation({
    shouldAsk: true,
    onAccess(access) {
      if (access === 'denied' || access === 'off') {
        finish({ position: null, problem: access });
        return;
      }
      timer ??= setTimeout(
        () => finish({ position: null, problem: 'noFix' }),
        READING_WAIT_MS
      );
    },
    onReading: ({ lat, lon }) => finish({ position: { lat, lon } }),
  });
  return stop;
}
