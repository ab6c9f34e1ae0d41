// Reads CSV, and the rows that a spreadsheet puts on the clipboard.
import { CsvError, type Options, parse } from 'csv-parse/sync';

import type { SheetRow } from '@psf/core';

import { findHeadingRow, scoreHeadings } from '../headingRow';
import { unreadable } from './faults';
import { addRow } from './rows';

const SEPARATORS = ['\t', ',', ';', '|'];
const SAMPLE_LENGTH = 50_000;

/** Also gives how many cells each row had, with its last empty ones. */
function readRows(text: string, options: Options) {
  const rows: SheetRow[] = [];
  const widths = new Map<number, number>();
  parse(text, {
    ...options,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    // So that a space after a comma does not hide a quotation mark.
    ltrim: options.delimiter !== '\t',
    on_record: (cells: string[], { records: number }) => {
      addRow(rows, { number, cells });
      if (rows.at(-1)?.number === number) widths.set(number, cells.length);
      return null;
    },
  });
  return { rows, widths };
}

/** The one that brings out headings. With none, a tab if it divides the rows, or the most used. */
function chooseSeparator(text: string) {
  const sample = text.slice(0, SAMPLE_LENGTH).split(/[\r\n]+/, 100);
  const tried = SEPARATORS.map((delimiter) => {
    const rows = sample.map((line, index) => ({
      number: index + 1,
      cells: line.split(delimiter),
    }));
    const divided = rows.filter(({ cells }) => cells.length > 1);
    return {
      delimiter,
      headings: scoreHeadings(rows),
      isTabbed: delimiter === '\t' && divided.length * 2 >= rows.length,
      cells: divided.flatMap(({ cells }) => cells).length,
    };
  });
  tried.sort(
    (a, b) =>
      b.headings - a.headings ||
      Number(b.isTabbed) - Number(a.isTabbed) ||
      b.cells - a.cells
  );
  return tried[0]?.delimiter;
}

/** A separator inside a cell with no quotation marks would shift every cell after it. */
function requireNoneWider({ rows, widths }: ReturnType<typeof readRows>) {
  const headingRow = findHeadingRow(rows) ?? Infinity;
  const width = widths.get(headingRow) ?? Infinity;
  const below = rows.filter(({ number }) => number > headingRow);
  // The cell too many may be an empty one, unless a program ends every row so.
  const isEven = below.some(({ number }) => widths.get(number) === width);
  const widthOf = ({ number, cells }: SheetRow) =>
    (isEven && widths.get(number)) || cells.length;
  const wide = below.find((row) => widthOf(row) > width);
  if (!wide) return;
  throw unreadable(
    `Row ${wide.number} has ${widthOf(wide)} cells, but the headings have ${width}. Give each column a heading, and put quotation marks around a cell that holds the separator.`
  );
}

const neverClosed = (row: number) =>
  unreadable(
    `Row ${row} has a quotation mark that is never closed. Delete it, or import the workbook itself.`
  );

/** A stray quotation mark runs on to the next one, and takes the rows between into its cell. */
function requireNoneSwallowed(rows: SheetRow[], text: string) {
  function holdsRows(cell: string, width: number) {
    if (!/[\r\n]/.test(cell)) return false;
    // The parser keeps the opening mark of a cell that was not closed properly.
    const isImproper =
      cell.startsWith('"') && !text.includes(`"${cell.replaceAll('"', '""')}"`);
    return isImproper || cell.split('\t').length >= Math.max(width, 2);
  }
  const found = rows.find(({ cells }) =>
    cells.some((cell) => holdsRows(cell, cells.length))
  );
  if (found) throw neverClosed(found.number);
}

export function readDelimited(text: string) {
  try {
    const read = readRows(text, { delimiter: chooseSeparator(text) });
    requireNoneSwallowed(read.rows, text);
    requireNoneWider(read);
    return read.rows;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw neverClosed(Number(error.records) + 1);
  }
}
