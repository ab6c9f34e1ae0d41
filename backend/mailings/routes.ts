import type { FastifyInstance } from 'fastify';
import { object } from 'yup';

import { id, mailingInputSchema, voidingInputSchema } from '@psf/core';

import { SIGNED_IN } from '../http/access';
import { singlePage } from '../http/paging';
import { sendCreated } from '../http/replies';
import { readIdParam, readInput } from '../http/validation';
import type { Stores } from '../stores';
import { listJobMailings, recordMailing, voidMailing } from './service';

const mailingParamsSchema = object({
  id: id().required(),
  mailingId: id().required(),
});

export async function mailingRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/jobs/:id/mailings', SIGNED_IN, async (request) =>
    singlePage(await listJobMailings(db, request.caller, readIdParam(request)))
  );

  app.post('/jobs/:id/mailings', SIGNED_IN, async (request, reply) => {
    const input = readInput(mailingInputSchema, request.body);
    const jobId = readIdParam(request);
    return sendCreated(
      reply,
      await recordMailing(db, request.caller, jobId, input)
    );
  });

  app.post(
    '/jobs/:id/mailings/:mailingId/void',
    SIGNED_IN,
    async ({ caller, params, body }) =>
      voidMailing(
        db,
        caller,
        readInput(mailingParamsSchema, params),
        readInput(voidingInputSchema, body).reason
      )
  );
}
