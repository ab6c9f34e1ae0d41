import type { FastifyInstance } from 'fastify';

import { jobInputSchema, statusChangeSchema } from '@psf/core';

import { OK, sendCreated } from '../http/replies';
import { readIdParam, readInput } from '../http/validation';
import type { Stores } from '../stores';
import {
  changeJobStatus,
  createJob,
  deleteJob,
  readJob,
  updateJob,
} from './service';

export async function jobRoutes(app: FastifyInstance, { db }: Stores) {
  app.post('/jobs', async ({ body }, reply) =>
    sendCreated(reply, await createJob(db, readInput(jobInputSchema, body)))
  );

  app.get('/jobs/:id', async (request) => readJob(db, readIdParam(request)));

  app.put('/jobs/:id', async (request) =>
    updateJob(db, readIdParam(request), readInput(jobInputSchema, request.body))
  );

  app.post('/jobs/:id/status', async (request) =>
    changeJobStatus(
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
