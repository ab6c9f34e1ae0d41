import { ActivityIndicator, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { usePalette } from '@/hooks/usePalette';

export function Spinner({ isInline = false }: { isInline?: boolean }) {
  const { t } = useTranslation();
  return (
    <View className={isInline ? undefined : 'items-center p-8'}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={usePalette().accent}
        size={isInline ? 'small' : 'large'}
      />
    </View>
  );
}
