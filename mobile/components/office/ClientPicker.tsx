import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useClients } from '@/lib/hooks/office/useClients';
import { byName } from '@/lib/office/people';

import { ClientDialog } from './ClientDialog';
import { type ControlledSelectProps, FormSelect } from './FormSelect';

/** Picks a client, or adds one on the spot. */
export function ClientPicker<Values extends FieldValues>(
  select: ControlledSelectProps<Values>
) {
  const { t } = useTranslation();
  const clients = useClients();
  return (
    <FormSelect
      {...select}
      label={t('jobs.label.clientId')}
      options={[...(clients.data ?? [])]
        .sort(byName)
        .map(({ id, name }) => ({ value: id, label: name }))}
      source={clients}
      addAction={{ label: t('office.clients.add'), Dialog: ClientDialog }}
    />
  );
}
