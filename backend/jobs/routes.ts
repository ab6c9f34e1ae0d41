import type { FastifyInstance } from 'fastify';

import { jobInputSchema, statusChangeSchema } from '@psf/core';

import { SIGNED_IN, asksForOwnList } from '../auth/guard';
import { singlePage } from '../http/paging';
import { OK, sendCreated } from '../http/replies';
import { readIdParam, readInput } from '../http/validation';
import type { Stores } from '../stores';
import { listAssignedJobs } from './assigned';
import { createJob, deleteJob, readJob, setJobStatus, updateJob } from './jobs';
import { jobSearchSchema, searchJobs } from './search';

export async function jobRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/jobs', SIGNED_IN, async (request, reply) => {
    if (!asksForOwnList(request)) {
      return searchJobs(db, readInput(jobSearchSchema, request.query));
    }
    return singlePage(await listAssignedJobs(db, request.caller.id));
  });

  app.post('/jobs', async ({ body }, reply) =>
    sendCreated(reply, await createJob(db, readInput(jobInputSchema, body)))
  );

  app.get('/jobs/:id', async (request) => readJob(db, readIdParam(request)));

  app.put('/jobs/:id', async (request) =>
    updateJob(db, readIdParam(request), readInput(jobInputSchema, request.body))
  );

  app.post('/jobs/:id/status', async (request) =>
    setJobStatus(
      db,
      readIdParam(request),
      readInput(statusChangeSchema, request.body)
    )
  );

  app.delete('/jobs/:id', async (request) => {
    await deleteJob(db, readIdParam(request));
    return OK;
  });
}
