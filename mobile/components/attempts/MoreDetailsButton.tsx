import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';

interface MoreDetailsButtonProps {
  isOpen: boolean;
  filledCount: number;
  onPress: () => void;
}

export function MoreDetailsButton({
  isOpen,
  filledCount,
  onPress,
}: MoreDetailsButtonProps) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-expanded={isOpen}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 rounded-md bg-soft px-4 py-2 active:opacity-70"
    >
      <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong">{t('attempts.moreDetails')}</Text>
        <Text
          variant="caption"
          tone="muted"
        >
          {filledCount > 0
            ? t('attempts.moreFilled', { count: filledCount })
            : t('attempts.optional')}
        </Text>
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
