import { useState } from 'react';

import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { t } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { showConfirmation } from '@/components/ui/toast';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { useOutbox } from '@/lib/hooks/useOutbox';
import { OutboxError } from '@/lib/outbox/outboxError';
import type { LocalAttempt } from '@/lib/outbox/types';
import { localTime } from '@/lib/utils/timeText';

import { FailureBanner } from './Failure';

/** Why an attempt has not reached the office, and what happens next. */
function explain(attempt: LocalAttempt, isOffline: boolean) {
  const { syncState, failure, nextRetryAt } = attempt;
  if (syncState === 'uploading') return [];
  const why = failure
    ? [t(`sync.attempt.cause.${failure.cause}`), failure.message]
    : [];
  if (syncState === 'failed') return [...why, t('sync.attempt.kept')];
  if (isOffline) return [t('sync.attempt.offline')];
  if (nextRetryAt === null) return [t('sync.attempt.queued')];
  const time = localTime(nextRetryAt, 'time');
  return [...why, t('sync.attempt.nextRetry', { time })];
}

interface UnsentControlsProps {
  attempt: LocalAttempt;
  onDeleted?: () => void;
}

/** What holds an unsent attempt up, and all that can be done about it. */
export function UnsentControls({ attempt, onDeleted }: UnsentControlsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outbox = useOutbox();
  const isOffline = useIsOffline();
  const [question, setQuestion] = useState<'delete' | 'sendWithout'>();
  const [error, setError] = useState<unknown>();

  const { id, jobId, syncState, failure, isLocked } = attempt;
  const isFailed = syncState === 'failed';
  const isWaiting = syncState === 'pending' && attempt.nextRetryAt !== null;
  const canRetry = isFailed || (isWaiting && !isOffline);
  const sentences = [
    ...explain(attempt, isOffline),
    isLocked && t('sync.attempt.locked'),
  ].filter(Boolean);

  const dismiss = () => setQuestion(undefined);
  const run = (work: Promise<void>) => {
    dismiss();
    setError(undefined);
    work.catch((cause) => {
      // The line above already says that it has just been locked.
      const isExplained =
        cause instanceof OutboxError && cause.reason === 'locked';
      if (!isExplained) setError(cause);
    });
  };
  const remove = async () => {
    await outbox.remove(id);
    showConfirmation(t('sync.attempt.deleted'));
    onDeleted?.();
  };

  return (
    <View className="gap-3">
      {sentences.length > 0 && (
        <Text
          variant="caption"
          tone={isFailed ? 'danger' : 'muted'}
        >
          {sentences.join('\n')}
        </Text>
      )}
      <FailureBanner
        error={error}
        title={t('sync.attempt.notDone')}
      />
      {(canRetry || !isLocked) && (
        <View className="flex-row flex-wrap gap-2">
          {canRetry && (
            <Button
              label={t('common.retry')}
              variant="outline"
              size="small"
              onPress={() => run(outbox.retry(id))}
            />
          )}
          {isFailed && failure?.photoId && (
            <Button
              label={t('sync.attempt.sendWithout')}
              variant="outline"
              size="small"
              onPress={() => setQuestion('sendWithout')}
            />
          )}
          {!isLocked && (
            <>
              <Button
                label={t('common.edit')}
                variant="secondary"
                size="small"
                onPress={() =>
                  navigation.navigate('NewAttempt', { jobId, attemptId: id })
                }
              />
              <Button
                label={t('common.delete')}
                variant="secondary"
                size="small"
                onPress={() => setQuestion('delete')}
              />
            </>
          )}
        </View>
      )}
      {question && (
        <Dialog
          title={t(`sync.attempt.${question}Title`)}
          message={t(`sync.attempt.${question}Detail`)}
          onDismiss={dismiss}
          actions={[
            { label: t('common.cancel'), onPress: dismiss },
            question === 'delete'
              ? {
                  label: t('common.delete'),
                  variant: 'danger',
                  onPress: () => run(remove()),
                }
              : {
                  label: t('sync.attempt.send'),
                  onPress: () => run(outbox.sendWithoutPhoto(id)),
                },
          ]}
        />
      )}
    </View>
  );
}
