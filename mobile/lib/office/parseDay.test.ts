import '@/translation';

import { expect, it } from 'vitest';

import { dayAsTyped, parseDay } from './parseDay';

const TODAY = '2027-01-10';

it.each([
  '4/17/1988',
  '04-17-1988',
  'April 17, 1988',
  '1988-04-17',
  ' apr. 17th 1988 ',
  '17 April 1988',
  '4.17.88',
  '04171988',
  '4171988',
  '041788',
  '19880417',
  '４／１７／１９８８',
])('reads %j as April 17, 1988', (typed) => {
  expect(parseDay(typed, TODAY)).toEqual({ day: '1988-04-17' });
});

it('takes a short year as past for a birth, and as this century otherwise', () => {
  expect(parseDay('4/17/05', TODAY).day).toBe('2005-04-17');
  expect(parseDay('4/17/29', TODAY).day).toBe('1929-04-17');
  expect(parseDay('4/17/29').day).toBe('2029-04-17');
});

it.each([
  ['1111988', /^This could be January 11, 1988 or November 1, 1988\./],
  ['111988', /^This could be January 1, 1988 or November 19, 1988\./],
  ['17/4/1988', /^Put the month first, as in 04\/17\/1988$/],
  ['4/17/2088', /in the future/],
  ['04172088', /in the future/],
  ['2/30/1988', /^Give a real month/],
  ['2/29/1989', /^Give a real month/],
  ['4/17', /^Give a real month/],
  ['4/17/198', /^Give a real month/],
  ['4/17/1088', /^Give a real month/],
  ['April 1988', /^Give a real month/],
  ['1988', /^Give a real month/],
])('does not guess at %j', (typed, fault) => {
  expect(parseDay(typed, TODAY)).toEqual({
    day: null,
    fault: expect.stringMatching(fault),
  });
});

it('reads back what it shows, and a blank as no day', () => {
  expect(parseDay(dayAsTyped('2029-11-03'))).toEqual({ day: '2029-11-03' });
  expect(parseDay(dayAsTyped(null))).toEqual({ day: null });
});
