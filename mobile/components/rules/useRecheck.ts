import { useEffect } from 'react';

import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';

/**
 * After a Save, checks every field at each change. By itself the form checks
 * only the changed one, but fewer visits can cure a fault in the hours.
 */
export function useRecheck<Values extends FieldValues>(
  form: UseFormReturn<Values>
) {
  const { isSubmitted } = useFormState({ control: form.control });
  useEffect(() => {
    if (!isSubmitted) return;
    let checked = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback: () => {
        const values = JSON.stringify(form.getValues());
        if (values === checked) return;
        checked = values;
        void form.trigger();
      },
    });
  }, [form, isSubmitted]);
}
