import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Input, type InputProps } from './Input';
import { PasswordInput } from './PasswordInput';
import { useIsStartingField } from './useIsStartingField';

interface FormInputProps<Values extends FieldValues> extends InputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | undefined>;
  isPassword?: boolean;
}

/** An input bound to one text field of a form. */
export function FormInput<Values extends FieldValues>({
  control,
  name,
  isPassword = false,
  ...props
}: FormInputProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const isStartingField = useIsStartingField(name);
  const Component = isPassword ? PasswordInput : Input;
  return (
    <Component
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
      autoFocus={isStartingField || props.autoFocus}
    />
  );
}
