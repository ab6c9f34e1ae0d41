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

export interface ControlledSelectProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Makes blank a choice of its own, under this label. */
  blankLabel?: string;
  /** The chosen value's name, for when the options have not loaded. */
  knownName?: string;
  hint?: string;
}

interface AddDialogProps {
  suggestedName: string;
  onSaved: (record: { id: string }) => void;
  onClose: () => void;
}

interface FormSelectProps<
  Values extends FieldValues,
> extends ControlledSelectProps<Values> {
  label: string;
  options: Option[];
  /** Where the options come from. */
  source?: UseQueryResult;
  /** What must be done before there are options. */
  prerequisite?: string;
  /** A dialog that makes a new option, which is then chosen. */
  addAction?: { label: string; Dialog: (props: AddDialogProps) => ReactNode };
  onChanged?: () => void;
  /** Called for any choice, even of the value that it had. */
  onPicked?: () => void;
}

/** A picker bound to one field of a form. */
export function FormSelect<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  blankLabel,
  knownName,
  hint,
  source,
  prerequisite,
  addAction,
  onChanged,
  onPicked,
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
          hint,
          placeholder: prerequisite,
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
            prerequisite && <Notice message={prerequisite} />
          )
        }
        addAction={addAction && { label: addAction.label, onPress: setNewName }}
        onChange={(chosen) => {
          onPicked?.();
          if (chosen === value) return;
          onChange(chosen);
          onChanged?.();
        }}
      />
      {addAction && newName !== null && (
        <addAction.Dialog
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
