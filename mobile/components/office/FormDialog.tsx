import { type ReactNode, useState } from 'react';

import { View } from 'react-native';

import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import type { Editor } from '@/lib/hooks/office/useEditor';

import { OfflineWarning, SaveFailure } from './SaveFailure';

interface FormDialogProps<Values extends FieldValues> {
  title: string;
  message?: string;
  editor: Editor<Values>;
  onClose: () => void;
  children: ReactNode;
}

/** A short form over whatever screen is open, which keeps its own state. */
export function FormDialog<Values extends FieldValues>({
  title,
  message,
  editor,
  onClose,
  children,
}: FormDialogProps<Values>) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const stay = () => setIsAsking(false);
  const cancel = () => (editor.isDirty ? setIsAsking(true) : onClose());

  // One dialog changes its content: iOS will not show two side by side.
  if (isAsking) {
    return (
      <Dialog
        title={t('common.leave.title')}
        onDismiss={stay}
        actions={[
          { label: t('common.leave.stay'), onPress: stay },
          {
            label: t('common.leave.discard'),
            variant: 'danger',
            onPress: onClose,
          },
        ]}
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
          label: t('common.save'),
          loading: editor.isSaving,
          onPress: editor.submit,
        },
      ]}
    >
      <View className="gap-5">{children}</View>
      {editor.failure ? (
        <SaveFailure failure={editor.failure} />
      ) : (
        <OfflineWarning />
      )}
    </Dialog>
  );
}
