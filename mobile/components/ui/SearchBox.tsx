import type { Ref } from 'react';

import { TextInput, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { usePalette } from '@/hooks/usePalette';

import { Icon } from './Icon';
import { Pressable } from './Pressable';

interface SearchBoxProps {
  ref?: Ref<TextInput>;
  label: string;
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
  return (
    <View className="flex-row items-center gap-2 rounded-md border border-edge pl-3 web:focus-within:border-accent">
      <Icon
        name="search"
        color="muted"
        size={20}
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
        className="min-h-12 min-w-0 flex-1 font-regular text-body text-strong web:outline-none web:placeholder:text-edge web:placeholder-shown:text-edge"
      />
      {value !== '' && (
        <Pressable
          role="button"
          aria-label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          className="size-12 items-center justify-center active:opacity-70"
        >
          <Icon
            name="close"
            size={18}
          />
        </Pressable>
      )}
    </View>
  );
}
