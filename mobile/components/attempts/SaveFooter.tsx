import { useEffect, useState } from 'react';

import { View } from 'react-native';

import { t } from 'i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';
import { saveLabel } from '@/lib/attempts/otherJobWording';
import { missingSummary } from '@/lib/attempts/problemWording';

import { useAttemptContext, useAttemptState } from './AttemptContext';
import { JobChangesQuestion, type ReopenForm } from './JobChangesQuestion';
import { JobNews } from './JobNews';
import { useUndecidedChanges } from './useUndecidedChanges';

// A spinner drawn at once would flicker, and drawing it delays a quick save.
const SPINNER_DELAY_MS = 300;

function MissingSummary() {
  const line = useAttemptState(missingSummary);
  const tone = useAttemptState(
    ({ missingPermission, problems, blockedSaves }) => {
      if (missingPermission) return 'danger';
      if (problems.length === 0) return 'success';
      return blockedSaves > 0 ? 'danger' : 'muted';
    }
  );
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

function StorageError() {
  const reason = useAttemptState((state) => state.saveError);
  const hasAutosaveFailed = useAttemptState((state) => state.hasAutosaveFailed);
  if (reason === null && !hasAutosaveFailed) return null;
  const failure = reason === null ? 'autosaveFailed' : 'saveFailed';
  return (
    <Banner
      variant="danger"
      title={t(`attempts.${failure}`)}
      detail={
        reason === 'tooLarge'
          ? t('attempts.tooLargeDetail')
          : t(`attempts.${failure}Detail`, { reason: reason ?? '' })
      }
    />
  );
}

export function SaveFooter({ onReopen }: { onReopen: ReopenForm }) {
  const { controller } = useAttemptContext();
  const label = useAttemptState(saveLabel);
  const isDisabled = useAttemptState(
    ({ missingPermission }) => missingPermission !== null
  );
  const isSaving = useAttemptState(({ saveStatus }) => saveStatus !== 'idle');
  const isSlow = useDelayedFlag(isSaving, SPINNER_DELAY_MS);
  const changes = useUndecidedChanges();
  const mustAsk =
    !useAttemptState(({ isEdit }) => isEdit) && changes.length > 0;
  const [askedBy, setAskedBy] = useState<'compare' | 'save'>();
  // The question ends with its answer, or if the office undoes the change.
  if (askedBy && !mustAsk) setAskedBy(undefined);
  // Answering a question that Save had already asked would store the old details.
  useEffect(() => {
    if (mustAsk) controller.dismissQuestion();
  }, [mustAsk, controller]);

  return (
    <View className="gap-2">
      <JobNews onCompare={mustAsk ? () => setAskedBy('compare') : undefined} />
      <StorageError />
      <MissingSummary />
      <Button
        label={label}
        disabled={isDisabled}
        loading={isSlow}
        onPress={mustAsk ? () => setAskedBy('save') : controller.save}
      />
      {askedBy && (
        <JobChangesQuestion
          onReopen={onReopen}
          onKeepOld={() => {
            if (askedBy === 'save') void controller.save();
          }}
          onDismiss={() => setAskedBy(undefined)}
        />
      )}
    </View>
  );
}
