import type { Ref } from 'react';

import { TextInput, type TextInputProps, View } from 'react-native';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@/hooks/usePalette';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { useIsAtDesk } from './desk';

interface SearchBoxProps extends Pick<
  TextInputProps,
  'onKeyPress' | 'blurOnSubmit'
> {
  ref?: Ref<TextInput>;
  label: string;
  /** The id of the row that Enter would choose. */
  'aria-activedescendant'?: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
}

export function SearchBox({
  label,
  placeholder = label,
  value,
  onChangeText,
  ...input
}: SearchBoxProps) {
  const { t } = useTranslation();
  const isAtDesk = useIsAtDesk();
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 border border-edge pl-3 web:focus-within:border-accent',
        isAtDesk
          ? 'rounded-sm web:focus-within:outline web:focus-within:outline-1 web:focus-within:outline-accent'
          : 'rounded-md'
      )}
    >
      <Icon
        name="search"
        color="muted"
        size={isAtDesk ? 16 : 20}
      />
      <TextInput
        {...input}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={usePalette().edge}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        maxFontSizeMultiplier={2}
        className={clsx(
          'min-w-0 flex-1 font-regular text-strong web:outline-none web:placeholder:text-edge web:placeholder-shown:text-edge',
          isAtDesk ? 'min-h-7.5 text-caption' : 'min-h-12 text-body'
        )}
      />
      {value !== '' && (
        <Pressable
          role="button"
          aria-label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          className={clsx(
            'items-center justify-center active:opacity-70',
            isAtDesk ? 'h-7.5 w-8' : 'size-12'
          )}
        >
          <Icon
            name="close"
            size={isAtDesk ? 14 : 18}
          />
        </Pressable>
      )}
    </View>
  );
}
