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

/**
 * Both are stored with the job. The first knows the row again however it was
 * mended, and the second knows the job in another sheet, however it was edited.
 */
export const keysOf = (clientId: string, { cells, job }: ReadRow) => ({
  rowKey: hashOf([clientId, ...NAMING_FIELDS.flatMap(cells.asSent)]),
  jobKey: jobKeyOf(clientId, job),
});
export type RowKeys = ReturnType<typeof keysOf>;

/** A landlord sends the same notice, which has no case number, month after month. */
const isNextRound = ({ cells, job }: ReadRow, known: KnownJob) =>
  !caseOf(job) &&
  known.status !== 'open' &&
  cells.text('dueDate') !== '' &&
  job.dueDate > known.dueDate;

/** One person's matter, by either of its numbers. */
const mattersOf = (job: Papers) =>
  [`case ${caseOf(job)}`, `file ${foldedKey(job.clientReference)}`]
    .filter((matter) => !matter.endsWith(' '))
    .map((matter) => `${foldedKey(job.recipientName)} ${matter}`);

async function readKnownJobs(
  db: Db,
  clientId: string,
  rows: (ReadRow & RowKeys)[]
) {
  const names = rows.map(({ job }) => job.recipientName);
  const jobs = await listJobsOfRecipients(db, clientId, names);
  const keys = rows.flatMap(({ rowKey, jobKey }) => [rowKey, jobKey]);
  const imported = await listImportedJobs(db, keys);
  // Oldest first, so that each key is left with its newest job.
  const keyed = [
    ...jobs.map((job) => ({ ...job, key: jobKeyOf(clientId, job) })),
    // A row that lists no documents, as in the office's own export, asks for no others.
    ...jobs.map((job) => ({
      ...job,
      key: jobKeyOf(clientId, { ...job, documents: [] }),
    })),
    ...imported,
  ].sort((a, b) => a.seq - b.seq);
  return {
    byKey: new Map<string, KnownJob>(keyed.map((job) => [job.key, job])),
    byMatter: new Map(
      jobs.flatMap((job) => mattersOf(job).map((matter) => [matter, job]))
    ),
  };
}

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
    const { cells, job, rowKey, jobKey } = row;
    const alike = known.byKey.get(jobKey);
    const stored =
      known.byKey.get(rowKey) ?? (alike && !isNextRound(row, alike) && alike);
    if (stored) {
      return { duplicateOf: { jobId: stored.id, status: stored.status } };
    }
    if (!job.recipientName || !job.addressLine) return {};
    const first = firstRows.get(jobKey);
    if (first) return { duplicateOf: { row: first } };

    const matters = mattersOf(job);
    const otherJob = matters.map((it) => known.byMatter.get(it)).find(Boolean);
    const otherRow = matters.map((it) => firstRows.get(it)).find(Boolean);
    for (const key of [jobKey, ...matters]) {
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
