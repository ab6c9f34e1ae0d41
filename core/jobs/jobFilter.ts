// What the office can ask of its list of jobs.
import { type InferType, array, boolean, number, object, string } from 'yup';

import { id } from '../common/primitives';
import { JOB_STATUSES } from './job';

export const JOB_QUEUES = [
  'overdue',
  'unassigned',
  'unattempted',
  'flagged',
  'mailing',
  'proof',
] as const;
export type JobQueue = (typeof JOB_QUEUES)[number];

export const JOB_SORT_NAMES = [
  'dueDate',
  'caseNumber',
  'recipient',
  'client',
  'server',
  'status',
  'attempts',
  'newest',
] as const;
export type JobSortName = (typeof JOB_SORT_NAMES)[number];

/** A minus reverses the order. */
export type JobSort = JobSortName | `-${JobSortName}`;
export const JOB_SORTS = JOB_SORT_NAMES.flatMap((name): JobSort[] => [
  name,
  `-${name}`,
]);

export const jobFilterSchema = object({
  status: string().oneOf(JOB_STATUSES),
  q: string(),
  queue: string().oneOf(JOB_QUEUES),
  clientId: id(),
  assignedUserId: id(),
  sort: string().oneOf(JOB_SORTS),
});
export type JobFilter = InferType<typeof jobFilterSchema>;

export const EXPORT_FORMATS = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const count = number().integer().min(0).required();

export const jobTotalSchema = object({
  total: count,
  /** False if a search stopped counting at `total`, and more jobs match. */
  isTotalExact: boolean().required(),
});
export type JobTotal = InferType<typeof jobTotalSchema>;

/** The first jobs of a list, as many as one bulk change takes. */
export const jobIdsSchema = jobTotalSchema.shape({
  ids: array(id().required()).required(),
});
export type JobIds = InferType<typeof jobIdsSchema>;

export const queueCountsSchema = object({
  overdue: count,
  unassigned: count,
  unattempted: count,
  flagged: count,
  mailing: count,
  proof: count,
  // These two count attempts, and the others jobs.
  flaggedAttempts: count,
  unmatched: count,
});
export type QueueCounts = InferType<typeof queueCountsSchema>;
