import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { US_TIME_ZONES } from '@psf/core';

import { Select } from '@/components/ui/Select';
import type { FormAddress } from '@/lib/hooks/office/useAddress';
import { usePinPreview, usePinZone } from '@/lib/hooks/office/usePin';
import { zoneLabel, zoneToSave } from '@/lib/office/jobZone';

export function TimeZonePicker({ address }: { address: FormAddress }) {
  const { t } = useTranslation();
  const { form, name, values, stored } = address;
  const { control, setValue } = form;
  const {
    field: { ref, onChange },
    fieldState,
  } = useController({ control, name: `${name}.timeZone` });
  const chosen = zoneToSave(values, stored);
  const pinZone = usePinZone(usePinPreview(values, stored).pin);
  const fromPin = pinZone
    ? t('office.zone.namedFromPin', { zone: zoneLabel(pinZone) })
    : t('office.zone.fromPin');

  return (
    <Select
      field={{
        ref,
        label: t('jobs.label.timeZone'),
        hint: chosen === values.timeZone ? undefined : t('office.zone.lapsed'),
        error: fieldState.error?.message,
        shown: zoneLabel(chosen),
      }}
      options={[
        { value: '', label: fromPin },
        ...Object.values(US_TIME_ZONES).map(([value]) => ({
          value,
          label: zoneLabel(value),
        })),
      ]}
      value={chosen}
      onChange={(timeZone) => {
        setValue(`${name}.isZonePicked`, true);
        onChange(timeZone);
      }}
    />
  );
}
