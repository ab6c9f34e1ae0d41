import { useEffect } from 'react';

import { StackActions, useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { showConfirmation } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { closingText, draftKeptText } from '@/lib/attempts/otherJobWording';
import { waitingCopiesOf } from '@/lib/attempts/otherJobs';
import { useOutbox } from '@/lib/hooks/useOutbox';
import { haptics } from '@/lib/services/haptics/haptics';

import { useAttemptContext, useAttemptState } from './AttemptContext';

/**
 * Leaves once the attempt is saved, for the next job at this door if one is
 * waiting. Asks before leaving loses anything.
 */
export function LeaveGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outbox = useOutbox();
  const { controller } = useAttemptContext();
  const id = useAttemptState(({ draft }) => draft.id);
  const isDone = useAttemptState(
    ({ saveStatus }) => saveStatus === 'saved' || saveStatus === 'discarded'
  );
  const isEdit = useAttemptState((state) => state.isEdit);
  const hasInput = useAttemptState((state) => state.hasInput);
  const hasAutosaveFailed = useAttemptState((state) => state.hasAutosaveFailed);

  // If this fails the edit stays stored, and the attempt's card says so.
  const discardEdit = () => void outbox.discardEdit(id).catch(() => undefined);

  const wouldLose = !isDone && (isEdit ? hasInput : hasAutosaveFailed);
  const question = useLeaveGuard(
    wouldLose,
    isEdit
      ? { message: t('attempts.leave.editDetail') }
      : {
          title: t('attempts.leave.unsavedTitle'),
          message: t('attempts.leave.unsavedDetail'),
        },
    isEdit ? discardEdit : undefined
  );

  useEffect(() => {
    if (!isDone) return;
    const { draft, savedCount } = controller.getState();
    if (savedCount > 0) haptics.saved();
    showConfirmation(closingText(savedCount));
    const next = !isEdit && waitingCopiesOf(draft, outbox.snapshot())[0];
    if (!next) return navigation.goBack();
    const params = { jobId: next.jobId, resumesDraft: true };
    navigation.dispatch(StackActions.replace('NewAttempt', params));
  }, [isDone, isEdit, controller, outbox, navigation]);

  useEffect(() => {
    if (isDone || wouldLose || !hasInput) return undefined;
    return navigation.addListener('beforeRemove', () => {
      const { draft } = controller.getState();
      const waiting = waitingCopiesOf(draft, outbox.snapshot());
      showConfirmation(draftKeptText(waiting.length));
    });
  }, [isDone, wouldLose, hasInput, controller, outbox, navigation]);

  return question;
}
