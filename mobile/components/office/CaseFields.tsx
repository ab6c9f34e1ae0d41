import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FEDERAL, stateName } from '@psf/core';

import { FormInput } from '@/components/ui/FormInput';
import type { JobValues } from '@/lib/office/jobForm';

import { FieldRow } from './FormSection';
import { FormSelect } from './FormSelect';
import { STATE_OPTIONS } from './PlacePickers';
import { ReceivedField } from './ReceivedField';
import { PROPER_NAME, VERBATIM } from './inputPresets';

interface CaseFieldsProps {
  control: Control<JobValues>;
}

function JurisdictionPicker({ control }: CaseFieldsProps) {
  const { t } = useTranslation();
  const state = useWatch({ control, name: 'addresses.0.state' });
  return (
    <FormSelect
      control={control}
      name="jurisdiction"
      label={t('jobs.label.jurisdiction')}
      blankLabel={
        state
          ? t('jobEditor.jurisdiction.namedFromAddress', {
              state: stateName(state),
            })
          : t('jobEditor.jurisdiction.fromAddress')
      }
      options={[{ value: FEDERAL, label: t('jobs.federal') }, ...STATE_OPTIONS]}
    />
  );
}

/** What the papers say of the case, and when they came. All of it is optional. */
export function CaseFields({ control }: CaseFieldsProps) {
  const { t } = useTranslation();
  const properName = (name: 'court' | 'plaintiff' | 'defendant') => (
    <FormInput
      control={control}
      name={name}
      label={t(`jobs.label.${name}`)}
      {...PROPER_NAME}
    />
  );
  return (
    <>
      <FieldRow>
        {properName('court')}
        <JurisdictionPicker control={control} />
      </FieldRow>
      <FieldRow>
        {properName('plaintiff')}
        {properName('defendant')}
      </FieldRow>
      <FieldRow>
        <FormInput
          control={control}
          name="clientReference"
          label={t('jobs.label.clientReference')}
          {...VERBATIM}
        />
        <ReceivedField control={control} />
      </FieldRow>
    </>
  );
}
