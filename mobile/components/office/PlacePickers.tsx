import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { STATE_NAMES } from '@psf/core';

import { useCounties } from '@/lib/hooks/office/useCounties';
import { countyOptions } from '@/lib/office/countyOptions';

import { type ControlledSelectProps, FormSelect } from './FormSelect';

export const STATE_OPTIONS = Object.entries(STATE_NAMES).map(
  ([value, label]) => ({
    value,
    label,
  })
);

/** The caller clears the county in `onChanged`. */
export function StatePicker<Values extends FieldValues>(
  select: ControlledSelectProps<Values> & { onChanged: () => void }
) {
  const { t } = useTranslation();
  return (
    <FormSelect
      {...select}
      label={t('jobs.label.state')}
      options={STATE_OPTIONS}
    />
  );
}

export function CountyPicker<Values extends FieldValues>({
  stateName,
  first,
  ...select
}: ControlledSelectProps<Values> & {
  stateName: ControlledSelectProps<Values>['name'];
  /** The counties to list before the rest. */
  first?: readonly string[];
  onPicked?: () => void;
}) {
  const { t } = useTranslation();
  const { control, name } = select;
  const state: string = useWatch({ control, name: stateName });
  const county: string = useWatch({ control, name });
  const counties = useCounties(state);
  return (
    <FormSelect
      {...select}
      label={t('jobs.label.county')}
      options={countyOptions(state, counties.data ?? [], first)}
      source={state === '' ? undefined : counties}
      knownName={county}
      prerequisite={state === '' ? t('office.form.stateFirst') : undefined}
    />
  );
}
