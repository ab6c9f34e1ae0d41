import { type Ref, useEffect, useImperativeHandle, useRef } from 'react';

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
  const shownAt = useRef(0);
  useEffect(() => {
    shownAt.current = performance.now();
  }, [review.key]);
  useImperativeHandle(ref, () => ({
    // As with a click, a second press is not meant for what has just appeared.
    reviewByKey() {
      if (performance.now() - shownAt.current > DOUBLE_TAP_MS) review.send();
    },
  }));
  return (
    <>
      <View className="border-b border-line p-3">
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
