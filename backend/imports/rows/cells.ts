// One row's text by field, and the remarks that are made about it.
import {
  type ImportField,
  LIMITS,
  type RowRemark,
  type SheetRow,
  columnLetters,
  withoutInvisibles,
} from '@psf/core';

/** Stands for a formula that the workbook saved without its result. */
export const UNCALCULATED = '#UNCALCULATED';

const ERROR_CELL = /^#(N\/A|[A-Z/0]+[!?]|#{3,})$/;
const SHORTENED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;
/** What people and databases write for nothing. `Na` is also a name. */
const NOTHING = /^([-–—?]+|[nN]\/[aA]|NULL|null|[nN]one|NONE)$/;
const DITTO = /^(["“”〃]|''|ditto|same( as \w+)?)$/i;

/** What is cut off here was too long for any field, and still is. */
const LONGEST_CELL = 2 * LIMITS.notesLength;
/** Putting accents in order takes the square of their number. */
const PILED_ACCENTS = /(\p{M}{30})\p{M}+/gu;

/** Also unwraps `="02134"`, by which a program makes Excel keep zeros. */
export const cleanCell = (text: string) =>
  withoutInvisibles(text.slice(0, LONGEST_CELL).replace(/\r\n?|\v/g, '\n'))
    .replace(/[^\P{Cc}\n]|\p{Cs}/gu, ' ')
    .replace(PILED_ACCENTS, '$1')
    .normalize()
    .trim()
    .replace(/^="(.*)"$/, '$1');

function faultOfCell(text: string) {
  if (text === UNCALCULATED) {
    return 'This formula has no saved result. Open the workbook, and save it again.';
  }
  if (ERROR_CELL.test(text)) return `The spreadsheet shows ${text} here.`;
  if (DITTO.test(text)) return 'This refers to another cell. Write it out.';
  if (SHORTENED_NUMBER.test(text)) {
    return `The spreadsheet shortened this number to ${text}, so digits are lost.`;
  }
}

export type FieldColumns = Map<ImportField, number[]>;

type Fixes = ReadonlyMap<ImportField, string>;
const NO_FIXES: Fixes = new Map();

export class RowCells {
  readonly faults: RowRemark[] = [];
  readonly notices: RowRemark[] = [];
  readonly row: SheetRow;
  /** The sheet's own, without fixes. */
  readonly cells: string[];
  private readonly columns: FieldColumns;
  private readonly fixes: Fixes;

  constructor(row: SheetRow, columns: FieldColumns, fixes = NO_FIXES) {
    this.row = row;
    this.cells = row.cells.map(cleanCell);
    this.columns = columns;
    this.fixes = fixes;
    for (const [field, indexes] of columns) {
      if (fixes.has(field)) continue;
      const fault = indexes.map((at) => faultOfCell(this.cells[at] ?? ''));
      const message = fault.find(Boolean);
      if (message) this.fault(field, message);
    }
  }

  isFixed = (field: ImportField) => this.fixes.has(field);

  hasColumn = (field: ImportField) => this.columns.has(field);

  /** The filled cells of these columns. */
  filledAt = (columns: number[]) =>
    columns
      .map((at) => this.cells[at] ?? '')
      .filter((cell) => cell && !NOTHING.test(cell));

  /** A field's filled cells, whatever fix it has. */
  asSent = (field: ImportField) => this.filledAt(this.columns.get(field) ?? []);

  /** A field's cells, or its fix, with a line break between them. */
  lines(field: ImportField) {
    const fix = this.fixes.get(field);
    return fix === undefined ? this.asSent(field).join('\n') : cleanCell(fix);
  }

  text = (field: ImportField) => this.lines(field).replace(/\s+/g, ' ');

  /** Excel turns a number such as `2027-01` or `1-2` into a date, and its digits are gone. */
  numberText(field: ImportField) {
    const text = this.text(field);
    if (this.day(field)) {
      this.fault(field, 'The spreadsheet made a date of this number.', [text]);
    }
    return text;
  }

  /** The date that a workbook holds behind the field's cell. */
  day(field: ImportField) {
    const [at, another] = this.columns.get(field) ?? [];
    const isOneCell = at !== undefined && another === undefined;
    return isOneCell && !this.isFixed(field) ? this.row.days?.[at] : undefined;
  }

  /** A field keeps only its first fault, since the rest follow from it. */
  fault(field: ImportField, message: string, choices?: string[]) {
    if (this.faults.some((it) => it.field === field)) return;
    this.faults.push(this.remark(field, message, choices));
  }

  notice(field: ImportField, message: string, choices?: string[]) {
    this.notices.push(this.remark(field, message, choices));
  }

  private remark(field: ImportField, message: string, choices?: string[]) {
    const [at] = this.columns.get(field) ?? [];
    const cell = at === undefined ? null : columnLetters(at) + this.row.number;
    return { field, cell, text: this.lines(field), message, choices };
  }
}
