// A sheet's own text, as the screen quotes it.
import {
  type ImportField,
  type ImportPreview,
  type SheetRow,
  columnLetters,
} from '@psf/core';

export type Columns = ImportPreview['columns'];

const SAMPLED_ROWS = 200;
const SAMPLES = 4;

const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();

export const rowAsLine = (row: SheetRow | undefined) =>
  (row?.cells ?? []).map(oneLine).filter(Boolean).join(' · ');

/** The first different values under a column's heading. */
export function samplesOf(
  rows: SheetRow[],
  headingRow: number | null,
  column: number
) {
  const values = rows
    .slice(0, SAMPLED_ROWS)
    .filter(({ number }) => number > (headingRow ?? 0))
    .map(({ cells }) => oneLine(cells[column] ?? ''));
  return [...new Set(values.filter(Boolean))].slice(0, SAMPLES);
}

/** A field's cells in one row: their names, such as `E12`, and their text. */
export function cellsOf(row: SheetRow, columns: Columns, field: ImportField) {
  const indexes = columns.flatMap((it, at) => (it === field ? at : []));
  return {
    names: indexes.map((at) => columnLetters(at) + row.number).join(', '),
    text: indexes
      .map((at) => row.cells[at]?.trim())
      .filter(Boolean)
      .join('\n'),
  };
}
