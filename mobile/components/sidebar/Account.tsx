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
    <View className="gap-1 pl-2.5 pt-1">
      <Text
        variant="tag"
        tone="strong"
        numberOfLines={1}
      >
        {user?.name}
      </Text>
      <View className="flex-row items-center gap-2">
        <Text
          role="status"
          variant="caption"
          tone={failure ? 'danger' : 'muted'}
          className="flex-1"
        >
          {failure ? t('navigation.syncFailed') : lastSync}
        </Text>
        <Button
          label={t('sync.sync')}
          variant="outline"
          size="compact"
          loading={isRunning}
          onPress={() => void syncNow().then(onSynced)}
        />
      </View>
    </View>
  );
}
