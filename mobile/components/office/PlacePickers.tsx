import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { STATE_NAMES } from '@psf/core';

import { useCounties } from '@/lib/hooks/office/useCounties';

import { type BoundProps, FormSelect } from './FormSelect';

const STATES = Object.entries(STATE_NAMES).map(([value, label]) => ({
  value,
  label,
}));

/** `onChanged` is to clear the county. */
export function StatePicker<Values extends FieldValues>(
  select: BoundProps<Values> & { onChanged: () => void }
) {
  const { t } = useTranslation();
  return (
    <FormSelect
      {...select}
      label={t('office.job.label.state')}
      options={STATES}
    />
  );
}

export function CountyPicker<Values extends FieldValues>({
  stateName,
  ...select
}: BoundProps<Values> & { stateName: BoundProps<Values>['name'] }) {
  const { t } = useTranslation();
  const { control, name } = select;
  const state: string = useWatch({ control, name: stateName });
  const county: string = useWatch({ control, name });
  const counties = useCounties(state);
  return (
    <FormSelect
      {...select}
      label={t('office.job.label.county')}
      options={(counties.data ?? []).map((value) => ({ value, label: value }))}
      source={state === '' ? undefined : counties}
      knownName={county}
      awaited={state === '' ? t('office.form.stateFirst') : undefined}
    />
  );
}
