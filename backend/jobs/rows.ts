// A job between its row and the API. Lists are JSON, and booleans are 0 or 1.
import type { Selectable, Updateable } from 'kysely';

import {
  type Job,
  type JobFacts,
  type JobProgress,
  type OtherAddress,
  type Rule,
  diligenceOfJob,
  isDiligent,
} from '@psf/core';

import type { JobsTable } from '../db/tables';
import { zoneOffsetsOf } from '../geocoding';

/** The fields of a job that a coordinator sets. */
export type JobFields = Omit<
  Job,
  | keyof JobProgress
  | 'id'
  | 'clientName'
  | 'isDiligent'
  | 'updatedAt'
  | 'zoneOffsets'
>;

/** All that is stored of a job. Its `jurisdiction` is empty if none was chosen. */
export interface StoredJob
  extends
    Omit<Job, 'clientName' | 'isDiligent' | 'status'>,
    JobFacts,
    Pick<Selectable<JobsTable>, 'seq' | 'status' | 'listedUntil'> {}

type JobRow = Selectable<JobsTable>;
export type ListedRow = Omit<JobRow, 'seq' | 'listedUntil' | keyof JobFacts> & {
  clientName: string;
  status: Job['status'];
};

const withOffsets = (address: OtherAddress) => ({
  ...address,
  zoneOffsets: zoneOffsetsOf(address.timeZone ?? ''),
});

function parsedColumns(row: Omit<ListedRow, 'clientName' | 'status'>) {
  const otherAddresses: OtherAddress[] = JSON.parse(row.otherAddresses);
  return {
    documents: JSON.parse(row.documents) as Job['documents'],
    visits: JSON.parse(row.visits) as Job['visits'],
    otherAddresses: otherAddresses.map(withOffsets),
    isRush: Boolean(row.isRush),
    isRuledOut: Boolean(row.isRuledOut),
    hasAttempts: Boolean(row.hasAttempts),
    isServiceSetAside: Boolean(row.isServiceSetAside),
    zoneOffsets: zoneOffsetsOf(row.timeZone),
  };
}

export const toStoredJob = (row: JobRow): StoredJob => ({
  ...row,
  ...parsedColumns(row),
  standingAttempts: JSON.parse(row.standingAttempts ?? '[]'),
});

export const jurisdictionOf = (job: Pick<Job, 'jurisdiction' | 'state'>) =>
  job.jurisdiction || job.state;

/** Reuses the row, since copying each one slows a long list. */
export function toJob(row: ListedRow, rules: Rule[]): Job {
  const job: Job = Object.assign(row as object, row, parsedColumns(row), {
    jurisdiction: jurisdictionOf(row),
    isDiligent: null,
  });
  job.isDiligent = isDiligent(diligenceOfJob(job, rules, job.visits));
  return job;
}

const withoutOffsets = (name: string, value: unknown) =>
  name === 'zoneOffsets' ? undefined : value;

function toColumn(value: unknown) {
  if (Array.isArray(value)) return JSON.stringify(value, withoutOffsets);
  return typeof value === 'boolean' ? Number(value) : value;
}

export const toColumns = (fields: Partial<StoredJob>): Updateable<JobsTable> =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, toColumn(value)])
  );
