/* global jest, beforeEach, expect */
import { Platform } from 'react-native';

import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { RuntimeProvider } from '@/contexts/RuntimeContext';
import { CLIENT, PASSWORD, SERVER } from '@/testing/fixtures';
import { startPhone } from '@/testing/testPhone';

import '@/translation';

import { officeScreens } from '../screens';
import { startRealBackend } from './realBackend';

// Under Jest, the phone's build of axios has no network to send on.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

const Stack = createNativeStackNavigator();
const Blank = () => null;
/** Each test gets a backend of its own, with one client and one server. */
export let backend, office, client, server, phone;
let navigation;

beforeEach(async () => {
  backend = await startRealBackend();
  office = backend.office;
  client = await office.addClient({ name: CLIENT.name });
  const { name, email, role } = SERVER;
  server = await office.addUser({ name, email, role, password: PASSWORD });
});

export async function open(name, params) {
  const { transport, coordinator } = backend;
  const send = (request) =>
    phone.device.connectivity.isOffline()
      ? Promise.reject(new Error('Offline'))
      : transport.send(request);
  phone = await startPhone({ transport: { ...transport, send } });
  await phone.signIn(coordinator, coordinator.password);
  // The cache's timers would keep Jest from ending.
  const { queryClient } = phone.userStore;
  queryClient.setQueryDefaults(['office'], { gcTime: Infinity });
  navigation = createNavigationContainerRef();
  render(
    <RuntimeProvider runtime={phone.runtime}>
      <NavigationContainer
        ref={navigation}
        initialState={{
          routes: [
            ...(name === 'JobList' ? [] : [{ name: 'JobList' }]),
            { name, params },
          ],
        }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries({
            ...officeScreens,
            ...(name !== 'JobList' && { JobList: Blank }),
          }).map(([route, component]) => (
            <Stack.Screen
              key={route}
              name={route}
              component={component}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </RuntimeProvider>
  );
}

export const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};
export const type = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};
export const choose = async (label, option, search) => {
  await press(new RegExp(`^${label}: `));
  if (search) await type('Search', search);
  await press(option, 'radio');
};
export const backAtTheList = () =>
  waitFor(() => expect(navigation.getCurrentRoute().name).toBe('JobList'));

export async function pickDueDate(date) {
  await press('Due date: Choose');
  if (Platform.OS === 'android') {
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    await act(async () => onValueChange({}, date));
  } else {
    const wheel = screen.UNSAFE_getByProps({ display: 'spinner' });
    fireEvent(wheel, 'valueChange', {}, date);
    await press('Done');
  }
}
