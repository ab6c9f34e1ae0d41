import { View } from 'react-native';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Pressable } from './Pressable';

let pressed;

const controls = (...names) => (
  <View>
    {names.map((name) => (
      <Pressable
        key={name}
        aria-label={name}
        onPress={() => pressed.push(name)}
      />
    ))}
  </View>
);

const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

/** Goes through React Native's own responder, as a finger does. */
function tap(name, { pageX = 200, heldMs = 40 } = {}) {
  const event = {
    persist() {},
    currentTarget: { measure() {} },
    nativeEvent: { pageX, pageY: 600 },
  };
  fireEvent(screen.getByLabelText(name), 'responderGrant', event);
  wait(heldMs);
  fireEvent(screen.getByLabelText(name), 'responderRelease', event);
}

beforeAll(() => jest.useFakeTimers());

beforeEach(() => {
  pressed = [];
  render(controls('Shutter', 'Save'));
  wait(1000);
  tap('Shutter');
});

it.each([50, 150, 300])('ignores a second tap after %i ms', (gapMs) => {
  wait(gapMs);
  tap('Save', { pageX: 208, heldMs: 200 });
  expect(pressed).toEqual(['Shutter']);
});

it('counts from when the control went, and until the tapping stops', () => {
  wait(3000);
  screen.rerender(controls('Save'));
  for (let count = 0; count < 4; count++) {
    wait(200);
    tap('Save');
  }
  expect(pressed).toEqual(['Shutter']);

  wait(400);
  tap('Save');
  expect(pressed).toEqual(['Shutter', 'Save']);
});

it('counts from when a dialog came over the control', () => {
  wait(3000);
  screen.rerender(controls('Shutter', 'Confirm'));
  tap('Confirm');
  expect(pressed).toEqual(['Shutter']);
});

it('takes a tap on the same control, or elsewhere, at once', () => {
  tap('Shutter');
  tap('Save', { pageX: 230 });
  expect(pressed).toEqual(['Shutter', 'Shutter', 'Save']);
});

it('takes a key or a screen reader at once, even after a stray tap', () => {
  tap('Save');
  fireEvent(screen.getByLabelText('Save'), 'click', { nativeEvent: {} });
  expect(pressed).toEqual(['Shutter', 'Save']);
});
