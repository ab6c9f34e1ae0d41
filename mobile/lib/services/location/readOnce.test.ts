import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { watchLocation } from './location';
import { READING_WAIT_MS, readLocationOnce } from './readOnce';

vi.mock('./location', () => ({ watchLocation: vi.fn() }));

let watcher, stopWatching, report, stop;

beforeEach(() => {
  vi.useFakeTimers();
  [stopWatching, report] = [vi.fn(), vi.fn()];
  vi.mocked(watchLocation).mockImplementation((given) => {
    watcher = given;
    return stopWatching;
  });
  stop = readLocationOnce(report);
});
afterEach(() => vi.useRealTimers());

function expectOnly(reading) {
  vi.runAllTimers();
  expect(report.mock.calls).toEqual([[reading]]);
  expect(stopWatching).toHaveBeenCalled();
}

it('takes the first reading, however rough, and stops the GPS', () => {
  watcher.onAccess('approximate');
  watcher.onReading({ lat: 29, lon: -95, accuracyM: 3000, isMocked: false });
  expectOnly({ position: { lat: 29, lon: -95 } });
});

it.each(['denied', 'off'])('reports at once that location is %s', (problem) => {
  watcher.onAccess(problem);
  expectOnly({ position: null, problem });
});

it('waits for the prompt’s answer, and then only so long', () => {
  vi.advanceTimersByTime(2 * READING_WAIT_MS);
  watcher.onAccess('granted');
  vi.advanceTimersByTime(READING_WAIT_MS - 1);
  expect(report).not.toHaveBeenCalled();
  expectOnly({ position: null, problem: 'noFix' });
});

it('reports nothing once it is stopped', () => {
  watcher.onAccess('granted');
  stop();
  vi.runAllTimers();
  expect(report).not.toHaveBeenCalled();
});
