import { useEffect, useEffectEvent, useRef, useState } from 'react';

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
import { fieldForPath, isEqual, showFieldErrors } from '@/lib/office/forms';
import type { Review } from '@/lib/office/merging/review';
import {
  EditedWhileSavingError,
  FieldSaveError,
  fieldErrorsOf,
} from '@/lib/office/saveErrors';
import type { FormKind, RecordByFormKind } from '@/lib/office/unsavedForms';
import { randomId } from '@/lib/services/ids/randomId';

import { type Sharing, useSharedSave } from './useSharedSave';
import { useResumableForm, useUnsavedForm } from './useUnsavedForms';

/** What the frame around a form needs to know of it. */
export interface SaveState {
  isDirty: boolean;
  isResumed?: boolean;
  isSaving: boolean;
  failure: unknown;
  review?: Review;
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
  /** A new record that must not open as an unsaved one of the last session. */
  isFresh?: boolean;
  valuesOf: (record?: Saved) => Values;
  /** Corrections to typed values, by field, such as splitting a pasted address. */
  normalize?: (values: Values, opened?: Saved) => FieldValues;
  /** Fills in what needs the backend, before the form is checked. Never rejects. */
  prepare?: (
    form: UseFormReturn<Values>,
    opened: Saved | undefined,
    normalize: () => void
  ) => Promise<void>;
  /** Its context is the record that the form is over. */
  resolver: Resolver<Values>;
  /** The field that shows the backend's error for a path. */
  fieldFor?: (path: string) => string;
  save: (values: Values, target: SaveTarget<Saved>) => Promise<Saved>;
  /** Left out where a save can undo nobody's, as of a new password. */
  sharing?: Sharing<Values, Saved>;
  onSaved: (saved: Saved) => void;
}

/** A form over one record at the backend. No failure loses what was typed. */
export function useEditor<Values extends FieldValues, Kind extends FormKind>({
  kind,
  record,
  sourceId,
  isFresh = false,
  valuesOf,
  normalize,
  prepare,
  resolver,
  fieldFor = fieldForPath,
  save,
  sharing,
  onSaved,
}: EditorOptions<Values, Kind, RecordByFormKind[Kind]>) {
  const unsaved = useUnsavedForm(kind, sourceId ?? record?.id);
  const resumed = isFresh ? undefined : unsaved;
  const [opened, setOpened] = useState(resumed?.record ?? record);
  const [newId] = useState(() => resumed?.newId ?? randomId());
  const [failure, setFailure] = useState<unknown>(null);
  const form = useForm<Values>({
    defaultValues: valuesOf(opened) as DefaultValues<Values>,
    resolver,
    context: opened,
  });
  const formState = useFormState({ control: form.control });
  const { isSubmitted } = formState;
  const [submitsAsked, setSubmitsAsked] = useState(0);
  const shared = useSharedSave({
    form,
    sharing,
    resumed,
    valuesOf,
    send: (values, over) => save(values, { opened: over, newId }),
    opened,
    setOpened,
    submitAgain: () => setSubmitsAsked(submitsAsked + 1),
  });
  const { unconfirmed, review } = shared;
  // A form that was changed back may still differ from what is stored.
  const isDirty = formState.isDirty || unconfirmed.length > 0;

  useResumableForm(form, resumed, () =>
    isDirty ? { kind, record: opened, newId, sourceId, unconfirmed } : null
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

  const finish = (saved: RecordByFormKind[Kind], sent: Values) => {
    const typed = form.getValues();
    if (isEqual(sent, typed)) return onSaved(saved);
    const versions = { opened: sent, mine: typed, theirs: valuesOf(saved) };
    shared.rebase(saved, sharing?.merge(versions).values ?? typed);
    setFailure(new EditedWhileSavingError());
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
    mutationFn: shared.save,
    // The values may hold a password.
    gcTime: 0,
  });

  const preparing = useMutation({
    mutationFn: async (next: () => Promise<unknown>) => {
      await prepare?.(form, opened, normalizeValues);
      await next();
    },
    gcTime: 0,
  });

  // The form is checked before `isPending` is set, and a second click fits in between.
  const isSubmitting = useRef(false);
  const submit = () => {
    if (isSubmitting.current || review) return;
    isSubmitting.current = true;
    const end = () => void (isSubmitting.current = false);
    setFailure(null);
    normalizeValues();
    const checkAndSave = form.handleSubmit(
      (values) =>
        mutate(values, {
          onSuccess: (result) => result && finish(result.saved, result.sent),
          onError: showFailure,
          onSettled: end,
        }),
      end
    );
    if (prepare) preparing.mutate(checkAndSave);
    else void checkAndSave();
  };

  // This waits for a render, so that the form is over the newer record.
  const submitAgain = useEffectEvent(submit);
  useEffect(() => {
    if (submitsAsked > 0) submitAgain();
  }, [submitsAsked]);

  return {
    form,
    opened,
    isDirty,
    isResumed: resumed !== undefined,
    normalizeValues,
    isSaving: preparing.isPending || isPending,
    failure,
    review,
    submit,
  };
}

export type Editor<Values extends FieldValues> = Omit<
  ReturnType<typeof useEditor<Values, FormKind>>,
  'opened'
>;
