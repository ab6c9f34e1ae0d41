// A job between its row and the API. Lists are JSON, and booleans are 0 or 1.
import type { Selectable, Updateable } from 'kysely';

import {
  type Job,
  type JobFacts,
  type JobProgress,
  type Rule,
  type StandingAttempt,
  isDiligent,
} from '@psf/core';

import type { DerivedField, JobsTable } from '../db/tables';
import { zoneOffsetsOf } from '../geocoding';

/** The fields of a job that a coordinator sets. */
export type JobFields = Omit<
  Job,
  keyof JobProgress | 'id' | 'updatedAt' | DerivedField
>;

/**
 * All that is stored of a job. Its `jurisdiction` is empty if none was chosen,
 * and its addresses have no `zoneOffsets`.
 */
export interface StoredJob
  extends
    Omit<Job, DerivedField | 'status'>,
    JobFacts,
    Pick<JobRow, 'seq' | 'status' | 'listedUntil' | 'proofCheck'> {
  formerAttempts: StandingAttempt[];
}

type JobRow = Selectable<JobsTable>;
type ShownColumns = Pick<JobRow, keyof JobRow & keyof Job>;
export type ListedRow = ShownColumns & Pick<Job, 'clientName' | 'status'>;

const parseColumns = (row: ShownColumns) => ({
  documents: JSON.parse(row.documents) as Job['documents'],
  visits: JSON.parse(row.visits) as Job['visits'],
  otherAddresses: JSON.parse(row.otherAddresses) as Job['otherAddresses'],
  isRush: Boolean(row.isRush),
  isRuledOut: Boolean(row.isRuledOut),
  hasAttempts: Boolean(row.hasAttempts),
  isServiceSetAside: Boolean(row.isServiceSetAside),
});

export const toStoredJob = (row: JobRow): StoredJob => ({
  ...row,
  ...parseColumns(row),
  standingAttempts: JSON.parse(row.standingAttempts ?? '[]'),
  formerAttempts: JSON.parse(row.formerAttempts),
});

export const jurisdictionOf = (job: Pick<Job, 'jurisdiction' | 'state'>) =>
  job.jurisdiction || job.state;

/** Reuses the row, since copying each one slows a long list. */
function toJob(row: ListedRow, rules: Rule[]): Job {
  const parsed = parseColumns(row);
  const plain: Omit<ListedRow, keyof typeof parsed> = row;
  const job: Job = Object.assign(plain, parsed, {
    jurisdiction: jurisdictionOf(row),
    jurisdictionSource: row.jurisdiction ? 'manual' : 'address',
    isDiligent: null,
  } as const);
  for (const address of [job, ...job.otherAddresses]) {
    address.zoneOffsets = zoneOffsetsOf(
      address.timeZone ?? 'UTC',
      job.receivedAt
    );
  }
  job.isDiligent = isDiligent(job, rules);
  return job;
}

export function toJobs(rows: ListedRow[], rules: Rule[]) {
  const diligenceRules = rules.filter(({ diligence }) => diligence);
  return rows.map((row) => toJob(row, diligenceRules));
}

function toColumn(value: unknown) {
  if (Array.isArray(value)) return JSON.stringify(value);
  return typeof value === 'boolean' ? Number(value) : value;
}

/**
 * Leaves out the values that are as `stored`, since SQLite rewrites the indexes
 * of each column that an update names.
 */
export function toColumns(
  fields: Partial<StoredJob>,
  stored?: StoredJob
): Updateable<JobsTable> {
  const columns: Record<string, unknown> = {};
  for (const name of Object.keys(fields) as (keyof StoredJob)[]) {
    if (fields[name] !== stored?.[name]) columns[name] = toColumn(fields[name]);
  }
  return columns;
}
