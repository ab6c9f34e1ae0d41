import { type FieldValues, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { STATE_NAMES } from '@psf/core';

import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useCounties } from '@/lib/hooks/office/useCounties';

import { type BoundProps, FormSelect } from './FormSelect';

const STATES = Object.entries(STATE_NAMES).map(([value, label]) => ({
  value,
  label,
}));

interface PlacePickersProps<Values extends FieldValues> {
  control: BoundProps<Values>['control'];
  stateField: BoundProps<Values>['name'];
  countyField: BoundProps<Values>['name'];
  /** Makes the county optional, under this label. */
  anyCountyLabel?: string;
}

/** A state, and one of its counties. A new state clears the county. */
export function PlacePickers<Values extends FieldValues>({
  control,
  stateField,
  countyField,
  anyCountyLabel,
}: PlacePickersProps<Values>) {
  const { t } = useTranslation();
  const state: string = useWatch({ control, name: stateField });
  const { field: county } = useController({ control, name: countyField });
  const counties = useCounties(state);
  return (
    <>
      <FormSelect
        control={control}
        name={stateField}
        label={t('office.job.label.state')}
        options={STATES}
        onChanged={() => county.onChange('')}
      />
      {state === '' ? (
        <Field label={t('office.job.label.county')}>
          <Text
            variant="large"
            tone="muted"
            className="py-3"
          >
            {t('office.form.stateFirst')}
          </Text>
        </Field>
      ) : (
        <FormSelect
          control={control}
          name={countyField}
          label={t('office.job.label.county')}
          options={(counties.data ?? []).map((name) => ({
            value: name,
            label: name,
          }))}
          blankLabel={anyCountyLabel}
          source={{ query: counties, meanwhile: county.value }}
        />
      )}
    </>
  );
}
