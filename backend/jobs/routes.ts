import type { FastifyInstance, FastifyRequest } from 'fastify';
import { object, string } from 'yup';

import { jobInputSchema, statusChangeSchema } from '@psf/core';

import { SIGNED_IN, requireCoordinator } from '../auth/guard';
import {
  OK,
  etagMatches,
  idIn,
  sendCreated,
  setVersion,
  wholeList,
} from '../http/replies';
import { readInput } from '../http/validation';
import type { Stores } from '../stores';
import { listAssignedJobs, versionOfList } from './assigned';
import { createJob, deleteJob, readJob, setJobStatus, updateJob } from './jobs';
import { jobSearchSchema, searchJobs } from './search';

const scopeSchema = object({ assigned: string().oneOf(['me']) });

/** Whether a list is the caller's own. The whole office's is for coordinators. */
export function asksForOwn({ query, caller }: FastifyRequest) {
  const { assigned } = readInput(scopeSchema, query);
  if (!assigned) requireCoordinator(caller);
  return Boolean(assigned);
}

export async function jobRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/jobs', SIGNED_IN, async (request, reply) => {
    if (!asksForOwn(request)) {
      return searchJobs(db, readInput(jobSearchSchema, request.query));
    }
    const { id } = request.caller;
    if (
      request.headers['if-none-match'] &&
      etagMatches(reply, await versionOfList(db, id))
    ) {
      return reply.code(304).send();
    }
    const { version, jobs } = await listAssignedJobs(db, id);
    setVersion(reply, version);
    return wholeList(jobs);
  });

  app.post('/jobs', async ({ body }, reply) =>
    sendCreated(reply, await createJob(db, readInput(jobInputSchema, body)))
  );

  app.get('/jobs/:id', async (request) => readJob(db, idIn(request)));

  app.put('/jobs/:id', async (request) =>
    updateJob(db, idIn(request), readInput(jobInputSchema, request.body))
  );

  app.post('/jobs/:id/status', async (request) =>
    setJobStatus(db, idIn(request), readInput(statusChangeSchema, request.body))
  );

  app.delete('/jobs/:id', async (request) => {
    await deleteJob(db, idIn(request));
    return OK;
  });
}
