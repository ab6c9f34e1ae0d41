import type { ImportField, PreviewRow } from '@psf/core';

import type { RowCells } from './cells';

const TOTAL = /^((grand|sub)[ -]?)?totals?\b|^(sum|count)\b|\btotal:?$/i;
const COUNT = /^\d+ (rows?|records?|jobs?|accounts?|cases?|files?|items?)\b/i;

/** A row with any of these is meant as a job, however little else it has. */
const OF_A_JOB: ImportField[] = [
  'caseNumber',
  'recipientName',
  'firstName',
  'lastName',
  'defendant',
  'address',
  'clientReference',
];

/** Why a row below the headings is no job, if it is none. */
export function whySkipped(
  row: RowCells,
  headings: string[]
): PreviewRow['skippedAs'] {
  const filled = row.cells.filter(Boolean);
  const repeats = (cell: string, at: number) =>
    cell !== '' && cell.replace(/\s+/g, ' ') === headings[at];
  if (filled.length > 1 && row.cells.filter(repeats).length === filled.length) {
    return 'headings';
  }
  // "Total Wine" is a recipient, but a row of totals has no other words.
  const worded = filled.filter((cell) => /\p{L}{2}/u.test(cell));
  const isTotal = (cell: string) => TOTAL.test(cell) || COUNT.test(cell);
  if (worded.length > 0 && worded.every(isTotal)) return 'total';
  if (row.row.isHidden) return 'hidden';
  const isReadable = OF_A_JOB.some(row.hasColumn);
  if (isReadable && !OF_A_JOB.some(row.text)) return 'noJob';
}
