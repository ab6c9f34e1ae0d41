import { useTranslation } from 'react-i18next';

import type { UnmatchedDetail } from '@psf/core';

import { FormInput } from '@/components/ui/FormInput';
import { showConfirmation } from '@/components/ui/toast';
import { useEditor } from '@/lib/hooks/office/useEditor';
import { useUnmatchedDecisions } from '@/lib/hooks/office/useUnmatched';
import { voidingResolver } from '@/lib/office/unmatched';

import { FormDialog } from './FormDialog';

interface VoidDialogProps {
  unmatched: UnmatchedDetail;
  onClose: () => void;
}

/** Asks why an unmatched attempt belongs on no job. */
export function VoidDialog({ unmatched, onClose }: VoidDialogProps) {
  const { t } = useTranslation();
  const decisions = useUnmatchedDecisions(unmatched);
  const editor = useEditor({
    kind: 'voiding',
    record: unmatched,
    valuesOf: () => ({ reason: '' }),
    resolver: voidingResolver,
    save: ({ reason }) => decisions.void(reason.trim()),
    onSaved: () => {
      showConfirmation(t('unmatched.void.done'));
      onClose();
    },
  });
  return (
    <FormDialog
      title={t('unmatched.void.title')}
      message={t('unmatched.void.detail')}
      saveLabel={t('unmatched.void.confirm')}
      isDestructive
      editor={editor}
      onClose={onClose}
    >
      <FormInput
        control={editor.form.control}
        name="reason"
        label={t('unmatched.void.reason')}
        autoFocus
        onSubmitEditing={editor.submit}
      />
    </FormDialog>
  );
}
