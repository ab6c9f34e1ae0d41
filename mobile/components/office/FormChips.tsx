import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';

interface FormChipsProps<Values extends FieldValues, Choice extends string> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Choice>;
  label: string;
  choices: readonly Choice[];
  labelOf: (choice: Choice) => string;
  onChanged?: (choice: Choice) => void;
}

/** One of a few choices, bound to a field. A press marks the field as touched. */
export function FormChips<Values extends FieldValues, Choice extends string>({
  control,
  name,
  label,
  choices,
  labelOf,
  onChanged,
}: FormChipsProps<Values, Choice>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      label={label}
      error={fieldState.error?.message}
    >
      <ChipGroup label={label}>
        {choices.map((choice) => (
          <Chip
            key={choice}
            label={labelOf(choice)}
            isChosen={field.value === choice}
            onPress={() => {
              field.onChange(choice);
              field.onBlur();
              onChanged?.(choice);
            }}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
