import type { ReactNode } from 'react';

import { View } from 'react-native';

import { clsx } from 'clsx';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** A grey line beside the label, such as who requires the field. */
  hint?: string;
  error?: string;
}

export function ErrorLine({ children }: { children?: string }) {
  if (!children) return null;
  return (
    <Text
      role="alert"
      variant="label"
      tone="danger"
    >
      {children}
    </Text>
  );
}

/** A label, any control, and its error. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text
          variant="tag"
          tone={error ? 'danger' : 'ink'}
          className="shrink"
        >
          {label}
        </Text>
        {hint !== undefined && (
          <Text
            variant="caption"
            tone="muted"
            className="shrink"
          >
            {hint}
          </Text>
        )}
      </View>
      {children}
      <ErrorLine>{error}</ErrorLine>
    </View>
  );
}

/** The line under a typed or picked value. */
export const underline = (error: string | undefined, isFocused = false) =>
  clsx(
    'flex-row items-center gap-2',
    isFocused || error ? 'border-b-[3px]' : 'border-b-[1.5px] pb-[1.5px]',
    error ? 'border-danger' : isFocused ? 'border-accent' : 'border-edge'
  );
