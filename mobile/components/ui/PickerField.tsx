import { useState } from 'react';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { Field, type FieldProps, underline } from './Field';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useIsAtDesk } from './desk';
import { canFocusButtons } from './webFocus';

/** What a form needs of a control, to bring its error into view. */
export type FocusRef = (control: { focus(): void } | null) => void;

export interface PickerFieldProps extends FieldProps {
  ref?: FocusRef;
  /** The chosen value as people read it. */
  shown: string | undefined;
  placeholder?: string;
  /** `compact` is a pill for a toolbar, with its label inside and no error line. */
  size?: 'compact';
  onPress: () => void;
}

/** An underlined value that opens a picker. */
export function PickerField({
  ref,
  shown,
  placeholder,
  size,
  onPress,
  ...field
}: PickerFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const text = shown ?? placeholder ?? t('common.choose');
  const isAtDesk = useIsAtDesk();
  const control = {
    ref: canFocusButtons ? ref : undefined,
    role: 'button' as const,
    'aria-label': `${field.label}: ${text}`,
    accessibilityHint: field.error,
    onPress,
  };

  if (size === 'compact') {
    return (
      <Pressable
        {...control}
        className={clsx(
          'max-w-full flex-row items-center gap-1.5 rounded-full border px-3 active:opacity-70 web:hover:bg-hover',
          isAtDesk ? 'min-h-8' : 'min-h-12',
          field.error ? 'border-danger' : 'border-edge'
        )}
      >
        <Text
          variant={isAtDesk ? 'caption' : 'body'}
          tone="muted"
        >
          {field.label}
        </Text>
        <Text
          variant={isAtDesk ? 'label' : 'value'}
          tone="strong"
          numberOfLines={1}
          className="max-w-48 shrink"
        >
          {text}
        </Text>
        <Icon
          name="down"
          color="muted"
          size={16}
        />
      </Pressable>
    );
  }
  return (
    <Field {...field}>
      <Pressable
        {...control}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={clsx(
          underline(field.error, isFocused),
          isAtDesk ? 'min-h-[39px]' : 'min-h-[51px]',
          'active:opacity-70',
          // A red underline does not show focus, so the outline stays.
          !field.error && 'web:outline-none'
        )}
      >
        <Text
          variant={isAtDesk ? 'body' : 'large'}
          tone={shown === undefined ? 'muted' : 'strong'}
          className={clsx('flex-1', isAtDesk ? 'py-1.5' : 'py-2')}
        >
          {text}
        </Text>
        <Icon
          name="down"
          color="muted"
          size={20}
        />
      </Pressable>
    </Field>
  );
}
