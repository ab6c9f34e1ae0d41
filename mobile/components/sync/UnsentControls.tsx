import { useState } from 'react';

import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { t } from 'i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { useOutbox } from '@/lib/hooks/useOutbox';
import { useOwnsOutbox } from '@/lib/hooks/useOwnsOutbox';
import type { LocalAttempt } from '@/lib/outbox/types';
import { localTime } from '@/lib/utils/timeText';

import { OtherTabNote } from './OtherTabNote';
import { type Question, UnsentQuestion } from './UnsentQuestion';

/** Why an attempt has not reached the office, and what happens next. */
function explain(attempt: LocalAttempt, isOffline: boolean) {
  const { syncState, failure, nextRetryAt } = attempt;
  if (syncState === 'uploading') return [];
  const why = failure
    ? [t(`sync.attempt.cause.${failure.cause}`), failure.message]
    : [];
  if (syncState === 'failed') return [...why, t('sync.attempt.kept')];
  if (attempt.unfinishedEdit) return [];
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
  const navigation = useNavigation();
  const outbox = useOutbox();
  const ownsOutbox = useOwnsOutbox();
  const isOffline = useIsOffline();
  const [question, setQuestion] = useState<Question>();

  const { id, jobId, syncState, failure, isLocked, unfinishedEdit } = attempt;
  const isFailed = syncState === 'failed';
  const isWaiting = syncState === 'pending' && attempt.nextRetryAt !== null;
  const canRetry = !unfinishedEdit && (isFailed || (isWaiting && !isOffline));
  const canSendForReview =
    canRetry && failure?.cause === 'refused' && !attempt.isForReview;
  const sentences = [
    ...explain(attempt, isOffline),
    isLocked && t(`sync.attempt.${attempt.isResend ? 'resend' : 'locked'}`),
  ].filter(Boolean);

  // Its POST left just before the question opened, and a sentence says so.
  if (question && question !== 'sendForReview' && isLocked)
    setQuestion(undefined);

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
      {unfinishedEdit && (
        <Banner
          variant="danger"
          title={t('sync.edit.title')}
          detail={t('sync.edit.detail')}
        />
      )}
      {!ownsOutbox && <OtherTabNote subject="unsent" />}
      {ownsOutbox && (canRetry || !isLocked) && (
        <View className="flex-row flex-wrap gap-2">
          {canRetry && (
            <Button
              label={t('common.retry')}
              variant="outline"
              size="small"
              onPress={() => void outbox.retry(id)}
            />
          )}
          {isFailed && failure?.photoId && !unfinishedEdit && (
            <Button
              label={t('sync.attempt.sendWithout')}
              variant="outline"
              size="small"
              onPress={() => setQuestion('sendWithout')}
            />
          )}
          {canSendForReview && (
            <Button
              label={t('sync.review.send')}
              variant="outline"
              size="small"
              onPress={() => setQuestion('sendForReview')}
            />
          )}
          {!isLocked && (
            <>
              <Button
                label={t(unfinishedEdit ? 'sync.edit.resume' : 'common.edit')}
                variant={unfinishedEdit ? 'outline' : 'secondary'}
                size="small"
                onPress={() =>
                  navigation.navigate('NewAttempt', { jobId, attemptId: id })
                }
              />
              {unfinishedEdit && (
                <Button
                  label={t('sync.edit.discard')}
                  variant="secondary"
                  size="small"
                  onPress={() => setQuestion('discardEdit')}
                />
              )}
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
        <UnsentQuestion
          question={question}
          attempt={attempt}
          onClose={() => setQuestion(undefined)}
          onDeleted={onDeleted}
        />
      )}
    </View>
  );
}
