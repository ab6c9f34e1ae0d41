import type { UseQueryResult } from '@tanstack/react-query';

import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { keyMatcher, searchKey } from '@psf/core';

import { failureText, isUnreachable } from '@/components/sync/Failure';
import { PickerField } from '@/components/ui/PickerField';
import { type Option, Select } from '@/components/ui/Select';

export interface BoundProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
}

interface FormSelectProps<
  Values extends FieldValues,
> extends BoundProps<Values> {
  options: Option[];
  /** Makes blank a choice of its own, under this label. */
  blankLabel?: string;
  /** Where the options come from, and what to show until they have. */
  source?: { query: UseQueryResult; meanwhile?: string };
  addition?: { label: string; onPress: (query: string) => void };
  onChanged?: () => void;
}

// A state is also found by its postal code.
const matches = ({ label, value }: Option, query: string) =>
  keyMatcher(query)(searchKey(label)) || value === query.trim().toUpperCase();

/** A picker bound to one field of a form. */
export function FormSelect<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  blankLabel,
  source,
  addition,
  onChanged,
}: FormSelectProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const error = fieldState.error?.message;

  if (source && source.query.data === undefined) {
    const { error: failure, refetch } = source.query;
    const reason = isUnreachable(failure)
      ? t('office.form.choicesOffline')
      : failureText(failure);
    return (
      <PickerField
        label={label}
        hint={failure ? reason : undefined}
        error={error}
        shown={value === '' ? blankLabel : source.meanwhile}
        placeholder={t(failure ? 'common.retry' : 'common.loading')}
        onPress={() => void refetch()}
      />
    );
  }
  return (
    <Select
      label={label}
      error={error}
      options={
        blankLabel ? [{ value: '', label: blankLabel }, ...options] : options
      }
      value={value}
      matches={matches}
      addition={addition}
      onChange={(chosen) => {
        if (chosen === value) return;
        onChange(chosen);
        onChanged?.();
      }}
    />
  );
}
