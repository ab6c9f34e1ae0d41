import { useState } from 'react';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { Field, type FieldProps, underline } from './Field';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { canFocusButtons } from './webFocus';

/** What a form needs of a control, to bring its error into view. */
export type FocusRef = (control: { focus(): void } | null) => void;

export interface PickerFieldProps extends FieldProps {
  ref?: FocusRef;
  /** The chosen value as people read it. */
  shown: string | undefined;
  placeholder?: string;
  onPress: () => void;
}

/** An underlined value that opens a picker. */
export function PickerField({
  ref,
  shown,
  placeholder,
  onPress,
  ...field
}: PickerFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const text = shown ?? placeholder ?? t('common.choose');
  return (
    <Field {...field}>
      <Pressable
        ref={canFocusButtons ? ref : undefined}
        role="button"
        aria-label={`${field.label}: ${text}`}
        accessibilityHint={field.error}
        onPress={onPress}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={clsx(
          underline(field.error, isFocused),
          'min-h-[51px] active:opacity-70',
          // A red underline does not show focus, so the outline stays.
          !field.error && 'web:outline-none'
        )}
      >
        <Text
          variant="large"
          tone={shown === undefined ? 'muted' : 'strong'}
          className="flex-1 py-2"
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
