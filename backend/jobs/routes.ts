import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';

import { JOB_STATUSES, jobInputSchema, statusChangeSchema } from '@psf/core';

import { SIGNED_IN, asksForOwnList } from '../auth/guard';
import { cursorSchema, singlePage } from '../http/paging';
import { OK, sendCreated } from '../http/replies';
import { readIdParam, readInput } from '../http/validation';
import type { Stores } from '../stores';
import { JOB_CURSOR } from './search';
import {
  changeJobStatus,
  createJob,
  deleteJob,
  listAssignedJobs,
  listJobs,
  readJob,
  updateJob,
} from './service';

const listQuerySchema = object({
  status: string().oneOf(JOB_STATUSES),
  q: string(),
  cursor: cursorSchema(JOB_CURSOR),
});

export async function jobRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/jobs', SIGNED_IN, async (request) => {
    if (!asksForOwnList(request)) {
      return listJobs(db, readInput(listQuerySchema, request.query));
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
