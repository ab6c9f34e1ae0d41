import type { FastifyInstance } from 'fastify';

import {
  bulkChangeSchema,
  jobInputSchema,
  statusChangeSchema,
} from '@psf/core';

import { OK, sendCreated } from '../http/replies';
import { readIdParam, readInput } from '../http/validation';
import type { Stores } from '../stores';
import { changeJobs } from './bulk';
import { createJob, deleteJob, readJob, updateJob } from './service';
import { changeJobStatus } from './status';

export async function jobRoutes(app: FastifyInstance, { db }: Stores) {
  app.post('/jobs', async ({ caller, body }, reply) =>
    sendCreated(
      reply,
      await createJob(db, caller, readInput(jobInputSchema, body))
    )
  );

  app.post('/jobs/bulk', async ({ caller, body }) =>
    changeJobs(db, caller, readInput(bulkChangeSchema, body))
  );

  app.get('/jobs/:id', async (request) => readJob(db, readIdParam(request)));

  app.put('/jobs/:id', async (request) =>
    updateJob(
      db,
      request.caller,
      readIdParam(request),
      readInput(jobInputSchema, request.body)
    )
  );

  app.post('/jobs/:id/status', async (request) =>
    changeJobStatus(
      db,
      request.caller,
      readIdParam(request),
      readInput(statusChangeSchema, request.body)
    )
  );

  app.delete('/jobs/:id', async (request) => {
    await deleteJob(db, request.caller, readIdParam(request));
    return OK;
  });
}
