import { type ReactNode, type Ref, useId, useImperativeHandle } from 'react';

import { FlatList, View } from 'react-native';

import { clsx } from 'clsx';

import { textScale } from '@/hooks/textScale';

import { TableHeader } from './TableHeader';
import { TableRow } from './TableRow';
import { pointerProps } from './pointerProps';
import type { Column, CurrentRow, Selection, Sort, TableHandle } from './types';
import { useRowCursor } from './useRowCursor';
import { useRowScrolling } from './useRowScrolling';

export type { Column, Selection, Sort, TableHandle };

const STICKY_HEADER = [0];
const idOf = ({ id }: { id: string }) => id;
const placeOf = (_: unknown, index: number) => String(index);
const grown = (height: number) => Math.round(height * textScale());

interface TableProps<Row> {
  ref?: Ref<TableHandle>;
  label: string;
  /** Keep the same array between renders, or every row is drawn again. */
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  /** How many there are, loaded or not; -1 if that is unknown. */
  total?: number;
  /** For rows that hold more than a line, at the usual size of text. */
  rowHeight?: number;
  sort?: Sort;
  onSort?: (sort: Sort) => void;
  selection?: Selection<Row>;
  current?: CurrentRow;
  /** With `current`, only Enter opens a row. */
  onOpen?: (row: Row) => void;
  /** Makes each row a link that a browser can open in another tab. */
  hrefOf?: (row: Row) => string | undefined;
  isFaded?: (row: Row) => boolean;
  isBusy?: boolean;
  /** Draws a new list into the rows of the old, which is faster. No cell may hold state. */
  reusesRows?: boolean;
  /** Stands under the header when there is no row. */
  empty?: ReactNode;
  onEndReached?: () => void;
  onTopRow?: (index: number) => void;
  /** Hears each move of the pointer over the rows, and its leaving them. */
  onHover?: (isOver: boolean) => void;
}

/** Fills its parent and scrolls by itself, so its `Screen` needs `isList`. */
export function Table<Row extends { id: string }>({
  ref,
  label,
  columns,
  rows,
  total = rows.length,
  selection,
  current,
  onOpen,
  ...props
}: TableProps<Row>) {
  const tableId = useId();
  const headerHeight = grown(pointerProps.rowHeight);
  const rowHeight = grown(props.rowHeight ?? pointerProps.rowHeight);
  const { list, onLayout, onScroll, ...scrolling } = useRowScrolling({
    rows,
    rowHeight,
    headerHeight,
    onTopRow: props.onTopRow,
  });
  const cursor = useRowCursor({ rows, selection, current, onOpen, scrolling });
  useImperativeHandle(ref, () => ({
    scrollToRow: scrolling.scrollToRow,
    focus() {
      pointerProps.focus(list.current?.getScrollableNode());
      cursor.begin();
    },
  }));

  const selectedCount = selection?.ids.size ?? 0;
  const isEmpty = rows.length === 0;
  return (
    <View className="flex-1">
      <FlatList
        ref={list}
        role="grid"
        aria-label={label}
        aria-busy={props.isBusy}
        {...pointerProps.grid({
          activeRowId: cursor.activeId && tableId + cursor.activeId,
          rowCount: total < 0 ? -1 : total + 1,
          isMultiselectable: selection !== undefined,
          onKey: cursor.onKey,
          onPointerDown: cursor.onPointerDown,
          onHover: props.onHover,
        })}
        className={clsx(
          'web:-outline-offset-2 web:[overflow-anchor:none]',
          cursor.activeId !== undefined && 'web:!outline-none'
        )}
        style={isEmpty && { flexGrow: 0 }}
        data={rows}
        keyExtractor={props.reusesRows ? placeOf : idOf}
        getItemLayout={(_, index) => ({
          index,
          length: rowHeight,
          offset: headerHeight + index * rowHeight,
        })}
        initialNumToRender={24}
        maxToRenderPerBatch={24}
        updateCellsBatchingPeriod={16}
        windowSize={2}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={STICKY_HEADER}
        ListHeaderComponent={
          <TableHeader
            columns={columns}
            height={headerHeight}
            sort={props.sort}
            onSort={props.onSort}
            selectAll={
              selection && {
                checked:
                  selectedCount > 0 && (selectedCount === total || 'mixed'),
                onPress: () =>
                  selectedCount > 0
                    ? selection.onChange(new Set())
                    : cursor.selectAll(),
              }
            }
          />
        }
        renderItem={({ item: row, index }) => (
          <TableRow
            elementId={tableId + row.id}
            row={row}
            index={index}
            columns={columns}
            height={rowHeight}
            href={props.hrefOf?.(row)}
            isActive={row.id === cursor.activeId}
            isFaded={props.isFaded?.(row) ?? false}
            canOpen={Boolean(onOpen ?? current)}
            isSelected={
              selection?.ids.has(row.id) ?? (current && row.id === current.id)
            }
            labelOf={selection?.labelOf}
            onPress={cursor.onPress}
          />
        )}
        onLayout={onLayout}
        onScroll={onScroll}
        scrollEventThrottle={16}
        onEndReached={props.onEndReached}
        onEndReachedThreshold={1}
      />
      {isEmpty && props.empty}
    </View>
  );
}
