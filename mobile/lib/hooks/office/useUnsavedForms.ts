import { useEffect, useEffectEvent, useState } from 'react';

import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAuthController } from '@/contexts/RuntimeContext';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';
import { useActiveSession, useObservable } from '@/lib/hooks/useObservable';
import {
  type FormKind,
  type UnsavedForm,
  isKind,
  unsavedFormsOf,
} from '@/lib/office/unsavedForms';
import { Observable } from '@/lib/storage/observable';

const NO_FORMS = new Observable<UnsavedForm[]>([]);

/** The unsaved forms of the user who is signed in, or who last was. */
export function useUnsavedForms() {
  const session = useObservable(useAuthController().session);
  return useObservable(session ? unsavedFormsOf(session.userStore) : NO_FORMS);
}

/** Makes a browser ask before a reload drops unsaved forms, even on Sign-in. */
export const useUnsavedFormsWarning = () =>
  useUnloadWarning(useUnsavedForms().length > 0);

/** This record's unsaved form, as it was at the first render. */
export function useUnsavedForm<Kind extends FormKind>(kind: Kind, id?: string) {
  const forms = useUnsavedForms();
  const [found] = useState(() =>
    forms
      .filter((form) => isKind(form, kind))
      .find(({ record, sourceId }) => (sourceId ?? record?.id) === id)
  );
  return found;
}

/**
 * Keeps a form's unsaved values if the session ends while it is open, because
 * the user cannot be asked then. A form that is resumed leaves the list.
 */
export function useRetainUnsavedForm(
  resumed: UnsavedForm | undefined,
  unsaved: () => UnsavedForm | null
) {
  const session = useActiveSession();
  const snapshot = useEffectEvent(unsaved);
  useEffect(() => {
    const forms = unsavedFormsOf(session.userStore);
    forms.set(forms.get().filter((form) => form !== resumed));
    return () => {
      const form = session.hasEnded && snapshot();
      if (form) forms.set([...forms.get(), form]);
    };
  }, [session, resumed]);
}

/** The same, and puts the resumed values back in their form. */
export function useResumableForm<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  resumed: UnsavedForm | undefined,
  describe: () => Omit<UnsavedForm, 'values'> | null
) {
  useEffect(() => {
    if (resumed)
      form.reset(resumed.values as Values, { keepDefaultValues: true });
  }, [form, resumed]);
  useRetainUnsavedForm(resumed, () => {
    const unsaved = describe();
    return unsaved && { ...unsaved, values: form.getValues() };
  });
}

/** The dialog about one of these things that held an unsaved reason, if any did. */
export const useKeptReason = (...ids: string[]) =>
  useUnsavedForms()
    .filter((form) => isKind(form, 'reason'))
    .find(({ record }) => record && ids.includes(record.id))?.record;
