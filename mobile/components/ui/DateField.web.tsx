import { View } from 'react-native';

import { useScheme } from '@/hooks/usePalette';

import { Field, underline } from './Field';
import type { DateFieldProps } from './dateValue';

export function DateField({ mode, value, onChange, ...field }: DateFieldProps) {
  const colorScheme = useScheme();
  return (
    <Field {...field}>
      <View className={underline(field.error)}>
        <input
          type={mode === 'date' ? 'date' : 'datetime-local'}
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          style={{ colorScheme }}
          className="min-h-12 min-w-0 flex-1 border-0 bg-transparent p-0 font-regular text-large text-strong outline-none"
        />
      </View>
    </Field>
  );
}
