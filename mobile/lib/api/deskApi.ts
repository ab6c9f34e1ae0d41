import {
  type BulkChange,
  type ExportFormat,
  type JobFilter,
  bulkResultSchema,
  jobIdsSchema,
  jobSchema,
  queueCountsSchema,
} from '@psf/core';

import { countedPage, record } from './replies';
import type { Requests } from './requests';

const queryText = (values: Record<string, string | undefined>) =>
  new URLSearchParams(
    Object.entries(values).flatMap(([name, value]) =>
      value ? [[name, value]] : []
    )
  ).toString();

/** For `downloadFile`. */
export const exportPathOf = (filter: JobFilter, format: ExportFormat) =>
  `/api/jobs/export?${queryText({ ...filter, format })}`;

/** The calls that list, count and change the whole office's jobs. */
export const createDeskApi = ({ call, getList, post }: Requests) => ({
  searchJobs: (search: JobFilter & { cursor?: string }) =>
    getList('/jobs', countedPage(jobSchema), { query: search }),
  /** The first of a list's jobs, as many as one bulk change takes. */
  listJobIds: (filter: JobFilter) =>
    getList('/jobs/ids', record(jobIdsSchema), { query: filter }),
  countQueues: () => call('GET', '/queues', record(queueCountsSchema)),
  changeJobs: (change: BulkChange) =>
    post('/jobs/bulk', bulkResultSchema, change),
});
