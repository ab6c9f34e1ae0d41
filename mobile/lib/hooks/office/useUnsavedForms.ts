import { useEffect, useEffectEvent, useState } from 'react';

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

const NOBODYS = new Observable<UnsavedForm[]>([]);

/** Those of whoever is signed in, or else was last. */
export function useUnsavedForms() {
  const session = useObservable(useAuthController().session);
  return useObservable(session ? unsavedFormsOf(session.userStore) : NOBODYS);
}

/** Has a browser ask before a reload drops them, on Sign-in too. */
export const useUnsavedFormsWarning = () =>
  useUnloadWarning(useUnsavedForms().length > 0);

/** The form that was kept for this record, as of the first render. */
export function useUnsavedForm<Kind extends FormKind>(kind: Kind, id?: string) {
  const forms = useUnsavedForms();
  const [kept] = useState(() =>
    forms
      .filter((form) => isKind(form, kind))
      .find(({ record }) => record?.id === id)
  );
  return kept;
}

/**
 * Takes a kept form over, and keeps what is `unsaved` if this one is closed by
 * the end of the session, when no question can be asked.
 */
export function useRetainUnsavedForm(
  resumed: UnsavedForm | undefined,
  unsaved: () => UnsavedForm | null
) {
  const session = useActiveSession();
  const snapshot = useEffectEvent(unsaved);
  useEffect(() => {
    const shelf = unsavedFormsOf(session.userStore);
    shelf.set(shelf.get().filter((form) => form !== resumed));
    return () => {
      const form = session.hasEnded && snapshot();
      if (form) shelf.set([...shelf.get(), form]);
    };
  }, [session, resumed]);
}
