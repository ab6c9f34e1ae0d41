import { Text } from '@/components/ui/Text';

import type { CellTextProps } from './types';

/** One line of a cell, cut short with an ellipsis. */
export function CellText(props: CellTextProps) {
  return (
    <Text
      variant="caption"
      tone="strong"
      numberOfLines={1}
      className="shrink"
      {...props}
    />
  );
}
