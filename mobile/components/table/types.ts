import type { ReactNode } from 'react';

import type { TextVariants } from '@/components/ui/Text';

export interface Column<Row> {
  key: string;
  title: string;
  /** A fixed width. Without one, the column takes its `share` of the rest. */
  width?: number;
  share?: number;
  isRightAligned?: boolean;
  isSortable?: boolean;
  /** The cell holds its own buttons, so a click in it does not open the row. */
  hasControls?: boolean;
  /** A string or a number is drawn as a `CellText`. */
  cell: (row: Row) => ReactNode;
}

export interface CellProps {
  column: Omit<Column<unknown>, 'cell'>;
  /** Makes the cell a link in a browser. */
  href?: string;
  /** Null if it is empty. */
  children: ReactNode;
}

export interface CellTextProps extends TextVariants {
  numberOfLines?: 1 | 2;
  className?: string;
  children: ReactNode;
}

export interface Sort {
  key: string;
  isDescending: boolean;
}

export interface Selection<Row> {
  ids: ReadonlySet<string>;
  onChange: (ids: ReadonlySet<string>) => void;
  /** Names a row's checkbox. Keep the same function between renders. */
  labelOf: (row: Row) => string;
  /** For a list that is longer than its loaded rows. */
  onSelectAll?: () => void;
}

/** The row that a pane beside the table shows. A click or an arrow changes it. */
export interface CurrentRow {
  id: string | undefined;
  onChange: (id: string) => void;
}

export interface TableHandle {
  scrollToRow: (index: number) => void;
  focus: () => void;
}

/** A key that was pressed in the table. */
export interface TableKey {
  key: string;
  isShift: boolean;
  /** Control, or Command on a Mac. */
  isCommand: boolean;
}

export interface GridInput {
  activeRowId: string | undefined;
  rowCount: number;
  isMultiselectable: boolean;
  /** Returns whether the key meant something. */
  onKey: (key: TableKey) => boolean;
  onPointerDown: (isShift: boolean) => void;
  onHover?: (isOver: boolean) => void;
}

/** What a keyboard and a mouse add to the table's views, as props to spread. */
export interface PointerProps {
  rowHeight: number;
  grid: (input: GridInput) => object;
  row: object;
  cell: object;
  focus: (scroller: unknown) => void;
}
