import type { ReactNode } from 'react';

import { View } from 'react-native';

import { clsx } from 'clsx';

import { type ChoiceProps, asChoice } from './ChoiceRow';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useIsAtDesk } from './desk';

interface ChipProps extends ChoiceProps {
  /** Shares one whole line with the rest of its group. */
  isStretched?: boolean;
}

export function Chip({ isStretched = false, ...choice }: ChipProps) {
  const { label, isChosen, hasError } = choice;
  const isAtDesk = useIsAtDesk();
  return (
    <Pressable
      {...asChoice(choice)}
      className={clsx(
        'max-w-full items-center justify-center rounded-sheet py-1 active:opacity-70',
        isAtDesk ? 'min-h-8 min-w-10' : 'min-h-12 min-w-12',
        isChosen
          ? 'border-2 border-accent bg-chosen'
          : [
              'border web:hover:bg-hover',
              hasError ? 'border-danger' : 'border-edge',
            ],
        // A thicker border takes its room from the padding.
        isStretched
          ? ['grow', isChosen ? 'px-[5px]' : 'px-1.5']
          : [isChosen ? 'px-[11px]' : 'px-3']
      )}
    >
      <Text
        variant={isAtDesk ? 'label' : 'value'}
        tone={isChosen ? 'strong' : 'muted'}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface ChipGroupProps {
  label: string;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

export function ChipGroup({
  label,
  role = 'radiogroup',
  children,
}: ChipGroupProps) {
  return (
    <View
      role={role}
      aria-label={label}
      className="flex-row flex-wrap gap-2"
    >
      {children}
    </View>
  );
}
