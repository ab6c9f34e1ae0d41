import { expect, it } from 'vitest';

import { withCentury } from './dateValue';

it('gives a two-digit year its century, and leaves any other', () => {
  const values = ['0027-03-04', '0027-03-04T09:30', '2027-03-04', ''];
  expect(values.map(withCentury)).toEqual([
    '2027-03-04',
    '2027-03-04T09:30',
    '2027-03-04',
    '',
  ]);
});
