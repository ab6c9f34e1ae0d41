import { useEffect } from 'react';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { showConfirmation } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useOutbox } from '@/lib/hooks/useOutbox';
import { haptics } from '@/lib/services/haptics/haptics';

import { useAttemptState } from './AttemptContext';

/** Leaves once the attempt is saved, and asks before leaving loses anything. */
export function LeaveGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outbox = useOutbox();
  const id = useAttemptState(({ draft }) => draft.id);
  const isSaved = useAttemptState(({ saveStatus }) => saveStatus === 'saved');
  const isEdit = useAttemptState((state) => state.isEdit);
  const hasInput = useAttemptState((state) => state.hasInput);
  const hasAutosaveFailed = useAttemptState((state) => state.hasAutosaveFailed);

  // If this fails the edit stays stored, and the attempt's card says so.
  const discardEdit = () => void outbox.discardEdit(id).catch(() => undefined);

  const wouldLose = !isSaved && (isEdit ? hasInput : hasAutosaveFailed);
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
    if (!isSaved) return;
    haptics.saved();
    showConfirmation(t('attempts.saved'));
    navigation.goBack();
  }, [isSaved, navigation, t]);

  useEffect(() => {
    if (isSaved || wouldLose || !hasInput) return undefined;
    return navigation.addListener('beforeRemove', () =>
      showConfirmation(t('attempts.draftKept'))
    );
  }, [isSaved, wouldLose, hasInput, navigation, t]);

  return question;
}
