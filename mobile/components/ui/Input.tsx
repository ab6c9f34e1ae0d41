import { type ReactNode, type Ref, useState } from 'react';

import { TextInput, type TextInputProps, View } from 'react-native';

import { clsx } from 'clsx';

import { usePalette } from '@/hooks/usePalette';

import { Field, type FieldProps, underline } from './Field';
import { useIsAtDesk } from './desk';

export interface InputProps extends TextInputProps, FieldProps {
  ref?: Ref<TextInput>;
  trailing?: ReactNode;
}

export function Input({
  label,
  hint,
  error,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const palette = usePalette();
  const isAtDesk = useIsAtDesk();
  const lineHeight = isAtDesk ? 'min-h-9' : 'min-h-12';
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
    >
      <View className={underline(error, isFocused)}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.edge}
          cursorColor={palette.accent}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={clsx(
            'min-w-0 flex-1 px-0 font-regular text-strong web:outline-none web:placeholder:text-edge web:placeholder-shown:text-edge',
            isAtDesk ? 'py-1.5 text-body' : 'py-2 text-large',
            props.multiline ? 'min-h-22 web:[field-sizing:content]' : lineHeight
          )}
          {...props}
        />
        {trailing}
      </View>
    </Field>
  );
}
