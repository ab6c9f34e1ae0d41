import type { FastifyInstance } from 'fastify';

import { newUserSchema, userChangeSchema } from '@psf/core';

import { SIGNED_IN, requireSelfOrCoordinator } from '../http/access';
import { sendCreated } from '../http/replies';
import { readIdParam, readInput } from '../http/validation';
import type { Stores } from '../stores';
import { addUser, changeUser, onlyProfileOf, readUser } from './service';

export async function userRoutes(app: FastifyInstance, { db }: Stores) {
  app.post('/users', async ({ body }, reply) =>
    sendCreated(reply, await addUser(db, readInput(newUserSchema, body)))
  );

  app.get('/users/:id', SIGNED_IN, async (request) => {
    const id = readIdParam(request);
    requireSelfOrCoordinator(request.caller, id);
    return readUser(db, id);
  });

  app.put('/users/:id', SIGNED_IN, async (request) => {
    const { caller } = request;
    const id = readIdParam(request);
    requireSelfOrCoordinator(caller, id);
    const change = readInput(userChangeSchema, request.body);
    const isCoordinator = caller.role === 'coordinator';
    return changeUser(
      db,
      id,
      isCoordinator ? change : onlyProfileOf(caller, change),
      caller
    );
  });
}
