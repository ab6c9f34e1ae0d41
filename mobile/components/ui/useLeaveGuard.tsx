import { useState } from 'react';

import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { useUnloadWarning } from '@/hooks/useUnloadWarning';

import { Dialog } from './Dialog';

interface DialogText {
  title?: string;
  message?: string;
}

interface DiscardDialogProps extends DialogText {
  onStay: () => void;
  onDiscard: () => void;
}

export function DiscardDialog({
  title,
  message,
  onStay,
  onDiscard,
}: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title ?? t('common.leave.title')}
      message={message}
      onDismiss={onStay}
      actions={[
        { label: t('common.leave.stay'), onPress: onStay },
        {
          label: t('common.leave.discard'),
          variant: 'danger',
          onPress: onDiscard,
        },
      ]}
    />
  );
}

/** Asks before a screen's typed text is dropped. Render what it returns. */
export function useLeaveGuard(
  isDirty: boolean,
  dialogText?: DialogText,
  onDiscard?: () => void
) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null
  );
  useUnloadWarning(isDirty);
  usePreventRemove(isDirty, ({ data }) => setPendingAction(data.action));

  return (
    pendingAction && (
      <DiscardDialog
        {...dialogText}
        onStay={() => setPendingAction(null)}
        onDiscard={() => {
          setPendingAction(null);
          onDiscard?.();
          navigation.dispatch(pendingAction);
        }}
      />
    )
  );
}
