import { createRef } from 'react';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_MS } from '@/components/ui/doubleTap';
import { anAttempt } from '@/lib/amendments/testing/attempts';
import { useReview } from '@/lib/hooks/office/useReview';
import { aJob } from '@/testing/fixtures';

import '@/translation';

import { ReviewPane } from './ReviewPane';

jest.mock('@/lib/hooks/office/useReview', () => ({ useReview: jest.fn() }));
jest.mock('./AttemptEvidence', () => ({ AttemptEvidence: () => null }));
jest.mock('@react-navigation/native', () => ({ useNavigation: jest.fn() }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('takes neither a click nor the key for an attempt that has just appeared', () => {
  const row = anAttempt(aJob(), { flags: ['tooFar'] });
  const send = jest.fn();
  useReview.mockReturnValue({
    seen: row,
    isOpen: true,
    key: 'first',
    failure: null,
    send,
  });
  const pane = createRef();
  render(
    <ReviewPane
      ref={pane}
      row={row}
      hasLeftList={false}
      onReviewed={jest.fn()}
    />
  );
  function pressBoth() {
    fireEvent.press(screen.getByRole('button', { name: 'Mark reviewed' }));
    pane.current.reviewByKey();
  }

  pressBoth();
  expect(send).not.toHaveBeenCalled();
  act(() => jest.advanceTimersByTime(DOUBLE_TAP_MS));
  pressBoth();
  expect(send).toHaveBeenCalledTimes(2);
});
