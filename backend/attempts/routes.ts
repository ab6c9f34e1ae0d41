import type { FastifyInstance, FastifyRequest } from 'fastify';
import { object, string } from 'yup';

import { LIMITS, attemptIdsSchema, resentAttemptSchema } from '@psf/core';

import { asksForOwnList } from '../auth/guard';
import { SIGNED_IN } from '../http/access';
import { cursorSchema, singlePage } from '../http/paging';
import { sendCreated } from '../http/replies';
import { readIdParam, readInput } from '../http/validation';
import type { Stores } from '../stores';
import { seenBy } from './amendmentsSeenBy';
import { readAttempt } from './input';
import {
  countAttemptsToReview,
  listAssignedAttempts,
  listIncomingAttempts,
  listJobAttempts,
  listMissingAttemptIds,
  storeResentAttempt,
  storeUploadedAttempt,
} from './service';

const feedQuerySchema = object({
  cursor: cursorSchema(/^\d{1,9}$/),
  queue: string().oneOf(['flagged'] as const),
});

/** An attempt of the largest size must fit beside its photos and its refusal. */
export const ATTEMPT_ENVELOPE = {
  ...SIGNED_IN,
  bodyLimit: 2 * LIMITS.jsonBytes,
};

export const arrivalOf = ({ caller, headers }: FastifyRequest) => ({
  user: caller,
  sentAt: headers['x-sent-at']?.toString(),
  receivedAt: new Date(),
});

export async function attemptRoutes(app: FastifyInstance, stores: Stores) {
  const { db } = stores;

  app.post('/attempts', SIGNED_IN, async (request, reply) => {
    const upload = { input: readAttempt(request.body), ...arrivalOf(request) };
    return sendCreated(reply, await storeUploadedAttempt(stores, upload));
  });

  app.post('/attempts/resent', ATTEMPT_ENVELOPE, async (request, reply) => {
    const { attempt, photos } = readInput(resentAttemptSchema, request.body);
    const upload = { ...arrivalOf(request), input: attempt };
    return sendCreated(reply, await storeResentAttempt(stores, upload, photos));
  });

  app.post('/attempts/missing', SIGNED_IN, async ({ caller, body }) => {
    const { ids } = readInput(attemptIdsSchema, body);
    return { ids: await listMissingAttemptIds(db, caller.id, ids) };
  });

  app.get('/attempts', SIGNED_IN, async (request) => {
    if (asksForOwnList(request)) {
      const attempts = await listAssignedAttempts(db, request.caller.id);
      return singlePage(attempts.map(seenBy(request.caller)));
    }
    const query = readInput(feedQuerySchema, request.query);
    const page = await listIncomingAttempts(db, query);
    return query.queue
      ? { ...page, total: await countAttemptsToReview(db) }
      : page;
  });

  app.get('/jobs/:id/attempts', SIGNED_IN, async (request) => {
    const { caller } = request;
    const attempts = await listJobAttempts(db, caller, readIdParam(request));
    return singlePage(attempts.map(seenBy(caller)));
  });
}
