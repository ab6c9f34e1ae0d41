import { LIMITS, type SheetRow } from '@psf/core';

import { tooManyColumns, tooManyRows } from './faults';

/** Adds a row without its last empty cells, unless it has no others. */
export function addRow(rows: SheetRow[], row: SheetRow, sheet?: string) {
  const width = row.cells.findLastIndex((cell) => /\S/.test(cell)) + 1;
  if (width === 0) return;
  if (width > LIMITS.sheetColumns) throw tooManyColumns(row.number);
  if (rows.length === LIMITS.sheetRows) throw tooManyRows(sheet);
  rows.push({ ...row, cells: row.cells.slice(0, width) });
}
