import { isValid, parseISO } from 'date-fns';

import { withoutInvisibles } from './invisibles';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' '
  );

const SPELLINGS = [
  [/^(\d{4}) (\d\d?) (\d\d?)$/, '$1-$2-$3'],
  [/^([a-z]{3,}|\d\d?) (\d\d?) (\d\d|\d{4})$/, '$3-$1-$2'],
  [/^(\d\d?) ([a-z]{3,}) (\d\d|\d{4})$/, '$3-$2-$1'],
] as const;

/** Reads a day in US English: `3/4/27` (month first), `March 4th, 2027`, `4-Mar-27`. */
export function readDay(written: string): string | null {
  const words = (
    withoutInvisibles(written)
      .toLowerCase()
      .match(/[a-z]+|\d+/g) ?? []
  )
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
