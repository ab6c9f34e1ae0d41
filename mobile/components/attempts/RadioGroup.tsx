import { View, useWindowDimensions } from 'react-native';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Field } from '@/components/ui/Field';

interface RadioGroupProps<Value> {
  label: string;
  error?: string;
  options: readonly Value[];
  chosen: Value | null;
  labelOf: (option: Value) => string;
  onChoose: (option: Value) => void;
}

export function RadioGroup<Value extends string>({
  label,
  error,
  options,
  chosen,
  labelOf,
  onChoose,
}: RadioGroupProps<Value>) {
  // Two choices to a line save scrolling, but large text needs the whole line.
  const isCompact = useWindowDimensions().fontScale <= 1.1;
  return (
    <Field
      label={label}
      error={error}
    >
      <View
        role="radiogroup"
        aria-label={label}
        className={isCompact ? 'flex-row flex-wrap gap-2' : 'gap-2'}
      >
        {options.map((option) => (
          <ChoiceRow
            key={option}
            isCompact={isCompact}
            label={labelOf(option)}
            isChosen={option === chosen}
            hasError={error !== undefined}
            onPress={() => onChoose(option)}
          />
        ))}
      </View>
    </Field>
  );
}
