import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { FlatList, ViewToken } from 'react-native';

import type { Job } from '@psf/core';

import type { OfficeList } from '@/lib/hooks/desk/useOfficeList';

/** Cards differ in height, so all before one must be drawn to get back to it. */
const DEEPEST_CARD = 100;
const DRAWING_MS = 50;

/** Props for a list of cards, which report its place and go back to it. */
export function useCardPlace(list: OfficeList) {
  const ref = useRef<FlatList<Job>>(null);
  const [topRow, setTopRow] = useState(0);
  const report = useEffectEvent((row: number) => list.onTopRow(row));
  useEffect(() => report(topRow), [topRow]);

  function scrollTo(index: number) {
    const count = ref.current?.props.data?.length ?? 0;
    if (index < count) ref.current?.scrollToIndex({ index, animated: false });
  }
  useEffect(() => {
    const row = list.takeStartRow();
    if (row) scrollTo(Math.min(row, DEEPEST_CARD));
  });

  // A list refuses to have this function replaced.
  const [onViewableItemsChanged] = useState(
    () =>
      ({ viewableItems: [first] }: { viewableItems: ViewToken[] }) =>
        first && setTopRow(first.index ?? 0)
  );
  return {
    ref,
    onViewableItemsChanged,
    onScrollToIndexFailed(failed: {
      index: number;
      averageItemLength: number;
    }) {
      const offset = failed.index * failed.averageItemLength;
      ref.current?.scrollToOffset({ offset, animated: false });
      setTimeout(() => scrollTo(failed.index), DRAWING_MS);
    },
  };
}
