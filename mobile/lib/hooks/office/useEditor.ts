import { useEffect, useState } from 'react';

import { useMutation } from '@tanstack/react-query';

import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  useForm,
  useFormState,
} from 'react-hook-form';

import type { SaveTarget } from '@/lib/office/createOrUpdate';
import {
  fieldForPath,
  hasRemoteChanges,
  isEqual,
  mergeEdits,
} from '@/lib/office/forms';
import {
  EditedWhileSavingError,
  FieldSaveError,
  fieldErrorsOf,
  hasErrorCode,
} from '@/lib/office/saveErrors';
import type { FormKind, RecordByFormKind } from '@/lib/office/unsavedForms';
import { randomId } from '@/lib/services/ids/randomId';

import { useRetainUnsavedForm, useUnsavedForm } from './useUnsavedForms';

interface EditorOptions<Values extends FieldValues, Kind, Saved> {
  kind: Kind;
  /** Undefined for a new record. Only the first render's counts. */
  record: Saved | undefined;
  valuesOf: (record?: Saved) => Values;
  /** The fields that typed text should be moved to, or respelled in. */
  tidied?: (values: Values, opened?: Saved) => Partial<Values>;
  resolver: Resolver<Values>;
  save: (values: Values, target: SaveTarget<Saved>) => Promise<Saved>;
  /** For a record that the backend refuses to change once it is stale. */
  reread?: (opened: Saved) => Promise<Saved>;
  onSaved: (saved: Saved) => void;
}

/** A form over one record at the backend. No failure loses what was typed. */
export function useEditor<Values extends FieldValues, Kind extends FormKind>({
  kind,
  record,
  valuesOf,
  tidied,
  resolver,
  save,
  reread,
  onSaved,
}: EditorOptions<Values, Kind, RecordByFormKind[Kind]>) {
  const resumed = useUnsavedForm(kind, record?.id);
  const [opened, setOpened] = useState(resumed?.record ?? record);
  const [newId] = useState(() => resumed?.newId ?? randomId());
  const [failure, setFailure] = useState<unknown>(null);
  const form = useForm<Values>({
    defaultValues: valuesOf(opened) as DefaultValues<Values>,
    resolver,
  });
  const { isDirty, isSubmitted } = useFormState({ control: form.control });

  useEffect(() => {
    if (!resumed) return;
    form.reset(resumed.values as Values, { keepDefaultValues: true });
  }, [form, resumed]);
  useRetainUnsavedForm(resumed, () =>
    isDirty ? { kind, record: opened, newId, values: form.getValues() } : null
  );

  const tidy = () => {
    const changes = Object.entries(tidied?.(form.getValues(), opened) ?? {});
    for (const [field, value] of changes) {
      form.setValue(field as Path<Values>, value, { shouldDirty: true });
    }
    if (isSubmitted && changes.length > 0) void form.trigger();
  };

  // A failure's banner makes way for the keyboard once typing resumes.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && setFailure(null),
      }),
    [form]
  );

  const rebase = (newer: RecordByFormKind[Kind], values: Values) => {
    setOpened(newer);
    form.reset(valuesOf(newer));
    form.reset(values, { keepDefaultValues: true });
  };

  const finish = (saved: RecordByFormKind[Kind], sent: Values) => {
    const typed = form.getValues();
    if (isEqual(sent, typed)) return onSaved(saved);
    // The next save is compared with this one. A new user's still creates.
    if (reread || opened) rebase(saved, typed);
    setFailure(new EditedWhileSavingError());
  };

  const saveOverNewer = async (values: Values, error: unknown) => {
    if (!opened || !reread || !hasErrorCode('stale', error)) throw error;
    const newer = await reread(opened);
    const [before, theirs] = [valuesOf(opened), valuesOf(newer)];
    // An attempt arriving, or our own save whose reply was lost, is no news.
    if (!hasRemoteChanges(before, values, theirs))
      return save(values, { opened: newer, newId });
    rebase(newer, mergeEdits(before, form.getValues(), theirs));
    throw error;
  };

  const showFailure = (error: unknown) => {
    const faults =
      error instanceof FieldSaveError
        ? [[error.field, error.message] as const]
        : fieldErrorsOf(error);
    const placed = faults.filter(
      ([path]) => fieldForPath(path) in form.getValues()
    );
    for (const [path, message] of placed) {
      const field = fieldForPath(path) as Path<Values>;
      form.setError(field, { message }, { shouldFocus: true });
    }
    if (placed.length === 0) setFailure(error);
  };

  const { mutate, isPending } = useMutation({
    mutationFn: (values: Values) =>
      save(values, { opened, newId }).catch((error) =>
        saveOverNewer(values, error)
      ),
    // The values may hold a password.
    gcTime: 0,
  });

  return {
    form,
    opened,
    isDirty,
    isResumed: resumed !== undefined,
    tidy,
    isSaving: isPending,
    failure,
    submit: () => {
      if (isPending) return;
      setFailure(null);
      tidy();
      void form.handleSubmit((values) =>
        mutate(values, {
          onSuccess: finish,
          onError: showFailure,
        })
      )();
    },
  };
}

export type Editor<Values extends FieldValues> = Omit<
  ReturnType<typeof useEditor<Values, FormKind>>,
  'opened'
>;
