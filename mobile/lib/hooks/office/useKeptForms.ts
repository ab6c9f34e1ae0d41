import { useEffect, useEffectEvent, useState } from 'react';

import { useAuthController } from '@/contexts/RuntimeContext';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';
import { useOpenSession, useWatched } from '@/lib/hooks/useWatched';
import {
  type FormKind,
  type KeptForm,
  isKind,
  keptFormsOf,
} from '@/lib/office/keptForms';
import { Observable } from '@/lib/storage/observable';

const NOBODYS = new Observable<KeptForm[]>([]);

/** Those of whoever is signed in, or else was last. */
export function useKeptForms() {
  const session = useWatched(useAuthController().session);
  return useWatched(session ? keptFormsOf(session.userStore) : NOBODYS);
}

/** Has a browser ask before a reload drops them, on Sign-in too. */
export const useKeptFormsWarning = () =>
  useUnloadWarning(useKeptForms().length > 0);

/** The form that was kept for this record, as of the first render. */
export function useKeptForm<Kind extends FormKind>(kind: Kind, id?: string) {
  const forms = useKeptForms();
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
export function useKeeping(
  resumed: KeptForm | undefined,
  unsaved: () => KeptForm | null
) {
  const session = useOpenSession();
  const snapshot = useEffectEvent(unsaved);
  useEffect(() => {
    const shelf = keptFormsOf(session.userStore);
    shelf.set(shelf.get().filter((form) => form !== resumed));
    return () => {
      const form = session.hasEnded && snapshot();
      if (form) shelf.set([...shelf.get(), form]);
    };
  }, [session, resumed]);
}
