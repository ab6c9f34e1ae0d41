import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { FailureBanner } from '@/components/sync/Failure';
import { OtherTabNote } from '@/components/sync/OtherTabNote';
import { SignOutDialog } from '@/components/sync/SignOutDialog';
import { UnsentBanner } from '@/components/sync/SyncBanners';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorLine } from '@/components/ui/Field';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useIsAtDesk } from '@/components/ui/desk';
import { showConfirmation } from '@/components/ui/toast';
import { useLastSyncText } from '@/lib/hooks/useLastSyncText';
import { useOutbox } from '@/lib/hooks/useOutbox';
import { useOwnsOutbox } from '@/lib/hooks/useOwnsOutbox';
import { useSession } from '@/lib/hooks/useSession';
import {
  useHasStoredHistory,
  useIsHistoryTooLarge,
  useSettings,
} from '@/lib/hooks/useSettings';
import { useSyncStatus } from '@/lib/hooks/useSyncProgress';

export default function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { user, lock } = useSession();
  const { downloadAttemptHistory, setHistoryDownload } = useSettings();
  const { isRunning, failure, syncNow } = useSyncStatus();
  const hasHistory = useHasStoredHistory();
  const isHistoryTooLarge = useIsHistoryTooLarge();
  const outbox = useOutbox();
  const isAtDesk = useIsAtDesk();
  const ownsOutbox = useOwnsOutbox();
  const lastSync = useLastSyncText();
  const [toggleError, setToggleError] = useState<unknown>();
  const [isSigningOut, setIsSigningOut] = useState(false);

  const handleToggle = (isOn: boolean) => {
    setToggleError(undefined);
    setHistoryDownload(isOn).catch(setToggleError);
  };
  const handleSync = async () => {
    const hasFailed = await syncNow();
    const { attempts } = outbox.snapshot();
    if (!hasFailed && attempts.every((it) => it.syncState === 'synced')) {
      showConfirmation(t('settings.synced'));
    }
  };

  return (
    <Screen
      title={t('settings.title')}
      subtitle={user?.email}
    >
      <Card variant="soft">
        <View className="flex-row flex-wrap items-center justify-between gap-3">
          <LabeledValue
            label={t('settings.lastSync')}
            value={lastSync}
          />
          <Button
            label={t('sync.sync')}
            size="small"
            className="min-w-24"
            loading={isRunning}
            onPress={() => void handleSync()}
          />
        </View>
        {failure && <ErrorLine>{t(`sync.failure.${failure}`)}</ErrorLine>}
      </Card>
      <UnsentBanner />
      {ownsOutbox ? (
        <Card variant="soft">
          <Toggle
            label={t('settings.history')}
            hint={t('settings.historyHint')}
            isOn={downloadAttemptHistory}
            onChange={handleToggle}
          />
          {downloadAttemptHistory && !hasHistory && (
            <Text
              role="status"
              variant="label"
              tone="warning"
            >
              {t(
                isHistoryTooLarge
                  ? 'settings.historyTooLarge'
                  : 'settings.historyAwaited'
              )}
            </Text>
          )}
          <FailureBanner error={toggleError} />
        </Card>
      ) : (
        <OtherTabNote subject="history" />
      )}
      <View>
        {user && (
          <>
            <ListRow
              title={user.name}
              lines={[t(`settings.role.${user.role}`)]}
            />
            <ListRow
              title={t('profile.title')}
              lines={[t('profile.contents')]}
              onPress={() =>
                navigation.navigate('Profile', { userId: user.id })
              }
            />
          </>
        )}
        <ListRow
          title={t('settings.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </View>
      <View className={isAtDesk ? 'flex-row flex-wrap gap-3' : 'mt-auto gap-3'}>
        <Text
          variant="caption"
          tone="muted"
          className="w-full"
        >
          {t('settings.lockHint')}
        </Text>
        <Button
          label={t('settings.lock')}
          variant="outline"
          onPress={() => void lock()}
        />
        <Button
          label={t('settings.signOut')}
          variant="secondary"
          onPress={() => setIsSigningOut(true)}
        />
      </View>
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
