import { format, parseISO } from 'date-fns';

import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  mode: 'date' | 'datetime';
  /** `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm` on the wall clock; empty for none. */
  value: string;
  onChange: (value: string) => void;
}

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', datetime: "yyyy-MM-dd'T'HH:mm" };

export const toValue = (date: Date, mode: DateFieldProps['mode']) =>
  format(date, VALUE_PATTERNS[mode]);

export const toDate = (value: string) => (value ? parseISO(value) : new Date());

export const showValue = (value: string, pattern: string) =>
  value ? format(parseISO(value), pattern) : undefined;
