import { type ReactNode, use, useState } from 'react';

import { View } from 'react-native';

import { usePreventRemove } from '@react-navigation/native';

import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { DiscardDialog } from '@/components/ui/useLeaveGuard';
import { useFocusReturn } from '@/components/ui/webFocus';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';
import type { Editor } from '@/lib/hooks/office/useEditor';

import { LeaveGuardContext } from './EditorLayout';
import { OfflineWarning, ResumedNote, SaveFailure } from './FormBanners';

interface FormDialogProps<Values extends FieldValues> {
  title: string;
  message?: string;
  saveLabel?: string;
  editor: Editor<Values>;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a dialog. The screen under it keeps its state. */
export function FormDialog<Values extends FieldValues>({
  title,
  message,
  saveLabel,
  editor,
  onClose,
  children,
}: FormDialogProps<Values>) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancel = () => (editor.isDirty ? setIsConfirming(true) : onClose());
  const isScreenGuarded = use(LeaveGuardContext);
  useFocusReturn();
  useUnloadWarning(editor.isDirty);
  // A browser's Back button would take the screen from under the dialog.
  usePreventRemove(editor.isDirty && !isScreenGuarded, cancel);

  // This replaces the form, because iOS cannot show two dialogs at once.
  if (isConfirming) {
    return (
      <DiscardDialog
        onStay={() => setIsConfirming(false)}
        onDiscard={onClose}
      />
    );
  }
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={cancel}
      actions={[
        { label: t('common.cancel'), onPress: cancel },
        {
          label: saveLabel ?? t('common.save'),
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
