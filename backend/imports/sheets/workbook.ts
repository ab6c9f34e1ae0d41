import type * as Xlsx from '@e965/xlsx';

import type { Sheet, SheetRow } from '@psf/core';

import { findHeadingRow } from '../headingRow';
import { HIDDEN } from '../headings';
import { UNCALCULATED } from '../rows/cells';
import { unreadable } from './faults';
import { addRow } from './rows';

type Library = typeof Xlsx;
type CellObject = Xlsx.CellObject;
type Cells = (CellObject | undefined)[];

const SECONDS_A_DAY = 86_400;
/** Excel keeps only so many digits of a number. */
const EXACT_BELOW = 1e15;

function shownText({ t, v, w, f, z }: CellObject) {
  if (f && (t === 'z' || v === undefined)) return UNCALCULATED;
  // A wider column would show every digit of a long case number.
  const isShortened = z === 'General' && w?.includes('E+');
  if (isShortened && Number.isInteger(v) && Number(v) < EXACT_BELOW) {
    return String(v);
  }
  return w ?? (t === 'z' ? '' : String(v ?? ''));
}

function dayOf({ SSF }: Library, { t, v, z }: CellObject, date1904: boolean) {
  if (t !== 'n' || !z || !SSF.is_date(z)) return;
  // A sum of times can fall a hair short of the midnight that is shown.
  const rounded = Math.round(Number(v) * SECONDS_A_DAY) / SECONDS_A_DAY;
  if (rounded < 1) return;
  return SSF.format('yyyy-mm-dd', Math.floor(rounded), { date1904 }) as string;
}

/** A cell that spans several rows, such as one case's number, belongs to each. */
function fillMergedRows(
  data: (Cells | undefined)[],
  merges: Xlsx.Range[] = []
) {
  for (const { s: first, e: last } of merges) {
    for (const cells of data.slice(first.r + 1, last.r + 1)) {
      const isFilled = cells?.some((cell) => cell && cell.t !== 'z');
      if (cells && isFilled) cells[first.c] = data[first.r]?.[first.c];
    }
  }
}

/** So that last year's hidden addresses are not taken for the ones that are shown. */
function markHiddenColumns(rows: SheetRow[], sheet: Xlsx.WorkSheet) {
  const headingRow = findHeadingRow(rows);
  const row = rows.find(({ number }) => number === headingRow);
  if (!row) return;
  row.cells = row.cells.map((cell, at) =>
    cell && sheet['!cols']?.[at]?.hidden ? cell + HIDDEN : cell
  );
}

function readRows(
  library: Library,
  {
    name,
    sheet,
    date1904,
  }: { name: string; sheet: Xlsx.WorkSheet; date1904: boolean }
) {
  const data: (Cells | undefined)[] = sheet['!data'] ?? [];
  fillMergedRows(data, sheet['!merges']);
  const rows: SheetRow[] = [];
  data.forEach((cells = [], index) => {
    const days = cells.flatMap((cell, column) => {
      const day = cell && dayOf(library, cell, date1904);
      return day ? [[column, day]] : [];
    });
    const row = {
      number: index + 1,
      cells: Array.from(cells, (cell) => (cell ? shownText(cell) : '')),
      ...(days.length > 0 && { days: Object.fromEntries(days) }),
      ...(sheet['!rows']?.[index]?.hidden && { isHidden: true }),
    };
    addRow(rows, row, name);
  });
  markHiddenColumns(rows, sheet);
  return rows;
}

function open({ read }: Library, content: Buffer | string) {
  try {
    return read(content, {
      type: typeof content === 'string' ? 'string' : 'buffer',
      dense: true,
      // Leaves a web page's `02134` as it is.
      raw: true,
      cellHTML: false,
      // Also gives number formats, and which rows and columns are hidden.
      cellStyles: true,
    });
  } catch (error) {
    throw unreadable(
      /password|encrypt/i.test(String(error))
        ? 'This workbook has a password. Open it, and save a copy without one.'
        : 'This file is no workbook, or is damaged. Open it in Excel, and save it as an Excel Workbook.'
    );
  }
}

/** The sheets that the workbook shows. */
export async function readWorkbook(content: Buffer | string): Promise<Sheet[]> {
  // It takes longer to load than most CSV files take to read.
  const library = await import('@e965/xlsx');
  const { SheetNames, Sheets, Workbook } = open(library, content);
  const date1904 = Boolean(Workbook?.WBProps?.date1904);
  return SheetNames.flatMap((name, index) => {
    const sheet = Sheets[name];
    if (!sheet || Workbook?.Sheets?.[index]?.Hidden) return [];
    return { name, rows: readRows(library, { name, sheet, date1904 }) };
  });
}
