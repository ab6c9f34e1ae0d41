import { type RefObject, useEffect } from 'react';

import type { ScrollView } from 'react-native';

export type ScrollRef = RefObject<ScrollView | null>;

/** Brings Job Detail's banners into view whenever one has something new to say. */
export function useScrollToNews(news: string | null, scroll: ScrollRef) {
  useEffect(() => {
    if (news) scroll.current?.scrollTo({ y: 0 });
  }, [news, scroll]);
}
