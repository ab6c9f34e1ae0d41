import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import { indexAfterKey, toggled, withRange } from './rowKeys';
import type { CurrentRow, Selection, TableKey } from './types';

interface Cursor<Row> {
  rows: readonly Row[];
  selection?: Selection<Row>;
  current?: CurrentRow;
  onOpen?: (row: Row) => void;
  scrolling: {
    reveal: (index: number) => void;
    topRow: () => number;
    rowsPerPage: () => number;
  };
}

/** The row that the keyboard is on, and what keys and clicks do to the rows. */
export function useRowCursor<Row extends { id: string }>({
  rows,
  selection,
  current,
  onOpen,
  scrolling,
}: Cursor<Row>) {
  const [ownId, setOwnId] = useState<string>();
  const activeId = current ? current.id : ownId;
  const anchorId = useRef<string>(undefined);
  const isShiftClick = useRef(false);
  const indexOf = (id?: string) => rows.findIndex((row) => row.id === id);
  const activeIndex = indexOf(activeId);

  const revealActive = useEffectEvent(() => {
    if (activeIndex >= 0) scrolling.reveal(activeIndex);
  });
  useEffect(() => revealActive(), [current?.id]);

  function moveTo(index: number, isExtending: boolean) {
    const id = rows[index]?.id;
    if (id === undefined) return;
    (current?.onChange ?? setOwnId)(id);
    const anchor = indexOf(anchorId.current);
    if (!isExtending || anchor < 0) anchorId.current = id;
    if (!isExtending) return;
    const start = anchor < 0 ? index : anchor;
    const from = activeIndex < 0 ? start : activeIndex;
    selection?.onChange(
      withRange(selection.ids, rows, { anchor: start, from, to: index })
    );
  }

  function press(index: number, part: 'row' | 'checkbox', isShift: boolean) {
    const row = rows[index];
    if (!row) return;
    const isExtending = isShift && selection !== undefined;
    moveTo(index, isExtending);
    if (isExtending) return;
    if (part === 'row') onOpen?.(row);
    else selection?.onChange(toggled(selection.ids, row.id));
  }

  function click(index: number, part: 'row' | 'checkbox') {
    if (current && part === 'row') moveTo(index, false);
    else press(index, part, isShiftClick.current);
    isShiftClick.current = false;
  }

  const selectAll =
    selection?.onSelectAll ??
    (() => selection?.onChange(new Set(rows.map(({ id }) => id))));

  function onKey({ key, isShift, isCommand }: TableKey) {
    if (isCommand && key === 'a' && selection) {
      selectAll();
      return true;
    }
    if (key === 'Escape' && selection?.ids.size) {
      selection.onChange(new Set());
      return true;
    }
    if (rows.length === 0) return false;
    if (key === 'Enter' || key === ' ') {
      const isSpace = key === ' ';
      press(activeIndex, isSpace ? 'checkbox' : 'row', isSpace && isShift);
      return true;
    }
    const isFirstKey = activeIndex < 0 && key.startsWith('Arrow');
    const index = isFirstKey
      ? Math.min(scrolling.topRow(), rows.length - 1)
      : indexAfterKey(key, {
          index: activeIndex,
          count: rows.length,
          rowsPerPage: scrolling.rowsPerPage(),
        });
    if (index === undefined) return false;
    moveTo(index, isShift);
    scrolling.reveal(index);
    return true;
  }

  // One function for good, so that a change of selection redraws only its rows.
  const latestClick = useRef(click);
  useLayoutEffect(() => {
    latestClick.current = click;
  });
  const onPress = useCallback((index: number, part: 'row' | 'checkbox') => {
    latestClick.current(index, part);
  }, []);

  return {
    activeId: activeIndex < 0 ? undefined : activeId,
    begin() {
      if (activeIndex < 0) moveTo(scrolling.topRow(), false);
    },
    selectAll,
    onKey,
    onPress,
    onPointerDown(isShift: boolean) {
      isShiftClick.current = isShift;
    },
  };
}
