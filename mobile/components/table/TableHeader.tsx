import { View } from 'react-native';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';

import { CellText } from './CellText';
import { Checkbox } from './Checkbox';
import { columnStyle } from './columnStyle';
import type { Column, Sort } from './types';

interface Sorting {
  sort?: Sort;
  onSort?: (sort: Sort) => void;
}

function HeaderCell<Row>({
  column,
  sort,
  onSort,
}: Sorting & { column: Column<Row> }) {
  const { key, title, isSortable, isRightAligned } = column;
  const isSorted = sort?.key === key;
  const order = sort?.isDescending ? 'descending' : 'ascending';
  const line = clsx(
    'flex-1 items-center gap-1 px-2 web:-outline-offset-2',
    isRightAligned ? 'flex-row-reverse' : 'flex-row'
  );
  const text = (
    <CellText
      variant={isSorted ? 'tag' : 'label'}
      tone={isSorted ? 'strong' : 'muted'}
    >
      {title}
    </CellText>
  );
  return (
    <View
      role="columnheader"
      {...(isSorted && { 'aria-sort': order })}
      style={columnStyle(column)}
    >
      {isSortable && onSort ? (
        <Pressable
          role="button"
          onPress={() =>
            onSort({ key, isDescending: isSorted && !sort.isDescending })
          }
          className={clsx(line, 'active:opacity-70 web:hover:bg-soft')}
        >
          {text}
          {isSorted && (
            <View
              style={{
                transform: [{ rotate: sort.isDescending ? '90deg' : '-90deg' }],
              }}
            >
              <Icon
                name="arrow"
                color="strong"
                size={14}
              />
            </View>
          )}
        </Pressable>
      ) : (
        <View className={line}>{text}</View>
      )}
    </View>
  );
}

interface TableHeaderProps<Row> extends Sorting {
  columns: readonly Column<Row>[];
  height: number;
  selectAll?: { checked: boolean | 'mixed'; onPress: () => void };
}

export function TableHeader<Row>({
  columns,
  height,
  selectAll,
  ...sorting
}: TableHeaderProps<Row>) {
  const { t } = useTranslation();
  return (
    <View
      role="row"
      {...{ 'aria-rowindex': 1 }}
      className="flex-row border-b border-line bg-page"
      style={{ height }}
    >
      {selectAll && (
        <View role="columnheader">
          <Checkbox
            isTabStop
            label={t('table.selectAll')}
            {...selectAll}
          />
        </View>
      )}
      {columns.map((column) => (
        <HeaderCell
          key={column.key}
          column={column}
          {...sorting}
        />
      ))}
    </View>
  );
}
