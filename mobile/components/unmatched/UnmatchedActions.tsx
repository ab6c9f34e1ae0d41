import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useMutation } from '@tanstack/react-query';

import { useTranslation } from 'react-i18next';

import type { UnmatchedDetail } from '@psf/core';

import { FailureBanner } from '@/components/sync/Failure';
import { Button } from '@/components/ui/Button';
import { useIsAtDesk } from '@/components/ui/desk';
import { showConfirmation } from '@/components/ui/toast';
import { useUnmatchedDecisions } from '@/lib/hooks/office/useUnmatched';

function UndoVoid({ unmatched }: { unmatched: UnmatchedDetail }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: useUnmatchedDecisions(unmatched).undoVoid,
    onSuccess: () => showConfirmation(t('unmatched.void.undone')),
    gcTime: 0,
  });
  return (
    <>
      <FailureBanner
        error={error}
        title={t('office.notDone')}
      />
      <Button
        label={t('unmatched.void.undo')}
        variant="outline"
        loading={isPending}
        onPress={mutate}
      />
    </>
  );
}

interface UnmatchedActionsProps {
  unmatched: UnmatchedDetail;
  onVoid: () => void;
}

/** What can be done with an unmatched attempt, as it now stands. */
export function UnmatchedActions({ unmatched, onVoid }: UnmatchedActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAtDesk = useIsAtDesk();
  const { id: unmatchedId, jobId, status, problems } = unmatched;

  if (status === 'void') return <UndoVoid unmatched={unmatched} />;
  if (jobId) {
    return (
      <Button
        label={t('history.record.openJob')}
        onPress={() => navigation.navigate('JobDetail', { jobId })}
      />
    );
  }
  const isValid = Object.keys(problems).length === 0;
  return (
    <>
      <View
        className={
          isAtDesk
            ? 'flex-row gap-2 web:!basis-auto'
            : 'flex-row flex-wrap gap-2'
        }
      >
        <Button
          label={t('unmatched.void.action')}
          variant="outline"
          size="small"
          className="grow"
          onPress={onVoid}
        />
        {isValid && (
          <Button
            label={t('unmatched.make.action')}
            variant="outline"
            size="small"
            className="grow"
            onPress={() => navigation.navigate('MakeJob', { unmatchedId })}
          />
        )}
      </View>
      {isValid && (
        <Button
          label={t('unmatched.file.action')}
          onPress={() => navigation.navigate('FileAttempt', { unmatchedId })}
        />
      )}
    </>
  );
}
