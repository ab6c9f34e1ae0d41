import { expect, it } from 'vitest';

import { NO_EDITS, editsOf, touchedRows } from './edits';
import { groupRows, numbersOf, rowAfter, rowsAlike, shownRows } from './rows';
import { previewOf, previewRow, remark } from './testing/previews';

const faulty = (number, ...faults) => previewRow(number, { faults });
const fix = (row, field, text) => ({
  kind: 'fix',
  fixes: [{ row, field, text }],
});

it('counts every row under what becomes of it', () => {
  const preview = previewOf([
    previewRow(2),
    previewRow(3, { notices: [remark('county')] }),
    faulty(4, remark('address')),
    previewRow(5, { state: 'duplicate', duplicateOf: { row: 2 } }),
    previewRow(6, {
      state: 'duplicate',
      duplicateOf: { jobId: 'j1', status: 'open' },
    }),
    previewRow(7, { state: 'leftOut' }),
    previewRow(8, { state: 'skipped', skippedAs: 'total' }),
  ]);
  const edits = editsOf([fix(4, 'city', 'Waco'), { kind: 'take', rows: [2] }]);
  const groups = Object.entries(groupRows(shownRows(preview, edits)));
  expect(
    Object.fromEntries(groups.map(([name, rows]) => [name, numbersOf(rows)]))
  ).toEqual({
    all: [2, 3, 4, 5, 6, 7, 8],
    ready: [2, 3],
    notice: [3],
    fault: [4],
    repeat: [5],
    existing: [6],
    omitted: [7, 8],
    changed: [2, 4],
  });
});

it.each([{ missing: ['dueDate' as const] }, { needsDateOrder: true }])(
  'does not call a question about the sheet a fault of each row: %o',
  (asked) => {
    const rows = [
      faulty(2, remark('dueDate')),
      faulty(3, remark('dueDate'), remark('county')),
    ];
    expect(shownRows(previewOf(rows, asked), NO_EDITS)).toMatchObject([
      { standing: 'waiting', faults: [] },
      { standing: 'fault', faults: [{ field: 'county' }] },
    ]);
  }
);

it('offers one fix only for the same text with the same fault', () => {
  const sammy = remark('server', 'Sammy');
  const rows = shownRows(
    previewOf([
      faulty(2, sammy),
      faulty(3, remark('county'), sammy),
      faulty(4, remark('server', 'Sam')),
      faulty(5, remark('server', 'Sammy', 'Another fault.')),
      faulty(6, remark('county')),
    ]),
    NO_EDITS
  );
  expect(numbersOf(rowsAlike(rows, 2, sammy))).toEqual([3]);
  expect(rowsAlike(rows, 3, remark('county'))).toEqual([]);
  expect(rowAfter(rows, 6).number).toBe(2);
  expect(rowAfter(rows.slice(0, 1), 2)).toBeUndefined();
});

it('keeps the last fix of a field, and takes each edit back', () => {
  const made = [
    fix(2, 'city', 'Wako'),
    fix(2, 'city', 'Waco'),
    { kind: 'leaveOut', rows: [3, 4] },
    { kind: 'leaveOut', rows: [4] },
    { kind: 'take', rows: [5] },
  ];
  expect(editsOf(made)).toEqual({
    fixes: [{ row: 2, field: 'city', text: 'Waco' }],
    leftOut: [3, 4],
    takenAnyway: [5],
  });
  expect(touchedRows(editsOf(made.slice(0, 1)), editsOf(made))).toEqual([
    2, 3, 4, 5,
  ]);
  expect(
    editsOf([
      ...made,
      { kind: 'unfix', row: 2, field: 'city' },
      { kind: 'putBack', rows: [3, 4] },
      { kind: 'untake', rows: [5] },
    ])
  ).toEqual(NO_EDITS);
});
