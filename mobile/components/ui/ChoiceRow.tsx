import { Pressable, View } from 'react-native';

import { clsx } from 'clsx';

import { Glyph } from './Glyph';
import { Text } from './Text';

export interface ChoiceProps {
  label: string;
  isChosen: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  hasError?: boolean;
}

export function ChoiceRow({
  label,
  isChosen,
  onPress,
  role = 'radio',
  hasError = false,
}: ChoiceProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChosen}
      onPress={() => onPress()}
      className={clsx(
        'min-h-14 flex-row items-center gap-3 rounded-md border-[1.5px] px-4 py-2 active:opacity-70',
        isChosen
          ? 'border-accent bg-chosen'
          : hasError
            ? 'border-danger'
            : 'border-edge'
      )}
    >
      <Text
        variant={isChosen ? 'heading' : 'large'}
        className="flex-1"
      >
        {label}
      </Text>
      <View
        className={clsx(
          'size-6 items-center justify-center border-[1.5px]',
          role === 'radio' ? 'rounded-full' : 'rounded-[4px]',
          isChosen ? 'border-accent bg-lime' : 'border-edge'
        )}
      >
        {isChosen && (
          <Glyph
            name="tick"
            color="onLime"
            size={18}
          />
        )}
      </View>
    </Pressable>
  );
}
