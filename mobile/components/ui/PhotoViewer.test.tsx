import { render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import '@/translation';

import { PhotoViewer } from './PhotoViewer';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const swipe = (translationX, end = State.END) =>
  fireGestureHandler(getByGestureTestId('photoSwipe'), [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX },
    { state: end, translationX },
  ]);

it('moves on a whole swipe, and never past the last photo', () => {
  const onShow = jest.fn();
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <PhotoViewer
        index={2}
        count={3}
        source={null}
        onShow={onShow}
        onClose={jest.fn()}
      />
    </SafeAreaInsetsContext>
  );
  expect(screen.getByText('Photo 3 of 3')).toBeOnTheScreen();
  swipe(-120);
  swipe(20);
  swipe(120, State.CANCELLED);
  expect(onShow).not.toHaveBeenCalled();
  swipe(120);
  expect(onShow.mock.calls).toEqual([[1]]);
});
