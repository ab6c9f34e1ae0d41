import { clsx } from 'clsx';

import { Text } from './Text';
import { useIsAtDesk } from './desk';

/** Tinted and solid fills, each with the ink that reads on it. */
export const FILLS = {
  plain: { fill: 'bg-soft', tone: 'ink' },
  success: { fill: 'bg-successWash', tone: 'success' },
  warning: { fill: 'bg-warningWash', tone: 'warning' },
  danger: { fill: 'bg-dangerWash', tone: 'danger' },
  open: { fill: 'bg-open', tone: 'onSolid' },
  served: { fill: 'bg-served', tone: 'onSolid' },
  alert: { fill: 'bg-alert', tone: 'onSolid' },
  neutral: { fill: 'bg-neutral', tone: 'onSolid' },
} as const;

export type Fill = keyof typeof FILLS;

interface TagProps {
  label: string;
  variant?: Fill;
  /** Hangs from the top edge of a card. */
  isRibbon?: boolean;
  /** No taller than the line of text that it stands in. */
  isSlim?: boolean;
}

export function Tag({ label, variant = 'plain', isRibbon, isSlim }: TagProps) {
  const { fill, tone } = FILLS[variant];
  const padding = useIsAtDesk() ? 'px-2 py-0.5' : 'px-2 py-1';
  return (
    <Text
      variant={isRibbon ? 'strong' : 'tag'}
      tone={tone}
      className={clsx(
        'max-w-full self-start overflow-hidden',
        isRibbon
          ? 'rounded-b-sm px-4 py-1.5'
          : ['rounded-sm', isSlim ? 'px-1.5' : padding],
        fill
      )}
    >
      {label}
    </Text>
  );
}
