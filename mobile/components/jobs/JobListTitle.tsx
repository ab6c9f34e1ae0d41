import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSyncStatus } from '@/lib/hooks/useSyncProgress';

interface JobListTitleProps {
  /** Undefined while it is not known. */
  count: number | string | undefined;
  onSync: () => void;
}

export function JobListTitle({ count, onSync }: JobListTitleProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isRunning } = useSyncStatus();
  return (
    <View className="w-full max-w-column flex-row flex-wrap items-center gap-2 self-center px-6 pb-1 pt-4">
      <View className="grow flex-row gap-2">
        <Text
          role="heading"
          variant="title"
        >
          {t('jobs.title')}
        </Text>
        {count !== undefined && (
          <Text
            variant="title"
            tone="muted"
          >
            {count}
          </Text>
        )}
      </View>
      <Button
        label={t('sync.sync')}
        variant="secondary"
        size="snug"
        loading={isRunning}
        onPress={onSync}
      />
      <Button
        label={t('settings.title')}
        variant="secondary"
        size="snug"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
