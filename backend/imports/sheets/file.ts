import { isUtf8 } from 'node:buffer';

import { LIMITS, type Sheet } from '@psf/core';

import { scoreHeadings } from '../headingRow';
import { readDelimited } from './delimited';
import { fileTooLarge, unreadable } from './faults';
import { requireSmallZip } from './unzippedSize';
import { readWorkbook } from './workbook';

const ZIP = Buffer.from('504b0304', 'hex');
const OLD_WORKBOOK = Buffer.from('d0cf11e0', 'hex');
/** Many billing programs save a web page or XML, and name it .xls. */
const MARKUP = /^\s*<(\?xml|!doctype|html|table)/i;

async function readAll(bytes: Buffer): Promise<Sheet[]> {
  const start = bytes.subarray(0, 4);
  if (start.equals(ZIP)) await requireSmallZip(bytes);
  if (start.equals(ZIP) || start.equals(OLD_WORKBOOK)) {
    return readWorkbook(bytes);
  }
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw unreadable(
      'This is neither a workbook nor UTF-8 text. Open it in Excel, choose Save As, and save it as an Excel Workbook or as CSV UTF-8.'
    );
  }
  const text = new TextDecoder().decode(bytes);
  if (MARKUP.test(text)) return readWorkbook(text);
  return [{ name: '', rows: readDelimited(text) }];
}

/** A small workbook can repeat one long text in every cell. */
function requireLittleText(sheets: Sheet[]) {
  const cells = sheets.flatMap(({ rows }) => rows.flatMap((row) => row.cells));
  const length = cells.reduce((sum, cell) => sum + cell.length + 1, 0);
  if (length > LIMITS.sheetBytes) throw fileTooLarge();
}

/** Tells the kind of file by its content, since names are often wrong. */
export async function readFile(bytes: Buffer) {
  const sheets = (await readAll(bytes)).filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw unreadable('This spreadsheet is empty.');
  requireLittleText(sheets);
  const scores = new Map(sheets.map((it) => [it, scoreHeadings(it.rows)]));
  return sheets.sort((a, b) => (scores.get(b) ?? 0) - (scores.get(a) ?? 0));
}
