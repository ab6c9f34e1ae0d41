import { AccessibilityInfo, View } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastAnimationConfig,
  type ToastConfig,
} from 'react-native-toast-message';

import { Icon } from './Icon';
import { Text } from './Text';

/** For confirmations only: a failure stays on the screen where it happened. */
export function showConfirmation(message: string) {
  // Wait a frame, so that the screen behind the toast is drawn first.
  requestAnimationFrame(() =>
    setTimeout(() => Toast.show({ type: 'success', text1: message }))
  );
  AccessibilityInfo.announceForAccessibility(message);
}

/** Called on any touch or click, so that a toast never hides the next task. */
export const dismissConfirmation = () => Toast.hide();

const CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      // Leaves the back button uncovered.
      <View className="pointer-events-none w-full max-w-column pl-22 pr-6">
        <View
          role="status"
          className="min-h-14 flex-row items-center gap-3 rounded-md bg-served px-4 py-2"
        >
          <Icon
            name="tick"
            color="onSolid"
          />
          <Text
            variant="value"
            tone="onSolid"
            className="flex-1"
          >
            {text1}
          </Text>
        </View>
      </View>
    ),
};

// It runs on the JavaScript thread, where each frame can delay a tap.
const ANIMATION: ToastAnimationConfig = {
  enter: { type: 'timing', duration: 150 },
  exit: { type: 'timing', duration: 0 },
};

export function ToastHost() {
  return (
    <Toast
      config={CONFIG}
      animationConfig={ANIMATION}
      swipeable={false}
      visibilityTime={3000}
      topOffset={useSafeAreaInsets().top + 10}
    />
  );
}
