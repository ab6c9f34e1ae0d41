import '@/translation';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { RootNavigator } from '@/app/RootNavigator';
import { gps } from '@/app/attempts/testing/fakeLocation';
import { RuntimeProvider } from '@/contexts/RuntimeContext';
import { aJob } from '@/testing/fixtures';
import { settle, signedInPhone } from '@/testing/testPhone';

jest.mock('expo-location', () =>
  jest.requireActual('@/app/attempts/testing/fakeLocation')
);

// Real ones would outlive the tests, as the query cache's clean-up does.
jest.useFakeTimers({
  advanceTimers: true,
  doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  now: new Date(2027, 0, 4, 12),
});
afterAll(() => jest.useRealTimers());

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(settle);
}

it('reads the location only for the order, and never keeps a server waiting for GPS', async () => {
  const jobs = [1, 2].map((house) => aJob({ addressLine: `${house} Elm St` }));
  const { runtime, userStore } = await signedInPhone({ jobs });
  gps.permission = { granted: true };
  render(
    <RuntimeProvider runtime={runtime}>
      <RootNavigator />
    </RuntimeProvider>
  );
  await press('Plan my day');
  expect(gps.watchers.size).toBe(0);
  await press('Plan 2 stops');
  expect(gps.watchers.size).toBe(1);
  await press('Plan without location');
  expect(gps.watchers.size).toBe(0);
  expect(screen.getByText('Planned without your location')).toBeTruthy();

  await press('Change the plan');
  await press('End plan');
  await screen.findByText('End this plan?');
  await press('End plan');
  expect(userStore.plan.stored.get()).toBeNull();
});
