import type { FastifyInstance } from 'fastify';
import { string } from 'yup';

import { EXPORT_FORMATS, jobFilterSchema } from '@psf/core';

import { exportJobs } from '../export/service';
import { singlePage } from '../http/paging';
import { asDownload } from '../http/replies';
import { readInput } from '../http/validation';
import { refreshProofs } from '../jobList/service';
import { listJobIds } from '../jobs/list';
import type { Stores } from '../stores';
import { countQueues, listWorkloads } from './service';

const exportQuerySchema = jobFilterSchema.shape({
  format: string().oneOf(EXPORT_FORMATS),
});

/** What the office reads across its jobs, attempts, proofs and users. */
export async function deskRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/queues', async ({ log }) => {
    await refreshProofs(db, log);
    return countQueues(db);
  });

  app.get('/users', async () => singlePage(await listWorkloads(db)));

  app.get('/jobs/ids', async ({ query, log }) => {
    const filter = readInput(jobFilterSchema, query);
    if (filter.queue === 'proof') await refreshProofs(db, log);
    return listJobIds(db, filter);
  });

  app.get('/jobs/export', async ({ query, log, socket }, reply) => {
    const { format = 'xlsx', ...filter } = readInput(exportQuerySchema, query);
    if (filter.queue === 'proof') await refreshProofs(db, log);
    const file = await exportJobs(db, filter, format, () => socket.destroyed);
    return asDownload(reply, file.type, file.name).send(file.bytes);
  });
}
