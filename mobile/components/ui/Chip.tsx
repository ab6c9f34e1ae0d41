import type { ReactNode } from 'react';

import { Pressable, View } from 'react-native';

import { clsx } from 'clsx';

import { type ChoiceProps, asChoice } from './ChoiceRow';
import { Text } from './Text';

export function Chip(choice: ChoiceProps) {
  const { label, isChosen, hasError } = choice;
  return (
    <Pressable
      {...asChoice(choice)}
      className={clsx(
        'min-h-12 min-w-12 max-w-full items-center justify-center rounded-sheet py-1 active:opacity-70',
        isChosen
          ? 'border-2 border-accent bg-chosen px-[11px]'
          : ['border px-3', hasError ? 'border-danger' : 'border-edge']
      )}
    >
      <Text
        variant="value"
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
