import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';

import {
  TRAY_STATUSES,
  filingInputSchema,
  jobInputSchema,
  unmatchedInputSchema,
  voidingInputSchema,
} from '@psf/core';

import { ATTEMPT_ENVELOPE, arrivalOf } from '../attempts/routes';
import { cursorSchema, singlePage } from '../http/paging';
import { sendCreated } from '../http/replies';
import { readIdParam, readInput } from '../http/validation';
import type { Stores } from '../stores';
import { fileOnJob, makeJobFor, undoVoid, voidUnmatched } from './decisions';
import { receiveUnmatched } from './receiving';
import {
  countWaiting,
  listLikelyJobs,
  listTray,
  listUnmatchedPhotos,
  readUnmatched,
} from './service';

const listQuerySchema = object({
  status: string().oneOf(TRAY_STATUSES),
  cursor: cursorSchema(/^\d{1,9}$/),
});

export async function unmatchedRoutes(app: FastifyInstance, stores: Stores) {
  const { db } = stores;

  app.post('/unmatched-attempts', ATTEMPT_ENVELOPE, async (request, reply) => {
    const input = readInput(unmatchedInputSchema, request.body);
    const receipt = await receiveUnmatched(stores, arrivalOf(request), input);
    return sendCreated(reply, receipt);
  });

  app.get('/unmatched-attempts', async ({ query }) => {
    const { status = 'waiting', cursor } = readInput(listQuerySchema, query);
    return listTray(db, status, cursor);
  });

  app.get('/unmatched-attempts/count', async () => countWaiting(db));

  app.get('/unmatched-attempts/:id', async (request) =>
    readUnmatched(db, readIdParam(request))
  );

  app.get('/unmatched-attempts/:id/photos', async (request) =>
    singlePage(await listUnmatchedPhotos(db, readIdParam(request)))
  );

  app.get('/unmatched-attempts/:id/matches', async (request) =>
    singlePage(await listLikelyJobs(db, readIdParam(request)))
  );

  app.post('/unmatched-attempts/:id/file', async (request) => {
    const { jobId } = readInput(filingInputSchema, request.body);
    return fileOnJob(db, request.caller, readIdParam(request), jobId);
  });

  app.post('/unmatched-attempts/:id/job', async (request, reply) => {
    const input = readInput(jobInputSchema, request.body);
    const job = await makeJobFor(
      db,
      request.caller,
      readIdParam(request),
      input
    );
    return sendCreated(reply, job);
  });

  app.post('/unmatched-attempts/:id/void', async (request) => {
    const { reason } = readInput(voidingInputSchema, request.body);
    return voidUnmatched(db, request.caller, readIdParam(request), reason);
  });

  app.delete('/unmatched-attempts/:id/void', async (request) =>
    undoVoid(db, readIdParam(request))
  );
}
