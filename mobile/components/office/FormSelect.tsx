import { type ReactNode, useEffect, useRef, useState } from 'react';

import type { UseQueryResult } from '@tanstack/react-query';

import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { FocusRef } from '@/components/ui/PickerField';
import { type Option, Select } from '@/components/ui/Select';
import { findOptions } from '@/lib/office/choiceSearch';

import { QueryPlaceholder, placeholderName } from './QueryPlaceholder';

export interface BoundProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Makes blank a choice of its own, under this label. */
  blankLabel?: string;
  /** The chosen value's name, for when the options have not loaded. */
  knownName?: string;
}

interface AdditionProps {
  suggestedName: string;
  onSaved: (record: { id: string }) => void;
  onClose: () => void;
}

interface FormSelectProps<
  Values extends FieldValues,
> extends BoundProps<Values> {
  label: string;
  options: Option[];
  /** Where the options come from. */
  source?: UseQueryResult;
  /** What must be done before there are options. */
  awaited?: string;
  /** A dialog that makes a new option, which is then chosen. */
  addition?: { label: string; Dialog: (props: AdditionProps) => ReactNode };
  onChanged?: () => void;
}

/** A picker bound to one field of a form. */
export function FormSelect<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  blankLabel,
  knownName,
  source,
  awaited,
  addition,
  onChanged,
}: FormSelectProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [newName, setNewName] = useState<string | null>(null);
  const isWaiting = source !== undefined && source.data === undefined;

  // The row that opened the dialog has gone, so the focus comes back here.
  const picker = useRef<Parameters<FocusRef>[0]>(null);
  useEffect(() => {
    if (newName !== null) return () => picker.current?.focus();
  }, [newName]);

  return (
    <>
      <Select
        field={{
          ref: (node) => {
            picker.current = node;
            ref(node);
          },
          label,
          placeholder: awaited,
          error: fieldState.error?.message,
          shown: value ? (knownName ?? placeholderName(source)) : undefined,
        }}
        options={
          blankLabel ? [{ value: '', label: blankLabel }, ...options] : options
        }
        value={value}
        find={findOptions}
        notice={
          isWaiting ? (
            <QueryPlaceholder
              query={source}
              offlineMessage={t('office.form.choicesOffline')}
            />
          ) : (
            awaited && <Notice message={awaited} />
          )
        }
        addition={addition && { label: addition.label, onPress: setNewName }}
        onChange={(chosen) => {
          if (chosen === value) return;
          onChange(chosen);
          onChanged?.();
        }}
      />
      {addition && newName !== null && (
        <addition.Dialog
          suggestedName={newName}
          onSaved={({ id }) => {
            onChange(id);
            setNewName(null);
          }}
          onClose={() => setNewName(null)}
        />
      )}
    </>
  );
}
