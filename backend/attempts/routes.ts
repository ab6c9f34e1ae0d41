import type { FastifyInstance } from 'fastify';
import { object } from 'yup';

import { SIGNED_IN } from '../auth/guard';
import {
  cursorText,
  etagMatches,
  idIn,
  sendJson,
  sendRecords,
  withFields,
} from '../http/replies';
import { readInput } from '../http/validation';
import { requireJobReader, versionOfList } from '../jobs/assigned';
import { asksForOwn } from '../jobs/routes';
import type { Stores } from '../stores';
import { historyOfJob, historyOfList, incomingAttempts } from './history';
import { attemptIntake } from './intake';
import { readAttempt } from './readAttempt';

const feedQuerySchema = object({ cursor: cursorText(/^\d{1,9}$/) });

export async function attemptRoutes(app: FastifyInstance, { db }: Stores) {
  const storeAttempt = attemptIntake(db);

  app.post('/attempts', SIGNED_IN, async (request, reply) => {
    const { record, job, isNew } = await storeAttempt({
      user: request.caller,
      input: readAttempt(request.body),
      sentAt: request.headers['x-sent-at']?.toString(),
    });
    return sendJson(reply.code(isNew ? 201 : 200), withFields(record, { job }));
  });

  app.get('/attempts', SIGNED_IN, async (request, reply) => {
    if (!asksForOwn(request)) {
      const { cursor } = readInput(feedQuerySchema, request.query);
      const { items, nextCursor } = await incomingAttempts(db, cursor);
      return sendRecords(reply, items, nextCursor);
    }
    const { id } = request.caller;
    return etagMatches(reply, await versionOfList(db, id))
      ? reply.code(304).send()
      : sendRecords(reply, await historyOfList(db, id));
  });

  app.get('/jobs/:id/attempts', SIGNED_IN, async (request, reply) => {
    const jobId = idIn(request);
    await requireJobReader(db, request.caller, jobId);
    return sendRecords(reply, await historyOfJob(db, jobId));
  });
}
