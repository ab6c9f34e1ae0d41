import type { FastifyInstance } from 'fastify';
import { object } from 'yup';

import { attemptIdsSchema, attemptInputSchema } from '@psf/core';

import { SIGNED_IN, asksForOwnList } from '../auth/guard';
import { cursorSchema, singlePage } from '../http/paging';
import { sendCreated } from '../http/replies';
import { readIdParam, readInput } from '../http/validation';
import type { Stores } from '../stores';
import {
  listAssignedAttempts,
  listIncomingAttempts,
  listJobAttempts,
  listMissingAttemptIds,
  storeAttempt,
} from './service';

const feedQuerySchema = object({ cursor: cursorSchema(/^\d{1,9}$/) });

export async function attemptRoutes(app: FastifyInstance, { db }: Stores) {
  app.post('/attempts', SIGNED_IN, async ({ caller, body, headers }, reply) => {
    const receipt = await storeAttempt(db, {
      user: caller,
      input: readInput(attemptInputSchema, body),
      sentAt: headers['x-sent-at']?.toString(),
      receivedAt: new Date(),
    });
    return sendCreated(reply, receipt);
  });

  app.post('/attempts/missing', SIGNED_IN, async ({ caller, body }) => {
    const { ids } = readInput(attemptIdsSchema, body);
    return { ids: await listMissingAttemptIds(db, caller.id, ids) };
  });

  app.get('/attempts', SIGNED_IN, async (request) => {
    if (asksForOwnList(request)) {
      return singlePage(await listAssignedAttempts(db, request.caller.id));
    }
    const { cursor } = readInput(feedQuerySchema, request.query);
    return listIncomingAttempts(db, cursor);
  });

  app.get('/jobs/:id/attempts', SIGNED_IN, async (request) =>
    singlePage(await listJobAttempts(db, request.caller, readIdParam(request)))
  );
}
