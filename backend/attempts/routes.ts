import type { FastifyInstance } from 'fastify';
import { object } from 'yup';

import { SIGNED_IN, asksForOwnList } from '../auth/guard';
import { cursorSchema, singlePage } from '../http/paging';
import { readIdParam, readInput } from '../http/validation';
import { requireJobReader } from '../jobs/assigned';
import type { Stores } from '../stores';
import { historyOfJob, historyOfList, incomingAttempts } from './history';
import { attemptIntake } from './intake';
import { readAttempt } from './readAttempt';

const feedQuerySchema = object({ cursor: cursorSchema(/^\d{1,9}$/) });

export async function attemptRoutes(app: FastifyInstance, { db }: Stores) {
  const storeAttempt = attemptIntake(db);

  app.post('/attempts', SIGNED_IN, async (request, reply) => {
    const { record, job, isNew } = await storeAttempt({
      user: request.caller,
      input: readAttempt(request.body),
      sentAt: request.headers['x-sent-at']?.toString(),
    });
    return reply.code(isNew ? 201 : 200).send({ ...JSON.parse(record), job });
  });

  app.get('/attempts', SIGNED_IN, async (request, reply) => {
    if (!asksForOwnList(request)) {
      const { cursor } = readInput(feedQuerySchema, request.query);
      return incomingAttempts(db, cursor);
    }
    return singlePage(await historyOfList(db, request.caller.id));
  });

  app.get('/jobs/:id/attempts', SIGNED_IN, async (request, reply) => {
    const jobId = readIdParam(request);
    await requireJobReader(db, request.caller, jobId);
    return singlePage(await historyOfJob(db, jobId));
  });
}
