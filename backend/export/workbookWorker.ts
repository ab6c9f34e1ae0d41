// Takes batches of rows and then null, and answers with the workbook's bytes.
// The build bundles this file by itself.
import { parentPort, workerData } from 'node:worker_threads';
import writeXlsxFile, { type Cell, type Row } from 'write-excel-file/node';

import type { ColumnKind, TableColumn, TableRow } from './table';

const columns: TableColumn[] = workerData;

const DATE_FORMATS = { day: 'mmm d, yyyy', time: 'mmm d, yyyy h:mm AM/PM' };
/** Excel cannot show an earlier date. */
const FIRST_DAY = '1900-03-01';

/**
 * A text is never stored as a number or a formula. The text format, which is slow
 * to write, keeps Excel from making it one when someone edits the cell.
 */
const toText = (value: string): Cell =>
  /^[\d=+\-@]/.test(value) ? { value, format: '@' } : value;

function toCell(value: string | number, kind?: ColumnKind): Cell {
  if (typeof value === 'number') return value;
  if ((kind !== 'day' && kind !== 'time') || value < FIRST_DAY) {
    return toText(value);
  }
  const [day, clock = '00:00'] = value.split(' ');
  const date = new Date(`${day}T${clock}Z`);
  return { value: date, format: DATE_FORMATS[kind], align: 'left' };
}

const sheet: Row[] = [
  columns.map(({ heading }) => ({
    value: heading,
    fontWeight: 'bold',
    bottomBorderStyle: 'thin',
  })),
];

const writeSheet = () =>
  writeXlsxFile(sheet, {
    sheet: 'Jobs',
    columns: columns.map(({ width }) => ({ width })),
    orientation: 'landscape',
    stickyRowsCount: 1,
    // The library fails to work out this range by itself.
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: sheet.length, column: columns.length },
    },
  }).toBuffer();

parentPort?.on('message', async (rows: TableRow[] | null) => {
  if (!rows) return parentPort?.postMessage(await writeSheet());
  for (const row of rows) {
    sheet.push(row.map((value, index) => toCell(value, columns[index]?.kind)));
  }
});
