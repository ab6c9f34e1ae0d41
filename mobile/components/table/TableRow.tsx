import { type ReactNode, memo } from 'react';

import { View } from 'react-native';

import { clsx } from 'clsx';

import { Pressable } from '@/components/ui/Pressable';

import { Cell } from './Cell';
import { CellText } from './CellText';
import { Checkbox } from './Checkbox';
import { pointerProps } from './pointerProps';
import type { Column } from './types';

const FOCUS_RING =
  'web:-outline-offset-2 web:outline-accent web:[:focus-visible_&]:outline web:[:focus-visible_&]:outline-2';

interface CellsProps<Row> {
  row: Row;
  columns: readonly Column<Row>[];
  href: string | undefined;
}

function PlainCells<Row>({ row, columns, href }: CellsProps<Row>): ReactNode {
  return columns.map((column) => {
    const content = column.cell(row);
    const isText = typeof content === 'string' || typeof content === 'number';
    return (
      <Cell
        key={column.key}
        column={column}
        href={href}
      >
        {isText && content !== '' ? (
          <CellText>{content}</CellText>
        ) : (
          content || null
        )}
      </Cell>
    );
  });
}

const Cells = memo(PlainCells) as typeof PlainCells;

interface TableRowProps<Row> extends CellsProps<Row> {
  elementId: string;
  index: number;
  height: number;
  isActive: boolean;
  isFaded: boolean;
  canOpen: boolean;
  isSelected: boolean | undefined;
  /** Undefined in a table without selection. */
  labelOf: ((row: Row) => string) | undefined;
  onPress: (index: number, part: 'row' | 'checkbox') => void;
}

function PlainRow<Row>({
  elementId,
  index,
  height,
  isActive,
  isFaded,
  canOpen,
  isSelected,
  labelOf,
  onPress,
  ...cells
}: TableRowProps<Row>) {
  return (
    <Pressable
      id={elementId}
      role="row"
      aria-selected={isSelected}
      {...{ 'aria-rowindex': index + 2 }}
      tabIndex={-1}
      onPress={() => onPress(index, 'row')}
      {...pointerProps.row}
      className={clsx(
        'flex-row border-b border-line',
        isSelected ? 'bg-chosen' : 'web:hover:bg-soft',
        canOpen ? 'active:bg-soft' : 'web:cursor-default',
        isActive && FOCUS_RING,
        isFaded && 'opacity-50'
      )}
      style={{ height }}
    >
      {labelOf && (
        <View {...pointerProps.cell}>
          <Checkbox
            label={labelOf(cells.row)}
            checked={isSelected === true}
            onPress={() => onPress(index, 'checkbox')}
          />
        </View>
      )}
      <Cells {...cells} />
    </Pressable>
  );
}

export const TableRow = memo(PlainRow) as typeof PlainRow;
