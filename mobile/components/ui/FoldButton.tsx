import { View } from 'react-native';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface FoldButtonProps {
  label: string;
  /** A few grey words about what is folded away. */
  detail?: string;
  isOpen: boolean;
  onPress: () => void;
}

/** Shows or hides the part of a form that follows it. */
export function FoldButton({
  label,
  detail,
  isOpen,
  onPress,
}: FoldButtonProps) {
  return (
    <Pressable
      role="button"
      aria-expanded={isOpen}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 rounded-md bg-soft px-4 py-2 active:opacity-70"
    >
      <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong">{label}</Text>
        {detail !== undefined && (
          <Text
            variant="caption"
            tone="muted"
          >
            {detail}
          </Text>
        )}
      </View>
      <View style={{ transform: [{ scaleY: isOpen ? -1 : 1 }] }}>
        <Icon
          name="down"
          size={20}
        />
      </View>
    </Pressable>
  );
}
