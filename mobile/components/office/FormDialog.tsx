import { type ReactNode, use, useState } from 'react';

import { View } from 'react-native';

import { usePreventRemove } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { DiscardDialog } from '@/components/ui/useLeaveGuard';
import { useFocusReturn } from '@/components/ui/webFocus';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';
import type { SaveState } from '@/lib/hooks/office/useEditor';
import { useKeepLayout } from '@/lib/hooks/useIsDesk';

import { LeaveGuardContext } from './EditorLayout';
import { OfflineWarning, ResumedNote, SaveFailure } from './FormBanners';
import { ReviewDialog } from './ReviewDialog';

export interface FormDialogProps {
  title: string;
  message?: string;
  saveLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  editor: SaveState;
  onClose: () => void;
  children?: ReactNode;
}

/** A short form in a dialog. The screen under it keeps its state. */
export function FormDialog({
  title,
  message,
  saveLabel,
  cancelLabel,
  isDestructive,
  editor,
  onClose,
  children,
}: FormDialogProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancel = () => (editor.isDirty ? setIsConfirming(true) : onClose());
  const isScreenGuarded = use(LeaveGuardContext);
  useFocusReturn();
  useKeepLayout();
  useUnloadWarning(editor.isDirty);
  // A browser's Back button would take the screen from under the dialog.
  usePreventRemove(editor.isDirty && !isScreenGuarded, cancel);

  // These replace the form, because iOS cannot show two dialogs at once.
  if (isConfirming) {
    return (
      <DiscardDialog
        onStay={() => setIsConfirming(false)}
        onDiscard={onClose}
      />
    );
  }
  if (editor.review) return <ReviewDialog review={editor.review} />;
  return (
    <Dialog
      title={title}
      message={message}
      // A save that is on its way cannot be called back.
      onDismiss={editor.isSaving ? undefined : cancel}
      actions={[
        {
          label: cancelLabel ?? t('common.cancel'),
          disabled: editor.isSaving,
          onPress: cancel,
        },
        {
          label: saveLabel ?? t('common.save'),
          variant: isDestructive ? 'danger' : 'primary',
          loading: editor.isSaving,
          onPress: editor.submit,
        },
      ]}
    >
      {editor.isResumed && <ResumedNote />}
      <View className="gap-5">{children}</View>
      {editor.failure ? (
        <SaveFailure failure={editor.failure} />
      ) : (
        <OfflineWarning />
      )}
    </Dialog>
  );
}
