/* global jest */
import { AppState, Text } from 'react-native';

import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { notifyManager } from '@tanstack/react-query';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { RuntimeProvider } from '@/contexts/RuntimeContext';
import { JOB, north } from '@/lib/attempts/testing/openForm';
import { aRule } from '@/testing/fixtures';
import { settle, signedInPhone } from '@/testing/testPhone';

import '@/translation';

import NewAttemptScreen from '../NewAttemptScreen';
import { camera } from './fakeCamera';
import { gps } from './fakeLocation';

export { JOB, gps, camera };

jest.mock('expo-location', () => jest.requireActual('./fakeLocation'));
jest.mock('expo-camera', () => jest.requireActual('./fakeCamera'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./fakeCamera'));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

// Its usual timer would fire after a step's `act` has ended.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const JobScreen = () => <Text>The job</Text>;
const appStateListeners = new Set<(state: string) => void>();

const settled = (action) =>
  act(async () => {
    action();
    await settle();
  });

export function resetDevice() {
  Object.assign(gps, {
    isOn: true,
    permission: { granted: false, canAskAgain: true },
    answer: { granted: true },
  });
  Object.assign(camera, { status: 'granted', isFailing: false, written: [] });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

export const returnFromSettings = () =>
  settled(() => [...appStateListeners].forEach((listen) => listen('active')));

export const standAt = (metres, { accuracy = 8, agoMs = 0, mocked } = {}) =>
  settled(() => {
    const coords = { latitude: north(metres), longitude: JOB.lon, accuracy };
    const location = { coords, mocked, timestamp: Date.now() - agoMs };
    gps.watchers.forEach((watcher) => watcher(location));
  });

export const control = (name, role = 'button') =>
  screen.getByRole(role, { name });

export async function press(name, role) {
  fireEvent.press(control(name, role));
  await act(settle);
}

export const choose = (name) => press(name, 'radio');

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(settle);
}

export const isFormOpen = () =>
  navigation.getCurrentRoute().name === 'NewAttempt';

export async function openAgain(params = {}) {
  await settled(() =>
    navigation.navigate('NewAttempt', { jobId: JOB.id, ...params })
  );
  await act(settle);
}

/** Opens New Attempt on an offline phone, under these rules. */
export const openScreen = (...rules) => openScreenAmong([], ...rules);

/** The same for a server who has these other jobs. */
export async function openScreenAmong(others, ...rules) {
  const jobs = [JOB, ...others];
  const phone = await signedInPhone({ jobs, rules: rules.map(aRule) });
  await phone.setOffline();
  render(
    <RuntimeProvider runtime={phone.runtime}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="JobDetail"
            component={JobScreen}
          />
          <Stack.Screen
            name="NewAttempt"
            component={NewAttemptScreen}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </RuntimeProvider>
  );
  await openAgain();
  const saved = () => phone.outbox.snapshot().attempts[0]?.content.body;
  return { phone, saved };
}
