import { useLayoutEffect, useState } from 'react';

import type { GestureResponderEvent, PressableProps } from 'react-native';

import { DOUBLE_TAP_MS, type Spot, isNear } from './doubleTap';

/** `at` moves on when the control goes, and with each further stray tap. */
let lastPress: (Spot & { control: symbol; at: number }) | null = null;

function createGuard() {
  const control = Symbol();
  let shownAt = 0;
  let touch: (Spot & { isStray: boolean }) | null = null;

  return {
    mount() {
      shownAt = performance.now();
      return () => {
        if (lastPress?.control === control) lastPress.at = performance.now();
      };
    },

    // A touch is judged as it lands, however long the finger then stays down.
    onPressIn({ nativeEvent }: GestureResponderEvent) {
      const isStray =
        lastPress !== null &&
        lastPress.control !== control &&
        isNear(lastPress, nativeEvent) &&
        performance.now() - Math.max(lastPress.at, shownAt) < DOUBLE_TAP_MS;
      touch = { pageX: nativeEvent.pageX, pageY: nativeEvent.pageY, isStray };
    },

    accept(event?: GestureResponderEvent) {
      // A key or a screen reader presses at no spot.
      if (!touch || event?.nativeEvent.pageX === undefined) return true;
      const press = touch.isStray ? lastPress : { ...touch, control };
      lastPress = press && { ...press, at: performance.now() };
      return !touch.isStray;
    },
  };
}

/** Ignores a tap at the spot where another control was pressed a moment ago. */
export function useTapGuard(onPress: () => void): PressableProps {
  const [guard] = useState(createGuard);
  useLayoutEffect(() => guard.mount(), [guard]);
  return {
    onPressIn: guard.onPressIn,
    onPress: (event) => {
      if (guard.accept(event)) onPress();
    },
  };
}
