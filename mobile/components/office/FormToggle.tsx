import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Toggle } from '@/components/ui/Toggle';

interface FormToggleProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, boolean>;
  label: string;
  hint?: string;
}

/** A switch bound to one field of a form. */
export function FormToggle<Values extends FieldValues>({
  control,
  name,
  ...toggle
}: FormToggleProps<Values>) {
  const { field } = useController({ control, name });
  return (
    <Toggle
      {...toggle}
      isOn={field.value}
      onChange={field.onChange}
    />
  );
}
