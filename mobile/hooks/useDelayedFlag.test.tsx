import { act, renderHook } from '@testing-library/react-native';

import { useDelayedFlag } from './useDelayedFlag';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

it('is true only once the condition has held, and counts anew each time', () => {
  const { result, rerender } = renderHook((isOn) => useDelayedFlag(isOn, 300), {
    initialProps: true,
  });
  wait(299);
  expect(result.current).toBe(false);
  wait(1);
  expect(result.current).toBe(true);

  rerender(false);
  expect(result.current).toBe(false);
  rerender(true);
  wait(299);
  expect(result.current).toBe(false);
});
