import { type ImportField, type PreviewRow, fold } from '@psf/core';

import type { RowCells } from './cells';

const THINGS = '(row|record|job|account|case|file|item|placement)s?';
/** For a folded cell, such as `total 3` or `25 records`, but not `total wine`. */
const TOTAL = new RegExp(
  `^(((grand|sub) ?)?totals?|sum|count|\\d+ ${THINGS})( (\\d+|${THINGS}|total|count|due|balance|amount|for .*))*$`
);
const LONGEST_TOTAL = 80;

const isTotal = (cell: string) =>
  TOTAL.test(fold(cell.slice(0, LONGEST_TOTAL)));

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
    cell !== '' && headings[at]?.includes(cell.replace(/\s+/g, ' '));
  if (filled.length > 1 && row.cells.filter(repeats).length === filled.length) {
    return 'headings';
  }
  const isNamed = OF_A_JOB.map(row.text).some(
    (text) => /\p{L}/u.test(text) && !isTotal(text)
  );
  if (!isNamed && filled.some(isTotal)) return 'total';
  if (row.row.isHidden) return 'hidden';
  const isReadable = OF_A_JOB.some(row.hasColumn);
  if (isReadable && !OF_A_JOB.some(row.text)) return 'noJob';
}
