// Tells which rows are jobs already, or repeat an earlier row.
import {
  type ImportField,
  type PreviewJob,
  type PreviewRow,
  fold,
  foldedKey,
} from '@psf/core';

import type { Db } from '../db';
import { sha256Of } from '../sha256';
import { givenNameFirst, ordersOf, sortedWords } from './nameOrder';
import {
  type KnownJob,
  listImportedJobs,
  listJobsOfRecipients,
} from './queries';
import type { RowCells } from './rows/cells';
import { NAME_PARTS } from './rows/job';

export interface ReadRow {
  cells: RowCells;
  job: PreviewJob;
}

type Papers = Pick<
  PreviewJob,
  | 'recipientName'
  | 'caseNumber'
  | 'clientReference'
  | 'plaintiff'
  | 'addressLine'
  | 'postcode'
  | 'documents'
>;

/** Not every column, since others hold balances that change, and private numbers. */
const NAMING_FIELDS: ImportField[] = [
  ...(['caseNumber', 'clientReference', 'recipientName', 'defendant'] as const),
  ...NAME_PARTS,
  'plaintiff',
  ...(['address', 'unit', 'city', 'postcode', 'documents', 'dueDate'] as const),
];

const hashOf = (parts: string[]) => sha256Of(parts.join('\t')).slice(0, 32);

/** `TBD` and `Pending` are no case's number. */
const caseOf = ({ caseNumber }: Papers) =>
  /\d/.test(caseNumber) ? foldedKey(caseNumber) : '';

const matterOf = (job: Papers) =>
  caseOf(job) ||
  (job.clientReference
    ? `file ${foldedKey(job.clientReference)}`
    : `for ${foldedKey(job.plaintiff)}`);

/** The same papers for the same person at the same door. */
const jobKeyOf = (clientId: string, job: Papers) =>
  hashOf([
    clientId,
    foldedKey(job.recipientName),
    matterOf(job),
    fold(job.addressLine),
    job.postcode.slice(0, 5),
    ...job.documents.map(foldedKey).sort(),
  ]);

/** One for the name as it is written and, if that differs, one with its given name first. */
function jobKeysOf(clientId: string, job: Papers) {
  const names = new Set([job.recipientName, givenNameFirst(job.recipientName)]);
  const keys = [...names].map((recipientName) =>
    jobKeyOf(clientId, { ...job, recipientName })
  );
  return [...new Set(keys)];
}

/**
 * These are stored with the job. The first knows the row again however it was
 * mended, and the rest know the job in another sheet, however it was edited.
 */
export const keysOf = (clientId: string, { cells, job }: ReadRow) => ({
  rowKey: hashOf([clientId, ...NAMING_FIELDS.flatMap(cells.asSent)]),
  jobKeys: jobKeysOf(clientId, job),
});
export type RowKeys = ReturnType<typeof keysOf>;

/** A landlord sends the same notice, which has no case number, month after month. */
const isNextRound = ({ cells, job }: ReadRow, known: KnownJob) =>
  !caseOf(job) &&
  known.status !== 'open' &&
  cells.text('dueDate') !== '' &&
  job.dueDate > known.dueDate;

/** One person's matter, by either of its numbers, and by their name in any order. */
function mattersOf(job: Papers) {
  const names = [foldedKey(job.recipientName), sortedWords(job.recipientName)];
  return [`case ${caseOf(job)}`, `file ${foldedKey(job.clientReference)}`]
    .filter((matter) => !matter.endsWith(' '))
    .flatMap((matter) => names.map((name) => `${name} ${matter}`));
}

async function readKnownJobs(
  db: Db,
  clientId: string,
  rows: (ReadRow & RowKeys)[]
) {
  const names = rows.flatMap(({ job }) => ordersOf(job.recipientName));
  const jobs = await listJobsOfRecipients(db, clientId, names);
  const keys = rows.flatMap(({ rowKey, jobKeys }) => [rowKey, ...jobKeys]);
  const imported = await listImportedJobs(db, keys);
  const present = jobs.flatMap((job) =>
    // A row that lists no documents, as in the office's own export, asks for no others.
    [job, { ...job, documents: [] }]
      .flatMap((papers) => jobKeysOf(clientId, papers))
      .map((key) => ({ ...job, key }))
  );
  // Oldest first, so that each key is left with its newest job.
  const keyed = [...present, ...imported].sort((a, b) => a.seq - b.seq);
  return {
    byKey: new Map<string, KnownJob>(keyed.map((job) => [job.key, job])),
    byMatter: new Map(
      jobs.flatMap((job) => mattersOf(job).map((matter) => [matter, job]))
    ),
  };
}

const firstFound = <Value>(values: Map<string, Value>, keys: string[]) =>
  keys.map((key) => values.get(key)).find(Boolean);

export interface Repetition {
  duplicateOf?: PreviewRow['duplicateOf'];
  /** It is no duplicate, but may be meant as one. */
  notice?: string;
}

/** One answer for each of `rows`, in order. With no client, only the sheet is compared. */
export async function findRepetitions(
  db: Db,
  clientId: string,
  rows: (ReadRow & RowKeys)[]
): Promise<Repetition[]> {
  const known = await readKnownJobs(db, clientId, clientId ? rows : []);
  const firstRows = new Map<string, number>();
  return rows.map((row) => {
    const { cells, job, rowKey, jobKeys } = row;
    const alike = firstFound(known.byKey, jobKeys);
    const stored =
      known.byKey.get(rowKey) ?? (alike && !isNextRound(row, alike) && alike);
    if (stored) {
      return { duplicateOf: { jobId: stored.id, status: stored.status } };
    }
    if (!job.recipientName || !job.addressLine) return {};
    const first = firstFound(firstRows, jobKeys);
    if (first) return { duplicateOf: { row: first } };

    const matters = mattersOf(job);
    const otherJob = firstFound(known.byMatter, matters);
    const otherRow = firstFound(firstRows, matters);
    for (const key of [...jobKeys, ...matters]) {
      if (!firstRows.has(key)) firstRows.set(key, cells.row.number);
    }
    if (otherJob) {
      return {
        notice: `${job.recipientName} already has a job in this matter, at ${otherJob.addressLine}.`,
      };
    }
    return otherRow
      ? { notice: `Row ${otherRow} has this recipient and matter too.` }
      : {};
  });
}
