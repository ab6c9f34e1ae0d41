import type { FastifyInstance } from 'fastify';

import { amendmentInputSchema, correctionSchema } from '@psf/core';

import { SIGNED_IN } from '../http/access';
import { invalid } from '../http/errors';
import { sendCreated } from '../http/replies';
import { isJsonObject, readIdParam, readInput } from '../http/validation';
import type { Stores } from '../stores';
import { amendAttempt, readAttempt } from './service';

const MAX_NAMED_FIELDS = 20;

/** Dropping such a field, as other calls do, would look like a correction made. */
function requireCorrectableFields(body: unknown) {
  if (!isJsonObject(body) || !isJsonObject(body.changes)) return;
  const faults = Object.keys(body.changes)
    .filter((name) => !Object.hasOwn(correctionSchema.fields, name))
    .slice(0, MAX_NAMED_FIELDS)
    .map((name) => [
      `changes.${name}`,
      'Cannot be corrected: only the outcome, reason, time, answers, notes, statements, papers and address can',
    ]);
  if (faults.length > 0) throw invalid(Object.fromEntries(faults));
}

export async function amendmentRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/attempts/:id', SIGNED_IN, async (request) =>
    readAttempt(db, request.caller, readIdParam(request))
  );

  app.post('/attempts/:id/amendments', SIGNED_IN, async (request, reply) => {
    const { caller, body } = request;
    requireCorrectableFields(body);
    const input = readInput(amendmentInputSchema, body);
    const id = readIdParam(request);
    return sendCreated(reply, await amendAttempt(db, caller, id, input));
  });
}
