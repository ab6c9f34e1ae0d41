import {
  type BulkChange,
  type ExportFormat,
  type JobFilter,
  bulkResultSchema,
  jobIdsSchema,
  jobSchema,
  queueCountsSchema,
} from '@psf/core';

import type { FetchFile } from '@/lib/services/sharing/types';

import { countedPage, record } from './replies';
import type { Requests } from './requests';

const queryText = (values: Record<string, string | undefined>) =>
  new URLSearchParams(
    Object.entries(values).flatMap(([name, value]) =>
      value ? [[name, value]] : []
    )
  ).toString();

/** The calls that list, count, change and export the whole office's jobs. */
export const createDeskApi = ({
  call,
  getList,
  post,
  downloadFile,
}: Requests) => ({
  searchJobs: (search: JobFilter & { cursor?: string }) =>
    getList('/jobs', countedPage(jobSchema), { query: search }),
  /** The first of a list's jobs, as many as one bulk change takes. */
  listJobIds: (filter: JobFilter) =>
    getList('/jobs/ids', record(jobIdsSchema), { query: filter }),
  countQueues: () => call('GET', '/queues', record(queueCountsSchema)),
  changeJobs: (change: BulkChange) =>
    post('/jobs/bulk', bulkResultSchema, change),
  exportJobs: (
    search: JobFilter & { format: ExportFormat },
    name: string,
    fetchFile: FetchFile
  ) => downloadFile(`/api/jobs/export?${queryText(search)}`, name, fetchFile),
});

export type DeskApi = ReturnType<typeof createDeskApi>;
