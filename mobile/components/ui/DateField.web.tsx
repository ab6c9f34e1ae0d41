import { useState } from 'react';

import { View } from 'react-native';

import { clsx } from 'clsx';

import { readDay } from '@/translation/readDay';

import { Field, underline } from './Field';
import { type DateFieldProps, withCentury } from './dateValue';
import { useIsAtDesk } from './desk';

// Without a limit, the year takes six digits.
const LATEST = { date: '9999-12-31', datetime: '9999-12-31T23:59' };

export function DateField({
  ref,
  mode,
  value,
  onChange,
  onLeave,
  ...field
}: DateFieldProps) {
  const isAtDesk = useIsAtDesk();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...field}>
      <View className={underline(field.error, isFocused)}>
        <input
          ref={ref}
          max={LATEST[mode]}
          type={mode === 'date' ? 'date' : 'datetime-local'}
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setIsFocused(true)}
          onBlur={({ target }) => {
            setIsFocused(false);
            onLeave?.(target.validity.badInput);
            if (withCentury(value) !== value) onChange(withCentury(value));
          }}
          onPaste={({ clipboardData }) => {
            const day = readDay(clipboardData.getData('text'));
            if (day && mode === 'date') onChange(day);
          }}
          className={clsx(
            'min-w-0 flex-1 border-0 bg-transparent p-0 font-regular text-strong outline-none',
            isAtDesk ? 'min-h-9 text-body' : 'min-h-12 text-large'
          )}
        />
      </View>
    </Field>
  );
}
