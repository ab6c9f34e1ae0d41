import { expect, it } from 'vitest';

import { indexAfterKey, withRange } from './rowKeys';

it.each([
  ['ArrowUp', 0, 0],
  ['ArrowDown', 29, 29],
  ['PageDown', 3, 23],
  ['PageUp', 3, 0],
  ['End', 3, 29],
  ['x', 3, undefined],
])('%s goes from row %i to row %s', (key, index, after) => {
  expect(indexAfterKey(key, { index, count: 30, rowsPerPage: 20 })).toBe(after);
});

it('shortens and turns a range, and keeps what was selected outside it', () => {
  const rows = [...'abcdef'].map((id) => ({ id }));
  const ids = withRange(new Set('cdef'), rows, { anchor: 2, from: 4, to: 1 });
  expect([...ids].sort()).toEqual(['b', 'c', 'f']);
});
