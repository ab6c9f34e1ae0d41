import { useEffect, useState } from 'react';

import { useMutation } from '@tanstack/react-query';

import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
  useForm,
  useFormState,
} from 'react-hook-form';

import type { SaveTarget } from '@/lib/office/createOrUpdate';
import {
  type Merge,
  fieldForPath,
  isEqual,
  mergeFields,
  showFieldErrors,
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

/** What the frame around a form needs to know of it. */
export interface SaveState {
  isDirty: boolean;
  isResumed?: boolean;
  isSaving: boolean;
  failure: unknown;
  submit: () => void;
}

export interface SavingForm<Values extends FieldValues> extends SaveState {
  form: UseFormReturn<Values>;
}

export interface EditorOptions<Values extends FieldValues, Kind, Saved> {
  kind: Kind;
  /** Undefined for a new record. Later renders cannot change it. */
  record: Saved | undefined;
  /** Tells a new record that is filled in from something from a blank one. */
  sourceId?: string;
  valuesOf: (record?: Saved) => Values;
  /** Corrections to typed values, by field, such as splitting a pasted address. */
  normalize?: (values: Values, opened?: Saved) => FieldValues;
  /** Its context is the record that the form is over. */
  resolver: Resolver<Values>;
  /** The field that shows the backend's error for a path. */
  fieldFor?: (path: string) => string;
  /** For a form in which a field holds several values, each to be merged. */
  merge?: Merge<Values>;
  save: (values: Values, target: SaveTarget<Saved>) => Promise<Saved>;
  /** Reads the record again, after the backend has refused a save as stale. */
  reload?: (opened: Saved) => Promise<Saved>;
  onSaved: (saved: Saved) => void;
}

/** A form over one record at the backend. No failure loses what was typed. */
export function useEditor<Values extends FieldValues, Kind extends FormKind>({
  kind,
  record,
  sourceId,
  valuesOf,
  normalize,
  resolver,
  fieldFor = fieldForPath,
  merge,
  save,
  reload,
  onSaved,
}: EditorOptions<Values, Kind, RecordByFormKind[Kind]>) {
  const resumed = useUnsavedForm(kind, sourceId ?? record?.id);
  const [opened, setOpened] = useState(resumed?.record ?? record);
  const [newId] = useState(() => resumed?.newId ?? randomId());
  const [failure, setFailure] = useState<unknown>(null);
  const form = useForm<Values>({
    defaultValues: valuesOf(opened) as DefaultValues<Values>,
    resolver,
    context: opened,
  });
  const { isDirty, isSubmitted } = useFormState({ control: form.control });

  useEffect(() => {
    if (!resumed) return;
    form.reset(resumed.values as Values, { keepDefaultValues: true });
  }, [form, resumed]);
  useRetainUnsavedForm(resumed, () =>
    isDirty
      ? { kind, record: opened, newId, sourceId, values: form.getValues() }
      : null
  );

  const normalizeValues = () => {
    const changes = Object.entries(normalize?.(form.getValues(), opened) ?? {});
    for (const [field, value] of changes) {
      form.setValue(field as Path<Values>, value, { shouldDirty: true });
    }
    if (isSubmitted && changes.length > 0) void form.trigger();
  };

  // Typing hides the failure banner, to leave room for the keyboard.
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
    // Later saves update the saved record. A new user is created again instead,
    // under the same id, because only that request carries the password.
    if (reload || opened) {
      rebase(saved, merge?.(sent, typed, valuesOf(saved)).values ?? typed);
    }
    setFailure(new EditedWhileSavingError());
  };

  const resolveConflict = async (values: Values, error: unknown) => {
    if (!opened || !reload || !hasErrorCode('stale', error)) throw error;
    const newer = await reload(opened);
    const withTheirs = (mine: Values) =>
      (merge ?? mergeFields)(valuesOf(opened), mine, valuesOf(newer));
    const merged = withTheirs(values);
    // A new attempt, or our own save whose reply was lost, changes no field.
    if (!merged.hasNews) return save(merged.values, { opened: newer, newId });
    rebase(newer, withTheirs(form.getValues()).values);
    throw error;
  };

  const showFailure = (error: unknown) => {
    const errors =
      error instanceof FieldSaveError
        ? [[error.field, error.message] as const]
        : fieldErrorsOf(error).map(
            ([path, message]) => [fieldFor(path), message] as const
          );
    if (!showFieldErrors(form, errors)) setFailure(error);
  };

  const { mutate, isPending } = useMutation({
    mutationFn: (values: Values) =>
      save(values, { opened, newId }).catch((error) =>
        resolveConflict(values, error)
      ),
    // The values may hold a password.
    gcTime: 0,
  });

  return {
    form,
    opened,
    isDirty,
    isResumed: resumed !== undefined,
    normalizeValues,
    isSaving: isPending,
    failure,
    submit: () => {
      if (isPending) return;
      setFailure(null);
      normalizeValues();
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
