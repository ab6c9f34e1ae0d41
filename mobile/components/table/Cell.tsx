import { View } from 'react-native';

import { clsx } from 'clsx';

import { columnStyle } from './columnStyle';
import type { CellProps } from './types';

export function Cell({ column, children }: CellProps) {
  return (
    <View
      role="cell"
      className={clsx(
        'flex-row items-center gap-1.5 overflow-hidden px-2',
        column.isRightAligned && 'justify-end'
      )}
      style={columnStyle(column)}
    >
      {children}
    </View>
  );
}
