import '@/translation';

import { Platform } from 'react-native';

import { openURL } from 'expo-linking';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { PinMap } from '@/components/jobs/PinMap';
import { RuntimeProvider } from '@/contexts/RuntimeContext';
import { buildSettings } from '@/lib/services/config/buildSettings';
import { aJob } from '@/testing/fixtures';
import { settle, signedInPhone } from '@/testing/testPhone';

import { RootNavigator } from './RootNavigator';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('@/lib/services/config/buildSettings', () => ({ buildSettings: {} }));

const press = async (name) => {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(settle);
};

// Real ones would outlive the tests, as the query cache's clean-up does.
jest.useFakeTimers({
  advanceTimers: true,
  doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
});
afterAll(() => jest.useRealTimers());

async function show(job, view = <RootNavigator />) {
  const phone = await signedInPhone({ jobs: [job] });
  render(<RuntimeProvider runtime={phone.runtime}>{view}</RuntimeProvider>);
  return phone;
}

it('hands the address to the map app as text', async () => {
  await show(aJob({ pinSource: 'zip', addressLine: '9 Elm & Oak (rear) #2' }));
  await press(/Maria Alvarez/);
  await press('Directions');
  const place =
    '9%20Elm%20%26%20Oak%20%28rear%29%20%232%2C%20Houston%2C%20TX%2077002';
  expect(openURL).toHaveBeenLastCalledWith(
    Platform.OS === 'ios' ? `maps://?daddr=${place}` : `geo:0,0?q=${place}`
  );
});

it('skips the sync into the cached jobs', async () => {
  const phone = await show(aJob());
  await press('Settings');
  await press('Lock');
  await act(async () => {
    await phone.setOffline();
    await phone.signIn();
  });
  expect(
    screen.getByText('Server unavailable. Skip sync and work offline?')
  ).toBeTruthy();
  await press('Skip');
  expect(await screen.findByText('Not synced')).toBeTruthy();
  expect(screen.getByText('Maria Alvarez')).toBeTruthy();
});

it('draws the map only with a key and a network', async () => {
  const job = aJob();
  buildSettings.hasMapsKey = true;
  const phone = await show(job, <PinMap pin={job} />);
  expect(screen.getByLabelText('Map pin')).toBeTruthy();
  await act(() => phone.setOffline());
  expect(screen.queryByLabelText('Map pin')).toBeNull();

  buildSettings.hasMapsKey = false;
  await show(job, <PinMap pin={job} />);
  expect(screen.queryByLabelText('Map pin')).toBeNull();
});
