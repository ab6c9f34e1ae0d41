import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';
import { missingLine } from '@/lib/attempts/problemWording';

import { useAttemptState, useOpenAttempt } from './AttemptContext';

// A spinner drawn at once would flicker, and drawing it delays a quick save.
const SPINNER_DELAY_MS = 300;

function MissingLine() {
  const line = useAttemptState(missingLine);
  const tone = useAttemptState(({ lacks, problems, blockedSaves }) => {
    if (lacks) return 'danger';
    if (problems.length === 0) return 'success';
    return blockedSaves > 0 ? 'danger' : 'muted';
  });
  return (
    <Text
      role="status"
      variant="tag"
      tone={tone}
      numberOfLines={2}
      maxFontSizeMultiplier={1.4}
      className="text-center"
    >
      {line}
    </Text>
  );
}

function StorageTrouble() {
  const { t } = useTranslation();
  const reason = useAttemptState((state) => state.saveFailure);
  const isAtRisk = useAttemptState((state) => state.isDraftAtRisk);
  if (reason === null && !isAtRisk) return null;
  const trouble = reason === null ? 'draftAtRisk' : 'saveFailed';
  return (
    <Banner
      variant="danger"
      title={t(`attempts.${trouble}`)}
      detail={t(`attempts.${trouble}Detail`, { reason: reason ?? '' })}
    />
  );
}

export function SaveFooter() {
  const { t } = useTranslation();
  const { store } = useOpenAttempt();
  const isDisabled = useAttemptState(({ lacks }) => lacks !== null);
  const isSaving = useAttemptState(({ progress }) => progress !== 'open');
  const isSlow = useDelayedFlag(isSaving, SPINNER_DELAY_MS);
  return (
    <View className="gap-2">
      <StorageTrouble />
      <MissingLine />
      <Button
        label={t('common.save')}
        disabled={isDisabled}
        loading={isSlow}
        onPress={store.save}
      />
    </View>
  );
}
