import { expect, it } from 'vitest';

import { readDay } from './readDay';

it.each([
  '2027-03-04',
  '2027/3/4',
  ' 3/4/27\n',
  '03.04.2027',
  'March 4, 2027',
  'Thu., Mar. 4th, 2027',
  '4-MAR-27',
  '4th of March 2027',
])('reads %j as March 4', (pasted) => {
  expect(readDay(pasted)).toBe('2027-03-04');
});

it.each(['', '3/4', '2/30/2027', '31/3/2027', 'Ma 4 2027', 'soon 4 2027'])(
  'does not guess at %j',
  (pasted) => {
    expect(readDay(pasted)).toBeNull();
  }
);
