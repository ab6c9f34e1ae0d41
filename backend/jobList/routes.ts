import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';

import { JOB_STATUSES } from '@psf/core';

import { SIGNED_IN, asksForOwnList } from '../auth/guard';
import { cursorSchema } from '../http/paging';
import { readInput } from '../http/validation';
import { JOB_CURSOR } from '../jobs/search';
import { listJobs } from '../jobs/service';
import type { Stores } from '../stores';
import { readOwnList } from './service';

const listQuerySchema = object({
  status: string().oneOf(JOB_STATUSES),
  q: string(),
  cursor: cursorSchema(JOB_CURSOR),
});

/** Apart from the other job routes, since it also reads rules and attempts. */
export async function jobListRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/jobs', SIGNED_IN, async (request) =>
    asksForOwnList(request)
      ? readOwnList(db, request.caller)
      : listJobs(db, readInput(listQuerySchema, request.query))
  );
}
