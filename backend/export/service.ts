import { Mutex } from 'async-mutex';
import { setImmediate } from 'node:timers/promises';

import {
  type ExportFormat,
  type JobFilter,
  LIMITS,
  exportNameOf,
} from '@psf/core';

import type { Db } from '../db';
import { inChunks } from '../db/chunks';
import { HttpError } from '../http/errors';
import { namesIn } from '../jobs/changes';
import { selectJobsBy } from '../jobs/list';
import { COLUMNS, rowOf } from './columns';
import { writeCsv } from './csv';
import { readReportedJobs } from './records';
import { writeWorkbook } from './workbook';

/** About as much work as a few uploads. */
const JOBS_AT_ONCE = 50;

const FORMATS = {
  csv: { type: 'text/csv; charset=utf-8', write: writeCsv },
  xlsx: {
    type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    write: writeWorkbook,
  },
};

/** A file is held whole in memory, so they are made one at a time. */
const writing = new Mutex();

const tooManyJobs = () =>
  new HttpError(
    'tooLarge',
    `An export holds at most ${LIMITS.jobsPerExport.toLocaleString('en-US')} jobs, and more match. Narrow the list by client, server or status.`
  );

export async function exportJobs(
  db: Db,
  filter: JobFilter,
  format: ExportFormat,
  hasCallerLeft: () => boolean
) {
  const limit = LIMITS.jobsPerExport;
  const selection = await selectJobsBy(db, filter, limit);
  if (selection.total > limit || !selection.isTotalExact) throw tooManyJobs();
  // One more, so that a job added since the count cannot cut the list short unseen.
  const listed = await selection.readPlaces(limit + 1);
  if (listed.length > limit) throw tooManyJobs();

  const names = namesIn(db);
  async function* readBatches() {
    for (const chunk of inChunks(listed, JOBS_AT_ONCE)) {
      // SQLite never waits, so only this lets other requests in.
      await setImmediate();
      if (hasCallerLeft()) throw new HttpError('busy', 'The caller has left.');
      const jobs = await readReportedJobs(db, chunk, names);
      // A job may since have become another client's, whose business this one must not see.
      yield jobs
        .filter((job) => job.clientId === (filter.clientId ?? job.clientId))
        .map(rowOf);
    }
  }
  const { type, write } = FORMATS[format];
  const client = filter.clientId ? await names.ofClient(filter.clientId) : '';
  return {
    type,
    name: exportNameOf(client, format),
    bytes: await writing.runExclusive(() => write(COLUMNS, readBatches())),
  };
}
