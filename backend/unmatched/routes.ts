import type { FastifyInstance } from 'fastify';

import { LIMITS, unmatchedInputSchema } from '@psf/core';

import { arrivalOf } from '../attempts/routes';
import { SIGNED_IN } from '../auth/guard';
import { sendCreated } from '../http/replies';
import { readInput } from '../http/validation';
import type { Stores } from '../stores';
import { receiveUnmatched } from './receiving';

/** An attempt of the largest size must fit beside its photos and its refusal. */
const RECEIVING = { ...SIGNED_IN, bodyLimit: 2 * LIMITS.jsonBytes };

export async function unmatchedRoutes(app: FastifyInstance, stores: Stores) {
  app.post('/unmatched-attempts', RECEIVING, async (request, reply) => {
    const input = readInput(unmatchedInputSchema, request.body);
    const receipt = await receiveUnmatched(stores, arrivalOf(request), input);
    return sendCreated(reply, receipt);
  });
}
