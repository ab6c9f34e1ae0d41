import type { TableRow, TableWriter } from './table';

/** Without it, Excel reads the file in the computer's own code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** A program that splits at semicolons or tabs misses the quotes, so a cell can start inside them. */
const FORMULA_START = /(^|[;\t\r\n]+)(?=[\s"]*[=+\-@＝＋－＠])/g;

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
