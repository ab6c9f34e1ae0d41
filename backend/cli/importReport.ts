// What `psf jobs import` prints.
import {
  type ImportPreview,
  type ImportResult,
  type PreviewRow,
  addressText,
  columnLetters,
} from '@psf/core';

import { faultsByPlace } from '../imports/service';

const LINES_SHOWN = 50;

const MISSING = {
  recipientName: 'No column is headed Recipient, Name or Defendant.',
  address: 'No column is headed Address.',
  dueDate: 'No column is headed Due date. Give --due.',
};

const SKIPPED = {
  total: 'a total',
  headings: 'the headings again',
  hidden: 'hidden in the workbook',
  noJob: 'it names no case, recipient or address',
};

const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

const firstOf = (lines: string[]) =>
  lines.length > LINES_SHOWN
    ? [
        ...lines.slice(0, LINES_SHOWN),
        `…and ${lines.length - LINES_SHOWN} more.`,
      ]
    : lines;

function remarksOf({ number, skippedAs, duplicateOf, notices }: PreviewRow) {
  if (skippedAs) return `Row ${number} is skipped: ${SKIPPED[skippedAs]}.`;
  if (duplicateOf && 'row' in duplicateOf) {
    return `Row ${number} repeats row ${duplicateOf.row}.`;
  }
  return notices.map(({ message }) => `Row ${number}: ${message}`);
}

/** What was passed over, or deserves a look. */
export function describeRemarks({ headings, columns, rows }: ImportPreview) {
  const unused = headings.flatMap((heading, at) =>
    heading && !columns[at] ? `${columnLetters(at)} (${heading})` : []
  );
  return [
    ...(unused.length > 0
      ? [`Columns not imported: ${unused.join(', ')}.`]
      : []),
    ...firstOf(rows.filter((row) => row.skippedAs).flatMap(remarksOf)),
    ...firstOf(rows.filter((row) => !row.skippedAs).flatMap(remarksOf)),
  ];
}

/** Why the sheet cannot be imported as it is. Empty if it can. */
export function describeRefusal(preview: ImportPreview) {
  const { missing, rows, needsDateOrder } = preview;
  if (missing.length > 0) {
    return [
      ...missing.map((field) => MISSING[field]),
      'Columns that are chosen once on the Import screen are remembered for the client.',
    ].join('\n');
  }
  if (rows.every(({ state }) => state === 'skipped')) {
    return 'No row below the headings holds a job.';
  }
  const faults = faultsByPlace(rows).map((fault) => fault.join(': '));
  if (faults.length === 0) return '';
  return [
    `The sheet has ${counted(faults.length, 'fault')}.`,
    ...firstOf(faults),
    ...(needsDateOrder
      ? ['Give --dates month-first or --dates day-first.']
      : []),
  ].join('\n');
}

/** A line for each job, with a tab between its parts. */
export const describeJobs = ({ rows }: ImportPreview) =>
  rows
    .filter(({ state }) => state === 'ready')
    .map(({ job }) =>
      [
        job.caseNumber,
        job.recipientName,
        addressText(job),
        job.county,
        `${job.pinSource} pin`,
        job.documents.join('; '),
        job.dueDate,
        job.court,
        job.plaintiff,
        job.defendant,
        job.clientReference,
      ].join('\t')
    )
    .join('\n');

export function describeResult(
  { created, duplicates }: Omit<ImportResult, 'id'>,
  isDryRun = false
) {
  const passedOver =
    duplicates > 0 ? `, passing over ${counted(duplicates, 'duplicate')}` : '';
  return `${isDryRun ? 'Would import' : 'Imported'} ${counted(created, 'job')}${passedOver}.`;
}
