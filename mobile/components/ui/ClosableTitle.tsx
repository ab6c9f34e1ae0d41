import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { IconOnlyButton } from './IconOnlyButton';
import { Text } from './Text';

interface ClosableTitleProps {
  title: string;
  onClose: () => void;
}

export function ClosableTitle({ title, onClose }: ClosableTitleProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Text
        role="heading"
        variant="heading"
        className="flex-1"
      >
        {title}
      </Text>
      <IconOnlyButton
        label={t('common.close')}
        icon="close"
        onPress={onClose}
      />
    </View>
  );
}
