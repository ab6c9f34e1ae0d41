import { Platform, Text, View } from 'react-native';

import { act, render, screen } from '@testing-library/react-native';

import { Overlay } from './Overlay';

jest.unmock('./Overlay');

const overlay = (title) => (
  <Overlay
    key={title}
    title={title}
    onClose={() => {}}
  >
    <Text>{title}</Text>
  </Overlay>
);

it('lets one overlay close before the next opens, on iOS', () => {
  jest.useFakeTimers();
  render(overlay('First'), { wrapper: View });
  expect(screen.getByText('First')).toBeTruthy();

  screen.rerender(overlay('Second'));
  expect(screen.queryByText('Second') === null).toBe(Platform.OS === 'ios');
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByText('Second')).toBeTruthy();
});
