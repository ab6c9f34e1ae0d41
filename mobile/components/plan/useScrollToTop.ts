import { useCallback, useRef } from 'react';

import type { FlatList } from 'react-native';

import { useFocusEffect } from '@react-navigation/native';

/** Scrolls a list to its head when `news` changes, or else once it is back in view. */
export function useScrollToTop<Item>(news: string) {
  const ref = useRef<FlatList<Item>>(null);
  const shown = useRef(news);
  useFocusEffect(
    useCallback(() => {
      if (shown.current === news) return;
      shown.current = news;
      ref.current?.scrollToOffset({ offset: 0, animated: false });
    }, [news])
  );
  return { ref };
}
