import { type Ref, useEffect, useImperativeHandle, useState } from 'react';

import { ScrollView, View } from 'react-native';

import type { IncomingAttempt } from '@psf/core';

import { DOUBLE_TAP_MS } from '@/components/ui/doubleTap';
import { useReview } from '@/lib/hooks/office/useReview';

import { AttemptEvidence } from './AttemptEvidence';
import { ReviewActions } from './ReviewActions';

export interface ReviewPaneHandle {
  reviewByKey: () => void;
}

interface ReviewPaneProps {
  ref: Ref<ReviewPaneHandle>;
  row: IncomingAttempt;
  hasLeftList: boolean;
  onReviewed: () => void;
}

/** One attempt beside the list. Give each attempt a pane of its own, by `key`. */
export function ReviewPane({
  ref,
  row,
  hasLeftList,
  onReviewed,
}: ReviewPaneProps) {
  const review = useReview(row, hasLeftList, onReviewed);
  // A second press of key or button is not meant for what has just appeared.
  const [settledKey, setSettledKey] = useState<string>();
  const isSettled = settledKey === review.key;
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(review.key), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [review.key]);
  useImperativeHandle(ref, () => ({
    reviewByKey() {
      if (isSettled) review.send();
    },
  }));
  return (
    <>
      <View
        className="border-b border-line p-3"
        style={!isSettled && { pointerEvents: 'none' }}
      >
        <ReviewActions
          row={row}
          review={review}
        />
      </View>
      <ScrollView
        tabIndex={0}
        className="web:-outline-offset-2"
        contentContainerClassName="p-4"
      >
        <AttemptEvidence
          row={row}
          review={review}
        />
      </ScrollView>
    </>
  );
}
