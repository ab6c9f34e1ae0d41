import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RECIPIENT_KINDS, type RecipientKind } from '@psf/core';

import { FormInput } from '@/components/ui/FormInput';
import type { JobValues } from '@/lib/office/jobForm';

import { FormChips } from './FormChips';
import { FieldRow } from './FormSection';
import { PROPER_NAME } from './inputPresets';

interface RecipientFieldsProps {
  form: UseFormReturn<JobValues>;
  isNew: boolean;
  autoFocus: boolean;
}

export function RecipientFields({
  form,
  isNew,
  autoFocus,
}: RecipientFieldsProps) {
  const { t } = useTranslation();
  const { control, getFieldState, setValue } = form;

  // A business is served at work, unless the coordinator has said otherwise.
  const suggestAddressKind = (kind: RecipientKind) => {
    const name = 'addresses.0.addressKind';
    if (!isNew || getFieldState(name).isTouched) return;
    setValue(name, kind === 'business' ? 'work' : 'home', {
      shouldDirty: true,
    });
  };

  return (
    <FieldRow>
      <FormInput
        control={control}
        name="recipientName"
        label={t('jobs.label.recipientName')}
        autoFocus={autoFocus}
        {...PROPER_NAME}
      />
      <FormChips
        control={control}
        name="recipientKind"
        label={t('jobs.label.recipientKind')}
        choices={RECIPIENT_KINDS}
        labelOf={(kind) => t(`jobs.recipientKind.${kind}`)}
        onChanged={suggestAddressKind}
      />
    </FieldRow>
  );
}
