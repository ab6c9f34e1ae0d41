import type { FastifyInstance } from 'fastify';
import { string } from 'yup';

import { jobFilterSchema } from '@psf/core';

import { asksForOwnList } from '../auth/guard';
import { SIGNED_IN } from '../http/access';
import { readInput } from '../http/validation';
import { listJobs } from '../jobs/service';
import type { Stores } from '../stores';
import { readOwnList, refreshProofs } from './service';

const listQuerySchema = jobFilterSchema.shape({ cursor: string() });

/** Apart from the other job routes, since it also reads rules, attempts and proofs. */
export async function jobListRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/jobs', SIGNED_IN, async (request) => {
    if (asksForOwnList(request)) {
      return readOwnList(db, request.caller, request.log);
    }
    const filter = readInput(listQuerySchema, request.query);
    if (filter.queue === 'proof') await refreshProofs(db, request.log);
    return listJobs(db, filter);
  });
}
