import { fireEvent, render, screen } from '@testing-library/react-native';

import { crashLog } from '@/lib/services/crashLog/crashLog';

import '@/translation';

import App from './App';
import { RootNavigator } from './RootNavigator';

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(),
  hide: jest.fn(),
}));
jest.mock('./RootNavigator', () => ({ RootNavigator: jest.fn() }));

it('reports a screen that throws, and recovers on Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const report = jest.spyOn(crashLog, 'reportError');
  const fault = new Error('A broken screen');
  RootNavigator.mockImplementation(() => {
    throw fault;
  });
  render(<App />);
  await screen.findByText('Something went wrong');
  expect(report).toHaveBeenCalledWith(fault);

  RootNavigator.mockImplementation(() => null);
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
