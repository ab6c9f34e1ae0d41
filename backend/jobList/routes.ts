import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';

import { JOB_STATUSES } from '@psf/core';

import { asksForOwnList } from '../auth/guard';
import { SIGNED_IN } from '../http/access';
import { cursorSchema } from '../http/paging';
import { readInput } from '../http/validation';
import { JOB_CURSOR } from '../jobs/search';
import { listJobs } from '../jobs/service';
import { refreshAwaitedProofs } from '../proofs/awaited';
import type { Stores } from '../stores';
import { readOwnList } from './service';

const listQuerySchema = object({
  status: string().oneOf(JOB_STATUSES),
  q: string(),
  cursor: cursorSchema(JOB_CURSOR),
});

/** Apart from the other job routes, since it also reads rules, attempts and proofs. */
export async function jobListRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/jobs', SIGNED_IN, async (request) => {
    if (!asksForOwnList(request)) {
      return listJobs(db, readInput(listQuerySchema, request.query));
    }
    // A phone must get its jobs even when nothing can be written, as on a full disk.
    await refreshAwaitedProofs(db).catch((error) => request.log.error(error));
    return readOwnList(db, request.caller);
  });
}
