import type { FastifyInstance } from 'fastify';

import { newUserSchema, userChangeSchema } from '@psf/core';

import { idIn, sendCreated, wholeList } from '../http/replies';
import { readInput } from '../http/validation';
import type { Stores } from '../stores';
import { addUser, changeUser, listUsers } from './users';

export async function userRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/users', async () => wholeList(await listUsers(db)));

  app.post('/users', async ({ body }, reply) =>
    sendCreated(reply, await addUser(db, readInput(newUserSchema, body)))
  );

  app.put('/users/:id', async (request) =>
    changeUser(db, idIn(request), readInput(userChangeSchema, request.body))
  );
}
