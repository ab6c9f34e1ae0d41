import { useRef, useState } from 'react';

import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { useUnloadWarning } from '@/hooks/useUnloadWarning';

import { Dialog } from './Dialog';

/**
 * Asks before typed text is dropped. Render `question`, and call `leave` to go
 * back unasked after a save.
 */
export function useLeaveGuard(isDirty: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isLeaving = useRef(false);

  useUnloadWarning(isDirty);
  usePreventRemove(isDirty, ({ data }) =>
    isLeaving.current
      ? navigation.dispatch(data.action)
      : setHeldAction(data.action)
  );

  const stay = () => setHeldAction(null);
  return {
    leave: () => {
      isLeaving.current = true;
      navigation.goBack();
    },
    question: heldAction && (
      <Dialog
        title={t('common.leave.title')}
        onDismiss={stay}
        actions={[
          { label: t('common.leave.stay'), onPress: stay },
          {
            label: t('common.leave.discard'),
            variant: 'danger',
            onPress: () => {
              stay();
              navigation.dispatch(heldAction);
            },
          },
        ]}
      />
    ),
  };
}
