import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { DateField } from './DateField';

interface FormDateProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
}

/** A calendar day bound to one field of a form. */
export function FormDate<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormDateProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <DateField
      {...{ ref, value, onChange, ...props }}
      mode="date"
      error={fieldState.error?.message}
    />
  );
}
