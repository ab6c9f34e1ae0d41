import { useState } from 'react';

import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useClients } from '@/lib/hooks/office/useClients';
import { byName } from '@/lib/office/people';

import { ClientDialog } from './ClientDialog';
import { type BoundProps, FormSelect } from './FormSelect';

interface ClientPickerProps<
  Values extends FieldValues,
> extends BoundProps<Values> {
  /** Makes the client optional, under this label. */
  blankLabel?: string;
  /** The chosen client's name, for when the list has not loaded. */
  knownName?: string;
}

/** Picks a client, or adds one on the spot. */
export function ClientPicker<Values extends FieldValues>({
  knownName,
  ...select
}: ClientPickerProps<Values>) {
  const { t } = useTranslation();
  const clients = useClients();
  const { field } = useController({
    control: select.control,
    name: select.name,
  });
  const [newName, setNewName] = useState<string | null>(null);
  return (
    <>
      <FormSelect
        {...select}
        options={[...(clients.data ?? [])]
          .sort(byName)
          .map(({ id, name }) => ({ value: id, label: name }))}
        source={{ query: clients, meanwhile: knownName }}
        addition={{ label: t('office.clients.add'), onPress: setNewName }}
      />
      {newName !== null && (
        <ClientDialog
          suggestedName={newName}
          onSaved={({ id }) => {
            field.onChange(id);
            setNewName(null);
          }}
          onClose={() => setNewName(null)}
        />
      )}
    </>
  );
}
