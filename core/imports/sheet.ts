// A client's spreadsheet, as the backend read it.
import { type InferType, array, mixed, object, string } from 'yup';

import { LIMITS } from '../common/limits';

export interface SheetRow {
  /** As the spreadsheet numbers it, from 1. Empty rows are left out. */
  number: number;
  /** Each cell as the spreadsheet shows it. */
  cells: string[];
  /** The `YYYY-MM-DD` behind a workbook's date cells, by column from 0. */
  days?: Record<number, string>;
  /** Hidden, or filtered out, in the workbook. */
  isHidden?: boolean;
}

const isTexts = (values: unknown[]) =>
  values.every((value) => typeof value === 'string');

function isRow(row: Partial<SheetRow> | null) {
  return (
    Number.isInteger(row?.number) &&
    Array.isArray(row?.cells) &&
    row.cells.length <= LIMITS.sheetColumns &&
    isTexts(row.cells) &&
    isTexts(Object.values(row.days ?? {}))
  );
}

/** Checked by hand, because a schema for each of 200,000 cells takes seconds. */
export const sheetRows = () =>
  mixed<SheetRow[]>()
    .required()
    .test(
      'rows',
      `Must be at most ${LIMITS.sheetRows} rows, in order, as the sheet was read`,
      (rows) =>
        Array.isArray(rows) &&
        rows.length <= LIMITS.sheetRows &&
        rows.every(isRow) &&
        rows.every(({ number }, at) => number > (rows[at - 1]?.number ?? 0))
    );

const sheetSchema = object({
  /** Empty for CSV and for pasted rows. */
  name: string().defined(),
  rows: sheetRows(),
});
export type Sheet = InferType<typeof sheetSchema>;

/** The sheets that are shown and hold something, the likeliest to list jobs first. */
export const sheetsSchema = object({
  sheets: array(sheetSchema.required()).required(),
});

/** A column's letters in a spreadsheet: 0 is `A`, and 26 is `AA`. */
export const columnLetters = (index: number): string =>
  (index < 26 ? '' : columnLetters(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));
