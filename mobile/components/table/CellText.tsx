import type { ComponentProps } from 'react';

import { Text } from '@/components/ui/Text';

/** One line of a cell, cut short with an ellipsis. */
export function CellText(props: ComponentProps<typeof Text>) {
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
