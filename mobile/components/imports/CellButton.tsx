import { clsx } from 'clsx';

import { CellText } from '@/components/table/CellText';
import type { ButtonProps } from '@/components/ui/Button';
import { Pressable } from '@/components/ui/Pressable';

/** Only a label that is longer than this gives way to its neighbors. */
const SHORT_LABEL = 12;

/** A button in a table's cell, which stays on one line. */
export function CellButton({ label, spokenLabel, onPress }: ButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      onPress={onPress}
      className={clsx(
        'min-h-8 justify-center rounded-full border border-edge px-2.5 active:opacity-70 web:hover:bg-hover',
        label.length > SHORT_LABEL && 'shrink'
      )}
    >
      <CellText
        variant="label"
        tone="ink"
      >
        {label}
      </CellText>
    </Pressable>
  );
}
