import { useCallback, useLayoutEffect, useRef } from 'react';

import type {
  FlatList,
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';

interface Scrolling<Row> {
  rows: readonly Row[];
  rowHeight: number;
  headerHeight: number;
  onTopRow?: (index: number) => void;
}

/** Scrolls by rows, and keeps those in view still when others come or go above. */
export function useRowScrolling<Row extends { id: string }>({
  rows,
  rowHeight,
  headerHeight,
  onTopRow,
}: Scrolling<Row>) {
  const list = useRef<FlatList<Row>>(null);
  const view = useRef({ offset: 0, height: 0, rows });

  const scrollTo = useCallback((offset: number) => {
    // Even a scroll that goes nowhere makes a browser lay the rows out.
    if (offset === view.current.offset) return;
    view.current.offset = offset;
    list.current?.scrollToOffset({ offset, animated: false });
  }, []);

  useLayoutEffect(() => {
    const { offset, rows: before } = view.current;
    view.current.rows = rows;
    if (offset === 0 || before === rows) return;
    const top = Math.floor(offset / rowHeight);
    const indexes = new Map(rows.map(({ id }, index) => [id, index]));
    // The middle shift of the first few, since one of them may itself have moved.
    const shifts = before
      .slice(top, top + 9)
      .flatMap(({ id }, step) =>
        indexes.has(id) ? (indexes.get(id) ?? 0) - top - step : []
      )
      .sort((a, b) => a - b);
    const shift = shifts[Math.floor(shifts.length / 2)];
    if (shift) scrollTo(Math.max(0, offset + shift * rowHeight));
  }, [rows, rowHeight, scrollTo]);

  return {
    list,
    scrollToRow: (index: number) => scrollTo(index * rowHeight),
    topRow: () => Math.ceil(view.current.offset / rowHeight),
    rowsPerPage: () =>
      Math.max(1, Math.floor((view.current.height - headerHeight) / rowHeight)),
    reveal(index: number) {
      const { offset, height } = view.current;
      if (height === 0) return;
      const top = index * rowHeight;
      const least = top + rowHeight + headerHeight - height;
      if (offset > top) scrollTo(top);
      else if (offset < least) scrollTo(Math.min(top, least));
    },
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      view.current.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      view.current.offset = nativeEvent.contentOffset.y;
      onTopRow?.(Math.round(view.current.offset / rowHeight));
    },
  };
}
