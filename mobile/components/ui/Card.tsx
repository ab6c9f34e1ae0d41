import type { ReactNode } from 'react';

import { View } from 'react-native';

import { clsx } from 'clsx';

import { Pressable } from './Pressable';

interface CardProps {
  children: ReactNode;
  /** `soft` is a filled panel with no border. */
  variant?: 'bordered' | 'soft';
  onPress?: () => void;
}

export function Card({ children, variant = 'bordered', onPress }: CardProps) {
  const frame = clsx(
    'gap-3 rounded-lg p-4',
    variant === 'soft' ? 'bg-soft' : 'border border-line'
  );
  if (!onPress) return <View className={frame}>{children}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(
        frame,
        'active:opacity-70',
        variant === 'soft' ? 'web:hover:bg-hover' : 'web:hover:bg-soft'
      )}
    >
      {children}
    </Pressable>
  );
}
