import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormInput } from '@/components/ui/FormInput';
import type { Editor } from '@/lib/hooks/office/useEditor';
import type { JobValues } from '@/lib/office/jobForm';

import { FieldRow } from './FormSection';
import { CountyPicker, StatePicker } from './PlacePickers';
import { PROPER_NAME } from './inputPresets';

export function AddressFields({ editor }: { editor: Editor<JobValues> }) {
  const { t } = useTranslation();
  const { control, setValue } = editor.form;
  const { field: street } = useController({ control, name: 'addressLine' });
  const handleStreet = (text: string) => {
    const isPasted = text.length > street.value.length + 1;
    street.onChange(text);
    if (isPasted) editor.normalizeValues();
  };
  return (
    <>
      <FormInput
        control={control}
        name="addressLine"
        label={t('jobs.label.addressLine')}
        hint={t('office.job.wholeAddress')}
        {...PROPER_NAME}
        // A one-line box would drop the break between a pasted street and city.
        multiline
        style={{ minHeight: 48 }}
        onChangeText={handleStreet}
        onBlur={editor.normalizeValues}
      />
      <FieldRow>
        <FormInput
          control={control}
          name="city"
          label={t('jobs.label.city')}
          {...PROPER_NAME}
        />
        <StatePicker
          control={control}
          name="state"
          onChanged={() => setValue('county', '', { shouldDirty: true })}
        />
      </FieldRow>
      <FieldRow>
        <FormInput
          control={control}
          name="postcode"
          label={t('jobs.label.postcode')}
          inputMode="numeric"
          autoComplete="off"
        />
        <CountyPicker
          control={control}
          name="county"
          stateName="state"
        />
      </FieldRow>
    </>
  );
}
