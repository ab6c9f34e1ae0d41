import { format, isValid, parseISO } from 'date-fns';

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

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' '
  );

const SPELLINGS = [
  [/^(\d{4}) (\d\d?) (\d\d?)$/, '$1-$2-$3'],
  [/^([a-z]{3,}|\d\d?) (\d\d?) (\d\d|\d{4})$/, '$3-$1-$2'],
  [/^(\d\d?) ([a-z]{3,}) (\d\d|\d{4})$/, '$3-$2-$1'],
] as const;

/** Reads a pasted day: `3/4/27` (month first), `March 4th, 2027`, `4-Mar-27`. */
export function readDay(pasted: string): string | null {
  const words = (pasted.toLowerCase().match(/[a-z]+|\d+/g) ?? [])
    .filter((word) => !/^(st|nd|rd|th|of)$/.test(word))
    .join(' ')
    .replace(/^(sun|mon|tue|wed|thu|fri|sat)[a-z]* /, '');
  const spelling = SPELLINGS.find(([pattern]) => pattern.test(words));
  if (!spelling) return null;
  const [year = '', month = '', day = ''] = words
    .replace(spelling[0], spelling[1])
    .split('-');
  const number =
    Number(month) || MONTHS.findIndex((name) => name.startsWith(month)) + 1;
  const value = [
    year.padStart(4, '20'),
    String(number).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return isValid(parseISO(value)) ? value : null;
}
