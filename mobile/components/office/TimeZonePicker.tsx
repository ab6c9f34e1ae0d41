import { type UseFormReturn, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Job, type Point, US_TIME_ZONES } from '@psf/core';

import { Select } from '@/components/ui/Select';
import { usePinZone } from '@/lib/hooks/office/usePin';
import type { JobValues } from '@/lib/office/jobForm';
import { zoneLabel, zoneToSave } from '@/lib/office/jobZone';

interface TimeZonePickerProps {
  form: UseFormReturn<JobValues>;
  job: Job | undefined;
  /** The pin that saving would give the job, once it is known. */
  pin: Point | undefined;
}

export function TimeZonePicker({ form, job, pin }: TimeZonePickerProps) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const {
    field: { ref, value: lastChoice, onChange },
    fieldState,
  } = useController({ control, name: 'timeZone' });
  const chosen = useWatch({
    control,
    compute: (values) => zoneToSave(values, job),
  });
  const pinZone = usePinZone(pin);
  const fromPin = pinZone
    ? t('office.zone.namedFromPin', { zone: zoneLabel(pinZone) })
    : t('office.zone.fromPin');

  return (
    <Select
      field={{
        ref,
        label: t('jobs.label.timeZone'),
        hint: chosen === lastChoice ? undefined : t('office.zone.lapsed'),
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
        setValue('isZonePicked', true);
        onChange(timeZone);
      }}
    />
  );
}
