import { useEffect, useState } from 'react';

import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { confirmBriefly } from '@/components/ui/toast';
import { haptics } from '@/lib/services/haptics';

import { useAttemptState } from './AttemptContext';

/** Leaves once the attempt is saved, and asks before leaving loses anything. */
export function LeaveGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useAttemptState(({ progress }) => progress === 'saved');
  const isEdit = useAttemptState((state) => state.isEdit);
  const hasInput = useAttemptState((state) => state.hasInput);
  const isAtRisk = useAttemptState((state) => state.isDraftAtRisk);
  const [exit, setExit] = useState<NavigationAction | null>(null);

  const wouldLose = !isSaved && (isEdit ? hasInput : isAtRisk);
  usePreventRemove(wouldLose, ({ data }) => setExit(data.action));

  useEffect(() => {
    if (!isSaved) return;
    haptics.saved();
    confirmBriefly(t('attempts.saved'));
    navigation.goBack();
  }, [isSaved, navigation, t]);

  useEffect(() => {
    if (isSaved || wouldLose || !hasInput) return undefined;
    return navigation.addListener('beforeRemove', () =>
      confirmBriefly(t('attempts.draftKept'))
    );
  }, [isSaved, wouldLose, hasInput, navigation, t]);

  if (!exit) return null;
  const loss = isEdit ? 'edit' : 'risk';
  return (
    <Dialog
      title={t(`attempts.leave.${loss}Title`)}
      message={t(`attempts.leave.${loss}Detail`)}
      actions={[
        { label: t('attempts.leave.stay'), onPress: () => setExit(null) },
        {
          label: t('attempts.leave.discard'),
          variant: 'danger',
          onPress() {
            setExit(null);
            navigation.dispatch(exit);
          },
        },
      ]}
      onDismiss={() => setExit(null)}
    />
  );
}
