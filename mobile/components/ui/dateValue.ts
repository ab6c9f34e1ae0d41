import { format, parseISO } from 'date-fns';

import type { FieldProps } from './Field';
import type { FocusRef } from './PickerField';

export interface DateFieldProps extends FieldProps {
  ref?: FocusRef;
  mode: 'date' | 'datetime';
  /** `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm` on the wall clock; empty for none. */
  value: string;
  onChange: (value: string) => void;
  /** Only a browser's box can be left half filled, and its value is then empty. */
  onLeave?: (isHalfFilled: boolean) => void;
}

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', datetime: "yyyy-MM-dd'T'HH:mm" };

export const toValue = (date: Date, mode: DateFieldProps['mode']) =>
  format(date, VALUE_PATTERNS[mode]);

export const toDate = (value: string) => (value ? parseISO(value) : new Date());

export const showValue = (value: string, pattern: string) =>
  value ? format(parseISO(value), pattern) : undefined;

/** A browser's date box takes a year typed as `27` for the year 0027. */
export const withCentury = (value: string) => value.replace(/^00/, '20');
