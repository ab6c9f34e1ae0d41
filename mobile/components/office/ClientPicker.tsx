import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useClients } from '@/lib/hooks/office/useClients';
import { byName } from '@/lib/office/people';

import { ClientDialog } from './ClientDialog';
import { type BoundProps, FormSelect } from './FormSelect';

/** Picks a client, or adds one on the spot. */
export function ClientPicker<Values extends FieldValues>(
  select: BoundProps<Values>
) {
  const { t } = useTranslation();
  const clients = useClients();
  return (
    <FormSelect
      {...select}
      label={t('office.job.label.clientId')}
      options={[...(clients.data ?? [])]
        .sort(byName)
        .map(({ id, name }) => ({ value: id, label: name }))}
      source={clients}
      addition={{ label: t('office.clients.add'), Dialog: ClientDialog }}
    />
  );
}
