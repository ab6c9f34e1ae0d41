import { useTranslation } from 'react-i18next';

import type { Client } from '@psf/core';

import { FormInput } from '@/components/ui/FormInput';
import { useReloadClient, useSaveClient } from '@/lib/hooks/office/useClients';
import { useEditor } from '@/lib/hooks/office/useEditor';
import { clientResolver, toClientInput } from '@/lib/office/clientForm';
import { formMerge } from '@/lib/office/merging/merge';

import { FormDialog } from './FormDialog';
import { PROPER_NAME } from './inputPresets';

interface ClientDialogProps {
  /** The client to rename. Without one it adds a client. */
  client?: Client;
  suggestedName?: string;
  onSaved: (client: Client) => void;
  onClose: () => void;
}

export function ClientDialog({
  client,
  suggestedName = '',
  onSaved,
  onClose,
}: ClientDialogProps) {
  const { t } = useTranslation();
  const saveClient = useSaveClient();
  const reload = useReloadClient();
  const editor = useEditor({
    kind: 'client',
    record: client,
    valuesOf: (opened) => ({ name: opened?.name ?? suggestedName }),
    resolver: clientResolver,
    save: (values, target) => saveClient(toClientInput(values), target),
    sharing: {
      kind: 'client',
      reload,
      merge: formMerge({ name: t('office.clients.name') }),
    },
    onSaved,
  });
  return (
    <FormDialog
      title={t(client ? 'office.clients.rename' : 'office.clients.add')}
      editor={editor}
      onClose={onClose}
    >
      <FormInput
        control={editor.form.control}
        name="name"
        label={t('office.clients.name')}
        autoFocus
        {...PROPER_NAME}
        onSubmitEditing={editor.submit}
      />
    </FormDialog>
  );
}
