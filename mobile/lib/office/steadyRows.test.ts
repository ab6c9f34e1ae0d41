import { expect, it } from 'vitest';

import { steadyRows } from './steadyRows';

const rowsOf = (ids) => [...ids].map((id) => ({ id }));

it.each([
  ['follows the backend', 'bcd', 'abd', {}, 'abd'],
  ['keeps the row that is being read', 'bcd', 'abd', { keptId: 'c' }, 'abcd'],
  ['keeps it when it was the last', 'bc', 'ab', { keptId: 'c' }, 'abc'],
  ['holds back arrivals and departures', 'bcd', 'abd', { isHeld: true }, 'bcd'],
  ['holds back one in the middle', 'bd', 'bcd', { isHeld: true }, 'bd'],
  ['holds rows that have all left', 'c', 'ab', { isHeld: true }, 'c'],
  ['adds an older page while held', 'bc', 'abcde', { isHeld: true }, 'bcde'],
  ['fills an empty list while held', '', 'ab', { isHeld: true }, 'ab'],
])('%s', (_name, shown, live, steadiness, expected) => {
  const rows = steadyRows(rowsOf(shown), rowsOf(live), steadiness);
  expect(rows).toEqual(rowsOf(expected));
  expect(steadyRows(rows, rowsOf(live), steadiness)).toEqual(rows);
});
