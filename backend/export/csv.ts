import type { TableRow, TableWriter } from './table';

/** Without it, Excel reads the file in the computer's own code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** Where a list is split at semicolons, a cell can start after one too. */
const FORMULA_START = /(^|;)(?=[\s"]*[=+\-@＝＋－＠])/g;

function toField(value: string | number) {
  if (typeof value === 'number' || value === '') return value;
  return `"${value.replace(FORMULA_START, "$1'").replaceAll('"', '""')}"`;
}

const toLines = (rows: TableRow[]) =>
  Buffer.from(rows.map((row) => `${row.map(toField).join(',')}\r\n`).join(''));

export const writeCsv: TableWriter = async (columns, batches) => {
  const headings = columns.map(({ heading }) => heading);
  const parts = [Buffer.from(BYTE_ORDER_MARK), toLines([headings])];
  for await (const rows of batches) parts.push(toLines(rows));
  return Buffer.concat(parts);
};
