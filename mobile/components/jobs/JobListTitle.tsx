import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconOnlyButton } from '@/components/ui/IconOnlyButton';
import { Text } from '@/components/ui/Text';
import { usePlanEntry } from '@/lib/hooks/plan/usePlanEntry';
import { useSyncStatus } from '@/lib/hooks/useSyncProgress';

interface JobListTitleProps {
  /** Undefined while it is not known. */
  count: number | string | undefined;
  onSync: () => void;
}

function PlanButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = usePlanEntry();
  if (!entry) return null;
  return (
    <Button
      label={t(`plan.entry.${entry}`)}
      spokenLabel={t(`plan.entry.${entry}Spoken`)}
      size="snug"
      onPress={() => navigation.navigate('Plan')}
    />
  );
}

export function JobListTitle({ count, onSync }: JobListTitleProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isRunning } = useSyncStatus();
  return (
    <View className="w-full max-w-column flex-row flex-wrap items-center gap-1.5 self-center px-6 pt-1">
      <View className="grow flex-row items-baseline gap-2">
        <Text
          role="heading"
          variant="title"
        >
          {t('jobs.title')}
        </Text>
        {count !== undefined && (
          <Text
            variant="heading"
            tone="muted"
          >
            {count}
          </Text>
        )}
      </View>
      <View className="ml-auto shrink flex-row flex-wrap items-center justify-end gap-1.5">
        <PlanButton />
        <Button
          label={t('sync.sync')}
          variant="secondary"
          size="snug"
          loading={isRunning}
          onPress={onSync}
        />
        <IconOnlyButton
          label={t('settings.title')}
          icon="settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}
