import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLastSyncText } from '@/lib/hooks/useLastSyncText';
import { useSession } from '@/lib/hooks/useSession';
import { useSyncStatus } from '@/lib/hooks/useSyncProgress';

/** Who is signed in, and when they last synced. */
export function Account({ onSynced }: { onSynced: () => void }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { isRunning, failure, syncNow } = useSyncStatus();
  const lastSync = useLastSyncText();
  return (
    <View className="pl-2.5">
      <View className="flex-row items-center gap-2">
        <Text
          variant="tag"
          tone="strong"
          numberOfLines={1}
          className="flex-1"
        >
          {user?.name}
        </Text>
        <Button
          label={t('sync.sync')}
          variant="outline"
          size="compact"
          loading={isRunning}
          onPress={() => void syncNow().then(onSynced)}
        />
      </View>
      <Text
        role="status"
        variant="caption"
        tone={failure ? 'danger' : 'muted'}
      >
        {failure
          ? t('navigation.syncFailed')
          : t('navigation.lastSync', { time: lastSync })}
      </Text>
    </View>
  );
}
